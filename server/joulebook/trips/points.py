"""Reads and deletes the stored route of a trip."""

from sqlalchemy import delete, literal, select

from joulebook.database import db
from joulebook.logbook.series import SeriesRow, TripPoint, decode_outline, decompress_rows, parse_points
from joulebook.trips.models import Trip, TripPointChunk
from joulebook.trips.schemas import OutlinePoint


def load_trip_points(trip: Trip) -> list[TripPoint]:
    return parse_points(load_point_rows(trip))


def load_point_rows(trip: Trip) -> list[SeriesRow]:
    if trip.end_at is not None:
        return decompress_rows(trip.encoded_points)
    # One statement, because the processor moves points from the chunks into the trip's row.
    chunks = db.session.execute(
        select(Trip.encoded_points, literal(-1))
        .where(Trip.id == trip.id)
        .union_all(
            select(TripPointChunk.encoded_points, TripPointChunk.first_index).where(TripPointChunk.trip_id == trip.id)
        )
    )
    return [row for data, _ in sorted(chunks, key=lambda chunk: chunk[1]) for row in decompress_rows(data)]


def load_trip_outline(trip: Trip) -> list[OutlinePoint]:
    """Return the few points of a thumbnail. That of an open trip can lag behind its route."""
    outline = decode_outline(trip.encoded_outline)
    return [{"lat": lat, "lon": lon, "is_after_gap": is_after_gap} for lat, lon, is_after_gap in outline]


def delete_trip_points(trip: Trip) -> None:
    trip.encoded_outline = trip.encoded_points = None
    db.session.execute(delete(TripPointChunk).where(TripPointChunk.trip_id == trip.id))
