"""Selects trips. Every statement is scoped to one user."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal_column, select

from joulebook.accounts.models import User
from joulebook.api.errors import NotFoundError
from joulebook.cars.models import Car
from joulebook.cars.service import get_user_car, select_user_cars
from joulebook.database import db
from joulebook.local_time import get_day_start
from joulebook.trips.models import Trip
from joulebook.trips.schemas import TripCount, TripFilter

MAX_LISTED_TAG_COUNT = 100
# The predicate of ix_trips_tagged. The planner cannot match a bound parameter with it.
HAS_TAGS = func.cardinality(Trip.tags) > literal_column("0")


def build_trip_conditions(user: User, trip_filter: TripFilter) -> list[ColumnElement[bool]]:
    conditions = [Trip.car_id == get_user_car(user, trip_filter.car_id).id, ~Trip.is_deleted]
    if trip_filter.from_date:
        conditions.append(Trip.start_at >= get_day_start(trip_filter.from_date, user.zone_info))
    if trip_filter.to_date:
        conditions.append(Trip.start_at < get_day_start(trip_filter.to_date + timedelta(days=1), user.zone_info))
    if trip_filter.tag:
        conditions += [HAS_TAGS, Trip.tags.contains([trip_filter.tag])]
    if trip_filter.min_distance_km:
        conditions.append(Trip.distance_km >= trip_filter.min_distance_km)
    return conditions


def get_user_trip(user: User, trip_id: UUID) -> Trip:
    """Raise NotFoundError when trip_id is unknown, deleted or another user's."""
    car_ids = select_user_cars(user).with_only_columns(Car.id)
    trip = db.session.scalar(select(Trip).where(Trip.id == trip_id, Trip.car_id.in_(car_ids), ~Trip.is_deleted))
    if trip is None:
        raise NotFoundError("Trip")
    return trip


def count_trips(user: User, trip_filter: TripFilter) -> TripCount:
    trip_count, route_count = db.session.execute(
        select(func.count(), func.count().filter(Trip.has_route)).where(*build_trip_conditions(user, trip_filter))
    ).one()
    return TripCount(trip_count=trip_count, route_count=route_count)


def list_tags(user: User, car_id: UUID) -> Sequence[str]:
    # Grouping by the whole array first leaves few rows to unnest.
    tag_sets = (
        select(func.unnest(Trip.tags).label("tag"), func.count().label("trip_count"))
        .where(Trip.car_id == get_user_car(user, car_id).id, ~Trip.is_deleted, HAS_TAGS)
        .group_by(Trip.tags)
        .subquery()
    )
    return db.session.scalars(
        select(tag_sets.c.tag)
        .group_by(tag_sets.c.tag)
        .order_by(func.sum(tag_sets.c.trip_count).desc(), tag_sets.c.tag)
        .limit(MAX_LISTED_TAG_COUNT)
    ).all()
