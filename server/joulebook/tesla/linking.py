"""Listing a Tesla account's cars and linking them."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from joulebook.accounts.locks import lock_user
from joulebook.accounts.models import User
from joulebook.api.errors import ApiError, NotFoundError
from joulebook.cars.models import Car
from joulebook.cars.service import list_user_cars
from joulebook.database import db
from joulebook.logbook.vehicles import CarModel, decode_model, decode_model_year, get_nominal_capacity_kwh
from joulebook.services import get_now
from joulebook.tesla.cleanup import delete_link
from joulebook.tesla.eligibility import Eligibility, assess_eligibility
from joulebook.tesla.fleet_api import FleetApi
from joulebook.tesla.locks import lock_account, lock_links, lock_vins
from joulebook.tesla.models import DUE_IMMEDIATELY, CarLink, TeslaAccount
from joulebook.tesla.tokens import call_fleet_api

MAX_CAR_COUNT = 5


@dataclass(frozen=True)
class Candidate:
    vin: str
    name: str
    model: CarModel | None
    eligibility: Eligibility


def fetch_candidates(user: User, account_id: UUID) -> list[Candidate]:
    """Raise NotFoundError when account_id is unknown or another user's."""
    if db.session.scalar(select(TeslaAccount.id).filter_by(id=account_id, user_id=user.id)) is None:
        raise NotFoundError("Tesla account")
    return call_fleet_api(account_id, _list_candidates)


def link_cars(user: User, account_id: UUID, vins: set[str]) -> list[Car]:
    """Link all of vins or none. Linking a VIN that the user already has keeps its history."""
    candidates = [
        candidate
        for candidate in fetch_candidates(user, account_id)
        if candidate.vin in vins and candidate.eligibility.is_linkable
    ]
    if refused_vins := vins - {candidate.vin for candidate in candidates}:
        message = f"{sorted(refused_vins)} are not eligible cars of this Tesla account"
        raise ApiError(422, "car_not_eligible", message, field="vins")

    # The user's lock makes the count below hold under concurrent requests.
    lock_user(user.id)
    account = lock_account(account_id)
    if account is None:
        raise NotFoundError("Tesla account")
    cars_by_vin = {car.vin: car for car in list_user_cars(user)}
    if len(cars_by_vin.keys() | vins) > MAX_CAR_COUNT:
        raise ApiError(422, "car_limit_reached", f"An account holds at most {MAX_CAR_COUNT} cars", field="vins")

    lock_vins(vins)
    # Tesla has just confirmed ownership, so any other claim on these VINs is a previous owner's.
    for link in lock_links(CarLink.vin.in_(vins), CarLink.account_id != account_id):
        delete_link(link)
    cars = [cars_by_vin.get(candidate.vin) or _create_car(user, candidate) for candidate in candidates]
    for car in cars:
        if db.session.get(CarLink, car.id) is None:
            _create_link(car, account)
    account.due_at = DUE_IMMEDIATELY
    db.session.commit()
    return cars


def _list_candidates(api: FleetApi) -> list[Candidate]:
    vehicles = api.list_vehicles()
    fleet_status = api.fetch_fleet_status([vehicle.vin for vehicle in vehicles])
    return [
        Candidate(
            vin=vehicle.vin,
            name=vehicle.display_name or _build_default_name(vehicle.vin),
            model=decode_model(vehicle.vin),
            eligibility=assess_eligibility(vehicle, fleet_status),
        )
        for vehicle in vehicles
    ]


def _build_default_name(vin: str) -> str:
    model = decode_model(vin)
    if model is None:
        return "Tesla"
    return model.value if model is CarModel.CYBERTRUCK else f"Model {model}"


def _create_car(user: User, candidate: Candidate) -> Car:
    if candidate.model is None:
        raise ValueError(f"candidate {candidate.vin} has no supported model")
    model_year = decode_model_year(candidate.vin)
    car = Car(
        user_id=user.id,
        vin=candidate.vin,
        name=candidate.name,
        model=candidate.model.value,
        model_year=model_year,
        default_capacity_kwh=get_nominal_capacity_kwh(candidate.model, model_year, trim=None),
        linked_at=get_now(),
    )
    db.session.add(car)
    db.session.flush()
    return car


def _create_link(car: Car, account: TeslaAccount) -> None:
    # Records from before linked_at are dropped, so none from another owner's time reaches this logbook.
    car.linked_at = get_now()
    car.status = "linked"
    car.is_recording = True
    db.session.add(CarLink(car_id=car.id, account_id=account.id, vin=car.vin))
