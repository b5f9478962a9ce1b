from joulebook.api.blueprints import create_entitled_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.cars.schemas import CarPath
from joulebook.cars.service import get_user_car
from joulebook.cars.snapshot_schemas import Snapshot
from joulebook.cars.snapshots import build_snapshot
from joulebook.services import get_now

blueprint = create_entitled_blueprint("snapshots")


@blueprint.get("/cars/<uuid:car_id>/snapshot", responses={200: Snapshot})
def get_snapshot(path: CarPath) -> Snapshot:
    """Read the car's last known state from the server's cache. This never wakes the car."""
    return build_snapshot(get_user_car(get_current_user(), path.car_id), get_now())
