"""The physical state that driving and charging share."""

from dataclasses import dataclass
from datetime import UTC, datetime

from dev.simulator.profiles import VehicleProfile
from dev.simulator.routes import Position, compute_offset
from dev.simulator.sensors import Sensors
from dev.simulator.telemetry import (
    KM_PER_MILE,
    NO_PENDING_VERSION,
    TIRE_LOCATIONS,
    WINDOW_FIELDS,
    FieldValue,
    TelemetryClient,
)

SAVED_LOCATION_RADIUS_KM = 0.1


@dataclass
class Vehicle:
    profile: VehicleProfile
    client: TelemetryClient
    sensors: Sensors
    capacity_kwh: float
    soc_pct: float
    odometer_km: float
    outside_temp_c: float
    position: Position
    home: Position | None
    work: Position | None

    @property
    def now(self) -> datetime:
        return datetime.fromtimestamp(self.client.time, UTC)

    def add_battery_energy(self, kwh: float) -> None:
        self.soc_pct = min(100, max(0, self.soc_pct + kwh / self.capacity_kwh * 100))

    def read_initial_values(self) -> dict[str, FieldValue]:
        return {
            "CarType": self.profile.car_type,
            "Trim": self.profile.trim,
            "Version": "2026.38.6",
            "SoftwareUpdateVersion": NO_PENDING_VERSION,
            "Gear": "ShiftStateP",
            "VehicleSpeed": 0,
            "Locked": True,
            "DriverSeatOccupied": False,
            "OutsideTemp": self.outside_temp_c,
            "FastChargerPresent": False,
            "ScheduledChargingPending": False,
            "DestinationName": None,
            "DestinationLocation": None,
            **dict.fromkeys(WINDOW_FIELDS.values(), "WindowStateClosed"),
            **{f"TpmsPressure{tire.title()}": self.profile.tire_bar for tire in TIRE_LOCATIONS},
            **self.read_location(),
            **self.read_battery(),
        }

    def read_battery(self) -> dict[str, FieldValue]:
        soc_pct = self.sensors.measure_soc(self.soc_pct)
        range_km = soc_pct / 100 * self.capacity_kwh * 1000 / self.profile.wh_per_km
        return {"Soc": soc_pct, "RatedRange": round(range_km / KM_PER_MILE, 2)}

    def read_location(self) -> dict[str, FieldValue]:
        return {
            "Odometer": round(self.odometer_km / KM_PER_MILE, 7),
            "Location": self.sensors.measure_position(self.position),
            "LocatedAtHome": self.is_located_at(self.home),
            "LocatedAtWork": self.is_located_at(self.work),
        }

    def is_located_at(self, position: Position | None) -> bool:
        return position is not None and abs(compute_offset(self.position, position)) < SAVED_LOCATION_RADIUS_KM
