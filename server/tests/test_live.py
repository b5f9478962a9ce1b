"""Socket.IO over a real WebSocket and the real Redis message queue."""

from contextlib import ExitStack
from datetime import timedelta
from threading import Event, Thread

import pytest
import socketio
from sqlalchemy import select
from werkzeug.serving import make_server

from dev.simulator import CarSimulator
from dev.waiting import wait_until
from joulebook import live, presence
from joulebook.auth.models import SocketConnection
from joulebook.auth.tasks import purge_expired_credentials
from joulebook.database import db
from joulebook.live import emit_to_user
from tests.factories import create_token, create_user
from tests.history import ingest_simulation

RECEIVE_TIMEOUT_SECONDS = 10


@pytest.fixture
def connect_socket(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}, daemon=True).start()
    with ExitStack() as stack:

        def connect_socket(token):
            socket = stack.enter_context(socketio.SimpleClient(reconnection=False))
            socket.connect(f"http://127.0.0.1:{server.port}", transports=["websocket"], auth={"token": token})
            return socket

        yield connect_socket
    server.shutdown()


def test_unknown_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket("unknown")


def test_telemetry_reaches_the_owner_as_a_snapshot(connect_socket, user, car, clock):
    socket = connect_socket(create_token(user))

    ingest_simulation(CarSimulator(vin=car.vin).drive(km=1), clock)

    event, payload = socket.receive(RECEIVE_TIMEOUT_SECONDS)
    assert (event, payload["snapshot"]["state"]) == ("snapshot", "driving")


def test_telemetry_does_not_reach_another_user(connect_socket, car, clock):
    other_user = create_user()
    socket = connect_socket(create_token(other_user))

    ingest_simulation(CarSimulator(vin=car.vin).drive(km=1), clock)
    emit_to_user(other_user.id, "end_marker", {})

    assert socket.receive(RECEIVE_TIMEOUT_SECONDS)[0] == "end_marker"


def test_sign_out_closes_the_socket(connect_socket, user, anonymous_client):
    token = create_token(user)
    disconnected = Event()
    connect_socket(token).client.on("disconnect", lambda _reason: disconnected.set())

    anonymous_client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert disconnected.wait(RECEIVE_TIMEOUT_SECONDS)


def test_user_counts_as_connected_until_the_socket_closes(connect_socket, user):
    user_ids = [user.id, create_user().id]
    socket = connect_socket(create_token(user))
    assert presence.filter_connected_user_ids(user_ids) == {user.id}

    socket.disconnect()

    wait_until(lambda: not presence.filter_connected_user_ids(user_ids), "the disconnect", RECEIVE_TIMEOUT_SECONDS)


def test_connection_that_is_not_renewed_is_purged(connect_socket, user, monkeypatch):
    monkeypatch.setattr(presence, "CONNECTION_TTL", timedelta(0))
    connect_socket(create_token(user))

    purge_expired_credentials()

    assert presence.filter_connected_user_ids([user.id]) == set()


def test_open_socket_renews_its_connection(connect_socket, user, monkeypatch):
    monkeypatch.setattr(live, "RENEWAL_INTERVAL", timedelta(milliseconds=50))
    expiry_query = select(SocketConnection.expires_at)

    connect_socket(create_token(user))

    first_expires_at = db.session.scalar(expiry_query)
    wait_until(lambda: db.session.scalar(expiry_query) != first_expires_at, "a renewal", RECEIVE_TIMEOUT_SECONDS)
    assert db.session.scalar(expiry_query) > first_expires_at
