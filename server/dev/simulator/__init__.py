"""A seeded car simulator that emits Fleet Telemetry records. It depends on neither Flask nor the database."""

from dev.simulator.car import DEFAULT_HOME, DEFAULT_START_AT, CarSimulator
from dev.simulator.profiles import PROFILES, Model, build_vin
from dev.simulator.routes import Position
from dev.simulator.telemetry import Record
from dev.simulator.true_values import TrueSession, TrueTrip

__all__ = [
    "DEFAULT_HOME",
    "DEFAULT_START_AT",
    "PROFILES",
    "CarSimulator",
    "Model",
    "Position",
    "Record",
    "TrueSession",
    "TrueTrip",
    "build_vin",
]
