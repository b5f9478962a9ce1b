from datetime import timedelta

from hypothesis import given
from hypothesis import strategies as st

from joulebook.logbook.series import TripPoint
from joulebook.trips.responses import MAX_DETAIL_POINT_COUNT, downsample_points
from tests.factories import START_TIME


def build_points(point_count, gap_index=None):
    return [
        TripPoint(START_TIME + timedelta(seconds=5 * index), 48.1, 11.5, 50, 70, is_after_gap=index == gap_index)
        for index in range(point_count)
    ]


def test_ten_hour_route_is_downsampled_to_the_limit():
    assert len(downsample_points(build_points(7200))) <= MAX_DETAIL_POINT_COUNT + 1


@given(gap_index=st.integers(1, 1999))
def test_downsampling_keeps_the_ends_of_the_route_and_of_a_gap(gap_index):
    points = build_points(2000, gap_index)

    assert {points[0], points[gap_index - 1], points[gap_index], points[-1]} <= set(downsample_points(points))
