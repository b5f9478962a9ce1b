from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.cars.capacity import set_capacity_override
from joulebook.cars.removal import remove_car
from joulebook.cars.schemas import CarList, CarPath, CarResponse, CarUpdate
from joulebook.cars.service import get_user_car, list_user_cars
from joulebook.database import db
from joulebook.tesla.service import unlink_car

blueprint = create_signed_in_blueprint("cars")


@blueprint.get("/cars", responses={200: CarList})
def list_cars() -> CarList:
    """List the user's cars in the order they were linked."""
    return CarList(items=[CarResponse.model_validate(car) for car in list_user_cars(get_current_user())])


@blueprint.patch("/cars/<uuid:car_id>", responses={200: CarResponse})
def update_car(path: CarPath, body: CarUpdate) -> CarResponse:
    """Correct the capacity when new. Trip energies are recomputed in the background."""
    return CarResponse.model_validate(
        set_capacity_override(get_current_user(), path.car_id, body.capacity_override_kwh)
    )


@blueprint.delete("/cars/<uuid:car_id>", responses={204: None})
def delete_car(path: CarPath) -> None:
    """Unlink the car and erase its trips, charge sessions and battery history."""
    car = get_user_car(get_current_user(), path.car_id)
    unlink_car(car)
    remove_car(car)
    db.session.commit()
