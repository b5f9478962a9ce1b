"""The shareable summary of a finished month."""

from datetime import date

from joulebook.api.errors import ApiError
from joulebook.battery.service import load_health_pct
from joulebook.cars.models import Car
from joulebook.charges.totals import sum_charges
from joulebook.insights.aggregates import sum_trips
from joulebook.insights.monthly_energy import build_monthly_energy
from joulebook.insights.schemas import DailyDistance, MetricValue, MonthlyRecap
from joulebook.insights.trends import build_comparison
from joulebook.local_time import add_months, list_month_days
from joulebook.services import get_now
from joulebook.time_ranges import build_day_range, build_month_range


def build_monthly_recap(car: Car, month: date) -> MonthlyRecap:
    timezone = car.user.zone_info
    month_range = build_month_range(month, timezone)
    if month_range.end_at > get_now():
        raise ApiError(422, "month_not_finished", f"month must be a finished month, got {month:%Y-%m}", field="month")

    previous_month = add_months(month, -1)
    days = list_month_days(month)
    day_ranges = [build_day_range(day, day, timezone) for day in days]
    trips, previous_trips, *daily_trips = sum_trips(
        car.id, [month_range, build_month_range(previous_month, timezone), *day_ranges]
    )
    [charges] = sum_charges(car.id, [month_range])
    previous_distance = MetricValue(month=previous_month, value=previous_trips.distance_km, has_pending_costs=False)
    return MonthlyRecap(
        month=month,
        trip_count=trips.trip_count,
        distance_km=trips.distance_km,
        previous_month_distance=build_comparison(trips.distance_km, previous_distance),
        distance_by_day=[
            DailyDistance(day=day, distance_km=totals.distance_km)
            for day, totals in zip(days, daily_trips, strict=True)
        ],
        longest_day_km=max((totals.distance_km for totals in daily_trips if totals.distance_km), default=None),
        longest_trip_km=trips.longest_trip_km,
        wh_per_km=trips.wh_per_km,
        session_count=charges.session_count,
        costs=charges.costs,
        pending_cost_count=charges.pending_cost_count,
        energy=build_monthly_energy(car.user.energy_zone, month, charges),
        health_pct=load_health_pct(car, before=month_range.end_at),
    )
