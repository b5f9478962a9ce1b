"""A trip's energy and cost."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import func, select, true

from joulebook.bulk import update_rows
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.trip_energy import PRICE_WINDOW, CurrencyTotal, calculate_trip_cost, calculate_trip_energy
from joulebook.recompute.estimates import CapacityHistory
from joulebook.recompute.scope import RecomputeScope, build_scope_condition
from joulebook.trips.models import Trip

SELECT_TRIPS = select(
    Trip.id,
    Trip.car_id,
    Trip.start_at,
    Trip.start_soc,
    Trip.end_soc,
    Trip.is_unrecorded,
    Trip.energy_kwh,
    Trip.cost_amount,
    Trip.currency,
).where(build_scope_condition(Trip), ~Trip.is_deleted)

_RECENT_SUMS = (
    select(
        func.max(ChargeSession.end_at),
        func.sum(ChargeSession.energy_added_kwh).label("energy_kwh"),
        func.sum(ChargeSession.cost_amount).label("amount"),
        ChargeSession.currency,
    )
    .where(
        ChargeSession.car_id == Trip.car_id,
        ChargeSession.end_at.between(Trip.start_at - PRICE_WINDOW, Trip.start_at),
        ChargeSession.energy_added_kwh.is_not(None),
        ChargeSession.cost_amount.is_not(None),
    )
    .group_by(ChargeSession.currency)
    .lateral()
)
SELECT_RECENT_TOTALS = (
    select(Trip.id, _RECENT_SUMS).join_from(Trip, _RECENT_SUMS, true()).where(build_scope_condition(Trip))
)


def update_trip_figures(scope: RecomputeScope, capacities: Mapping[UUID, CapacityHistory]) -> None:
    trips = db.session.execute(SELECT_TRIPS, scope.parameters).all()
    if not trips:
        return
    recent_totals = _load_recent_totals(scope)

    changes = []
    for trip in trips:
        capacity_kwh = capacities[trip.car_id].get_capacity_kwh(trip.start_at)
        energy_kwh = calculate_trip_energy(trip.start_soc, trip.end_soc, capacity_kwh, is_unrecorded=trip.is_unrecorded)
        cost = calculate_trip_cost(energy_kwh, recent_totals[trip.id])
        cost_amount, currency = (cost.amount, cost.currency) if cost else (None, None)
        if (energy_kwh, cost_amount, currency) != (trip.energy_kwh, trip.cost_amount, trip.currency):
            changes.append({"id": trip.id, "energy_kwh": energy_kwh, "cost_amount": cost_amount, "currency": currency})
    update_rows(Trip, changes)


def _load_recent_totals(scope: RecomputeScope) -> dict[UUID, list[CurrencyTotal]]:
    """Return the totals by trip id."""
    rows = db.session.execute(SELECT_RECENT_TOTALS, scope.parameters)
    totals: dict[UUID, list[CurrencyTotal]] = defaultdict(list)
    for row in rows:
        totals[row.id].append(CurrencyTotal._make(row[1:]))
    return totals
