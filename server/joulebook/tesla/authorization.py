"""The OAuth flow. The app's web view intercepts the redirect and posts its code with the user's own bearer token."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from joulebook.accounts.locks import lock_user
from joulebook.accounts.models import User
from joulebook.api.errors import ApiError
from joulebook.database import db
from joulebook.services import build_redis_key, get_now, get_services, get_settings
from joulebook.tesla.errors import TeslaError, TeslaUnavailableError
from joulebook.tesla.expiry import resume_account
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.models import DUE_IMMEDIATELY, TeslaAccount
from joulebook.tesla.oauth import TokenSet, build_authorization_url, exchange_code, get_code_region
from joulebook.tesla.settings import Region
from joulebook.tesla.tokens import store_tokens

STATE_LIFETIME = timedelta(minutes=30)


def start_authorization(user: User) -> str:
    """Return the URL of Tesla's authorization page."""
    url, state = build_authorization_url(get_settings().tesla)
    _store_state(user, state)
    return url


def complete_authorization(user: User, code: str, state: str) -> UUID:
    """Return the account's id. Authorizing a known Tesla account again reconnects its cars."""
    if not get_services().redis.delete(_build_state_key(user, state)):
        raise ApiError(422, "authorization_expired", "state is unknown, expired or used", field="state")
    # Releases the database connection while Tesla answers.
    db.session.commit()
    try:
        tokens = exchange_code(get_settings().tesla, code)
    except TeslaUnavailableError:
        # The app retries this request.
        _store_state(user, state)
        raise
    account_id = save_account(user, tokens, _look_up_region(tokens, get_code_region(code))).id
    db.session.commit()
    return account_id


def save_account(user: User, tokens: TokenSet, region: Region) -> TeslaAccount:
    lock_user(user.id)
    identity = {"user_id": user.id, "subject": tokens.claims.sub}
    query = select(TeslaAccount).filter_by(**identity).with_for_update(key_share=True)
    account = db.session.scalar(query.execution_options(populate_existing=True))
    if account is None:
        account = TeslaAccount(**identity, due_at=DUE_IMMEDIATELY)
    account.region = region
    account.authorized_at = get_now()
    store_tokens(account, tokens)
    db.session.add(account)
    db.session.flush()
    resume_account(account)
    return account


def _look_up_region(tokens: TokenSet, code_region: Region) -> Region:
    try:
        return FleetApi(get_settings().tesla, code_region, tokens.access_token).fetch_region()
    except TeslaError:
        # The code is spent, so the tokens are kept. A wrong region is corrected by the first 421.
        return code_region


def _store_state(user: User, state: str) -> None:
    get_services().redis.set(_build_state_key(user, state), 1, ex=STATE_LIFETIME)


def _build_state_key(user: User, state: str) -> str:
    return build_redis_key(f"tesla_state:{user.id}:{state}")
