from dataclasses import replace
from threading import Thread
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete
from werkzeug.serving import make_server

from dev.databases import create_scratch_database
from dev.fake_tesla.app import create_fake_tesla_app
from dev.fake_tesla.links import get_store
from dev.fake_tesla.settings import build_tesla_settings
from dev.fakes import FakeClock, FakeMailer, FakePushSender
from dev.settings import DevSettings
from joulebook.app import create_app, create_services
from joulebook.database import Base, db
from tests.factories import START_TIME, create_car, create_client, create_user
from tests.tesla.driver import TeslaDriver
from tests.tesla.stalling import StallMiddleware

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def configured_app():
    with create_scratch_database(DevSettings().database_url) as database_url:
        settings = DevSettings(database_url=database_url, redis_namespace=f"joulebook_test_{uuid4().hex}")
        app = create_app(create_services(settings))
        app.testing = True
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        yield app


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_sender():
    return FakePushSender()


@pytest.fixture
def app(configured_app, clock, mailer, push_sender):
    """The application with fake services, an app context, empty tables and no Redis keys."""
    services = configured_app.extensions["services"]
    configured_app.extensions["services"] = replace(
        services, settings=services.settings.model_copy(), clock=clock, mailer=mailer, push_sender=push_sender
    )
    configured_app.extensions["celery"].set_current()
    with configured_app.app_context():
        yield configured_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()
    configured_app.extensions["services"] = services
    for key in services.redis.scan_iter(f"{services.settings.redis_namespace}*", count=10_000):
        services.redis.delete(key)


@pytest.fixture
def settings(app):
    """This test's own copy of the settings."""
    return app.extensions["services"].settings


@pytest.fixture
def user(app):
    return create_user()


@pytest.fixture
def car(user):
    return create_car(user)


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def anonymous_client(app):
    return create_client(None)


@pytest.fixture
def tesla(settings, clock):
    """A fake Tesla on a free loopback port, with the application pointed at it."""
    middleware = StallMiddleware(create_fake_tesla_app(get_store(), clock.get_now))
    server = make_server("127.0.0.1", 0, middleware, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    settings.tesla = build_tesla_settings(f"http://127.0.0.1:{server.port}")
    yield TeslaDriver(get_store(), clock, middleware.stall_request)
    server.shutdown()
