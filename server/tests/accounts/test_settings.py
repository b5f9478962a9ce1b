import pytest

from joulebook.accounts.tasks import erase_withdrawn_data
from joulebook.recompute.tasks import process_recompute_requests
from tests.factories import create_client, create_user
from tests.history import record_history


@pytest.fixture
def change_setting(car, client, clock):
    record_history(car, client, clock)

    def change_setting(path="/account", **body):
        client.patch(path, json=body)
        erase_withdrawn_data()
        process_recompute_requests()

    return change_setting


def list_items(client, path, car):
    return client.get(path, query_string={"carId": car.id}).json["items"]


def test_omitted_consent_category_keeps_its_value(client):
    response = client.patch("/account", json={"consent": {"usage": True}})

    assert response.json["consent"] == {"location": True, "trips": True, "diagnostics": True, "usage": True}


def test_declining_everything_counts_as_reviewed(app):
    client = create_client(create_user(consent_reviewed_at=None))

    assert client.patch("/account", json={"consent": {}}).json["isConsentReviewed"] is True


def test_unknown_time_zone_names_the_field(client):
    assert client.patch("/account", json={"timezone": "Mars/Olympus"}).json["field"] == "timezone"


def test_withdrawing_location_removes_the_home(client):
    assert client.patch("/account", json={"consent": {"location": False}}).json["home"] is None


def test_home_is_refused_without_location_consent(client):
    client.patch("/account", json={"consent": {"location": False}})

    assert client.patch("/account", json={"home": {"lat": 48, "lon": 11}}).json["code"] == "consent_required"


def test_withdrawing_location_erases_routes_and_keeps_distance(change_setting, client, car):
    change_setting(consent={"location": False})

    (trip,) = list_items(client, "/trips", car)
    assert (trip["outline"], trip["startLat"], trip["distanceKm"]) == ([], None, pytest.approx(12, abs=0.1))


def test_withdrawing_location_keeps_past_home_costs(change_setting, client, car):
    expected_cost = list_items(client, "/charges", car)[0]["costAmount"]

    change_setting(consent={"location": False})

    assert list_items(client, "/charges", car)[0]["costAmount"] == expected_cost > 0


def test_withdrawing_trips_erases_them(change_setting, client, car):
    change_setting(consent={"trips": False})

    assert list_items(client, "/trips", car) == []


def test_moving_home_reclassifies_sessions(change_setting, client, car):
    change_setting(home={"lat": 52.5, "lon": 13.4})

    assert list_items(client, "/charges", car)[0]["locationType"] == "other"


def test_capacity_override_replaces_the_nominal_capacity(client, car):
    response = client.patch(f"/cars/{car.id}", json={"capacityOverrideKwh": 75})

    assert (response.json["nominalCapacityKwh"], response.json["defaultCapacityKwh"]) == (75, 78.5)


def test_capacity_override_recomputes_trip_energy(change_setting, client, car):
    change_setting(consent={"diagnostics": False})
    energy_kwh = list_items(client, "/trips", car)[0]["energyKwh"]

    change_setting(f"/cars/{car.id}", capacityOverrideKwh=2 * car.default_capacity_kwh)

    assert list_items(client, "/trips", car)[0]["energyKwh"] == pytest.approx(2 * energy_kwh, abs=0.01)
