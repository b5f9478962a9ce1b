"""SQL aggregates of trips and estimates over time ranges. Each function returns one result for each range."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, func, select, true

from joulebook.battery.models import CapacityEstimate
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.trip_energy import calculate_wh_per_km
from joulebook.time_ranges import TimeRange, build_range_condition, build_range_table
from joulebook.trips.models import Trip


@dataclass(frozen=True, slots=True)
class TripTotals:
    trip_count: int
    distance_km: float | None
    longest_trip_km: float | None
    wh_per_km: float | None


def sum_trips(car_id: UUID, ranges: Sequence[TimeRange]) -> list[TripTotals]:
    range_table = build_range_table(ranges)
    sums = (
        select(
            func.count().label("trip_count"),
            func.sum(Trip.distance_km).label("distance_km"),
            func.max(Trip.distance_km).label("longest_trip_km"),
            func.sum(Trip.energy_kwh).label("energy_kwh"),
            # A trip with unknown energy would lower the efficiency if its distance counted.
            func.sum(Trip.distance_km).filter(Trip.energy_kwh.is_not(None)).label("distance_with_energy_km"),
        )
        .where(Trip.car_id == car_id, ~Trip.is_deleted, build_range_condition(Trip.start_at, range_table))
        .lateral()
    )
    rows = db.session.execute(select(sums).join_from(range_table, sums, true()).order_by(range_table.c.range_index))
    return [
        TripTotals(
            trip_count=row.trip_count,
            distance_km=row.distance_km,
            longest_trip_km=row.longest_trip_km,
            wh_per_km=calculate_wh_per_km(row.energy_kwh, row.distance_with_energy_km),
        )
        for row in rows
    ]


def calculate_median_capacities(car_id: UUID, ranges: Sequence[TimeRange]) -> Sequence[float | None]:
    range_table = build_range_table(ranges)
    median = (
        select(func.percentile_cont(0.5).within_group(CapacityEstimate.capacity_kwh).cast(Double))
        .where(CapacityEstimate.car_id == car_id, build_range_condition(CapacityEstimate.at, range_table))
        .correlate(range_table)
        .scalar_subquery()
    )
    return db.session.scalars(select(median).select_from(range_table).order_by(range_table.c.range_index)).all()


def find_activity_bounds(car_id: UUID, before: datetime) -> tuple[datetime | None, datetime | None]:
    """Return the start_at of the car's first trip or session, and that of its last one before `before`."""
    trips = select(Trip.start_at).where(Trip.car_id == car_id, ~Trip.is_deleted).subquery()
    sessions = select(ChargeSession.start_at).where(ChargeSession.car_id == car_id).subquery()
    start_columns = (trips.c.start_at, sessions.c.start_at)
    first_starts = [select(func.min(start_at)).scalar_subquery() for start_at in start_columns]
    last_starts = [select(func.max(start_at)).where(start_at < before).scalar_subquery() for start_at in start_columns]
    first_at, last_at = db.session.execute(select(func.least(*first_starts), func.greatest(*last_starts))).one()
    return first_at, last_at
