"""The points, gaps and GPS path of a trip."""

from joulebook.logbook.car_state import MAX_FIX_SPEED_KMH
from joulebook.logbook.drafts import TripDraft
from joulebook.logbook.geo import compute_distance_km
from joulebook.logbook.series import build_point_row
from joulebook.logbook.signals import Record, UnixTime

MAX_POINT_INTERVAL_SECONDS = 60
STANDSTILL_RADIUS_KM = 0.1


def track_motion(trip: TripDraft, record: Record, odometer_advance_km: float, soc_pct: float | None) -> None:
    """Extend the route by a record. Speed, odometer and position arrive in separate records at their own rates."""
    signals, cursor = record.signals, trip.cursor
    speed_kmh = 0.0 if signals.gear == "P" else signals.speed_kmh
    if speed_kmh is None and signals.position is None and signals.odometer_km is None and signals.gear is None:
        return
    fix_distance_km = None
    if signals.position and cursor.position:
        fix_distance_km = compute_distance_km(cursor.position, signals.position)

    _detect_silence_gap(trip, record.at, odometer_advance_km if fix_distance_km is None else fix_distance_km)
    if fix_distance_km is not None:
        _add_gps_segment(trip, record.at, fix_distance_km, is_standing=speed_kmh in (0, None) and not cursor.speed_kmh)

    is_stopping = speed_kmh == 0 and cursor.speed_kmh > 0
    cursor.motion_at = record.at
    if speed_kmh is not None:
        cursor.speed_kmh = speed_kmh
    if signals.speed_kmh is not None:
        trip.max_speed_kmh = max(trip.max_speed_kmh or 0, signals.speed_kmh)
    if signals.position:
        cursor.position, cursor.fix_at = signals.position, record.at
        trip.first_position = trip.first_position or signals.position
    if signals.position or is_stopping or record.at == trip.start_at:
        append_point(trip, record.at, soc_pct)


def append_point(trip: TripDraft, at: UnixTime, soc_pct: float | None) -> None:
    cursor = trip.cursor
    if cursor.position is None:
        return
    is_first_point = trip.points.first_index == 0 and not trip.points.rows
    speed_kmh = None if trip.max_speed_kmh is None and not is_first_point else cursor.speed_kmh
    is_after_gap = cursor.is_gap_pending and not is_first_point
    trip.points.rows.append(build_point_row(at, cursor.position, speed_kmh, soc_pct, is_after_gap))
    cursor.is_gap_pending = False


def _detect_silence_gap(trip: TripDraft, at: UnixTime, moved_km: float) -> None:
    cursor = trip.cursor
    stood_still = cursor.speed_kmh == 0 and moved_km < STANDSTILL_RADIUS_KM
    if stood_still:
        # A standing car sends nothing, so its last fix is still current.
        cursor.fix_at = at - min(at - cursor.fix_at, MAX_POINT_INTERVAL_SECONDS / 2)
    elif at - cursor.motion_at > MAX_POINT_INTERVAL_SECONDS:
        _mark_gap(trip)


def _add_gps_segment(trip: TripDraft, at: UnixTime, distance_km: float, *, is_standing: bool) -> None:
    cursor = trip.cursor
    interval_seconds = at - cursor.fix_at
    is_jump = distance_km > MAX_FIX_SPEED_KMH * interval_seconds / 3600
    if distance_km >= STANDSTILL_RADIUS_KM and (is_jump or interval_seconds > MAX_POINT_INTERVAL_SECONDS):
        _mark_gap(trip)
    is_jitter = is_standing and trip.max_speed_kmh is not None and distance_km < STANDSTILL_RADIUS_KM
    if not is_jump and not is_jitter:
        trip.gps_distance_km += distance_km


def _mark_gap(trip: TripDraft) -> None:
    trip.has_gaps = trip.cursor.is_gap_pending = True
