from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from joulebook.battery.models import CapacityEstimate
from joulebook.battery.queries import (
    SELECT_LATEST_ESTIMATE,
    SELECT_RECENT_SESSIONS,
    SELECT_SAMPLED_ESTIMATES,
    SELECT_SESSION_ESTIMATE,
    SELECT_WINDOW,
)
from joulebook.battery.schemas import (
    CapacityEstimateResponse,
    CapacityMethod,
    CapacityPoint,
    CapacityReport,
    EfficiencySource,
    ExcludedCharge,
    HealthProgressResponse,
)
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.local_time import add_months, get_day_start, get_local_month
from joulebook.logbook.capacity import find_exclusion_reason
from joulebook.logbook.health import HEALTH_WINDOW, calculate_health_pct, calculate_health_progress
from joulebook.services import get_now
from joulebook.time_ranges import END_OF_TIME

SAMPLED_ESTIMATE_COUNT = 300
LATEST_ESTIMATE_COUNT = 30

WindowRow = Row[datetime, bool, bool]


def build_capacity_report(car: Car, month_count: int) -> CapacityReport:
    latest_estimate = _find_latest_estimate(car)
    rows = _list_estimate_rows(car, latest_estimate.at, month_count) if latest_estimate else []
    window = _list_window_rows(car, latest_estimate) if latest_estimate else []
    median = latest_estimate.median if latest_estimate else None
    progress = calculate_health_progress([estimate.at for estimate in window if estimate.is_reliable], get_now())
    return CapacityReport(
        nominal_capacity_kwh=car.nominal_capacity_kwh,
        health_pct=_calculate_car_health(car, latest_estimate),
        health=CapacityPoint.model_validate(median) if median else None,
        progress=HealthProgressResponse.model_validate(progress),
        estimates=rows,
        trend=[
            {"at": row["at"], "capacity_kwh": row["median_capacity_kwh"], "margin_kwh": row["median_margin_kwh"]}
            for row in rows
            if row["median_at"] == row["at"]
        ],
        excluded_charges=_list_excluded_charges(car) if car.user.has_diagnostics_consent else [],
        method=CapacityMethod(efficiency_source=_classify_efficiency_source(window)),
    )


def load_health_pct(car: Car, before: datetime | None = None) -> float | None:
    """Return the current health, or the health just before `before`."""
    return _calculate_car_health(car, _find_latest_estimate(car, before))


def find_session_estimate(session_id: UUID) -> CapacityEstimateResponse | None:
    row = db.session.execute(SELECT_SESSION_ESTIMATE, {"session_id": session_id}).first()
    return CapacityEstimateResponse.model_validate(row._asdict()) if row else None


def _calculate_car_health(car: Car, estimate: CapacityEstimate | None) -> float | None:
    if estimate is None or estimate.median_capacity_kwh is None:
        return None
    return calculate_health_pct(estimate.median_capacity_kwh, car.nominal_capacity_kwh)


def _find_latest_estimate(car: Car, before: datetime | None = None) -> CapacityEstimate | None:
    # Erasure runs in the background, so rows can outlive the consent for a moment.
    if not car.user.has_diagnostics_consent:
        return None
    return db.session.scalar(SELECT_LATEST_ESTIMATE, {"car_id": car.id, "before": before or END_OF_TIME})


def _list_estimate_rows(car: Car, latest_at: datetime, month_count: int) -> list[dict[str, Any]]:
    """Return dictionaries, because hundreds of ORM objects would dominate the response time."""
    timezone = car.user.zone_info
    start_at = get_day_start(add_months(get_local_month(latest_at, timezone), 1 - month_count), timezone)
    counts = {"sample_count": SAMPLED_ESTIMATE_COUNT, "latest_count": LATEST_ESTIMATE_COUNT}
    result = db.session.execute(SELECT_SAMPLED_ESTIMATES, {"car_id": car.id, "start_at": start_at, **counts})
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def _list_window_rows(car: Car, latest_estimate: CapacityEstimate) -> Sequence[WindowRow]:
    return db.session.execute(SELECT_WINDOW, {"car_id": car.id, "start_at": latest_estimate.at - HEALTH_WINDOW}).all()


def _classify_efficiency_source(estimates: Sequence[WindowRow]) -> EfficiencySource | None:
    if not estimates:
        return None
    if all(estimate.is_efficiency_measured for estimate in estimates):
        return "measured"
    return "mixed" if any(estimate.is_efficiency_measured for estimate in estimates) else "assumed"


def _list_excluded_charges(car: Car) -> list[ExcludedCharge]:
    sessions = db.session.scalars(SELECT_RECENT_SESSIONS, {"car_id": car.id})
    return [
        ExcludedCharge(
            session_id=session.id,
            start_at=session.start_at,
            start_soc=session.start_soc,
            end_soc=session.end_soc,
            energy_added_kwh=session.energy_added_kwh,
            reason=reason,
        )
        for session in sessions
        if (reason := find_exclusion_reason(session.measurement))
    ]
