"""An owner's day-to-day use: commutes, errands, road trips, home and fast charging, seasons and degradation."""

import cmath
import math
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.simulator.car import CarSimulator
from dev.simulator.routes import Position, apply_offset

CAPACITY_LOSS_PER_YEAR = 0.025
IDLE_LOSS_PCT_PER_DAY = 0.4
HOME_CHARGE_THRESHOLD_PCT = 45
FAST_CHARGE_THRESHOLD_PCT = 55
COMMUTE_OFFSET_KM = 11 + 9j
ERRAND_PROBABILITY = 0.3
ROAD_TRIP_PROBABILITY = 0.15
OUTAGE_PROBABILITY = 0.03
INTERRUPTION_PROBABILITY = 0.05
SCHEDULED_CHARGE_PROBABILITY = 0.5
SATURDAY = 5
COLDEST_DAY_OF_YEAR = 20


def start_day(car: CarSimulator, day: date, random: Random) -> None:
    """Apply one day's degradation and idle loss, and set the temperature of the season."""
    car.vehicle.capacity_kwh *= 1 - CAPACITY_LOSS_PER_YEAR / 365
    car.vehicle.soc_pct -= IDLE_LOSS_PCT_PER_DAY
    season = -math.cos((day.timetuple().tm_yday - COLDEST_DAY_OF_YEAR) / 365 * math.tau)
    car.set_outside_temp(round((11 + 11 * season + random.gauss(0, 3)) * 2) / 2)


class Routine:
    def __init__(self, car: CarSimulator, timezone: ZoneInfo, seed: int = 0) -> None:
        self._car = car
        self._timezone = timezone
        self._random = Random(f"routine {seed}")
        self._home = car.vehicle.home or car.vehicle.position
        self._work = car.vehicle.work = car.vehicle.work or apply_offset(self._home, COMMUTE_OFFSET_KM)

    def simulate_days(self, day_count: int) -> Iterator[date]:
        """Yield after each day, at 06:00 local time of the next, with the car idle at home."""
        first_day = self._car.now.astimezone(self._timezone).date()
        for day_index in range(day_count):
            day = first_day + timedelta(days=day_index)
            self._simulate_day(day)
            yield day

    def _simulate_day(self, day: date) -> None:
        car = self._car
        is_weekday = day.weekday() < SATURDAY
        self._park_until(day, hour=7.5 if is_weekday else 9.5)
        start_day(car, day, self._random)
        if is_weekday:
            self._simulate_commute(day)
        elif self._sample_event(ROAD_TRIP_PROBABILITY):
            self._take_road_trip()
        else:
            self._run_errand(max_km=22)
        self._drive_to(self._home)
        if car.vehicle.soc_pct < HOME_CHARGE_THRESHOLD_PCT:
            self._charge_at_home(day)
        car.park(until=datetime.combine(day + timedelta(days=1), time(6), self._timezone))

    def _simulate_commute(self, day: date) -> None:
        self._drive_to(self._work)
        self._park_until(day, hour=17)
        if self._sample_event(ERRAND_PROBABILITY):
            self._run_errand(max_km=5)

    def _run_errand(self, max_km: float) -> None:
        self._drive_to(self._choose_position(self._random.uniform(1, max_km)))
        # Some stops are short enough to belong to one trip; none is near the 5 min limit, where either answer is fair.
        self._car.park(minutes=self._random.choice((2, 3, 12, 25, 50, 90)))

    def _take_road_trip(self) -> None:
        car = self._car
        fast_charger = self._choose_position(self._random.uniform(50, 70))
        self._drive_to(fast_charger, "Supercharger")
        self._charge_fast_if_low()
        car.park(minutes=10)
        self._drive_to(self._choose_position(self._random.uniform(25, 45)))
        car.park(hours=self._random.uniform(2, 3.5))
        self._drive_to(fast_charger, "Supercharger")
        self._charge_fast_if_low()
        car.park(minutes=10)

    def _charge_fast_if_low(self) -> None:
        if self._car.vehicle.soc_pct < FAST_CHARGE_THRESHOLD_PCT:
            self._car.charge(self._random.choice((75, 80, 85)), is_dc=True).unplug()

    def _charge_at_home(self, day: date) -> None:
        car = self._car.park(minutes=self._random.randint(1, 8))
        to_soc = self._random.choice((80, 80, 90))
        if self._sample_event(SCHEDULED_CHARGE_PROBABILITY):
            car.schedule_charge().park(until=datetime.combine(day, time(22), self._timezone))
        if self._sample_event(INTERRUPTION_PROBABILITY):
            car.charge(to_soc, minutes=self._random.randint(20, 90)).interrupt_charge().park(minutes=25)
        car.charge(to_soc)

    def _drive_to(self, position: Position, destination_name: str | None = None) -> None:
        outage_seconds = self._random.randint(70, 240) if self._sample_event(OUTAGE_PROBABILITY) else 0
        self._car.drive(to=position, destination_name=destination_name, outage_seconds=outage_seconds)

    def _park_until(self, day: date, hour: float) -> None:
        offset = timedelta(hours=hour, minutes=self._random.randint(-30, 30))
        self._car.park(until=datetime.combine(day, time(), self._timezone) + offset)

    def _choose_position(self, distance_km: float) -> Position:
        return apply_offset(self._car.vehicle.position, cmath.rect(distance_km, self._random.uniform(0, math.tau)))

    def _sample_event(self, probability: float) -> bool:
        return self._random.random() < probability
