from datetime import UTC, datetime, timedelta

from joulebook.logbook.health import (
    DatedCapacity,
    HealthProgress,
    calculate_health_pct,
    calculate_health_progress,
    calculate_window_median,
)


def get_day(index):
    return datetime(2026, 1, 1, tzinfo=UTC) + timedelta(days=index)


def build_estimates(capacity_by_day):
    return [DatedCapacity(get_day(day), capacity_kwh, 3) for day, capacity_kwh in capacity_by_day.items()]


def test_three_estimates_within_60_days_give_their_median():
    estimates = build_estimates({0: 70, 30: 90, 60: 71})

    assert calculate_window_median(estimates, get_day(60)) == DatedCapacity(get_day(60), 71, 3)


def test_three_estimates_over_61_days_give_no_median():
    assert calculate_window_median(build_estimates({0: 70, 30: 70, 61: 70}), get_day(61)) is None


def test_median_ignores_later_estimates():
    estimates = build_estimates({0: 70, 1: 71, 2: 72, 3: 80, 4: 80})

    assert calculate_window_median(estimates, get_day(2)).capacity_kwh == 71


def test_health_is_capped_at_100_percent():
    assert calculate_health_pct(78, 75) == 100


def test_progress_is_due_when_oldest_counted_estimate_expires():
    progress = calculate_health_progress([get_day(0), get_day(40), get_day(50)], now=get_day(70))

    assert progress == HealthProgress(2, get_day(100))
