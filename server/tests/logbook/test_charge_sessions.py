import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.simulator import CarSimulator
from joulebook.logbook.drafts import EnergyCounter, Place
from joulebook.logbook.series import parse_energy_intervals, parse_samples
from tests.folding import build_logbook, build_logbook_after_silence

COUNTER_FIELDS = ["ACChargingEnergyIn", "DCChargingEnergyIn"]


def get_statuses(simulator, **options):
    return [session.status for session in build_logbook(simulator, **options).sessions]


def test_ac_session_bills_grid_energy_and_keeps_battery_energy():
    simulator = CarSimulator(soc_pct=50).charge(kwh=10, minutes=120).wait(minutes=3)

    [session] = build_logbook(simulator).sessions

    assert (session.status, session.is_dc, session.is_energy_estimated) == ("completed", False, False)
    assert (session.energy_added_kwh, session.max_kw) == pytest.approx((10, 5), abs=0.01)
    assert 8 < session.battery_energy_kwh < 10
    assert session.end_at - session.start_at == pytest.approx(7200, abs=2)


def test_dc_session_bills_battery_energy():
    simulator = CarSimulator(soc_pct=20, capacity_kwh=75).charge(to_soc=60, is_dc=True).wait(minutes=3)

    [session] = build_logbook(simulator).sessions

    assert session.is_dc
    assert session.energy_added_kwh == session.battery_energy_kwh == pytest.approx(30, abs=0.1)


@pytest.mark.parametrize(("is_dc", "is_scheduled"), [(True, False), (False, False), (False, True)])
def test_lost_change_to_charging_loses_no_energy(is_dc, is_scheduled):
    simulator = CarSimulator(soc_pct=20, has_noise=True)
    if is_scheduled:
        simulator.schedule_charge().wait(minutes=3)
    records = simulator.charge(to_soc=60, is_dc=is_dc).wait(minutes=3).records
    start_record = next(record for record in records if "DetailedChargeStateCharging" in str(record))
    [expected] = build_logbook(simulator).sessions

    [session] = build_logbook(simulator, lost_records=[start_record]).sessions

    assert session.energy_added_kwh == expected.energy_added_kwh
    assert session.start_soc == pytest.approx(expected.start_soc, abs=0.5)


def test_preheating_before_charge_is_not_billed_to_session():
    simulator = CarSimulator().schedule_charge().wait(minutes=3)
    simulator.send_values({"ACChargingPower": 5, "ACChargingEnergyIn": 0.4}).wait(minutes=1)
    simulator.send_values({"DetailedChargeState": "DetailedChargeStateCharging"}).wait(minutes=1)
    simulator.send_values({"ACChargingEnergyIn": 0.5})

    [session] = build_logbook(simulator).sessions

    assert session.energy_added_kwh == pytest.approx(0.1)


def test_energy_of_charge_resumed_offline_is_spread_over_pause():
    simulator = CarSimulator(soc_pct=30).charge(minutes=10).schedule_charge().wait(minutes=3).disconnect()
    reconnected_at = simulator.wait(hours=4).charge(to_soc=80).reconnect().now
    [session] = build_logbook(simulator.sleep(minutes=2)).sessions

    last_interval = parse_energy_intervals(session.samples.rows, "ac_counter")[-1]

    assert last_interval.end_at == reconnected_at
    assert last_interval.energy_kwh == pytest.approx(session.energy_added_kwh - 11 / 6, abs=0.05)


def test_manual_unplug_completes_session():
    assert get_statuses(CarSimulator().charge(minutes=10).unplug().wait(minutes=5)) == ["completed"]


def test_driving_completes_session_whose_end_was_lost():
    simulator = CarSimulator().charge(minutes=10).send_values({"Gear": "ShiftStateD"})

    fold = build_logbook(simulator)

    assert [session.status for session in fold.sessions] == ["completed"]
    assert (fold.state.signals.charge_state, fold.state.signals.power_kw) == ("Disconnected", 0)


@pytest.mark.parametrize(("seconds", "expected"), [(50, "active"), (61, "interrupted")])
def test_stop_below_limit_is_interruption_after_60_seconds(seconds, expected):
    assert get_statuses(CarSimulator().charge(minutes=10).interrupt_charge().wait(seconds=seconds)) == [expected]


def test_stop_within_one_point_of_limit_completes_session():
    simulator = CarSimulator(soc_pct=79).charge(to_soc=80, minutes=2).interrupt_charge()

    assert get_statuses(simulator) == ["completed"]


def test_scheduled_pause_is_not_interruption():
    assert get_statuses(CarSimulator().charge(minutes=10).schedule_charge().wait(hours=2)) == ["active"]


def test_resumed_charge_is_one_session_with_no_energy_in_pause():
    simulator = CarSimulator(soc_pct=30).charge(minutes=30, kw=6).interrupt_charge()
    pause_start = simulator.now
    pause_end = simulator.wait(hours=1).now

    [session] = build_logbook(simulator.charge(minutes=30, kw=6).complete_charge().wait(minutes=3)).sessions

    intervals = parse_energy_intervals(session.samples.rows, "ac_counter")
    assert session.energy_added_kwh == pytest.approx(6, abs=0.02)
    assert all(interval.end_at <= pause_start or interval.start_at >= pause_end for interval in intervals)


def test_top_up_after_completion_is_new_session():
    simulator = CarSimulator(soc_pct=50).charge(kwh=5, minutes=60).wait(hours=3).charge(kwh=2, minutes=20)

    sessions = build_logbook(simulator.wait(minutes=3)).sessions

    assert [session.energy_added_kwh for session in sessions] == pytest.approx([5, 2], abs=0.02)


@pytest.mark.parametrize(("minutes", "expected"), [(4, []), (6, ["no_power"])])
def test_cable_without_power_is_session_after_five_minutes(minutes, expected):
    assert get_statuses(CarSimulator().plug_in(has_power=False).wait(minutes=minutes)) == expected


def test_charging_at_zero_kw_becomes_no_power():
    simulator = CarSimulator().plug_in().send_values({"DetailedChargeState": "DetailedChargeStateCharging"})

    assert get_statuses(simulator.wait(minutes=6)) == ["no_power"]


def test_no_power_session_starts_again_when_power_arrives():
    simulator = CarSimulator().plug_in(has_power=False).wait(hours=1)
    power_at = simulator.now.timestamp()

    [session] = build_logbook(simulator.charge(minutes=10)).sessions

    assert (session.status, session.start_at) == ("active", pytest.approx(power_at, abs=2))


def test_start_soc_from_before_silence_is_replaced_by_waking_reading():
    simulator = CarSimulator(soc_pct=50).plug_in().sleep(hours=9)
    wake_index = len(simulator.records)
    simulator.send_values({"DetailedChargeState": "DetailedChargeStateCharging", "ACChargingPower": 7.0})
    wake_record = simulator.records[wake_index]
    wake_record["data"] = [item for item in wake_record["data"] if item["key"] != "Soc"]

    [session] = build_logbook(simulator.set_soc(44).wait(minutes=2)).sessions

    assert session.start_soc == 44


def test_silence_marks_gap_and_does_not_end_session():
    simulator = CarSimulator(soc_pct=30).charge(minutes=10, kw=6).disconnect().wait(minutes=50).reconnect()

    [session] = build_logbook(simulator.sleep(minutes=2)).sessions

    assert (session.status, session.has_gaps) == ("active", True)
    assert session.energy_added_kwh == pytest.approx(6, abs=0.1)
    assert sum(sample.is_after_gap for sample in parse_samples(session.samples.rows)) == 1


@pytest.mark.parametrize("values", [{"Soc": 40}, {"DCChargingPower": 100, "DCChargingEnergyIn": 30}])
def test_silent_session_ends_at_last_record_when_car_was_evidently_unplugged(values):
    simulator = CarSimulator(soc_pct=50).charge(minutes=60)
    [expected] = build_logbook(simulator).sessions
    last_record_at = simulator.now.timestamp()

    session = build_logbook_after_silence(simulator, values).sessions[0]

    assert (session.status, session.end_at, session.is_dc) == ("completed", last_record_at, False)
    assert (session.energy_added_kwh, session.end_soc) == (expected.energy_added_kwh, expected.end_soc)


def test_rest_of_silent_charge_is_unrecorded_when_counters_were_reset():
    simulator = CarSimulator(soc_pct=20).charge(minutes=120)
    last_soc = pytest.approx(simulator.vehicle.soc_pct)

    fold = build_logbook_after_silence(simulator, {"Soc": 80, "ACChargingEnergyIn": 0, "DCChargingEnergyIn": 0})

    assert [(session.end_soc, session.is_unrecorded) for session in fold.sessions] == [(last_soc, False), (80, True)]


def test_unrecorded_charge_has_no_place_when_odometer_then_shows_drive():
    [session] = build_logbook_after_silence(CarSimulator(soc_pct=50), {"Soc": 80}, {"Odometer": 12_500}).sessions

    assert session.place == Place()


def test_dc_power_left_over_from_unplugged_session_does_not_make_next_session_dc():
    simulator = CarSimulator(soc_pct=20).charge(minutes=5, is_dc=True)
    next_values = {"DetailedChargeState": "DetailedChargeStateCharging", "ACChargingPower": 11}

    fold = build_logbook_after_silence(
        simulator, {"DetailedChargeState": "DetailedChargeStateDisconnected"}, next_values
    )

    assert [session.is_dc for session in fold.sessions] == [True, False]


def test_counter_increase_long_after_end_does_not_count():
    simulator = CarSimulator(soc_pct=50).charge(kwh=10, minutes=120).wait(minutes=10)

    [session] = build_logbook(simulator.send_values({"ACChargingEnergyIn": 11.0})).sessions

    assert session.energy_added_kwh == pytest.approx(10, abs=0.01)


def test_power_integral_replaces_missing_counter():
    simulator = CarSimulator(soc_pct=50).charge(kwh=10, minutes=120).wait(minutes=3)

    [session] = build_logbook(simulator, without=COUNTER_FIELDS).sessions

    assert (session.energy_added_kwh, session.is_energy_estimated) == (pytest.approx(10, abs=0.05), True)
    assert session.battery_energy_kwh is None


@pytest.mark.parametrize(
    ("readings", "expected_kwh"), [([12, 15], 5), ([12, 0.5, 3], 5), ([12, 11, 11.5, 13], 3), ([None, 11], 1)]
)
def test_counter_sums_increases_across_resets_and_small_falls(readings, expected_kwh):
    counter = EnergyCounter(max_reading_kwh=10)

    for reading in readings:
        counter.add_reading(reading)

    assert counter.total_kwh == pytest.approx(expected_kwh)


@pytest.mark.parametrize(("soc_pct", "expected"), [(54.9, []), (70, [(50, 70, True)])])
def test_soc_rise_of_five_points_is_unrecorded_charge(soc_pct, expected):
    sessions = build_logbook(CarSimulator(soc_pct=50).sleep(hours=9).set_soc(soc_pct).sleep(minutes=2)).sessions

    assert [(session.start_soc, session.end_soc, session.is_unrecorded) for session in sessions] == expected


def test_gradual_unrecorded_rise_is_one_session():
    simulator = CarSimulator(soc_pct=50)
    for soc_pct in range(52, 72, 2):
        simulator.wait(minutes=4).set_soc(soc_pct)

    sessions = build_logbook(simulator.wait(minutes=1)).sessions

    assert [(session.start_soc, session.end_soc) for session in sessions] == [(50, 70)]


@given(pause_minutes=st.lists(st.integers(0, 30), max_size=3), is_dc=st.booleans(), seed=st.integers(0, 1000))
def test_energy_intervals_add_up_to_billed_energy(pause_minutes, is_dc, seed):
    simulator = CarSimulator(soc_pct=10, seed=seed, has_noise=True, loss_rate=0.1).charge(minutes=4, is_dc=is_dc)
    for minutes in pause_minutes:
        simulator.interrupt_charge().wait(minutes=minutes).charge(minutes=4, is_dc=is_dc)

    sessions = build_logbook(simulator.unplug().wait(minutes=3)).sessions

    for session in (session for session in sessions if not session.is_unrecorded):
        source = "power_integral" if session.is_energy_estimated else "dc_counter" if session.is_dc else "ac_counter"
        intervals = parse_energy_intervals(session.samples.rows, source)
        assert sum(interval.energy_kwh for interval in intervals) == pytest.approx(session.energy_added_kwh)
