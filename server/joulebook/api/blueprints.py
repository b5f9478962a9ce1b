"""Blueprints by access level. The check runs before validation, on every route of the blueprint."""

from flask import request
from flask_openapi3.blueprint import APIBlueprint

from joulebook.api.errors import ApiError, ErrorResponse
from joulebook.auth.sessions import get_current_user
from joulebook.billing.service import has_entitlement
from joulebook.services import get_now

PUBLIC_ERROR_STATUSES = (413, 422, 429, 503)
SIGNED_IN_ERROR_STATUSES = (*PUBLIC_ERROR_STATUSES, 401, 404)
ENTITLED_ERROR_STATUSES = (*SIGNED_IN_ERROR_STATUSES, 402)
BEARER_SECURITY: list[dict[str, list[str]]] = [{"bearer": []}]


def create_public_blueprint(name: str) -> APIBlueprint:
    return create_blueprint(name, PUBLIC_ERROR_STATUSES, security=None)


def create_signed_in_blueprint(name: str, error_statuses: tuple[int, ...] = SIGNED_IN_ERROR_STATUSES) -> APIBlueprint:
    blueprint = create_blueprint(name, error_statuses, security=BEARER_SECURITY)
    blueprint.before_request(require_session)
    return blueprint


def create_entitled_blueprint(name: str) -> APIBlueprint:
    blueprint = create_signed_in_blueprint(name, ENTITLED_ERROR_STATUSES)
    blueprint.before_request(require_entitlement)
    return blueprint


def create_blueprint(
    name: str, error_statuses: tuple[int, ...], security: list[dict[str, list[str]]] | None
) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_security=security,
        abp_responses=dict.fromkeys(sorted(error_statuses), ErrorResponse),
        operation_id_callback=lambda name, path, method: name,
    )


def require_session() -> None:
    # An OPTIONS request carries no credentials, and Flask answers it without calling the view.
    if request.method != "OPTIONS":
        get_current_user()


def require_entitlement() -> None:
    if request.method != "OPTIONS" and not has_entitlement(get_current_user(), get_now()):
        raise ApiError(402, "entitlement_required", "The account has no trial or subscription")
