"""Keeps the route of a deleted trip erased when late records join it to a trip that is not deleted."""

import math
from collections.abc import Sequence

from msgspec.structs import replace
from sqlalchemy import update

from joulebook.database import db
from joulebook.logbook.drafts import Place, SeriesTail, TripDraft
from joulebook.logbook.matching import TIME_TOLERANCE_SECONDS, Match
from joulebook.logbook.series import TIME_SCALE, SeriesRow
from joulebook.logbook.signals import UnixTime
from joulebook.telemetry.rows import StoredRow, build_row_spans
from joulebook.telemetry.times import to_datetime
from joulebook.trips.models import Trip

# Point times are rounded more coarsely than the times of a row.
SPAN_TOLERANCE_SECONDS = 1 / TIME_SCALE + TIME_TOLERANCE_SECONDS


def find_deleted_parts(match: Match, stored_rows: list[StoredRow], kept_indexes: set[int | None]) -> list[StoredRow]:
    """Return the deleted rows that match absorbs. They must stay stored. An unrecorded one had no route to erase."""
    absorbed_rows = [stored_rows[index] for index in match.overlapping_indexes if index not in kept_indexes]
    return [row for row in absorbed_rows if row.is_deleted and not row.is_unrecorded]


def erase_deleted_parts(trip: TripDraft, deleted_rows: Sequence[StoredRow]) -> TripDraft:
    """Return trip without the points and places in the periods of deleted_rows, which become gaps."""
    spans = build_row_spans(deleted_rows, open_end_at=math.inf)

    def is_deleted(at: UnixTime) -> bool:
        return any(start - SPAN_TOLERANCE_SECONDS <= at <= end + SPAN_TOLERANCE_SECONDS for start, end in spans)

    points: list[SeriesRow] = []
    is_after_gap = False
    for point in trip.points.rows:
        if is_deleted(point[0] / TIME_SCALE):
            is_after_gap = bool(points)
        else:
            points.append((*point[:-1], 1) if is_after_gap else point)
            is_after_gap = False
    return replace(
        trip,
        points=SeriesTail(trip.points.first_index, points),
        start_place=Place() if is_deleted(trip.start_at) else trip.start_place,
        end_place=Place() if trip.end_at and is_deleted(trip.end_at) else trip.end_place,
        has_gaps=True,
    )


def close_deleted_parts(trip: TripDraft, deleted_rows: Sequence[StoredRow]) -> None:
    """End a row that was deleted while open together with trip, or it would overlap every later trip."""
    open_row_ids = [row.id for row in deleted_rows if row.end_at is None]
    if trip.end_at and open_row_ids:
        db.session.execute(update(Trip).where(Trip.id.in_(open_row_ids)).values(end_at=to_datetime(trip.end_at)))
