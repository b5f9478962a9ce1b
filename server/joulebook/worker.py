"""The entry point of `celery -A joulebook.worker worker` and `celery -A joulebook.worker beat`."""

import gc

from celery import Celery
from celery.signals import worker_init

from joulebook.app import create_app
from joulebook.logs import configure_logging
from joulebook.telemetry.towns import load_gazetteer

celery: Celery = create_app().extensions["celery"]
configure_logging()


@worker_init.connect
def prepare_worker(**_: object) -> None:
    """Run before the pool forks, so that its processes share the gazetteer and no batch waits for it."""
    load_gazetteer()
    # Otherwise each full collection traverses the gazetteer's 150,000 places, and stalls a batch.
    gc.freeze()
