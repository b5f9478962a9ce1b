"""Keeps exception messages out of the logs. PostgreSQL, Pydantic and others quote the data that failed in them."""

import logging
import sys
import traceback
from typing import Any

import psycopg

LOG_FORMAT = "[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s"

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    """Call once the settings are loaded, so that a configuration error keeps its message."""
    # A record factory reaches every handler, also those that gunicorn, Celery and Socket.IO create.
    logging.setLogRecordFactory(create_log_record)
    logging.basicConfig(level=logging.INFO, format=LOG_FORMAT)
    sys.excepthook = lambda _type, error, _traceback: logger.critical("Uncaught exception", exc_info=error)


def create_log_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    # psycopg passes an error that it ignores as an argument.
    if isinstance(record.args, tuple):
        record.args = tuple(describe_error(arg) if isinstance(arg, psycopg.Error) else arg for arg in record.args)
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_info, record.exc_text = None, format_traceback(error)
        # Celery repeats the exception's repr in its message.
        if isinstance(record.args, dict) and "exc" in record.args:
            record.args = record.args | {"exc": describe_error(error)}
    return record


def format_traceback(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    text = f"Traceback (most recent call last):\n{stack}{describe_error(error)}"
    return f"{format_traceback(error.__cause__)}\nThis caused:\n{text}" if error.__cause__ else text


def describe_error(error: BaseException) -> str:
    description = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, psycopg.Error) and error.sqlstate:
        return f"{description} (SQLSTATE {error.sqlstate}, constraint {error.diag.constraint_name})"
    return description
