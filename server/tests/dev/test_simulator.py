from datetime import datetime, timedelta
from itertools import pairwise

import pytest

from dev.simulator import DEFAULT_HOME, DEFAULT_START_AT, PROFILES, CarSimulator


def get_values(car, field):
    items = (item for record in car.records for item in record["data"])
    return [next(iter(item["value"].values())) for item in items if item["key"] == field]


def get_intervals(car):
    times = [datetime.fromisoformat(record["createdAt"]) for record in car.records]
    return [(later - earlier).total_seconds() for earlier, later in pairwise(times)]


def get_charge_states(car):
    states = [value.removeprefix("DetailedChargeState") for value in get_values(car, "DetailedChargeState")]
    return [state for previous_state, state in pairwise([None, *states]) if state != previous_state]


def test_odometer_reports_driven_distance_in_miles():
    car = CarSimulator().drive(km=16.09344).park(minutes=1)

    odometer_miles = get_values(car, "Odometer")

    assert odometer_miles[-1] - odometer_miles[0] == pytest.approx(10)


def test_record_holds_only_changed_fields():
    car = CarSimulator().unlock()

    assert car.records[-1]["data"] == [{"key": "Locked", "value": {"booleanValue": False}}]


def test_parked_car_reports_invalid_gear():
    car = CarSimulator().drive(km=1).park(minutes=2)

    assert car.records[-1]["data"].count({"key": "Gear", "value": {"invalid": True}}) == 1


def test_timestamps_strictly_increase():
    car = CarSimulator().unlock().lock().drive(km=2).charge(to_soc=72).drive(km=1).park(hours=2).wake()

    assert min(get_intervals(car)) > 0


def test_same_seed_gives_same_records():
    first, second = (CarSimulator(seed=4, has_noise=True, loss_rate=0.1).drive(km=5) for _ in range(2))

    assert first.records == second.records


def test_record_loss_does_not_change_true_values():
    complete, lossy = (CarSimulator(loss_rate=loss_rate).drive(km=20).park() for loss_rate in (0, 0.2))

    assert len(lossy.records) < len(complete.records)
    assert lossy.true_trips == complete.true_trips


def test_outage_leaves_gap_of_given_length():
    car = CarSimulator().drive(km=12, outage_seconds=90)

    assert max(get_intervals(car)) == 90


def test_round_trip_ends_at_destination():
    car = CarSimulator().drive(km=12, to=DEFAULT_HOME)

    assert car.vehicle.position == pytest.approx(DEFAULT_HOME)


def test_short_stop_is_part_of_one_true_trip():
    car = CarSimulator().drive(km=3).park(minutes=4).drive(km=2).park(minutes=6).drive(km=1)

    assert [trip.distance_km for trip in car.true_trips] == pytest.approx([5, 1])


def test_drive_beyond_range_is_refused():
    with pytest.raises(ValueError, match="battery is empty"):
        CarSimulator(soc_pct=2).drive(km=100)


def test_manual_unplug_follows_real_state_sequence():
    car = CarSimulator().charge(minutes=5).unplug()

    expected_states = ["Disconnected", "NoPower", "Stopped", "Starting", "Charging", "Stopped", "Disconnected"]
    assert get_charge_states(car) == expected_states


def test_even_charge_bills_given_energy_in_given_time():
    start_at = DEFAULT_START_AT + timedelta(hours=1)

    car = CarSimulator().plug_in().park(until=start_at).charge(kwh=10, minutes=120)

    [session] = car.true_sessions
    assert (session.start_at, session.end_at) == (start_at, start_at + timedelta(hours=2))
    assert get_values(car, "ACChargingEnergyIn")[-1] == pytest.approx(10)


def test_plug_in_resets_energy_counters():
    car = CarSimulator().charge(to_soc=75).unplug().plug_in()

    assert get_values(car, "DCChargingEnergyIn")[-2:] == [pytest.approx(78.5 * 0.05), 0]


def test_running_charge_continues_while_parked():
    car = CarSimulator(soc_pct=50).charge(to_soc=80, minutes=10).park(hours=8)

    assert car.vehicle.soc_pct == pytest.approx(80)
    assert get_charge_states(car)[-1] == "Complete"


@pytest.mark.parametrize("model", PROFILES)
def test_dc_power_tapers(model):
    car = CarSimulator(model, soc_pct=10).charge(to_soc=90, is_dc=True)

    power_kw = [kw for kw in get_values(car, "DCChargingPower") if kw > 0]

    assert power_kw[-1] < max(power_kw) / 4
