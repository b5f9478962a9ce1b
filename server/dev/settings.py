"""Defaults for development and tests. An environment variable overrides each of them."""

from pydantic import AnyUrl, Field, SecretStr

from dev.fake_tesla.settings import build_tesla_settings
from joulebook.settings import Settings
from joulebook.tesla.settings import TeslaSettings

TEST_LOGIN_EMAIL = "owner@example.com"


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@127.0.0.1/joulebook_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_namespace: str = "joulebook_dev"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    telemetry_broker_url: str = Field(default_factory=lambda values: values["redis_url"])
    smtp_url: AnyUrl = AnyUrl("smtp://127.0.0.1:5102")
    mail_from: str = "Joulebook <no-reply@joulebook.example>"
    tesla: TeslaSettings = build_tesla_settings("http://127.0.0.1:5103")
