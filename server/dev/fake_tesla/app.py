"""The fake's Flask application."""

from collections.abc import Callable
from contextlib import ExitStack
from datetime import datetime

from flask import Flask, g, request

from dev.fake_tesla import fleet_api, oauth, pages
from dev.fake_tesla.context import abort_with_error, get_state
from dev.fake_tesla.state import FakeTeslaStore


def create_fake_tesla_app(store: FakeTeslaStore, get_now: Callable[[], datetime]) -> Flask:
    app = Flask(__name__)
    for blueprint in (pages.blueprint, oauth.blueprint, fleet_api.blueprint):
        app.register_blueprint(blueprint)

    # This also runs for a path that has no route, so a call to wake_up would be in the log.
    @app.before_request
    def open_state() -> None:
        g.exit_stack = ExitStack()
        store.log_request(request.method, request.path)
        g.request_time = get_now()
        g.state = g.exit_stack.enter_context(store.edit_state())
        _apply_outage()

    @app.teardown_request
    def save_state(_error: BaseException | None) -> None:
        g.exit_stack.close()

    return app


def _apply_outage() -> None:
    if request.blueprint == pages.blueprint.name:
        return
    match get_state().outage:
        case "unavailable":
            abort_with_error(503, "service unavailable")
        case "rate_limited":
            abort_with_error(429, "too many requests")
        case "billing_limit" if request.blueprint == fleet_api.blueprint.name:
            abort_with_error(403, "account disabled: EXCEEDED_LIMIT")
