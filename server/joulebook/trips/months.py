"""The month totals of the trip list."""

from collections.abc import Sequence
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, case, func, or_, select

from joulebook.accounts.models import User
from joulebook.api.schemas import MoneyTotal
from joulebook.database import db
from joulebook.local_time import list_months
from joulebook.time_ranges import build_month_range, build_range_condition
from joulebook.trips.models import Trip
from joulebook.trips.schemas import TripMonth

SELECT_TOTALS = select(
    Trip.currency,
    func.count().label("trip_count"),
    func.count(Trip.cost_amount).label("priced_count"),
    func.sum(Trip.distance_km).label("distance_km"),
    func.sum(Trip.energy_kwh).label("energy_kwh"),
    func.sum(Trip.cost_amount).label("cost_amount"),
).order_by(Trip.currency)


def compute_trip_months(
    user: User, conditions: Sequence[ColumnElement[bool]], trips: Sequence[Trip]
) -> list[TripMonth]:
    """Total the trips that match conditions, for each month in which one of trips starts."""
    months = list_months([trip.start_at for trip in trips], user.zone_info)
    if not months:
        return []
    month_conditions = [
        build_range_condition(Trip.start_at, build_month_range(month, user.zone_info)) for month in months
    ]
    rows = db.session.execute(
        SELECT_TOTALS.add_columns(case(*zip(month_conditions, months, strict=True)).label("month"))
        .where(*conditions, or_(*month_conditions))
        .group_by("month", Trip.currency)
    ).all()
    return [merge_currency_rows(month, [row for row in rows if row.month == month]) for month in months]


def merge_currency_rows(month: date, rows: Sequence[Any]) -> TripMonth:
    energies_kwh = [row.energy_kwh for row in rows if row.energy_kwh is not None]
    return TripMonth(
        month=f"{month:%Y-%m}",
        trip_count=sum(row.trip_count for row in rows),
        distance_km=sum(row.distance_km for row in rows),
        energy_kwh=sum(energies_kwh) if energies_kwh else None,
        costs=[MoneyTotal(amount=row.cost_amount, currency=row.currency) for row in rows if row.priced_count],
        unpriced_count=sum(row.trip_count - row.priced_count for row in rows),
    )
