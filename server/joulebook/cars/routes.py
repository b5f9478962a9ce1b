from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.cars.schemas import CarList, CarResponse
from joulebook.cars.service import list_user_cars

blueprint = create_signed_in_blueprint("cars")


@blueprint.get("/cars", responses={200: CarList})
def list_cars() -> CarList:
    """List the user's cars in the order they were linked."""
    return CarList(items=[CarResponse.model_validate(car) for car in list_user_cars(get_current_user())])
