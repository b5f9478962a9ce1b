import json

import pytest

from dev.fake_tesla.state import FakeVehicle
from dev.simulator import CarSimulator
from joulebook.database import db
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.processor import process_due_cars
from joulebook.tesla.service import unlink_user
from tests.factories import create_client, create_user
from tests.tesla.driver import get_car, get_link

BUYER_EMAIL = "buyer@example.com"


def simulate_trip(vin, clock, km):
    simulator = CarSimulator(vin=vin, start_at=clock.now).drive(km=km).park(minutes=6)
    clock.now = simulator.now
    return simulator.records


def deliver_records(records):
    ingest_messages([json.dumps(record).encode() for record in records])
    process_due_cars()


def list_trip_distances(client):
    trips = client.get("/trips", query_string={"carId": get_car(client)["id"]}).json["items"]
    return [round(trip["distanceKm"]) for trip in trips]


@pytest.fixture
def sold_car(client, tesla):
    car = tesla.link_car(client)
    tesla.set_vehicles([])
    tesla.set_vehicles([FakeVehicle(vin=car["vin"], name="Bought")], email=BUYER_EMAIL)
    return car


@pytest.fixture
def buyer_client(app):
    return create_client(create_user())


def test_recording_stops_when_tesla_no_longer_lists_the_car(client, tesla, sold_car):
    tesla.run_upkeep(hours=1)

    assert (get_car(client)["isRecording"], get_link(client)["status"]) == (False, "not_in_account")
    assert tesla.configs == {}


def test_recording_resumes_when_tesla_lists_the_car_again(client, tesla, sold_car):
    tesla.run_upkeep(hours=1)
    tesla.set_vehicles([FakeVehicle(vin=sold_car["vin"])])

    tesla.run_upkeep(hours=1)

    assert (get_car(client)["isRecording"], get_link(client)["status"]) == (True, "active")


def test_recording_stops_when_the_owner_becomes_a_driver(client, tesla):
    tesla.update_vehicle(tesla.link_car(client)["vin"], access_type="DRIVER")

    tesla.run_upkeep(hours=1)

    assert get_car(client)["isRecording"] is False


def test_buyer_records_into_a_new_car_and_the_seller_keeps_the_old_one(client, buyer_client, tesla, sold_car):
    bought_car = tesla.link_car(buyer_client, "Bought", BUYER_EMAIL)

    assert bought_car["id"] != sold_car["id"]
    assert bought_car["isRecording"] is True
    assert get_car(client) == {**sold_car, "isRecording": False}
    assert get_link(client)["status"] == "unlinked"


def test_takeover_of_an_expired_link_no_longer_asks_the_seller_to_reconnect(client, buyer_client, tesla, sold_car):
    tesla.revoke_grants()
    tesla.run_upkeep(hours=1)

    tesla.link_car(buyer_client, "Bought", BUYER_EMAIL)

    assert (get_car(client)["status"], get_link(client)["status"]) == ("linked", "unlinked")


def test_sellers_account_deletion_keeps_the_buyers_configuration(user, buyer_client, tesla, sold_car):
    tesla.set_outage("unavailable")
    unlink_user(user.id)
    db.session.commit()
    tesla.run_upkeep()
    tesla.set_outage(None)
    tesla.link_car(buyer_client, "Bought", BUYER_EMAIL)

    tesla.run_upkeep(minutes=5)

    assert sold_car["vin"] in tesla.configs


def test_two_users_of_one_tesla_account_do_not_both_record(client, buyer_client, tesla):
    tesla.link_car(client)
    tesla.link_car(buyer_client)

    tesla.run_upkeep(days=2)

    assert (get_car(client)["isRecording"], get_car(buyer_client)["isRecording"]) == (False, True)
    assert get_link(buyer_client)["status"] == "active"


def test_linking_a_taken_over_car_again_keeps_its_history(client, buyer_client, tesla):
    car = tesla.link_car(client)
    tesla.link_car(buyer_client)

    relinked_car = tesla.link_car(client)

    assert (relinked_car["id"], relinked_car["isRecording"]) == (car["id"], True)


def test_seller_and_buyer_each_see_only_their_own_trip(client, buyer_client, tesla, sold_car, clock):
    deliver_records(simulate_trip(sold_car["vin"], clock, km=3))
    tesla.link_car(buyer_client, "Bought", BUYER_EMAIL)
    clock.advance_time(minutes=1)

    deliver_records(simulate_trip(sold_car["vin"], clock, km=7))

    assert (list_trip_distances(client), list_trip_distances(buyer_client)) == ([3], [7])


def test_sellers_buffered_trip_does_not_reach_the_buyer(buyer_client, tesla, sold_car, clock):
    buffered_records = simulate_trip(sold_car["vin"], clock, km=3)
    clock.advance_time(minutes=1)
    tesla.link_car(buyer_client, "Bought", BUYER_EMAIL)

    deliver_records(buffered_records)

    assert list_trip_distances(buyer_client) == []
