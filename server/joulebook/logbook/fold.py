"""Applies records and timeouts to a car's state, in the order of their times."""

from collections import deque
from collections.abc import Iterable

from joulebook.logbook.alert_conditions import update_alert_conditions
from joulebook.logbook.car_state import (
    SLEEP_TIMEOUT_SECONDS,
    drop_implausible_signals,
    find_contact_before_drive,
    infer_gear,
    merge_signals,
    reports_driving,
)
from joulebook.logbook.charge_readings import record_session_readings
from joulebook.logbook.charge_sessions import end_session_for_drive, expire_stall, get_stall_deadline, update_session
from joulebook.logbook.lookahead import apply_lookahead, collect_lookahead, get_lookahead_seconds
from joulebook.logbook.signals import Record, UnixTime
from joulebook.logbook.state import Fold, LogbookState, encode_state
from joulebook.logbook.trips import expire_trip, get_open_trip, get_trip_deadline, update_trip
from joulebook.logbook.unrecorded import assign_odometer_advance, detect_unrecorded_charge, detect_unrecorded_unplug

CHECKPOINT_INTERVAL_SECONDS = 30 * 60


def apply_records(fold: Fold, records: Iterable[Record]) -> None:
    """Apply records with increasing times. The first must be newer than the state's last_received_at."""
    fold.state.held_records.extend(records)
    _apply_held_records(fold, fold.state.clock)


def advance_time(fold: Fold, now: UnixTime) -> None:
    """Apply the timeouts of a car that has been silent until now, and any change of the fold's settings."""
    state = fold.state
    _apply_held_records(fold, now)
    if state.held_records:
        return
    _apply_timeouts(fold, now)
    if state.last_record_at is None:
        return
    if now >= state.last_record_at + SLEEP_TIMEOUT_SECONDS and state.clock > state.last_checkpoint_at:
        _take_checkpoint_if_idle(fold)
    update_alert_conditions(fold, max(now, state.clock))


def get_next_deadline(state: LogbookState) -> UnixTime | None:
    if state.held_records:
        return state.held_records[0].at + get_lookahead_seconds(state, state.held_records[0])
    return _get_timeout_deadline(state)


def _apply_held_records(fold: Fold, now: UnixTime) -> None:
    """Stop at the first record whose lookahead ends after both now and the last record."""
    state = fold.state
    queue, state.held_records = deque(state.held_records), []
    while queue:
        record = queue[0]
        _apply_timeouts(fold, record.at)
        is_checkpoint_due = state.clock >= state.last_checkpoint_at + CHECKPOINT_INTERVAL_SECONDS
        if is_checkpoint_due and record.at > state.lookahead_end_at:
            _take_checkpoint_if_idle(fold)
        if lookahead_seconds := get_lookahead_seconds(state, record):
            lookahead = collect_lookahead(queue, state.signals.soc_pct, record.at + lookahead_seconds)
            if lookahead.end_at > max(now, queue[-1].at):
                break
            record = apply_lookahead(state, record, lookahead)
        _apply_record(fold, record)
        queue.popleft()
    state.held_records = list(queue)


def _get_timeout_deadline(state: LogbookState) -> UnixTime | None:
    trip_deadline, stall_deadline = get_trip_deadline(state), get_stall_deadline(state)
    if trip_deadline is None or stall_deadline is None:
        return trip_deadline or stall_deadline
    return min(trip_deadline, stall_deadline)


def _apply_timeouts(fold: Fold, until: UnixTime) -> None:
    state = fold.state
    while (deadline := _get_timeout_deadline(state)) is not None and deadline <= until:
        state.clock = deadline
        if deadline == get_trip_deadline(state):
            expire_trip(state)
        else:
            expire_stall(fold, deadline)
        update_alert_conditions(fold, deadline)


def _apply_record(fold: Fold, record: Record) -> None:
    state = fold.state
    record = infer_gear(state, drop_implausible_signals(state, record))
    is_driving = reports_driving(record.signals)
    is_trip_starting = is_driving and state.last_record_at is not None and get_open_trip(state) is None
    previous_contact = find_contact_before_drive(state, record.at) if is_trip_starting else None
    silence_seconds = record.at - (state.last_record_at or record.at)
    detect_unrecorded_unplug(fold, record)
    odometer_advance_km = assign_odometer_advance(fold, record)
    merge_signals(state, record)

    # The readings of a record that starts a trip or session still count toward the previous one.
    record_session_readings(state, record, silence_seconds)
    if record.signals.soc_pct is not None:
        detect_unrecorded_charge(fold, record.at, record.signals.soc_pct)
    update_trip(fold, record, odometer_advance_km, previous_contact)
    if is_driving:
        end_session_for_drive(fold, record.at)
    else:
        update_session(fold, record.at)
    update_alert_conditions(fold, record.at)


def _take_checkpoint_if_idle(fold: Fold) -> None:
    state = fold.state
    if get_open_trip(state) is None and (state.session is None or state.session.status != "active"):
        state.last_checkpoint_at = state.complete_until
        fold.checkpoints[state.complete_until] = encode_state(state)
