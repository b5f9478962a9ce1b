"""The pages that a user sees: authorization, and what the Tesla app would do to add a key."""

import secrets
from urllib.parse import urlencode

from flask import Blueprint, abort, redirect, render_template, request
from werkzeug import Response

from dev.fake_tesla.accounts import get_or_create_account
from dev.fake_tesla.context import get_request_time, get_state
from dev.fake_tesla.settings import CLIENT_ID
from dev.fake_tesla.state import Grant

OPTIONAL_SCOPE_LABELS = {"vehicle_device_data": "Vehicle information", "vehicle_location": "Vehicle location"}

blueprint = Blueprint("pages", __name__)


@blueprint.get("/oauth2/v3/authorize")
def show_authorization_page() -> str:
    scopes = _get_requested_scopes()
    scope_labels = {scope: label for scope, label in OPTIONAL_SCOPE_LABELS.items() if scope in scopes}
    return render_template("authorize.html", scope_labels=scope_labels)


@blueprint.post("/oauth2/v3/authorize")
def submit_authorization() -> Response:
    requested_scopes = _get_requested_scopes()
    if request.form.get("decision") == "deny":
        return _redirect_to_client(error="access_denied")
    email = request.form["email"].strip().lower()
    account = get_or_create_account(get_state(), email)
    withheld_scopes = set(OPTIONAL_SCOPE_LABELS) - set(request.form.getlist("scope"))
    scopes = [scope for scope in requested_scopes if scope not in withheld_scopes]
    code = f"{account.region.upper()}_{secrets.token_hex()}"
    get_state().grants.append(Grant(email=email, scopes=scopes, issued_at=get_request_time(), code=code))
    return _redirect_to_client(code=code)


@blueprint.get("/callback")
def show_callback_page() -> str:
    return render_template("callback.html")


@blueprint.route("/_ak/<domain>", methods=["GET", "POST"])
def pair_key(domain: str) -> str:
    vehicles = get_state().find_vehicles(request.args["vin"]) or abort(404)
    if request.method == "POST":
        for vehicle in vehicles:
            vehicle.is_key_paired = True
    return render_template("pair_key.html", domain=domain, vehicle=vehicles[0])


def _get_requested_scopes() -> list[str]:
    if request.args["client_id"] != CLIENT_ID or request.args["response_type"] != "code":
        abort(400, "client_id or response_type is invalid")
    if request.args["redirect_uri"] != f"{request.host_url}callback":
        abort(400, "redirect_uri is not registered")
    return request.args["scope"].split()


def _redirect_to_client(**params: str) -> Response:
    return redirect(f"{request.args['redirect_uri']}?{urlencode({**params, 'state': request.args['state']})}")
