"""Brings the measured columns of trips in line with the folds."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from joulebook.bulk import upsert_rows
from joulebook.logbook.drafts import Place, TripDraft
from joulebook.logbook.matching import Match, Span, match_spans
from joulebook.telemetry.deleted_trips import close_deleted_parts, erase_deleted_parts, find_deleted_parts
from joulebook.telemetry.rows import (
    StoredRow,
    build_lock_statement,
    build_row_spans,
    delete_rows,
    lock_rows_since,
    round_optional,
)
from joulebook.telemetry.runs import CarRun
from joulebook.telemetry.times import to_datetime, to_optional_datetime
from joulebook.telemetry.towns import find_place_label
from joulebook.telemetry.trip_points import RouteUpdate, store_routes
from joulebook.trips.models import Trip

LOCK_TRIPS = build_lock_statement(Trip, Trip.tags, Trip.note, Trip.is_deleted, Trip.is_unrecorded)


def store_trips(runs: Sequence[CarRun]) -> dict[UUID, datetime]:
    """Return, per car whose trips changed, the time from which they were written again."""
    for run in runs:
        if not run.car.user.has_trips_consent:
            run.logbook.trips_hidden_until = to_optional_datetime(run.fold.state.last_received_at or None)
    runs = [run for run in runs if run.car.user.has_trips_consent and _has_changed_trips(run)]
    if not runs:
        return {}
    since_by_car = {run.car.id: _get_scope_start(run) for run in runs}
    stored_rows_by_car = lock_rows_since(LOCK_TRIPS, since_by_car)

    rows, route_updates = [], []
    deleted_part_ids: set[UUID] = set()
    for run in runs:
        stored_rows = stored_rows_by_car[run.car.id]
        trips = [trip for trip in run.fold.trips if to_datetime(trip.start_at) >= since_by_car[run.car.id]]
        spans = [Span(trip.start_at, trip.end_at or run.fold.state.clock) for trip in trips]
        undeleted_indexes = [index for index, row in enumerate(stored_rows) if not row.is_deleted]
        matches = match_spans(spans, build_row_spans(stored_rows, run.stored_clock), undeleted_indexes)
        kept_indexes = {match.kept_index for match in matches}
        for trip, match in zip(trips, matches, strict=True):
            row = _build_edited_columns(match, stored_rows, kept_indexes)
            if deleted_parts := find_deleted_parts(match, stored_rows, kept_indexes):
                trip = erase_deleted_parts(trip, deleted_parts)
                close_deleted_parts(trip, deleted_parts)
                deleted_part_ids.update(part.id for part in deleted_parts)
            has_route = run.car.user.has_location_consent and not row["is_deleted"]
            rows.append({"car_id": run.car.id, **row, **_build_measured_columns(trip, has_route)})
            if has_route:
                is_appendable = trip.end_at is None and not run.is_refold and match.kept_index is not None
                route_updates.append(RouteUpdate(row["id"], trip.points, is_appendable))

    stored_ids = {row.id for stored_rows in stored_rows_by_car.values() for row in stored_rows}
    delete_rows(Trip, stored_ids - deleted_part_ids - {row["id"] for row in rows})
    upsert_rows(Trip, rows)
    store_routes(route_updates)
    return since_by_car


def _has_changed_trips(run: CarRun) -> bool:
    return run.is_refold or run.fold.state.trip != run.base_state.trip


def _get_scope_start(run: CarRun) -> datetime:
    """Trips before that of the base state are final."""
    base_trip, hidden_until = run.base_state.trip, run.logbook.trips_hidden_until
    start_at = to_datetime(base_trip.earliest_at if base_trip else run.fold.state.first_record_at or 0)
    return max(start_at, hidden_until + timedelta.resolution) if hidden_until else start_at


def _build_edited_columns(match: Match, stored_rows: list[StoredRow], kept_indexes: set[int | None]) -> dict[str, Any]:
    """A trip that absorbs others takes their tags and notes. Each part of a deleted trip is deleted."""
    kept_row = None if match.kept_index is None else stored_rows[match.kept_index]
    absorbed_rows = [stored_rows[index] for index in match.overlapping_indexes if index not in kept_indexes]
    edited_rows = [row for row in (kept_row, *absorbed_rows) if row]
    origin_row = kept_row or next((stored_rows[index] for index in match.overlapping_indexes), None)
    return {
        "id": kept_row.id if kept_row else uuid4(),
        "tags": list(dict.fromkeys(tag for row in edited_rows for tag in row.tags)),
        "note": "\n".join(row.note for row in edited_rows if row.note),
        "is_deleted": origin_row is not None and origin_row.is_deleted,
    }


def _build_measured_columns(trip: TripDraft, has_route: bool) -> dict[str, Any]:
    """Without has_route, a trip keeps only its times, its distance and the SOC that gives its energy."""
    return {
        "start_at": to_datetime(trip.start_at),
        "end_at": to_optional_datetime(trip.end_at),
        "distance_km": round(trip.distance_km, 3),
        "start_soc": trip.start_soc,
        "end_soc": trip.end_soc,
        "has_gaps": trip.has_gaps,
        "is_unrecorded": trip.is_unrecorded,
        "max_speed_kmh": round_optional(trip.max_speed_kmh, 1) if has_route else None,
        "avg_speed_kmh": round_optional(trip.avg_speed_kmh, 1) if has_route else None,
        "outside_temp_c": round_optional(trip.outside_temp_c, 1) if has_route else None,
        **_build_place_columns("start", trip.start_place if has_route else Place()),
        **_build_place_columns("end", trip.end_place if has_route and trip.end_at else Place()),
    }


def _build_place_columns(prefix: str, place: Place) -> dict[str, Any]:
    return {
        f"{prefix}_lat": place.position.lat if place.position else None,
        f"{prefix}_lon": place.position.lon if place.position else None,
        f"{prefix}_label": find_place_label(place),
        f"{prefix}_located_at_home": place.located_at_home,
    }
