"""Sums of finished sessions over time ranges. A session belongs to the range in which it starts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from joulebook.api.schemas import MoneyTotal
from joulebook.charges.models import ChargeSession, LocationType
from joulebook.database import db
from joulebook.time_ranges import RANGE_TABLE, TimeRange, build_range_condition, build_range_parameters

_SUMS = (
    select(
        ChargeSession.location_type,
        ChargeSession.currency,
        func.count().label("session_count"),
        func.count().filter(ChargeSession.cost_pending).label("pending_cost_count"),
        func.sum(ChargeSession.energy_added_kwh).label("energy_kwh"),
        func.sum(ChargeSession.cost_amount).label("cost_amount"),
    )
    .where(
        ChargeSession.car_id == bindparam("car_id"),
        ChargeSession.status != "active",
        build_range_condition(ChargeSession.start_at),
    )
    .group_by(ChargeSession.location_type, ChargeSession.currency)
    .lateral()
)
SELECT_SUMS = select(RANGE_TABLE.c.range_index, _SUMS).join_from(RANGE_TABLE, _SUMS, true())


@dataclass
class ChargeTotals:
    session_count: int = 0
    pending_cost_count: int = 0
    energy_by_location: dict[LocationType, float] = field(default_factory=lambda: defaultdict(float))
    cost_by_currency: dict[str, Decimal] = field(default_factory=lambda: defaultdict(Decimal))

    @property
    def energy_kwh(self) -> float | None:
        return sum(self.energy_by_location.values()) if self.energy_by_location else None

    @property
    def costs(self) -> list[MoneyTotal]:
        return [MoneyTotal(amount=amount, currency=code) for code, amount in sorted(self.cost_by_currency.items())]


def sum_charges(car_id: UUID, ranges: Sequence[TimeRange]) -> list[ChargeTotals]:
    """Return one total for each of ranges."""
    totals = [ChargeTotals() for _ in ranges]
    for row in db.session.execute(SELECT_SUMS, {"car_id": car_id, **build_range_parameters(ranges)}):
        total = totals[row.range_index]
        total.session_count += row.session_count
        total.pending_cost_count += row.pending_cost_count
        if row.energy_kwh is not None:
            total.energy_by_location[row.location_type] += row.energy_kwh
        if row.cost_amount is not None:
            total.cost_by_currency[row.currency] += row.cost_amount
    return totals
