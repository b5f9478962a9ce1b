"""How fast and how far the SOC can physically change."""

from joulebook.logbook.state import SocReading

# A smaller step can be a correction by the battery management system.
MIN_SOC_JUMP_PCT = 5
# About 250 kW into, and a sustained 90 kW out of, a pack of 50 kWh.
MAX_RISE_PCT_PER_MINUTE = 8
MAX_FALL_PCT_PER_MINUTE = 3
# A loaded car with the smallest pack on a 10% grade, and after 2,500 m of descent.
MAX_REGENERATION_PCT_PER_KM = 0.7
MAX_REGENERATION_PCT = 20


def is_soc_jump(start_soc: float, end_soc: float) -> bool:
    return round(abs(end_soc - start_soc), 6) >= MIN_SOC_JUMP_PCT


def is_change_possible(start: SocReading, end: SocReading) -> bool:
    max_pct_per_minute = MAX_RISE_PCT_PER_MINUTE if end.soc_pct > start.soc_pct else MAX_FALL_PCT_PER_MINUTE
    max_change_pct = max_pct_per_minute * (end.at - start.at) / 60
    return not is_soc_jump(start.soc_pct, end.soc_pct) or abs(end.soc_pct - start.soc_pct) <= max_change_pct


def is_chargeable_rise(start: SocReading, end: SocReading) -> bool:
    """Return whether end is a jump up from start that a charger can cause. A faster one is a recalibration."""
    return end.soc_pct > start.soc_pct and is_soc_jump(start.soc_pct, end.soc_pct) and is_change_possible(start, end)


def is_soc_outlier(previous: SocReading, reading: SocReading, following: SocReading | None) -> bool:
    """Return whether reading is a jump that following contradicts, or an impossible one that it does not confirm."""
    if not is_soc_jump(previous.soc_pct, reading.soc_pct):
        return False
    if following is None:
        return not is_change_possible(previous, reading)
    has_returned = abs(following.soc_pct - previous.soc_pct) < abs(following.soc_pct - reading.soc_pct)
    return not is_change_possible(reading, following) or (has_returned and not is_change_possible(previous, reading))


def exceeds_regeneration(soc_rise_pct: float, distance_km: float) -> bool:
    return soc_rise_pct > min(MAX_REGENERATION_PCT_PER_KM * distance_km, MAX_REGENERATION_PCT)
