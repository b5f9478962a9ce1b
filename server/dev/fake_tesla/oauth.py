"""The fake's token and revocation endpoints."""

import base64
import json
import secrets
from datetime import datetime, timedelta
from typing import Any

from flask import Blueprint, request

from dev.fake_tesla.context import abort_with_error, get_request_time, get_state
from dev.fake_tesla.settings import CLIENT_ID, CLIENT_SECRET
from dev.fake_tesla.state import FakeAccount, Grant

CODE_LIFETIME = timedelta(minutes=10)
ACCESS_TOKEN_LIFETIME = timedelta(hours=8)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)
PARTNER_TOKEN = "partner-token"

blueprint = Blueprint("oauth", __name__, url_prefix="/oauth2/v3")


def issue_tokens(grant: Grant, account: FakeAccount, now: datetime) -> dict[str, Any]:
    """Replace the grant's code or tokens, which makes each of them single-use."""
    claims = {"sub": account.subject, "scp": grant.scopes, "ou_code": account.region.upper()}
    payload = base64.urlsafe_b64encode(json.dumps(claims).encode()).decode().rstrip("=")
    grant.code = None
    grant.issued_at = now
    grant.access_token = f"e30.{payload}.{secrets.token_urlsafe()}"
    grant.refresh_token = f"{account.region.upper()}_{secrets.token_hex()}"
    return {
        "access_token": grant.access_token,
        "refresh_token": grant.refresh_token,
        "expires_in": int(ACCESS_TOKEN_LIFETIME.total_seconds()),
        "token_type": "Bearer",
    }


@blueprint.post("/token")
def create_token() -> dict[str, Any]:
    grant_type = request.form["grant_type"]
    has_valid_secret = grant_type == "refresh_token" or request.form.get("client_secret") == CLIENT_SECRET
    if request.form.get("client_id") != CLIENT_ID or not has_valid_secret:
        abort_with_error(400, "unauthorized_client")
    if grant_type != "refresh_token" and "audience" not in request.form:
        abort_with_error(400, "invalid_audience")
    if grant_type == "client_credentials":
        return {"access_token": PARTNER_TOKEN, "expires_in": 28_800, "token_type": "Bearer"}
    grant = _find_refresh_grant() if grant_type == "refresh_token" else _find_code_grant()
    return issue_tokens(grant, get_state().accounts[grant.email], get_request_time())


@blueprint.post("/revoke")
def revoke_token() -> dict[str, Any]:
    state = get_state()
    state.grants = [grant for grant in state.grants if grant.refresh_token != request.form["token"]]
    return {}


def _find_code_grant() -> Grant:
    if not request.form.get("redirect_uri", "").endswith("/callback"):
        abort_with_error(400, "invalid_redirect_url")
    grant = next((grant for grant in get_state().grants if grant.code == request.form["code"]), None)
    if grant is None or get_request_time() - grant.issued_at > CODE_LIFETIME:
        abort_with_error(400, "invalid_auth_code")
    return grant


def _find_refresh_grant() -> Grant:
    grant = next((grant for grant in get_state().grants if grant.refresh_token == request.form["refresh_token"]), None)
    if grant is None or get_request_time() - grant.issued_at > REFRESH_TOKEN_LIFETIME:
        abort_with_error(401, "login_required", "The refresh_token is expired or was replaced.")
    return grant
