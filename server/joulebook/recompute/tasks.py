"""Works through recompute requests in short transactions, so that ingest and API requests barely wait."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, select, update
from sqlalchemy.orm import joinedload

from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.live import emit_to_user
from joulebook.recompute.figures import update_derived_figures
from joulebook.recompute.models import RecomputeRequest
from joulebook.recompute.requests import request_car_recompute
from joulebook.services import get_now
from joulebook.telemetry.scheduling import lock_logbooks
from joulebook.trips.models import Trip

CHUNK_SESSION_COUNT = 100
CHUNK_TRIP_COUNT = 1000
MAX_CHUNKS_PER_RUN = 10
RETRY_DELAY = timedelta(minutes=1)

logger = logging.getLogger(__name__)


@shared_task
def process_recompute_requests() -> None:
    for _ in range(MAX_CHUNKS_PER_RUN):
        car_id = _claim_due_car()
        if car_id is None:
            break
        try:
            _recompute_next_chunk(car_id)
        except Exception:
            # One failing car must not stay at the head of the queue.
            logger.exception("Recompute failed for car_id=%s", car_id)
            db.session.rollback()
            _postpone_requests(car_id)
    db.session.rollback()


def _claim_due_car() -> UUID | None:
    return db.session.scalar(
        select(RecomputeRequest.car_id)
        .join(Car)
        .where(RecomputeRequest.due_at <= get_now(), Car.status != "removed")
        .order_by(RecomputeRequest.due_at)
        .limit(1)
        .with_for_update(skip_locked=True, of=RecomputeRequest)
    )


def _recompute_next_chunk(car_id: UUID) -> None:
    lock_logbooks([car_id])
    since = _take_requests(car_id)
    until = _find_chunk_end(car_id, since)
    car = db.session.get_one(Car, car_id, options=[joinedload(Car.user)], populate_existing=True)
    update_derived_figures([car], {car_id: since}, until)
    if until:
        request_car_recompute(car_id, until)
    db.session.commit()
    if until is None:
        emit_to_user(car.user_id, "logbook", {"carId": str(car_id), "changed": ["trips", "charges", "capacity"]})


def _take_requests(car_id: UUID) -> datetime:
    """Delete the car's requests, except those that another worker claimed, and return their earliest `since`."""
    unclaimed_ids = select(RecomputeRequest.id).filter_by(car_id=car_id).with_for_update(skip_locked=True)
    statement = delete(RecomputeRequest).where(RecomputeRequest.id.in_(unclaimed_ids))
    return min(db.session.scalars(statement.returning(RecomputeRequest.since)))


def _find_chunk_end(car_id: UUID, since: datetime) -> datetime | None:
    """Return the start_at of the first row past the chunk size, or None when the rest fits in one chunk."""
    chunk_ends = [
        db.session.scalar(
            select(model.start_at)
            .where(model.car_id == car_id, model.start_at > since)
            .order_by(model.start_at)
            .offset(row_count - 1)
            .limit(1)
        )
        for model, row_count in ((ChargeSession, CHUNK_SESSION_COUNT), (Trip, CHUNK_TRIP_COUNT))
    ]
    return min(filter(None, chunk_ends), default=None)


def _postpone_requests(car_id: UUID) -> None:
    db.session.execute(update(RecomputeRequest).filter_by(car_id=car_id).values(due_at=get_now() + RETRY_DELAY))
    db.session.commit()
