"""Schemathesis sends valid and invalid requests to every operation, signed in and with the ids of real rows."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.factories import create_token
from tests.faults.deployment import SERVER_DIRECTORY
from tests.faults.processes import WAIT_TIMEOUT_SECONDS
from tests.faults.servers import HttpServer
from tests.history import record_resources

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
RATE_LIMIT = "10000 per minute"

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"unexpected-methods": []}}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture
def api_url(app, settings, tesla):
    settings.api_session_limit = settings.sign_in_address_limit = settings.export_limit = RATE_LIMIT
    server = HttpServer(app)
    server.start()
    yield server.url
    server.stop()


@pytest.fixture
def resource_ids(api_url, car, client, clock):
    return record_resources(car, client, clock)


@pytest.fixture
def token(user):
    return create_token(user)


@schema.parametrize()
@hypothesis_settings(max_examples=10, phases=[Phase.explicit, Phase.generate], suppress_health_check=list(HealthCheck))
def test_operation_has_no_server_error_and_follows_schema(case, api_url, resource_ids, token):
    for parameters in (case.path_parameters, case.query):
        for name in resource_ids.keys() & set(parameters or ()):
            parameters[name] = str(resource_ids[name])

    case.call_and_validate(
        base_url=api_url, headers={"Authorization": f"Bearer {token}"}, checks=CHECKS, timeout=WAIT_TIMEOUT_SECONDS
    )
