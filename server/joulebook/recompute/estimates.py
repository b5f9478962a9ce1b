"""Stores capacity estimates, and gives the capacity that applied at any time."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, true

from joulebook.battery.models import CapacityEstimate
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.capacity import Capacity, estimate_capacity
from joulebook.logbook.health import HEALTH_WINDOW, DatedCapacity, calculate_window_median
from joulebook.recompute.scope import SINCE_TABLE, RecomputeScope, build_since_parameters

# Each car's last estimate at or before its `since`.
_PREVIOUS_ESTIMATE = (
    select(CapacityEstimate.session_id)
    .where(CapacityEstimate.car_id == SINCE_TABLE.c.car_id, CapacityEstimate.at <= SINCE_TABLE.c.since)
    .order_by(CapacityEstimate.at.desc())
    .limit(1)
    .correlate(SINCE_TABLE)
    .lateral()
)
SELECT_PREVIOUS_ESTIMATES = (
    select(CapacityEstimate)
    .select_from(SINCE_TABLE)
    .join(_PREVIOUS_ESTIMATE, true())
    .join(CapacityEstimate, CapacityEstimate.session_id == _PREVIOUS_ESTIMATE.c.session_id)
    .execution_options(populate_existing=True)
)


@dataclass
class CapacityHistory:
    """One car's estimates, oldest first, from the last one before the scope."""

    nominal_capacity_kwh: float
    estimates: list[CapacityEstimate] = field(default_factory=list)

    def get_capacity_kwh(self, at: datetime) -> float:
        """Return the median behind the health figure as of `at`, else the latest estimate, else nominal."""
        estimate_count = bisect_right(self.estimates, at, key=lambda estimate: estimate.at)
        if estimate_count == 0:
            return self.nominal_capacity_kwh
        latest_estimate = self.estimates[estimate_count - 1]
        return latest_estimate.median_capacity_kwh or latest_estimate.capacity_kwh


def update_capacity_estimates(scope: RecomputeScope, sessions: Sequence[ChargeSession]) -> dict[UUID, CapacityHistory]:
    """Replace the estimates of sessions (oldest first), and return each car's history."""
    if sessions:
        session_ids = [session.id for session in sessions]
        db.session.execute(delete(CapacityEstimate).where(CapacityEstimate.session_id.in_(session_ids)))

    histories = {car_id: CapacityHistory(car.nominal_capacity_kwh) for car_id, car in scope.cars.items()}
    consenting_since = {
        car_id: scope.since[car_id] for car_id, car in scope.cars.items() if car.user.has_diagnostics_consent
    }
    for estimate in db.session.scalars(SELECT_PREVIOUS_ESTIMATES, build_since_parameters(consenting_since)):
        histories[estimate.car_id].estimates.append(estimate)

    new_estimates = [
        _build_estimate(session, capacity)
        for session in sessions
        if session.car_id in consenting_since and (capacity := estimate_capacity(session.measurement))
    ]
    windows = _load_health_windows({estimate.car_id: scope.since[estimate.car_id] for estimate in new_estimates})
    for estimate in new_estimates:
        _append_estimate(histories[estimate.car_id], windows[estimate.car_id], estimate)
    db.session.add_all(new_estimates)
    return histories


def _build_estimate(session: ChargeSession, capacity: Capacity) -> CapacityEstimate:
    return CapacityEstimate(
        session_id=session.id,
        car_id=session.car_id,
        at=session.end_at or session.start_at,
        capacity_kwh=capacity.capacity_kwh,
        margin_kwh=capacity.margin_kwh,
        is_reliable=capacity.is_reliable,
        is_efficiency_measured=capacity.is_efficiency_measured,
    )


def _append_estimate(history: CapacityHistory, window: list[DatedCapacity], estimate: CapacityEstimate) -> None:
    median = history.estimates[-1].median if history.estimates else None
    if estimate.is_reliable:
        window.append(DatedCapacity(estimate.at, estimate.capacity_kwh, estimate.margin_kwh))
        median = calculate_window_median(window, estimate.at) or median
    if median:
        estimate.median_at = median.at
        estimate.median_capacity_kwh = median.capacity_kwh
        estimate.median_margin_kwh = median.margin_kwh
    history.estimates.append(estimate)


def _load_health_windows(since: Mapping[UUID, datetime]) -> dict[UUID, list[DatedCapacity]]:
    """Return each car's reliable estimates in the HEALTH_WINDOW before its `since`, oldest first."""
    windows: dict[UUID, list[DatedCapacity]] = defaultdict(list)
    if not since:
        return windows
    rows = db.session.execute(
        select(CapacityEstimate.car_id, CapacityEstimate.at, CapacityEstimate.capacity_kwh, CapacityEstimate.margin_kwh)
        .where(
            CapacityEstimate.car_id == SINCE_TABLE.c.car_id,
            CapacityEstimate.at.between(SINCE_TABLE.c.since - HEALTH_WINDOW, SINCE_TABLE.c.since),
            CapacityEstimate.is_reliable,
        )
        .order_by(CapacityEstimate.at),
        build_since_parameters(since),
    )
    for car_id, at, capacity_kwh, margin_kwh in rows:
        windows[car_id].append(DatedCapacity(at, capacity_kwh, margin_kwh))
    return windows
