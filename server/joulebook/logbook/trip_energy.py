"""The energy, efficiency and cost of a trip."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from joulebook.logbook.capacity import convert_soc_to_energy
from joulebook.logbook.cost import calculate_flat_cost
from joulebook.logbook.money import Money, convert_energy_to_decimal

PRICE_WINDOW = timedelta(days=30)


class CurrencyTotal(NamedTuple):
    """The sums of one currency's priced sessions that ended in the PRICE_WINDOW before a trip."""

    last_end_at: datetime
    energy_kwh: float
    amount: Decimal
    currency: str


def calculate_trip_energy(
    start_soc: float | None, end_soc: float | None, capacity_kwh: float, *, is_unrecorded: bool = False
) -> float | None:
    """A rise in SOC is regeneration and gives negative energy. On an unrecorded trip it can be a charge: None."""
    if start_soc is None or end_soc is None or (is_unrecorded and end_soc > start_soc):
        return None
    return convert_soc_to_energy(start_soc - end_soc, capacity_kwh)


def calculate_wh_per_km(energy_kwh: float | None, distance_km: float | None) -> float | None:
    if energy_kwh is None or not distance_km:
        return None
    return energy_kwh * 1000 / distance_km


def calculate_trip_cost(energy_kwh: float | None, recent_totals: Sequence[CurrencyTotal]) -> Money | None:
    """Price energy_kwh at the average of the currency that was used last."""
    if energy_kwh is None or not recent_totals:
        return None
    total = max(recent_totals, key=lambda total: (total.last_end_at, total.currency))
    charged_energy_kwh = convert_energy_to_decimal(total.energy_kwh)
    if charged_energy_kwh <= 0:
        return None
    return calculate_flat_cost(max(0.0, energy_kwh), total.amount / charged_energy_kwh, total.currency)
