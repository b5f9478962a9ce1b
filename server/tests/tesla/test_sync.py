from datetime import timedelta

import pytest

from dev.fake_tesla.fleet_api import LOCATION_FIELDS
from joulebook.database import db
from joulebook.tesla.service import request_telemetry_sync
from tests.tesla.driver import get_car, get_link


def expire_subscription(user, clock):
    user.subscription.expires_at = clock.now
    db.session.commit()


def test_linked_car_is_configured_through_the_proxy(client, tesla):
    car = tesla.link_car(client)

    assert tesla.count_requests("POST", "/proxy/api/1/vehicles/fleet_telemetry_config") == 1
    assert "Location" in tesla.configs[car["vin"]]["fields"]
    assert get_link(client)["status"] == "active"


def test_current_configuration_is_not_sent_again(client, tesla):
    tesla.link_car(client)

    tesla.run_upkeep(hours=1)

    assert tesla.count_requests("GET", "fleet_telemetry_config") == 1
    assert tesla.count_requests("POST", "fleet_telemetry_config") == 1


def test_withdrawn_location_consent_removes_the_location_fields(user, client, tesla):
    car = tesla.link_car(client)
    user.has_location_consent = False
    request_telemetry_sync(user.id)
    db.session.commit()

    tesla.run_upkeep()

    assert not LOCATION_FIELDS & tesla.configs[car["vin"]]["fields"].keys()


def test_withheld_location_scope_streams_the_rest_and_is_reported(client, tesla):
    car = tesla.link_car(client, scopes=["vehicle_device_data"])

    assert "Location" not in tesla.configs[car["vin"]]["fields"]
    assert get_link(client)["isLocationScopeMissing"] is True


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"is_key_paired": False}, "key_missing"),
        ({"is_key_paired": False, "key_count": 20}, "key_limit_reached"),
        ({"other_config_count": 5}, "max_configs"),
    ],
)
def test_skipped_car_reports_the_reason(client, tesla, fields, expected_status):
    tesla.update_vehicle(tesla.get_vin("Aurora"), **fields)

    tesla.link_car(client)

    assert (get_link(client)["status"], tesla.configs) == (expected_status, {})


def test_older_model_x_waits_for_its_safety_screen_switch(client, tesla):
    tesla.link_car(client, "Falcon")

    assert get_link(client)["status"] == "streaming_disabled"


def test_link_check_configures_a_car_whose_key_was_just_added(client, tesla):
    car = tesla.link_car(client, "Atlas")
    tesla.update_vehicle(car["vin"], is_key_paired=True)

    response = client.post(f"/cars/{car['id']}/link-check")

    assert response.json["items"][0]["status"] == "active"


def test_added_key_is_noticed_within_ten_minutes(client, tesla):
    tesla.update_vehicle(tesla.link_car(client, "Atlas")["vin"], is_key_paired=True)

    tesla.run_upkeep(minutes=10)

    assert get_link(client)["status"] == "active"


def test_deleted_key_is_reported(client, tesla):
    tesla.update_vehicle(tesla.link_car(client)["vin"], is_key_paired=False)

    tesla.run_upkeep(hours=1)

    assert get_link(client)["status"] == "key_missing"


def test_configuration_lost_to_the_billing_limit_is_restored(client, tesla):
    car = tesla.link_car(client)
    tesla.set_outage("billing_limit")
    tesla.run_upkeep(hours=1)
    tesla.set_outage(None)

    tesla.run_upkeep(minutes=2)

    assert car["vin"] in tesla.configs


def test_configuration_is_renewed_before_it_expires(client, tesla, clock):
    car = tesla.link_car(client)

    for _ in range(5):
        tesla.run_upkeep(days=60)

    assert tesla.configs[car["vin"]]["exp"] == (clock.now + timedelta(days=350)).timestamp()


def test_recording_continues_for_30_days_without_an_entitlement(user, client, tesla, clock):
    car = tesla.link_car(client)
    expire_subscription(user, clock)

    tesla.run_upkeep(days=29)

    assert get_car(client)["isRecording"] is True
    assert car["vin"] in tesla.configs


def test_configuration_is_removed_30_days_after_the_entitlement_ends(user, client, tesla, clock):
    tesla.link_car(client)
    expire_subscription(user, clock)

    tesla.run_upkeep(days=30)

    assert (get_car(client)["isRecording"], get_link(client)["status"]) == (False, "subscription_lapsed")
    assert tesla.configs == {}


def test_recording_stops_after_30_days_even_while_tesla_is_down(user, client, tesla, clock):
    tesla.link_car(client)
    expire_subscription(user, clock)
    tesla.set_outage("unavailable")

    tesla.run_upkeep(days=30)

    assert get_car(client)["isRecording"] is False


def test_renewal_restores_the_configuration(user, client, tesla, clock):
    car = tesla.link_car(client)
    expire_subscription(user, clock)
    tesla.run_upkeep(days=30)
    user.subscription.expires_at = clock.now + timedelta(days=30)
    request_telemetry_sync(user.id)
    db.session.commit()

    tesla.run_upkeep()

    assert get_car(client)["isRecording"] is True
    assert car["vin"] in tesla.configs


@pytest.mark.parametrize("failing_name", ["Aurora", "Comet"])
def test_failure_of_one_car_does_not_block_the_other(client, tesla, failing_name):
    vins = {tesla.get_vin("Aurora"), tesla.get_vin("Comet")}
    failing_vin = tesla.get_vin(failing_name)
    tesla.update_vehicle(failing_vin, error=(408, "vehicle unavailable"))
    client.post(f"/tesla/accounts/{tesla.authorize(client)}/cars", json={"vins": list(vins)})

    tesla.run_upkeep()

    assert set(tesla.configs) == vins - {failing_vin}


@pytest.mark.parametrize("error", [(401, "mobile_access_disabled"), (403, "unsupported vehicle")])
def test_car_that_tesla_refuses_does_not_stay_pending(client, tesla, error):
    tesla.update_vehicle(tesla.get_vin("Aurora"), error=error)

    tesla.link_car(client)

    assert get_link(client)["status"] == "rejected"
