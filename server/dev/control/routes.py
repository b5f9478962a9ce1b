from collections.abc import Callable
from datetime import timedelta
from threading import Lock
from typing import cast
from zoneinfo import ZoneInfo

from flask import current_app
from sqlalchemy import delete, select

from dev.clock import ClockReading
from dev.control.playback import advance_clock, get_dev_clock, is_consumer_subscribed, play_records, set_clock
from dev.control.schemas import (
    AlertRequest,
    CarPath,
    ClockAdvance,
    DevCarList,
    DevUser,
    EmailQuery,
    Mailbox,
    MailQuery,
    StepsRequest,
    UserOptions,
)
from dev.control.simulators import load_simulator, save_simulator
from dev.control.users import create_user, find_user, seed_test_login
from dev.mail_sink import MailSink
from dev.simulator import CarSimulator
from dev.simulator.alert_scenarios import ALERT_SCENARIOS
from dev.simulator.local_time import get_next_local_time
from dev.simulator.steps import apply_steps
from joulebook.api.blueprints import create_public_blueprint
from joulebook.api.errors import ApiError, NotFoundError
from joulebook.cars.models import Car
from joulebook.cars.service import list_user_cars
from joulebook.database import Base, db
from joulebook.services import build_redis_key, get_now, get_services
from joulebook.telemetry.scheduling import lock_logbooks

blueprint = create_public_blueprint("dev_control")

# All cars share one clock, so simulations run one at a time.
simulation_lock = Lock()


@blueprint.get("/dev/ready")
def check_readiness() -> ClockReading:
    if not is_consumer_subscribed():
        raise ApiError(503, "consumer_unavailable", "The telemetry consumer has not started")
    return _read_clock()


@blueprint.post("/dev/users")
def add_user(body: UserOptions) -> DevUser:
    return create_user(body)


@blueprint.get("/dev/cars")
def list_cars(query: EmailQuery) -> DevCarList:
    user = find_user(query.email)
    if user is None:
        raise NotFoundError("User")
    return DevCarList(cars=list_user_cars(user))


@blueprint.post("/dev/cars/<car_id>/steps")
def run_steps(path: CarPath, body: StepsRequest) -> ClockReading:
    return _run_simulation(_get_car(path), lambda simulator: apply_steps(simulator, body.steps), body.speedup)


@blueprint.post("/dev/cars/<car_id>/alerts")
def run_alert_scenario(path: CarPath, body: AlertRequest) -> ClockReading:
    if body.type not in ALERT_SCENARIOS:
        raise ApiError(422, "invalid_request", f"type must be one of {', '.join(ALERT_SCENARIOS)}", field="type")
    car = _get_car(path)
    return _run_simulation(
        car, lambda simulator: ALERT_SCENARIOS[body.type](simulator, car.user.zone_info), body.speedup
    )


@blueprint.get("/dev/mail")
def list_emails(query: MailQuery) -> Mailbox:
    emails = list(_get_mail_sink().emails)
    return Mailbox(emails=[email for email in emails if query.to is None or email.recipient == query.to.lower()])


@blueprint.get("/dev/clock")
def get_clock() -> ClockReading:
    return _read_clock()


@blueprint.put("/dev/clock")
def put_clock(body: ClockReading) -> ClockReading:
    """A car does not follow the clock backwards, so set an earlier time before creating the user."""
    advance_clock(body.now)
    set_clock(body.now)
    return _read_clock()


@blueprint.post("/dev/clock/advance")
def move_clock(body: ClockAdvance) -> ClockReading:
    until = get_now() + timedelta(days=body.days, hours=body.hours, minutes=body.minutes, seconds=body.seconds)
    if body.local_time is not None:
        until = get_next_local_time(until, body.local_time, ZoneInfo(body.timezone))
    advance_clock(until)
    return _read_clock()


@blueprint.post("/dev/clock/pause")
def pause_clock() -> ClockReading:
    """Until DELETE /dev/data, the clock moves only with steps and the other clock endpoints."""
    get_dev_clock().pause()
    return _read_clock()


@blueprint.delete("/dev/data")
def reset_data() -> None:
    """Delete every account and email, return the clock to the system time, and seed the test login again."""
    with simulation_lock:
        lock_logbooks(db.session.scalars(select(Car.id)).all())
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(delete(table))
        db.session.commit()
        _get_mail_sink().emails.clear()
        redis = get_services().redis
        for pattern in ("dev:simulator:*", "fake_tesla:*"):
            for key in redis.scan_iter(build_redis_key(pattern), count=10_000):
                redis.delete(key)
        get_dev_clock().reset()
        seed_test_login()


def _run_simulation(car: Car, simulate: Callable[[CarSimulator], object], speedup: float | None) -> ClockReading:
    with simulation_lock:
        simulator = load_simulator(car)
        try:
            simulate(simulator)
        except ValueError as error:
            raise ApiError(422, "invalid_step", str(error)) from error
        records = simulator.take_records()
        save_simulator(car, simulator)
        play_records(car.id, records, simulator.now, speedup)
    return _read_clock()


def _read_clock() -> ClockReading:
    return ClockReading(now=get_now())


def _get_car(path: CarPath) -> Car:
    car = db.session.get(Car, path.car_id)
    if car is None:
        raise NotFoundError("Car")
    return car


def _get_mail_sink() -> MailSink:
    return cast(MailSink, current_app.extensions["mail_sink"])
