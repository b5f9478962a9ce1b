"""The Tesla developer application's settings, read from TESLA_* environment variables."""

from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

Region = Literal["na", "eu"]


class TeslaSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="TESLA_", frozen=True, hide_input_in_errors=True)

    client_id: str
    client_secret: SecretStr
    # The partner domain, which serves the public key.
    domain: str
    redirect_uri: str
    public_key_pem: str
    # Fernet keys. The first encrypts and all decrypt, which allows rotation.
    token_keys: list[SecretStr] = Field(min_length=1)

    proxy_url: str
    proxy_ca_file: str | None = None
    telemetry_hostname: str
    telemetry_port: int = 443
    telemetry_ca_pem: str

    authorize_url: str = "https://auth.tesla.com/oauth2/v3/authorize"
    token_url: str = "https://fleet-auth.prd.vn.cloud.tesla.com/oauth2/v3/token"
    revoke_url: str = "https://auth.tesla.com/oauth2/v3/revoke"
    pairing_url: str = "https://tesla.com/_ak"
    region_urls: dict[Region, str] = {
        "na": "https://fleet-api.prd.na.vn.cloud.tesla.com",
        "eu": "https://fleet-api.prd.eu.vn.cloud.tesla.com",
    }
    timeout_seconds: float = 6
