import re
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from joulebook.auth.models import AuthSession, SignInChallenge
from joulebook.auth.tasks import purge_expired_credentials
from joulebook.database import db
from joulebook.mail import MailError
from tests.factories import create_user

EMAIL = "maya@example.com"


@pytest.fixture
def request_code(anonymous_client, mailer):
    def request_code(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email})
        return re.search(r"\d{6}", mailer.emails[-1].body).group()

    return request_code


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code, email=EMAIL: anonymous_client.post("/auth/verify", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_gives_a_working_token(anonymous_client, request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    response = anonymous_client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_letter_case_and_spaces_select_the_same_account(request_code, verify_code):
    create_user(email=EMAIL)
    code = request_code(" Maya@Example.com ")

    response = verify_code(f"{code[:3]} {code[3:]}", email="MAYA @example.com")

    assert response.json["isNewAccount"] is False


def test_code_response_does_not_reveal_whether_an_account_exists(anonymous_client):
    create_user(email=EMAIL)

    known = anonymous_client.post("/auth/code", json={"email": EMAIL})
    unknown = anonymous_client.post("/auth/code", json={"email": "nobody@example.com"})

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_invalid_email_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"email": "maya"})

    assert (response.status_code, response.json["field"]) == (422, "email")


def test_code_is_single_use(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(request_code, verify_code, clock):
    code = request_code()

    clock.advance_time(minutes=10)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_is_not_valid_for_another_email(request_code, verify_code):
    code = request_code()

    assert verify_code(code, email="other@example.com").status_code == 422


def test_challenge_stores_neither_email_nor_code(request_code):
    code = request_code()

    challenge = db.session.scalars(select(SignInChallenge)).one()

    assert code.encode() not in challenge.code_hash
    assert EMAIL.encode() not in challenge.email_hash


def test_token_is_stored_hashed(request_code, verify_code):
    token = verify_code(request_code()).json["token"]

    assert token.encode() not in db.session.scalars(select(AuthSession.token_hash)).one()


def test_five_wrong_codes_lock_out_the_correct_code(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    response = verify_code(code)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


def test_new_code_does_not_reset_the_failure_count(request_code, verify_code):
    responses = [verify_code(build_wrong_code(request_code())) for _ in range(5)]

    assert [response.json["code"] for response in responses] == ["code_invalid"] * 4 + ["email_locked"]


def test_locked_email_gets_no_new_code(anonymous_client, request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert anonymous_client.post("/auth/code", json={"email": EMAIL}).json["code"] == "email_locked"


def test_lock_ends_after_fifteen_minutes(request_code, verify_code, clock):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    clock.advance_time(minutes=15)

    assert verify_code(request_code()).status_code == 200


def test_concurrent_guesses_get_five_attempts_in_total(app, request_code):
    body = {"email": EMAIL, "code": build_wrong_code(request_code())}

    with ThreadPoolExecutor(10) as executor:
        responses = list(executor.map(lambda _: app.test_client().post("/auth/verify", json=body), range(10)))

    assert sorted(response.json["code"] for response in responses) == ["code_invalid"] * 4 + ["email_locked"] * 6


@pytest.mark.parametrize(
    ("path", "body"), [("/auth/code", {"email": EMAIL}), ("/auth/verify", {"email": EMAIL, "code": "123456"})]
)
def test_address_over_its_rate_limit_gets_retry_after(anonymous_client, settings, path, body):
    settings.sign_in_address_limit = "1 per minute"
    anonymous_client.post(path, json=body)

    response = anonymous_client.post(path, json=body)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 61


def test_email_over_its_rate_limit_gets_no_more_mail(anonymous_client, settings, mailer):
    settings.sign_in_email_limit = "2 per hour"

    for index in range(3):
        anonymous_client.post("/auth/code", json={"email": EMAIL}, environ_base={"REMOTE_ADDR": f"127.0.0.{index}"})

    assert len(mailer.emails) == 2


def test_smtp_failure_gives_a_clear_error(anonymous_client, mailer):
    mailer.error = MailError("SMTP delivery failed with TimeoutError")

    response = anonymous_client.post("/auth/code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "email_unavailable")


def test_sign_out_invalidates_the_token(client):
    client.delete("/auth/session")

    assert client.get("/account").status_code == 401


def test_token_expires_after_the_idle_timeout(client, clock):
    clock.advance_time(days=181)

    assert client.get("/account").status_code == 401


def test_purge_keeps_a_running_lock(request_code, verify_code, clock):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))
    clock.advance_time(minutes=14)

    purge_expired_credentials()

    assert verify_code(code).json["code"] == "email_locked"
