from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from joulebook.api.schemas import ApiModel, PathParameters, RequestBody
from joulebook.cars.models import CarModel
from joulebook.tesla.eligibility import Eligibility
from joulebook.tesla.fleet_api import VIN_PATTERN
from joulebook.tesla.models import LinkStatus

MAX_VINS_PER_REQUEST = 100


class TeslaAccountPath(PathParameters):
    account_id: UUID


class TeslaAuthorization(ApiModel):
    url: str
    redirect_uri: str = Field(description="The web view stops at this URL and posts its code and state")


class TeslaAuthorizationResult(RequestBody):
    code: str = Field(min_length=1, max_length=2048)
    state: str = Field(min_length=1, max_length=128)


class TeslaAccountResponse(ApiModel):
    id: UUID
    car_ids: list[UUID] = Field(description="The cars that are already linked through this Tesla account")


class TeslaVehicle(ApiModel):
    vin: str
    name: str
    model: CarModel | None
    eligibility: Eligibility
    is_linkable: bool
    is_linked: bool = Field(description="Already linked through this Tesla account")
    car_id: UUID | None = Field(description="The user's car with this VIN; linking it again adds no car")
    pairing_url: str


class TeslaVehicleList(ApiModel):
    items: list[TeslaVehicle]
    max_car_count: int


class LinkCarsRequest(RequestBody):
    vins: list[Annotated[str, Field(pattern=f"^{VIN_PATTERN}$")]] = Field(min_length=1, max_length=MAX_VINS_PER_REQUEST)


class CarLinkResponse(ApiModel):
    car_id: UUID
    status: Literal[LinkStatus, "unlinked"] = Field(description="unlinked: another account has taken the VIN over")
    is_location_scope_missing: bool = Field(description="Location consent is on, but the user withheld it at Tesla")
    pairing_url: str


class CarLinkList(ApiModel):
    items: list[CarLinkResponse]
    max_car_count: int
