"""Month-over-month and year-over-year series."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple

from joulebook.battery.service import load_health_pct
from joulebook.cars.models import Car
from joulebook.charges.totals import ChargeTotals, sum_charges
from joulebook.insights.aggregates import TripTotals, calculate_median_capacities, find_activity_bounds, sum_trips
from joulebook.insights.schemas import InsightsReport, Metric, MetricComparison, MetricPoint, MetricSeries, MetricValue
from joulebook.local_time import add_months, get_day_start, get_local_month
from joulebook.services import get_now
from joulebook.time_ranges import build_month_range

MONTHS_PER_YEAR = 12
SERIES_MONTH_COUNT = 12


class Period(NamedTuple):
    """A whole month, or only its days up to through_day."""

    month: date
    through_day: int | None

    def add_months(self, month_count: int) -> "Period":
        return Period(add_months(self.month, month_count), self.through_day)


@dataclass(frozen=True, slots=True)
class PeriodFigures:
    trips: TripTotals
    charges: ChargeTotals
    capacity_kwh: float | None

    def get_value(self, metric: Metric, currency: str | None) -> float | None:
        match metric:
            case "distance":
                return self.trips.distance_km
            case "efficiency":
                return self.trips.wh_per_km
            case "energy":
                return self.charges.energy_kwh
            case "cost":
                amount = self.charges.cost_by_currency.get(currency) if currency else None
                return None if amount is None else float(amount)
            case "capacity":
                return self.capacity_kwh


def build_insights_report(car: Car, last_month: date) -> InsightsReport:
    timezone = car.user.zone_info
    now = get_now()
    current_month = get_local_month(now, timezone)
    months = [add_months(last_month, offset) for offset in range(1 - SERIES_MONTH_COUNT, 1)]
    periods = [Period(month, now.astimezone(timezone).day if month == current_month else None) for month in months]
    figures = _load_figures(
        car, list({period.add_months(offset) for period in periods for offset in (0, -1, -MONTHS_PER_YEAR)})
    )
    currencies = _rank_currencies([figures[period] for period in reversed(periods)])
    first_at, last_finished_at = find_activity_bounds(car.id, before=get_day_start(current_month, timezone))
    return InsightsReport(
        month=last_month,
        current_month=current_month,
        first_month=get_local_month(first_at, timezone) if first_at else None,
        latest_recap_month=get_local_month(last_finished_at, timezone) if last_finished_at else None,
        health_pct=load_health_pct(car),
        series=[
            _build_series("distance", None, periods, figures),
            _build_series("efficiency", None, periods, figures),
            _build_series("energy", None, periods, figures),
            *(_build_series("cost", currency, periods, figures) for currency in currencies),
            _build_series("capacity", None, periods, figures),
        ],
    )


def build_comparison(value: float | None, other: MetricValue) -> MetricComparison:
    difference = None if value is None or other.value is None else value - other.value
    change_pct = difference / other.value * 100 if difference is not None and other.value and other.value > 0 else None
    return MetricComparison(**vars(other), difference=difference, change_pct=change_pct)


def _load_figures(car: Car, periods: Sequence[Period]) -> dict[Period, PeriodFigures]:
    ranges = [build_month_range(period.month, car.user.zone_info, period.through_day) for period in periods]
    has_consent = car.user.has_diagnostics_consent
    capacities = calculate_median_capacities(car.id, ranges) if has_consent else [None] * len(ranges)
    figures = map(PeriodFigures, sum_trips(car.id, ranges), sum_charges(car.id, ranges), capacities)
    return dict(zip(periods, figures, strict=True))


def _rank_currencies(newest_first: Sequence[PeriodFigures]) -> Sequence[str | None]:
    """Order currencies by their month count. Without any, None stands for the one empty cost series."""
    month_counts = Counter(currency for figures in newest_first for currency in figures.charges.cost_by_currency)
    return [currency for currency, _ in month_counts.most_common()] or [None]


def _build_series(
    metric: Metric, currency: str | None, periods: Sequence[Period], figures: Mapping[Period, PeriodFigures]
) -> MetricSeries:
    values = {
        period: MetricValue(
            month=period.month,
            value=period_figures.get_value(metric, currency),
            has_pending_costs=metric == "cost" and period_figures.charges.pending_cost_count > 0,
        )
        for period, period_figures in figures.items()
    }
    points = [
        MetricPoint(
            **vars(values[period]),
            through_day=period.through_day,
            previous_month=build_comparison(values[period].value, values[period.add_months(-1)]),
            previous_year=build_comparison(values[period].value, values[period.add_months(-MONTHS_PER_YEAR)]),
        )
        for period in periods
    ]
    return MetricSeries(metric=metric, currency=currency, points=points)
