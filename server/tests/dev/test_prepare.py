import socket

import pytest

from dev.prepare import find_connection_error
from dev.settings import DevSettings


@pytest.fixture
def closed_port():
    """A port that this test holds without listening, so that a connection is refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


def test_unreachable_postgresql_names_variable_without_password(closed_port):
    error = find_connection_error(DevSettings(database_url=f"postgresql://app:hunter2@127.0.0.1:{closed_port}/dev"))

    assert "DATABASE_URL" in error
    assert "hunter2" not in error


def test_unreachable_redis_names_variable(closed_port):
    assert "REDIS_URL" in find_connection_error(DevSettings(redis_url=f"redis://127.0.0.1:{closed_port}/0"))
