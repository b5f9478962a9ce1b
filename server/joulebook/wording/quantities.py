"""Metric values as English text in the user's units, for voice answers and alerts."""

import math
from decimal import Decimal

from babel.numbers import format_currency, format_decimal

from joulebook.logbook.geo import KM_PER_MILE

LOCALE = "en_US"
PSI_PER_BAR = 14.503774


def round_half_up(value: float, fraction_digit_count: int = 0) -> float:
    """Round as the app does. The built-in round() would show 64.5 as 64 beside the app's 65."""
    scale: int = 10**fraction_digit_count
    return math.floor(value * scale + 0.5) / scale


def format_number(value: float, fraction_digit_count: int = 0) -> str:
    return format_decimal(round_half_up(value, fraction_digit_count), locale=LOCALE)


def format_percent(value_pct: float) -> str:
    return f"{format_number(value_pct)}%"


def convert_distance(distance_km: float, unit: str) -> float:
    """Convert to `unit`, which is "km" or "mi"."""
    return distance_km / KM_PER_MILE if unit == "mi" else distance_km


def format_distance(distance_km: float, unit: str) -> str:
    """Format in `unit`, "km" or "mi". Miles are spelled out, because speech engines misread "mi"."""
    number = format_number(convert_distance(distance_km, unit))
    if unit == "mi":
        return f"{number} {'mile' if number == '1' else 'miles'}"
    return f"{number} km"


def format_pressure(pressure_bar: float, unit: str) -> str:
    """Format in `unit`, "bar" or "psi"."""
    if unit == "psi":
        return f"{format_number(pressure_bar * PSI_PER_BAR)} psi"
    return f"{round_half_up(pressure_bar, 1):.1f} bar"


def format_power(power_kw: float) -> str:
    return f"{format_number(power_kw, 1)} kW"


def format_energy(energy_kwh: float) -> str:
    return f"{format_number(energy_kwh, 1)} kWh"


def format_money(amount: Decimal | float, currency: str) -> str:
    return format_currency(amount, currency, locale=LOCALE)
