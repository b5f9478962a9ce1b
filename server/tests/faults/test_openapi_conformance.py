"""Schemathesis sends valid and invalid requests to every operation, signed in and with the ids of real rows."""

from itertools import count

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

from dev.fake_tesla.links import attach_link
from joulebook.database import db
from tests.faults.deployment import SERVER_DIRECTORY
from tests.faults.processes import WAIT_TIMEOUT_SECONDS
from tests.history import load_resource_ids

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"unexpected-methods": []}}})
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)
request_numbers = count(1)


@pytest.fixture
def resource_ids(recording):
    attach_link(recording.car)
    db.session.commit()
    return load_resource_ids(recording.publish_records().wait_for_processing().car)


@schema.parametrize()
@hypothesis_settings(max_examples=10, phases=[Phase.explicit, Phase.generate], suppress_health_check=list(HealthCheck))
def test_operation_has_no_server_error_and_follows_schema(case, deployment, recording, resource_ids):
    for parameters in (case.path_parameters, case.query):
        for name in resource_ids.keys() & set(parameters or ()):
            parameters[name] = str(resource_ids[name])
    # A new address for each request keeps the sign-in routes under their limit.
    headers = {"Authorization": f"Bearer {recording.token}", "X-Forwarded-For": f"2001:db8::{next(request_numbers):x}"}

    case.call_and_validate(base_url=deployment.api_url, headers=headers, checks=CHECKS, timeout=WAIT_TIMEOUT_SECONDS)
