from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Bundle

from joulebook.accounts.models import User
from joulebook.api.pagination import fetch_page
from joulebook.bulk import is_in_parameter
from joulebook.database import db
from joulebook.trips.models import Trip
from joulebook.trips.months import compute_trip_months
from joulebook.trips.points import delete_trip_points
from joulebook.trips.queries import build_trip_conditions, get_user_trip
from joulebook.trips.responses import build_trip_detail, build_trip_summary
from joulebook.trips.schemas import TripDetail, TripPage, TripPageQuery, TripUpdate

SELECT_KEYS = select(Bundle[Any]("key", Trip.id, Trip.start_at))
SELECT_TRIPS = select(Trip).where(is_in_parameter(Trip.id, "trip_ids")).order_by(Trip.start_at.desc(), Trip.id.desc())


def fetch_trip_page(user: User, query: TripPageQuery) -> TripPage:
    conditions = build_trip_conditions(user, query)
    # The keys come from the index alone, however many trips a filter skips.
    page = fetch_page(SELECT_KEYS.where(*conditions), query, Trip.start_at, Trip.id)
    trips = db.session.scalars(SELECT_TRIPS, {"trip_ids": [key.id for key in page.rows]}).all()
    return TripPage(
        items=[build_trip_summary(user, trip) for trip in trips],
        months=compute_trip_months(user, conditions, trips),
        next_cursor=page.next_cursor,
    )


def apply_trip_update(user: User, trip_id: UUID, update: TripUpdate) -> TripDetail:
    trip = get_user_trip(user, trip_id)
    if update.tags is not None:
        trip.tags = list(dict.fromkeys(update.tags))
    if update.note is not None:
        trip.note = update.note
    db.session.commit()
    return build_trip_detail(user, trip)


def delete_user_trip(user: User, trip_id: UUID) -> None:
    """Keep only the row's times and figures, by which a refold recognizes the trip as deleted."""
    trip = get_user_trip(user, trip_id)
    trip.is_deleted = True
    trip.tags, trip.note = [], ""
    trip.start_lat = trip.start_lon = trip.end_lat = trip.end_lon = None
    trip.start_label = trip.end_label = None
    delete_trip_points(trip)
    db.session.commit()
