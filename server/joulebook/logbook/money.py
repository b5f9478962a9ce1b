"""Decimal amounts in a currency's minor units."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from itertools import accumulate, pairwise

from babel.numbers import get_currency_precision


@dataclass(frozen=True, slots=True)
class Money:
    amount: Decimal
    currency: str


def round_amount(amount: Decimal, currency: str) -> Decimal:
    """Round half up to the minor unit: 2 decimal places for EUR, 0 for JPY, 3 for KWD."""
    minor_unit = Decimal(1).scaleb(-get_currency_precision(currency))
    # Adding 0 normalizes the negative zero that a small negative amount rounds to.
    return amount.quantize(minor_unit, ROUND_HALF_UP) + 0


def round_preserving_total(amounts: Iterable[Decimal], currency: str) -> list[Decimal]:
    """Round each amount so that the results add up to the rounded sum of the exact amounts."""
    running_totals = (round_amount(total, currency) for total in accumulate(amounts, initial=Decimal(0)))
    return [total - previous_total for previous_total, total in pairwise(running_totals)]


def convert_energy_to_decimal(energy_kwh: float) -> Decimal:
    """Drop the binary floating-point error, which could otherwise tip an amount at half a minor unit."""
    return Decimal(f"{energy_kwh:.6f}")
