"""Bearer tokens. Only a token's hash is stored."""

import hashlib
import secrets
from datetime import timedelta
from typing import cast

from flask import request
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import joinedload

from joulebook.accounts.models import User
from joulebook.api.errors import ApiError
from joulebook.auth.models import AuthSession
from joulebook.database import db
from joulebook.services import get_now

IDLE_TIMEOUT = timedelta(days=180)
LAST_USED_RESOLUTION = timedelta(days=1)
SESSION_ENVIRON_KEY = "joulebook.auth_session"

SELECT_SESSION = (
    select(AuthSession)
    .options(joinedload(AuthSession.user).joinedload(User.subscription))
    .where(AuthSession.token_hash == bindparam("token_hash"), AuthSession.last_used_at > bindparam("used_after"))
)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode(errors="replace")).digest()


def create_session(user: User) -> str:
    """Add a session for user and return its token. The caller commits."""
    token = secrets.token_urlsafe(32)
    now = get_now()
    db.session.add(AuthSession(user=user, token_hash=hash_token(token), created_at=now, last_used_at=now))
    return token


def find_session(token: str) -> AuthSession | None:
    now = get_now()
    session = db.session.scalar(SELECT_SESSION, {"token_hash": hash_token(token), "used_after": now - IDLE_TIMEOUT})
    if session and now - session.last_used_at > LAST_USED_RESOLUTION:
        session.last_used_at = now
        db.session.commit()
    return session


def find_current_session() -> AuthSession | None:
    """Return the session of the request's bearer token. It is looked up once a request."""
    if SESSION_ENVIRON_KEY not in request.environ:
        token = request.authorization.token if request.authorization else None
        request.environ[SESSION_ENVIRON_KEY] = find_session(token) if token else None
    return cast(AuthSession | None, request.environ[SESSION_ENVIRON_KEY])


def get_current_session() -> AuthSession:
    """Return the session of the request's bearer token, or raise a 401 ApiError."""
    session = find_current_session()
    if session is None:
        raise ApiError(401, "session_invalid", "The bearer token is missing, unknown or expired")
    return session


def get_current_user() -> User:
    return get_current_session().user


def delete_idle_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.last_used_at <= get_now() - IDLE_TIMEOUT))
