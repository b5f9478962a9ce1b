from typing import Any

from flask import Response

from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.api.rate_limits import limiter
from joulebook.auth.sessions import get_current_user
from joulebook.exports.schemas import AccountExportRequest, TripExportQuery
from joulebook.exports.service import MIME_TYPES, build_account_export, build_trip_export
from joulebook.services import get_settings

# Exports need no entitlement: users can always take their data with them.
blueprint = create_signed_in_blueprint("exports")

limit_exports = limiter.shared_limit(lambda: get_settings().export_limit, scope="exports")


def describe_download(*extensions: str) -> dict[str, Any]:
    return {"content": {MIME_TYPES[extension]: {} for extension in extensions}}


@blueprint.get("/trips/export", responses={200: describe_download("csv", "gpx")})
@limit_exports
def export_trips(query: TripExportQuery) -> Response:
    """Stream the trips that match a filter, in metric units."""
    return build_trip_export(get_current_user(), query)


@blueprint.post("/export", responses={200: describe_download("json", "zip")})
@limit_exports
def export_account(body: AccountExportRequest) -> Response:
    """Stream every record of the account, in metric units."""
    return build_account_export(get_current_user(), body)
