from datetime import datetime, timedelta

from celery import shared_task

from joulebook.services import get_now
from joulebook.telemetry.processor import process_next_batch
from joulebook.telemetry.retention import purge_expired_records

PROCESSING_INTERVAL = timedelta(seconds=2)
TIMEOUT_DELAY = timedelta(seconds=5)
# Returns the worker to the queue, where alert deliveries wait.
MAX_BATCHES_PER_TASK = 8


@shared_task
def process_telemetry(started_at: datetime | None = None) -> None:
    """Process each due car once. started_at is that of the run which this task continues.

    Processing a car costs as much as folding dozens of its records, so during a backlog they gather between runs.
    """
    started_at = started_at or get_now()
    for _ in range(MAX_BATCHES_PER_TASK):
        if not process_next_batch(TIMEOUT_DELAY, processed_until=started_at):
            return
    process_telemetry.delay(started_at)


@shared_task
def purge_telemetry() -> None:
    purge_expired_records()
