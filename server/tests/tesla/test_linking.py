from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from dev.fake_tesla.state import FakeVehicle
from tests.factories import create_car, create_client, create_user

MODEL_3_VIN = "5YJ3E1EB5NF900001"
MODEL_S_2019_VIN = "5YJSA1E20KF900001"
MODEL_S_2015_VIN = "5YJSA1H10FF900001"


def list_vehicles(client, tesla):
    return client.get(f"/tesla/accounts/{tesla.authorize(client)}/vehicles").json["items"]


def post_cars(client, account_id, vins):
    return client.post(f"/tesla/accounts/{account_id}/cars", json={"vins": vins})


@pytest.mark.parametrize(
    ("fields", "expected_eligibility", "is_linkable"),
    [
        ({"vin": MODEL_3_VIN}, "ready", True),
        ({"vin": MODEL_3_VIN, "firmware_version": "2024.26"}, "ready", True),
        ({"vin": MODEL_3_VIN, "firmware_version": "2024.8.9"}, "unsupported_firmware", False),
        ({"vin": MODEL_3_VIN, "is_key_paired": False}, "key_missing", True),
        ({"vin": MODEL_3_VIN, "is_key_paired": False, "key_count": 20}, "key_limit_reached", True),
        ({"vin": MODEL_3_VIN, "access_type": "DRIVER"}, "not_owner", False),
        ({"vin": "7G2TEHED0RA900001"}, "unsupported_model", False),
        ({"vin": MODEL_S_2019_VIN, "computer": "intel"}, "ready", True),
        ({"vin": MODEL_S_2015_VIN, "computer": "intel"}, "ready", True),
        ({"vin": MODEL_S_2019_VIN, "computer": "intel", "is_streaming_switch_on": False}, "streaming_disabled", True),
        ({"vin": MODEL_S_2019_VIN, "computer": "intel", "firmware_version": "2025.8"}, "unsupported_firmware", False),
        ({"vin": MODEL_S_2015_VIN, "computer": "tegra", "firmware_version": "2022.8"}, "unsupported_hardware", False),
    ],
)
def test_each_car_has_its_eligibility(client, tesla, fields, expected_eligibility, is_linkable):
    tesla.set_vehicles([FakeVehicle(**fields)])

    [vehicle] = list_vehicles(client, tesla)

    assert (vehicle["eligibility"], vehicle["isLinkable"]) == (expected_eligibility, is_linkable)


def test_vehicle_list_follows_every_page(client, tesla):
    with tesla.store.edit_state() as state:
        state.max_page_size = 3

    assert len(list_vehicles(client, tesla)) == 7


def test_car_without_a_name_is_named_after_its_model(client, tesla):
    tesla.set_vehicles([FakeVehicle(vin=MODEL_3_VIN)])

    assert list_vehicles(client, tesla)[0]["name"] == "Model 3"


def test_vehicles_of_another_users_account_are_not_found(client, tesla):
    account_id = tesla.authorize(client)

    assert create_client(create_user()).get(f"/tesla/accounts/{account_id}/vehicles").status_code == 404


def test_all_five_models_link_with_their_nominal_capacity(client, tesla):
    vins = [tesla.get_vin(name) for name in ("Aurora", "Comet", "Heron", "Atlas", "Vega")]

    post_cars(client, tesla.authorize(client), vins)

    capacities = {car["model"]: car["nominalCapacityKwh"] for car in client.get("/cars").json["items"]}
    assert capacities == {"Y": 78.5, "3": 78.5, "X": 99.5, "Cybertruck": 123.0, "S": 99.5}


@pytest.mark.parametrize("refused_name", ["Old Blue", None])
def test_request_with_an_ineligible_or_foreign_car_links_nothing(client, tesla, refused_name):
    refused_vin = tesla.get_vin(refused_name) if refused_name else MODEL_3_VIN

    response = post_cars(client, tesla.authorize(client), [tesla.get_vin("Aurora"), refused_vin])

    assert (response.status_code, response.json["code"]) == (422, "car_not_eligible")
    assert client.get("/cars").json["items"] == []


def test_linking_twice_adds_no_second_car(client, tesla):
    first_car = tesla.link_car(client)

    tesla.link_car(client)

    assert client.get("/cars").json["items"] == [first_car]


def test_sixth_car_is_refused(user, client, tesla):
    for _ in range(5):
        create_car(user)

    response = post_cars(client, tesla.authorize(client), [tesla.get_vin("Aurora")])

    assert (response.status_code, response.json["code"]) == (422, "car_limit_reached")


def test_limit_holds_under_concurrent_requests(app, user, client, tesla):
    for _ in range(4):
        create_car(user)
    emails = [f"driver{index}@example.com" for index in range(4)]
    requests = [(tesla.authorize(client, email), tesla.get_vin("Aurora", email)) for email in emails]
    barrier = Barrier(len(requests))

    def link_car(account_id, vin):
        with app.app_context():
            barrier.wait()
            return post_cars(client, account_id, [vin]).status_code

    with ThreadPoolExecutor(len(requests)) as executor:
        statuses = list(executor.map(link_car, *zip(*requests, strict=True)))

    assert sorted(statuses) == [200, 422, 422, 422]
    assert len(client.get("/cars").json["items"]) == 5
