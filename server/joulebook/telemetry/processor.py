"""Claims the cars that have new records or a timeout due, and updates their logbooks, many to a transaction."""

import logging
import traceback
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, func, or_, select, union, update
from sqlalchemy.orm import contains_eager

from joulebook.accounts.models import User
from joulebook.alerts.events import store_alert_events
from joulebook.bulk import update_rows
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.logbook.car_state import SLEEP_TIMEOUT_SECONDS
from joulebook.logbook.fold import get_next_deadline
from joulebook.logbook.signals import UnixTime
from joulebook.logbook.state import encode_state
from joulebook.logbook.vehicles import CarModel, get_nominal_capacity_kwh
from joulebook.recompute.figures import update_derived_figures
from joulebook.recompute.requests import request_recompute
from joulebook.services import get_now
from joulebook.telemetry.live_updates import emit_live_updates
from joulebook.telemetry.models import CarLogbook, PendingRange
from joulebook.telemetry.runs import CarRun, run_folds
from joulebook.telemetry.session_rows import store_sessions
from joulebook.telemetry.times import to_datetime
from joulebook.telemetry.towns import find_town
from joulebook.telemetry.trip_rows import store_trips
from joulebook.time_ranges import END_OF_TIME

MAX_BATCH_CAR_COUNT = 250
RETRY_DELAY = timedelta(minutes=1)

Claim = tuple[CarLogbook, Car]

CLAIM_CARS = (
    select(CarLogbook, Car)
    .join(Car, Car.id == CarLogbook.car_id)
    .join(Car.user)
    .options(contains_eager(Car.user).joinedload(User.subscription))
    .where(or_(CarLogbook.retry_at.is_(None), CarLogbook.retry_at <= bindparam("now")))
    .order_by(CarLogbook.processed_at.nulls_first())
    .limit(MAX_BATCH_CAR_COUNT)
    .with_for_update(skip_locked=True, key_share=True, of=CarLogbook)
    .execution_options(populate_existing=True)
)
DUE_CAR_IDS = union(select(PendingRange.car_id), select(CarLogbook.car_id).where(CarLogbook.due_at <= bindparam("now")))
# As an array, the ids are looked up in the index. With IN, the planner joins the whole fleet first.
CLAIM_DUE_CARS = CLAIM_CARS.where(
    CarLogbook.car_id == any_(func.array(DUE_CAR_IDS.scalar_subquery())),
    or_(CarLogbook.processed_at.is_(None), CarLogbook.processed_at <= bindparam("processed_until")),
)

logger = logging.getLogger(__name__)


def process_due_cars() -> None:
    """Process batches until no car is due."""
    while process_next_batch(timeout_delay=timedelta(0)):
        pass


def process_next_batch(timeout_delay: timedelta, processed_until: datetime = END_OF_TIME) -> bool:
    """Return False when no car was due. Cars that were processed after processed_until are left out.

    A car's timeouts wait for timeout_delay after its latest records. Behind a backlog they would otherwise end its
    trip after every batch, and make the next batch late.
    """
    claims = _claim_cars(CLAIM_DUE_CARS, processed_until=processed_until)
    if not claims:
        db.session.commit()
        return False
    car_ids = [car.id for _, car in claims]
    try:
        _process_batch(claims, timeout_delay)
    except Exception as error:
        db.session.rollback()
        logger.warning("A batch of %d cars raised %s; processing them one by one", len(car_ids), type(error).__name__)
        for car_id in car_ids:
            _process_car_alone(car_id, timeout_delay)
    return True


def _claim_cars(statement: Select[CarLogbook, Car], **parameters: datetime) -> list[Claim]:
    return [(logbook, car) for logbook, car in db.session.execute(statement, {"now": get_now(), **parameters})]


def _process_car_alone(car_id: UUID, timeout_delay: timedelta) -> None:
    """Isolate the car that failed a batch. Its records stay queued, and it is tried again after RETRY_DELAY."""
    claims = _claim_cars(CLAIM_CARS.where(CarLogbook.car_id == car_id))
    try:
        _process_batch(claims, timeout_delay)
    except Exception as error:
        db.session.rollback()
        # The exception's text can quote coordinates.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Processing car %s raised %s\n%s", car_id, type(error).__name__, stack)
        db.session.execute(
            update(CarLogbook).where(CarLogbook.car_id == car_id).values(retry_at=get_now() + RETRY_DELAY)
        )
        db.session.commit()


def _process_batch(claims: Sequence[Claim], timeout_delay: timedelta) -> None:
    now = get_now()
    runs = run_folds(claims, now)
    trips_since, sessions_since = store_trips(runs), store_sessions(runs)
    alert_due_times = store_alert_events(runs, now)
    for run in runs:
        _update_car(run)
    db.session.flush()
    update_rows(CarLogbook, [_build_logbook_row(run, alert_due_times[run.car.id], now, timeout_delay) for run in runs])
    changed_since = {car_id: min(at, sessions_since.get(car_id, at)) for car_id, at in trips_since.items()}
    update_derived_figures([run.car for run in runs], sessions_since | changed_since)
    db.session.commit()
    emit_live_updates(runs, trips_since.keys(), sessions_since.keys(), now)


def _update_car(run: CarRun) -> None:
    car, signals, base_signals = run.car, run.fold.state.signals, run.base_state.signals
    if signals.vehicle_name and signals.vehicle_name != base_signals.vehicle_name:
        car.name = signals.vehicle_name
    if signals.trim and signals.trim != car.trim:
        car.trim = signals.trim
        capacity_kwh = get_nominal_capacity_kwh(CarModel(car.model), car.model_year, car.trim)
        if capacity_kwh != car.default_capacity_kwh:
            car.default_capacity_kwh = capacity_kwh
            request_recompute(car.user_id)


def _build_logbook_row(
    run: CarRun, alert_due_at: UnixTime | None, now: datetime, timeout_delay: timedelta
) -> dict[str, Any]:
    state, due_at = run.fold.state, _find_due_time(run, alert_due_at)
    return {
        "car_id": run.car.id,
        "encoded_state": encode_state(state),
        "town": find_town(state.signals.position),
        "due_at": None if due_at is None else max(_round_up(due_at), now + timeout_delay),
        "processed_at": now,
        "retry_at": None,
    }


def _find_due_time(run: CarRun, alert_due_at: UnixTime | None) -> UnixTime | None:
    state = run.fold.state
    if state.held_records:
        # Alerts and sleep wait for the held records too.
        return get_next_deadline(state)
    # Falling asleep changes no state, but clients are told and a checkpoint is taken.
    sleep_at = (state.last_record_at or 0) + SLEEP_TIMEOUT_SECONDS
    due_times = [get_next_deadline(state), alert_due_at, sleep_at if sleep_at > run.horizon else None]
    return min(filter(None, due_times), default=None)


def _round_up(time: UnixTime) -> datetime:
    """Return a datetime that is not before time, so that a car is never claimed just short of its timeout."""
    rounded = to_datetime(time)
    return rounded if rounded.timestamp() >= time else rounded + timedelta.resolution
