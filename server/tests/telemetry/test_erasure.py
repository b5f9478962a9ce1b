import pytest

from joulebook.accounts.tasks import erase_withdrawn_data
from joulebook.alerts.models import AlertEvent
from joulebook.battery.models import CapacityEstimate
from joulebook.database import db
from joulebook.logbook.state import decode_state
from joulebook.recompute.tasks import process_recompute_requests
from joulebook.telemetry.erasure import erase_consent_category
from joulebook.telemetry.models import CarLogbook, Checkpoint, TelemetryRecord
from joulebook.trips.models import TripPointChunk
from joulebook.trips.points import load_trip_points
from tests.folding import remove_fields
from tests.telemetry.pipeline import deliver_new_records, deliver_records, load_rows, load_sessions, load_trips


@pytest.fixture
def late_record(simulator):
    """A record of the first trip that is held back from a history that ends in an open trip."""
    simulator.set_soc(30).drive(km=1).drive(to=simulator.vehicle.home).park(minutes=6).charge(to_soc=70).park(hours=1)
    records = simulator.set_tire_pressure("fl", 2.1).drive(km=1).take_records()
    late_record = records.pop(10)
    deliver_records(records[:-1], simulator.now)
    deliver_records(records[-1:], simulator.now)
    return late_record


def withdraw_and_give_consent_again(user, category):
    setattr(user, f"has_{category}_consent", False)
    erase_consent_category(user.id, category)
    setattr(user, f"has_{category}_consent", True)
    db.session.commit()


def describe_raw_storage():
    rows = [*load_rows(Checkpoint, Checkpoint.at), *load_rows(CarLogbook, CarLogbook.car_id)]
    states = [decode_state(row.encoded_state) for row in rows]
    return repr([states, [record.signals for record in load_rows(TelemetryRecord, TelemetryRecord.created_at)]])


@pytest.mark.parametrize("is_refolded", [False, True])
def test_location_erasure_leaves_no_coordinate(user, car, simulator, late_record, is_refolded):
    assert "Position(" in describe_raw_storage()

    withdraw_and_give_consent_again(user, "location")
    if is_refolded:
        deliver_records([{**late_record, "data": []}], simulator.now)

    assert "Position(" not in describe_raw_storage()
    assert "'position'" not in describe_raw_storage()
    assert [(trip.start_lat, trip.end_label, load_trip_points(trip)) for trip in load_trips(car)] == [
        (None, None, [])
    ] * 2
    assert [(session.lat, session.label, session.location_type) for session in load_sessions(car)] == [
        (None, None, "home")
    ]
    assert load_rows(TripPointChunk, TripPointChunk.first_index) == []


def test_location_erasure_covers_held_records(user, simulator):
    deliver_new_records(simulator.sleep(hours=9).set_soc(90))

    withdraw_and_give_consent_again(user, "location")

    assert "held_records=[Record(" in describe_raw_storage()
    assert "Position(" not in describe_raw_storage()


def test_session_stays_at_home_after_location_erasure_without_cars_flag(user, car, simulator):
    records = simulator.charge(kwh=1, minutes=10).unplug().take_records()
    deliver_records(remove_fields(records, "LocatedAtHome"), simulator.now)
    withdraw_and_give_consent_again(user, "location")

    deliver_new_records(simulator.drive(km=1))

    assert [session.location_type for session in load_sessions(car)] == ["home"]


def test_session_stays_at_home_when_recompute_runs_before_location_erasure(client, car, simulator):
    records = simulator.charge(kwh=1, minutes=10).unplug().take_records()
    deliver_records(remove_fields(records, "LocatedAtHome"), simulator.now)
    client.patch("/account", json={"consent": {"location": False}})

    for task in (process_recompute_requests, erase_withdrawn_data, process_recompute_requests):
        task()

    assert [(session.lat, session.location_type) for session in load_sessions(car)] == [(None, "home")]


def test_trips_erasure_cannot_be_undone_and_later_trips_are_recorded(user, car, simulator, late_record):
    withdraw_and_give_consent_again(user, "trips")

    deliver_records([late_record], simulator.now)
    deliver_new_records(simulator.park(minutes=6).drive(km=2).park(minutes=6))

    assert [trip.distance_km for trip in load_trips(car)] == pytest.approx([2], abs=0.01)
    assert len(load_sessions(car)) == 1


def test_diagnostics_erasure_removes_tires_versions_estimates_and_their_alerts(user, late_record):
    def count_rows():
        tire_alerts = load_rows(AlertEvent, AlertEvent.at, AlertEvent.type == "low_tire_pressure")
        return len(tire_alerts), len(load_rows(CapacityEstimate, CapacityEstimate.at))

    assert count_rows() == (1, 1)

    withdraw_and_give_consent_again(user, "diagnostics")

    assert count_rows() == (0, 0)
    assert "'tire_fl_bar'" not in describe_raw_storage()
    assert "software_version='" not in describe_raw_storage()
