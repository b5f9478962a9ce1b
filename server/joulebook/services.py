"""The parts that an entry point passes to the application factory."""

from dataclasses import dataclass
from datetime import datetime
from typing import cast

from flask import current_app
from redis import Redis

from joulebook.alerts.push import PushSender
from joulebook.billing.verifier import PurchaseVerifier
from joulebook.clock import Clock
from joulebook.mail import Mailer
from joulebook.settings import Settings


@dataclass(frozen=True)
class Services:
    settings: Settings
    clock: Clock
    redis: Redis
    mailer: Mailer
    push_sender: PushSender
    purchase_verifier: PurchaseVerifier | None = None


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return get_services().settings


def get_now() -> datetime:
    return get_services().clock.get_now()


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_namespace}:{name}"
