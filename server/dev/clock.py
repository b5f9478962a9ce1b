from datetime import UTC, datetime, timedelta
from typing import cast

from redis import Redis

from joulebook.api.schemas import ApiModel, Timestamp


class DevClock:
    """The system time plus an offset, which all processes of the dev stack share through Redis."""

    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._offset_key = f"{namespace}:dev:clock_offset_seconds"
        self._paused_at_key = f"{namespace}:dev:clock_paused_at"

    def get_now(self) -> datetime:
        offset_seconds, paused_at = cast(list[bytes | None], self._redis.mget(self._offset_key, self._paused_at_key))
        if paused_at is not None:
            return datetime.fromisoformat(paused_at.decode())
        return datetime.now(UTC) + timedelta(seconds=float(offset_seconds or 0))

    def set_now(self, now: datetime) -> None:
        self._redis.set(self._offset_key, (now - datetime.now(UTC)).total_seconds())
        self._redis.set(self._paused_at_key, now.astimezone(UTC).isoformat(), xx=True)

    def pause(self) -> None:
        """Until reset, only set_now moves the clock."""
        self._redis.set(self._paused_at_key, self.get_now().isoformat())

    def reset(self) -> None:
        self._redis.delete(self._offset_key, self._paused_at_key)


class ClockReading(ApiModel):
    now: Timestamp
