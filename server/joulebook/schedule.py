"""The Celery application and its periodic tasks."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from joulebook.accounts.tasks import erase_deleted_records, erase_withdrawn_data
from joulebook.alerts.tasks import deliver_alerts, email_alerts
from joulebook.auth.tasks import purge_expired_credentials
from joulebook.recompute.tasks import process_recompute_requests
from joulebook.settings import Settings
from joulebook.telemetry.tasks import PROCESSING_INTERVAL, process_telemetry, purge_telemetry
from joulebook.tesla.tasks import (
    dispatch_tesla_upkeep,
    email_expired_links,
    purge_tesla_cleanups,
    run_tesla_cleanup,
    sync_tesla_account,
)

LIVE_QUEUE = "celery"
BACKGROUND_QUEUE = "background"
TESLA_QUEUE = "tesla"

# Every other task goes to BACKGROUND_QUEUE, so that a new slow task cannot delay live updates.
TASKS_BY_QUEUE: dict[str, list["Task[Any, None]"]] = {
    LIVE_QUEUE: [process_telemetry, deliver_alerts],
    TESLA_QUEUE: [dispatch_tesla_upkeep, sync_tesla_account, run_tesla_cleanup],
}

PERIODIC_TASKS: list[tuple["Task[[], None]", timedelta]] = [
    (process_telemetry, PROCESSING_INTERVAL),
    (purge_telemetry, timedelta(hours=1)),
    (process_recompute_requests, timedelta(seconds=1)),
    (purge_expired_credentials, timedelta(hours=1)),
    (erase_withdrawn_data, timedelta(seconds=2)),
    (erase_deleted_records, timedelta(seconds=30)),
    (deliver_alerts, timedelta(seconds=5)),
    (email_alerts, timedelta(seconds=5)),
    (dispatch_tesla_upkeep, timedelta(seconds=5)),
    (email_expired_links, timedelta(seconds=30)),
    (purge_tesla_cleanups, timedelta(hours=1)),
]


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, broker=settings.redis_url)
    celery.conf.update(
        # A lost task loses no work, and with ack_emulation a worker can crash when Redis stops during an ack.
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:celery:", "ack_emulation": False},
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
        # A worker without --queues takes from all of these in turn.
        task_queues={
            name: {"exchange": name, "routing_key": name} for name in (LIVE_QUEUE, BACKGROUND_QUEUE, TESLA_QUEUE)
        },
        task_default_queue=BACKGROUND_QUEUE,
        task_routes={task.name: {"queue": queue} for queue, tasks in TASKS_BY_QUEUE.items() for task in tasks},
        # Each run does all the work that is due, so a run that waited longer than its interval is redundant.
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
            for task, interval in PERIODIC_TASKS
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
