"""Locks and wake-up requests for the cars' logbook rows. Nothing here commits."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert

from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.services import get_now
from joulebook.telemetry.models import CarLogbook, PendingRange


def create_missing_logbooks(car_ids: Collection[UUID]) -> None:
    if car_ids:
        rows = [{"car_id": car_id} for car_id in sorted(car_ids)]
        db.session.execute(insert(CarLogbook).on_conflict_do_nothing(), rows)


def lock_logbooks(car_ids: Collection[UUID]) -> Sequence[CarLogbook]:
    """Wait for the processors of car_ids. They skip these cars until the transaction ends."""
    create_missing_logbooks(car_ids)
    statement = select(CarLogbook).where(CarLogbook.car_id.in_(car_ids)).order_by(CarLogbook.car_id)
    return db.session.scalars(statement.with_for_update().execution_options(populate_existing=True)).all()


def request_processing(user_id: UUID) -> None:
    """Have the alert conditions of user_id's cars evaluated again, after a change of the settings they depend on."""
    now = literal(get_now())
    empty_ranges = select(Car.id, now, now, literal(0)).join(CarLogbook).where(Car.user_id == user_id)
    db.session.execute(
        insert(PendingRange).from_select(["car_id", "first_at", "last_at", "record_count"], empty_ranges)
    )
