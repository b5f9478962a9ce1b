import json
from dataclasses import replace
from datetime import timedelta

import pytest

from dev.purchases import FakePurchaseVerifier
from joulebook.billing.service import is_recording_allowed
from tests.factories import START_TIME, create_user


@pytest.fixture
def user(app):
    return create_user(email="maya@example.com", subscription=None)


@pytest.fixture
def submit_purchase(app, client):
    app.extensions["services"] = replace(app.extensions["services"], purchase_verifier=FakePurchaseVerifier())

    def submit_purchase(day_count, state="active"):
        expires_at = (START_TIME + timedelta(days=day_count)).isoformat()
        receipt = json.dumps({"plan": "monthly", "state": state, "expires_at": expires_at})
        return client.put("/subscription/purchase", json={"receipt": receipt})

    return submit_purchase


def start_trial(client):
    return client.put("/subscription/trial", json={"plan": "yearly"})


def test_new_account_is_not_entitled(client):
    assert client.get("/subscription").json["isEntitled"] is False


def test_trial_lasts_seven_days(client):
    subscription = start_trial(client).json["subscription"]

    assert (subscription["state"], subscription["expiresAt"]) == ("trial", "2026-09-21T06:00:00Z")


def test_repeated_trial_request_does_not_extend_the_trial(client, clock):
    start_trial(client)
    clock.advance_time(days=6)

    assert start_trial(client).json["subscription"]["expiresAt"] == "2026-09-21T06:00:00Z"


def test_second_trial_is_refused(client, clock):
    start_trial(client)
    clock.advance_time(days=7)

    assert start_trial(client).json["code"] == "trial_used"


def test_logbook_answers_402_after_expiry(client, car, clock):
    start_trial(client)
    clock.advance_time(days=7)

    assert client.get(f"/trips?carId={car.id}").status_code == 402


@pytest.mark.parametrize(("day_count", "is_allowed"), [(36, True), (37, False)])
def test_recording_continues_for_30_days_after_expiry(client, user, day_count, is_allowed):
    start_trial(client)

    assert is_recording_allowed(user, START_TIME + timedelta(days=day_count)) is is_allowed


def test_client_cannot_grant_a_paid_state_without_a_verifier(client):
    response = client.put("/subscription/purchase", json={"receipt": "paid"})

    assert response.json["code"] == "purchases_unavailable"


@pytest.mark.usefixtures("submit_purchase")
def test_unconfirmed_receipt_is_refused(client):
    assert client.put("/subscription/purchase", json={"receipt": "forged"}).json["code"] == "receipt_invalid"


def test_verified_purchase_replaces_the_trial(client, submit_purchase):
    start_trial(client)

    assert submit_purchase(day_count=30).json["subscription"]["state"] == "active"


def test_grace_period_is_entitled(submit_purchase):
    assert submit_purchase(day_count=3, state="grace").json["isEntitled"] is True


def test_old_receipt_does_not_shorten_the_subscription(submit_purchase):
    submit_purchase(day_count=30)

    assert submit_purchase(day_count=-1).json["isEntitled"] is True


def test_grant_command_adds_to_the_remaining_time(app, client):
    start_trial(client)

    app.test_cli_runner().invoke(args=["subscription", "grant", " Maya@example.com", "--plan=yearly", "--days=10"])

    assert client.get("/subscription").json["subscription"]["expiresAt"] == "2026-10-01T06:00:00Z"


def test_grant_command_names_an_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["subscription", "grant", "x@example.com", "--plan=yearly", "--days=1"])

    assert "No account has email 'x@example.com'" in result.output
