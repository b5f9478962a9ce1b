"""Deletes the raw records and checkpoints that no refold can need."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select

from joulebook.database import db
from joulebook.services import get_now
from joulebook.telemetry.models import CarLogbook, Checkpoint, PendingRange, TelemetryRecord

MAX_RECORD_DELAY = timedelta(days=7)


def purge_expired_records() -> None:
    """Purge each car up to its newest checkpoint that is older than MAX_RECORD_DELAY, one car to a transaction."""
    is_unpurged = or_(CarLogbook.purged_until.is_(None), Checkpoint.at > CarLogbook.purged_until)
    is_expired = Checkpoint.at < get_now() - MAX_RECORD_DELAY
    statement = select(Checkpoint.car_id).join(CarLogbook, CarLogbook.car_id == Checkpoint.car_id)
    for car_id in db.session.scalars(statement.where(is_expired, is_unpurged).distinct()).all():
        logbook = _try_lock_settled_logbook(car_id)
        # Read under the lock, because a refold replaces checkpoints.
        until = db.session.scalar(select(func.max(Checkpoint.at)).where(Checkpoint.car_id == car_id, is_expired))
        if logbook and until:
            purge_history(logbook, until)
        db.session.commit()


def _try_lock_settled_logbook(car_id: UUID) -> CarLogbook | None:
    """Skip a car that is being processed or has queued records, which may be late."""
    statement = select(CarLogbook).where(CarLogbook.car_id == car_id, ~exists().where(PendingRange.car_id == car_id))
    return db.session.scalar(statement.with_for_update(skip_locked=True).execution_options(populate_existing=True))


def purge_history(logbook: CarLogbook, until: datetime) -> None:
    """Delete what precedes the checkpoint at until. The caller holds the lock of logbook."""
    car_id = logbook.car_id
    db.session.execute(delete(Checkpoint).where(Checkpoint.car_id == car_id, Checkpoint.at < until))
    # A record at the time of a timeout comes after the checkpoint that the timeout gave.
    db.session.execute(
        delete(TelemetryRecord).where(TelemetryRecord.car_id == car_id, TelemetryRecord.created_at < until)
    )
    logbook.purged_until = until
