from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.accuracy.comparison import compute_true_cost, count_matches
from dev.accuracy.measurement import measure_accuracy
from dev.simulator import DEFAULT_START_AT, CarSimulator, TrueTrip


def build_span(start_minute, end_minute):
    return TrueTrip(*(DEFAULT_START_AT + timedelta(minutes=minute) for minute in (start_minute, end_minute)))


def test_three_noisy_weeks_meet_every_target(app, clock):
    accuracy = measure_accuracy("Y", day_count=21, seed=1, clock=clock)

    assert accuracy.list_missed_targets() == []


def test_split_trip_is_not_found():
    counts = count_matches([build_span(0, 30)], [build_span(0, 10), build_span(20, 30)])

    assert counts.found_count == 0


def test_merged_trips_are_not_found():
    counts = count_matches([build_span(0, 10), build_span(20, 30)], [build_span(0, 30)])

    assert counts.found_count == 0


def test_true_cost_splits_at_end_of_peak():
    car = CarSimulator().plug_in().park(until=datetime(2026, 9, 14, 18, tzinfo=UTC)).charge(kwh=10, minutes=120)

    assert compute_true_cost(car.true_sessions[0], ZoneInfo("Europe/Berlin")) == pytest.approx(5 * 0.40 + 5 * 0.20)
