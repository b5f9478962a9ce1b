"""The servers that the production processes depend on. Each belongs to the tests and can be made to fail."""

import asyncio
import os
from contextlib import contextmanager
from threading import Event, Thread

from aiosmtpd.controller import Controller
from redis import Redis, RedisError
from werkzeug.serving import make_server

from dev.mail_sink import MailSink
from dev.ports import LOOPBACK_HOST
from dev.waiting import wait_until
from tests.faults.processes import WAIT_TIMEOUT_SECONDS, ChildProcess, find_free_port


class RedisServer(ChildProcess):
    """Persists nothing, so a restart loses every key and queued task."""

    def __init__(self, directory):
        port = find_free_port()
        arguments = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
        super().__init__(arguments, {"PATH": os.environ["PATH"]}, directory, directory / "redis.log")
        self.url = f"redis://{LOOPBACK_HOST}:{port}/0"

    def start(self):
        super().start()
        wait_until(self._is_ready, "redis-server to start")

    def get_list_length(self, key):
        return Redis.from_url(self.url).llen(key)

    def count_subscribers(self, channel):
        [(_, subscriber_count)] = Redis.from_url(self.url).pubsub_numsub(channel)
        return subscriber_count

    def _is_ready(self):
        try:
            return Redis.from_url(self.url).ping()
        except RedisError:
            return False


class SmtpServer(MailSink):
    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        self.is_stalled = False
        self.is_rejecting = False
        self._controller = None

    def start(self):
        self._controller = Controller(self, LOOPBACK_HOST, self.port, ready_timeout=WAIT_TIMEOUT_SECONDS)
        self._controller.start()

    def stop(self):
        self._controller.stop()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        while self.is_stalled:
            await asyncio.sleep(0.05)
        if self.is_rejecting:
            return f"550 No mailbox for {address}"
        envelope.rcpt_tos.append(address)
        return "250 OK"


class HttpServer:
    """Serves wsgi_app from a thread. Requests wait while responses_enabled is clear."""

    def __init__(self, wsgi_app=None):
        self.wsgi_app = wsgi_app
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.stalled_paths = []
        self.responses_enabled = Event()
        self.responses_enabled.set()
        self._server = None

    def start(self):
        self._server = make_server(LOOPBACK_HOST, self.port, self._handle_request, threaded=True)
        Thread(target=self._server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()

    def stop(self):
        self._server.shutdown()
        self._server.server_close()

    def _handle_request(self, environ, start_response):
        if not self.responses_enabled.is_set():
            self.stalled_paths.append(environ["PATH_INFO"])
            self.responses_enabled.wait()
        return self.wsgi_app(environ, start_response)


@contextmanager
def stall_responses(server):
    server.stalled_paths.clear()
    server.responses_enabled.clear()
    try:
        yield
    finally:
        server.responses_enabled.set()
