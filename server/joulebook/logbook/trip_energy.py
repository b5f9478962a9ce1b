"""The energy, efficiency and cost of a trip."""

from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from operator import attrgetter
from typing import NamedTuple

from joulebook.logbook.capacity import convert_soc_to_energy
from joulebook.logbook.cost import calculate_flat_cost
from joulebook.logbook.money import Money, convert_energy_to_decimal

PRICE_WINDOW = timedelta(days=30)

_get_end_time = attrgetter("end_at")


class PricedCharge(NamedTuple):
    end_at: datetime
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


def calculate_trip_cost(energy_kwh: float | None, start_at: datetime, charges: Sequence[PricedCharge]) -> Money | None:
    """Price energy_kwh at the average of the charges (sorted by end_at) in PRICE_WINDOW before start_at."""
    first_index = bisect_left(charges, start_at - PRICE_WINDOW, key=_get_end_time)
    recent_charges = charges[first_index : bisect_right(charges, start_at, key=_get_end_time)]
    if energy_kwh is None or not recent_charges:
        return None
    currency = recent_charges[-1].currency
    counted_charges = [charge for charge in recent_charges if charge.currency == currency]
    charged_energy_kwh = convert_energy_to_decimal(sum(charge.energy_kwh for charge in counted_charges))
    if charged_energy_kwh <= 0:
        return None
    price_per_kwh = sum(charge.amount for charge in counted_charges) / charged_energy_kwh
    return calculate_flat_cost(max(0.0, energy_kwh), price_per_kwh, currency)
