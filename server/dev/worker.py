"""The entry point of `celery -A dev.worker worker --beat`."""

from celery import Celery

from dev.app import create_dev_app

celery: Celery = create_dev_app().extensions["celery"]
