from datetime import UTC, datetime, timedelta

import pytest

from joulebook.logbook.finish_time import PowerReading, estimate_finish_time

START_AT = datetime(2026, 9, 14, 20, tzinfo=UTC)


def estimate_minutes_left(power_by_minute, soc=50, limit_soc=90, is_dc=False):
    readings = [PowerReading(START_AT + timedelta(minutes=minute), kw) for minute, kw in power_by_minute.items()]
    finish_at = estimate_finish_time(readings, soc=soc, limit_soc=limit_soc, capacity_kwh=75, is_dc=is_dc)
    return finish_at and (finish_at - readings[-1].at) / timedelta(minutes=1)


def test_ac_estimate_allows_for_charging_losses():
    assert estimate_minutes_left({0: 10}) == pytest.approx(195.65, abs=0.02)


def test_power_is_weighted_by_time_over_last_ten_minutes():
    assert estimate_minutes_left({0: 2, 10: 8, 25: 12, 30: 12}) == estimate_minutes_left({0: 10})


def test_earlier_pause_does_not_lower_power():
    assert estimate_minutes_left({0: 10, 2: 0, 9: 10}) == estimate_minutes_left({0: 10})


@pytest.mark.parametrize("power_kw", [0, 1e-9])
def test_estimate_is_null_without_usable_power(power_kw):
    assert estimate_minutes_left({0: power_kw}) is None


@pytest.mark.parametrize("is_dc", [False, True])
def test_no_time_is_left_above_limit(is_dc):
    assert estimate_minutes_left({0: 10}, soc=91, is_dc=is_dc) == 0


def test_dc_estimate_follows_taper():
    minutes_at_constant_power = 12

    assert estimate_minutes_left({0: 150}, is_dc=True) > 1.5 * minutes_at_constant_power


def test_slow_dc_charger_holds_its_power_below_taper():
    assert estimate_minutes_left({0: 45}, soc=20, limit_soc=60, is_dc=True) == pytest.approx(40)
