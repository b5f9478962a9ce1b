"""Walks every operation of the OpenAPI file, so a new route is covered without a new test."""

import pytest

from joulebook.app import create_api
from tests.factories import create_client, create_user
from tests.history import record_resources

OPERATIONS = [
    (method.upper(), path, operation)
    for path, operations in create_api().api_doc["paths"].items()
    for method, operation in operations.items()
]
PUBLIC_PATHS = {"/health", "/auth/code", "/auth/verify"}
QUERY_VALUES = {"format": "csv", "month": "2026-08"}
BODIES = {
    "/trips/{trip_id}": {"note": "edited"},
    "/cars/{car_id}": {"capacityOverrideKwh": 70},
    "/charges/{charge_id}/cost": {"currency": "EUR", "totalAmount": 1},
    "/tesla/accounts/{account_id}/cars": {"vins": ["5YJ3E1EB5NF999999"]},
}


@pytest.fixture
def resource_ids(car, client, clock):
    return record_resources(car, client, clock)


def send_request(client, method, path, operation, resource_ids):
    values = QUERY_VALUES | resource_ids
    query = {
        parameter["name"]: values[parameter["name"]]
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query" and (parameter["required"] or parameter["name"] in resource_ids)
    }
    return client.open(path.format(**resource_ids), method=method, query_string=query, json=BODIES.get(path))


def takes_resource_id(operation):
    return any(parameter["name"].endswith(("_id", "Id")) for parameter in operation.get("parameters", []))


def test_another_user_gets_404_for_every_resource(resource_ids):
    other_client = create_client(create_user())

    statuses = {
        f"{method} {path}": send_request(other_client, method, path, operation, resource_ids).status_code
        for method, path, operation in OPERATIONS
        if takes_resource_id(operation)
    }

    assert statuses == dict.fromkeys(statuses, 404)


def test_no_list_shows_another_users_resources(resource_ids):
    other_client = create_client(create_user())

    bodies = [other_client.get(path).text for method, path, _ in OPERATIONS if method == "GET" and "{" not in path]

    assert [name for name, value in resource_ids.items() if str(value) in "".join(bodies)] == []


def test_every_private_route_requires_a_token(anonymous_client, resource_ids):
    statuses = {
        f"{method} {path}": send_request(anonymous_client, method, path, operation, resource_ids).status_code
        for method, path, operation in OPERATIONS
        if path not in PUBLIC_PATHS
    }

    assert statuses == dict.fromkeys(statuses, 401)
