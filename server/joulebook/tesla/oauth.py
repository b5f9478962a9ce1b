"""Tesla's OAuth endpoints."""

import base64
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any

import requests
from authlib.integrations.base_client import OAuthError
from authlib.integrations.requests_client import OAuth2Session
from pydantic import BaseModel

from joulebook.tesla.errors import InvalidCodeError, LinkExpiredError, MissingScopeError, TeslaUnavailableError
from joulebook.tesla.settings import Region, TeslaSettings

LOCATION_SCOPE = "vehicle_location"
REQUIRED_SCOPES = ("openid", "offline_access", "vehicle_device_data")
# Waking a car needs vehicle_cmds, so a token with these scopes cannot do it.
REQUESTED_SCOPES = (*REQUIRED_SCOPES, LOCATION_SCOPE)

TERMINAL_REFRESH_ERRORS = {"login_required", "invalid_grant"}
INVALID_CODE_ERRORS = {"invalid_auth_code", "invalid_grant"}


class AccessTokenClaims(BaseModel):
    sub: str
    scp: list[str]


@dataclass(frozen=True)
class TokenSet:
    access_token: str = field(repr=False)
    refresh_token: str = field(repr=False)
    expires_in_seconds: int
    claims: AccessTokenClaims


def build_authorization_url(settings: TeslaSettings) -> tuple[str, str]:
    """Return the URL of Tesla's authorization page and its random state."""
    with _open_session(settings, scope=" ".join(REQUESTED_SCOPES), redirect_uri=settings.redirect_uri) as session:
        url, state = session.create_authorization_url(
            settings.authorize_url, prompt="login", prompt_missing_scopes="true", show_keypair_step="true"
        )
    return url, state


def get_code_region(code: str) -> Region:
    return "eu" if code.startswith("EU_") else "na"


def exchange_code(settings: TeslaSettings, code: str) -> TokenSet:
    with _open_session(settings, has_secret=True, redirect_uri=settings.redirect_uri) as session:
        try:
            token = session.fetch_token(
                settings.token_url,
                grant_type="authorization_code",
                code=code,
                audience=settings.region_urls[get_code_region(code)],
            )
        except OAuthError as error:
            if error.error in INVALID_CODE_ERRORS:
                raise InvalidCodeError(f"code exchange failed with {error.error}") from None
            raise
        return parse_token_set(token)


def refresh_tokens(settings: TeslaSettings, refresh_token: str) -> TokenSet:
    with _open_session(settings) as session:
        try:
            token = session.refresh_token(settings.token_url, refresh_token=refresh_token)
        except OAuthError as error:
            if error.error in TERMINAL_REFRESH_ERRORS:
                raise LinkExpiredError(f"token refresh failed with {error.error}") from None
            raise
        return parse_token_set(token)


def fetch_partner_token(settings: TeslaSettings, region: Region) -> str:
    with _open_session(settings, has_secret=True, scope="openid vehicle_device_data") as session:
        token = session.fetch_token(
            settings.token_url, grant_type="client_credentials", audience=settings.region_urls[region]
        )
        return str(token["access_token"])


def revoke_refresh_token(settings: TeslaSettings, refresh_token: str) -> None:
    """Tesla does not document this endpoint, so any answer but an outage or a rate limit is final."""
    with _open_session(settings) as session:
        response = session.revoke_token(settings.revoke_url, refresh_token, "refresh_token")  # type: ignore[no-untyped-call]
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        raise TeslaUnavailableError(f"token revocation returned status {response.status_code}")


@contextmanager
def _open_session(
    settings: TeslaSettings, *, has_secret: bool = False, scope: str | None = None, redirect_uri: str | None = None
) -> Iterator[OAuth2Session]:
    try:
        with OAuth2Session(
            settings.client_id,
            settings.client_secret.get_secret_value() if has_secret else None,
            token_endpoint_auth_method="client_secret_post" if has_secret else "none",
            scope=scope,
            redirect_uri=redirect_uri,
            default_timeout=settings.timeout_seconds,
        ) as session:
            yield session
    except OAuthError as error:
        raise TeslaUnavailableError(f"OAuth request failed with {error.error}") from None
    except (requests.RequestException, ValueError, LookupError) as error:
        # The cause is dropped because a parse error quotes the response, which holds tokens.
        raise TeslaUnavailableError(f"OAuth request failed with {type(error).__name__}") from None


def parse_token_set(token: Mapping[str, Any]) -> TokenSet:
    # The token came straight from Tesla over TLS, so its signature needs no check.
    payload = token["access_token"].split(".")[1]
    claims = AccessTokenClaims.model_validate_json(base64.urlsafe_b64decode(payload + "=="))
    if missing_scopes := set(REQUIRED_SCOPES) - set(claims.scp):
        raise MissingScopeError(f"token lacks the scopes {sorted(missing_scopes)}")
    return TokenSet(token["access_token"], token["refresh_token"], int(token["expires_in"]), claims)
