import pytest

from dev.simulator import CarSimulator
from joulebook.logbook.series import parse_points, parse_samples
from tests.folding import build_logbook


def send_false_soc(simulator, soc_pct):
    """Send one reading of soc_pct, and the true SOC one interval later."""
    return simulator.wait(seconds=30).send_values({"Soc": soc_pct}).wait(seconds=30).wake()


def replace_last_soc(simulator, soc_pct):
    readings = [item for record in simulator.records for item in record["data"] if item["key"] == "Soc"]
    readings[-1]["value"] = {"doubleValue": soc_pct}
    return simulator


def get_alert_types(fold):
    return [condition.type for condition in [*fold.past_conditions, *fold.state.alert_conditions.values()]]


def get_soc_ranges(drafts):
    return [(draft.start_soc, draft.end_soc) for draft in drafts]


@pytest.mark.parametrize("false_soc", [0, 12, 64, 100])
def test_false_reading_while_parked_is_no_charge_and_no_alert(false_soc):
    fold = build_logbook(send_false_soc(CarSimulator(soc_pct=70), false_soc).wait(minutes=10))

    assert (fold.sessions, get_alert_types(fold)) == ([], [])


@pytest.mark.parametrize("false_soc", [0, 12, 64, 100])
def test_false_first_reading_after_silence_is_no_charge_and_no_alert(false_soc):
    fold = build_logbook(send_false_soc(CarSimulator(soc_pct=70).sleep(hours=9), false_soc).wait(minutes=10))

    assert (fold.sessions, get_alert_types(fold)) == ([], [])


@pytest.mark.parametrize("minutes", [5, 9 * 60])
def test_impossible_reading_is_dropped_when_its_correction_is_lost(minutes):
    simulator = CarSimulator(soc_pct=70).wait(seconds=30).send_values({"Soc": 0}).sleep(minutes=minutes)

    fold = build_logbook(simulator.wake().wait(minutes=10))

    assert (fold.sessions, get_alert_types(fold)) == ([], [])


def test_unconfirmed_reading_does_not_replace_last_value():
    simulator = CarSimulator(soc_pct=70).wait(seconds=30).send_values({"Soc": 0})

    assert build_logbook(simulator).state.signals.soc_pct == 70


def test_other_signals_of_record_with_false_reading_count():
    simulator = CarSimulator().wait(seconds=30).send_values({"Soc": 0, "Locked": False}).wait(seconds=30).wake()

    assert build_logbook(simulator).state.signals.locked is False


@pytest.mark.parametrize("false_soc", [0, 100])
def test_false_reading_in_trip_changes_neither_its_energy_nor_its_points(false_soc):
    simulator = send_false_soc(CarSimulator(soc_pct=70).drive(km=3), false_soc).drive(km=3).park(minutes=6)

    fold = build_logbook(simulator)

    assert get_soc_ranges(fold.trips) == [(70, pytest.approx(simulator.vehicle.soc_pct))]
    assert all(68 < point.soc_pct <= 70 for point in parse_points(fold.trips[0].points.rows))
    assert (fold.sessions, get_alert_types(fold)) == ([], [])


def test_false_reading_at_start_of_trip_is_not_its_start_soc():
    simulator = CarSimulator(soc_pct=70).sleep(hours=9).send_values({"Soc": 0})

    fold = build_logbook(simulator.drive(km=3).park(minutes=6))

    assert ([trip.start_soc for trip in fold.trips], fold.sessions) == ([70], [])


@pytest.mark.parametrize("false_soc", [0, 100])
def test_false_reading_in_session_is_not_in_its_curve(false_soc):
    simulator = replace_last_soc(CarSimulator(soc_pct=40).charge(to_soc=50, minutes=10), false_soc)

    [session] = build_logbook(simulator.charge(to_soc=50).wait(minutes=3)).sessions

    assert all(40 <= sample.soc_pct <= 50 for sample in parse_samples(session.samples.rows))


def test_false_reading_at_start_of_session_is_not_its_start_soc():
    simulator = CarSimulator(soc_pct=40).plug_in().wait(minutes=1)
    simulator.send_values({"Soc": 0, "DetailedChargeState": "DetailedChargeStateCharging", "ACChargingPower": 11})

    fold = build_logbook(simulator.charge(to_soc=80).wait(minutes=3))

    assert get_soc_ranges(fold.sessions) == [(40, 80)]


def test_false_reading_after_silence_does_not_end_session():
    simulator = CarSimulator(soc_pct=40).charge(to_soc=80, minutes=10).disconnect().wait(minutes=20).reconnect()

    fold = build_logbook(replace_last_soc(simulator, 0).charge(to_soc=80).wait(minutes=3))

    assert get_soc_ranges(fold.sessions) == [(40, 80)]


def test_single_low_reading_after_silence_raises_alert():
    simulator = CarSimulator(soc_pct=70).sleep(hours=9).set_soc(10).sleep(minutes=2)

    assert "low_battery" in get_alert_types(build_logbook(simulator))


def test_sudden_fall_raises_alert_once_resend_confirms_it():
    simulator = CarSimulator(soc_pct=30).wait(seconds=30).set_soc(10).wait(seconds=301)

    assert "low_battery" in get_alert_types(build_logbook(simulator))


def test_unrecorded_charge_counts_when_first_reading_after_it_is_false():
    simulator = CarSimulator(soc_pct=50).sleep(hours=9).send_values({"Soc": 0}).wait(seconds=30).set_soc(80)

    assert get_soc_ranges(build_logbook(simulator.wait(minutes=2)).sessions) == [(50, 80)]


def test_confirmed_rise_faster_than_any_charger_is_no_charge():
    fold = build_logbook(CarSimulator(soc_pct=30).wait(seconds=30).set_soc(70).wait(minutes=6))

    assert (fold.state.signals.soc_pct, fold.sessions) == (70, [])
