"""Hands alerts to the PushSender, and emails those that no device acknowledges."""

import logging
from datetime import timedelta

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import contains_eager

from joulebook.alerts.enabled_types import get_enabled_alert_types
from joulebook.alerts.models import AlertEvent
from joulebook.alerts.responses import build_alert_response
from joulebook.alerts.texts import compose_alert_text
from joulebook.auth.models import AuthSession
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.logbook.alert_types import CATEGORY_BY_ALERT_TYPE
from joulebook.mail import EMAIL_RETRY_INTERVAL, EMAIL_RETRY_PERIOD, MailError
from joulebook.services import get_now, get_services

BATCH_SIZE = 200
EMAIL_CATEGORIES = ("charge", "security")
EMAIL_DELAY = timedelta(minutes=2)
EMAIL_FOOTER = (
    "You get this email because none of your devices showed the alert. "
    "You can turn these emails off in Joulebook, under Settings, Alerts."
)

logger = logging.getLogger(__name__)


def select_locked_alerts() -> Select[AlertEvent]:
    """Concurrent workers skip each other's rows, so each alert is handled by one of them."""
    return (
        select(AlertEvent)
        .join(AlertEvent.car)
        .options(contains_eager(AlertEvent.car).joinedload(Car.user, innerjoin=True))
        .where(Car.status != "removed")
        .with_for_update(of=AlertEvent, skip_locked=True)
        .execution_options(populate_existing=True)
    )


def deliver_due_alerts() -> None:
    """Send the alerts that are due, and announce each deferred one once so that devices can schedule it."""
    now = get_now()
    statement = select_locked_alerts().where(
        AlertEvent.delivered_at.is_(None),
        or_(AlertEvent.deferred_until.is_(None), AlertEvent.deferred_until <= now, ~AlertEvent.is_scheduled),
    )
    while alerts := db.session.scalars(statement.order_by(AlertEvent.at).limit(BATCH_SIZE)).all():
        for alert in alerts:
            if alert.deferred_until and alert.deferred_until > now:
                alert.is_scheduled = True
                get_services().push_sender.schedule_alert(alert.car.user_id, build_alert_response(alert))
            else:
                send_alert(alert)
        db.session.commit()
    db.session.commit()


def send_alert(alert: AlertEvent) -> None:
    alert.delivered_at = get_now()
    discard_signed_out_acknowledgements(alert)
    if CATEGORY_BY_ALERT_TYPE[alert.type] in EMAIL_CATEGORIES:
        alert.email_due_at = alert.delivered_at + EMAIL_DELAY
    get_services().push_sender.send_alert(alert.car.user_id, build_alert_response(alert))


def discard_signed_out_acknowledgements(alert: AlertEvent) -> None:
    """A sign-out cancels the notifications that the device had scheduled."""
    if alert.acknowledged_session_ids:
        statement = select(AuthSession.id).where(AuthSession.id.in_(alert.acknowledged_session_ids))
        alert.acknowledged_session_ids = list(db.session.scalars(statement))


def email_unacknowledged_alerts() -> None:
    statement = select_locked_alerts().where(AlertEvent.email_due_at <= get_now())
    # A retry goes to the end of the queue, so refused addresses cannot block other users' emails.
    while alert := db.session.scalar(statement.order_by(AlertEvent.email_due_at).limit(1)):
        try:
            email_alert(alert)
        except MailError as error:
            logger.error("Email of alert %s not sent: %s", alert.id, error)
            postpone_email(alert)
            # The SMTP server is probably down. One timeout a run is enough to find that out.
            break
        finally:
            db.session.commit()
    db.session.commit()


def email_alert(alert: AlertEvent) -> None:
    user = alert.car.user
    is_email_enabled = user.is_alert_email_enabled and alert.type in get_enabled_alert_types(user)
    if user.email and is_email_enabled and not alert.acknowledged_session_ids:
        text = compose_alert_text(alert, alert.car)
        get_services().mailer.send_email(user.email, text.title, f"{text.title}. {text.body}\n\n{EMAIL_FOOTER}\n")
        alert.emailed_at = get_now()
    alert.email_due_at = None


def postpone_email(alert: AlertEvent) -> None:
    now = get_now()
    is_within_retry_period = now < (alert.delivered_at or now) + EMAIL_RETRY_PERIOD
    alert.email_due_at = now + EMAIL_RETRY_INTERVAL if is_within_retry_period else None
