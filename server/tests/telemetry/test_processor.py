from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.simulator import CarSimulator
from joulebook.database import db
from joulebook.logbook.series import parse_points
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.models import CarLogbook
from joulebook.telemetry.processor import process_due_cars, process_next_batch
from joulebook.telemetry.tasks import process_telemetry
from joulebook.trips.models import TripPointChunk
from joulebook.trips.points import load_trip_outline, load_trip_points
from tests.factories import create_car, create_user
from tests.folding import build_logbook, encode_messages, remove_fields
from tests.telemetry.pipeline import deliver_new_records, deliver_records, load_rows, load_trips


def load_chunks():
    return load_rows(TripPointChunk, TripPointChunk.first_index)


def test_drive_becomes_trip_with_route_energy_and_labels(client, car, simulator):
    deliver_new_records(simulator.drive(to=(48.25, 11.43), wh_per_km=150).park(minutes=6))

    [trip] = client.get("/trips", query_string={"carId": car.id}).json["items"]

    assert (trip["startAddr"], trip["endAddr"]) == ("Home", "Dachau")
    assert trip["whPerKm"] == pytest.approx(150, rel=0.1)
    assert len(trip["outline"]) == 24


def test_silent_car_gets_its_timeout(car, simulator, clock):
    deliver_new_records(simulator.drive(km=3).park())

    clock.advance_time(minutes=5, seconds=1)
    process_due_cars()

    assert load_trips(car)[0].end_at is not None


def test_open_trip_appends_chunks_and_finished_trip_is_one_row(car, simulator):
    records = simulator.drive(km=6).records
    for record in records:
        deliver_records([record], simulator.now)
    open_points, open_chunk_count = load_trip_points(load_trips(car)[0]), len(load_chunks())
    expected_points = parse_points(build_logbook(simulator).trips[0].points.rows)

    deliver_new_records(simulator.park(minutes=6))

    [trip] = load_trips(car)
    assert 0 < open_chunk_count < len(open_points) / 2
    assert open_points == expected_points == load_trip_points(trip)[: len(open_points)]
    expected_start = {"lat": open_points[0].lat, "lon": open_points[0].lon, "is_after_gap": False}
    assert (load_chunks(), load_trip_outline(trip)[0]) == ([], expected_start)


def test_short_move_is_listed_while_open_and_removed_at_its_end(car, simulator):
    deliver_new_records(simulator.drive(km=0.1))
    open_trip_count = len(load_trips(car))

    deliver_new_records(simulator.park(minutes=6))

    assert (open_trip_count, load_trips(car)) == (1, [])


def test_backlog_does_not_time_trip_out_between_batches(car, simulator, clock):
    records = simulator.drive(km=5).records
    clock.advance_time(hours=5)

    ingest_messages(encode_messages(records[:20]))
    while process_next_batch(timeout_delay=timedelta(seconds=5)):
        pass

    assert load_trips(car)[0].end_at is None


def test_run_leaves_car_that_was_processed_since_its_start_to_the_next_run(car, simulator, clock):
    records = simulator.drive(km=5).park(minutes=6).set_outside_temp(20).records
    run_started_at, clock.now = simulator.now, simulator.now + timedelta(seconds=1)
    ingest_messages(encode_messages(records[:20]))
    process_telemetry()
    ingest_messages(encode_messages(records[20:]))

    process_telemetry(run_started_at)
    is_open_after_earlier_run = load_trips(car)[0].end_at is None
    process_telemetry()

    assert (is_open_after_earlier_run, load_trips(car)[0].end_at is None) == (True, False)


def test_failing_car_does_not_hold_up_others_and_loses_nothing(user, clock, caplog):
    broken_car, healthy_car = create_car(user), create_car(user)
    simulators = [CarSimulator(vin=car.vin).drive(km=3).park(minutes=6) for car in (broken_car, healthy_car)]
    clock.now = simulators[0].now
    ingest_messages(encode_messages(simulators[0].records + simulators[1].records))
    set_state = update(CarLogbook).where(CarLogbook.car_id == broken_car.id).values
    db.session.execute(set_state(encoded_state=b"corrupt"))
    db.session.commit()

    process_due_cars()
    trip_counts = [len(load_trips(car)) for car in (broken_car, healthy_car)]
    db.session.execute(set_state(encoded_state=None))
    clock.advance_time(minutes=1)
    process_due_cars()

    assert (trip_counts, len(load_trips(broken_car))) == ([0, 1], 1)
    assert str(broken_car.id) in caplog.text


def test_concurrent_workers_give_result_of_one(app, car, simulator, clock):
    payloads = encode_messages(simulator.drive(km=3).park(minutes=6).drive(km=2).park(minutes=6).records)
    clock.now = simulator.now

    def run_worker(worker_index):
        with app.app_context():
            for payload in payloads[worker_index::3]:
                ingest_messages([payload])
                process_due_cars()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_worker, range(3)))
    process_due_cars()

    assert [trip.distance_km for trip in load_trips(car)] == pytest.approx([3, 2], abs=0.01)


def test_trim_and_name_update_car(car, simulator):
    deliver_new_records(simulator.send_values({"Trim": "50", "VehicleName": "Comet"}))

    assert (car.name, car.trim, car.nominal_capacity_kwh) == ("Comet", "50", 60.2)


def test_trip_without_location_consent_keeps_only_distance_and_energy(app):
    car = create_car(create_user(has_location_consent=False))

    deliver_new_records(CarSimulator(vin=car.vin).drive(km=4).park(minutes=6))

    [trip] = load_trips(car)
    assert (trip.distance_km, trip.energy_kwh > 0) == (pytest.approx(4, abs=0.01), True)
    assert (trip.start_lat, trip.end_label, trip.max_speed_kmh, load_trip_points(trip)) == (None, None, None, [])


def test_trip_driven_without_consent_does_not_appear_after_consent_and_refold(app):
    user = create_user(has_trips_consent=False)
    car = create_car(user)
    simulator = CarSimulator(vin=car.vin).drive(km=4).park(minutes=6)
    records = simulator.take_records()
    late_record = records.pop(5)
    deliver_records(records, simulator.now)

    user.has_trips_consent = True
    deliver_new_records(simulator.drive(km=2).park(minutes=6))
    deliver_records([late_record], simulator.now)

    assert [trip.distance_km for trip in load_trips(car)] == pytest.approx([2], abs=0.01)


def test_trip_in_records_held_without_consent_does_not_appear_after_consent(app):
    user = create_user(has_trips_consent=False)
    car = create_car(user)
    simulator = CarSimulator(vin=car.vin).sleep(hours=9).set_soc(40).drive(km=0.25).park()
    records = simulator.take_records()
    deliver_records(records[:2] + remove_fields(records[2:], "Soc"), simulator.now)

    user.has_trips_consent = True
    deliver_new_records(simulator.park(minutes=6))

    assert load_trips(car) == []
