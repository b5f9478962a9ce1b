"""Stores decoded records, after consent is applied, and queues their cars for processing."""

import logging
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import msgspec
from sqlalchemy import Text, any_, literal, select, text
from sqlalchemy.dialects.postgresql import ARRAY

from joulebook.accounts.models import User
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.services import get_now
from joulebook.telemetry.consent import get_forbidden_signal_names
from joulebook.telemetry.decoder import DecodedMessage, MalformedMessageError, decode_message
from joulebook.telemetry.models import CarLogbook
from joulebook.telemetry.scheduling import create_missing_logbooks

MAX_CLOCK_SKEW = timedelta(minutes=5)

# A duplicate changes no row, so it queues nothing. Another record with the same createdAt adds its fields.
STORE_RECORDS = text("""
    WITH stored AS (
        INSERT INTO telemetry_records AS existing (car_id, created_at, signals)
        SELECT (item->>0)::uuid, (item->>1)::timestamptz, item->2
        FROM jsonb_array_elements(CAST(:records AS jsonb)) AS item
        ON CONFLICT (car_id, created_at) DO UPDATE SET signals = excluded.signals || existing.signals
        WHERE excluded.signals || existing.signals <> existing.signals
        RETURNING car_id, created_at
    )
    INSERT INTO telemetry_pending_ranges (car_id, first_at, last_at, record_count)
    SELECT car_id, min(created_at), max(created_at), count(*) FROM stored GROUP BY car_id
""")

logger = logging.getLogger(__name__)


class RecordingCar(NamedTuple):
    id: UUID
    linked_at: datetime
    purged_until: datetime | None
    forbidden_signal_names: frozenset[str]


def ingest_messages(payloads: Iterable[bytes]) -> Counter[str]:
    """Commit the records of payloads. Return how many were "accepted", and how many were dropped by reason."""
    outcome_counts: Counter[str] = Counter()
    messages = []
    for payload in payloads:
        try:
            messages.append(decode_message(payload))
        except MalformedMessageError as error:
            logger.warning("Skipped a malformed telemetry message: %s", error)
            outcome_counts["malformed"] += 1

    cars_by_vin = find_recording_cars({message.vin for message in messages})
    latest_at = get_now() + MAX_CLOCK_SKEW
    signals_by_vin: defaultdict[str, dict[datetime, dict[str, object]]] = defaultdict(dict)
    for message in messages:
        car = cars_by_vin.get(message.vin)
        outcome = classify_message(message, car, latest_at)
        outcome_counts[outcome] += 1
        if car and outcome == "accepted":
            for name in car.forbidden_signal_names:
                message.signals.pop(name, None)
            signals_by_time = signals_by_vin[message.vin]
            signals_by_time[message.created_at] = message.signals | signals_by_time.get(message.created_at, {})

    # Sorted, so that consumers that receive the same records lock them in the same order.
    records = [
        (cars_by_vin[vin].id, created_at, signals_by_time[created_at])
        for vin, signals_by_time in sorted(signals_by_vin.items())
        for created_at in sorted(signals_by_time)
    ]
    if records:
        db.session.execute(STORE_RECORDS, {"records": msgspec.json.encode(records).decode()})
    db.session.commit()
    if outcome_counts["accepted"] < outcome_counts.total():
        logger.info("Dropped telemetry messages; counts by outcome: %s", dict(outcome_counts))
    return outcome_counts


def classify_message(message: DecodedMessage, car: RecordingCar | None, latest_at: datetime) -> str:
    if car is None:
        return "unlinked_vin"
    if message.created_at > latest_at:
        return "in_future"
    # The car's buffer can still hold its previous owner's last drive.
    if message.created_at < car.linked_at:
        return "before_link"
    return "expired" if car.purged_until and message.created_at <= car.purged_until else "accepted"


def find_recording_cars(vins: Collection[str]) -> dict[str, RecordingCar]:
    """Share-lock the owners, so that no record is stored under a consent that was withdrawn in the meantime."""
    rows = db.session.execute(
        select(
            Car.vin,
            Car.id,
            Car.linked_at,
            CarLogbook.car_id.label("logbook_id"),
            CarLogbook.purged_until,
            User.has_location_consent,
            User.has_diagnostics_consent,
        )
        .join(Car.user)
        .outerjoin(CarLogbook, CarLogbook.car_id == Car.id)
        .where(Car.is_recording, Car.vin == any_(literal(list(vins), ARRAY(Text))))
        .with_for_update(read=True, of=User)
    ).all()
    create_missing_logbooks([row.id for row in rows if row.logbook_id is None])
    return {
        row.vin: RecordingCar(
            row.id,
            row.linked_at,
            row.purged_until,
            get_forbidden_signal_names(row.has_location_consent, row.has_diagnostics_consent),
        )
        for row in rows
    }
