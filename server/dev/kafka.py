from collections.abc import Iterable

from confluent_kafka import Producer

TIMEOUT_SECONDS = 30


class MockKafkaCluster:
    """librdkafka's mock cluster on a loopback port. A topic has 4 partitions, each of which retains 5 MB."""

    def __init__(self, namespace: str) -> None:
        self._topic = f"{namespace}_V"
        self._producer = Producer(
            {
                "test.mock.num.brokers": 1,
                "log_level": 0,
                "compression.type": "zstd",
                "queue.buffering.max.messages": 0,
            }
        )
        [broker] = self._producer.list_topics(timeout=TIMEOUT_SECONDS).brokers.values()
        self.url = f"kafka://{broker.host}:{broker.port}"

    def produce_messages(self, messages: Iterable[tuple[str, bytes]]) -> None:
        """Each message is a VIN, which selects the partition, and a payload."""
        for vin, payload in messages:
            self._producer.produce(self._topic, payload, key=vin)
        self._producer.flush(TIMEOUT_SECONDS)
