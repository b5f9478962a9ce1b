from collections.abc import Iterable, Iterator

from joulebook.accounts.models import User
from joulebook.exports.csv_format import Cell
from joulebook.trips.models import Trip
from joulebook.trips.responses import build_trip_figures
from joulebook.trips.schemas import TripFigures

TRIP_HEADER = (
    "start_local", "end_local", "time_zone", "start_utc", "duration_min", "from", "to",
    "distance_km", "avg_speed_kmh", "max_speed_kmh", "start_soc_pct", "end_soc_pct", "energy_kwh",
    "efficiency_wh_per_km", "outside_temp_c", "cost", "currency", "has_gaps", "tags", "note",
    "start_lat_deg", "start_lon_deg", "end_lat_deg", "end_lon_deg", "trip_id", "car_id",
)  # fmt: skip


def round_figure(value: float | None, digit_count: int) -> float | None:
    return None if value is None else round(value, digit_count)


def build_trip_row(user: User, trip: TripFigures) -> list[Cell]:
    return [
        trip.start_at.astimezone(user.zone_info),
        trip.end_at.astimezone(user.zone_info) if trip.end_at else None,
        user.timezone,
        trip.start_at,
        round((trip.end_at - trip.start_at).total_seconds() / 60, 1) if trip.end_at else None,
        trip.start_addr,
        trip.end_addr,
        round_figure(trip.distance_km, 3),
        round_figure(trip.avg_speed_kmh, 1),
        round_figure(trip.max_speed_kmh, 1),
        round_figure(trip.start_soc, 1),
        round_figure(trip.end_soc, 1),
        round_figure(trip.energy_kwh, 3),
        round_figure(trip.wh_per_km, 1),
        round_figure(trip.outside_temp_c, 1),
        trip.cost_amount,
        trip.currency,
        trip.has_gaps,
        "; ".join(trip.tags),
        trip.note,
        trip.start_lat,
        trip.start_lon,
        trip.end_lat,
        trip.end_lon,
        trip.id,
        trip.car_id,
    ]


def build_trip_rows(user: User, trips: Iterable[Trip]) -> Iterator[list[Cell]]:
    return (build_trip_row(user, build_trip_figures(user, trip)) for trip in trips)
