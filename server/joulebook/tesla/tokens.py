"""Calling the Fleet API as a user: token storage, refresh and expiry."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import update

from joulebook.database import db
from joulebook.services import get_now, get_settings
from joulebook.tesla.cleanup import stop_recording
from joulebook.tesla.encryption import decrypt_token, encrypt_token
from joulebook.tesla.errors import AccessTokenRejectedError, LinkExpiredError, MissingScopeError, WrongRegionError
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.locks import lock_account, lock_links
from joulebook.tesla.models import CarLink, TeslaAccount
from joulebook.tesla.oauth import LOCATION_SCOPE, TokenSet, refresh_tokens

REFRESH_MARGIN = timedelta(seconds=60)

Result = TypeVar("Result")


def store_tokens(account: TeslaAccount, tokens: TokenSet) -> None:
    account.encrypted_access_token = encrypt_token(tokens.access_token)
    account.encrypted_refresh_token = encrypt_token(tokens.refresh_token)
    account.access_token_expires_at = get_now() + timedelta(seconds=tokens.expires_in_seconds)
    account.has_location_scope = LOCATION_SCOPE in tokens.claims.scp
    account.is_expired = False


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
            _expire_account(account)
        raise LinkExpiredError(str(error)) from error
    finally:
        db.session.rollback()


def _build_fleet_api(account_id: UUID, rejected_token: str | None = None) -> FleetApi:
    # A refresh token is single-use: the row lock admits one refresh, and the others then read its result.
    account = lock_account(account_id)
    if account is None or account.is_expired:
        db.session.rollback()
        raise LinkExpiredError(f"account {account_id} is expired or deleted")
    is_rejected = decrypt_token(account.encrypted_access_token) == rejected_token
    if is_rejected or account.access_token_expires_at - REFRESH_MARGIN <= get_now():
        _refresh_account(account)
    db.session.commit()
    return FleetApi(get_settings().tesla, account.region, decrypt_token(account.encrypted_access_token))


def _refresh_account(account: TeslaAccount) -> None:
    try:
        store_tokens(account, refresh_tokens(get_settings().tesla, decrypt_token(account.encrypted_refresh_token)))
    except (LinkExpiredError, MissingScopeError) as error:
        _expire_account(account)
        raise LinkExpiredError(str(error)) from error


def _expire_account(account: TeslaAccount) -> None:
    """Recording stops because, without a token, nothing shows whether the car has been sold."""
    account.is_expired = True
    for link in lock_links(CarLink.account_id == account.id):
        link.car.status = "token_expired"
        stop_recording(link, "token_expired")
    db.session.commit()
