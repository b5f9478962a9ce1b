from contextlib import closing
from threading import Event

import pytest
from confluent_kafka import Producer
from redis import Redis
from sqlalchemy import func, select

from joulebook.database import db
from joulebook.telemetry import consumer
from joulebook.telemetry.consumer import run_consumer
from joulebook.telemetry.sources import open_source
from tests.folding import encode_messages
from tests.telemetry.pipeline import load_trips

MAX_POLL_COUNT = 150


class BoundedSource:
    """Stops the consumer once it has acknowledged expected_count messages, or after MAX_POLL_COUNT polls."""

    def __init__(self, source, expected_count, after_poll=None):
        self.source, self.expected_count, self.after_poll = source, expected_count, after_poll
        self.stop_event, self.poll_count, self.polled_count, self.committed_count = Event(), 0, 0, 0

    def poll(self):
        self.poll_count += 1
        if self.poll_count >= MAX_POLL_COUNT:
            self.stop_event.set()
        payloads = self.source.poll()
        self.polled_count += len(payloads)
        if payloads and self.after_poll:
            self.after_poll()
        return payloads

    def commit(self):
        self.source.commit()
        self.committed_count = self.polled_count
        if self.committed_count >= self.expected_count:
            self.stop_event.set()


def consume_messages(source, expected_count, after_poll=None):
    bounded_source = BoundedSource(source, expected_count, after_poll)
    with closing(source):
        run_consumer(bounded_source, bounded_source.stop_event)
    return bounded_source.committed_count


@pytest.fixture
def payloads(simulator, clock):
    clock.now = simulator.drive(km=3).park(minutes=6).now
    return encode_messages(simulator.records)


@pytest.fixture
def redis_source(settings, car, payloads):
    source = open_source(settings.redis_url, settings.redis_namespace)
    redis = Redis.from_url(settings.redis_url)
    for payload in payloads:
        redis.publish(f"{settings.redis_namespace}_V_{{{car.vin}}}", payload)
    return source


@pytest.fixture
def kafka_producer():
    """A producer that hosts librdkafka's mock cluster on a loopback port."""
    return Producer({"test.mock.num.brokers": 1, "log_level": 0})


def produce_messages(producer, payloads):
    for payload in payloads:
        producer.produce("test_V", payload, key=b"vin")
    producer.flush(10)


def open_kafka_source(producer):
    [broker] = producer.list_topics(timeout=10).brokers.values()
    # The mock cluster holds a rebalance for as long as the session timeout.
    return open_source(f"kafka://{broker.host}:{broker.port}?session.timeout.ms=4000&heartbeat.interval.ms=300", "test")


def test_records_from_redis_become_trip(car, payloads, redis_source):
    consume_messages(redis_source, len(payloads))

    assert [trip.distance_km for trip in load_trips(car)] == pytest.approx([3], abs=0.01)


def test_batch_is_stored_after_database_connection_drops(car, payloads, redis_source):
    def drop_own_connection():
        backend_id = db.session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    consume_messages(redis_source, len(payloads), after_poll=drop_own_connection)

    assert [trip.distance_km for trip in load_trips(car)] == pytest.approx([3], abs=0.01)


def test_kafka_redelivers_only_what_was_not_stored(car, payloads, kafka_producer):
    def crash_consumer():
        raise SystemExit

    produce_messages(kafka_producer, payloads[:10])
    consume_messages(open_kafka_source(kafka_producer), 10)
    produce_messages(kafka_producer, payloads[10:])
    with pytest.raises(SystemExit):
        consume_messages(open_kafka_source(kafka_producer), len(payloads), after_poll=crash_consumer)

    redelivered_count = consume_messages(open_kafka_source(kafka_producer), len(payloads) - 10)

    assert redelivered_count == len(payloads) - 10
    assert [(trip.distance_km, trip.has_gaps) for trip in load_trips(car)] == [(pytest.approx(3, abs=0.01), False)]


def test_unknown_broker_scheme_names_variable():
    with pytest.raises(ValueError, match="TELEMETRY_BROKER_URL"):
        open_source("mqtt://broker.example", "test")


def test_full_batch_is_left_to_the_periodic_run(redis_source, car, payloads, monkeypatch):
    monkeypatch.setattr(consumer, "MAX_BATCH_MESSAGE_COUNT", 1)

    committed_count = consume_messages(redis_source, len(payloads))

    assert (committed_count, load_trips(car)) == (len(payloads), [])
