"""Bringing each car's telemetry configuration in line with ownership, subscription, consent and firmware."""

import hashlib
import json
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from joulebook.billing.service import is_recording_allowed
from joulebook.database import db
from joulebook.services import get_now
from joulebook.tesla.cleanup import delete_account, stop_recording
from joulebook.tesla.eligibility import Eligibility, assess_eligibility, has_virtual_key_support, parse_version
from joulebook.tesla.errors import TeslaUnavailableError, VehicleNotFoundError, VehicleRejectedError
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.locks import lock_account, lock_links
from joulebook.tesla.models import CarLink, LinkStatus, TeslaCleanup
from joulebook.tesla.request_locks import hold_config_lock
from joulebook.tesla.responses import FleetStatus, Vehicle
from joulebook.tesla.telemetry_config import Category, build_telemetry_config
from joulebook.tesla.tokens import call_fleet_api

# With an expiry, a configuration that this server has lost track of ends by itself.
CONFIG_LIFETIME = timedelta(days=350)
CONFIG_RENEWAL_MARGIN = timedelta(days=60)
UNUSED_ACCOUNT_LIFETIME = timedelta(days=1)

STATUS_BY_SKIP_REASON: dict[str | None, LinkStatus] = {
    "unsupported_firmware": "unsupported_firmware",
    "unsupported_hardware": "unsupported_hardware",
    "max_configs": "max_configs",
}


class ConfigResult(NamedTuple):
    status: LinkStatus
    digest: str | None = None
    expires_at: datetime | None = None


def sync_account(account_id: UUID) -> None:
    """Raise TeslaError when Tesla fails. The changes that need no answer from Tesla are committed before that."""
    account = lock_account(account_id)
    if account is None:
        return
    links = lock_links(CarLink.account_id == account_id)
    if not links and get_now() - account.authorized_at >= UNUSED_ACCOUNT_LIFETIME:
        delete_account(account)
    if not links or account.is_expired:
        db.session.commit()
        return
    for link in links:
        if not is_recording_allowed(link.car.user, get_now()):
            stop_recording(link, "subscription_lapsed")
    db.session.commit()
    # This runs for a lapsed subscription too, so that the refresh token is still valid at renewal.
    call_fleet_api(account_id, lambda api: _sync_links(api, account_id))


def _sync_links(api: FleetApi, account_id: UUID) -> None:
    vins = db.session.scalars(select(CarLink.vin).where(CarLink.account_id == account_id)).all()
    # Releases the database connection while Tesla answers.
    db.session.commit()
    owned_vehicles = {vehicle.vin: vehicle for vehicle in api.list_vehicles() if vehicle.is_owned}
    # Cars that have left the account come first: a later failure must not keep them recording.
    for link in lock_links(CarLink.account_id == account_id, CarLink.vin.in_(set(vins) - owned_vehicles.keys())):
        stop_recording(link, "not_in_account")
    db.session.commit()

    owned_vins = [vin for vin in vins if vin in owned_vehicles]
    fleet_status = api.fetch_fleet_status(owned_vins)
    errors: list[TeslaUnavailableError] = []
    for vin in owned_vins:
        try:
            with hold_config_lock(vin):
                _sync_link(api, account_id, owned_vehicles[vin], fleet_status)
        except TeslaUnavailableError as error:
            # Raised after the loop, so that one car's failure does not leave the others unconfigured.
            errors.append(error)
    if errors:
        raise errors[0]


def _sync_link(api: FleetApi, account_id: UUID, vehicle: Vehicle, fleet_status: FleetStatus) -> None:
    # Consent and subscription are read under the configuration lock, so the last sync to finish has the newest values.
    link = _lock_configurable_link(account_id, vehicle.vin)
    if link is None:
        db.session.commit()
        return
    previous_status, categories = link.status, _get_allowed_categories(link)
    # Releases the database connection while Tesla answers.
    db.session.commit()
    try:
        result = _apply_config(api, link, categories, vehicle, fleet_status)
    except VehicleNotFoundError:
        result = ConfigResult("not_in_account")
    except VehicleRejectedError:
        result = ConfigResult("rejected", link.config_digest, link.config_expires_at)

    link = _lock_configurable_link(account_id, vehicle.vin)
    if link is None or link.status != previous_status:
        # The link was stopped or deleted during the request, which may have left a configuration on the car.
        db.session.add(TeslaCleanup(region=api.region, vin=vehicle.vin))
    elif result.status == "not_in_account":
        stop_recording(link, result.status)
    else:
        link.status, link.config_digest, link.config_expires_at = result
        link.car.is_recording = True
    db.session.commit()


def _lock_configurable_link(account_id: UUID, vin: str) -> CarLink | None:
    db.session.expire_all()
    for link in lock_links(CarLink.account_id == account_id, CarLink.vin == vin, CarLink.status != "token_expired"):
        if is_recording_allowed(link.car.user, get_now()):
            return link
    return None


def _apply_config(
    api: FleetApi, link: CarLink, categories: set[Category], vehicle: Vehicle, fleet_status: FleetStatus
) -> ConfigResult:
    info = fleet_status.get_info(link.vin)
    eligibility = assess_eligibility(vehicle, fleet_status)
    config = build_telemetry_config(api.settings, categories, parse_version(info.firmware_version))
    digest = hashlib.sha256(json.dumps(config, sort_keys=True).encode()).hexdigest()
    if eligibility is Eligibility.READY and _is_config_current(link, digest) and api.has_telemetry_config(link.vin):
        return ConfigResult("active", digest, link.config_expires_at)

    # Sent whatever the eligibility, because the reported pairing state lags and skipped_vehicles does not.
    expires_at = get_now() + CONFIG_LIFETIME
    result = api.create_telemetry_config(link.vin, {**config, "exp": int(expires_at.timestamp())})
    skip_reason = result.get_skip_reason(link.vin)
    if skip_reason is None and result.updated_vehicles > 0:
        is_disabled = eligibility is Eligibility.STREAMING_DISABLED
        return ConfigResult("streaming_disabled" if is_disabled else "active", digest, expires_at)
    if skip_reason != "missing_key":
        return ConfigResult(STATUS_BY_SKIP_REASON.get(skip_reason, "rejected"))
    if not has_virtual_key_support(link.vin, info):
        return ConfigResult("streaming_disabled")
    return ConfigResult("key_limit_reached" if eligibility is Eligibility.KEY_LIMIT_REACHED else "key_missing")


def _is_config_current(link: CarLink, digest: str) -> bool:
    is_expiring = link.config_expires_at is None or link.config_expires_at - get_now() < CONFIG_RENEWAL_MARGIN
    return link.config_digest == digest and not is_expiring


def _get_allowed_categories(link: CarLink) -> set[Category]:
    categories: set[Category] = set()
    if link.car.user.has_location_consent and link.account.has_location_scope:
        categories.add("location")
    if link.car.user.has_diagnostics_consent:
        categories.add("diagnostics")
    return categories
