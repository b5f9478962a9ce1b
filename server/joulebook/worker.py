"""The entry point of `celery -A joulebook.worker worker` and `celery -A joulebook.worker beat`."""

from celery import Celery
from celery.signals import celeryd_after_setup, worker_init

from joulebook.app import create_app
from joulebook.garbage_collection import tune_garbage_collection
from joulebook.logs import configure_logging
from joulebook.schedule import BACKGROUND_QUEUE, TESLA_QUEUE
from joulebook.telemetry.towns import load_gazetteer

celery: Celery = create_app().extensions["celery"]
configure_logging()


@worker_init.connect
def prepare_worker(**_: object) -> None:
    """Run before the pool forks, so that its processes share the gazetteer and no batch waits for it."""
    load_gazetteer()
    tune_garbage_collection()


@celeryd_after_setup.connect
def add_background_queue(**_: object) -> None:
    """Keep a deployment complete whose only workers have `--queues celery` and `--queues tesla`."""
    queues = celery.amqp.queues
    if TESLA_QUEUE in queues.consume_from:
        queues.select_add(queues[BACKGROUND_QUEUE])
