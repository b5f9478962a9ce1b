"""Socket.IO over a real WebSocket and the real Redis message queue."""

from contextlib import ExitStack
from threading import Event, Thread

import pytest
import socketio
from werkzeug.serving import make_server

from dev.simulator import CarSimulator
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
