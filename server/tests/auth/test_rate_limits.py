from secrets import token_urlsafe

import pytest
from sqlalchemy import event

from joulebook.database import db
from tests.factories import create_client, create_token

REQUEST_LIMIT = 2


@pytest.fixture(autouse=True)
def _lower_limit(settings):
    settings.api_session_limit = f"{REQUEST_LIMIT} per hour"


@pytest.fixture
def send_invalid_token(anonymous_client):
    def send_invalid_token(path="/account", address="127.0.0.1"):
        headers = {"Authorization": f"Bearer {token_urlsafe()}"}
        return anonymous_client.get(path, headers=headers, environ_base={"REMOTE_ADDR": address}).status_code

    return send_invalid_token


@pytest.fixture
def _exhaust_address_limit(send_invalid_token):
    for _ in range(REQUEST_LIMIT + 1):
        send_invalid_token()


@pytest.mark.parametrize(("path", "expected_status"), [("/account", 401), ("/health", 200)])
def test_random_tokens_share_the_limit_of_their_address(send_invalid_token, path, expected_status):
    statuses = [send_invalid_token(path) for _ in range(REQUEST_LIMIT + 1)]

    assert statuses == [expected_status, expected_status, 429]


@pytest.mark.usefixtures("_exhaust_address_limit")
def test_invalid_tokens_do_not_limit_another_address(send_invalid_token):
    assert send_invalid_token(address="192.0.2.1") == 401


@pytest.mark.usefixtures("_exhaust_address_limit")
def test_invalid_tokens_do_not_limit_a_session_at_the_same_address(client):
    assert client.get("/account").status_code == 200


@pytest.mark.usefixtures("_exhaust_address_limit")
def test_invalid_tokens_do_not_limit_a_sign_in_at_the_same_address(anonymous_client):
    assert anonymous_client.post("/auth/code", json={"email": "maya@example.com"}).status_code == 200


def test_each_session_has_its_own_limit(user, client):
    statuses = [client.get("/account").status_code for _ in range(REQUEST_LIMIT + 1)]

    assert [*statuses, create_client(user).get("/account").status_code] == [200, 200, 429, 200]


def test_spellings_of_one_authorization_header_share_a_limit(user, anonymous_client):
    token = create_token(user)

    statuses = [
        anonymous_client.get("/account", headers={"Authorization": f"{scheme} {token}"}).status_code
        for scheme in ("Bearer", "bearer", "Bearer ")
    ]

    assert statuses == [200, 200, 429]


@pytest.mark.parametrize("is_token_valid", [True, False])
def test_limit_adds_no_session_lookup(client, send_invalid_token, request, is_token_valid):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    request.addfinalizer(lambda: event.remove(engine, "before_cursor_execute", record_statement))

    if is_token_valid:
        client.get("/account")
    else:
        send_invalid_token()

    assert sum("auth_sessions" in statement for statement in statements) == 1
