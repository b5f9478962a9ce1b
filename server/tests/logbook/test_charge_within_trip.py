import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.simulator import CarSimulator
from dev.simulator.telemetry import KM_PER_MILE
from joulebook.logbook.fold import apply_records
from joulebook.logbook.signals import Record, Signals
from tests.folding import build_logbook


def charge_offline(simulator, *, km=0.3):
    """Charge to 60% and drive km while no record arrives. The car stays in D."""
    return simulator.disconnect().charge(to_soc=60, is_dc=True).drive(km=km).reconnect()


def test_offline_charge_is_unrecorded_session():
    simulator = charge_offline(CarSimulator(soc_pct=20).drive(km=10)).drive(km=5).park(minutes=6)

    [session] = build_logbook(simulator).sessions

    assert session.is_unrecorded
    assert (session.start_soc, session.end_soc) == pytest.approx(
        (simulator.true_sessions[0].start_soc_pct, 60), abs=0.2
    )


@pytest.mark.parametrize("late_fields", [(), ("Soc",), ("Odometer",), ("Soc", "Odometer", "Gear")])
def test_offline_charge_splits_trip_into_two_with_known_energy(late_fields):
    simulator = charge_offline(CarSimulator(soc_pct=20, capacity_kwh=75).drive(km=10))
    first_record = simulator.records[-1]
    first_record["data"] = [item for item in first_record["data"] if item["key"] not in late_fields]

    trips = build_logbook(simulator.drive(km=5).park(minutes=6)).trips

    expected_energies_kwh = [trip.energy_kwh for trip in simulator.true_trips]
    assert [(trip.start_soc - trip.end_soc) * 0.75 for trip in trips] == pytest.approx(expected_energies_kwh, abs=0.15)


def test_distance_driven_offline_around_charge_is_unrecorded_trip():
    simulator = charge_offline(CarSimulator(soc_pct=20).drive(km=10), km=8).drive(km=5).park(minutes=6)

    trips = build_logbook(simulator).trips

    assert [trip.distance_km for trip in trips] == pytest.approx([10, 8, 5], abs=0.1)
    assert [trip.is_unrecorded for trip in trips] == [False, True, False]


def test_two_offline_charges_with_drive_between_are_two_sessions():
    simulator = charge_offline(CarSimulator(soc_pct=20).drive(km=3)).drive(km=2)
    simulator.disconnect().charge(to_soc=68, is_dc=True).drive(km=0.3).reconnect()

    sessions = build_logbook(simulator.drive(km=2)).sessions

    assert [session.end_soc for session in sessions] == pytest.approx([60, 68], abs=0.2)


def test_charge_that_began_offline_loses_no_soc():
    simulator = CarSimulator(soc_pct=20).drive(km=10).disconnect().charge(to_soc=80, minutes=8, is_dc=True).reconnect()

    fold = build_logbook(simulator.charge(to_soc=80).wait(minutes=3))

    [trip], [unrecorded, recorded] = fold.trips, fold.sessions
    assert (unrecorded.start_soc, unrecorded.end_soc, recorded.end_soc) == (trip.end_soc, recorded.start_soc, 80)


def test_offline_charge_within_short_stop_splits_trip():
    simulator = CarSimulator(soc_pct=20).drive(km=10).park().disconnect().charge(minutes=3, is_dc=True).unplug()

    fold = build_logbook(simulator.reconnect().drive(km=5).park(minutes=6))

    assert (len(fold.sessions), [trip.end_soc < trip.start_soc for trip in fold.trips]) == (1, [True, True])


@pytest.mark.parametrize(("start_soc", "km", "without"), [(52, 1, ["DCChargingEnergyIn"]), (48, 25, [])])
def test_small_offline_charge_is_shown_by_short_distance_or_by_counter(start_soc, km, without):
    simulator = charge_offline(CarSimulator(soc_pct=start_soc).drive(km=3), km=km).drive(km=2).park(minutes=6)

    assert [session.is_unrecorded for session in build_logbook(simulator, without=without).sessions] == [True]


def test_rise_that_descent_can_regenerate_is_no_session():
    simulator = CarSimulator(soc_pct=50).drive(km=3).disconnect().drive(km=25, wh_per_km=-250).reconnect()

    fold = build_logbook(simulator.drive(km=2).park(minutes=6))

    [trip] = fold.trips
    assert (fold.sessions, trip.distance_km, trip.end_soc) == ([], pytest.approx(30, abs=0.01), None)


def test_false_reading_after_outage_does_not_split_trip():
    simulator = CarSimulator(soc_pct=50).drive(km=3).sleep(minutes=20).send_values({"Soc": 90})

    fold = build_logbook(simulator.drive(km=2).park(minutes=6))

    assert (fold.sessions, len(fold.trips)) == ([], 1)


@given(km=st.floats(0.1, 20), loss_rate=st.sampled_from([0, 0.05, 0.3]), seed=st.integers(0, 1000))
def test_offline_charge_loses_no_distance(km, loss_rate, seed):
    simulator = CarSimulator(soc_pct=20, seed=seed, has_noise=True, loss_rate=loss_rate).drive(km=3)
    charge_offline(simulator, km=km).drive(km=3).park(minutes=12)

    trips = build_logbook(simulator.sleep(hours=2)).trips

    readings = [item for record in simulator.records for item in record["data"] if item["key"] == "Odometer"]
    advance_km = (readings[-1]["value"]["doubleValue"] - readings[0]["value"]["doubleValue"]) * KM_PER_MILE
    assert sum(trip.distance_km for trip in trips) == pytest.approx(advance_km, abs=0.01)


def test_records_after_silence_wait_only_for_first_soc_when_it_is_no_jump():
    fold = build_logbook(CarSimulator(soc_pct=70).drive(km=2))
    at = fold.state.clock + 180

    apply_records(fold, [Record(at, Signals(speed_kmh=30)), Record(at + 5, Signals(soc_pct=69))])

    assert fold.state.last_record_at == at + 5
