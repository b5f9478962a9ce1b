from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.tesla.driver import get_car, get_link


def test_concurrent_requests_refresh_the_token_once(app, client, tesla, clock):
    account_id = tesla.authorize(client)
    clock.advance_time(hours=9)
    barrier = Barrier(4)

    def list_vehicles(_):
        with app.app_context():
            barrier.wait()
            return client.get(f"/tesla/accounts/{account_id}/vehicles").status_code

    with ThreadPoolExecutor(4) as executor:
        statuses = list(executor.map(list_vehicles, range(4)))

    assert statuses == [200] * 4
    assert tesla.count_requests("POST", "/token") == 2  # The code exchange and one refresh.


def test_refreshed_token_is_saved_when_the_following_request_fails(client, tesla):
    tesla.link_car(client)
    tesla.set_outage("billing_limit")
    tesla.run_upkeep(hours=9)
    tesla.set_outage(None)

    tesla.run_upkeep(hours=9)

    assert get_car(client)["status"] == "linked"


def test_access_token_rejected_before_its_expiry_is_refreshed(client, tesla):
    account_id = tesla.authorize(client)
    with tesla.store.edit_state() as state:
        state.grants[0].access_token = None

    assert client.get(f"/tesla/accounts/{account_id}/vehicles").status_code == 200


def test_login_required_expires_the_link_and_stops_the_stream(client, tesla):
    tesla.link_car(client)
    tesla.revoke_grants()

    tesla.run_upkeep(hours=1)

    assert (get_car(client)["status"], get_car(client)["isRecording"]) == ("token_expired", False)
    assert tesla.configs == {}


def test_scope_withdrawn_at_tesla_expires_the_link(client, tesla):
    tesla.link_car(client)
    with tesla.store.edit_state() as state:
        state.grants[0].scopes.remove("vehicle_device_data")

    tesla.run_upkeep(hours=1)

    assert get_car(client)["status"] == "token_expired"


def test_expired_link_answers_403(client, tesla):
    account_id = tesla.authorize(client)
    tesla.revoke_grants()

    response = client.get(f"/tesla/accounts/{account_id}/vehicles")

    assert (response.status_code, response.json["code"]) == (403, "link_expired")


@pytest.mark.parametrize("outage", ["billing_limit", "unavailable", "rate_limited"])
def test_failure_on_teslas_side_does_not_expire_the_link(client, tesla, outage):
    tesla.link_car(client)
    tesla.set_outage(outage)

    tesla.run_upkeep(hours=9)

    assert (get_car(client)["status"], get_car(client)["isRecording"]) == ("linked", True)


def test_billing_limit_answers_503_and_not_403(client, tesla):
    account_id = tesla.authorize(client)
    tesla.set_outage("billing_limit")

    response = client.get(f"/tesla/accounts/{account_id}/vehicles")

    assert (response.status_code, response.json["code"]) == (503, "tesla_unavailable")


def test_reconnect_resumes_the_same_car(client, tesla):
    car = tesla.link_car(client)
    tesla.revoke_grants()
    tesla.run_upkeep(hours=1)

    tesla.authorize(client)
    tesla.run_upkeep()

    assert get_car(client) == car
    assert get_link(client)["status"] == "active"
    assert car["vin"] in tesla.configs


def test_tokens_stay_readable_after_a_new_key_is_put_first(client, tesla, settings):
    account_id = tesla.authorize(client)
    token_keys = [SecretStr(Fernet.generate_key().decode()), *settings.tesla.token_keys]
    settings.tesla = settings.tesla.model_copy(update={"token_keys": token_keys})

    assert client.get(f"/tesla/accounts/{account_id}/vehicles").status_code == 200


def test_logs_of_a_failed_sync_hold_no_token(client, tesla, caplog):
    tesla.link_car(client)
    [grant] = tesla.grants
    tesla.set_outage("unavailable")

    tesla.run_upkeep(hours=9)

    assert "failed" in caplog.text
    assert grant.refresh_token not in caplog.text
    assert grant.access_token not in caplog.text
