from datetime import timedelta
from decimal import Decimal
from random import Random

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from dev.simulator import CarSimulator
from dev.simulator.batches import get_created_at
from joulebook.cars.snapshots import build_snapshot
from joulebook.database import db
from joulebook.telemetry.models import TelemetryRecord
from joulebook.telemetry.retention import purge_expired_records
from joulebook.trips.points import load_trip_points
from tests.factories import START_TIME, create_car
from tests.folding import remove_fields
from tests.telemetry.pipeline import deliver_new_records, deliver_records, load_rows, load_sessions, load_trips

STEPS = {
    "drive": lambda simulator: simulator.drive(km=1.5),
    "drive_with_outage": lambda simulator: simulator.drive(km=3, outage_seconds=90),
    "short_move": lambda simulator: simulator.drive(km=0.1).park(minutes=6),
    "short_stop": lambda simulator: simulator.park(minutes=3),
    "long_stop": lambda simulator: simulator.park(minutes=45),
    "silence": lambda simulator: simulator.sleep(minutes=70),
    "unrecorded_drive": lambda simulator: simulator.disconnect().drive(km=4).park(minutes=20).reconnect(),
    "offline_charge": lambda simulator: (
        simulator.drive(km=1).disconnect().charge(minutes=3, is_dc=True).drive(km=2).reconnect().drive(km=1)
    ),
    "false_soc": lambda simulator: simulator.wait(seconds=30).send_values({"Soc": 0}).wait(seconds=30).wake(),
    "soc_fall_in_silence": lambda simulator: simulator.sleep(minutes=20).set_soc(12).wait(minutes=2),
    "charge": lambda simulator: simulator.charge(minutes=6),
    "fast_charge": lambda simulator: simulator.park().unplug().charge(minutes=4, is_dc=True).unplug(),
    "interruption": lambda simulator: simulator.charge(minutes=3).interrupt_charge().wait(minutes=40),
    "no_power": lambda simulator: simulator.plug_in(has_power=False).wait(minutes=40),
}


def describe_logbook(car, now):
    def get_columns(row):
        names = set(row.__table__.columns.keys()) - {"id", "car_id", "encoded_points", "encoded_outline"}
        return {name: getattr(row, name) for name in names}

    return {
        "trips": [(get_columns(trip), load_trip_points(trip)) for trip in load_trips(car)],
        "sessions": [get_columns(session) for session in load_sessions(car)],
        "snapshot": build_snapshot(car, now).model_dump(exclude={"car_id"}),
    }


def split_records(records, first_at, last_at):
    """Return the records outside of the period, and those within it."""
    within = [record for record in records if first_at < get_created_at(record) <= last_at]
    return [record for record in records if record not in within], within


@settings(max_examples=12, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    step_names=st.lists(st.sampled_from(sorted(STEPS)), min_size=2, max_size=6),
    max_delay_minutes=st.sampled_from([0, 2, 30, 7 * 24 * 60]),
    seed=st.integers(0, 10_000),
)
@example(
    step_names=["interruption", "unrecorded_drive", "fast_charge", "short_move", "charge"],
    max_delay_minutes=60,
    seed=39036,
)
@example(step_names=["false_soc", "offline_charge", "soc_fall_in_silence", "false_soc"], max_delay_minutes=2, seed=1)
def test_any_order_batching_and_duplication_give_same_logbook(user, clock, step_names, max_delay_minutes, seed):
    random = Random(seed)
    ordered_car, shuffled_car = create_car(user), create_car(user)
    simulator = CarSimulator(vin=ordered_car.vin, soc_pct=20, seed=seed, has_noise=True, loss_rate=0.05)
    for step_name in step_names:
        STEPS[step_name](simulator)
    records = [{**record, "vin": shuffled_car.vin} for record in simulator.records]
    arrivals = [
        (get_created_at(record) + timedelta(minutes=random.random() * max_delay_minutes), record)
        for record in records + random.sample(records, len(records) // 4)
    ]
    arrivals.sort(key=lambda arrival: arrival[0])
    clock.now = START_TIME

    while arrivals:
        batch_size = random.randint(1, 25)
        batch, arrivals = arrivals[:batch_size], arrivals[batch_size:]
        deliver_records([record for _, record in batch], batch[-1][0])
    deliver_records(simulator.records, simulator.now)

    assert describe_logbook(shuffled_car, clock.now) == describe_logbook(ordered_car, clock.now)


def test_late_correction_removes_charge_that_false_soc_gave(car, simulator):
    records = simulator.sleep(hours=9).send_values({"Soc": 100}).wait(seconds=30).wake().records
    deliver_records(records[:-1], simulator.sleep(hours=1).now)
    session_count = len(load_sessions(car))

    deliver_records(records[-1:], simulator.now)

    assert (session_count, load_sessions(car)) == (1, [])


def test_refold_that_ends_with_soc_jump_keeps_id_and_cost_of_unrecorded_session(client, car, simulator):
    records = simulator.drive(km=2).park(hours=9).set_soc(95).records
    late_record = records.pop(10)
    deliver_records(records, simulator.sleep(hours=1).now)
    [session_id] = [session.id for session in load_sessions(car)]
    client.put(f"/charges/{session_id}/cost", json={"totalAmount": 7, "currency": "EUR"})

    deliver_records([late_record], simulator.now)

    assert [(session.id, session.cost_amount) for session in load_sessions(car)] == [(session_id, 7)]


def test_unrecorded_charge_is_not_at_home_once_odometer_shows_drive(car, simulator):
    deliver_new_records(simulator)
    records = simulator.sleep(hours=9).set_soc(90).wait(minutes=1).set_soc(89.9).take_records()
    deliver_records(remove_fields(records, "Odometer", "Location", "LocatedAtHome"), simulator.now)

    deliver_new_records(simulator.send_values({"Odometer": 12_500}))

    assert [session.location_type for session in load_sessions(car)] == ["other"]


def test_revised_trip_keeps_id_tags_and_note(car, simulator):
    records = simulator.drive(km=6).park(minutes=6).records
    deliver_records(records[:20], simulator.now + timedelta(hours=3))
    [trip] = load_trips(car)
    trip_id, trip.tags, trip.note = trip.id, ["work"], "Client visit"
    db.session.commit()

    deliver_records(records[20:], simulator.now)

    [trip] = load_trips(car)
    assert (trip.id, trip.tags, trip.note) == (trip_id, ["work"], "Client visit")
    assert (trip.distance_km, trip.has_gaps) == (pytest.approx(6, abs=0.01), False)


def test_recorded_trip_replaces_unrecorded_one_under_its_id(car, simulator):
    simulator.drive(km=6).park(hours=1)
    records, late_records = split_records(simulator.records, START_TIME, simulator.now)
    deliver_records(records + simulator.wake().records[-1:], simulator.now)
    [unrecorded_id] = [trip.id for trip in load_trips(car) if trip.is_unrecorded]

    deliver_records(late_records, simulator.now)

    assert [(trip.id, trip.is_unrecorded) for trip in load_trips(car)] == [(unrecorded_id, False)]


def deliver_trip_in_two_parts(simulator, *, is_finished=True):
    """Return the undelivered records of the short move that joins the two parts."""
    first_stop_at = simulator.drive(km=3).park(minutes=3).now
    second_stop_at = simulator.drive(km=0.1).park(minutes=3).now
    simulator.drive(km=2)
    if is_finished:
        simulator.park(minutes=6)
    records, late_records = split_records(
        simulator.take_records(), first_stop_at - timedelta(seconds=1), second_stop_at - timedelta(seconds=1)
    )
    deliver_records(records, simulator.now)
    return late_records


def test_merged_trips_keep_tags_and_notes_of_both(car, simulator):
    late_records = deliver_trip_in_two_parts(simulator)
    for trip, name in zip(load_trips(car), ["first", "second"], strict=True):
        trip.tags, trip.note = [name], name
    db.session.commit()

    deliver_records(late_records, simulator.now)

    assert [(trip.tags, trip.note) for trip in load_trips(car)] == [(["first", "second"], "first\nsecond")]


def test_deleted_trip_stays_deleted_and_gets_no_route_back(client, car, simulator):
    records = simulator.drive(km=3).park(minutes=6).records
    late_record = records.pop(10)
    deliver_records(records, simulator.now)
    [trip] = load_trips(car)
    client.delete(f"/trips/{trip.id}")

    deliver_records([late_record], simulator.now)

    assert load_trips(car) == []
    assert (trip.start_lat, load_trip_points(trip)) == (None, [])


@pytest.mark.parametrize("deleted_index", [0, 1])
def test_merge_with_deleted_trip_keeps_other_trip_and_restores_no_coordinate(client, car, simulator, deleted_index):
    late_records = deliver_trip_in_two_parts(simulator)
    trips = list(load_trips(car))
    deleted_trip = trips.pop(deleted_index)
    kept_id, deleted_times = trips[0].id, {point.at for point in load_trip_points(deleted_trip)}
    client.delete(f"/trips/{deleted_trip.id}")

    for records in (late_records[:-1], late_records[-1:]):
        deliver_records(records, simulator.now)

    [trip] = load_trips(car)
    assert (trip.id, trip.has_gaps, (trip.start_lat, trip.end_lat)[deleted_index]) == (kept_id, True, None)
    assert load_trip_points(trip)
    assert deleted_times.isdisjoint(point.at for point in load_trip_points(trip))


def test_merge_with_trip_deleted_while_open_does_not_affect_next_trip(client, car, simulator):
    late_records = deliver_trip_in_two_parts(simulator, is_finished=False)
    client.delete(f"/trips/{load_trips(car)[1].id}")
    deliver_records(late_records, simulator.now)
    deliver_new_records(simulator.drive(km=1).park(minutes=6))

    deliver_new_records(simulator.drive(km=1).park(minutes=6))

    assert [(trip.has_gaps, trip.end_lat is None) for trip in load_trips(car)] == [(True, True), (False, False)]


def test_revised_session_keeps_id_and_edited_rate(car, simulator):
    records = simulator.charge(kwh=10, minutes=60).wait(minutes=3).records
    deliver_records(records[:-20], simulator.now)
    [session] = load_sessions(car)
    session_id, session.override_rate, session.override_currency = session.id, Decimal("0.5"), "EUR"
    db.session.commit()

    deliver_records(records[:-21:-1], simulator.now)
    deliver_records(simulator.sleep(hours=1).wake().records[-1:], simulator.now)

    assert [(session.id, session.cost_amount) for session in load_sessions(car)] == [(session_id, 5)]


def test_record_six_days_late_is_folded_in_after_purge(car, simulator):
    deliver_new_records(simulator.drive(km=2).park(hours=48))
    records = simulator.drive(km=3, speed_kmh=50).park(hours=6 * 24).take_records()
    deliver_records(records[:10] + records[30:], simulator.now)
    purge_expired_records()
    had_gaps = [trip.has_gaps for trip in load_trips(car)]

    deliver_records(records[10:30], simulator.now)

    assert (had_gaps, [trip.has_gaps for trip in load_trips(car)]) == ([False, True], [False, False])


def test_purge_deletes_expired_records_and_drops_older_arrivals(car, simulator):
    records = simulator.drive(km=2).park(hours=8 * 24).records
    late_record = records.pop(10)
    deliver_records(records, simulator.now)

    purge_expired_records()

    assert len(load_rows(TelemetryRecord, TelemetryRecord.created_at)) <= 1
    assert deliver_records([late_record], simulator.now) == {"expired": 1}
    assert [trip.distance_km for trip in load_trips(car)] == pytest.approx([2], abs=0.01)
