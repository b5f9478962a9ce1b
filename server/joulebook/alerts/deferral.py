"""Applies the user's quiet hours to alerts."""

from datetime import datetime

from sqlalchemy import select

from joulebook.accounts.models import User
from joulebook.alerts.enabled_types import get_enabled_alert_types
from joulebook.alerts.models import AlertEvent
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.logbook.alert_types import AlertType
from joulebook.logbook.quiet_hours import compute_deferred_until
from joulebook.services import get_now


def find_quiet_hours_end(user: User, alert_type: AlertType, now: datetime) -> datetime | None:
    """Return None if an alert of alert_type may be shown at now."""
    return compute_deferred_until(alert_type, now, user.quiet_start, user.quiet_end, user.zone_info)


def update_deferred_alerts(user: User) -> None:
    """Delete the deferred alerts of disabled types, and move the others to the end of quiet hours or to now.

    Does not commit.
    """
    now = get_now()
    enabled_types = get_enabled_alert_types(user)
    alerts = db.session.scalars(
        select(AlertEvent)
        .join(AlertEvent.car)
        .where(Car.user_id == user.id, AlertEvent.delivered_at.is_(None), AlertEvent.deferred_until > now)
        .with_for_update(of=AlertEvent)
    )
    for alert in alerts:
        deferred_until = find_quiet_hours_end(user, alert.type, now) or now
        if alert.type not in enabled_types:
            db.session.delete(alert)
        elif deferred_until != alert.deferred_until:
            alert.deferred_until = deferred_until
            # Each device has to replace the notification that it scheduled.
            alert.is_scheduled = False
            alert.acknowledged_session_ids = []
