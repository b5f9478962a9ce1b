"""Loads what the fold needs for a batch of cars, runs it, and stores the new states."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

import msgspec
from sqlalchemy import delete, func, select, text

from joulebook.accounts.models import User
from joulebook.bulk import insert_rows, is_any_of
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.logbook.fold import advance_time, apply_records
from joulebook.logbook.geo import build_position
from joulebook.logbook.signals import Record, UnixTime
from joulebook.logbook.state import Fold, FoldSettings, LogbookState, decode_state
from joulebook.telemetry.models import CarLogbook, Checkpoint, PendingRange
from joulebook.telemetry.times import to_datetime

# Bounds the memory and the duration of a transaction. One car's records are never split.
MAX_BATCH_RECORD_COUNT = 50_000

SELECT_RECORDS = text("""
    SELECT car_id, (
        SELECT json_agg(json_build_object('at', extract(epoch FROM created_at), 'signals', signals) ORDER BY created_at)
        FROM telemetry_records AS record
        WHERE record.car_id = bounds.car_id AND created_at > after_at AND created_at <= last_at
    )::text
    FROM json_to_recordset(CAST(:bounds AS json)) AS bounds(car_id uuid, after_at timestamptz, last_at timestamptz)
""")

_records_decoder = msgspec.json.Decoder(list[Record])


class TimeSpan(NamedTuple):
    first_at: datetime
    last_at: datetime


@dataclass
class CarRun:
    car: Car
    logbook: CarLogbook
    fold: Fold
    # The fold's state before this run: the stored one, or the checkpoint of a refold.
    base_state: LogbookState
    is_refold: bool
    # The clock of the stored state, up to which the stored rows are complete.
    stored_clock: UnixTime
    # The time of the newest record to fold, or None when only timeouts are due.
    last_pending_at: UnixTime | None
    # The time up to which the fold is complete.
    horizon: UnixTime = 0


def run_folds(claims: Sequence[tuple[CarLogbook, Car]], now: datetime) -> list[CarRun]:
    """Fold the pending records of the claimed cars. Cars beyond MAX_BATCH_RECORD_COUNT are left for the next batch."""
    span_by_car = _take_pending_ranges([car.id for _, car in claims])
    runs = [_prepare_run(car, logbook, span_by_car[car.id]) for logbook, car in claims if car.id in span_by_car]
    records_by_car = _load_records(runs)
    for run in runs:
        apply_records(run.fold, records_by_car.get(run.car.id, ()))
        run.horizon = _advance_fold(run, now.timestamp())

    checkpoints = [
        {"car_id": run.car.id, "at": to_datetime(at), "encoded_state": encoded_state}
        for run in runs
        for at, encoded_state in run.fold.checkpoints.items()
    ]
    insert_rows(Checkpoint, checkpoints)
    return runs


def _advance_fold(run: CarRun, now: UnixTime) -> UnixTime:
    """Apply the timeouts that are due, and return the run's horizon."""
    state = run.fold.state
    # A refold that held records again would delete the rows that they gave, with their ids and edits.
    holds_stored_records = bool(state.held_records) and state.held_records[0].at <= run.stored_clock
    # A car with new records may have more on their way, so its timeouts wait for a run of their own.
    until = state.clock if run.last_pending_at and not holds_stored_records else max(state.clock, now)
    advance_time(run.fold, until)
    # A held record can clear an alert condition that would fire before until.
    return state.clock if state.held_records else until


def _take_pending_ranges(car_ids: list[UUID]) -> dict[UUID, TimeSpan | None]:
    """Dequeue as many cars as fit into a batch. Return the span of each one's new records, or None without any."""
    has_records = PendingRange.record_count > 0
    statement = select(
        PendingRange.car_id,
        func.array_agg(PendingRange.id).label("range_ids"),
        func.min(PendingRange.first_at).filter(has_records).label("first_at"),
        func.max(PendingRange.last_at).filter(has_records).label("last_at"),
        func.sum(PendingRange.record_count).label("record_count"),
    ).where(is_any_of(PendingRange.car_id, car_ids))
    row_by_car = {row.car_id: row for row in db.session.execute(statement.group_by(PendingRange.car_id))}
    span_by_car, range_ids, record_count = {}, [], 0
    for car_id in car_ids:
        if record_count >= MAX_BATCH_RECORD_COUNT:
            break
        row = row_by_car.get(car_id)
        span_by_car[car_id] = TimeSpan(row.first_at, row.last_at) if row and row.record_count else None
        if row:
            range_ids += row.range_ids
            record_count += row.record_count
    if range_ids:
        is_taken = is_any_of(PendingRange.id, range_ids)
        db.session.execute(delete(PendingRange).where(is_taken).execution_options(synchronize_session=False))
    return span_by_car


def _prepare_run(car: Car, logbook: CarLogbook, pending_span: TimeSpan | None) -> CarRun:
    encoded_state, is_refold, last_pending_at = logbook.encoded_state, False, None
    base_state = decode_state(encoded_state)
    stored_clock = base_state.clock
    if pending_span:
        first_at, last_at = pending_span
        last_pending_at = max(last_at.timestamp(), base_state.last_received_at)
        is_refold = first_at.timestamp() <= base_state.complete_until
        if is_refold:
            encoded_state = _rewind_to_checkpoint(logbook, first_at)
            base_state = decode_state(encoded_state)
    fold = Fold(decode_state(encoded_state), _build_fold_settings(car.user))
    return CarRun(car, logbook, fold, base_state, is_refold, stored_clock, last_pending_at)


def _rewind_to_checkpoint(logbook: CarLogbook, late_at: datetime) -> bytes | None:
    """Delete the checkpoints that late_at outdates, and return the newest other one. None means the empty state."""
    is_outdated = Checkpoint.at >= late_at
    if logbook.purged_until:
        # A purge can overtake a record that was accepted just before it.
        is_outdated &= Checkpoint.at > logbook.purged_until
    is_of_car = Checkpoint.car_id == logbook.car_id
    db.session.execute(delete(Checkpoint).where(is_of_car, is_outdated))
    return db.session.scalar(select(Checkpoint.encoded_state).where(is_of_car).order_by(Checkpoint.at.desc()).limit(1))


def _build_fold_settings(user: User) -> FoldSettings:
    return FoldSettings(
        user.zone_info, build_position(user.home_lat, user.home_lon), user.low_soc_pct, user.low_tire_bar
    )


def _load_records(runs: list[CarRun]) -> dict[UUID, list[Record]]:
    """Stop at each run's dequeued ranges. A newer record would look late when its own range is dequeued."""
    bounds = [
        {
            "car_id": run.car.id,
            "after_at": to_datetime(run.base_state.last_received_at),
            "last_at": to_datetime(run.last_pending_at),
        }
        for run in runs
        if run.last_pending_at
    ]
    if not bounds:
        return {}
    rows = db.session.execute(SELECT_RECORDS, {"bounds": msgspec.json.encode(bounds).decode()})
    return {car_id: _records_decoder.decode(records) for car_id, records in rows if records}
