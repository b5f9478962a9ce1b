from datetime import datetime

from joulebook.database import db
from tests.factories import START_TIME
from tests.telemetry.pipeline import deliver_new_records


def get_snapshot(client, car):
    return client.get(f"/cars/{car.id}/snapshot").json


def test_car_without_records_has_no_values(client, car):
    snapshot = get_snapshot(client, car)

    assert (snapshot["state"], snapshot["socPct"], snapshot["windows"]["fd"]) == ("unknown", None, None)
    assert set(snapshot["fieldTimes"].values()) == {None}


def test_sleeping_car_shows_last_values_from_cache(client, car, simulator):
    deliver_new_records(simulator.sleep(hours=2))

    snapshot = get_snapshot(client, car)

    assert (snapshot["state"], snapshot["source"], snapshot["socPct"]) == ("asleep", "cache", 70)
    assert (snapshot["address"], datetime.fromisoformat(snapshot["lastContactAt"])) == ("Home", START_TIME)


def test_each_tire_has_its_own_time_and_low_flag(client, car, simulator):
    deliver_new_records(simulator.wait(minutes=2).set_tire_pressure("rr", 2.4))

    snapshot = get_snapshot(client, car)

    tire_times = [datetime.fromisoformat(snapshot["fieldTimes"][key]) for key in ("tireFl", "tireRr", "tiresBar")]
    assert (snapshot["lowTires"], tire_times) == (["rr"], [START_TIME, simulator.now, simulator.now])


def test_charging_car_shows_power_and_cable(client, car, simulator):
    deliver_new_records(simulator.charge(minutes=5, kw=7))

    snapshot = get_snapshot(client, car)

    assert (snapshot["state"], snapshot["chargingPowerKw"], snapshot["isPluggedIn"]) == ("charging", 7, True)


def test_withdrawn_consent_hides_values_before_they_are_erased(client, user, car, simulator):
    deliver_new_records(simulator)
    user.has_location_consent = user.has_diagnostics_consent = False
    db.session.commit()

    snapshot = get_snapshot(client, car)

    assert {snapshot[key] for key in ("lat", "address", "town", "swVersion")} | set(snapshot["tiresBar"].values()) == {
        None
    }
