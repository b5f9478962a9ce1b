from joulebook.api.blueprints import create_entitled_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.battery.schemas import CapacityQuery, CapacityReport
from joulebook.battery.service import build_capacity_report
from joulebook.cars.service import get_user_car

blueprint = create_entitled_blueprint("battery")


@blueprint.get("/capacity", responses={200: CapacityReport})
def get_capacity(query: CapacityQuery) -> CapacityReport:
    """Return a car's capacity estimates, their trend and its battery health."""
    return build_capacity_report(get_user_car(get_current_user(), query.car_id), query.month_count)
