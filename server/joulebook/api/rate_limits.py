import time
from datetime import timedelta

from flask import Response, request
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from joulebook.api.errors import ApiError, build_error_response
from joulebook.auth.sessions import find_current_session
from joulebook.services import get_settings


def get_client_key() -> str:
    """Return the id of a valid session, or else the client's address."""
    if session := find_current_session():
        return str(session.id)
    # Invalid tokens have their own count, so that they do not block a sign-in from a shared address.
    return f"invalid_token:{get_remote_address()}" if "Authorization" in request.headers else get_remote_address()


def build_rate_limit_response(limit: RequestLimit) -> Response:
    # Flask-Limiter's windows run on the system time, not on the injected clock.
    retry_after = timedelta(seconds=max(1, limit.reset_at - time.time()))
    return build_error_response(ApiError(429, "rate_limited", f"The limit is {limit.limit}", retry_after=retry_after))


limiter = Limiter(
    key_func=get_client_key,
    application_limits=[lambda: get_settings().api_session_limit],
    on_breach=build_rate_limit_response,
)
