from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from joulebook.logbook.money import Money
from joulebook.logbook.trip_energy import CurrencyTotal, calculate_trip_cost, calculate_trip_energy

START_AT = datetime(2026, 9, 14, tzinfo=UTC)


def build_total(days_before, energy_kwh, amount, currency="EUR"):
    return CurrencyTotal(START_AT - timedelta(days=days_before), energy_kwh, Decimal(amount), currency)


@pytest.mark.parametrize(("end_soc", "expected_kwh"), [(70, 7.5), (82, -1.5), (None, None)])
def test_energy_is_soc_drop_times_capacity(end_soc, expected_kwh):
    assert calculate_trip_energy(80, end_soc, 75) == pytest.approx(expected_kwh)


@pytest.mark.parametrize("totals", [[], [build_total(1, 0, "3")]])
def test_cost_is_null_without_charged_energy(totals):
    assert calculate_trip_cost(10, totals) is None


def test_only_latest_currency_counts():
    totals = [build_total(5, 10, "3"), build_total(1, 10, "50", "NOK")]

    assert calculate_trip_cost(2, totals) == Money(Decimal("10.00"), "NOK")


def test_negative_energy_costs_nothing():
    assert calculate_trip_cost(-2, [build_total(1, 10, "3")]) == Money(Decimal(0), "EUR")


def test_unrecorded_trip_with_soc_rise_has_unknown_energy():
    assert calculate_trip_energy(50, 60, 75, is_unrecorded=True) is None
