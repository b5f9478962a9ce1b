"""What the simulated car did, unaffected by sensor noise and record loss."""

from dataclasses import dataclass, field
from datetime import datetime

from dev.simulator.routes import Position


@dataclass
class TrueTrip:
    start_at: datetime
    end_at: datetime
    distance_km: float = 0
    energy_kwh: float = 0
    max_speed_kmh: float = 0


@dataclass
class EnergyInterval:
    start_at: datetime
    end_at: datetime
    kwh: float


@dataclass
class TrueSession:
    start_at: datetime
    end_at: datetime
    position: Position
    is_dc: bool
    capacity_kwh: float
    start_soc_pct: float
    end_soc_pct: float
    battery_kwh: float = 0
    intervals: list[EnergyInterval] = field(default_factory=list)
    """Billed energy (grid side for AC, battery side for DC), at constant power within each interval."""

    @property
    def billed_kwh(self) -> float:
        return sum(interval.kwh for interval in self.intervals)
