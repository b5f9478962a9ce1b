from hypothesis import given
from hypothesis import strategies as st

from joulebook.logbook.series import compress_rows, decompress_rows, downsample_rows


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
