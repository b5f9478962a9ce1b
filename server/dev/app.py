"""The dev entry: the production application with stand-ins."""

from dataclasses import replace

from flask_cors import CORS
from pydantic import AnyUrl

from dev import subscriptions
from dev.clock import ClockReading, DevClock
from dev.fake_tesla.settings import build_tesla_settings
from dev.ports import LOOPBACK_HOST, DevPorts
from dev.purchases import FakePurchaseVerifier
from dev.settings import DevSettings
from joulebook.app import JoulebookApp, create_app, create_services
from joulebook.services import Services, get_now

# One address and a few accounts make every request of an end-to-end run.
RATE_LIMIT = "10000 per minute"


class DevStackSettings(DevSettings):
    sign_in_address_limit: str = RATE_LIMIT
    sign_in_email_limit: str = RATE_LIMIT
    api_session_limit: str = RATE_LIMIT
    export_limit: str = RATE_LIMIT


def create_dev_services() -> Services:
    ports = DevPorts()
    settings = DevStackSettings(
        smtp_url=AnyUrl(f"smtp://{LOOPBACK_HOST}:{ports.smtp_port}"),
        tesla=build_tesla_settings(
            origin=f"http://{LOOPBACK_HOST}:{ports.fake_tesla_port}",
            browser_origin=f"http://{ports.find_device_host()}:{ports.fake_tesla_port}",
        ),
    )
    services = create_services(settings)
    clock = DevClock(services.redis, settings.redis_namespace)
    return replace(services, clock=clock, purchase_verifier=FakePurchaseVerifier())


def create_dev_app() -> JoulebookApp:
    ports = DevPorts()
    app = create_app(create_dev_services())
    preview_origins = [f"http://{host}:{ports.preview_port}" for host in ("localhost", LOOPBACK_HOST)]
    CORS(app, origins=preview_origins, expose_headers=["Retry-After", "Content-Disposition"], max_age=600)
    # Read-only, so that a phone's clock can follow the dev clock.
    app.add_url_rule("/dev/clock", "get_dev_clock", lambda: ClockReading(now=get_now()).model_dump(mode="json"))
    app.register_api(subscriptions.blueprint)
    return app
