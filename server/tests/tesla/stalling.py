"""Holds one request at the fake Tesla, so that a test can act while the server waits for the response."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from threading import Event

from flask import current_app

from joulebook.database import db
from joulebook.services import get_settings

WAIT_TIMEOUT_SECONDS = 30


def set_tesla_timeout(timeout_seconds):
    settings = get_settings()
    settings.tesla = settings.tesla.model_copy(update={"timeout_seconds": timeout_seconds})


@dataclass
class Stall:
    method: str
    path_suffix: str
    is_applied_first: bool
    started: Event = field(default_factory=Event)
    released: Event = field(default_factory=Event)

    def matches_request(self, environ):
        return environ["REQUEST_METHOD"] == self.method and environ["PATH_INFO"].endswith(self.path_suffix)

    def wait_for_release(self):
        self.started.set()
        self.released.wait()


class StallMiddleware:
    def __init__(self, wsgi_app):
        self._wsgi_app = wsgi_app
        self._stall = None

    def __call__(self, environ, start_response):
        stall = self._stall
        if stall is None or stall.started.is_set() or not stall.matches_request(environ):
            return self._wsgi_app(environ, start_response)
        if stall.is_applied_first:
            response = self._wsgi_app(environ, start_response)
            stall.wait_for_release()
            return response
        stall.wait_for_release()
        return self._wsgi_app(environ, start_response)

    @contextmanager
    def stall_request(self, request_pattern, action, is_applied_first=False):
        """Run action in a thread, and yield its future while its first request_pattern ("METHOD suffix") is held.

        With is_applied_first, the fake changes its state at once and only the response is held.
        """
        self._stall = stall = Stall(*request_pattern.split(), is_applied_first)
        app = current_app._get_current_object()
        set_tesla_timeout(WAIT_TIMEOUT_SECONDS)
        db.session.commit()

        def run_action():
            app.extensions["celery"].set_current()
            with app.app_context():
                return action()

        with ThreadPoolExecutor(1) as executor:
            future = executor.submit(run_action)
            try:
                assert stall.started.wait(WAIT_TIMEOUT_SECONDS), f"no request matched {request_pattern!r}"
                yield future
            finally:
                set_tesla_timeout(WAIT_TIMEOUT_SECONDS)
                stall.released.set()
        future.result()
        db.session.expire_all()
