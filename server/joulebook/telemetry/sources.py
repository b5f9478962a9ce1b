"""The brokers to which Tesla's fleet-telemetry server dispatches vehicle data records."""

import logging
import time
from typing import Protocol
from urllib.parse import parse_qsl, urlsplit

from confluent_kafka import Consumer
from redis import Redis

MAX_BATCH_MESSAGE_COUNT = 5000
BATCH_TIMEOUT_SECONDS = 0.2
REDIS_HEALTH_CHECK_SECONDS = 30

logger = logging.getLogger(__name__)


class TelemetrySource(Protocol):
    def poll(self) -> list[bytes]:
        """Return the messages that arrive within BATCH_TIMEOUT_SECONDS, at most MAX_BATCH_MESSAGE_COUNT."""

    def commit(self) -> None:
        """Acknowledge every message that poll has returned."""

    def close(self) -> None: ...


class RedisSource:
    """Pub/Sub keeps nothing, so what is published while no consumer is connected is lost."""

    def __init__(self, url: str, namespace: str) -> None:
        # The client closes its connections when it is garbage collected.
        self._redis = Redis.from_url(url, health_check_interval=REDIS_HEALTH_CHECK_SECONDS)
        self._subscription = self._redis.pubsub()
        self._subscription.psubscribe(f"{namespace}_V_*")
        # The first message confirms the subscription.
        self._subscription.get_message(timeout=REDIS_HEALTH_CHECK_SECONDS)

    def poll(self) -> list[bytes]:
        payloads: list[bytes] = []
        deadline = time.monotonic() + BATCH_TIMEOUT_SECONDS
        while len(payloads) < MAX_BATCH_MESSAGE_COUNT and (timeout := deadline - time.monotonic()) > 0:
            if message := self._subscription.get_message(ignore_subscribe_messages=True, timeout=timeout):
                payloads.append(message["data"])
        return payloads

    def commit(self) -> None:
        pass

    def close(self) -> None:
        self._subscription.close()
        self._redis.close()


class KafkaSource:
    """url is kafka://host:port[,host:port][?property=value&...], with any librdkafka properties."""

    def __init__(self, url: str, namespace: str) -> None:
        url_parts = urlsplit(url)
        self._consumer = Consumer(
            {
                "group.id": f"{namespace}-logbook",
                "auto.offset.reset": "earliest",
                **dict(parse_qsl(url_parts.query)),
                "bootstrap.servers": url_parts.netloc,
                "enable.auto.commit": False,
            }
        )
        self._consumer.subscribe([f"{namespace}_V"])

    def poll(self) -> list[bytes]:
        payloads = []
        for message in self._consumer.consume(MAX_BATCH_MESSAGE_COUNT, BATCH_TIMEOUT_SECONDS):
            if error := message.error():
                logger.warning("Kafka reported %s", error.name())
            else:
                payloads.append(message.value() or b"")
        return payloads

    def commit(self) -> None:
        # A lost commit only delivers records again, and storage ignores duplicates.
        self._consumer.commit(asynchronous=True)

    def close(self) -> None:
        self._consumer.close()


def open_source(url: str, namespace: str) -> TelemetrySource:
    scheme = urlsplit(url).scheme
    if scheme == "kafka":
        return KafkaSource(url, namespace)
    if scheme in ("redis", "rediss"):
        return RedisSource(url, namespace)
    raise ValueError(f"TELEMETRY_BROKER_URL must start with kafka://, redis:// or rediss://, got scheme {scheme!r}")
