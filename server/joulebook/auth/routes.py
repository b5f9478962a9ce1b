from flask import request
from flask_limiter.util import get_remote_address

from joulebook.api.blueprints import create_public_blueprint, create_signed_in_blueprint
from joulebook.api.rate_limits import limiter
from joulebook.auth.codes import CODE_LIFETIME, hash_email, send_code
from joulebook.auth.schemas import CodeRequest, CodeResponse, SignInRequest, SignInResponse
from joulebook.auth.service import end_sessions, sign_in_with_code
from joulebook.auth.sessions import get_current_session
from joulebook.services import get_settings

sign_in_blueprint = create_public_blueprint("sign_in")
sign_out_blueprint = create_signed_in_blueprint("sign_out")


def get_email_key() -> str:
    return hash_email(CodeRequest.model_validate(request.get_json()).email).hex()


limit_by_address = limiter.limit(lambda: get_settings().sign_in_address_limit, key_func=get_remote_address)
limit_by_email = limiter.limit(lambda: get_settings().sign_in_email_limit, key_func=get_email_key)


@sign_in_blueprint.post("/auth/code", responses={200: CodeResponse})
@limit_by_address
@limit_by_email
def request_code(body: CodeRequest) -> CodeResponse:
    """Email a one-time code. The response is the same whether or not an account exists."""
    send_code(body.email)
    return CodeResponse(expires_in_seconds=CODE_LIFETIME.seconds)


@sign_in_blueprint.post("/auth/verify", responses={200: SignInResponse})
@limit_by_address
def verify_code(body: SignInRequest) -> SignInResponse:
    """Exchange a code for a bearer token. The first sign-in creates the account."""
    return sign_in_with_code(body.email, body.code)


@sign_out_blueprint.delete("/auth/session", responses={204: None})
def delete_session() -> None:
    """Sign out: invalidate the request's bearer token."""
    end_sessions([get_current_session()])
