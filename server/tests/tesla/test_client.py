import socket

import pytest

from dev.fake_tesla.settings import build_tesla_settings
from joulebook.tesla.errors import TeslaUnavailableError
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.oauth import refresh_tokens


@pytest.fixture
def unresponsive_settings():
    """Settings for a loopback server that accepts connections and never answers."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        settings = build_tesla_settings(f"http://127.0.0.1:{server.getsockname()[1]}")
        yield settings.model_copy(update={"timeout_seconds": 0.05})


def test_fleet_api_request_times_out(unresponsive_settings):
    with pytest.raises(TeslaUnavailableError, match="Timeout"):
        FleetApi(unresponsive_settings, "eu", "token").list_vehicles()


def test_token_refresh_times_out(unresponsive_settings):
    with pytest.raises(TeslaUnavailableError, match="Timeout"):
        refresh_tokens(unresponsive_settings, "token")
