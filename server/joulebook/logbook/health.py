"""Battery health: the median of the reliable capacity estimates in a 60-day window."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import attrgetter
from statistics import median

HEALTH_WINDOW = timedelta(days=60)
REQUIRED_ESTIMATE_COUNT = 3

_get_time = attrgetter("at")


@dataclass(frozen=True, slots=True)
class DatedCapacity:
    at: datetime
    capacity_kwh: float
    margin_kwh: float


@dataclass(frozen=True, slots=True)
class HealthProgress:
    """due_at is when the oldest counted estimate leaves the window; None when estimate_count is 0."""

    estimate_count: int
    due_at: datetime | None


def calculate_window_median(reliable_estimates: Sequence[DatedCapacity], end_at: datetime) -> DatedCapacity | None:
    """Return None when the window that ends at end_at has too few estimates. reliable_estimates is oldest first."""
    window = _select_window(reliable_estimates, end_at)
    if len(window) < REQUIRED_ESTIMATE_COUNT:
        return None
    # The counters' systematic error does not average out, so the margin does not shrink with the count.
    return DatedCapacity(
        at=end_at,
        capacity_kwh=median(estimate.capacity_kwh for estimate in window),
        margin_kwh=median(estimate.margin_kwh for estimate in window),
    )


def calculate_health_pct(median_capacity_kwh: float, nominal_capacity_kwh: float) -> float:
    return min(100.0, median_capacity_kwh / nominal_capacity_kwh * 100)


def calculate_health_progress(reliable_times: Sequence[datetime], now: datetime) -> HealthProgress:
    counted_times = sorted(at for at in reliable_times if at >= now - HEALTH_WINDOW)[-REQUIRED_ESTIMATE_COUNT:]
    return HealthProgress(len(counted_times), counted_times[0] + HEALTH_WINDOW if counted_times else None)


def _select_window(estimates: Sequence[DatedCapacity], end_at: datetime) -> Sequence[DatedCapacity]:
    start_index = bisect_left(estimates, end_at - HEALTH_WINDOW, key=_get_time)
    return estimates[start_index : bisect_right(estimates, end_at, key=_get_time)]
