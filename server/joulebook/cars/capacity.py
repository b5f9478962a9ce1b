from uuid import UUID

from joulebook.accounts.models import User
from joulebook.cars.models import Car
from joulebook.cars.service import get_user_car
from joulebook.database import db
from joulebook.recompute.requests import request_recompute


def set_capacity_override(user: User, car_id: UUID, capacity_kwh: float | None) -> Car:
    car = get_user_car(user, car_id)
    car.capacity_override_kwh = capacity_kwh
    request_recompute(user.id)
    db.session.commit()
    return car
