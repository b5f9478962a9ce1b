"""Durable requests to recompute derived figures. They take effect when the caller commits."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.recompute.models import RecomputeRequest
from joulebook.services import get_now

START_OF_HISTORY = datetime(2000, 1, 1, tzinfo=UTC)


def request_recompute(user_id: UUID) -> None:
    """Call after a change of a tariff, the home, the time zone, consent or a nominal capacity."""
    for car_id in db.session.scalars(select(Car.id).where(Car.user_id == user_id, Car.status != "removed")).all():
        request_car_recompute(car_id, START_OF_HISTORY)


def request_car_recompute(car_id: UUID, since: datetime) -> None:
    db.session.add(RecomputeRequest(car_id=car_id, since=since, due_at=get_now()))
