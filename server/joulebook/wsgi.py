"""The entry point of gunicorn."""

from joulebook.app import create_app
from joulebook.logs import configure_logging

app = create_app()
configure_logging()
