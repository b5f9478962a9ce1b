from datetime import UTC, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from joulebook.wording.car_parts import format_tires, format_windows
from joulebook.wording.quantities import format_distance, format_energy, format_money, format_percent, format_pressure
from joulebook.wording.times import format_time_phrase

BERLIN = ZoneInfo("Europe/Berlin")
REFERENCE = datetime(2026, 10, 2, 19, 45, tzinfo=UTC)


@pytest.mark.parametrize(
    ("distance_km", "unit", "expected"),
    [(313.4, "km", "313 km"), (313.4, "mi", "195 miles"), (1.6, "mi", "1 mile"), (1200, "km", "1,200 km")],
)
def test_distance_is_converted_to_the_unit(distance_km, unit, expected):
    assert format_distance(distance_km, unit) == expected


@pytest.mark.parametrize(("unit", "expected"), [("bar", "3.0 bar"), ("psi", "44 psi")])
def test_pressure_is_converted_to_the_unit(unit, expected):
    assert format_pressure(3.0, unit) == expected


def test_half_a_percent_rounds_up():
    assert format_percent(64.5) == "65%"


def test_energy_has_no_trailing_zero():
    assert [format_energy(13.94), format_energy(10.01)] == ["13.9 kWh", "10 kWh"]


@pytest.mark.parametrize(
    ("amount", "currency", "expected"), [("3.88", "EUR", "€3.88"), ("-0.5", "USD", "-$0.50"), ("420", "JPY", "¥420")]
)
def test_money_uses_the_symbol_and_digits_of_its_currency(amount, currency, expected):
    assert format_money(Decimal(amount), currency) == expected


@pytest.mark.parametrize(
    ("offset_hours", "expected"), [(1, "at 22:45"), (-23, "at 22:45"), (27, "on October 4 at 00:45")]
)
def test_time_phrase_is_local_and_has_a_date_from_24_hours(offset_hours, expected):
    assert format_time_phrase(REFERENCE + timedelta(hours=offset_hours), REFERENCE, BERLIN) == expected


def test_parts_are_listed_by_name():
    assert format_windows(["fd", "rp"]) == "the front driver and rear passenger windows"


def test_four_parts_are_not_listed():
    assert format_tires(["fl", "fr", "rl", "rr"]) == "all four tires"
