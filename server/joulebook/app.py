"""The application factory."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI
from pydantic import BaseModel
from pydantic_core import from_json
from redis import Redis
from werkzeug.middleware.proxy_fix import ProxyFix

from joulebook import health
from joulebook.accounts import routes as account_routes
from joulebook.alerts import routes as alert_routes
from joulebook.alerts.socket_sender import SocketPushSender
from joulebook.api.errors import ErrorResponse, build_validation_response, register_error_handlers
from joulebook.api.rate_limits import limiter
from joulebook.auth import routes as auth_routes
from joulebook.battery import routes as battery_routes
from joulebook.billing import routes as billing_routes
from joulebook.billing.commands import subscription_commands
from joulebook.cars import routes as car_routes
from joulebook.cars import snapshot_routes
from joulebook.charges import routes as charge_routes
from joulebook.checks import routes as check_routes
from joulebook.clock import SystemClock
from joulebook.database import build_engine_url, db
from joulebook.exports import routes as export_routes
from joulebook.insights import routes as insight_routes
from joulebook.insights.commands import energy_mix_commands
from joulebook.live import init_live_updates
from joulebook.mail import SmtpMailer
from joulebook.schedule import init_celery
from joulebook.services import Services
from joulebook.settings import Settings
from joulebook.tariffs import routes as tariff_routes
from joulebook.telemetry.commands import telemetry_commands
from joulebook.tesla import routes as tesla_routes
from joulebook.tesla.commands import tesla_commands
from joulebook.trips import routes as trip_routes
from joulebook.usage import routes as usage_routes

MAX_BODY_BYTES = 64 * 1024
CONNECTION_TIMEOUT_SECONDS = 5

BLUEPRINTS = [
    health.blueprint,
    auth_routes.sign_in_blueprint,
    auth_routes.sign_out_blueprint,
    account_routes.blueprint,
    billing_routes.blueprint,
    usage_routes.blueprint,
    alert_routes.blueprint,
    trip_routes.blueprint,
    export_routes.blueprint,
    car_routes.blueprint,
    snapshot_routes.blueprint,
    check_routes.blueprint,
    tesla_routes.linking_blueprint,
    tesla_routes.links_blueprint,
    tesla_routes.partner_blueprint,
    charge_routes.blueprint,
    tariff_routes.blueprint,
    battery_routes.blueprint,
    insight_routes.blueprint,
]


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Raise ValueError for deeply nested input, on which the standard parser raises RecursionError."""
        return from_json(s)


class JoulebookApp(OpenAPI):
    json_provider_class = JsonProvider

    def make_response(self, rv: Any) -> Response:
        """Accept two more return values from a view: a Pydantic model (200) and None (204)."""
        if isinstance(rv, BaseModel):
            return Response(rv.model_dump_json(), mimetype="application/json")
        return Response(status=204) if rv is None else super().make_response(rv)


def forbid_caching(response: Response) -> Response:
    """Without no-store, a phone's HTTP cache keeps responses, and on iOS the bearer token, on disk after sign-out."""
    response.cache_control.no_store = True
    return response


def create_services(settings: Settings) -> Services:
    """Return the production services."""
    return Services(
        settings=settings,
        clock=SystemClock(),
        redis=Redis.from_url(settings.redis_url, socket_connect_timeout=CONNECTION_TIMEOUT_SECONDS),
        mailer=SmtpMailer(settings.smtp_url, settings.mail_from),
        push_sender=SocketPushSender(),
    )


def create_api() -> JoulebookApp:
    """Return the routes without any configuration, which is enough to generate the OpenAPI file."""
    app = JoulebookApp(
        "joulebook",
        info=Info(title="Joulebook API", version="1.0.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=build_validation_response,
        doc_ui=False,
        static_folder=None,
    )
    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    register_error_handlers(app)
    app.after_request(forbid_caching)
    return app


def create_app(services: Services | None = None) -> JoulebookApp:
    services = services or create_services(Settings())
    settings = services.settings
    app = create_api()
    app.extensions["services"] = services
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=build_engine_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "pool_timeout": CONNECTION_TIMEOUT_SECONDS,
            # Statement parameters contain emails and coordinates, which must not reach a log.
            "hide_parameters": True,
            "connect_args": {"connect_timeout": CONNECTION_TIMEOUT_SECONDS, "options": "-c timezone=UTC"},
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"key_prefix": f"{settings.redis_namespace}:limits"},
    )
    db.init_app(app)
    limiter.init_app(app)
    init_celery(app, settings)
    init_live_updates(app, settings)
    app.cli.add_command(subscription_commands)
    app.cli.add_command(energy_mix_commands)
    app.cli.add_command(tesla_commands)
    app.cli.add_command(telemetry_commands)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app
