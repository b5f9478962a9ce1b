"""Drives and charges that show only as a jump of the odometer or the SOC."""

from joulebook.logbook.car_state import SLEEP_TIMEOUT_SECONDS, find_contact_before_drive, get_place
from joulebook.logbook.charge_sessions import end_session_for_drive, get_resumable_session, replace_session
from joulebook.logbook.drafts import LATE_READING_SECONDS, Contact, Place, RouteCursor, SessionDraft, TripDraft
from joulebook.logbook.signals import Record, UnixTime
from joulebook.logbook.soc_limits import is_change_possible
from joulebook.logbook.state import MIN_START_INTERVAL_SECONDS, Fold, LogbookState, SocReading
from joulebook.logbook.trip_route import append_point
from joulebook.logbook.trips import get_open_trip, replace_trip

MIN_UNRECORDED_DISTANCE_KM = 1
MAX_AVERAGE_SPEED_KMH = 200
# Straight lines between fixes are shorter than the road.
MAX_ODOMETER_TO_GPS_RATIO = 1.2
MIN_UNRECORDED_SOC_RISE_PCT = 5
MIN_UNPLUG_SOC_FALL_PCT = 5
SOC_NOISE_PCT = 1


def assign_odometer_advance(fold: Fold, record: Record) -> float:
    """Return the km that belong to the open or starting trip, and assign the rest. Call it before merge_signals."""
    state = fold.state
    if record.signals.odometer_km is None or state.signals.odometer_km is None:
        return 0
    advance_km = record.signals.odometer_km - state.signals.odometer_km
    if trip := get_open_trip(state):
        if trip.has_odometer_reading or _is_drivable(advance_km, record.at - trip.start_at):
            return advance_km
        _split_off_unrecorded_trip(fold, trip, record, advance_km)
        return 0

    previous_trip = state.trip
    is_under_way = bool(record.signals.speed_kmh) and record.signals.gear != "P"
    if advance_km < MIN_UNRECORDED_DISTANCE_KM and (is_under_way or previous_trip is None):
        return advance_km
    if previous_trip and advance_km < _get_late_advance_limit_km(previous_trip):
        previous_trip.odometer_distance_km += advance_km
    else:
        contact = find_contact_before_drive(state, record.at)
        _apply_unrecorded_departure(fold, contact)
        start_at = max(contact.at, previous_trip.start_at + MIN_START_INTERVAL_SECONDS if previous_trip else 0)
        replace_trip(fold, _create_unrecorded_trip(contact, start_at, record.at, advance_km))
    return 0


def _is_drivable(distance_km: float, duration_seconds: float) -> bool:
    return distance_km < MIN_UNRECORDED_DISTANCE_KM + MAX_AVERAGE_SPEED_KMH * duration_seconds / 3600


def _get_late_advance_limit_km(trip: TripDraft) -> float:
    """A trip that was measured by GPS alone is still owed its whole odometer advance."""
    unmeasured_km = 0 if trip.odometer_distance_km else trip.gps_distance_km * MAX_ODOMETER_TO_GPS_RATIO
    return MIN_UNRECORDED_DISTANCE_KM + unmeasured_km


def _apply_unrecorded_departure(fold: Fold, contact: Contact) -> None:
    state = fold.state
    _mark_location_stale(state, contact)
    if state.signal_times.get("charge_state", 0) <= contact.at:
        end_session_for_drive(fold, state.clock)


def _mark_location_stale(state: LogbookState, contact: Contact) -> None:
    state.location_stale_at = contact.at
    session = state.session
    # A waking car can report the SOC of an unrecorded charge before the odometer shows that it has moved.
    if session and session.is_unrecorded and (session.stopped_at or 0) > contact.at:
        session.place = Place()


def _create_unrecorded_trip(contact: Contact, start_at: UnixTime, end_at: UnixTime, distance_km: float) -> TripDraft:
    return TripDraft(
        start_at=start_at,
        end_at=max(start_at, end_at),
        start_place=contact.place,
        start_soc=contact.soc_pct,
        last_movement_at=end_at,
        cursor=RouteCursor(motion_at=end_at, fix_at=end_at, position=None),
        odometer_distance_km=distance_km,
        has_gaps=True,
        is_unrecorded=True,
    )


def _split_off_unrecorded_trip(fold: Fold, trip: TripDraft, record: Record, advance_km: float) -> None:
    """Insert the drive that preceded trip, and restart trip from its own first readings."""
    state = fold.state
    first_soc = record.signals.soc_pct if trip.first_soc is None else trip.first_soc
    first_position = trip.first_position or record.signals.position
    contact = trip.previous_contact or Contact(trip.start_at, None, Place())
    start_at = min(contact.at, trip.start_at - MIN_START_INTERVAL_SECONDS)
    unrecorded_trip = _create_unrecorded_trip(contact, start_at, trip.start_at, advance_km)
    unrecorded_trip.end_place = Place(first_position)
    if first_soc is not None and first_soc <= (contact.soc_pct or 0):
        unrecorded_trip.end_soc = first_soc
    fold.finished_trips.append(unrecorded_trip)

    _mark_location_stale(state, contact)
    trip.start_place, trip.start_soc = Place(first_position), first_soc
    trip.cursor.position, trip.cursor.is_gap_pending = first_position, False
    trip.has_gaps, trip.gps_distance_km = False, 0
    trip.points.first_index, trip.points.rows = 0, []
    append_point(trip, trip.start_at, first_soc)


def detect_unrecorded_unplug(fold: Fold, record: Record) -> None:
    """End a silent session at its last record when record cannot belong to it. Call it before merge_signals."""
    state, signals = fold.state, record.signals
    session = get_resumable_session(state)
    if session is None or session.stopped_at is not None or record.at - state.clock < SLEEP_TIMEOUT_SECONDS:
        return
    has_soc_fallen = signals.soc_pct is not None and signals.soc_pct <= (session.end_soc or 0) - MIN_UNPLUG_SOC_FALL_PCT
    has_changed_to_dc = bool(signals.dc_power_kw) and not session.is_dc
    # The rest of such a charge is in no counter, and would make the capacity look far too low.
    has_lost_counter = signals.dc_energy_kwh == 0 and session.dc_counter.counted_kwh > 0
    if has_soc_fallen or has_changed_to_dc or has_lost_counter:
        end_session_for_drive(fold, state.clock)


def detect_unrecorded_charge(fold: Fold, at: UnixTime, soc_pct: float) -> None:
    """Apply a SOC reading that is merged into the state, before its record starts a trip or session."""
    state, baseline = fold.state, fold.state.soc_baseline
    session, trip = state.session, get_open_trip(state)
    state.soc_baseline = SocReading(at, soc_pct)
    if baseline is None or _is_explained_by_session(state, at):
        return
    is_charge = round(soc_pct - baseline.soc_pct, 6) >= MIN_UNRECORDED_SOC_RISE_PCT
    # The first reading of a trip can reveal a charge that preceded it.
    if trip and (trip.first_soc is not None or at > trip.start_at + LATE_READING_SECONDS):
        trip.has_unrecorded_charge = trip.has_unrecorded_charge or (is_charge and trip.parked_at is None)
        return
    if is_charge and not is_change_possible(baseline, state.soc_baseline):
        # No charger is this fast: the battery management system has recalibrated.
        return
    if session and _continues_unrecorded_session(session, state.trip, at, soc_pct):
        session.stopped_at, session.end_soc = at, soc_pct
    elif is_charge:
        end_at = trip.start_at if trip else at
        replace_session(fold, _create_unrecorded_session(state, baseline, end_at, soc_pct))
        if trip:
            trip.start_soc = soc_pct
    elif soc_pct > baseline.soc_pct + SOC_NOISE_PCT:
        state.soc_baseline = baseline
    elif trip is None:
        state.soc_baseline = SocReading(at, min(soc_pct, baseline.soc_pct))


def _is_explained_by_session(state: LogbookState, at: UnixTime) -> bool:
    if get_resumable_session(state) and state.signals.charge_state in ("Charging", "Complete"):
        return state.session is not None and state.session.has_had_power
    return state.session is not None and state.session.is_counting(at)


def _continues_unrecorded_session(session: SessionDraft, trip: TripDraft | None, at: UnixTime, soc_pct: float) -> bool:
    stopped_at = session.stopped_at or 0
    is_same_stop = at - stopped_at < SLEEP_TIMEOUT_SECONDS and (trip is None or trip.start_at < stopped_at)
    return session.is_unrecorded and is_same_stop and soc_pct > (session.end_soc or 0)


def _create_unrecorded_session(
    state: LogbookState, start: SocReading, end_at: UnixTime, end_soc: float
) -> SessionDraft:
    has_moved = state.location_stale_at >= start.at
    return SessionDraft(
        status="completed",
        opened_at=start.at,
        start_at=start.at,
        stopped_at=end_at,
        place=Place() if has_moved else get_place(state),
        start_soc=start.soc_pct,
        end_soc=end_soc,
        has_gaps=True,
        is_unrecorded=True,
        is_resumable=False,
        accepts_readings=False,
    )
