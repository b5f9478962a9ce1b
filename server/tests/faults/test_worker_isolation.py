"""With a worker for each queue, slow work does not delay telemetry or alerts."""

import pytest

from dev.fake_tesla.links import attach_link
from dev.waiting import wait_until
from joulebook.alerts.models import AlertEvent
from joulebook.database import db
from joulebook.recompute.models import RecomputeRequest
from joulebook.schedule import PERIODIC_TASKS
from tests.factories import create_car, create_user
from tests.faults.database_faults import lock_table
from tests.faults.deployment import COMMANDS, QUEUE_WORKER_COMMANDS
from tests.faults.recording import count_rows
from tests.faults.servers import stall_responses

POOL_PROCESS_COUNT = 4


@pytest.fixture
def replace_worker(deployment, request):
    def replace_worker(commands):
        deployment.processes["worker"].kill()
        for queue, command in commands.items():
            process = deployment.create_process(f"worker-{queue}", command)
            # A stalled request then keeps its pool process for the whole test.
            process.environment["TESLA_TIMEOUT_SECONDS"] = "600"
            request.addfinalizer(process.kill)
            process.start()

    return replace_worker


def record_until_alerts_are_delivered(recording):
    recording.publish_records()
    is_delivered = AlertEvent.car_id == recording.car.id, AlertEvent.delivered_at.is_not(None)
    wait_until(lambda: count_rows(AlertEvent, *is_delivered) == 3, "the scenario's three alerts to be delivered")
    return recording.load_logbook()


def test_only_telemetry_and_alert_delivery_use_the_default_queue(app):
    router = app.extensions["celery"].amqp.router

    names = [task.__name__ for task, _ in PERIODIC_TASKS if router.route({}, task.name)["queue"].name == "celery"]

    assert names == ["process_telemetry", "deliver_alerts"]


def test_blocked_erasures_do_not_hold_up_telemetry_or_alerts(deployment, recording, replace_worker):
    replace_worker(QUEUE_WORKER_COMMANDS)

    with lock_table(deployment.database_url, "erasure_requests", "ACCESS EXCLUSIVE") as lock:
        lock.wait_for_blocked_sessions(POOL_PROCESS_COUNT)
        logbook = record_until_alerts_are_delivered(recording)

    assert len(logbook["trips"]) == 2


def test_stalled_tesla_does_not_hold_up_telemetry_or_alerts(deployment, recording, replace_worker):
    replace_worker(QUEUE_WORKER_COMMANDS)

    with stall_responses(deployment.tesla):
        for _ in range(POOL_PROCESS_COUNT):
            attach_link(create_car(create_user()))
        db.session.commit()
        wait_until(lambda: len(deployment.tesla.stalled_paths) >= POOL_PROCESS_COUNT, "every sync to reach Tesla")
        logbook = record_until_alerts_are_delivered(recording)

    assert len(logbook["trips"]) == 2


def test_workers_for_only_celery_and_tesla_still_run_background_tasks(recording, replace_worker):
    replace_worker({queue: f"{COMMANDS['worker']} --queues {queue}" for queue in ("celery", "tesla")})
    record_until_alerts_are_delivered(recording)

    recording.save_tariffs([])
    wait_until(lambda: not count_rows(RecomputeRequest), "the recompute to finish")

    assert [session["cost_amount"] for session in recording.load_logbook()["sessions"]] == [None]
