from datetime import datetime
from itertools import groupby

from dev.simulator.telemetry import Record

# An event that is over an hour old when the server learns of it raises no alert.
MAX_BATCH_SECONDS = 30 * 60


def get_created_at(record: Record) -> datetime:
    return datetime.fromisoformat(record["createdAt"])


def split_into_batches(records: list[Record], batch_seconds: float = MAX_BATCH_SECONDS) -> list[list[Record]]:
    groups = groupby(records, lambda record: get_created_at(record).timestamp() // batch_seconds)
    return [list(batch) for _, batch in groups]
