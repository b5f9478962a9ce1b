from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace
from uuid import uuid4

from dev.databases import create_scratch_database
from dev.fakes import FakeClock, FakeMailer, FakePushSender
from dev.settings import DevSettings
from joulebook.app import JoulebookApp, create_app, create_services

# A script makes a year's requests within a minute.
RATE_LIMIT = "100000 per minute"


@contextmanager
def create_scratch_app(clock: FakeClock) -> Iterator[JoulebookApp]:
    """Yield the application in its context, on a database and a Redis namespace that are deleted afterwards."""
    with create_scratch_database(DevSettings().database_url) as database_url:
        namespace = f"joulebook_scratch_{uuid4().hex}"
        settings = DevSettings(database_url=database_url, redis_namespace=namespace, api_session_limit=RATE_LIMIT)
        services = replace(create_services(settings), clock=clock, mailer=FakeMailer(), push_sender=FakePushSender())
        app = create_app(services)
        try:
            with app.app_context():
                yield app
        finally:
            for key in services.redis.scan_iter(f"{namespace}:*", count=10_000):
                services.redis.delete(key)
