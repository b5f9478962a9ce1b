"""The one error shape of the API."""

import logging
import math
from datetime import timedelta

from flask import Flask, Response, request
from pydantic import ValidationError
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from joulebook.api.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    field: str | None = None


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, *, field: str | None = None, retry_after: timedelta | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, field=field)
        self.retry_after = retry_after


class NotFoundError(ApiError):
    """The resource does not exist or belongs to another user."""

    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} not found")


def build_error_response(error: ApiError) -> Response:
    response = Response(error.body.model_dump_json(), error.status, mimetype="application/json")
    if error.retry_after is not None:
        response.headers["Retry-After"] = str(math.ceil(error.retry_after.total_seconds()))
    return response


def build_validation_response(error: ValidationError) -> Response:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"]) or None
    message = first_error["msg"].removeprefix("Value error, ")
    return build_error_response(ApiError(422, "invalid_request", message, field=field))


def build_http_error_response(error: HTTPException) -> Response:
    if isinstance(error.response, Response):
        return error.response
    code = error.name.lower().replace(" ", "_")
    response = build_error_response(ApiError(error.code or 500, code, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def build_too_large_response(_error: RequestEntityTooLarge) -> Response:
    message = f"The body must be at most {request.max_content_length} bytes"
    return build_error_response(ApiError(413, "request_entity_too_large", message))


def build_unavailable_response(error: Exception) -> Response:
    logger.error("Request failed with %s", type(error).__name__)
    return build_error_response(ApiError(503, "service_unavailable", "PostgreSQL or Redis is unavailable"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, build_http_error_response)
    app.register_error_handler(RequestEntityTooLarge, build_too_large_response)
    for error_class in (OperationalError, PoolTimeoutError, RedisError):
        app.register_error_handler(error_class, build_unavailable_response)
