"""Calling the Fleet API as a user: token storage, refresh and expiry."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.exc import SQLAlchemyError

from joulebook.database import db
from joulebook.services import get_now, get_settings
from joulebook.tesla.encryption import decrypt_token, encrypt_token
from joulebook.tesla.errors import AccessTokenRejectedError, LinkExpiredError, MissingScopeError, WrongRegionError
from joulebook.tesla.expiry import expire_account, resume_account
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.locks import lock_account
from joulebook.tesla.models import TeslaAccount, TeslaCleanup
from joulebook.tesla.oauth import LOCATION_SCOPE, TokenSet, refresh_tokens
from joulebook.tesla.request_locks import hold_refresh_lock
from joulebook.tesla.settings import Region
from joulebook.tesla.unsaved_tokens import delete_unsaved_tokens, find_unsaved_tokens, store_unsaved_tokens

REFRESH_MARGIN = timedelta(seconds=60)

Result = TypeVar("Result")


def store_tokens(account: TeslaAccount, tokens: TokenSet) -> None:
    account.encrypted_access_token = encrypt_token(tokens.access_token)
    account.encrypted_refresh_token = encrypt_token(tokens.refresh_token)
    account.access_token_expires_at = get_now() + timedelta(seconds=tokens.expires_in_seconds)
    account.has_location_scope = LOCATION_SCOPE in tokens.claims.scp


def call_fleet_api(account_id: UUID, operation: Callable[[FleetApi], Result]) -> Result:
    """Run operation, and once more if its token or region turns out to be stale.

    Commits the current transaction first, and afterwards rolls back whatever operation has not committed.
    """
    api = _build_fleet_api(account_id)
    try:
        return _run_operation(account_id, api, operation)
    except AccessTokenRejectedError:
        api = _build_fleet_api(account_id, rejected_token=api.access_token)
    except WrongRegionError as error:
        db.session.execute(update(TeslaAccount).where(TeslaAccount.id == account_id).values(region=error.region))
        api = _build_fleet_api(account_id)
    return _run_operation(account_id, api, operation)


def _run_operation(account_id: UUID, api: FleetApi, operation: Callable[[FleetApi], Result]) -> Result:
    try:
        return operation(api)
    except MissingScopeError as error:
        db.session.rollback()
        account = lock_account(account_id)
        # A different token means that the user has reconnected in the meantime.
        if account and decrypt_token(account.encrypted_access_token) == api.access_token:
            expire_account(account)
            db.session.commit()
        raise LinkExpiredError(str(error)) from error
    finally:
        db.session.rollback()


def _build_fleet_api(account_id: UUID, rejected_token: str | None = None) -> FleetApi:
    account = _load_account(account_id)
    if _needs_refresh(account, rejected_token):
        with hold_refresh_lock(account_id):
            # The lock's previous holder may have refreshed the tokens.
            account = _load_account(account_id)
            if _needs_refresh(account, rejected_token):
                _refresh_account(account)
                account = _load_account(account_id)
    return FleetApi(get_settings().tesla, account.region, decrypt_token(account.encrypted_access_token))


def _load_account(account_id: UUID) -> TeslaAccount:
    """Commit, which releases the database connection. Raise LinkExpiredError for an expired or deleted account."""
    account = db.session.get(TeslaAccount, account_id, populate_existing=True)
    db.session.commit()
    if account is None or account.is_expired:
        raise LinkExpiredError(f"account {account_id} is expired or deleted")
    return account


def _needs_refresh(account: TeslaAccount, rejected_token: str | None) -> bool:
    is_rejected = decrypt_token(account.encrypted_access_token) == rejected_token
    return is_rejected or account.access_token_expires_at - REFRESH_MARGIN <= get_now()


def _refresh_account(account: TeslaAccount) -> None:
    spent_token = account.encrypted_refresh_token
    try:
        tokens = find_unsaved_tokens(spent_token) or refresh_tokens(get_settings().tesla, decrypt_token(spent_token))
    except (LinkExpiredError, MissingScopeError):
        _save_refusal(account.id, spent_token)
        return
    try:
        _save_refresh(account.id, account.region, spent_token, tokens)
    except SQLAlchemyError:
        store_unsaved_tokens(spent_token, tokens)
        raise
    delete_unsaved_tokens(spent_token)


def _save_refusal(account_id: UUID, encrypted_spent_token: bytes) -> None:
    account = lock_account(account_id)
    # A different token means that the user has reconnected in the meantime.
    if account and account.encrypted_refresh_token == encrypted_spent_token:
        expire_account(account)
    db.session.commit()


def _save_refresh(account_id: UUID, region: Region, encrypted_spent_token: bytes, tokens: TokenSet) -> None:
    """Store tokens, unless the user has deleted the account or reconnected it during the refresh."""
    account = lock_account(account_id)
    if account is None:
        # The revocation that the deletion queued has the spent token.
        encrypted_token = encrypt_token(tokens.refresh_token)
        db.session.add(TeslaCleanup(region=region, subject=tokens.claims.sub, encrypted_refresh_token=encrypted_token))
    elif account.encrypted_refresh_token == encrypted_spent_token:
        store_tokens(account, tokens)
        # If Redis lost the lock, Tesla has refused a second refresh with the same token, which expired the account.
        if account.is_expired:
            resume_account(account)
    db.session.commit()
