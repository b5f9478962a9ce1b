"""Turns the alert conditions of folds into alert events, under the owner's rules."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import msgspec
from sqlalchemy import insert, select

from joulebook.alerts.deferral import find_quiet_hours_end
from joulebook.alerts.enabled_types import get_enabled_alert_types
from joulebook.alerts.models import AlertEvent
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.alert_selection import Alert, AlertHistory, select_alerts
from joulebook.logbook.alert_types import AlertType
from joulebook.logbook.signals import UnixTime
from joulebook.telemetry.runs import CarRun
from joulebook.telemetry.times import to_datetime

SESSION_ALERT_TYPES: tuple[AlertType, ...] = ("charge_finished", "charge_interrupted", "charge_no_power")

_history_decoder = msgspec.msgpack.Decoder(AlertHistory)


def store_alert_events(runs: Sequence[CarRun], now: datetime) -> dict[UUID, UnixTime | None]:
    """Return per car the next time at which an event can fall due. Call it after store_sessions."""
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


def _build_row(run: CarRun, alert: Alert, now: datetime) -> dict[str, Any]:
    user, alert_type = run.car.user, alert.condition.type
    details = alert.condition.details
    if alert_type in SESSION_ALERT_TYPES and (session_id := _find_session_id(run, alert)):
        details = {**details, "session_id": str(session_id)}
    return {
        "car_id": run.car.id,
        "type": alert_type,
        "at": to_datetime(alert.at),
        "details": details,
        "deferred_until": find_quiet_hours_end(user, alert_type, now),
    }


def _find_session_id(run: CarRun, alert: Alert) -> UUID | None:
    # start_at cannot select the session: it moves past the alert when power reaches a no_power session.
    sessions = [session for session in run.fold.sessions if session.opened_at <= alert.condition.fires_at]
    if not sessions:
        return None
    start_at = to_datetime(sessions[-1].start_at)
    return db.session.scalar(select(ChargeSession.id).filter_by(car_id=run.car.id, start_at=start_at))
