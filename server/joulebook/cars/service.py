from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from joulebook.accounts.models import User
from joulebook.api.errors import NotFoundError
from joulebook.cars.models import Car
from joulebook.database import db

SELECT_CARS = select(Car).where(Car.status != "removed")
SELECT_USER_CAR = SELECT_CARS.where(Car.user_id == bindparam("user_id"), Car.id == bindparam("car_id"))


def select_user_cars(user: User) -> Select[Car]:
    return SELECT_CARS.where(Car.user_id == user.id)


def list_user_cars(user: User) -> Sequence[Car]:
    return db.session.scalars(select_user_cars(user).order_by(Car.linked_at, Car.name, Car.id)).all()


def get_user_car(user: User, car_id: UUID) -> Car:
    """Raise NotFoundError when car_id is unknown, removed or another user's."""
    car = db.session.scalar(SELECT_USER_CAR, {"user_id": user.id, "car_id": car_id})
    if car is None:
        raise NotFoundError("Car")
    return car
