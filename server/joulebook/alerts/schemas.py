from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from joulebook.api.schemas import ApiModel, PathParameters, RequestBody, TimeOfDay, Timestamp
from joulebook.logbook.alert_types import AlertCategory, AlertType

DeliveryState = Literal["deferred", "sent", "acknowledged", "emailed"]


class AlertPath(PathParameters):
    alert_id: UUID


class AlertResponse(ApiModel):
    id: UUID
    car_id: UUID
    charge_id: UUID | None = Field(description="The session of a finished, interrupted or powerless charge")
    type: AlertType
    category: AlertCategory
    at: Timestamp
    title: str
    body: str
    deferred_until: Timestamp | None = Field(description="The end of the quiet hours in which it was raised")
    delivered_at: Timestamp | None = Field(description="When it was due and was handed to the push sender")
    delivery_state: DeliveryState


class AlertList(ApiModel):
    items: list[AlertResponse]


class AlertPage(AlertList):
    next_cursor: str | None


class QuietHours(RequestBody):
    start: TimeOfDay
    end: TimeOfDay

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if self.start == self.end:
            raise ValueError(f"start and end must differ, got {self.start:%H:%M} for both")
        return self


class AlertRules(RequestBody):
    disabled_categories: list[AlertCategory] = Field(max_length=20)
    muted_types: list[AlertType] = Field(max_length=20)
    low_soc_pct: int = Field(ge=5, le=80)
    low_tire_bar: float = Field(ge=1.5, le=4.5)
    quiet_hours: QuietHours | None
    is_email_enabled: bool
