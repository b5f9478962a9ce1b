from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import load_only

from joulebook.battery.models import CapacityEstimate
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
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.local_time import add_months, get_day_start, get_local_month
from joulebook.logbook.capacity import find_exclusion_reason
from joulebook.logbook.health import HEALTH_WINDOW, calculate_health_pct, calculate_health_progress
from joulebook.services import get_now

RECENT_SESSION_COUNT = 10


def build_capacity_report(car: Car, month_count: int) -> CapacityReport:
    latest_estimate = _find_latest_estimate(car)
    rows = _list_estimates(car, latest_estimate.at, month_count) if latest_estimate else []
    window = _list_window_estimates(car, latest_estimate) if latest_estimate else []
    median = latest_estimate.median if latest_estimate else None
    progress = calculate_health_progress([estimate.at for estimate in window if estimate.is_reliable], get_now())
    return CapacityReport(
        nominal_capacity_kwh=car.nominal_capacity_kwh,
        health_pct=_calculate_car_health(car, latest_estimate),
        health=CapacityPoint.model_validate(median) if median else None,
        progress=HealthProgressResponse.model_validate(progress),
        estimates=[build_estimate_response(estimate, session) for estimate, session in rows],
        trend=[
            CapacityPoint.model_validate(estimate.median) for estimate, _ in rows if estimate.median_at == estimate.at
        ],
        excluded_charges=_list_excluded_charges(car) if car.user.has_diagnostics_consent else [],
        method=CapacityMethod(efficiency_source=_classify_efficiency_source(window)),
    )


def load_health_pct(car: Car, before: datetime | None = None) -> float | None:
    """Return the current health, or the health just before `before`."""
    return _calculate_car_health(car, _find_latest_estimate(car, before))


def build_estimate_response(estimate: CapacityEstimate, session: ChargeSession) -> CapacityEstimateResponse:
    return CapacityEstimateResponse(
        session_id=estimate.session_id,
        at=estimate.at,
        capacity_kwh=estimate.capacity_kwh,
        margin_kwh=estimate.margin_kwh,
        is_reliable=estimate.is_reliable,
        is_efficiency_measured=estimate.is_efficiency_measured,
        start_soc=session.start_soc,
        end_soc=session.end_soc,
        energy_added_kwh=session.energy_added_kwh,
    )


def _calculate_car_health(car: Car, estimate: CapacityEstimate | None) -> float | None:
    if estimate is None or estimate.median_capacity_kwh is None:
        return None
    return calculate_health_pct(estimate.median_capacity_kwh, car.nominal_capacity_kwh)


def _find_latest_estimate(car: Car, before: datetime | None = None) -> CapacityEstimate | None:
    # Erasure runs in the background, so rows can outlive the consent for a moment.
    if not car.user.has_diagnostics_consent:
        return None
    statement = select(CapacityEstimate).filter_by(car_id=car.id).order_by(CapacityEstimate.at.desc()).limit(1)
    return db.session.scalar(statement.where(CapacityEstimate.at < before) if before else statement)


def _list_estimates(
    car: Car, latest_at: datetime, month_count: int
) -> Sequence[tuple[CapacityEstimate, ChargeSession]]:
    timezone = car.user.zone_info
    start_at = get_day_start(add_months(get_local_month(latest_at, timezone), 1 - month_count), timezone)
    rows = db.session.execute(
        select(CapacityEstimate, ChargeSession)
        .join(ChargeSession)
        .where(CapacityEstimate.car_id == car.id, CapacityEstimate.at >= start_at)
        .where(ChargeSession.car_id == car.id, ChargeSession.end_at >= start_at)
        .order_by(CapacityEstimate.at)
        .options(load_only(ChargeSession.start_soc, ChargeSession.end_soc, ChargeSession.energy_added_kwh))
    )
    return [(estimate, session) for estimate, session in rows]


def _list_window_estimates(car: Car, latest_estimate: CapacityEstimate) -> Sequence[CapacityEstimate]:
    start_at = latest_estimate.at - HEALTH_WINDOW
    statement = select(CapacityEstimate).where(CapacityEstimate.car_id == car.id, CapacityEstimate.at >= start_at)
    return db.session.scalars(statement).all()


def _classify_efficiency_source(estimates: Sequence[CapacityEstimate]) -> EfficiencySource | None:
    if not estimates:
        return None
    if all(estimate.is_efficiency_measured for estimate in estimates):
        return "measured"
    return "mixed" if any(estimate.is_efficiency_measured for estimate in estimates) else "assumed"


def _list_excluded_charges(car: Car) -> list[ExcludedCharge]:
    sessions = db.session.scalars(
        select(ChargeSession)
        .where(ChargeSession.car_id == car.id, ChargeSession.status.in_(("completed", "interrupted")))
        .order_by(ChargeSession.start_at.desc())
        .limit(RECENT_SESSION_COUNT)
    )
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
