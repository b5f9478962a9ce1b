from typing import Literal

from sqlalchemy import select

from joulebook.api.blueprints import create_public_blueprint
from joulebook.api.schemas import ApiModel
from joulebook.database import db
from joulebook.services import get_services

blueprint = create_public_blueprint("health")


class HealthResponse(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: HealthResponse})
def get_health() -> HealthResponse:
    """Answer 200 when PostgreSQL and Redis are reachable, else 503."""
    db.session.execute(select(1))
    get_services().redis.ping()
    return HealthResponse(status="ok")
