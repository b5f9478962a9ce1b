"""The time series of trips and charge sessions, as their readers see them."""

from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True, slots=True)
class TripPoint:
    at: datetime
    lat: float
    lon: float
    speed_kmh: float | None
    soc_pct: float | None
    is_after_gap: bool
    """True when data is missing between the previous point and this one."""


@dataclass(frozen=True, slots=True)
class ChargeSample:
    at: datetime
    power_kw: float | None
    soc_pct: float | None
    is_after_gap: bool
    """True when data is missing between the previous sample and this one."""


@dataclass(frozen=True, slots=True)
class EnergyInterval:
    """Billed energy, spread evenly from start_at to end_at. The two can be equal."""

    start_at: datetime
    end_at: datetime
    energy_kwh: float
