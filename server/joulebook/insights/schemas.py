from datetime import date
from typing import Literal

from pydantic import Field

from joulebook.api.schemas import ApiModel, LocalMonth, MoneyTotal
from joulebook.cars.schemas import CarQuery
from joulebook.insights.energy_mix import GenerationSource

Metric = Literal["distance", "efficiency", "energy", "cost", "capacity"]
ChargerType = Literal["fast", "other"]


class MonthQuery(CarQuery):
    month: LocalMonth | None = Field(default=None, description="Defaults to the current month")


class RecapQuery(CarQuery):
    month: LocalMonth = Field(description="A finished month")


class MetricValue(ApiModel):
    month: LocalMonth
    value: float | None = Field(description="Null for a month without data")
    has_pending_costs: bool = Field(description="True when a cost total lacks sessions with a pending cost")


class MetricComparison(MetricValue):
    """The other month. When the compared month is in progress, value covers only the same days."""

    difference: float | None = Field(description="The compared month's value minus this value")
    change_pct: float | None = Field(description="Null unless this value is above 0")


class MetricPoint(MetricValue):
    through_day: int | None = Field(description="Today's day of the month, only for the month in progress")
    previous_month: MetricComparison
    previous_year: MetricComparison


class MetricSeries(ApiModel):
    """distance in km, efficiency in Wh/km, energy in kWh charged, charging cost, and capacity in kWh."""

    metric: Metric
    currency: str | None = Field(description="cost has one series for each currency, the most used first")
    points: list[MetricPoint] = Field(description="The 12 months up to the requested one, oldest first")


class InsightsReport(ApiModel):
    month: LocalMonth
    current_month: LocalMonth
    first_month: LocalMonth | None = Field(description="The first month with a trip or session")
    latest_recap_month: LocalMonth | None = Field(description="The latest finished month with a trip or session")
    health_pct: float | None
    series: list[MetricSeries]


class EnergyShare(ApiModel):
    energy_kwh: float
    share_pct: float = Field(description="Of totalKwh")


class GenerationShare(EnergyShare):
    source: GenerationSource


class ChargerShare(EnergyShare):
    location_type: ChargerType


class EnergyMixSource(ApiModel):
    zone: str = Field(description="An ISO 3166 country code, or WORLD")
    year: int
    is_yearly_average: bool = Field(description="False when the month's own figures were imported")
    credit: str | None


class MonthlyEnergy(ApiModel):
    month: LocalMonth
    total_kwh: float | None = Field(description="Null for a month without a finished session")
    home_kwh: float | None
    home_sources: list[GenerationShare] = Field(description="Adds up to homeKwh; sources at 0 are omitted")
    chargers: list[ChargerShare] = Field(description="Types without energy are omitted")
    wind_solar_hydro_pct: float | None = Field(description="Of homeKwh; null without home charging")
    mix: EnergyMixSource


class EnergyZoneList(ApiModel):
    zones: list[str] = Field(description="ISO 3166 country codes, then WORLD")


class DailyDistance(ApiModel):
    day: date
    distance_km: float | None = Field(description="Null for a day without a trip")


class MonthlyRecap(ApiModel):
    """It holds no location, so that it is safe to share."""

    month: LocalMonth
    trip_count: int
    distance_km: float | None
    previous_month_distance: MetricComparison
    distance_by_day: list[DailyDistance]
    longest_day_km: float | None
    longest_trip_km: float | None
    wh_per_km: float | None
    session_count: int
    costs: list[MoneyTotal] = Field(description="The charging cost, one total for each currency")
    pending_cost_count: int
    energy: MonthlyEnergy
    health_pct: float | None = Field(description="As of the end of the month")
