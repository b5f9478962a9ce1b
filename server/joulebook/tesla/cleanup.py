"""Stopping a car's stream and revoking tokens. Both are queued, so that neither depends on Tesla being up."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select

from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.services import get_settings
from joulebook.tesla.encryption import decrypt_token
from joulebook.tesla.errors import VehicleNotFoundError
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.locks import lock_links
from joulebook.tesla.models import CarLink, LinkStatus, TeslaAccount, TeslaCleanup
from joulebook.tesla.oauth import fetch_partner_token, revoke_refresh_token
from joulebook.tesla.request_locks import hold_config_lock
from joulebook.tesla.settings import Region
from joulebook.tesla.unsaved_tokens import delete_unsaved_tokens, find_unsaved_tokens


def stop_recording(link: CarLink, status: LinkStatus) -> None:
    """Stop storing the car's records and queue the removal of its configuration. The caller holds the VIN's lock."""
    if link.car.is_recording:
        db.session.add(TeslaCleanup(region=link.account.region, vin=link.vin))
    link.car.is_recording = False
    link.config_digest = None
    link.status = status


def delete_link(link: CarLink) -> None:
    db.session.add(TeslaCleanup(region=link.account.region, vin=link.vin))
    link.car.is_recording = False
    # Reconnect clears token_expired through the link, so a car without one would keep that status for good.
    link.car.status = "linked"
    db.session.delete(link)
    db.session.flush()


def delete_account(account: TeslaAccount) -> None:
    """Delete a locked account with its links, and queue the revocation of its token."""
    for link in lock_links(CarLink.account_id == account.id):
        delete_link(link)
    db.session.add(
        TeslaCleanup(
            region=account.region, subject=account.subject, encrypted_refresh_token=account.encrypted_refresh_token
        )
    )
    db.session.delete(account)


def has_links(account: TeslaAccount) -> bool:
    return bool(db.session.scalar(select(exists().where(CarLink.account_id == account.id))))


def run_cleanup(cleanup_id: UUID) -> None:
    """Raise TeslaError and keep the row when Tesla gives no final answer."""
    cleanup = db.session.get(TeslaCleanup, cleanup_id)
    db.session.commit()
    if cleanup is None:
        return
    if cleanup.vin:
        _remove_config(cleanup.region, cleanup.vin)
    # Tesla keeps one consent per account and application, and another user may still depend on it.
    if cleanup.encrypted_refresh_token and not _has_row(TeslaAccount.subject == cleanup.subject):
        _revoke_latest_token(cleanup.encrypted_refresh_token)
    db.session.execute(delete(TeslaCleanup).where(TeslaCleanup.id == cleanup_id))
    db.session.commit()


def _revoke_latest_token(encrypted_token: bytes) -> None:
    """encrypted_token is spent if PostgreSQL failed to store its successor."""
    unsaved_tokens = find_unsaved_tokens(encrypted_token)
    refresh_token = unsaved_tokens.refresh_token if unsaved_tokens else decrypt_token(encrypted_token)
    revoke_refresh_token(get_settings().tesla, refresh_token)
    delete_unsaved_tokens(encrypted_token)


def _remove_config(region: Region, vin: str) -> None:
    settings = get_settings().tesla
    # A partner token works after the user's token is revoked and after the car is sold.
    api = FleetApi(settings, region, fetch_partner_token(settings, region))
    with hold_config_lock(vin), suppress(VehicleNotFoundError):
        # A VIN has one configuration, which belongs to whoever has linked the car since.
        if not _has_row((Car.vin == vin) & Car.is_recording):
            api.delete_telemetry_config(vin)


def _has_row(condition: ColumnElement[bool]) -> bool:
    """Commit, so that the request to Tesla that follows holds no database connection."""
    has_row = db.session.scalar(select(exists().where(condition)))
    db.session.commit()
    return bool(has_row)
