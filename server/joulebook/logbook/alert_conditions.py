"""When the condition of each alert begins and clears."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from typing import Any

from msgspec.structs import replace

from joulebook.logbook.alert_types import AlertCondition, AlertType
from joulebook.logbook.car_state import get_place, is_charging
from joulebook.logbook.geo import is_at_home
from joulebook.logbook.signals import Signals, Tire, UnixTime
from joulebook.logbook.state import Fold, LogbookState

UNATTENDED_TIMEOUT_SECONDS = 10 * 60
TIRE_HYSTERESIS_BAR = 0.2
SOC_HYSTERESIS_PCT = 5
PLUG_IN_REMINDER_TIME = time(21)


def begin_condition(
    state: LogbookState, alert_type: AlertType, began_at: UnixTime, fires_at: UnixTime, details: dict[str, Any]
) -> None:
    """Do nothing if the condition already holds."""
    if alert_type not in state.alert_conditions:
        state.alert_conditions[alert_type] = AlertCondition(alert_type, began_at, fires_at, details)


def clear_condition(fold: Fold, alert_type: AlertType, at: UnixTime) -> None:
    condition = fold.state.alert_conditions.pop(alert_type, None)
    if condition and condition.fires_at <= at:
        fold.past_conditions.append(condition)


def add_past_event(fold: Fold, alert_type: AlertType, at: UnixTime, details: dict[str, Any]) -> None:
    fold.past_conditions.append(AlertCondition(alert_type, at, at, details))


def find_low_tires(signals: Signals, threshold_bar: float) -> dict[Tire, float | None]:
    """Return the pressure of each tire that is below threshold_bar or has the car's own warning."""
    warned_tires = (signals.tire_soft_warnings or ()) + (signals.tire_hard_warnings or ())
    return {
        tire: bar
        for tire, bar in signals.tires_bar.items()
        if (bar is not None and bar < threshold_bar) or tire in warned_tires
    }


def update_alert_conditions(fold: Fold, at: UnixTime) -> None:
    """Evaluate the conditions that follow from the signals. The charge session reports its own."""
    _update_security_conditions(fold, at)
    _update_tire_condition(fold, at)
    _update_battery_condition(fold, at)
    _update_plug_in_condition(fold, at)
    _update_software_condition(fold, at)


def _update_security_conditions(fold: Fold, at: UnixTime) -> None:
    state, signals = fold.state, fold.state.signals
    is_unattended = not state.is_driving and not signals.driver_seat_occupied
    fires_at = at + UNATTENDED_TIMEOUT_SECONDS
    if is_unattended and signals.locked is False:
        begin_condition(state, "left_unlocked", at, fires_at, {})
    else:
        clear_condition(fold, "left_unlocked", at)
    if is_unattended and (windows := [window for window, is_open in signals.windows_open.items() if is_open]):
        condition = state.alert_conditions.get("window_open") or AlertCondition("window_open", at, fires_at)
        state.alert_conditions["window_open"] = replace(condition, details={"windows": windows})
    else:
        clear_condition(fold, "window_open", at)


def _update_tire_condition(fold: Fold, at: UnixTime) -> None:
    state, threshold_bar = fold.state, fold.settings.low_tire_bar
    low_tires = find_low_tires(state.signals, threshold_bar)
    condition = state.alert_conditions.get("low_tire_pressure")
    if condition:
        unrecovered_tires = find_low_tires(state.signals, round(threshold_bar + TIRE_HYSTERESIS_BAR, 3))
        if unrecovered_tires.keys().isdisjoint(condition.details["tires"]):
            clear_condition(fold, "low_tire_pressure", at)
    if low_tires:
        begin_condition(state, "low_tire_pressure", at, at, {"tires": low_tires})


def _update_battery_condition(fold: Fold, at: UnixTime) -> None:
    soc_pct, threshold_pct = fold.state.signals.soc_pct, fold.settings.low_soc_pct
    if soc_pct is None or soc_pct >= threshold_pct + SOC_HYSTERESIS_PCT:
        clear_condition(fold, "low_battery", at)
    elif soc_pct < threshold_pct and not is_charging(fold.state):
        begin_condition(fold.state, "low_battery", at, at, {"soc_pct": soc_pct})


def _update_plug_in_condition(fold: Fold, at: UnixTime) -> None:
    state, soc_pct = fold.state, fold.state.signals.soc_pct
    condition = state.alert_conditions.get("not_plugged_in")
    if condition and condition.fires_at <= at:
        condition = _advance_plug_in_reminder(fold, condition, at)
    if not _needs_plug_in(fold):
        clear_condition(fold, "not_plugged_in", at)
    elif condition is None or condition.fires_at > at:
        fires_at = next(_iterate_reminder_times(fold, at))
        state.alert_conditions["not_plugged_in"] = AlertCondition(
            "not_plugged_in", fires_at, fires_at, {"soc_pct": soc_pct}
        )


def _needs_plug_in(fold: Fold) -> bool:
    state, signals = fold.state, fold.state.signals
    is_soc_low = signals.soc_pct is not None and signals.soc_pct < fold.settings.low_soc_pct
    if not is_soc_low or state.is_driving or signals.charge_state != "Disconnected":
        return False
    place = get_place(state)
    return is_at_home(fold.settings.home, place.position, place.located_at_home)


def _advance_plug_in_reminder(fold: Fold, condition: AlertCondition, at: UnixTime) -> AlertCondition:
    """Each evening is a condition of its own. Move to the latest one up to at."""
    for reminder_at in _iterate_reminder_times(fold, condition.fires_at):
        if reminder_at > at:
            break
        condition = replace(condition, began_at=reminder_at, fires_at=reminder_at)
    fold.state.alert_conditions["not_plugged_in"] = condition
    return condition


def _iterate_reminder_times(fold: Fold, start_at: UnixTime) -> Iterator[UnixTime]:
    day = datetime.fromtimestamp(start_at, fold.settings.zone).date()
    while True:
        reminder_at = datetime.combine(day, PLUG_IN_REMINDER_TIME, fold.settings.zone).timestamp()
        if reminder_at >= start_at:
            yield reminder_at
        day += timedelta(days=1)


def _update_software_condition(fold: Fold, at: UnixTime) -> None:
    state, version = fold.state, fold.state.signals.pending_software_version
    if not version or version == state.signals.software_version:
        clear_condition(fold, "software_update", at)
    elif version != state.announced_software_version:
        clear_condition(fold, "software_update", at)
        state.announced_software_version = version
        begin_condition(state, "software_update", at, at, {"version": version})


def get_next_condition_time(fold: Fold, after: UnixTime) -> UnixTime | None:
    """Return the first time later than after at which a condition fires with no further record."""
    conditions = fold.state.alert_conditions
    times = [condition.fires_at for condition in conditions.values() if condition.fires_at > after]
    if "not_plugged_in" in conditions:
        times.append(next(time for time in _iterate_reminder_times(fold, after) if time > after))
    return min(times, default=None)
