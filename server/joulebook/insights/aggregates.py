"""SQL aggregates of trips and estimates over time ranges. Each function returns one result for each range."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Double, bindparam, func, select, true

from joulebook.battery.models import CapacityEstimate
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.trip_energy import calculate_wh_per_km
from joulebook.time_ranges import RANGE_TABLE, TimeRange, build_range_condition, build_range_parameters
from joulebook.trips.models import Trip

_IS_TRIP_OF_CAR = (Trip.car_id == bindparam("car_id")) & ~Trip.is_deleted

_TRIP_SUMS = (
    select(
        func.count().label("trip_count"),
        func.sum(Trip.distance_km).label("distance_km"),
        func.max(Trip.distance_km).label("longest_trip_km"),
        func.sum(Trip.energy_kwh).label("energy_kwh"),
        # A trip with unknown energy would lower the efficiency if its distance counted.
        func.sum(Trip.distance_km).filter(Trip.energy_kwh.is_not(None)).label("distance_with_energy_km"),
    )
    .where(_IS_TRIP_OF_CAR, build_range_condition(Trip.start_at))
    .lateral()
)
SELECT_TRIP_SUMS = select(_TRIP_SUMS).join_from(RANGE_TABLE, _TRIP_SUMS, true()).order_by(RANGE_TABLE.c.range_index)

_MEDIAN_CAPACITY = (
    select(func.percentile_cont(0.5).within_group(CapacityEstimate.capacity_kwh).cast(Double))
    .where(CapacityEstimate.car_id == bindparam("car_id"), build_range_condition(CapacityEstimate.at))
    .correlate(RANGE_TABLE)
    .scalar_subquery()
)
SELECT_MEDIAN_CAPACITIES = select(_MEDIAN_CAPACITY).select_from(RANGE_TABLE).order_by(RANGE_TABLE.c.range_index)

_START_COLUMNS = (
    select(Trip.start_at).where(_IS_TRIP_OF_CAR).subquery().c.start_at,
    select(ChargeSession.start_at).where(ChargeSession.car_id == bindparam("car_id")).subquery().c.start_at,
)
SELECT_ACTIVITY_BOUNDS = select(
    func.least(*(select(func.min(at)).scalar_subquery() for at in _START_COLUMNS)),
    func.greatest(*(select(func.max(at)).where(at < bindparam("before")).scalar_subquery() for at in _START_COLUMNS)),
)


@dataclass(frozen=True, slots=True)
class TripTotals:
    trip_count: int
    distance_km: float | None
    longest_trip_km: float | None
    wh_per_km: float | None


def sum_trips(car_id: UUID, ranges: Sequence[TimeRange]) -> list[TripTotals]:
    rows = db.session.execute(SELECT_TRIP_SUMS, {"car_id": car_id, **build_range_parameters(ranges)})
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
    return db.session.scalars(SELECT_MEDIAN_CAPACITIES, {"car_id": car_id, **build_range_parameters(ranges)}).all()


def find_activity_bounds(car_id: UUID, before: datetime) -> tuple[datetime | None, datetime | None]:
    """Return the start_at of the car's first trip or session, and that of its last one before `before`."""
    first_at, last_at = db.session.execute(SELECT_ACTIVITY_BOUNDS, {"car_id": car_id, "before": before}).one()
    return first_at, last_at
