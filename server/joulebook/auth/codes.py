"""Emailed one-time codes, with the lockout after wrong guesses."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from joulebook.api.errors import ApiError
from joulebook.auth.models import SignInChallenge
from joulebook.database import db
from joulebook.mail import MailError
from joulebook.services import get_now, get_services, get_settings

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=15)

logger = logging.getLogger(__name__)


def compute_keyed_hash(text: str) -> bytes:
    return hmac.digest(get_settings().secret_key.get_secret_value().encode(), text.encode(), "sha256")


def hash_email(email: str) -> bytes:
    return compute_keyed_hash(f"email:{email}")


def hash_code(email: str, code: str) -> bytes:
    return compute_keyed_hash(f"code:{email}:{code}")


def send_code(email: str) -> None:
    """Replace the code of email. Its failure_count is kept, so a new code gives no extra guesses."""
    code = f"{secrets.randbelow(10**CODE_DIGIT_COUNT):0{CODE_DIGIT_COUNT}d}"
    challenge = acquire_challenge(email)
    challenge.code_hash = hash_code(email, code)
    challenge.expires_at = get_now() + CODE_LIFETIME
    db.session.commit()
    body = (
        f"Your Joulebook sign-in code is {code}.\n\n"
        f"It works once, for {CODE_LIFETIME.seconds // 60} minutes. "
        "If you didn't ask for it, you can ignore this email.\n"
    )
    try:
        get_services().mailer.send_email(email, f"{code} is your Joulebook code", body)
    except MailError as error:
        logger.error("Sign-in code not sent: %s", error)
        raise ApiError(503, "email_unavailable", "The SMTP server did not accept the email") from None


def consume_code(email: str, code: str) -> None:
    """Invalidate a correct code in the caller's transaction. Raise ApiError for any other code."""
    challenge = acquire_challenge(email)
    now = get_now()
    if challenge.code_hash is None or now >= challenge.expires_at:
        raise ApiError(422, "code_expired", "The code has expired or was already used", field="code")
    if hmac.compare_digest(challenge.code_hash, hash_code(email, code)):
        db.session.delete(challenge)
        return
    challenge.failure_count += 1
    if challenge.failure_count >= MAX_FAILURE_COUNT:
        challenge.code_hash = None
        challenge.failure_count = 0
        challenge.locked_until = now + LOCK_DURATION
    db.session.commit()
    reject_if_locked(challenge)
    raise ApiError(422, "code_invalid", "The code is not correct", field="code")


def acquire_challenge(email: str) -> SignInChallenge:
    """Return the challenge of email under a row lock, which serializes concurrent guesses."""
    statement = insert(SignInChallenge).values(email_hash=hash_email(email), expires_at=get_now())
    # The update changes nothing; unlike DO NOTHING, it locks and returns the existing row.
    upsert = statement.on_conflict_do_update(
        index_elements=[SignInChallenge.email_hash], set_={"email_hash": statement.excluded.email_hash}
    )
    challenge = db.session.scalars(upsert.returning(SignInChallenge).execution_options(populate_existing=True)).one()
    reject_if_locked(challenge)
    return challenge


def reject_if_locked(challenge: SignInChallenge) -> None:
    now = get_now()
    if challenge.locked_until and now < challenge.locked_until:
        message = f"The email is locked after {MAX_FAILURE_COUNT} wrong codes"
        raise ApiError(429, "email_locked", message, retry_after=challenge.locked_until - now)


def delete_challenge(email: str) -> None:
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.email_hash == hash_email(email)))


def delete_expired_challenges() -> None:
    # A lock starts before expires_at, so it has ended LOCK_DURATION after it.
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at < get_now() - LOCK_DURATION))
