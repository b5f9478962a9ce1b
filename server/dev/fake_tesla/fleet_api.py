"""The fake's Fleet API, served under /na and /eu, and its vehicle-command proxy, under /proxy."""

from math import ceil
from typing import Any

from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from flask import Blueprint, request

from dev.fake_tesla.context import abort_with_error, get_request_time, get_state
from dev.fake_tesla.oauth import ACCESS_TOKEN_LIFETIME, PARTNER_TOKEN
from dev.fake_tesla.settings import PARTNER_PUBLIC_KEY
from dev.fake_tesla.state import FakeAccount, FakeVehicle, Grant
from joulebook.tesla.settings import Region

MAX_CONFIG_COUNT = 5
LOCATION_FIELDS = {
    *("Location", "OriginLocation", "DestinationLocation", "DestinationName"),
    *("RouteLine", "GpsState", "GpsHeading"),
}
SKIP_REASONS = ("missing_key", "unsupported_hardware", "unsupported_firmware", "max_configs")
REGION_PREFIX = "/<any(na, eu):region>/api/1"

JsonObject = dict[str, Any]

blueprint = Blueprint("fleet_api", __name__)


@blueprint.get(f"{REGION_PREFIX}/users/region")
def get_region(region: Region) -> JsonObject:
    account = _get_account(region)
    return {"response": {"region": account.region, "fleet_api_base_url": request.host_url + account.region}}


@blueprint.get(f"{REGION_PREFIX}/vehicles")
def list_vehicles(region: Region) -> JsonObject:
    vehicles = _get_account(region).vehicles
    page = request.args.get("page", 1, type=int)
    page_size = min(request.args.get("per_page", 100, type=int), get_state().max_page_size)
    page_count = ceil(len(vehicles) / page_size)
    items = [
        {"vin": vehicle.vin, "display_name": vehicle.name, "access_type": vehicle.access_type, "state": "asleep"}
        for vehicle in vehicles[(page - 1) * page_size : page * page_size]
    ]
    pagination = {
        "previous": page - 1 or None,
        "next": page + 1 if page < page_count else None,
        "current": page,
        "per_page": page_size,
        "count": len(vehicles),
        "pages": page_count,
    }
    return {"response": items, "pagination": pagination, "count": len(items)}


@blueprint.post(f"{REGION_PREFIX}/vehicles/fleet_status")
def get_fleet_status(region: Region) -> JsonObject:
    vehicles = [vehicle for vehicle in _get_account(region).vehicles if vehicle.vin in request.get_json()["vins"]]
    paired_vins = [vehicle.vin for vehicle in vehicles if vehicle.is_key_paired and vehicle.computer == "current"]
    return {
        "response": {
            "key_paired_vins": paired_vins,
            "unpaired_vins": [vehicle.vin for vehicle in vehicles if vehicle.vin not in paired_vins],
            "vehicle_info": {vehicle.vin: _build_vehicle_info(vehicle) for vehicle in vehicles},
        }
    }


@blueprint.post("/proxy/api/1/vehicles/fleet_telemetry_config")
def create_telemetry_config() -> JsonObject:
    grant, state, body = _get_grant(), get_state(), request.get_json()
    if not {"hostname", "port", "ca", "fields"} <= body["config"].keys():
        abort_with_error(400, "invalid config")
    if LOCATION_FIELDS & body["config"]["fields"].keys() and "vehicle_location" not in grant.scopes:
        abort_with_error(403, "Unauthorized missing scopes")
    skipped_vins: dict[str, list[str]] = {reason: [] for reason in SKIP_REASONS}
    updated_count = 0
    for vin in body["vins"]:
        if reason := _get_skip_reason(_get_owned_vehicle(state.accounts[grant.email], vin)):
            skipped_vins[reason].append(vin)
        else:
            state.configs[vin] = body["config"]
            updated_count += 1
    return {"response": {"updated_vehicles": updated_count, "skipped_vehicles": skipped_vins}}


@blueprint.get(f"{REGION_PREFIX}/vehicles/<vin>/fleet_telemetry_config")
def get_telemetry_config(region: Region, vin: str) -> JsonObject:
    vehicle = _get_owned_vehicle(_get_account(region), vin)
    is_limit_reached = vehicle.other_config_count >= MAX_CONFIG_COUNT
    return {"response": {"synced": True, "config": get_state().configs.get(vin), "limit_reached": is_limit_reached}}


@blueprint.delete(f"{REGION_PREFIX}/vehicles/<vin>/fleet_telemetry_config")
def delete_telemetry_config(region: Region, vin: str) -> JsonObject:
    if _get_bearer_token() != PARTNER_TOKEN:
        _get_owned_vehicle(_get_account(region), vin)
    return {"response": {"updated_vehicles": int(get_state().configs.pop(vin, None) is not None)}}


@blueprint.post(f"{REGION_PREFIX}/partner_accounts")
def register_partner(region: Region) -> JsonObject:
    _require_partner_token()
    get_state().unregistered_regions.discard(region)
    return {"response": {"domain": request.get_json()["domain"]}}


@blueprint.get(f"{REGION_PREFIX}/partner_accounts/public_key")
def get_partner_public_key(region: Region) -> JsonObject:
    _require_partner_token()
    _require_registration(region)
    point = PARTNER_PUBLIC_KEY.public_bytes(Encoding.X962, PublicFormat.UncompressedPoint)
    return {"response": {"public_key": point.hex()}}


def _get_bearer_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")


def _require_partner_token() -> None:
    if _get_bearer_token() != PARTNER_TOKEN:
        abort_with_error(401, "invalid bearer token")


def _require_registration(region: Region) -> None:
    if region in get_state().unregistered_regions:
        abort_with_error(412, "Account must be registered in the current region")


def _get_grant() -> Grant:
    grant = next((grant for grant in get_state().grants if grant.access_token == _get_bearer_token()), None)
    if grant is None:
        abort_with_error(401, "invalid bearer token")
    if get_request_time() - grant.issued_at > ACCESS_TOKEN_LIFETIME:
        abort_with_error(401, "token expired (401)")
    if "vehicle_device_data" not in grant.scopes:
        abort_with_error(403, "Unauthorized missing scopes")
    return grant


def _get_account(region: Region) -> FakeAccount:
    account = get_state().accounts[_get_grant().email]
    if account.region != region:
        abort_with_error(421, f"user out of region, use base URL: {request.host_url}{account.region}")
    _require_registration(region)
    return account


def _get_owned_vehicle(account: FakeAccount, vin: str) -> FakeVehicle:
    vehicle = account.find_vehicle(vin)
    if vehicle is None or vehicle.access_type != "OWNER":
        abort_with_error(404, f"{vin} not_found")
    if vehicle.error:
        abort_with_error(*vehicle.error)
    return vehicle


def _build_vehicle_info(vehicle: FakeVehicle) -> JsonObject:
    is_intel = vehicle.computer == "intel"
    return {
        "firmware_version": vehicle.firmware_version,
        "fleet_telemetry_version": "1.2.0" if _is_firmware_at_least(vehicle, 2025, 20 if is_intel else 2) else None,
        "vehicle_command_protocol_required": vehicle.computer == "current",
        "total_number_of_keys": vehicle.key_count,
        "safety_screen_streaming_toggle_enabled": vehicle.is_streaming_switch_on if is_intel else None,
    }


def _get_skip_reason(vehicle: FakeVehicle) -> str | None:
    if vehicle.computer == "tegra":
        return "unsupported_hardware"
    if not _is_firmware_at_least(vehicle, *((2025, 20) if vehicle.computer == "intel" else (2024, 26))):
        return "unsupported_firmware"
    if not (vehicle.is_streaming_switch_on if vehicle.computer == "intel" else vehicle.is_key_paired):
        return "missing_key"
    return "max_configs" if vehicle.other_config_count >= MAX_CONFIG_COUNT else None


def _is_firmware_at_least(vehicle: FakeVehicle, year: int, week: int) -> bool:
    firmware_year, firmware_week, *_ = vehicle.firmware_version.split()[0].split(".")
    return (int(firmware_year), int(firmware_week)) >= (year, week)
