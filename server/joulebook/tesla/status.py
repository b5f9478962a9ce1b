"""The state of a user's links, as the app shows it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from joulebook.accounts.models import User
from joulebook.cars.models import Car
from joulebook.cars.service import list_user_cars
from joulebook.database import db
from joulebook.services import get_settings
from joulebook.tesla.linking import MAX_CAR_COUNT, fetch_candidates
from joulebook.tesla.models import CarLink
from joulebook.tesla.schemas import CarLinkList, CarLinkResponse, TeslaAccountResponse, TeslaVehicle, TeslaVehicleList
from joulebook.tesla.sync import sync_account


def list_links(user: User) -> CarLinkList:
    cars = list_user_cars(user)
    query = select(CarLink).options(joinedload(CarLink.account)).where(CarLink.car_id.in_([car.id for car in cars]))
    links_by_car_id = {link.car_id: link for link in db.session.scalars(query)}
    items = [_describe_link(user, car, links_by_car_id.get(car.id)) for car in cars]
    return CarLinkList(items=items, max_car_count=MAX_CAR_COUNT)


def check_link(user: User, car: Car) -> CarLinkList:
    """Ask Tesla now, for an owner who has just added the key or turned the switch on."""
    if link := db.session.get(CarLink, car.id):
        sync_account(link.account_id)
    return list_links(user)


def describe_account(account_id: UUID) -> TeslaAccountResponse:
    query = select(CarLink.car_id).where(CarLink.account_id == account_id, CarLink.status != "not_in_account")
    return TeslaAccountResponse(id=account_id, car_ids=list(db.session.scalars(query)))


def list_vehicles(user: User, account_id: UUID) -> TeslaVehicleList:
    candidates = fetch_candidates(user, account_id)
    car_ids_by_vin = {car.vin: car.id for car in list_user_cars(user)}
    linked_vins = set(db.session.scalars(select(CarLink.vin).where(CarLink.account_id == account_id)))
    return TeslaVehicleList(
        items=[
            TeslaVehicle(
                vin=candidate.vin,
                name=candidate.name,
                model=candidate.model.value if candidate.model else None,
                eligibility=candidate.eligibility,
                is_linkable=candidate.eligibility.is_linkable,
                is_linked=candidate.vin in linked_vins,
                car_id=car_ids_by_vin.get(candidate.vin),
                pairing_url=_build_pairing_url(candidate.vin),
            )
            for candidate in candidates
        ],
        max_car_count=MAX_CAR_COUNT,
    )


def _describe_link(user: User, car: Car, link: CarLink | None) -> CarLinkResponse:
    lacks_location_scope = link is not None and not link.account.has_location_scope
    return CarLinkResponse(
        car_id=car.id,
        status=link.status if link else "unlinked",
        is_location_scope_missing=user.has_location_consent and lacks_location_scope,
        pairing_url=_build_pairing_url(car.vin),
    )


def _build_pairing_url(vin: str) -> str:
    settings = get_settings().tesla
    return f"{settings.pairing_url}/{settings.domain}?vin={vin}"
