"""The production consumer, with a source that reports its progress to the control API through Redis."""

import signal
from contextlib import closing
from threading import Event
from typing import cast

from dev.app import create_dev_app
from joulebook.services import build_redis_key, get_services, get_settings
from joulebook.telemetry.consumer import run_consumer
from joulebook.telemetry.sources import TelemetrySource, open_source

COMMITTED_COUNT_KEY_NAME = "dev:consumer:committed_count"


class CountingSource:
    def __init__(self, source: TelemetrySource) -> None:
        self._source = source
        self._uncommitted_count = 0

    def poll(self) -> list[bytes]:
        payloads = self._source.poll()
        self._uncommitted_count += len(payloads)
        return payloads

    def commit(self) -> None:
        self._source.commit()
        get_services().redis.incrby(build_redis_key(COMMITTED_COUNT_KEY_NAME), self._uncommitted_count)
        self._uncommitted_count = 0

    def close(self) -> None:
        self._source.close()


def get_committed_count() -> int:
    return int(cast(bytes | None, get_services().redis.get(build_redis_key(COMMITTED_COUNT_KEY_NAME))) or 0)


def consume_with_counting(stop_event: Event) -> None:
    settings = get_settings()
    with closing(CountingSource(open_source(settings.telemetry_broker_url, settings.redis_namespace))) as source:
        run_consumer(source, stop_event)


if __name__ == "__main__":
    stop_event = Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: stop_event.set())
    with create_dev_app().app_context():
        consume_with_counting(stop_event)
