"""Simulator steps as JSON: {"step": "charge", "toSoc": 80}, in the camelCase of the HTTP API."""

from collections.abc import Iterable
from typing import Any

from pydantic import validate_call
from pydantic.alias_generators import to_camel, to_snake

from dev.simulator.car import CarSimulator

Step = dict[str, Any]

STEP_NAMES = sorted(
    to_camel(name)
    for name, member in vars(CarSimulator).items()
    if callable(member) and not name.startswith("_") and name != "take_records"
)


def apply_steps(car: CarSimulator, steps: Iterable[Step]) -> None:
    """Raise ValueError for an unknown step or an invalid argument."""
    for step in steps:
        name = step.get("step")
        if name not in STEP_NAMES:
            raise ValueError(f"step must be one of {', '.join(STEP_NAMES)}; got {name!r}")
        arguments = {to_snake(key): value for key, value in step.items() if key != "step"}
        validate_call(getattr(car, to_snake(name)))(**arguments)
