"""Link upkeep. Claiming a row moves its due_at by RETRY_INTERVAL, so a failed or lost task is retried."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, exists, select, update

from joulebook.database import db
from joulebook.services import get_now
from joulebook.tesla.cleanup import run_cleanup
from joulebook.tesla.errors import TeslaError
from joulebook.tesla.expiry_emails import send_due_expiry_emails
from joulebook.tesla.models import DUE_IMMEDIATELY, CarLink, TeslaAccount, TeslaCleanup
from joulebook.tesla.sync import sync_account

SYNC_INTERVAL = timedelta(hours=1)
SETUP_SYNC_INTERVAL = timedelta(minutes=10)
RETRY_INTERVAL = timedelta(minutes=2)
# A cleanup holds a VIN or a token of a deleted account, whose records must be gone within 30 days, backups included.
CLEANUP_LIFETIME = timedelta(days=7)
# With a run every 5 s, this stays under Tesla's 20 authentication requests a second.
BATCH_SIZE = 20

logger = logging.getLogger(__name__)


@shared_task
def dispatch_tesla_upkeep() -> None:
    expires = RETRY_INTERVAL.total_seconds()
    for cleanup_id in _claim_due_rows(TeslaCleanup):
        run_tesla_cleanup.apply_async((str(cleanup_id),), expires=expires)
    for account_id in _claim_due_rows(TeslaAccount):
        sync_tesla_account.apply_async((str(account_id),), expires=expires)


@shared_task
def run_tesla_cleanup(cleanup_id: str) -> None:
    try:
        run_cleanup(UUID(cleanup_id))
    except TeslaError as error:
        db.session.rollback()
        logger.warning("Tesla cleanup %s failed: %s", cleanup_id, error)


@shared_task
def sync_tesla_account(account_id: str) -> None:
    try:
        sync_account(UUID(account_id))
    except TeslaError as error:
        db.session.rollback()
        logger.warning("Sync of Tesla account %s failed: %s", account_id, error)
    else:
        _schedule_next_sync(UUID(account_id))


@shared_task
def purge_tesla_cleanups() -> None:
    statement = delete(TeslaCleanup).where(TeslaCleanup.created_at <= get_now() - CLEANUP_LIFETIME)
    cleanup_ids = db.session.scalars(statement.returning(TeslaCleanup.id)).all()
    db.session.commit()
    if cleanup_ids:
        logger.error("Abandoned %d Tesla cleanups after %d days", len(cleanup_ids), CLEANUP_LIFETIME.days)


@shared_task
def email_expired_links() -> None:
    send_due_expiry_emails()


def _claim_due_rows(model: type[TeslaAccount] | type[TeslaCleanup]) -> Sequence[UUID]:
    now = get_now()
    due_rows = select(model.id).where(model.due_at <= now).order_by(model.due_at).limit(BATCH_SIZE)
    row_ids = db.session.scalars(due_rows.with_for_update(skip_locked=True, key_share=True)).all()
    db.session.execute(update(model).where(model.id.in_(row_ids)).values(due_at=now + RETRY_INTERVAL))
    db.session.commit()
    return row_ids


def _schedule_next_sync(account_id: UUID) -> None:
    is_awaiting_owner = db.session.scalar(
        select(
            exists().where(CarLink.account_id == account_id, CarLink.status.in_(["key_missing", "streaming_disabled"]))
        )
    )
    db.session.execute(
        update(TeslaAccount)
        # A sync that was requested during this one stays due.
        .where(TeslaAccount.id == account_id, TeslaAccount.due_at != DUE_IMMEDIATELY)
        .values(due_at=get_now() + (SETUP_SYNC_INTERVAL if is_awaiting_owner else SYNC_INTERVAL))
    )
    db.session.commit()
