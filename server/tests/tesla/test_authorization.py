from urllib.parse import parse_qs, urlsplit

from sqlalchemy import select

from dev.fake_tesla.state import FakeVehicle
from joulebook.database import db
from joulebook.tesla.models import TeslaAccount
from tests.factories import create_client, create_user


def test_authorization_asks_for_read_only_scopes(client, tesla):
    url = client.post("/tesla/authorizations").json["url"]

    assert parse_qs(urlsplit(url).query)["scope"] == ["openid offline_access vehicle_device_data vehicle_location"]


def test_authorization_needs_an_entitlement(tesla):
    client = create_client(create_user(subscription=None))

    assert client.post("/tesla/authorizations").status_code == 402


def test_state_is_single_use(client, tesla):
    first_result = tesla.sign_in(client)
    second_code = tesla.sign_in(client)["code"]
    client.post("/tesla/accounts", json=first_result)

    response = client.post("/tesla/accounts", json={"code": second_code, "state": first_result["state"]})

    assert (response.status_code, response.json["field"]) == (422, "state")


def test_state_of_another_user_is_refused(client, tesla):
    result = tesla.sign_in(client)

    response = create_client(create_user()).post("/tesla/accounts", json=result)

    assert (response.status_code, response.json["field"]) == (422, "state")


def test_expired_code_is_refused(client, tesla, clock):
    result = tesla.sign_in(client)
    clock.advance_time(minutes=11)

    response = client.post("/tesla/accounts", json=result)

    assert (response.status_code, response.json["code"]) == (422, "authorization_expired")


def test_code_exchange_can_be_retried_after_an_outage(client, tesla):
    result = tesla.sign_in(client)
    tesla.set_outage("unavailable")
    failed_response = client.post("/tesla/accounts", json=result)
    tesla.set_outage(None)

    response = client.post("/tesla/accounts", json=result)

    assert (failed_response.status_code, response.status_code) == (503, 200)


def test_withheld_vehicle_data_scope_is_named(client, tesla):
    response = client.post("/tesla/accounts", json=tesla.sign_in(client, scopes=["vehicle_location"]))

    assert (response.status_code, response.json["code"]) == (422, "tesla_scope_missing")


def test_tokens_are_stored_encrypted(client, tesla):
    tesla.authorize(client)

    account, [grant] = db.session.scalar(select(TeslaAccount)), tesla.grants
    stored_bytes = account.encrypted_access_token + account.encrypted_refresh_token
    assert grant.access_token.encode() not in stored_bytes
    assert grant.refresh_token.encode() not in stored_bytes


def test_region_comes_from_the_lookup_and_not_from_the_code(client, tesla):
    result = tesla.sign_in(client)
    tesla.set_vehicles([], region="na")

    client.post("/tesla/accounts", json=result)

    assert db.session.scalar(select(TeslaAccount.region)) == "na"


def test_account_that_moved_region_is_followed(client, tesla):
    account_id = tesla.authorize(client)
    tesla.set_vehicles([FakeVehicle(vin="5YJ3E1EB5NF000001", name="Moved")], region="na")

    response = client.get(f"/tesla/accounts/{account_id}/vehicles")

    assert [item["name"] for item in response.json["items"]] == ["Moved"]


def test_authorization_without_a_car_is_revoked_after_a_day(client, tesla):
    tesla.authorize(client)

    tesla.run_upkeep(days=1)

    assert db.session.scalar(select(TeslaAccount)) is None
    assert tesla.grants == []
