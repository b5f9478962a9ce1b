"""When a charge session opens, pauses, resumes and ends."""

from joulebook.logbook.alert_conditions import add_past_event, begin_condition, clear_condition
from joulebook.logbook.car_state import get_place, reports_charging, reset_charge_signals
from joulebook.logbook.charge_readings import find_charge_baseline, take_sample, update_charge_baseline
from joulebook.logbook.drafts import ChargeStatus, EnergyCounter, SessionDraft
from joulebook.logbook.signals import Signals, UnixTime
from joulebook.logbook.state import MIN_START_INTERVAL_SECONDS, ChargeStall, Fold, LogbookState
from joulebook.logbook.trips import end_trip_for_charge

LIMIT_TOLERANCE_PCT = 1
STALL_TIMEOUT_SECONDS = {"interrupted": 60, "completed": 60, "no_power": 5 * 60}


def get_resumable_session(state: LogbookState) -> SessionDraft | None:
    """Return the session of this plug-in, unless it has completed."""
    return state.session if state.session and state.session.is_resumable else None


def replace_session(fold: Fold, session: SessionDraft) -> None:
    if previous := fold.state.session:
        _close_session(fold, session.start_at)
        fold.finished_sessions.append(previous)
        session.opened_at = session.start_at = max(session.start_at, previous.start_at + MIN_START_INTERVAL_SECONDS)
        session.stopped_at = session.stopped_at and max(session.stopped_at, session.start_at)
    fold.state.session = session


def update_session(fold: Fold, at: UnixTime) -> None:
    """Follow the charge signals of the state."""
    state, signals = fold.state, fold.state.signals
    was_charge_started, state.is_charge_started = state.is_charge_started, reports_charging(state)
    session = get_resumable_session(state)

    if state.is_charge_started:
        has_power = signals.power_kw != 0 or (session is not None and session.has_unreported_power)
        if has_power or not was_charge_started:
            session = _activate_session(fold, at)
        if session:
            _set_power_flow(state, session, at, is_flowing=has_power)
    elif signals.charge_state == "Disconnected":
        if state.has_session_since_plug_in and signals.dc_power_kw:
            # Its return to 0 was lost, and it would make the next session a DC one.
            reset_charge_signals(signals)
        _disconnect_cable(fold, at)
    elif session:
        _set_power_flow(state, session, at, is_flowing=False)
        if signals.charge_state == "Complete" or (session.has_had_power and _is_stopped_at_limit(signals)):
            _finish_session(fold, session, at)
    _update_stall(state, at)
    update_charge_baseline(state, at)


def end_session_for_drive(fold: Fold, at: UnixTime) -> None:
    reset_charge_signals(fold.state.signals)
    _disconnect_cable(fold, at)
    if fold.state.session:
        fold.state.session.accepts_readings = False


def _disconnect_cable(fold: Fold, at: UnixTime) -> None:
    _close_session(fold, at)
    fold.state.is_charge_started = fold.state.has_session_since_plug_in = False
    fold.state.charge_stall = fold.state.charge_baseline = None


def _close_session(fold: Fold, at: UnixTime) -> None:
    """Prevent the session from resuming, and complete it without an alert if it is active."""
    if session := get_resumable_session(fold.state):
        _set_power_flow(fold.state, session, at, is_flowing=False)
        session.is_resumable = False
        session.status = "completed" if session.status == "active" else session.status
        _clear_charge_conditions(fold, at)


def _create_session(state: LogbookState, status: ChargeStatus, at: UnixTime) -> SessionDraft:
    signals, baseline = state.signals, find_charge_baseline(state, at)
    session = SessionDraft(
        status=status,
        opened_at=at,
        start_at=at,
        stopped_at=at,
        place=get_place(state),
        start_soc=baseline.soc_pct,
        end_soc=signals.soc_pct,
        limit_soc=signals.charge_limit_soc_pct,
        is_dc=bool(signals.fast_charger_present),
        ac_counter=EnergyCounter(baseline.ac_energy_kwh),
        dc_counter=EnergyCounter(baseline.dc_energy_kwh),
    )
    session.ac_counter.add_reading(signals.ac_energy_kwh)
    session.dc_counter.add_reading(signals.dc_energy_kwh)
    return session


def _activate_session(fold: Fold, at: UnixTime) -> SessionDraft:
    state = fold.state
    session = get_resumable_session(state)
    if session and session.status == "active":
        return session
    end_trip_for_charge(state, at)
    _clear_charge_conditions(fold, at)
    state.has_session_since_plug_in = True
    if session is None:
        session = _create_session(state, "active", at)
        replace_session(fold, session)
    elif not session.has_had_power:
        opened_at = session.opened_at
        session = state.session = _create_session(state, "active", at)
        session.opened_at = opened_at
    session.status = "active"
    return session


def _set_power_flow(state: LogbookState, session: SessionDraft, at: UnixTime, *, is_flowing: bool) -> None:
    if is_flowing != (session.stopped_at is None):
        session.stopped_at = None if is_flowing else at
        session.has_had_power = True
        take_sample(state, session, at)


def _is_stopped_at_limit(signals: Signals) -> bool:
    is_stopped = signals.charge_state == "Stopped" or signals.charge_state is None
    limit_soc_pct = signals.charge_limit_soc_pct or 100
    return is_stopped and signals.soc_pct is not None and signals.soc_pct >= limit_soc_pct - LIMIT_TOLERANCE_PCT


def _finish_session(fold: Fold, session: SessionDraft, at: UnixTime) -> None:
    soc_pct = fold.state.signals.soc_pct
    if not session.is_counting(at) and (soc_pct or 0) > (session.end_soc or 100) + LIMIT_TOLERANCE_PCT:
        # Power resumed and stopped again while no record arrived.
        session.stopped_at, session.has_gaps, session.has_had_power = at, True, True
        take_sample(fold.state, session, at, is_after_gap=True)
    _close_session(fold, at)
    session.status = "completed"
    if session.has_had_power:
        add_past_event(fold, "charge_finished", at, {"soc_pct": soc_pct, "energy_kwh": session.energy_added_kwh})


def _clear_charge_conditions(fold: Fold, at: UnixTime) -> None:
    clear_condition(fold, "charge_interrupted", at)
    clear_condition(fold, "charge_no_power", at)


def _update_stall(state: LogbookState, at: UnixTime) -> None:
    stall = _find_stall(state, at)
    if stall is None or state.charge_stall is None or stall.outcome != state.charge_stall.outcome:
        state.charge_stall = stall


def _find_stall(state: LogbookState, at: UnixTime) -> ChargeStall | None:
    charge_state, session = state.signals.charge_state, get_resumable_session(state)
    if state.signals.scheduled_charging_pending:
        return None
    if not state.has_session_since_plug_in:
        return ChargeStall("no_power", at) if charge_state == "NoPower" else None
    if session is None or session.status != "active" or session.stopped_at is None:
        return None
    if state.is_charge_started:
        return ChargeStall("no_power", at)
    if charge_state is None:
        # Without a charge state, nothing tells whether the cable is still in.
        return ChargeStall("completed", at)
    return ChargeStall("interrupted", at) if charge_state in ("Stopped", "NoPower") else None


def get_stall_deadline(state: LogbookState) -> UnixTime | None:
    stall = state.charge_stall
    return stall.began_at + STALL_TIMEOUT_SECONDS[stall.outcome] if stall else None


def expire_stall(fold: Fold, at: UnixTime) -> None:
    state = fold.state
    stall, state.charge_stall = state.charge_stall, None
    if stall is None:
        return
    if stall.outcome == "completed":
        _close_session(fold, at)
        return
    session = get_resumable_session(state)
    if session is None:
        session = _create_session(state, "no_power", stall.began_at)
        replace_session(fold, session)
        state.has_session_since_plug_in = True
    session.status = stall.outcome
    if stall.outcome == "no_power":
        begin_condition(state, "charge_no_power", stall.began_at, at, {})
    elif not session.has_been_interrupted:
        session.has_been_interrupted = True
        details = {"soc_pct": session.end_soc, "limit_soc_pct": session.limit_soc}
        begin_condition(state, "charge_interrupted", stall.began_at, at, details)
