"""When a trip starts and ends, and which readings belong to it."""

from msgspec.structs import replace

from joulebook.logbook.car_state import get_place, reports_driving
from joulebook.logbook.charge_readings import find_charge_baseline
from joulebook.logbook.drafts import LATE_READING_SECONDS, Contact, RouteCursor, TripDraft
from joulebook.logbook.signals import Record, Signals, UnixTime
from joulebook.logbook.state import MIN_START_INTERVAL_SECONDS, Fold, LogbookState
from joulebook.logbook.trip_route import track_motion

PARK_TIMEOUT_SECONDS = 5 * 60
MOVEMENT_TIMEOUT_SECONDS = 60 * 60


def get_open_trip(state: LogbookState) -> TripDraft | None:
    return state.trip if state.trip and state.trip.end_at is None else None


def replace_trip(fold: Fold, trip: TripDraft) -> None:
    if fold.state.trip:
        fold.finished_trips.append(fold.state.trip)
    fold.state.trip = trip


def update_trip(fold: Fold, record: Record, odometer_advance_km: float, previous_contact: Contact | None) -> None:
    """Apply a record whose signals are already merged into the state."""
    state = fold.state
    trip = get_open_trip(state)
    if reports_driving(record.signals):
        if trip is None:
            record_trip_end_readings(state, record.at)
            trip = _start_trip(fold, record.at, previous_contact)
        state.is_driving, trip.parked_at = True, None
    if trip:
        _record_motion(state, trip, record, odometer_advance_km)
        if record.signals.gear == "P" and state.is_driving:
            state.is_driving, trip.parked_at = False, record.at
    record_trip_end_readings(state, record.at)


def _start_trip(fold: Fold, at: UnixTime, previous_contact: Contact | None) -> TripDraft:
    place, previous_trip = get_place(fold.state), fold.state.trip
    if previous_contact and previous_trip and previous_contact.at <= previous_trip.start_at:
        previous_contact = replace(previous_contact, at=previous_trip.start_at + MIN_START_INTERVAL_SECONDS)
    trip = TripDraft(
        start_at=at,
        start_place=place,
        start_soc=fold.state.signals.soc_pct,
        last_movement_at=at,
        cursor=RouteCursor(motion_at=at, fix_at=at, position=place.position),
        previous_contact=previous_contact,
    )
    replace_trip(fold, trip)
    return trip


def _record_motion(state: LogbookState, trip: TripDraft, record: Record, odometer_advance_km: float) -> None:
    signals = record.signals
    trip.odometer_distance_km += odometer_advance_km
    trip.has_odometer_reading = trip.has_odometer_reading or signals.odometer_km is not None
    if trip.first_soc is None and signals.soc_pct is not None:
        trip.first_soc = signals.soc_pct
        trip.start_soc = signals.soc_pct if trip.start_soc is None else trip.start_soc
    if trip.parked_at is not None:
        trip.cursor.position = signals.position or trip.cursor.position
        return
    if signals.speed_kmh or odometer_advance_km:
        trip.last_movement_at = record.at
    _update_mean_temperature(trip, state.signals.outside_temp_c, record.at - trip.cursor.motion_at)
    track_motion(trip, record, odometer_advance_km, state.signals.soc_pct)
    if trip.start_place.position is None and signals.position:
        trip.start_place = get_place(state)


def _update_mean_temperature(trip: TripDraft, temp_c: float | None, duration_seconds: float) -> None:
    if temp_c is None:
        return
    trip.temp_duration_seconds += duration_seconds
    if trip.outside_temp_c is None or trip.temp_duration_seconds == 0:
        trip.outside_temp_c = temp_c
    else:
        trip.outside_temp_c += (temp_c - trip.outside_temp_c) * duration_seconds / trip.temp_duration_seconds


def record_trip_end_readings(state: LogbookState, at: UnixTime) -> None:
    trip = state.trip
    if trip is None or not trip.accepts_readings:
        return
    if at > (trip.end_at or trip.parked_at or trip.last_movement_at) + LATE_READING_SECONDS:
        return
    if state.charge_baseline and find_charge_baseline(state, at).at < at:
        # The battery is charging, although the change to Charging was lost.
        return
    trip.end_place = get_place(state)
    soc_pct = state.signals.soc_pct
    if soc_pct is None or state.signal_times["soc_pct"] <= trip.start_at:
        return
    # A charge within the trip hides its consumption.
    is_hidden = trip.has_unrecorded_charge or (trip.is_unrecorded and soc_pct > (trip.start_soc or 0))
    trip.end_soc = None if is_hidden else soc_pct


def end_trip_for_charge(state: LogbookState, at: UnixTime) -> None:
    state.is_driving = False
    if trip := get_open_trip(state):
        if trip.parked_at is None:
            track_motion(trip, Record(at, Signals(gear="P")), 0, state.signals.soc_pct)
        trip.end_at = trip.parked_at or at
    if state.trip:
        state.trip.accepts_readings = False


def end_trip_for_unrecorded_charge(state: LogbookState) -> None:
    """End the open trip at its shift to P, else at its last movement. No later reading belongs to it."""
    expire_trip(state)
    if state.trip:
        state.trip.accepts_readings = False


def get_trip_deadline(state: LogbookState) -> UnixTime | None:
    trip = get_open_trip(state)
    if trip is None:
        return None
    if trip.parked_at is not None:
        return trip.parked_at + PARK_TIMEOUT_SECONDS
    return trip.last_movement_at + MOVEMENT_TIMEOUT_SECONDS


def expire_trip(state: LogbookState) -> None:
    state.is_driving = False
    if trip := get_open_trip(state):
        trip.has_gaps = trip.has_gaps or trip.parked_at is None
        trip.end_at = trip.parked_at or trip.last_movement_at
