import http.client
import json
from contextlib import closing

import pytest

from dev.ports import LOOPBACK_HOST
from joulebook.app import MAX_BODY_BYTES
from joulebook.tariffs.schemas import MAX_SEASON_COUNT, MAX_WINDOW_COUNT
from joulebook.trips.schemas import MAX_NOTE_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH
from tests.factories import create_trip
from tests.faults.deployment import SIGN_IN_ADDRESS_REQUEST_COUNT
from tests.faults.processes import WAIT_TIMEOUT_SECONDS

WRONG_CODE_BODY = {"email": "nobody@example.com", "code": "000000"}
WINDOW = {"start": "00:00", "end": "00:00", "label": "offpeak", "pricePerKwh": 0.2}
SEASON = {"from": "01-01", "to": "12-31", "windows": [WINDOW]}


def test_oversized_body_is_refused_before_it_is_sent(deployment, client_address):
    headers = {"Content-Type": "application/json", "Content-Length": str(10**9), "X-Forwarded-For": client_address}
    connection = http.client.HTTPConnection(LOOPBACK_HOST, deployment.api_port, timeout=WAIT_TIMEOUT_SECONDS)
    with closing(connection):
        connection.request("POST", "/auth/verify", headers=headers)
        response = connection.getresponse()
        error = json.load(response)

    assert response.status == 413
    assert str(MAX_BODY_BYTES) in error["message"]


@pytest.mark.parametrize(
    ("body", "field", "limit"),
    [
        ({"note": "x" * (MAX_NOTE_LENGTH + 1)}, "note", MAX_NOTE_LENGTH),
        ({"tags": ["x" * (MAX_TAG_LENGTH + 1)]}, "tags.0", MAX_TAG_LENGTH),
        ({"tags": [str(index) for index in range(MAX_TAG_COUNT + 1)]}, "tags", MAX_TAG_COUNT),
    ],
)
def test_trip_edit_past_limit_names_field_and_limit(deployment, recording, body, field, limit):
    response = deployment.send_request("PATCH", f"/trips/{create_trip(recording.car).id}", recording.token, json=body)

    assert (response.status_code, response.json()["field"]) == (422, field)
    assert f"at most {limit} " in response.json()["message"]


@pytest.mark.parametrize(
    ("seasons", "field", "limit"),
    [
        ([SEASON] * (MAX_SEASON_COUNT + 1), "tariffs.0.seasons", MAX_SEASON_COUNT),
        ([SEASON | {"windows": [WINDOW] * (MAX_WINDOW_COUNT + 1)}], "tariffs.0.seasons.0.windows", MAX_WINDOW_COUNT),
    ],
)
def test_tariff_past_limit_names_field_and_limit(deployment, recording, seasons, field, limit):
    body = {"tariffs": [{"kind": "home", "currency": "EUR", "seasons": seasons}]}

    response = deployment.send_request("PUT", "/tariffs", recording.token, json=body)

    assert (response.status_code, response.json()["field"]) == (422, field)
    assert f"at most {limit} " in response.json()["message"]


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
@pytest.mark.parametrize("body", ["[" * 60_000, "9" * 60_000, "{", "null", '{"email": "\\ud800"}'], ids=len)
def test_unparsable_body_is_422(anonymous_client, path, body):
    response = anonymous_client.post(path, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


def test_rate_limit_counts_address_that_proxy_appended(deployment, client_address):
    def verify_code(forwarded_for):
        return deployment.send_request("POST", "/auth/verify", forwarded_for=forwarded_for, json=WRONG_CODE_BODY)

    for index in range(SIGN_IN_ADDRESS_REQUEST_COUNT):
        verify_code(f"198.51.100.{index}, {client_address}")

    assert verify_code(client_address).json()["code"] == "rate_limited"
    assert verify_code(f"{client_address}, 203.0.113.1").json()["code"] == "code_expired"


def test_forwarded_address_is_ignored_without_configured_proxy(anonymous_client, settings):
    settings.sign_in_address_limit = "1 per hour"

    statuses = [
        anonymous_client.post("/auth/verify", json=WRONG_CODE_BODY, headers={"X-Forwarded-For": address}).status_code
        for address in ("192.0.2.1", "192.0.2.2")
    ]

    assert statuses == [422, 429]
