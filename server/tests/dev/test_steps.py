import pytest

from dev.simulator import CarSimulator
from dev.simulator.steps import apply_steps


def test_json_steps_give_same_records_as_method_calls():
    car = CarSimulator()

    apply_steps(car, [{"step": "drive", "km": 3, "to": [48.11, 11.5]}, {"step": "charge", "toSoc": 75, "isDc": True}])

    assert car.records == CarSimulator().drive(km=3, to=(48.11, 11.5)).charge(to_soc=75, is_dc=True).records


def test_unknown_step_error_lists_known_steps():
    with pytest.raises(ValueError, match=r"openWindow.*got 'fly'"):
        apply_steps(CarSimulator(), [{"step": "fly"}])


def test_invalid_argument_error_names_argument():
    with pytest.raises(ValueError, match="km"):
        apply_steps(CarSimulator(), [{"step": "drive", "km": "far"}])
