from datetime import datetime
from typing import Any

from sqlalchemy import select

from joulebook.accounts.models import User
from joulebook.accounts.service import build_units
from joulebook.billing.service import has_entitlement
from joulebook.cars.models import Car
from joulebook.cars.service import list_user_cars
from joulebook.cars.snapshot_schemas import FieldTimes, Snapshot, TirePressures, Windows
from joulebook.cars.snapshots import build_snapshot
from joulebook.charges.models import ChargeSession
from joulebook.checks.answers import UNAVAILABLE_MESSAGES, compose_answers
from joulebook.checks.facts import CarFacts, Preferences, Reading, Value
from joulebook.checks.schemas import CarCheck, Checks, LatestCharge, UnavailableReason
from joulebook.database import db


def build_checks(user: User, now: datetime, uses_24_hour_clock: bool) -> Checks:
    is_entitled = has_entitlement(user, now)
    cars = list_user_cars(user) if is_entitled else []
    reason: UnavailableReason | None = None
    if not cars:
        reason = "no_car" if is_entitled else "no_subscription"
    preferences = Preferences(
        distance_unit=user.distance_unit,
        pressure_unit=user.pressure_unit,
        time_zone=user.zone_info,
        has_diagnostics_consent=user.has_diagnostics_consent,
        uses_24_hour_clock=uses_24_hour_clock,
    )
    return Checks(
        unavailable_reason=reason,
        unavailable_message=UNAVAILABLE_MESSAGES[reason] if reason else None,
        units=build_units(user),
        timezone=user.timezone,
        cars=[build_car_check(car, preferences, now) for car in cars],
    )


def build_car_check(car: Car, preferences: Preferences, now: datetime) -> CarCheck:
    snapshot = build_snapshot(car, now)
    facts = collect_facts(car, snapshot)
    return CarCheck(
        id=car.id,
        name=car.name,
        model=car.model,
        is_link_expired=facts.is_link_expired,
        state=snapshot.state,
        last_contact_at=snapshot.last_contact_at,
        soc_pct=snapshot.soc_pct,
        range_km=snapshot.range_km,
        charge_limit_pct=snapshot.charge_limit_soc_pct,
        power_kw=snapshot.charging_power_kw,
        locked=snapshot.locked,
        latest_charge=facts.latest_charge,
        answers=compose_answers(facts, preferences),
    )


def collect_facts(car: Car, snapshot: Snapshot) -> CarFacts:
    times = snapshot.field_times
    return CarFacts(
        name=car.name,
        state=snapshot.state,
        is_link_expired=car.status == "token_expired",
        last_contact_at=snapshot.last_contact_at,
        location_label=snapshot.address,
        soc_pct=build_reading(snapshot.soc_pct, times.soc_pct),
        range_km=build_reading(snapshot.range_km, times.range_km),
        is_locked=build_reading(snapshot.locked, times.locked),
        is_window_open=collect_part_readings(snapshot.windows, times, "window"),
        tire_pressures_bar=collect_part_readings(snapshot.tires_bar, times, "tire"),
        low_tire_keys=snapshot.low_tires,
        power_kw=snapshot.charging_power_kw,
        charge_limit_pct=snapshot.charge_limit_soc_pct,
        latest_charge=find_latest_charge(car),
    )


def build_reading(value: Value | None, reported_at: datetime | None) -> Reading[Value] | None:
    return None if value is None or reported_at is None else Reading(value, reported_at)


def collect_part_readings(parts: Windows | TirePressures, times: FieldTimes, prefix: str) -> dict[str, Reading[Any]]:
    readings = {key: build_reading(value, getattr(times, f"{prefix}_{key}")) for key, value in parts}
    return {key: reading for key, reading in readings.items() if reading}


def find_latest_charge(car: Car) -> LatestCharge | None:
    statement = select(ChargeSession).where(ChargeSession.car_id == car.id).order_by(ChargeSession.start_at.desc())
    session = db.session.scalar(statement.limit(1))
    return LatestCharge.model_validate(session) if session else None
