from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select

from joulebook.accounts.models import User
from joulebook.alerts.deferral import find_quiet_hours_end
from joulebook.alerts.enabled_types import get_enabled_alert_types
from joulebook.alerts.models import AlertEvent
from joulebook.alerts.responses import build_alert_response
from joulebook.alerts.schemas import AlertList, AlertPage, AlertResponse
from joulebook.api.errors import NotFoundError
from joulebook.api.pagination import PageQuery, fetch_page
from joulebook.auth.models import AuthSession
from joulebook.cars.service import list_user_cars
from joulebook.database import db
from joulebook.services import get_now

# Counts from the time an alert fell due, and covers a device that was off for a day and a night.
PENDING_PERIOD = timedelta(hours=36)
MAX_PENDING_COUNT = 50


def select_user_alerts(user: User) -> Select[AlertEvent]:
    return select(AlertEvent).where(AlertEvent.car_id.in_([car.id for car in list_user_cars(user)]))


def fetch_alert_page(user: User, query: PageQuery) -> AlertPage:
    page = fetch_page(select_user_alerts(user), query, AlertEvent.at, AlertEvent.id)
    return AlertPage(items=[build_alert_response(alert) for alert in page.rows], next_cursor=page.next_cursor)


def list_pending_alerts(session: AuthSession) -> AlertList:
    """Return the recent alerts that the device of session has not acknowledged and that fell due since it signed in."""
    due_at = func.coalesce(AlertEvent.delivered_at, AlertEvent.deferred_until)
    alerts = db.session.scalars(
        select_user_alerts(session.user)
        .where(
            due_at >= max(session.created_at, get_now() - PENDING_PERIOD),
            AlertEvent.type.in_(get_enabled_alert_types(session.user)),
            ~AlertEvent.acknowledged_session_ids.contains([session.id]),
        )
        .order_by(AlertEvent.at)
        .limit(MAX_PENDING_COUNT)
    )
    return AlertList(items=[build_pending_response(alert, session.user) for alert in alerts])


def build_pending_response(alert: AlertEvent, user: User) -> AlertResponse:
    """A device that collects an earlier alert during quiet hours must not show it before their end."""
    response = build_alert_response(alert)
    if alert.delivered_at and (quiet_hours_end := find_quiet_hours_end(user, alert.type, get_now())):
        return response.model_copy(update={"delivery_state": "deferred", "deferred_until": quiet_hours_end})
    return response


def acknowledge_alert(session: AuthSession, alert_id: UUID) -> None:
    alert = db.session.scalar(select_user_alerts(session.user).where(AlertEvent.id == alert_id).with_for_update())
    if alert is None:
        raise NotFoundError("Alert")
    if session.id not in alert.acknowledged_session_ids:
        alert.acknowledged_session_ids = [*alert.acknowledged_session_ids, session.id]
    db.session.commit()
