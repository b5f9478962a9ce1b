from dataclasses import replace
from threading import Event, Thread

import pytest

from dev.clock import DevClock
from dev.consumer import consume_with_counting
from dev.control.playback import wait_until
from dev.control.server import create_control_app
from dev.mail_sink import MailSink
from joulebook.database import db
from tests.factories import START_TIME


@pytest.fixture
def control(app):
    """A client of the control API, which also serves the product's routes, with a consumer on the real broker."""
    services = app.extensions["services"]
    clock = DevClock(services.redis, services.settings.redis_namespace)
    clock.set_now(START_TIME)
    control_app = create_control_app(replace(services, clock=clock), MailSink())
    control_app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    stop_event = Event()

    def run_consumer():
        with control_app.app_context():
            consume_with_counting(stop_event)

    consumer = Thread(target=run_consumer)
    consumer.start()
    client = control_app.test_client()
    wait_until(lambda: client.get("/dev/ready").status_code == 200, "the consumer to subscribe")
    yield client
    stop_event.set()
    consumer.join()
    with control_app.app_context():
        db.engine.dispose()
    app.extensions["celery"].set_default()
