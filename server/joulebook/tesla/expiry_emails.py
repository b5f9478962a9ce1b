"""Tells an owner that recording has stopped, which the app shows only once it is opened."""

import logging

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.mail import EMAIL_RETRY_INTERVAL, EMAIL_RETRY_PERIOD, MailError
from joulebook.services import get_now, get_services
from joulebook.tesla.models import ExpiryEmail
from joulebook.wording.car_parts import join_phrases

logger = logging.getLogger(__name__)


def send_due_expiry_emails() -> None:
    while email := _claim_due_email():
        try:
            _send_email(email)
        except MailError as error:
            logger.error("Expiry email of Tesla account %s not sent: %s", email.account_id, error)
            if get_now() >= email.created_at + EMAIL_RETRY_PERIOD:
                _delete_email(email)
            # The SMTP server is probably down. One timeout a run is enough to find that out.
            return
        _delete_email(email)


def _claim_due_email() -> ExpiryEmail | None:
    """Moving due_at hides the row from other workers without a lock, and schedules the retry."""
    statement = select(ExpiryEmail).where(ExpiryEmail.due_at <= get_now()).order_by(ExpiryEmail.due_at).limit(1)
    email = db.session.scalar(statement.with_for_update(skip_locked=True))
    if email:
        email.due_at = get_now() + EMAIL_RETRY_INTERVAL
    db.session.commit()
    return email


def _send_email(email: ExpiryEmail) -> None:
    statement = select(Car).where(Car.id.in_(email.car_ids), Car.status == "token_expired").order_by(Car.name)
    cars = db.session.scalars(statement.options(joinedload(Car.user))).all()
    # Releases the database connection while the SMTP server answers.
    db.session.commit()
    if cars and (recipient := cars[0].user.email):
        names = join_phrases([car.name for car in cars])
        body = (
            f"Your Tesla sign-in has expired, so Joulebook has stopped recording {names}. "
            "This can happen after you change your Tesla password or remove Joulebook's access.\n\n"
            "To resume recording, open Joulebook, choose Reconnect and sign in with Tesla again. "
            "Your history stays as it is.\n"
        )
        get_services().mailer.send_email(recipient, f"Reconnect {names} to keep recording", body)


def _delete_email(email: ExpiryEmail) -> None:
    db.session.execute(delete(ExpiryEmail).where(ExpiryEmail.id == email.id))
    db.session.commit()
