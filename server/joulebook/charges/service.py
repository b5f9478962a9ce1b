from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import undefer

from joulebook.accounts.models import User
from joulebook.api.errors import NotFoundError
from joulebook.api.pagination import fetch_page
from joulebook.cars.models import Car
from joulebook.cars.service import get_user_car, select_user_cars
from joulebook.charges.models import ChargeSession
from joulebook.charges.pricing import store_session_cost
from joulebook.charges.responses import build_charge_detail, build_charge_summary, build_live_charge
from joulebook.charges.schemas import (
    ChargeCostUpdate,
    ChargeDetail,
    ChargeList,
    ChargeListQuery,
    ChargeMonth,
)
from joulebook.charges.totals import sum_charges
from joulebook.database import db
from joulebook.local_time import list_months
from joulebook.recompute.requests import request_car_recompute
from joulebook.tariffs.schedules import load_session_schedule
from joulebook.time_ranges import build_month_range

SELECT_ACTIVE_SESSION = (
    select(ChargeSession)
    .where(ChargeSession.car_id == bindparam("car_id"), ChargeSession.end_at.is_(None))
    .where(ChargeSession.status == "active")
    .options(undefer(ChargeSession.encoded_curves))
)


def build_charge_list(user: User, query: ChargeListQuery) -> ChargeList:
    car = get_user_car(user, query.car_id)
    finished_sessions = select(ChargeSession).where(ChargeSession.car_id == car.id, ChargeSession.status != "active")
    page = fetch_page(finished_sessions, query, ChargeSession.start_at, ChargeSession.id)
    active_session = None if query.cursor else find_active_session(car.id)
    return ChargeList(
        active=build_live_charge(active_session, car) if active_session else None,
        items=[build_charge_summary(session, user) for session in page.rows],
        months=_build_month_totals(car, page.rows),
        next_cursor=page.next_cursor,
    )


def find_active_session(car_id: UUID) -> ChargeSession | None:
    return db.session.scalar(SELECT_ACTIVE_SESSION, {"car_id": car_id})


def load_charge_detail(user: User, charge_id: UUID) -> ChargeDetail:
    return build_charge_detail(*_get_user_session(user, charge_id))


def set_session_cost(user: User, charge_id: UUID, entry: ChargeCostUpdate) -> ChargeDetail:
    session, car = _get_user_session(user, charge_id)
    session.override_rate = entry.rate_per_kwh
    session.override_total = entry.total_amount
    session.override_currency = entry.currency
    return _save_cost(session, car)


def reset_session_cost(user: User, charge_id: UUID) -> ChargeDetail:
    """Remove the entered cost. A session without one is released from its kept tariff instead."""
    session, car = _get_user_session(user, charge_id)
    if session.override_currency is None:
        session.locked_tariff_id = None
    session.override_rate = session.override_total = session.override_currency = None
    return _save_cost(session, car)


def _save_cost(session: ChargeSession, car: Car) -> ChargeDetail:
    store_session_cost(session, load_session_schedule(session, car))
    # Later trips are priced from this session. The request also repairs a concurrent write by the processor.
    request_car_recompute(car.id, session.start_at)
    db.session.commit()
    return build_charge_detail(session, car)


def _get_user_session(user: User, charge_id: UUID) -> tuple[ChargeSession, Car]:
    session = db.session.get(ChargeSession, charge_id)
    car = db.session.scalar(select_user_cars(user).where(Car.id == session.car_id)) if session else None
    if session is None or car is None:
        raise NotFoundError("Charge session")
    return session, car


def _build_month_totals(car: Car, sessions: Sequence[ChargeSession]) -> list[ChargeMonth]:
    timezone = car.user.zone_info
    months = list_months([session.start_at for session in sessions], timezone)
    totals = sum_charges(car.id, [build_month_range(month, timezone) for month in months])
    return [
        ChargeMonth(
            month=month,
            session_count=total.session_count,
            energy_kwh=total.energy_kwh,
            costs=total.costs,
            pending_cost_count=total.pending_cost_count,
        )
        for month, total in zip(months, totals, strict=True)
    ]
