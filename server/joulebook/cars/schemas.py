from uuid import UUID

from pydantic import Field

from joulebook.api.schemas import ApiModel, PathParameters, QueryParameters, RequestBody, Timestamp
from joulebook.cars.models import CarModel, CarStatus


class CarPath(PathParameters):
    car_id: UUID


class CarQuery(QueryParameters):
    car_id: UUID


class CarResponse(ApiModel):
    id: UUID
    vin: str
    name: str
    model: CarModel
    model_year: int | None
    nominal_capacity_kwh: float = Field(description="capacityOverrideKwh when set, else defaultCapacityKwh")
    default_capacity_kwh: float = Field(description="Estimated from the VIN and the trim")
    capacity_override_kwh: float | None
    linked_at: Timestamp
    status: CarStatus
    is_recording: bool


class CarList(ApiModel):
    items: list[CarResponse]


class CarUpdate(RequestBody):
    capacity_override_kwh: float | None = Field(ge=30, le=250, description="Null restores defaultCapacityKwh")
