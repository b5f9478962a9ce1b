from typing import Literal
from uuid import UUID

from pydantic import Field

from joulebook.accounts.schemas import Units
from joulebook.api.schemas import ApiModel, Money, QueryParameters, Timestamp
from joulebook.cars.models import CarModel
from joulebook.charges.models import LocationType
from joulebook.logbook.car_state import CarActivity
from joulebook.logbook.drafts import ChargeStatus

UnavailableReason = Literal["no_subscription", "no_car"]


class ChecksQuery(QueryParameters):
    hour_cycle: Literal["h12", "h23"] = Field(default="h23", description="The device's clock format")


class Wording(ApiModel):
    """A client says intro, then the age of observedAt ("Two hours ago"), then report."""

    intro: str
    report: str | None = Field(description="Continues the sentence that the age begins. Null when there is no data")


class Answer(ApiModel):
    observed_at: Timestamp | None = Field(description="In whole seconds")
    online: Wording
    offline: Wording = Field(description="For a saved copy: it claims nothing about the car's present state")


class Answers(ApiModel):
    status: Answer
    battery: Answer
    locks: Answer
    charging: Answer
    tires: Answer


class LatestCharge(ApiModel):
    id: UUID
    status: ChargeStatus
    location_type: LocationType
    end_at: Timestamp | None
    end_soc: float | None
    energy_added_kwh: float | None
    cost_amount: Money | None
    currency: str | None
    eta_at: Timestamp | None


class CarCheck(ApiModel):
    id: UUID
    name: str
    model: CarModel
    is_link_expired: bool
    state: CarActivity
    last_contact_at: Timestamp | None
    soc_pct: float | None
    range_km: float | None
    charge_limit_pct: float | None
    power_kw: float | None
    locked: bool | None
    latest_charge: LatestCharge | None
    answers: Answers


class Checks(ApiModel):
    unavailable_reason: UnavailableReason | None = Field(description="When set, cars is empty")
    unavailable_message: str | None
    units: Units
    timezone: str
    cars: list[CarCheck]
