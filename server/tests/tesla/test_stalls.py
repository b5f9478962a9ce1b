"""What happens while the server waits for Tesla."""

from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select, update
from sqlalchemy.exc import DBAPIError

from joulebook.billing.models import Subscription
from joulebook.database import db
from joulebook.services import get_services
from joulebook.tesla.models import TeslaAccount
from tests.factories import create_client, create_user
from tests.faults.database_faults import reject_rows
from tests.tesla.driver import get_car, get_link
from tests.tesla.stalling import set_tesla_timeout

TOKEN_REQUEST = "POST /token"
CONFIG_REQUEST = "POST /fleet_telemetry_config"
SHORT_TIMEOUT_SECONDS = 0.01


@pytest.fixture
def linked_car(client, tesla, clock):
    """A car whose next sync refreshes the token and sends the configuration."""
    car = tesla.link_car(client)
    with tesla.store.edit_state() as state:
        state.configs.clear()
    clock.advance_time(hours=9)
    return car


@pytest.fixture
def check_link(client, linked_car):
    return partial(client.post, f"/cars/{linked_car['id']}/link-check")


def set_subscription_expiry(expires_at):
    db.session.execute(update(Subscription).values(expires_at=expires_at))
    db.session.commit()


@pytest.mark.parametrize("request_pattern", [TOKEN_REQUEST, "GET /fleet_telemetry_config", CONFIG_REQUEST])
def test_stalled_sync_holds_no_database_connection(tesla, check_link, request_pattern):
    with tesla.stall_request(request_pattern, check_link):
        connection_count = db.engine.pool.checkedout()

    assert connection_count == 0


@pytest.mark.parametrize("request_pattern", [TOKEN_REQUEST, "DELETE /fleet_telemetry_config", "POST /revoke"])
def test_stalled_cleanup_holds_no_database_connection(client, tesla, linked_car, request_pattern):
    client.delete(f"/cars/{linked_car['id']}")

    with tesla.stall_request(request_pattern, tesla.run_upkeep):
        connection_count = db.engine.pool.checkedout()

    assert connection_count == 0


def test_consent_change_does_not_wait_for_a_stalled_refresh(client, tesla, check_link):
    """The change holds the user's row lock, for which the ingest waits."""
    with tesla.stall_request(TOKEN_REQUEST, check_link) as future:
        response = client.patch("/account", json={"consent": {"location": False}})
        is_refresh_pending = not future.done()

    assert (response.status_code, is_refresh_pending) == (200, True)


def test_second_refresh_times_out_without_sending_the_token(tesla, check_link):
    with tesla.stall_request(TOKEN_REQUEST, check_link) as future:
        set_tesla_timeout(SHORT_TIMEOUT_SECONDS)
        response = check_link()

    assert (response.json["code"], future.result().status_code) == ("tesla_unavailable", 200)
    assert tesla.count_requests("POST", "/token") == 2  # The code exchange and one refresh.


def test_refreshed_token_survives_a_failed_commit(client, settings, check_link):
    with reject_rows(settings.database_url, "UPDATE", "tesla_accounts", "true"), pytest.raises(DBAPIError):
        check_link()

    response = check_link()

    assert (response.status_code, get_link(client)["status"]) == (200, "active")


def test_unsaved_token_is_revoked_with_the_account(client, tesla, settings, check_link):
    with reject_rows(settings.database_url, "UPDATE", "tesla_accounts", "true"), pytest.raises(DBAPIError):
        check_link()

    client.delete("/account")
    tesla.run_upkeep()

    assert tesla.grants == []


def test_refresh_whose_lock_was_lost_with_redis_keeps_the_link(client, tesla, settings, check_link):
    redis = get_services().redis
    with tesla.stall_request(TOKEN_REQUEST, check_link, is_applied_first=True):
        redis.delete(*redis.keys(f"{settings.redis_namespace}:tesla_lock:*"))
        check_link()

    tesla.run_upkeep(hours=9)

    assert (get_car(client)["status"], get_link(client)["status"]) == ("linked", "active")


def test_token_refreshed_during_account_deletion_is_revoked(client, tesla, linked_car):
    with tesla.stall_request(TOKEN_REQUEST, tesla.run_upkeep):
        client.delete("/account")

    tesla.run_upkeep()

    assert tesla.grants == []


def test_refused_refresh_does_not_expire_a_link_reconnected_meanwhile(client, tesla, check_link):
    tesla.revoke_grants()

    with tesla.stall_request(TOKEN_REQUEST, check_link):
        tesla.authorize(client)

    assert (get_car(client)["status"], get_car(client)["isRecording"]) == ("linked", True)


def test_refresh_does_not_replace_the_tokens_of_a_reconnect(client, tesla, check_link):
    with tesla.stall_request(TOKEN_REQUEST, check_link):
        tesla.authorize(client, scopes=["vehicle_device_data"])

    assert db.session.scalar(select(TeslaAccount.has_location_scope)) is False


def test_configuration_sent_during_the_cars_removal_is_removed(client, tesla, linked_car):
    other_car = tesla.link_car(client, "Comet")
    with tesla.store.edit_state() as state:
        del state.configs[linked_car["vin"]]

    with tesla.stall_request(CONFIG_REQUEST, partial(tesla.run_upkeep, hours=1)):
        client.delete(f"/cars/{linked_car['id']}")
    tesla.run_upkeep()

    assert list(tesla.configs) == [other_car["vin"]]


def test_stalled_removal_does_not_delete_the_next_owners_configuration(client, tesla, linked_car):
    buyer_client = create_client(create_user())
    account_id = tesla.authorize(buyer_client)
    client.delete(f"/cars/{linked_car['id']}")

    with tesla.stall_request("DELETE /fleet_telemetry_config", tesla.run_upkeep):
        buyer_client.post(f"/tesla/accounts/{account_id}/cars", json={"vins": [linked_car["vin"]]})
        set_tesla_timeout(1)
        tesla.run_upkeep()
    tesla.run_upkeep(minutes=2)

    assert linked_car["vin"] in tesla.configs


def test_configuration_sent_during_a_lapse_does_not_resume_recording(client, tesla, clock, linked_car):
    lapsed_expiry = clock.now - timedelta(days=30)
    set_subscription_expiry(lapsed_expiry)
    tesla.run_upkeep()
    set_subscription_expiry(clock.now + timedelta(days=30))

    with tesla.stall_request(CONFIG_REQUEST, partial(tesla.run_upkeep, hours=1)):
        set_subscription_expiry(lapsed_expiry)
    tesla.run_upkeep()

    assert (get_car(client)["isRecording"], tesla.configs) == (False, {})
