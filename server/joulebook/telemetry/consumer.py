"""Moves messages from the broker into PostgreSQL."""

import logging
from threading import Event

from kombu.exceptions import OperationalError as TaskBrokerError
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import TimeoutError as RedisTimeoutError
from sqlalchemy.exc import IntegrityError, OperationalError

from joulebook.database import db
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.sources import MAX_BATCH_MESSAGE_COUNT, TelemetrySource
from joulebook.telemetry.tasks import PROCESSING_INTERVAL, process_telemetry

RETRY_DELAY_SECONDS = 1
# An IntegrityError means that a car was deleted during the batch; the next attempt drops its records.
TRANSIENT_ERRORS = (OperationalError, IntegrityError, RedisConnectionError, RedisTimeoutError)

logger = logging.getLogger(__name__)


def run_consumer(source: TelemetrySource, stop_event: Event | None = None) -> None:
    """Consume until stop_event is set. A batch is acknowledged only after the database has committed it."""
    stop_event = stop_event or Event()
    payloads: list[bytes] = []
    while not stop_event.is_set():
        try:
            payloads = payloads or source.poll()
            if payloads:
                ingest_messages(payloads)
                source.commit()
                # A full batch means a backlog, which the periodic runs process in fewer and larger steps.
                if len(payloads) < MAX_BATCH_MESSAGE_COUNT:
                    _wake_processor()
                payloads = []
        except TRANSIENT_ERRORS as error:
            db.session.rollback()
            logger.warning("Retrying %d telemetry messages after %s", len(payloads), type(error).__name__)
            stop_event.wait(RETRY_DELAY_SECONDS)


def _wake_processor() -> None:
    try:
        process_telemetry.apply_async(expires=PROCESSING_INTERVAL.total_seconds(), retry=False)
    except TaskBrokerError:
        logger.warning("Could not queue process_telemetry; its periodic run will find the records")
