"""Stores the new points of trips, at a cost per point that does not grow with a trip's length."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select

from joulebook.bulk import insert_rows, is_any_of, update_rows
from joulebook.database import db
from joulebook.logbook.drafts import SeriesTail
from joulebook.logbook.series import compress_rows, downsample_rows
from joulebook.telemetry.rows import join_series
from joulebook.trips.models import Trip, TripPointChunk

MAX_OUTLINE_POINT_COUNT = 24
MIN_COMPACTION_STEP = 32
COMPACTIONS_PER_DOUBLING = 8


class RouteUpdate(NamedTuple):
    trip_id: UUID
    tail: SeriesTail
    # True when the trip is open and storage ends exactly where tail begins.
    is_appendable: bool


def store_routes(updates: Sequence[RouteUpdate]) -> None:
    chunks, compactions = [], []
    for route_update in updates:
        trip_id, tail, is_appendable = route_update
        if not is_appendable or _is_compaction_due(tail):
            compactions.append(route_update)
        elif tail.rows:
            chunks.append(
                {"trip_id": trip_id, "first_index": tail.first_index, "encoded_points": compress_rows(tail.rows)}
            )
    insert_rows(TripPointChunk, chunks)
    if compactions:
        _compact_routes(compactions)


def _is_compaction_due(tail: SeriesTail) -> bool:
    """The step grows with the trip, so each point is rewritten a bounded number of times on average."""
    step = max(MIN_COMPACTION_STEP, 2 ** tail.first_index.bit_length() // 2 // COMPACTIONS_PER_DOUBLING)
    return tail.first_index == 0 or tail.first_index // step != (tail.first_index + len(tail.rows)) // step


def _compact_routes(updates: list[RouteUpdate]) -> None:
    """Move each trip's chunks and new points into its own row, and renew its outline."""
    trip_ids = [route_update.trip_id for route_update in updates]
    parts_by_trip: defaultdict[UUID, list[bytes | None]] = defaultdict(list)
    for trip_id, encoded_points in db.session.execute(
        select(Trip.id, Trip.encoded_points).where(is_any_of(Trip.id, trip_ids))
    ):
        parts_by_trip[trip_id].append(encoded_points)
    chunks = db.session.execute(
        delete(TripPointChunk)
        .where(is_any_of(TripPointChunk.trip_id, trip_ids))
        .execution_options(synchronize_session=False)
        .returning(TripPointChunk.first_index, TripPointChunk.trip_id, TripPointChunk.encoded_points)
    )
    for _, trip_id, encoded_chunk in sorted(chunks):
        parts_by_trip[trip_id].append(encoded_chunk)

    rows = []
    for trip_id, tail, _ in updates:
        points = join_series(parts_by_trip[trip_id], tail)
        outline = downsample_rows(points, MAX_OUTLINE_POINT_COUNT)
        rows.append({"id": trip_id, "encoded_points": compress_rows(points), "encoded_outline": compress_rows(outline)})
    update_rows(Trip, rows)
