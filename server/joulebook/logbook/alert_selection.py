"""Which conditions become alerts: once per condition, and once an hour per type."""

from collections.abc import Collection
from typing import NamedTuple

from msgspec import Struct

from joulebook.logbook.alert_conditions import get_next_condition_time
from joulebook.logbook.alert_types import AlertCondition, AlertType
from joulebook.logbook.signals import UnixTime
from joulebook.logbook.state import Fold

MIN_ALERT_INTERVAL_SECONDS = 60 * 60
MAX_EVENT_AGE_SECONDS = 60 * 60


class LastAlert(Struct, frozen=True, array_like=True):
    at: UnixTime
    raised_at: UnixTime


# The last alert of each type. Alerts cannot be recalled, so a refold does not rewind this.
AlertHistory = dict[AlertType, LastAlert]


class Alert(NamedTuple):
    at: UnixTime
    condition: AlertCondition


class AlertSelection(NamedTuple):
    alerts: list[Alert]
    next_due_at: UnixTime | None


def select_alerts(
    fold: Fold, history: AlertHistory, enabled_types: Collection[AlertType], *, horizon: UnixTime, now: UnixTime
) -> AlertSelection:
    """Return the alerts to raise at now, and add them to history. The fold is complete up to horizon."""
    alerts: list[Alert] = []
    due_times = [get_next_condition_time(fold, horizon)]

    def raise_alert(condition: AlertCondition, at: UnixTime) -> None:
        history[condition.type] = LastAlert(at, now)
        alerts.append(Alert(at, condition))

    for condition in fold.past_conditions:
        is_recent = now - condition.fires_at <= MAX_EVENT_AGE_SECONDS
        is_within_limit = condition.fires_at >= _get_limit_end(history, condition.type)
        if is_recent and is_within_limit and _is_unreported(condition, history, enabled_types):
            raise_alert(condition, condition.fires_at)

    # Behind a backlog, the next records may show that a condition cleared long ago.
    is_catching_up = now - horizon > MAX_EVENT_AGE_SECONDS
    for condition in fold.state.alert_conditions.values():
        if condition.fires_at <= horizon and _is_unreported(condition, history, enabled_types):
            at = max(condition.fires_at, _get_limit_end(history, condition.type))
            if at <= horizon and not is_catching_up:
                raise_alert(condition, at)
            else:
                due_times.append(at)
    return AlertSelection(alerts, min(filter(None, due_times), default=None))


def _is_unreported(condition: AlertCondition, history: AlertHistory, enabled_types: Collection[AlertType]) -> bool:
    last_alert = history.get(condition.type)
    return condition.type in enabled_types and (last_alert is None or last_alert.at < condition.began_at)


def _get_limit_end(history: AlertHistory, alert_type: AlertType) -> UnixTime:
    return history[alert_type].raised_at + MIN_ALERT_INTERVAL_SECONDS if alert_type in history else 0
