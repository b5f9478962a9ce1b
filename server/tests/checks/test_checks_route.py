from datetime import timedelta

import pytest

from dev.simulator import CarSimulator
from joulebook.billing.models import Subscription
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.processor import process_due_cars
from tests.factories import START_TIME, create_car, create_charge_session, create_client, create_user, save_row
from tests.folding import encode_messages


@pytest.fixture
def simulator(car):
    return CarSimulator(vin=car.vin, soc_pct=64, has_noise=False).wake()


@pytest.fixture
def fetch_car_check(client, clock, simulator):
    """Return a function that processes the simulator's records and requests the first car's check."""

    def fetch_check(query=""):
        clock.advance_time(seconds=(simulator.now - clock.get_now()).total_seconds())
        ingest_messages(encode_messages(simulator.take_records()))
        process_due_cars()
        return client.get(f"/checks{query}").json["cars"][0]

    return fetch_check


def test_sleeping_car_is_answered_from_the_cache(simulator, fetch_car_check):
    simulator.sleep().wait(hours=2)

    answer = fetch_car_check()["answers"]["status"]

    assert answer["online"] == {"intro": "Aurora is asleep at home.", "report": "it was at 64% and locked."}
    assert answer["observedAt"].startswith("2026-09-14T06:00")


def test_check_sends_no_request_to_tesla(tesla, fetch_car_check):
    fetch_car_check()

    assert tesla.store.list_requests() == []


def test_open_window_and_low_tire_are_named(simulator, fetch_car_check):
    simulator.open_window("rp").set_tire_pressure("fl", 2.3)

    answers = fetch_car_check()["answers"]

    assert "the rear passenger window was open" in answers["locks"]["online"]["report"]
    assert "The front left tire was low." in answers["tires"]["online"]["report"]


def test_answers_use_the_users_units(user, fetch_car_check):
    user.distance_unit, user.pressure_unit = "mi", "psi"
    save_row(user)

    answers = fetch_car_check()["answers"]

    assert "miles of range" in answers["battery"]["online"]["report"]
    assert " psi" in answers["tires"]["online"]["report"]


def test_running_charge_has_its_figures_and_a_finish_time_in_the_devices_clock_format(simulator, fetch_car_check):
    simulator.charge(minutes=20, kw=11)

    check = fetch_car_check("?hourCycle=h12")

    assert (check["latestCharge"]["status"], check["latestCharge"]["locationType"]) == ("active", "home")
    assert check["latestCharge"]["energyAddedKwh"] == pytest.approx(11 / 3, abs=0.3)
    assert check["powerKw"] == pytest.approx(11, abs=0.5)
    assert check["answers"]["charging"]["online"]["report"].endswith(" AM.")


def test_latest_charge_is_the_newest_session(car, client):
    newest_session = create_charge_session(car, START_TIME - timedelta(days=1))
    create_charge_session(car, START_TIME - timedelta(days=2))

    assert client.get("/checks").json["cars"][0]["latestCharge"]["id"] == str(newest_session.id)


def test_withdrawn_consent_applies_before_the_stored_data_is_erased(user, fetch_car_check):
    fetch_car_check()
    user.has_location_consent = user.has_diagnostics_consent = False
    save_row(user)

    answers = fetch_car_check()["answers"]

    assert answers["status"]["online"]["intro"] == "Aurora is parked."
    assert answers["tires"]["online"]["report"] is None


def test_expired_link_is_an_answer_rather_than_an_error(car, fetch_car_check):
    fetch_car_check()
    car.status = "token_expired"
    save_row(car)

    check = fetch_car_check()

    assert check["isLinkExpired"]
    assert check["answers"]["battery"]["online"]["intro"].startswith("The link to Aurora has expired.")


def test_lists_neither_removed_cars_nor_those_of_other_users(user, car, client):
    create_car(user, status="removed")
    create_car(create_user())

    assert [check["id"] for check in client.get("/checks").json["cars"]] == [str(car.id)]


def test_user_without_a_car_is_told_to_link_one(client):
    checks = client.get("/checks").json

    assert checks["unavailableReason"] == "no_car"
    assert checks["unavailableMessage"] == "No car is linked yet. Open Joulebook to link yours."


def test_user_without_an_entitlement_gets_a_message_and_no_data(app):
    user = create_user(subscription=Subscription(plan="yearly", state="active", expires_at=START_TIME))
    create_car(user)

    checks = create_client(user).get("/checks").json

    assert (checks["unavailableReason"], checks["cars"]) == ("no_subscription", [])


def test_requires_a_session(anonymous_client):
    assert anonymous_client.get("/checks").status_code == 401


def test_unknown_hour_cycle_is_refused(client):
    assert client.get("/checks?hourCycle=h13").json["field"] == "hourCycle"
