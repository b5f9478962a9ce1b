"""Where the demo car goes and when it charges."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.demo.roads import ROUTES
from dev.simulator import CarSimulator
from dev.simulator.routine import start_day

TIMEZONE = ZoneInfo("Europe/Berlin")
START_AT = datetime(2025, 9, 1, 6, tzinfo=TIMEZONE)
END_AT = datetime(2026, 10, 26, 21, 41, tzinfo=TIMEZONE)

OFFICE_WEEKDAYS = (0, 1, 3)
SATURDAY, SUNDAY = 5, 6
ERRAND_PROBABILITY = 0.2
AIRPORT_PROBABILITY = 0.15
OUTAGE_PROBABILITY = 0.015
SCHEDULED_CHARGE_PROBABILITY = 0.6
CHARGE_THRESHOLD_PCT = 42
FAST_CHARGE_THRESHOLD_PCT = 52
SCHEDULED_CHARGE_HOUR = 22
CAPACITY_SIGMA_RATIO = 0.005
# From this many days before END_AT the car is not charged at home, so that the last weekend needs a fast charge.
LAST_HOME_CHARGE_DAY_COUNT = 9
ERRAND_DESTINATIONS = ("Old Town", "Garden Center")
OUTING_DESTINATIONS = ("Lake Schladitz", "Lake Schladitz", "Lake Kulkwitz", "Beucha", "Zoo")
NOTE_PROBABILITY = 0.25
NOTES = {
    "Old Town": ("Market day. Parked under the square.", "Picked up the repaired bike."),
    "Garden Center": ("Three bags of soil fit with the seats down.",),
    "Lake Schladitz": ("Walked around the bay.", "Windy at the lake, good for kites."),
    "Beucha": ("Hike around the quarry church.",),
    "Airport": ("Airport pickup. Claim the parking fee.",),
}


@dataclass(frozen=True)
class TripAnnotation:
    tags: list[str]
    note: str


class Itinerary:
    def __init__(self, car: CarSimulator) -> None:
        self.annotations: list[TripAnnotation] = []
        """One for each trip, oldest first."""
        self._car = car
        self._random = Random("demo itinerary")
        self._location = "Home"

    def simulate_days(self) -> Iterator[date]:
        """Yield after each day. The last one stops at END_AT, during a charge."""
        for day_index in range((END_AT.date() - START_AT.date()).days + 1):
            day = START_AT.date() + timedelta(days=day_index)
            self._park_until(day, hour=7.7 if day.weekday() < SATURDAY else 10)
            start_day(self._car, day, self._random)
            remaining_day_count = (END_AT.date() - day).days
            self._stage_alert(remaining_day_count)
            if remaining_day_count == 0:
                self._simulate_last_day(day)
            elif remaining_day_count == 1:
                self._simulate_outing_with_gap()
            elif remaining_day_count == 2:
                self._visit_airport()
            else:
                self._simulate_day(day)
            is_low = self._car.vehicle.soc_pct < CHARGE_THRESHOLD_PCT
            if remaining_day_count == LAST_HOME_CHARGE_DAY_COUNT or (
                is_low and remaining_day_count > LAST_HOME_CHARGE_DAY_COUNT
            ):
                self._charge_at_home(day)
            yield day

    def _simulate_day(self, day: date) -> None:
        if day.weekday() in OFFICE_WEEKDAYS:
            has_errand = self._random.random() < ERRAND_PROBABILITY
            self._simulate_commute(day, self._random.choice(ERRAND_DESTINATIONS) if has_errand else None)
        elif day.weekday() == SATURDAY and self._random.random() < AIRPORT_PROBABILITY:
            self._visit_airport()
        elif day.weekday() == SATURDAY:
            self._simulate_visit(self._random.choice(ERRAND_DESTINATIONS), ["errands"], hours=1.5)
        elif day.weekday() == SUNDAY:
            self._simulate_visit(self._random.choice(OUTING_DESTINATIONS), ["family"], hours=self._random.uniform(3, 5))

    def _charge_at_home(self, day: date) -> None:
        if self._random.random() < SCHEDULED_CHARGE_PROBABILITY:
            self._car.schedule_charge().park(until=datetime.combine(day, time(SCHEDULED_CHARGE_HOUR), TIMEZONE))
        # The sensors are exact, which keeps trip figures steady. This gives the capacity estimates their scatter.
        vehicle = self._car.vehicle
        capacity_kwh = vehicle.capacity_kwh
        vehicle.capacity_kwh *= self._random.gauss(1, CAPACITY_SIGMA_RATIO)
        self._car.charge(self._random.choice((80, 80, 85)))
        vehicle.capacity_kwh = capacity_kwh

    def _visit_airport(self) -> None:
        self._simulate_visit("Airport", ["family", "travel"], hours=0.6)

    def _simulate_commute(self, day: date, errand_destination: str | None) -> None:
        self._drive_to("Work", ["work"])
        self._park_until(day, hour=17.3)
        if errand_destination:
            self._drive_to(errand_destination, ["errands"])
            self._car.park(minutes=self._random.randint(25, 70))
        self._drive_to("Home", ["errands" if errand_destination else "work"])

    def _simulate_visit(self, destination: str, tags: list[str], hours: float) -> None:
        self._drive_to(destination, tags)
        self._car.park(hours=hours)
        if (destination, "Supercharger") in ROUTES and self._car.vehicle.soc_pct < FAST_CHARGE_THRESHOLD_PCT:
            self._drive_to("Supercharger", tags)
            self._car.charge(80, is_dc=True).unplug().park(minutes=6)
        self._drive_to("Home", tags)

    def _simulate_outing_with_gap(self) -> None:
        note = "Picnic at the lake. Lost the signal on the way there."
        self._drive_to("Lake Schladitz", ["family"], note=note, outage_seconds=170)
        self._car.park(hours=4)
        self._drive_to("Home", ["family"])

    def _simulate_last_day(self, day: date) -> None:
        """The charge starts at the peak price and continues off-peak. Reconnecting reports every field anew."""
        self._simulate_commute(day, "Old Town")
        self._car.park(until=END_AT - timedelta(minutes=104)).charge(90, minutes=1).wait(until=END_AT).reconnect()

    def _stage_alert(self, remaining_day_count: int) -> None:
        """Cause alerts that daily use does not, on days without a drive."""
        car = self._car
        if remaining_day_count == 12:
            car.offer_update("2026.38.9").park(hours=5).install_update("2026.38.9")
        elif remaining_day_count == 10:
            car.open_window("rd").park(minutes=25).close_window("rd")
        elif remaining_day_count == 3:
            car.unlock().park(minutes=18).lock()

    def _drive_to(self, destination: str, tags: list[str], note: str = "", outage_seconds: int = 0) -> None:
        if not note and destination in NOTES and self._random.random() < NOTE_PROBABILITY:
            note = self._random.choice(NOTES[destination])
        if self._random.random() < OUTAGE_PROBABILITY:
            outage_seconds = self._random.randint(90, 200)
        route = ROUTES[self._location, destination]
        self._car.drive(route=route, destination_name=destination, outage_seconds=outage_seconds).park(minutes=6)
        self._location = destination
        self.annotations.append(TripAnnotation(tags, note))

    def _park_until(self, day: date, hour: float) -> None:
        offset = timedelta(hours=hour, minutes=self._random.randint(-25, 25))
        self._car.park(until=datetime.combine(day, time(), TIMEZONE) + offset)
