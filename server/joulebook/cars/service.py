from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from joulebook.accounts.models import User
from joulebook.api.errors import NotFoundError
from joulebook.cars.models import Car
from joulebook.database import db


def select_user_cars(user: User) -> Select[Car]:
    return select(Car).where(Car.user_id == user.id, Car.status != "removed")


def list_user_cars(user: User) -> Sequence[Car]:
    return db.session.scalars(select_user_cars(user).order_by(Car.linked_at, Car.name, Car.id)).all()


def get_user_car(user: User, car_id: UUID) -> Car:
    """Raise NotFoundError when car_id is unknown, removed or another user's."""
    car = db.session.scalar(select_user_cars(user).where(Car.id == car_id))
    if car is None:
        raise NotFoundError("Car")
    return car
