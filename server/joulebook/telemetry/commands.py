import signal
from contextlib import closing
from threading import Event

from flask.cli import AppGroup

from joulebook.garbage_collection import tune_garbage_collection
from joulebook.logs import configure_logging
from joulebook.services import get_settings
from joulebook.telemetry.consumer import run_consumer
from joulebook.telemetry.sources import open_source

telemetry_commands = AppGroup("telemetry", help="Receive the cars' telemetry.")


@telemetry_commands.command("consume")
def consume_telemetry() -> None:
    """Store the records from TELEMETRY_BROKER_URL until SIGTERM or SIGINT."""
    configure_logging()
    tune_garbage_collection()
    stop_event = Event()
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        signal.signal(signal_number, lambda *_: stop_event.set())
    settings = get_settings()
    with closing(open_source(settings.telemetry_broker_url, settings.redis_namespace)) as source:
        run_consumer(source, stop_event)
