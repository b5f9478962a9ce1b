from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from joulebook.logbook.money import Money
from joulebook.logbook.trip_energy import PricedCharge, calculate_trip_cost, calculate_trip_energy

START_AT = datetime(2026, 9, 14, tzinfo=UTC)


def build_charge(days_before, energy_kwh, amount, currency="EUR"):
    return PricedCharge(START_AT - timedelta(days=days_before), energy_kwh, Decimal(amount), currency)


@pytest.mark.parametrize(("end_soc", "expected_kwh"), [(70, 7.5), (82, -1.5), (None, None)])
def test_energy_is_soc_drop_times_capacity(end_soc, expected_kwh):
    assert calculate_trip_energy(80, end_soc, 75) == pytest.approx(expected_kwh)


def test_price_is_weighted_by_energy():
    charges = [build_charge(20, 30, "6"), build_charge(1, 10, "6")]

    assert calculate_trip_cost(10, START_AT, charges) == Money(Decimal("3.00"), "EUR")


def test_cost_is_null_without_charge_in_previous_30_days():
    assert calculate_trip_cost(10, START_AT, [build_charge(31, 10, "3"), build_charge(-1, 10, "3")]) is None


def test_only_latest_currency_counts():
    charges = [build_charge(5, 10, "3"), build_charge(1, 10, "50", "NOK")]

    assert calculate_trip_cost(2, START_AT, charges) == Money(Decimal("10.00"), "NOK")


def test_negative_energy_costs_nothing():
    assert calculate_trip_cost(-2, START_AT, [build_charge(1, 10, "3")]) == Money(Decimal(0), "EUR")


def test_unrecorded_trip_with_soc_rise_has_unknown_energy():
    assert calculate_trip_energy(50, 60, 75, is_unrecorded=True) is None
