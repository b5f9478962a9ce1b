"""The energy, SOC and samples of a charge session."""

from joulebook.logbook.car_state import get_place
from joulebook.logbook.drafts import SessionDraft
from joulebook.logbook.series import build_sample_row
from joulebook.logbook.signals import Record, UnixTime
from joulebook.logbook.state import ChargeBaseline, LogbookState

# After this long without a record the last power value is no longer trusted, and the curves have a gap.
POWER_HOLD_SECONDS = 5 * 60
# Short enough that the charge itself has hardly raised the SOC.
WAKE_SOC_SECONDS = 30
# A resend repairs a lost change to Charging within this time.
MAX_BASELINE_AGE_SECONDS = 11 * 60
# 5 points of the smallest pack. A larger rise is an unrecorded charge, and must not count twice.
MAX_MISSED_ENERGY_KWH = 2.5


def find_charge_baseline(state: LogbookState, at: UnixTime) -> ChargeBaseline:
    """Return the current readings, or the last ones before the battery began to gain energy unannounced."""
    signals, baseline = state.signals, state.charge_baseline
    if baseline and baseline.dc_energy_kwh is not None and at - baseline.at <= MAX_BASELINE_AGE_SECONDS:
        missed_energy_kwh = (signals.dc_energy_kwh or 0) - baseline.dc_energy_kwh
        if 0 < missed_energy_kwh <= MAX_MISSED_ENERGY_KWH:
            return baseline
    return ChargeBaseline(at, signals.soc_pct, signals.ac_energy_kwh, signals.dc_energy_kwh)


def update_charge_baseline(state: LogbookState, at: UnixTime) -> None:
    is_waiting = state.signals.charge_state in ("NoPower", "Stopped", "Starting") and not state.is_charge_started
    is_counted = state.session is not None and state.session.has_had_power and state.session.is_counting(at)
    state.charge_baseline = find_charge_baseline(state, at) if is_waiting and not is_counted else None


def record_session_readings(state: LogbookState, record: Record, silence_seconds: float) -> None:
    """Apply a record whose signals are already merged into the state, before any change of status."""
    session, signals = state.session, record.signals
    if session is None or not session.accepts_readings:
        return
    previous_total_kwh = session.billed_counter.total_kwh
    session.ac_counter.add_reading(signals.ac_energy_kwh)
    session.dc_counter.add_reading(signals.dc_energy_kwh)
    if signals.power_kw is not None:
        session.has_unreported_power = False
    if signals.soc_pct is not None and _is_start_soc_stale(state, session, record.at):
        session.start_soc = signals.soc_pct

    if session.stopped_at is None:
        session.power_integral_kwh += (session.power_kw or 0) * min(silence_seconds, POWER_HOLD_SECONDS) / 3600
        is_after_gap = silence_seconds > POWER_HOLD_SECONDS
        session.has_gaps = session.has_gaps or is_after_gap
        take_sample(state, session, record.at, is_after_gap=is_after_gap)
    elif session.is_counting(record.at):
        take_sample(state, session, session.stopped_at)
    elif state.is_charge_started and session.billed_counter.total_kwh > previous_total_kwh:
        session.has_unreported_power = True


def _is_start_soc_stale(state: LogbookState, session: SessionDraft, at: UnixTime) -> bool:
    """A waking car can report Charging before its SOC. A start from before the silence would skew the capacity."""
    previous_reading = state.soc_baseline
    is_old = previous_reading is not None and previous_reading.at < state.woke_at <= session.start_at
    return is_old and at - state.woke_at <= WAKE_SOC_SECONDS


def take_sample(state: LogbookState, session: SessionDraft, at: UnixTime, *, is_after_gap: bool = False) -> None:
    """Count the readings up to now, and append them to the curves."""
    signals = state.signals
    session.ac_counter.counted_kwh = session.ac_counter.total_kwh
    session.dc_counter.counted_kwh = session.dc_counter.total_kwh
    session.end_soc = signals.soc_pct
    if session.start_soc is None:
        session.start_soc = signals.soc_pct
    session.limit_soc = signals.charge_limit_soc_pct
    is_flowing = session.stopped_at is None
    session.power_kw = (signals.power_kw or None) if is_flowing else 0.0
    if is_flowing:
        session.place = get_place(state)
        session.is_dc = session.is_dc or bool(signals.fast_charger_present or signals.dc_power_kw)
    if session.power_kw:
        session.max_kw = max(session.max_kw or 0, session.power_kw)
    if session.has_had_power:
        energies_kwh = (session.ac_counter.counted_kwh, session.dc_counter.counted_kwh, session.power_integral_kwh)
        row = build_sample_row(at, session.power_kw, session.end_soc, energies_kwh, is_flowing, is_after_gap)
        session.samples.rows.append(row)
