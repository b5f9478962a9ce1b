"""Links for cars that the seed or the control API inserted without the OAuth flow."""

from dev.fake_tesla.accounts import build_default_vehicles, get_or_create_account
from dev.fake_tesla.oauth import issue_tokens
from dev.fake_tesla.state import FakeTeslaStore, FakeVehicle, Grant
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.services import get_now, get_services, get_settings
from joulebook.tesla.authorization import save_account
from joulebook.tesla.models import CarLink
from joulebook.tesla.oauth import REQUESTED_SCOPES, parse_token_set


def get_store() -> FakeTeslaStore:
    return FakeTeslaStore(get_services().redis, get_settings().redis_namespace)


def attach_link(car: Car) -> None:
    """Put a flushed car in the fake Tesla account of its user's email and link it. The caller commits."""
    email = str(car.user.email)
    with get_store().edit_state() as state:
        fake_account = get_or_create_account(state, email)
        # The car replaces the sample car of its name, so that the picker shows no name twice.
        sample_vins = {vehicle.vin for vehicle in build_default_vehicles(email) if vehicle.name == car.name}
        other_vehicles = [vehicle for vehicle in fake_account.vehicles if vehicle.vin not in {car.vin, *sample_vins}]
        fake_account.vehicles = [FakeVehicle(vin=car.vin, name=car.name), *other_vehicles]
        grant = Grant(email=email, scopes=list(REQUESTED_SCOPES), issued_at=get_now())
        state.revoke_grants(email)
        state.grants.append(grant)
        tokens = parse_token_set(issue_tokens(grant, fake_account, get_now()))
    account = save_account(car.user, tokens, fake_account.region)
    db.session.add(CarLink(car_id=car.id, account_id=account.id, vin=car.vin, status="active"))
    db.session.flush()
