"""After each fault, a car's logbook equals that of a car that sent the same records undisturbed."""

import pytest
import socketio
from sqlalchemy import update

from dev.tariffs import SAMPLE_TARIFFS
from dev.waiting import wait_until
from joulebook.alerts.models import AlertEvent
from joulebook.database import db
from joulebook.telemetry.models import CarLogbook
from tests.faults.database_faults import lock_table, reject_rows
from tests.faults.deployment import NAMESPACE
from tests.faults.processes import WAIT_TIMEOUT_SECONDS
from tests.faults.recording import count_rows
from tests.folding import encode_messages


@pytest.fixture
def expected_logbook(create_recording):
    return create_recording().publish_records().wait_for_processing().load_logbook()


def block_consumer(deployment):
    return lock_table(deployment.database_url, "telemetry_records", "SHARE")


def block_worker(deployment):
    """The processor reads this table after it has written a batch's trips, sessions and alerts."""
    return lock_table(deployment.database_url, "capacity_estimates", "ACCESS EXCLUSIVE")


def test_undisturbed_run_has_every_kind_of_row(expected_logbook):
    assert [trip["distance_km"] for trip in expected_logbook["trips"]] == pytest.approx([2, 3], abs=0.05)
    assert [session["cost_amount"] > 0 for session in expected_logbook["sessions"]] == [True]
    assert len(expected_logbook["estimates"]) == 1
    assert [alert["type"] for alert in expected_logbook["alerts"]] == [
        "charge_finished",
        "low_tire_pressure",
        "software_update",
    ]


def test_worker_killed_mid_batch_loses_and_repeats_nothing(deployment, recording, expected_logbook):
    with block_worker(deployment) as lock:
        recording.publish_records()
        lock.wait_for_blocked_sessions()
        deployment.processes["worker"].kill()

    deployment.start_stopped_processes()

    assert recording.wait_for_processing().load_logbook() == expected_logbook


def test_consumer_killed_mid_batch_loses_and_repeats_nothing(deployment, recording, expected_logbook):
    recording.publish_records(recording.first_records).wait_for_processing()
    with block_consumer(deployment) as lock:
        recording.publish_records(recording.last_records)
        lock.wait_for_blocked_sessions()
        deployment.processes["consumer"].kill()

    deployment.start_stopped_processes()

    assert recording.wait_for_processing().load_logbook() == expected_logbook


def test_redelivered_records_change_nothing(recording, expected_logbook):
    recording.publish_records(recording.first_records).wait_for_processing()

    recording.publish_records()

    assert recording.wait_for_processing().load_logbook() == expected_logbook


def test_redis_restart_loses_nothing_and_needs_no_process_restart(deployment, recording, expected_logbook):
    # With both pool processes blocked and tasks queuing up, the worker holds prefetched tasks when Redis stops.
    with lock_table(deployment.database_url, "car_logbooks", "ACCESS EXCLUSIVE") as lock:
        lock.wait_for_blocked_sessions(2)
        wait_until(lambda: deployment.redis.get_list_length(f"{NAMESPACE}:celery:celery") > 1, "tasks to queue up")
        deployment.redis.kill()
    try:
        recording.publish_records().wait_for_storage()
    finally:
        deployment.redis.start()

    recording.wait_for_processing()
    is_undelivered = (
        AlertEvent.car_id == recording.car.id,
        AlertEvent.delivered_at.is_(None),
        ~AlertEvent.is_scheduled,
    )
    wait_until(lambda: not count_rows(AlertEvent, *is_undelivered), "the periodic task to deliver the alerts")

    assert recording.load_logbook() == expected_logbook
    assert deployment.is_healthy()


def test_connected_device_gets_live_updates_after_redis_restart(deployment, recording, request):
    snapshots = []
    socket = socketio.Client(reconnection=False, handle_sigint=False, request_timeout=WAIT_TIMEOUT_SECONDS)
    socket.on("snapshot", snapshots.append)
    auth = {"token": recording.token}
    socket.connect(deployment.api_url, auth=auth, transports=["websocket"], wait_timeout=WAIT_TIMEOUT_SECONDS)
    request.addfinalizer(socket.disconnect)

    deployment.redis.kill()
    deployment.redis.start()
    # An event that is emitted before the API has subscribed again is lost.
    wait_until(lambda: deployment.redis.count_subscribers(f"{NAMESPACE}:socketio"), "the API to subscribe again")
    recording.publish_records()
    wait_until(lambda: snapshots, "a snapshot event")

    assert snapshots[0]["carId"] == str(recording.car.id)


@pytest.mark.parametrize("block_process", [block_consumer, block_worker])
def test_connections_dropped_mid_batch_lose_nothing(deployment, recording, expected_logbook, block_process):
    with block_process(deployment) as lock:
        recording.publish_records()
        lock.wait_for_blocked_sessions()
        lock.drop_other_connections()

    assert recording.wait_for_processing().load_logbook() == expected_logbook
    assert deployment.is_healthy()


def test_second_worker_skips_car_that_first_worker_holds(deployment, create_recording, recording, expected_logbook):
    other_recording = create_recording()
    with block_worker(deployment) as lock:
        recording.publish_records(recording.first_records)
        lock.wait_for_blocked_sessions()
        recording.publish_records(recording.last_records).wait_for_storage()
        # This record starts no trip, so the second worker finishes it while both cars are due.
        other_recording.publish_records(other_recording.first_records[:1]).wait_for_processing()

    assert recording.wait_for_processing().load_logbook() == expected_logbook


def test_failing_car_holds_up_no_other_and_recovers(deployment, create_recording, recording, expected_logbook):
    other_recording = create_recording()
    is_of_car = CarLogbook.car_id == recording.car.id
    with reject_rows(deployment.database_url, "INSERT", "trips", f"NEW.car_id = '{recording.car.id}'"):
        recording.publish_records()
        other_logbook = other_recording.publish_records().wait_for_processing().load_logbook()
        wait_until(lambda: count_rows(CarLogbook, is_of_car, CarLogbook.retry_at.is_not(None)), "the car to fail")

    db.session.execute(update(CarLogbook).where(is_of_car).values(retry_at=None))
    db.session.commit()

    assert other_logbook == expected_logbook
    assert recording.wait_for_processing().load_logbook() == expected_logbook


def test_malformed_messages_do_not_stop_consumer(recording, expected_logbook):
    unstorable_values = [
        {"key": "VehicleName", "value": {"stringValue": "\x00"}},
        {"key": "Odometer", "value": {"doubleValue": "NaN"}},
    ]
    unstorable_record = recording.first_records[0] | {"data": unstorable_values}
    recording.publish_records(recording.first_records)

    recording.publish_payloads([b"", b"\xff", b" " * 70_000, *encode_messages([unstorable_record])])
    recording.publish_records(recording.last_records)

    assert recording.wait_for_processing().load_logbook() == expected_logbook


def test_concurrent_recomputes_and_ingest_end_with_latest_tariff(deployment, recording, expected_logbook):
    home_tariff, _ = SAMPLE_TARIFFS
    recording.publish_records(recording.first_records).wait_for_processing()
    with block_worker(deployment) as lock:
        recording.save_tariffs([home_tariff])
        lock.wait_for_blocked_sessions()
        recording.save_tariffs(SAMPLE_TARIFFS)
        recording.publish_records(recording.last_records).wait_for_storage()

    assert recording.wait_for_processing().load_logbook() == expected_logbook
