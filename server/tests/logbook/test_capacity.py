from dataclasses import replace

import pytest

from joulebook.logbook.capacity import ChargeMeasurement, ExclusionReason, estimate_capacity, find_exclusion_reason

CHARGE = ChargeMeasurement(
    is_active=False, start_soc=30, end_soc=80, energy_added_kwh=40, battery_energy_kwh=None, is_energy_estimated=False
)


def test_efficiency_is_assumed_without_battery_energy():
    estimate = estimate_capacity(CHARGE)

    assert (estimate.capacity_kwh, estimate.is_efficiency_measured) == (pytest.approx(73.6), False)


def test_battery_energy_replaces_assumed_efficiency():
    estimate = estimate_capacity(replace(CHARGE, battery_energy_kwh=35))

    assert (estimate.capacity_kwh, estimate.is_efficiency_measured) == (pytest.approx(70), True)


def test_margin_combines_soc_and_energy_uncertainty():
    assert estimate_capacity(replace(CHARGE, battery_energy_kwh=35)).margin_kwh == pytest.approx(2.8)


@pytest.mark.parametrize(("end_soc", "expected_is_reliable"), [(50.3, False), (53.3, False), (53.7, True)])
def test_estimate_is_reliable_only_within_five_percent_margin(end_soc, expected_is_reliable):
    assert estimate_capacity(replace(CHARGE, start_soc=20.3, end_soc=end_soc)).is_reliable is expected_is_reliable


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"is_active": True}, ExclusionReason.IN_PROGRESS),
        ({"energy_added_kwh": 0}, ExclusionReason.NO_ENERGY),
        ({"is_energy_estimated": True}, ExclusionReason.ENERGY_ESTIMATED),
        ({"start_soc": None}, ExclusionReason.SOC_UNKNOWN),
        ({"end_soc": 59.9}, ExclusionReason.SOC_DELTA_TOO_SMALL),
    ],
)
def test_excluded_charge_gives_reason_and_no_estimate(changes, expected_reason):
    charge = replace(CHARGE, **changes)

    assert (find_exclusion_reason(charge), estimate_capacity(charge)) == (expected_reason, None)
