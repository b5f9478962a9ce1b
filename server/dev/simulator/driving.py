"""Gear changes, the speed profile and consumption."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from random import Random

from dev.simulator.routes import Route
from dev.simulator.telemetry import KM_PER_MILE
from dev.simulator.true_values import TrueTrip
from dev.simulator.vehicle import Vehicle

ACCELERATION_KMH_PER_SECOND = 4
TOWN_SPEED_KMH = 48
TOWN_RADIUS_KM = 1.5
MEAN_SECONDS_PER_SPEED_CHANGE = 45
TRAFFIC_STOP_PROBABILITY = 0.2
CRUISE_SPEEDS_KMH = ((5, 45), (25, 70), (80, 100), (math.inf, 122))
"""(maximum trip distance in km, cruise speed)."""
MAX_STOP_WITHIN_TRIP = timedelta(minutes=5)


@dataclass(frozen=True)
class Outage:
    after_km: float
    seconds: float


def generate_speed_profile(
    random: Random, km: float, sample_seconds: int, constant_speed_kmh: float | None
) -> Iterator[tuple[float, float]]:
    """Yield (km since the previous sample, speed in km/h). The distances add up to `km`; the last speed is 0."""
    cruise_kmh = next(speed for max_km, speed in CRUISE_SPEEDS_KMH if km <= max_km)
    max_change_kmh = ACCELERATION_KMH_PER_SECOND * sample_seconds
    remaining_km, speed_kmh, traffic_factor = km, 0.0, 1.0
    while True:
        is_in_town = min(remaining_km, km - remaining_km) < TOWN_RADIUS_KM
        if random.random() < sample_seconds / MEAN_SECONDS_PER_SPEED_CHANGE or speed_kmh == 0:
            has_red_light = is_in_town and speed_kmh > 0 and random.random() < TRAFFIC_STOP_PROBABILITY
            traffic_factor = 0 if has_red_light else random.uniform(0.78, 1.06)
        road_kmh = min(cruise_kmh, TOWN_SPEED_KMH) if is_in_town else cruise_kmh
        braking_kmh = math.sqrt(2 * ACCELERATION_KMH_PER_SECOND * 3600 * remaining_km)
        target_kmh = min(constant_speed_kmh or road_kmh * traffic_factor, braking_kmh)
        next_speed_kmh = min(speed_kmh + max_change_kmh, max(speed_kmh - max_change_kmh, target_kmh))
        step_km = (speed_kmh + next_speed_kmh) / 2 * sample_seconds / 3600
        if step_km >= remaining_km:
            yield remaining_km, 0
            return
        remaining_km -= step_km
        speed_kmh = next_speed_kmh
        yield step_km, speed_kmh


class Drivetrain:
    def __init__(self, vehicle: Vehicle, random: Random, sample_seconds: int) -> None:
        self.trips: list[TrueTrip] = []
        self.is_in_drive = False
        self._vehicle = vehicle
        self._random = random
        self._sample_seconds = sample_seconds
        self._parked_soc_pct = 0.0

    def shift_to_drive(self) -> None:
        if self.is_in_drive:
            return
        vehicle = self._vehicle
        vehicle.client.send_values(
            {"Gear": "ShiftStateD", "VehicleSpeed": 0, "DriverSeatOccupied": True, "Locked": True}
        )
        self.is_in_drive = True
        has_charged = vehicle.soc_pct > self._parked_soc_pct
        if not self.trips or has_charged or vehicle.now - self.trips[-1].end_at >= MAX_STOP_WITHIN_TRIP:
            self.trips.append(TrueTrip(start_at=vehicle.now, end_at=vehicle.now))

    def shift_to_park(self) -> None:
        if not self.is_in_drive:
            return
        self._vehicle.client.send_values({"Gear": "ShiftStateP", "DestinationName": None, "DestinationLocation": None})
        self.is_in_drive = False
        self.trips[-1].end_at = self._vehicle.now
        self._parked_soc_pct = self._vehicle.soc_pct

    def follow_route(
        self, route: Route, km: float, speed_kmh: float | None, wh_per_km: float | None, outage: Outage | None
    ) -> None:
        vehicle, client, trip = self._vehicle, self._vehicle.client, self.trips[-1]
        was_connected = client.is_connected
        driven_km, outage_end_time = 0.0, -math.inf
        for step_km, step_speed_kmh in generate_speed_profile(self._random, km, self._sample_seconds, speed_kmh):
            driven_km += step_km
            if outage and driven_km > outage.after_km:
                outage_end_time, outage = client.time + outage.seconds, None
            client.advance_time(self._sample_seconds)
            client.is_connected = was_connected and client.time >= outage_end_time

            kwh = step_km * (self._compute_wh_per_km(step_speed_kmh) if wh_per_km is None else wh_per_km) / 1000
            vehicle.add_battery_energy(-kwh)
            if vehicle.soc_pct == 0:
                raise ValueError(f"the battery is empty after {driven_km:.0f} of km={km:.0f}; charge first")
            vehicle.odometer_km += step_km
            vehicle.position = route.interpolate_position(driven_km / km)
            trip.distance_km += step_km
            trip.energy_kwh += kwh
            trip.max_speed_kmh = max(trip.max_speed_kmh, round(step_speed_kmh))

            speed_mph = round(round(step_speed_kmh) / KM_PER_MILE, 6)
            client.send_values({"VehicleSpeed": speed_mph, **vehicle.read_location(), **vehicle.read_battery()})
        client.is_connected = was_connected
        trip.end_at = vehicle.now

    def _compute_wh_per_km(self, speed_kmh: float) -> float:
        drag_factor = 0.82 + 0.18 * (speed_kmh / 75) ** 2
        heating_factor = 1 + 0.014 * max(0, 15 - self._vehicle.outside_temp_c)
        return self._vehicle.profile.wh_per_km * drag_factor * heating_factor
