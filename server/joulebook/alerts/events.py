"""Turns the alert conditions of folds into alert events, under the owner's rules."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import msgspec
from sqlalchemy import insert

from joulebook.accounts.models import User
from joulebook.alerts.deferral import find_quiet_hours_end
from joulebook.alerts.models import AlertEvent
from joulebook.database import db
from joulebook.logbook.alert_selection import Alert, AlertHistory, select_alerts
from joulebook.logbook.alert_types import CATEGORY_BY_ALERT_TYPE, DIAGNOSTICS_ALERT_TYPES, AlertType
from joulebook.logbook.signals import UnixTime
from joulebook.telemetry.runs import CarRun
from joulebook.telemetry.times import to_datetime

_history_decoder = msgspec.msgpack.Decoder(AlertHistory)


def store_alert_events(runs: Sequence[CarRun], now: datetime) -> dict[UUID, UnixTime | None]:
    """Return per car the next time at which an event can fall due."""
    rows, due_times = [], {}
    for run in runs:
        encoded_history = run.logbook.encoded_alert_history
        history = _history_decoder.decode(encoded_history) if encoded_history else {}
        enabled_types = get_enabled_alert_types(run.car.user) if run.car.is_recording else set()
        alerts, due_times[run.car.id] = select_alerts(
            run.fold, history, enabled_types, horizon=run.horizon, now=now.timestamp()
        )
        if alerts:
            run.logbook.encoded_alert_history = msgspec.msgpack.encode(history)
            rows += [_build_row(run, alert, now) for alert in alerts]
    if rows:
        db.session.execute(insert(AlertEvent), rows)
    return due_times


def get_enabled_alert_types(user: User) -> set[AlertType]:
    return {
        alert_type
        for alert_type, category in CATEGORY_BY_ALERT_TYPE.items()
        if category not in user.disabled_alert_categories
        and alert_type not in user.muted_alert_types
        and (user.has_diagnostics_consent or alert_type not in DIAGNOSTICS_ALERT_TYPES)
    }


def _build_row(run: CarRun, alert: Alert, now: datetime) -> dict[str, Any]:
    user, alert_type = run.car.user, alert.condition.type
    return {
        "car_id": run.car.id,
        "type": alert_type,
        "at": to_datetime(alert.at),
        "details": alert.condition.details,
        "deferred_until": find_quiet_hours_end(user, alert_type, now),
    }
