from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, WithJsonSchema, model_validator
from typing_extensions import TypedDict

from joulebook.api.pagination import PageQuery
from joulebook.api.schemas import ApiModel, LocalMonth, Money, MoneyTotal, PathParameters, RequestBody, Timestamp
from joulebook.battery.schemas import CapacityEstimateResponse
from joulebook.cars.schemas import CarQuery
from joulebook.charges.models import CostEditor, CostSource, LocationType
from joulebook.logbook.capacity import ExclusionReason
from joulebook.logbook.drafts import ChargeStatus
from joulebook.logbook.money import round_amount
from joulebook.logbook.tariff import WindowLabel
from joulebook.tariffs.schemas import Currency, PricePerKwh

MAX_TOTAL_AMOUNT = 10_000_000

TotalAmount = Annotated[
    Decimal,
    Field(ge=-MAX_TOTAL_AMOUNT, le=MAX_TOTAL_AMOUNT),
    WithJsonSchema({"type": "number", "minimum": -MAX_TOTAL_AMOUNT, "maximum": MAX_TOTAL_AMOUNT}),
]


class ChargePath(PathParameters):
    charge_id: UUID


class ChargeListQuery(CarQuery, PageQuery):
    pass


class ChargeSummary(ApiModel):
    id: UUID
    car_id: UUID
    start_at: Timestamp
    end_at: Timestamp | None
    status: ChargeStatus
    location_type: LocationType
    label: str | None = Field(description="The place name; null without location consent")
    energy_added_kwh: float | None = Field(description="The billed energy")
    energy_estimated: bool
    is_unrecorded: bool = Field(description="Inferred from a rise in SOC; it has no curves")
    has_gaps: bool
    start_soc: float | None
    end_soc: float | None = Field(description="The latest SOC while the session is active")
    max_kw: float | None
    cost_amount: Money | None = Field(description="The running cost while the session is active")
    currency: str | None
    cost_pending: bool
    pending_cost_editor: CostEditor | None = Field(description="The editor that resolves a pending cost")


class ChargePrice(ApiModel):
    price_per_kwh: Money
    currency: str
    label: WindowLabel | None = Field(description="Null for a rate that the owner entered")


class LiveCharge(ChargeSummary):
    charge_limit_soc: float | None
    eta_at: Timestamp | None
    last_sample_at: Timestamp | None = Field(description="The time of the latest power, level, energy and cost")
    power_kw: float | None = Field(description="Null unless the session is active")
    current_price: ChargePrice | None = Field(description="Null unless the session is active")


# Not a model, because a detail has up to 600 of them, and instances would dominate its response time.
class ChargeSampleResponse(TypedDict):
    t: datetime
    kw: float | None
    soc: float | None


class ChargeGap(ApiModel):
    """Both times are those of adjacent samples."""

    start_at: Timestamp
    end_at: Timestamp


class TariffPeriodResponse(ApiModel):
    start_at: Timestamp
    end_at: Timestamp
    label: WindowLabel
    price_per_kwh: Money
    season_name: str | None


class CostLineResponse(TariffPeriodResponse):
    energy_kwh: float
    amount: Money


class ChargeDetail(LiveCharge):
    battery_energy_kwh: float | None = Field(description="The energy that reached the battery, where measured")
    samples: list[ChargeSampleResponse] = Field(description="Downsampled to at most 600")
    gaps: list[ChargeGap]
    tariff_periods: list[TariffPeriodResponse] = Field(description="Consecutive bands up to the last sample")
    breakdown: list[CostLineResponse] = Field(description="Adds up to costAmount; empty for an entered cost")
    cost_source: CostSource | None = Field(description="Any source but tariff is locked, and can be reset")
    rate_per_kwh: Money | None = Field(description="The entered or single tariff rate, else the average price")
    capacity_estimate: CapacityEstimateResponse | None
    battery_exclusion_reason: ExclusionReason | Literal["consent_off"] | None = Field(
        description="Null when the session counts toward battery health"
    )


class ChargeMonth(ApiModel):
    """The totals of a month's finished sessions."""

    month: LocalMonth
    session_count: int
    energy_kwh: float | None
    costs: list[MoneyTotal] = Field(description="One total for each currency")
    pending_cost_count: int


class ChargeList(ApiModel):
    active: LiveCharge | None = Field(description="Only on the first page")
    items: list[ChargeSummary] = Field(description="Finished sessions, newest first")
    months: list[ChargeMonth] = Field(description="The whole months that items start in, newest first")
    next_cursor: str | None


class ChargeCostUpdate(RequestBody):
    """Exactly one of ratePerKwh and totalAmount."""

    currency: Currency
    rate_per_kwh: PricePerKwh | None = None
    total_amount: TotalAmount | None = None

    @model_validator(mode="after")
    def validate_entry(self) -> Self:
        if (self.rate_per_kwh is None) == (self.total_amount is None):
            raise ValueError("exactly one of ratePerKwh and totalAmount is required")
        if self.total_amount is not None:
            self.total_amount = round_amount(self.total_amount, self.currency)
        return self
