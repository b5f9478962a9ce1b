"""Creates accounts in any state, with cars and their history."""

import json
import secrets
from datetime import datetime, time, timedelta

from sqlalchemy import select

from dev.control.schemas import CarOptions, DevUser, UserOptions
from dev.control.simulators import create_simulator, save_simulator
from dev.fake_tesla.links import attach_link
from dev.settings import TEST_LOGIN_EMAIL
from dev.simulator import Record, build_vin
from dev.simulator.routine import Routine
from joulebook.accounts.models import User
from joulebook.accounts.schemas import AccountUpdate
from joulebook.accounts.service import apply_account_update
from joulebook.api.errors import ApiError
from joulebook.auth.sessions import create_session
from joulebook.billing.models import Subscription
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.logbook.vehicles import CarModel, decode_model_year, get_nominal_capacity_kwh
from joulebook.services import get_now
from joulebook.tariffs.schemas import TariffsUpdate
from joulebook.tariffs.service import replace_tariffs
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.processor import process_due_cars

SUBSCRIPTION_DURATIONS = {
    "trial": timedelta(days=7),
    "active": timedelta(days=365),
    "grace": timedelta(days=3),
    "expired": timedelta(days=-1),
}


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def seed_test_login() -> None:
    if find_user(TEST_LOGIN_EMAIL) is None:
        create_user(UserOptions(email=TEST_LOGIN_EMAIL))


def create_user(options: UserOptions) -> DevUser:
    email = (options.email or f"owner-{secrets.token_hex(4)}@example.com").lower()
    if find_user(email):
        raise ApiError(409, "email_taken", f"A user with email={email} exists", field="email")
    now = get_now()
    history_days = max((car.history_days for car in options.cars), default=0)
    user = User(email=email, created_at=now - timedelta(days=history_days))
    if options.subscription:
        expires_at = now + SUBSCRIPTION_DURATIONS[options.subscription]
        user.subscription = Subscription(plan="yearly", state=options.subscription, expires_at=expires_at)
    if options.quiet_hours:
        user.quiet_start, user.quiet_end = options.quiet_hours.start, options.quiet_hours.end
    token = create_session(user)
    db.session.flush()
    home = options.home if options.consent and options.consent.location else None
    update = AccountUpdate(timezone=options.timezone, units=options.units, consent=options.consent, home=home)
    apply_account_update(user, update)
    replace_tariffs(user, TariffsUpdate(tariffs=options.tariffs))
    cars = [_create_car(user, car_options) for car_options in options.cars]
    return DevUser(id=user.id, email=email, token=token, cars=cars)


def _create_car(user: User, options: CarOptions) -> Car:
    start_at = _get_history_start(user, options.history_days)
    vin = build_vin(options.model, options.serial_number or secrets.randbelow(1_000_000))
    model_year = decode_model_year(vin)
    car = Car(
        user=user,
        vin=vin,
        name=options.name,
        model=options.model,
        model_year=model_year,
        default_capacity_kwh=get_nominal_capacity_kwh(CarModel(options.model), model_year, None),
        linked_at=start_at,
    )
    db.session.add(car)
    db.session.flush()
    attach_link(car)
    db.session.commit()

    simulator = create_simulator(car, options, start_at)
    if options.history_days:
        for _ in Routine(simulator, user.zone_info).simulate_days(options.history_days):
            pass
        simulator.sleep(until=get_now() - timedelta(seconds=1)).wake()
    records = simulator.take_records()
    if options.has_state:
        # Past the broker: Pub/Sub would drop a subscriber that falls behind by months of records.
        process_records(records)
    else:
        simulator.sleep()
    save_simulator(car, simulator)
    return car


def process_records(records: list[Record]) -> None:
    ingest_messages([json.dumps(record).encode() for record in records])
    process_due_cars()


def _get_history_start(user: User, history_days: int) -> datetime:
    """A routine's day runs from 06:00 to 06:00, so its last day ends at the latest 06:00 before now."""
    now = get_now().replace(microsecond=0)
    if history_days == 0:
        return now
    last_day = (now.astimezone(user.zone_info) - timedelta(hours=6)).date()
    return datetime.combine(last_day - timedelta(days=history_days), time(6), user.zone_info)
