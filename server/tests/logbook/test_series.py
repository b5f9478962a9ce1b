from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from joulebook.logbook.series import compress_rows, decompress_rows, downsample_rows, take_last_rows


@given(st.lists(st.tuples(st.integers(0, 2**42), st.integers(-(10**8), 10**8))))
def test_compression_is_lossless(rows):
    assert decompress_rows(compress_rows(rows)) == rows


@given(st.lists(st.integers(0, 1), min_size=1, max_size=200))
def test_downsampling_keeps_both_ends_and_hides_no_gap(gap_flags):
    rows = list(enumerate([0, *gap_flags]))

    kept_rows = downsample_rows(rows, 24)

    assert len(kept_rows) <= 24
    assert (kept_rows[0][0], kept_rows[-1][0]) == (0, len(gap_flags))
    for gap_index in (index for index, is_after_gap in rows if is_after_gap):
        assert next(is_after_gap for index, is_after_gap in kept_rows if index >= gap_index)


@given(gap_index=st.integers(1, 1999))
def test_downsampling_keeps_both_ends_of_a_gap(gap_index):
    rows = [(index, int(index == gap_index)) for index in range(2000)]

    assert {rows[gap_index - 1], rows[gap_index]} <= set(downsample_rows(rows, 800))


def test_last_rows_start_with_the_one_that_held_at_the_start_of_the_duration():
    rows = [(0,), (60_000,), (120_000,), (180_000,)]

    assert take_last_rows(rows, timedelta(seconds=90)) == rows[1:]
