from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, func, select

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
SAMPLED_ESTIMATE_COUNT = 300
LATEST_ESTIMATE_COUNT = 30


def build_capacity_report(car: Car, month_count: int) -> CapacityReport:
    latest_estimate = _find_latest_estimate(car)
    rows = _list_estimate_rows(car, latest_estimate.at, month_count) if latest_estimate else []
    window = _list_window_estimates(car, latest_estimate) if latest_estimate else []
    median = latest_estimate.median if latest_estimate else None
    progress = calculate_health_progress([estimate.at for estimate in window if estimate.is_reliable], get_now())
    return CapacityReport(
        nominal_capacity_kwh=car.nominal_capacity_kwh,
        health_pct=_calculate_car_health(car, latest_estimate),
        health=CapacityPoint.model_validate(median) if median else None,
        progress=HealthProgressResponse.model_validate(progress),
        estimates=[CapacityEstimateResponse.model_validate(row._asdict()) for row in rows],
        trend=[
            CapacityPoint(at=row.at, capacity_kwh=row.median_capacity_kwh, margin_kwh=row.median_margin_kwh)
            for row in rows
            if row.median_at == row.at
        ],
        excluded_charges=_list_excluded_charges(car) if car.user.has_diagnostics_consent else [],
        method=CapacityMethod(efficiency_source=_classify_efficiency_source(window)),
    )


def load_health_pct(car: Car, before: datetime | None = None) -> float | None:
    """Return the current health, or the health just before `before`."""
    return _calculate_car_health(car, _find_latest_estimate(car, before))


def find_session_estimate(session_id: UUID) -> CapacityEstimateResponse | None:
    row = db.session.execute(_select_estimate_rows().where(CapacityEstimate.session_id == session_id)).first()
    return CapacityEstimateResponse.model_validate(row._asdict()) if row else None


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


def _select_estimate_rows() -> Select[*tuple[Any, ...]]:
    """Plain rows, because hundreds of ORM objects would dominate the response time."""
    session_columns = (ChargeSession.start_soc, ChargeSession.end_soc, ChargeSession.energy_added_kwh)
    return select(*CapacityEstimate.__table__.columns, *session_columns).join_from(CapacityEstimate, ChargeSession)


def _list_estimate_rows(car: Car, latest_at: datetime, month_count: int) -> Sequence[Row[*tuple[Any, ...]]]:
    """Return every n-th estimate, with n chosen for SAMPLED_ESTIMATE_COUNT, and all of the latest ones."""
    timezone = car.user.zone_info
    start_at = get_day_start(add_months(get_local_month(latest_at, timezone), 1 - month_count), timezone)
    ranked = (
        select(
            CapacityEstimate.session_id,
            func.row_number().over(order_by=CapacityEstimate.at.desc()).label("rank"),
            ((func.count().over() - 1) // SAMPLED_ESTIMATE_COUNT + 1).label("step"),
        )
        .where(CapacityEstimate.car_id == car.id, CapacityEstimate.at >= start_at)
        .subquery()
    )
    return db.session.execute(
        _select_estimate_rows()
        .join(ranked, ranked.c.session_id == CapacityEstimate.session_id)
        .where((ranked.c.rank <= LATEST_ESTIMATE_COUNT) | (ranked.c.rank % ranked.c.step == 0))
        .order_by(CapacityEstimate.at)
    ).all()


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
