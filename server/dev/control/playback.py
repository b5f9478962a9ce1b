"""Publishes simulated records to the broker, moves the dev clock with them, and waits for their processing."""

import json
import time
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from sqlalchemy import exists, select

from dev.clock import DevClock
from dev.consumer import get_committed_count
from dev.simulator import Record
from dev.simulator.batches import MAX_BATCH_SECONDS, get_created_at, split_into_batches
from joulebook.api.errors import ApiError
from joulebook.database import db
from joulebook.schedule import PERIODIC_TASKS
from joulebook.services import get_now, get_services, get_settings
from joulebook.telemetry.models import CarLogbook, PendingRange
from joulebook.telemetry.processor import process_due_cars
from joulebook.telemetry.scheduling import create_missing_logbooks, lock_logbooks
from joulebook.telemetry.tasks import process_telemetry

PACED_BATCH_WALL_SECONDS = 1
MAX_PACED_IDLE_WALL_SECONDS = 2
FREQUENT_TASK_INTERVAL = timedelta(minutes=1)
WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


def get_dev_clock() -> DevClock:
    return cast(DevClock, get_services().clock)


def set_clock(now: datetime) -> None:
    get_dev_clock().set_now(now)


def advance_clock(until: datetime) -> None:
    """Move the clock forward, and run what falls due: timeouts, alert deliveries and the other periodic tasks."""
    elapsed = until - get_now()
    if elapsed > timedelta(0):
        set_clock(until)
    wait_until(lambda: _process_cars_due_at(until), "the timeouts that fell due")
    for task, interval in PERIODIC_TASKS:
        if interval <= max(elapsed, FREQUENT_TASK_INTERVAL):
            task()


def play_records(car_id: UUID, records: list[Record], end_at: datetime, speedup: float | None) -> None:
    batch_seconds = min(MAX_BATCH_SECONDS, speedup * PACED_BATCH_WALL_SECONDS) if speedup else MAX_BATCH_SECONDS
    create_missing_logbooks([car_id])
    db.session.commit()
    previous_delivery_time = time.monotonic()
    for batch in split_into_batches(records, batch_seconds):
        batch_end_at = get_created_at(batch[-1])
        if speedup:
            wall_seconds = min(MAX_PACED_IDLE_WALL_SECONDS, (batch_end_at - get_now()).total_seconds() / speedup)
            time.sleep(max(0, previous_delivery_time + wall_seconds - time.monotonic()))
            previous_delivery_time = time.monotonic()
        _deliver_batch(car_id, batch)
        advance_clock(batch_end_at)
    advance_clock(end_at)


def is_consumer_subscribed() -> bool:
    """Publish a record for a VIN that no car has, which the consumer drops."""
    record = {"data": [], "createdAt": get_now().isoformat(), "vin": "0" * 17}
    try:
        _publish_records([record])
    except ApiError:
        return False
    return True


def wait_until(is_done: Callable[[], bool], description: str) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise ApiError(504, "timeout", f"Timed out after {WAIT_TIMEOUT_SECONDS} s waiting for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def _deliver_batch(car_id: UUID, batch: list[Record]) -> None:
    # The lock keeps the worker from running the car's timeouts between the clock's jump and the batch's arrival.
    lock_logbooks([car_id])
    set_clock(max(get_now(), get_created_at(batch[-1])))
    _publish_records(batch)
    db.session.commit()
    # The task that the consumer queued may have found the car still locked.
    process_telemetry.delay()
    is_pending = select(exists().where(PendingRange.car_id == car_id))
    wait_until(lambda: not db.session.scalar(is_pending), "the worker to process the records")


def _publish_records(records: list[Record]) -> None:
    """Return when the consumer has committed the records."""
    expected_count = get_committed_count() + len(records)
    for record in records:
        channel = f"{get_settings().redis_namespace}_V_{{{record['vin']}}}"
        if not get_services().redis.publish(channel, json.dumps(record)):
            raise ApiError(503, "consumer_unavailable", "No telemetry consumer is subscribed")
    wait_until(lambda: get_committed_count() >= expected_count, "the consumer to store the records")


def _process_cars_due_at(until: datetime) -> bool:
    """Return False while a due car remains, which the worker then holds."""
    process_due_cars()
    return not db.session.scalar(select(exists().where(CarLogbook.due_at <= until, CarLogbook.retry_at.is_(None))))
