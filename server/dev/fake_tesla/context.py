"""What the fake's routes share within one request."""

from datetime import datetime
from typing import NoReturn, cast

from flask import abort, g, jsonify, make_response

from dev.fake_tesla.state import FakeTeslaState


def get_state() -> FakeTeslaState:
    return cast(FakeTeslaState, g.state)


def get_request_time() -> datetime:
    return cast(datetime, g.request_time)


def abort_with_error(status: int, error: str, description: str = "") -> NoReturn:
    abort(make_response(jsonify(response=None, error=error, error_description=description), status))
