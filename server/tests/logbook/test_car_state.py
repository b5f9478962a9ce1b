import pytest

from dev.simulator import DEFAULT_HOME, DEFAULT_START_AT, CarSimulator
from joulebook.logbook.car_state import get_car_activity
from joulebook.logbook.state import LogbookState
from tests.folding import build_logbook


def get_activity(simulator, **options):
    return get_car_activity(build_logbook(simulator, **options).state, simulator.now.timestamp())


def test_car_without_records_is_unknown():
    assert get_car_activity(LogbookState(), DEFAULT_START_AT.timestamp()) == "unknown"


@pytest.mark.parametrize(("minutes", "expected"), [(14.9, "parked"), (15, "asleep")])
def test_car_is_asleep_after_15_silent_minutes(minutes, expected):
    assert get_activity(CarSimulator().sleep(minutes=minutes)) == expected


@pytest.mark.parametrize(
    ("gear", "expected"), [("ShiftStateN", "driving"), ("ShiftStateSNA", "parked"), (None, "parked")]
)
def test_only_valid_gear_other_than_park_is_driving(gear, expected):
    assert get_activity(CarSimulator().send_values({"Gear": gear})) == expected


def test_preconditioning_power_is_not_charging():
    assert get_activity(CarSimulator().plug_in().send_values({"ACChargingPower": 4.0})) == "parked"


def test_power_is_charging_for_car_without_charge_state():
    assert get_activity(CarSimulator().charge(minutes=5), without=["DetailedChargeState"]) == "charging"


def test_invalid_value_keeps_last_valid_value_and_its_time():
    state = build_logbook(CarSimulator(soc_pct=70).wait(minutes=1).send_values({"Soc": None})).state

    assert (state.signals.soc_pct, state.signal_times["soc_pct"]) == (70, DEFAULT_START_AT.timestamp())


def test_single_distant_fix_is_dropped():
    simulator = CarSimulator().send_values({"Location": (52.5, 13.4)})

    assert build_logbook(simulator).state.signals.position == DEFAULT_HOME


def test_second_fix_confirms_distant_position():
    simulator = CarSimulator().send_values({"Location": (52.5, 13.4)}).send_values({"Location": (52.5001, 13.4)})

    assert build_logbook(simulator).state.signals.position == (52.5001, 13.4)
