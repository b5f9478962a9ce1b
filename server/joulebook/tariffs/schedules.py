"""Selects the tariff schedule that prices a session."""

from collections.abc import Mapping, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from joulebook.bulk import is_in_parameter
from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.tariff import TariffSchedule
from joulebook.tariffs.models import Tariff
from joulebook.tariffs.schemas import TariffSeason

SELECT_TARIFFS = (
    select(Tariff)
    .where(
        is_in_parameter(Tariff.user_id, "user_ids"), or_(Tariff.is_current, is_in_parameter(Tariff.id, "locked_ids"))
    )
    .execution_options(populate_existing=True)
)


def load_session_schedules(sessions: Sequence[ChargeSession], cars: Mapping[UUID, Car]) -> dict[UUID, TariffSchedule]:
    """Return schedules by session id, without the sessions that no tariff prices."""
    users = {car.user_id: car.user for car in cars.values()}
    user_ids = {cars[session.car_id].user_id for session in sessions}
    locked_ids = {session.locked_tariff_id for session in sessions if session.locked_tariff_id}
    tariffs = db.session.scalars(SELECT_TARIFFS, {"user_ids": list(user_ids), "locked_ids": list(locked_ids)}).all()
    current_tariff_ids: dict[tuple[UUID, str], UUID] = {
        (tariff.user_id, tariff.kind): tariff.id for tariff in tariffs if tariff.is_current
    }

    tariff_id_by_session = {}
    for session in sessions:
        current_tariff_id = current_tariff_ids.get((cars[session.car_id].user_id, session.location_type))
        tariff_id = session.locked_tariff_id or current_tariff_id
        if tariff_id and not session.is_unrecorded and session.override_currency is None:
            tariff_id_by_session[session.id] = tariff_id

    used_tariff_ids = set(tariff_id_by_session.values())
    schedules = {
        tariff.id: _build_schedule(tariff, users[tariff.user_id].timezone)
        for tariff in tariffs
        if tariff.id in used_tariff_ids
    }
    return {session_id: schedules[tariff_id] for session_id, tariff_id in tariff_id_by_session.items()}


def load_session_schedule(session: ChargeSession, car: Car) -> TariffSchedule | None:
    return load_session_schedules([session], {car.id: car}).get(session.id)


def _build_schedule(tariff: Tariff, user_timezone: str) -> TariffSchedule:
    seasons = tuple(TariffSeason.model_validate(season).to_season() for season in tariff.seasons)
    return TariffSchedule(tariff.currency, seasons, ZoneInfo(tariff.locked_timezone or user_timezone))
