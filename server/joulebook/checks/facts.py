"""What the sentences know about a car and its owner. None is a value that the car has not reported."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Generic, TypeVar
from zoneinfo import ZoneInfo

from joulebook.accounts.models import DistanceUnit, PressureUnit
from joulebook.checks.schemas import LatestCharge
from joulebook.logbook.car_state import CarActivity

Value = TypeVar("Value")


@dataclass(frozen=True)
class Reading(Generic[Value]):
    value: Value
    reported_at: datetime


@dataclass(frozen=True)
class CarFacts:
    name: str
    state: CarActivity
    is_link_expired: bool = False
    last_contact_at: datetime | None = None
    location_label: str | None = None
    soc_pct: Reading[float] | None = None
    range_km: Reading[float] | None = None
    is_locked: Reading[bool] | None = None
    # Only the reported windows and tires, by their snapshot keys.
    is_window_open: Mapping[str, Reading[bool]] = field(default_factory=dict)
    tire_pressures_bar: Mapping[str, Reading[float]] = field(default_factory=dict)
    low_tire_keys: Sequence[str] = ()
    power_kw: float | None = None
    charge_limit_pct: float | None = None
    latest_charge: LatestCharge | None = None


@dataclass(frozen=True)
class Preferences:
    distance_unit: DistanceUnit
    pressure_unit: PressureUnit
    time_zone: ZoneInfo
    has_diagnostics_consent: bool
    uses_24_hour_clock: bool = True
