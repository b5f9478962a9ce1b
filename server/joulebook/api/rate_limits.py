import hashlib
import time
from datetime import timedelta

from flask import Response, request
from flask_limiter import Limiter, RequestLimit
from flask_limiter.util import get_remote_address

from joulebook.api.errors import ApiError, build_error_response
from joulebook.services import get_settings


def get_client_key() -> str:
    """Return a hash of the Authorization header, or the client's address when there is none."""
    authorization = request.headers.get("Authorization")
    return hashlib.sha256(authorization.encode()).hexdigest() if authorization else get_remote_address()


def build_rate_limit_response(limit: RequestLimit) -> Response:
    # Flask-Limiter's windows run on the system time, not on the injected clock.
    retry_after = timedelta(seconds=max(1, limit.reset_at - time.time()))
    return build_error_response(ApiError(429, "rate_limited", f"The limit is {limit.limit}", retry_after=retry_after))


limiter = Limiter(
    key_func=get_client_key,
    application_limits=[lambda: get_settings().api_session_limit],
    on_breach=build_rate_limit_response,
)
