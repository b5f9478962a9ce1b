"""Settings that point the server at the fake, and at no real host."""

import base64
import hashlib

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from pydantic import SecretStr

from joulebook.tesla.settings import TeslaSettings

CLIENT_ID = "joulebook-dev"
CLIENT_SECRET = "joulebook-dev-secret"
PARTNER_DOMAIN = "joulebook.test"

# Constant keys keep the tokens in the dev database readable after a restart.
_KEY_MATERIAL = hashlib.sha256(CLIENT_SECRET.encode()).digest()
PARTNER_PUBLIC_KEY = ec.derive_private_key(int.from_bytes(_KEY_MATERIAL[:16]), ec.SECP256R1()).public_key()


def build_tesla_settings(origin: str, browser_origin: str | None = None) -> TeslaSettings:
    """origin is where the server reaches the fake; browser_origin is where the phone does, if that differs."""
    browser_origin = browser_origin or origin
    return TeslaSettings(
        client_id=CLIENT_ID,
        client_secret=SecretStr(CLIENT_SECRET),
        domain=PARTNER_DOMAIN,
        redirect_uri=f"{browser_origin}/callback",
        public_key_pem=PARTNER_PUBLIC_KEY.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode(),
        token_keys=[SecretStr(base64.urlsafe_b64encode(_KEY_MATERIAL).decode())],
        proxy_url=f"{origin}/proxy",
        telemetry_hostname=f"telemetry.{PARTNER_DOMAIN}",
        telemetry_ca_pem="-----BEGIN CERTIFICATE-----\n-----END CERTIFICATE-----\n",
        authorize_url=f"{browser_origin}/oauth2/v3/authorize",
        token_url=f"{origin}/oauth2/v3/token",
        revoke_url=f"{origin}/oauth2/v3/revoke",
        pairing_url=f"{browser_origin}/_ak",
        region_urls={"na": f"{origin}/na", "eu": f"{origin}/eu"},
    )
