"""The control API's routes for the fake Tesla."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import update

from dev.fake_tesla.accounts import get_or_create_account
from dev.fake_tesla.links import get_store
from dev.fake_tesla.state import FakeTeslaState, LoggedRequest, Outage
from joulebook.api.blueprints import create_public_blueprint
from joulebook.api.errors import NotFoundError
from joulebook.api.schemas import ApiModel, PathParameters, RequestBody
from joulebook.database import db
from joulebook.tesla.models import DUE_IMMEDIATELY, TeslaAccount

blueprint = create_public_blueprint("dev_fake_tesla")


class AccountPath(PathParameters):
    email: str


class VehiclePath(AccountPath):
    name: str


class VehicleUpdate(RequestBody):
    is_key_paired: bool = True
    is_streaming_switch_on: bool = True


class OutageUpdate(RequestBody):
    outage: Outage | None


class FakeTeslaReport(ApiModel):
    requests: list[LoggedRequest]
    configs: dict[str, dict[str, Any]]
    authorized_emails: list[str]


@blueprint.get("/dev/tesla")
def get_report() -> FakeTeslaReport:
    state = get_store().load_state()
    emails = sorted({grant.email for grant in state.grants})
    return FakeTeslaReport(requests=get_store().list_requests(), configs=state.configs, authorized_emails=emails)


@blueprint.put("/dev/tesla/outage")
def set_outage(body: OutageUpdate) -> None:
    with get_store().edit_state() as state:
        state.set_outage(body.outage)


@blueprint.delete("/dev/tesla/accounts/<email>/grants")
def revoke_grants(path: AccountPath) -> None:
    """What a password reset does: the next refresh fails with login_required."""
    with _edit_state_and_sync() as state:
        state.revoke_grants(path.email)


@blueprint.patch("/dev/tesla/accounts/<email>/vehicles/<name>")
def update_vehicle(path: VehiclePath, body: VehicleUpdate) -> None:
    with get_store().edit_state() as state:
        vehicles = get_or_create_account(state, path.email).vehicles
        vehicle = next((vehicle for vehicle in vehicles if vehicle.name == path.name), None)
        if vehicle is None:
            raise NotFoundError("Vehicle")
        vehicle.is_key_paired, vehicle.is_streaming_switch_on = body.is_key_paired, body.is_streaming_switch_on


@blueprint.delete("/dev/tesla/accounts/<email>/vehicles/<name>")
def sell_vehicle(path: VehiclePath) -> None:
    with _edit_state_and_sync() as state:
        account = get_or_create_account(state, path.email)
        account.vehicles = [vehicle for vehicle in account.vehicles if vehicle.name != path.name]


@contextmanager
def _edit_state_and_sync() -> Iterator[FakeTeslaState]:
    """The server would otherwise notice the change only at its hourly sync."""
    with get_store().edit_state() as state:
        yield state
    db.session.execute(update(TeslaAccount).values(due_at=DUE_IMMEDIATELY))
    db.session.commit()
