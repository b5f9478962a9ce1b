"""Passes a simulator's records through the real storage and processor."""

from sqlalchemy import select

from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.services import get_services
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.processor import process_due_cars
from joulebook.trips.models import Trip
from tests.folding import encode_messages


def deliver_records(records, now):
    clock = get_services().clock
    clock.now = max(clock.now, now)
    outcome_counts = ingest_messages(encode_messages(records))
    process_due_cars()
    return outcome_counts


def deliver_new_records(simulator):
    return deliver_records(simulator.take_records(), simulator.now)


def load_rows(model, order_by, *conditions):
    db.session.expire_all()
    return db.session.scalars(select(model).where(*conditions).order_by(order_by)).all()


def load_trips(car):
    return load_rows(Trip, Trip.start_at, Trip.car_id == car.id, ~Trip.is_deleted)


def load_sessions(car):
    return load_rows(ChargeSession, ChargeSession.start_at, ChargeSession.car_id == car.id)
