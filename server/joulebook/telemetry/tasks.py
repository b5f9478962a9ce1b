from datetime import timedelta

from celery import shared_task

from joulebook.telemetry.processor import process_next_batch
from joulebook.telemetry.retention import purge_expired_records

PROCESSING_INTERVAL = timedelta(seconds=2)
TIMEOUT_DELAY = timedelta(seconds=5)
# Returns the worker to the queue, where alert deliveries wait.
MAX_BATCHES_PER_TASK = 8


@shared_task
def process_telemetry() -> None:
    """Run after each ingest batch, and periodically for the timeouts of silent cars."""
    for _ in range(MAX_BATCHES_PER_TASK):
        if not process_next_batch(TIMEOUT_DELAY):
            return
    process_telemetry.delay()


@shared_task
def purge_telemetry() -> None:
    purge_expired_records()
