"""The records that can be applied only once the next SOC readings are known."""

from collections.abc import Iterable
from dataclasses import dataclass
from itertools import takewhile
from math import inf

from msgspec.structs import replace

from joulebook.logbook.signals import Record, UnixTime
from joulebook.logbook.soc_limits import (
    exceeds_regeneration,
    is_change_possible,
    is_chargeable_rise,
    is_soc_jump,
    is_soc_outlier,
)
from joulebook.logbook.state import LogbookState, SocReading
from joulebook.logbook.trips import end_trip_for_unrecorded_charge, get_open_trip

# The car sends a changed SOC within 30 s, and repeats an unchanged one after 5 min.
CORRECTION_TIMEOUT_SECONDS = 90
CONFIRMATION_TIMEOUT_SECONDS = 6 * 60
# The shortest silence that can hide a stop and a charge.
MIN_CHARGE_SILENCE_SECONDS = 2 * 60


@dataclass
class Lookahead:
    """The first readings from a record on. No record after end_at changes them."""

    end_at: UnixTime
    soc_reading: SocReading | None = None
    next_soc_reading: SocReading | None = None
    odometer_km: float | None = None
    dc_energy_kwh: float | None = None


def get_lookahead_seconds(state: LogbookState, record: Record) -> float:
    """Return the longest time that record waits for SOC readings, or 0 when it does not depend on any."""
    previous_soc, soc_pct = state.signals.soc_pct, record.signals.soc_pct
    if previous_soc is None:
        return 0
    if soc_pct is None:
        return CORRECTION_TIMEOUT_SECONDS if state.is_driving and _follows_silence(state, record) else 0
    if not is_soc_jump(previous_soc, soc_pct):
        return 0
    previous_reading = SocReading(state.signal_times["soc_pct"], previous_soc)
    is_possible = is_change_possible(previous_reading, SocReading(record.at, soc_pct))
    return CORRECTION_TIMEOUT_SECONDS if is_possible else CONFIRMATION_TIMEOUT_SECONDS


def collect_lookahead(records: Iterable[Record], previous_soc: float | None, timeout_at: UnixTime) -> Lookahead:
    """Read records up to their first SOC reading, or their second if the first is a jump, and at most to timeout_at."""
    lookahead = Lookahead(end_at=timeout_at)
    for record in takewhile(lambda record: record.at <= timeout_at, records):
        signals = record.signals
        lookahead.odometer_km = lookahead.odometer_km or signals.odometer_km
        lookahead.dc_energy_kwh = lookahead.dc_energy_kwh or signals.dc_energy_kwh
        if signals.soc_pct is None:
            continue
        if lookahead.soc_reading:
            lookahead.end_at, lookahead.next_soc_reading = record.at, SocReading(record.at, signals.soc_pct)
            break
        lookahead.soc_reading = SocReading(record.at, signals.soc_pct)
        if previous_soc is None or not is_soc_jump(previous_soc, signals.soc_pct):
            lookahead.end_at = record.at
            break
    return lookahead


def apply_lookahead(state: LogbookState, record: Record, lookahead: Lookahead) -> Record:
    """Return record without a false SOC. End the open trip if the SOC shows a charge just before record."""
    state.lookahead_end_at = max(state.lookahead_end_at, lookahead.end_at)
    previous_soc, reading = state.signals.soc_pct, lookahead.soc_reading
    if previous_soc is None or reading is None:
        return record
    previous_reading = SocReading(state.signal_times["soc_pct"], previous_soc)
    if is_soc_outlier(previous_reading, reading, lookahead.next_soc_reading):
        return Record(record.at, replace(record.signals, soc_pct=None))
    soc_rise_pct = reading.soc_pct - previous_soc
    if (
        get_open_trip(state)
        and is_chargeable_rise(previous_reading, reading)
        and (not state.is_driving or _has_charged_in_silence(state, record, lookahead, soc_rise_pct))
    ):
        end_trip_for_unrecorded_charge(state)
        # The trip or session that record starts must not start from the SOC before the charge.
        return Record(record.at, replace(record.signals, soc_pct=reading.soc_pct))
    return record


def _has_charged_in_silence(state: LogbookState, record: Record, lookahead: Lookahead, soc_rise_pct: float) -> bool:
    """Regeneration raises the SOC too, but only over a distance, and it leaves the charge counter unchanged."""
    if not _follows_silence(state, record):
        return False
    has_counter_changed = lookahead.dc_energy_kwh not in (None, 0, state.signals.dc_energy_kwh)
    start_km, end_km = state.signals.odometer_km, lookahead.odometer_km
    return has_counter_changed or exceeds_regeneration(soc_rise_pct, end_km - start_km if start_km and end_km else inf)


def _follows_silence(state: LogbookState, record: Record) -> bool:
    return record.at - (state.last_record_at or record.at) >= MIN_CHARGE_SILENCE_SECONDS
