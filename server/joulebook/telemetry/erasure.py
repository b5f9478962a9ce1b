"""Erases what a consent category covers, in raw records and checkpoints too, or a refold would restore it."""

from collections.abc import Callable, Collection
from uuid import UUID

from sqlalchemy import Text, delete, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY

from joulebook.accounts.models import ConsentCategory
from joulebook.alerts.models import AlertEvent
from joulebook.battery.models import CapacityEstimate
from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.alert_types import DIAGNOSTICS_ALERT_TYPES
from joulebook.logbook.state import LogbookState, decode_state, encode_state
from joulebook.telemetry.consent import remove_diagnostics, remove_location, remove_trip
from joulebook.telemetry.fields import DIAGNOSTICS_SIGNAL_NAMES, LOCATION_SIGNAL_NAMES
from joulebook.telemetry.models import CarLogbook, Checkpoint, TelemetryRecord
from joulebook.telemetry.retention import purge_history
from joulebook.telemetry.scheduling import lock_logbooks
from joulebook.telemetry.times import to_datetime
from joulebook.trips.models import Trip, TripPointChunk

TRIP_LOCATION_COLUMNS = (
    *(f"{end}_{name}" for end in ("start", "end") for name in ("lat", "lon", "label", "located_at_home")),
    *("max_speed_kmh", "avg_speed_kmh", "outside_temp_c", "encoded_outline", "encoded_points"),
)


def erase_consent_category(user_id: UUID, category: ConsentCategory) -> None:
    """Call it once the withdrawal is committed, so that ingest stores nothing new. The caller commits."""
    erase = {"location": _erase_location, "trips": _erase_trips, "diagnostics": _erase_diagnostics}.get(category)
    if erase:
        for logbook in lock_logbooks(db.session.scalars(select(Car.id).where(Car.user_id == user_id)).all()):
            erase(logbook)


def _erase_location(logbook: CarLogbook) -> None:
    _erase_signals(logbook, LOCATION_SIGNAL_NAMES, remove_location)
    logbook.town = None
    is_trip_of_car = Trip.car_id == logbook.car_id
    db.session.execute(update(Trip).where(is_trip_of_car).values(dict.fromkeys(TRIP_LOCATION_COLUMNS)))
    db.session.execute(delete(TripPointChunk).where(TripPointChunk.trip_id.in_(select(Trip.id).where(is_trip_of_car))))
    # The flag replaces the coordinates, so that each past session keeps its tariff.
    located_at_home = ChargeSession.location_type == "home"
    db.session.execute(
        update(ChargeSession)
        .where(ChargeSession.car_id == logbook.car_id)
        .values(lat=None, lon=None, label=None, located_at_home=located_at_home)
    )


def _erase_diagnostics(logbook: CarLogbook) -> None:
    _erase_signals(logbook, DIAGNOSTICS_SIGNAL_NAMES, remove_diagnostics)
    db.session.execute(delete(CapacityEstimate).where(CapacityEstimate.car_id == logbook.car_id))
    db.session.execute(
        delete(AlertEvent).where(AlertEvent.car_id == logbook.car_id, AlertEvent.type.in_(DIAGNOSTICS_ALERT_TYPES))
    )


def _erase_trips(logbook: CarLogbook) -> None:
    """Any of the raw records can describe a trip, so the current state replaces them all."""
    db.session.execute(delete(Trip).where(Trip.car_id == logbook.car_id))
    state = decode_state(logbook.encoded_state)
    if state.last_record_at is None:
        return
    remove_trip(state)
    state.last_checkpoint_at = state.complete_until
    logbook.encoded_state = encode_state(state)
    logbook.trips_hidden_until = clock = to_datetime(state.complete_until)
    db.session.merge(Checkpoint(car_id=logbook.car_id, at=clock, encoded_state=logbook.encoded_state))
    purge_history(logbook, clock)


def _erase_signals(
    logbook: CarLogbook, signal_names: Collection[str], remove_from_state: Callable[[LogbookState], None]
) -> None:
    def erase_from_state(encoded_state: bytes | None) -> bytes:
        state = decode_state(encoded_state)
        remove_from_state(state)
        return encode_state(state)

    names = literal(list(signal_names), ARRAY(Text))
    db.session.execute(
        update(TelemetryRecord)
        .where(TelemetryRecord.car_id == logbook.car_id, func.jsonb_exists_any(TelemetryRecord.signals, names))
        .values(signals=TelemetryRecord.signals.op("-")(names))
    )
    logbook.encoded_state = erase_from_state(logbook.encoded_state)
    for checkpoint in db.session.scalars(select(Checkpoint).where(Checkpoint.car_id == logbook.car_id)):
        checkpoint.encoded_state = erase_from_state(checkpoint.encoded_state)
