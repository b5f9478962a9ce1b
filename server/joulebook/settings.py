"""Configuration, read from environment variables of the same name in upper case."""

from decimal import Decimal

from pydantic import AnyUrl, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from joulebook.tesla.settings import TeslaSettings


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_namespace: str = "joulebook"
    secret_key: SecretStr = Field(min_length=32)
    telemetry_broker_url: str

    smtp_url: AnyUrl
    mail_from: str

    tesla: TeslaSettings = Field(default_factory=TeslaSettings)

    trusted_proxy_count: int = Field(default=0, ge=0)
    sign_in_address_limit: str = "30 per 10 minutes"
    sign_in_email_limit: str = "10 per hour"
    api_session_limit: str = "600 per minute"
    export_limit: str = "30 per hour"

    monthly_price: Decimal = Decimal("4.99")
    yearly_price: Decimal = Decimal("39.99")
    price_currency: str = Field(default="EUR", pattern=r"^[A-Z]{3}$")
    terms_url: HttpUrl | None = None
    privacy_url: HttpUrl | None = None
