from math import ceil
from typing import Literal
from uuid import UUID

from pydantic import Field

from joulebook.api.schemas import ApiModel, Timestamp
from joulebook.cars.schemas import CarQuery
from joulebook.logbook.capacity import (
    ASSUMED_CHARGE_EFFICIENCY,
    MIN_RELIABLE_SOC_DELTA_PCT,
    MIN_SOC_DELTA_PCT,
    ExclusionReason,
)
from joulebook.logbook.health import HEALTH_WINDOW, REQUIRED_ESTIMATE_COUNT

EfficiencySource = Literal["measured", "assumed", "mixed"]


class CapacityQuery(CarQuery):
    month_count: int = Field(default=12, ge=1, le=240, description="Local months, up to that of the latest estimate")


class CapacityPoint(ApiModel):
    at: Timestamp
    capacity_kwh: float
    margin_kwh: float


class CapacityEstimateResponse(CapacityPoint):
    session_id: UUID
    method: Literal["soc_delta"] = "soc_delta"
    is_reliable: bool = Field(description="False when the margin is over 5%; it is charted but does not count")
    is_efficiency_measured: bool
    start_soc: float
    end_soc: float
    energy_added_kwh: float


class HealthProgressResponse(ApiModel):
    estimate_count: int = Field(description="Reliable estimates in the last windowDays, at most requiredCount")
    required_count: int = REQUIRED_ESTIMATE_COUNT
    due_at: Timestamp | None = Field(description="When the oldest counted estimate expires")


class CapacityMethod(ApiModel):
    efficiency_source: EfficiencySource | None = Field(description="Of the estimates in the latest window")
    assumed_efficiency: float = ASSUMED_CHARGE_EFFICIENCY
    min_soc_delta: int = MIN_SOC_DELTA_PCT
    min_reliable_soc_delta: int = ceil(MIN_RELIABLE_SOC_DELTA_PCT)
    window_days: int = HEALTH_WINDOW.days


class ExcludedCharge(ApiModel):
    session_id: UUID
    start_at: Timestamp
    start_soc: float | None
    end_soc: float | None
    energy_added_kwh: float | None
    reason: ExclusionReason


class CapacityReport(ApiModel):
    """Without diagnostics consent, the lists are empty and health is null."""

    nominal_capacity_kwh: float
    health_pct: float | None
    health: CapacityPoint | None = Field(description="The median behind healthPct, and the date of its window")
    progress: HealthProgressResponse
    estimates: list[CapacityEstimateResponse] = Field(
        description="Oldest first. Past 300, an even sample plus the latest 30"
    )
    trend: list[CapacityPoint] = Field(description="The median of each complete window, oldest first")
    excluded_charges: list[ExcludedCharge] = Field(description="Among the 10 latest sessions, newest first")
    method: CapacityMethod
