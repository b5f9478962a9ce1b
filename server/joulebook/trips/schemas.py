from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator
from typing_extensions import TypedDict

from joulebook.api.pagination import PageQuery
from joulebook.api.schemas import (
    ApiModel,
    LocalDate,
    Money,
    MoneyTotal,
    PathParameters,
    RequestBody,
    StorableText,
    Timestamp,
)
from joulebook.cars.schemas import CarQuery

MAX_TAG_COUNT = 10
MAX_TAG_LENGTH = 30
MAX_NOTE_LENGTH = 2000


def normalize_tag(tag: str) -> str:
    normalized_tag = " ".join(tag.split()).lower()
    if not normalized_tag:
        raise ValueError("tag must not be blank")
    return normalized_tag


Tag = Annotated[str, Field(max_length=MAX_TAG_LENGTH), AfterValidator(normalize_tag), StorableText]


class TripPath(PathParameters):
    trip_id: UUID


class TripFilter(CarQuery):
    from_date: LocalDate | None = Field(default=None, alias="from", description="First local day")
    to_date: LocalDate | None = Field(default=None, alias="to", description="Last local day, inclusive")
    tag: Tag | None = None
    min_distance_km: float | None = Field(default=None, ge=0)

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.from_date and self.to_date and self.from_date > self.to_date:
            raise ValueError(f"from must not be after to, got {self.from_date} and {self.to_date}")
        return self


class TripPageQuery(TripFilter, PageQuery):
    pass


class TripUpdate(RequestBody):
    """An omitted or null key keeps its value."""

    tags: Annotated[list[Tag], Field(max_length=MAX_TAG_COUNT)] | None = None
    note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH), StorableText] | None = None


# Points are not models, because a response has up to 2,400 of them, and instances would dominate its time.
class OutlinePoint(TypedDict):
    lat: float
    lon: float
    is_after_gap: Annotated[bool, Field(description="Data is missing between the previous point and this one")]


class RoutePoint(OutlinePoint):
    t: datetime
    speed: Annotated[float | None, Field(description="km/h")]
    soc: float | None
    energy_kwh: Annotated[float | None, Field(description="Energy used since the start of the trip")]


class TripGap(ApiModel):
    start_at: Timestamp
    end_at: Timestamp


class TripFigures(ApiModel):
    id: UUID
    car_id: UUID
    start_at: Timestamp
    end_at: Timestamp | None = Field(description="Null while the trip is in progress")
    start_addr: str | None
    end_addr: str | None
    start_lat: float | None
    start_lon: float | None
    end_lat: float | None
    end_lon: float | None
    distance_km: float
    max_speed_kmh: float | None
    avg_speed_kmh: float | None
    start_soc: float | None
    end_soc: float | None
    energy_kwh: float | None
    wh_per_km: float | None
    outside_temp_c: float | None
    cost_amount: Money | None
    currency: str | None
    tags: list[str]
    note: str
    has_gaps: bool
    is_unrecorded: bool = Field(description="Known only from an odometer advance")


class TripSummary(TripFigures):
    outline: list[OutlinePoint]


class TripDetail(TripFigures):
    points: list[RoutePoint]
    gaps: list[TripGap]


class TripMonth(ApiModel):
    month: str = Field(description="YYYY-MM in the user's time zone")
    trip_count: int
    distance_km: float
    energy_kwh: float | None
    costs: list[MoneyTotal] = Field(description="One total per currency")
    unpriced_count: int


class TripPage(ApiModel):
    items: list[TripSummary]
    months: list[TripMonth] = Field(description="Filtered totals of each whole month that has an item on this page")
    next_cursor: str | None


class TripCount(ApiModel):
    trip_count: int
    route_count: int


class TagList(ApiModel):
    items: list[str] = Field(description="Most used first")
