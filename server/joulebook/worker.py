"""The entry point of `celery -A joulebook.worker worker` and `celery -A joulebook.worker beat`."""

from celery import Celery

from joulebook.app import create_app
from joulebook.logs import configure_logging

celery: Celery = create_app().extensions["celery"]
configure_logging()
