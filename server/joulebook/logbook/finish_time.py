"""The estimated finish time of an active charge session."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import pairwise
from math import ceil
from typing import NamedTuple

from joulebook.logbook.capacity import ASSUMED_CHARGE_EFFICIENCY, convert_soc_to_energy

POWER_WINDOW = timedelta(minutes=10)
MAX_TIME_TO_FINISH = timedelta(days=14)

# An approximation of the highest DC power that a pack accepts, in kW per kWh of capacity, at SOC 0, 10, ... 100.
DC_TAPER_C_RATES = (3.0, 3.0, 2.8, 2.3, 1.85, 1.45, 1.15, 0.9, 0.65, 0.4, 0.12)
DC_TAPER_STEP_PCT = 10


class PowerReading(NamedTuple):
    at: datetime
    power_kw: float


def estimate_finish_time(
    readings: Sequence[PowerReading], *, soc: float, limit_soc: float, capacity_kwh: float, is_dc: bool
) -> datetime | None:
    """Extrapolate from the last of readings (oldest first). Return None at 0 kW or beyond MAX_TIME_TO_FINISH."""
    if not readings or readings[-1].power_kw <= 0:
        return None
    power_kw, window_hours = _calculate_recent_power(readings)
    if is_dc:
        window_soc_delta = power_kw * window_hours / capacity_kwh * 100
        hours = _integrate_dc_hours(power_kw, soc - window_soc_delta / 2, soc, limit_soc, capacity_kwh)
    else:
        hours = convert_soc_to_energy(max(0.0, limit_soc - soc), capacity_kwh) / (power_kw * ASSUMED_CHARGE_EFFICIENCY)
    if hours > MAX_TIME_TO_FINISH / timedelta(hours=1):
        return None
    return readings[-1].at + timedelta(seconds=round(hours * 3600))


def _calculate_recent_power(readings: Sequence[PowerReading]) -> tuple[float, float]:
    """Return the time-weighted mean kW and its duration in hours. Pauses are left out, since power flows again."""
    window_start_at = readings[-1].at - POWER_WINDOW
    first_index = max(0, bisect_right(readings, window_start_at, key=lambda reading: reading.at) - 1)
    energy_kwh = hours = 0.0
    for reading, next_reading in pairwise(readings[first_index:]):
        if reading.power_kw > 0:
            held_hours = (next_reading.at - max(reading.at, window_start_at)) / timedelta(hours=1)
            energy_kwh += reading.power_kw * held_hours
            hours += held_hours
    return (energy_kwh / hours if hours else readings[-1].power_kw), hours


def _integrate_dc_hours(
    power_kw: float, measured_at_soc: float, soc: float, limit_soc: float, capacity_kwh: float
) -> float:
    """A pack above the taper scales it up. A charger below the taper holds power_kw until the taper meets it."""
    if soc >= limit_soc:
        return 0.0
    taper_scale_kwh = max(capacity_kwh, power_kw / _interpolate_c_rate(measured_at_soc))
    step_count = ceil(limit_soc - soc)
    step_pct = (limit_soc - soc) / step_count
    return sum(
        convert_soc_to_energy(step_pct, capacity_kwh)
        / min(power_kw, taper_scale_kwh * _interpolate_c_rate(soc + (step + 0.5) * step_pct))
        for step in range(step_count)
    )


def _interpolate_c_rate(soc: float) -> float:
    position = min(max(soc, 0), 100) / DC_TAPER_STEP_PCT
    index = min(int(position), len(DC_TAPER_C_RATES) - 2)
    return DC_TAPER_C_RATES[index] + (DC_TAPER_C_RATES[index + 1] - DC_TAPER_C_RATES[index]) * (position - index)
