"""Creates the demo account and runs its itinerary through the production ingest."""

from datetime import UTC, timedelta

from dev.control.schemas import CarOptions, DevUser, UserOptions
from dev.control.users import create_user, process_records
from dev.demo.itinerary import END_AT, START_AT, TIMEZONE, Itinerary, TripAnnotation
from dev.demo.roads import HOME_POSITION, WORK_POSITION
from dev.fakes import FakeClock
from dev.simulator import CarSimulator, Model
from dev.simulator.batches import get_created_at, split_into_batches
from joulebook.accounts.schemas import HomeLocation
from joulebook.alerts.delivery import deliver_due_alerts
from joulebook.cars.models import Car
from joulebook.database import db

MODEL: Model = "Y"
INITIAL_HEALTH_PCT = 98
SAMPLE_SECONDS = 10
ALERT_PERIOD = timedelta(days=21)


def create_demo_user() -> DevUser:
    return create_user(
        UserOptions(
            email="demo@example.com",
            timezone=TIMEZONE.key,
            home=HomeLocation(lat=HOME_POSITION[0], lon=HOME_POSITION[1]),
            cars=[CarOptions(model=MODEL, name="Demo car", has_state=False, serial_number=1)],
        )
    )


def record_history(user: DevUser, clock: FakeClock) -> list[TripAnnotation]:
    """Leave `clock` at END_AT, and return the tags and note of each trip, oldest first."""
    car = db.session.get_one(Car, user.cars[0].id)
    simulator = CarSimulator(
        MODEL,
        vin=car.vin,
        start_at=START_AT,
        capacity_kwh=car.nominal_capacity_kwh * INITIAL_HEALTH_PCT / 100,
        odometer_km=12_400,
        home=HOME_POSITION,
        work=WORK_POSITION,
        sample_seconds=SAMPLE_SECONDS,
    )
    itinerary = Itinerary(simulator)
    for _ in itinerary.simulate_days():
        records = simulator.take_records()
        has_alerts = simulator.now > END_AT - ALERT_PERIOD
        for batch in split_into_batches(records) if has_alerts else [records]:
            clock.now = get_created_at(batch[-1])
            process_records(batch)
            deliver_due_alerts()
    clock.now = END_AT.astimezone(UTC)
    return itinerary.annotations
