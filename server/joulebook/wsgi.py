"""The entry point of gunicorn."""

from joulebook.app import create_app
from joulebook.garbage_collection import tune_garbage_collection
from joulebook.logs import configure_logging

app = create_app()
configure_logging()
tune_garbage_collection()
