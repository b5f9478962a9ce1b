"""The last valid value of each signal, and what the car is doing."""

from typing import Literal

from msgspec.structs import astuple, replace

from joulebook.logbook.drafts import Contact, Place
from joulebook.logbook.geo import Position, compute_distance_km
from joulebook.logbook.signals import Record, Signals, UnixTime
from joulebook.logbook.state import Fix, LogbookState

CarActivity = Literal["driving", "charging", "parked", "asleep", "unknown"]

SLEEP_TIMEOUT_SECONDS = 15 * 60
# A waking car reports all its fields, over several records.
WAKE_REPORT_SECONDS = 2 * 60
MAX_FIX_SPEED_KMH = 300
# On top of what MAX_FIX_SPEED_KMH allows, since the previous reading can itself be outdated.
MAX_ODOMETER_JUMP_KM = 500
DESTINATION_RADIUS_KM = 0.3
# Starting lasts a few seconds. When it lasts longer under power, the change to Charging was lost.
MAX_STARTING_SECONDS = 30
MAX_SEAT_FLICKER_SECONDS = 60
WORK_LABEL = "Work"


def get_car_activity(state: LogbookState, now: UnixTime) -> CarActivity:
    if state.last_record_at is None:
        return "unknown"
    if now >= state.last_record_at + SLEEP_TIMEOUT_SECONDS:
        return "asleep"
    if state.is_driving:
        return "driving"
    return "charging" if is_charging(state) else "parked"


def is_charging(state: LogbookState) -> bool:
    return state.is_charge_started and state.session is not None and state.session.stopped_at is None


def reports_charging(state: LogbookState) -> bool:
    """Return whether the charge state is Charging, at any power, or power stands in for it."""
    signals = state.signals
    if signals.charge_state == "Starting":
        return bool(signals.power_kw) and state.clock - state.signal_times["charge_state"] > MAX_STARTING_SECONDS
    return signals.charge_state == "Charging" or (signals.charge_state is None and bool(signals.power_kw))


def reports_driving(signals: Signals) -> bool:
    """Return whether one record shows the car out of P. A speed in the same record is not newer than its P."""
    return signals.gear != "P" and (signals.gear is not None or bool(signals.speed_kmh))


def infer_gear(state: LogbookState, record: Record) -> Record:
    """Return record with gear P when the driver has left a standing car, and with D when that proves to be a flicker.

    A parked car's gear soon turns invalid, so no resend repairs a P that was lost in transit.
    """
    signals = record.signals
    if signals.gear or signals.speed_kmh:
        state.park_inferred_at = None
        return record
    is_standing = 0 in (signals.speed_kmh, state.signals.speed_kmh)
    if state.is_driving and is_standing and signals.driver_seat_occupied is False:
        state.park_inferred_at = record.at
        return Record(record.at, replace(signals, gear="P"))
    if signals.driver_seat_occupied and _is_seat_flicker(state, record):
        state.park_inferred_at = None
        return Record(record.at, replace(signals, gear="D"))
    return record


def _is_seat_flicker(state: LogbookState, record: Record) -> bool:
    inferred_at = state.park_inferred_at
    is_plugged_in = (record.signals.charge_state or state.signals.charge_state) not in (None, "Disconnected")
    return inferred_at is not None and record.at - inferred_at <= MAX_SEAT_FLICKER_SECONDS and not is_plugged_in


def reset_charge_signals(signals: Signals) -> None:
    """Apply what driving implies, because the end of a charge can be lost in transit."""
    signals.ac_power_kw = signals.dc_power_kw = 0.0
    signals.fast_charger_present = False
    if signals.charge_state is not None:
        signals.charge_state = "Disconnected"


def drop_implausible_signals(state: LogbookState, record: Record) -> Record:
    """Return record without an impossible odometer reading, and without a fix that no earlier fix supports."""
    signals = record.signals
    if signals.odometer_km is not None and not _is_odometer_plausible(state, record.at, signals.odometer_km):
        signals = replace(signals, odometer_km=None)
    if signals.position is not None and not _accept_fix(state, Fix(record.at, signals.position)):
        signals = replace(signals, position=None)
    return record if signals is record.signals else Record(record.at, signals)


def _is_odometer_plausible(state: LogbookState, at: UnixTime, odometer_km: float) -> bool:
    """One reading that is too high would make every later one look like a fall."""
    if state.signals.odometer_km is None:
        return True
    drivable_km = MAX_FIX_SPEED_KMH * (at - state.signal_times["odometer_km"]) / 3600
    return 0 <= odometer_km - state.signals.odometer_km <= drivable_km + MAX_ODOMETER_JUMP_KM


def _accept_fix(state: LogbookState, fix: Fix) -> bool:
    last_position, rejected_fix = state.signals.position, state.rejected_fix
    is_accepted = (
        last_position is None
        or _is_reachable(last_position, state.signal_times["position"], fix)
        # Two fixes that agree outweigh the last accepted one, which may be the outlier.
        or (rejected_fix is not None and _is_reachable(rejected_fix.position, rejected_fix.at, fix))
    )
    state.rejected_fix = None if is_accepted else fix
    return is_accepted


def _is_reachable(start: Position, start_at: UnixTime, fix: Fix) -> bool:
    return compute_distance_km(start, fix.position) <= MAX_FIX_SPEED_KMH * (fix.at - start_at) / 3600


def merge_signals(state: LogbookState, record: Record) -> None:
    if state.last_record_at is None:
        state.first_record_at = record.at
    elif record.at - state.last_record_at >= SLEEP_TIMEOUT_SECONDS:
        state.contact_before_silence, state.woke_at = _get_last_contact(state), record.at
    for name, value in zip(Signals.__struct_fields__, astuple(record.signals), strict=True):
        if value is not None:
            setattr(state.signals, name, value)
            state.signal_times[name] = record.at
    state.clock = state.last_record_at = record.at


def _get_last_contact(state: LogbookState) -> Contact:
    return Contact(state.last_record_at or 0, state.signals.soc_pct, get_place(state))


def find_contact_before_drive(state: LogbookState, at: UnixTime) -> Contact:
    """Return the last contact, or the one before the silence if the car has just woken and sent no odometer yet."""
    contact = state.contact_before_silence
    is_waking = at - state.woke_at <= WAKE_REPORT_SECONDS and state.signal_times.get("odometer_km", 0) < state.woke_at
    if contact and is_waking and (state.trip is None or state.trip.start_at < contact.at):
        return contact
    return _get_last_contact(state)


def get_place(state: LogbookState) -> Place:
    """Return where the car is, from the location signals that are not stale."""
    signals = state.signals
    position = signals.position if _is_current(state, "position") else None
    located_at_home = signals.located_at_home if _is_current(state, "located_at_home") else None
    if signals.located_at_work and _is_current(state, "located_at_work"):
        return Place(position, located_at_home, WORK_LABEL)
    destination = signals.destination_position
    if position and destination and compute_distance_km(position, destination) <= DESTINATION_RADIUS_KM:
        return Place(position, located_at_home, signals.destination_name)
    return Place(position, located_at_home)


def _is_current(state: LogbookState, signal_name: str) -> bool:
    return state.signal_times.get(signal_name, 0) > state.location_stale_at
