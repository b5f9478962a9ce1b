from datetime import UTC, datetime, timedelta
from typing import cast

from redis import Redis

from joulebook.api.schemas import ApiModel, Timestamp


class DevClock:
    """The system time plus an offset, which all processes of the dev stack share through Redis."""

    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._offset_key = f"{namespace}:dev:clock_offset_seconds"

    def get_now(self) -> datetime:
        offset_seconds = float(cast(bytes | None, self._redis.get(self._offset_key)) or 0)
        return datetime.now(UTC) + timedelta(seconds=offset_seconds)

    def set_now(self, now: datetime) -> None:
        self._redis.set(self._offset_key, (now - datetime.now(UTC)).total_seconds())


class ClockReading(ApiModel):
    now: Timestamp
