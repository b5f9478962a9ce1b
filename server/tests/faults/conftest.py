from contextlib import ExitStack
from itertools import count

import pytest
from flask import Flask

from dev.databases import create_scratch_database
from dev.fake_tesla.app import create_fake_tesla_app
from dev.fake_tesla.state import FakeTeslaStore
from dev.settings import DevSettings
from dev.waiting import wait_until
from joulebook.app import create_services
from joulebook.database import build_engine_url, db
from tests.faults.database_faults import try_delete_users
from tests.faults.deployment import NAMESPACE, Deployment
from tests.faults.recording import Recording, get_scenario_start

address_numbers = count(1)


@pytest.hookimpl(tryfirst=True)
def pytest_collection_modifyitems(items):
    """Keep the tests that use the deployment on one pytest-xdist worker, so that it starts once."""
    for item in items:
        if "deployment" in item.fixturenames:
            item.add_marker(pytest.mark.xdist_group("deployment"))


@pytest.fixture(scope="session")
def shared_deployment(tmp_path_factory):
    with ExitStack() as stack:
        database_url = stack.enter_context(create_scratch_database(DevSettings().database_url))
        deployment = Deployment(tmp_path_factory.mktemp("deployment"), database_url)
        for process in (deployment.redis, *deployment.processes.values()):
            stack.callback(process.kill)
        deployment.redis.start()
        for server in (deployment.smtp, deployment.tesla):
            server.start()
            stack.callback(server.stop)
        yield deployment


@pytest.fixture(scope="session")
def database_app(shared_deployment):
    """Gives the factories the deployment's database. A second create_app would rebind the global rate limiter."""
    settings = DevSettings(
        redis_url=shared_deployment.redis.url, redis_namespace=NAMESPACE, tesla=shared_deployment.tesla_settings
    )
    app = Flask(__name__)
    app.extensions["services"] = services = create_services(settings)
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(shared_deployment.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {"pool_pre_ping": True}
    db.init_app(app)
    store = FakeTeslaStore(services.redis, NAMESPACE)
    shared_deployment.tesla.wsgi_app = create_fake_tesla_app(store, services.clock.get_now)
    return app


@pytest.fixture
def deployment(shared_deployment, database_app):
    """The running production processes. A test's users are deleted after it, so that no retry reaches the next test."""
    shared_deployment.start_stopped_processes()
    with database_app.app_context():
        yield shared_deployment
    wait_until(lambda: try_delete_users(shared_deployment.database_url), "the users to be deleted")
    # pytest shows this when the test has failed.
    print(shared_deployment.read_logs()[-20_000:])  # noqa: T201


@pytest.fixture
def create_recording(deployment):
    start_at = get_scenario_start()
    return lambda: Recording(deployment, start_at)


@pytest.fixture
def recording(create_recording):
    return create_recording()


@pytest.fixture
def client_address():
    """A value for X-Forwarded-For that no other test has used, from the documentation range."""
    return f"192.0.2.{next(address_numbers)}"
