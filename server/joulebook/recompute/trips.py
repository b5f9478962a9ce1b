"""A trip's energy and cost."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update

from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.trip_energy import PRICE_WINDOW, PricedCharge, calculate_trip_cost, calculate_trip_energy
from joulebook.recompute.estimates import CapacityHistory
from joulebook.recompute.scope import RecomputeScope, build_since_table
from joulebook.trips.models import Trip


def update_trip_figures(scope: RecomputeScope, capacities: Mapping[UUID, CapacityHistory]) -> None:
    trips = db.session.execute(
        select(
            Trip.id,
            Trip.car_id,
            Trip.start_at,
            Trip.start_soc,
            Trip.end_soc,
            Trip.is_unrecorded,
            Trip.energy_kwh,
            Trip.cost_amount,
            Trip.currency,
        ).where(scope.build_condition(Trip), ~Trip.is_deleted)
    ).all()
    if not trips:
        return
    charges = _load_priced_charges({trip.car_id: scope.since[trip.car_id] for trip in trips}, scope.until)

    changes = []
    for trip in trips:
        capacity_kwh = capacities[trip.car_id].get_capacity_kwh(trip.start_at)
        energy_kwh = calculate_trip_energy(trip.start_soc, trip.end_soc, capacity_kwh, is_unrecorded=trip.is_unrecorded)
        cost = calculate_trip_cost(energy_kwh, trip.start_at, charges[trip.car_id])
        cost_amount, currency = (cost.amount, cost.currency) if cost else (None, None)
        if (energy_kwh, cost_amount, currency) != (trip.energy_kwh, trip.cost_amount, trip.currency):
            changes.append({"id": trip.id, "energy_kwh": energy_kwh, "cost_amount": cost_amount, "currency": currency})
    if changes:
        db.session.execute(update(Trip), changes)


def _load_priced_charges(since: Mapping[UUID, datetime], until: datetime | None) -> dict[UUID, list[PricedCharge]]:
    since_table = build_since_table(since)
    statement = (
        select(
            ChargeSession.car_id,
            ChargeSession.end_at,
            ChargeSession.energy_added_kwh,
            ChargeSession.cost_amount,
            ChargeSession.currency,
        )
        .where(
            ChargeSession.car_id == since_table.c.car_id,
            ChargeSession.end_at >= since_table.c.since - PRICE_WINDOW,
            ChargeSession.energy_added_kwh.is_not(None),
            ChargeSession.cost_amount.is_not(None),
        )
        .order_by(ChargeSession.end_at, ChargeSession.start_at)
    )
    if until:
        statement = statement.where(ChargeSession.end_at <= until)
    charges: dict[UUID, list[PricedCharge]] = defaultdict(list)
    for row in db.session.execute(statement):
        charges[row.car_id].append(PricedCharge._make(row[1:]))
    return charges
