"""A dependency that is down or slow gives a 503 that names it. A hung request would fail on the client's timeout."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from urllib.parse import parse_qsl, urlsplit

import pytest
from sqlalchemy import text

from dev.fake_tesla.links import attach_link
from dev.waiting import wait_until
from joulebook.database import db
from joulebook.tesla.models import CarLink
from tests.factories import create_car, create_token, create_user
from tests.faults.recording import query_value
from tests.faults.servers import stall_responses

COUNT_IDLE_TRANSACTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'"
)


@contextmanager
def stop_server(server):
    server.stop()
    try:
        yield
    finally:
        server.start()


def get_error(response):
    return response.status_code, response.json().get("code")


@pytest.fixture
def request_code(deployment, client_address):
    body = {"email": create_user().email}
    return lambda: deployment.send_request("POST", "/auth/code", forwarded_for=client_address, json=body)


@pytest.fixture
def tesla_requests(deployment):
    """A function for each route that calls Tesla."""
    car = create_car(create_user())
    attach_link(car)
    account_id = db.session.get_one(CarLink, car.id).account_id
    send_request = partial(deployment.send_request, token=create_token(car.user))

    def authorize_account():
        url = send_request("POST", "/tesla/authorizations").json()["url"]
        state = dict(parse_qsl(urlsplit(url).query))["state"]
        return send_request("POST", "/tesla/accounts", json={"code": "EU_code", "state": state})

    return {
        "authorize_account": authorize_account,
        "list_vehicles": partial(send_request, "GET", f"/tesla/accounts/{account_id}/vehicles"),
        "check_link": partial(send_request, "POST", f"/cars/{car.id}/link-check"),
    }


def test_sign_in_reports_smtp_down_and_recovers(deployment, request_code):
    with stop_server(deployment.smtp):
        response = request_code()

    assert get_error(response) == (503, "email_unavailable")
    assert request_code().status_code == 200


def test_sign_in_times_out_on_stalled_smtp(deployment, request_code, monkeypatch):
    monkeypatch.setattr(deployment.smtp, "is_stalled", True)

    assert get_error(request_code()) == (503, "email_unavailable")


def test_tesla_routes_report_tesla_down_and_recover(deployment, tesla_requests):
    with stop_server(deployment.tesla):
        errors = {get_error(send_request()) for send_request in tesla_requests.values()}

    assert errors == {(503, "tesla_unavailable")}
    assert tesla_requests["list_vehicles"]().status_code == 200


def test_stalled_tesla_times_out_and_holds_no_database_connection(deployment, tesla_requests):
    with stall_responses(deployment.tesla), ThreadPoolExecutor(len(tesla_requests)) as executor:
        futures = [executor.submit(send_request) for send_request in tesla_requests.values()]
        wait_until(lambda: len(deployment.tesla.stalled_paths) >= len(futures), "the requests to reach Tesla")
        wait_until(lambda: not query_value(COUNT_IDLE_TRANSACTIONS), "no transaction to be idle")
        pending_count = sum(not future.done() for future in futures)
        errors = {get_error(future.result()) for future in futures}

    assert errors == {(503, "tesla_unavailable")}
    assert pending_count


def test_request_times_out_on_stalled_redis(deployment):
    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        response = deployment.send_request("GET", "/health")
    finally:
        deployment.redis.send_signal(signal.SIGCONT)

    assert get_error(response) == (503, "service_unavailable")
