"""Converts trip rows to API responses.

Erasure runs in the background, so a row's locations can outlive the consent for a moment. These responses omit them.
"""

from collections.abc import Sequence
from typing import Any

from joulebook.accounts.locations import resolve_location_label
from joulebook.accounts.models import User
from joulebook.logbook.geo import build_position
from joulebook.logbook.series import TripPoint, downsample_rows, find_gaps, parse_points
from joulebook.logbook.trip_energy import calculate_wh_per_km
from joulebook.trips.models import Trip
from joulebook.trips.points import load_point_rows, load_trip_outline
from joulebook.trips.schemas import RoutePoint, TripDetail, TripFigures, TripGap, TripSummary

MAX_DETAIL_POINT_COUNT = 800
COMPUTED_FIELD_NAMES = {"start_addr", "end_addr", "wh_per_km"}
COLUMN_FIELD_NAMES = TripFigures.model_fields.keys() - COMPUTED_FIELD_NAMES
NULL_COORDINATES = dict.fromkeys(("start_lat", "start_lon", "end_lat", "end_lon"))


def collect_figure_values(user: User, trip: Trip) -> dict[str, Any]:
    start, end = build_position(trip.start_lat, trip.start_lon), build_position(trip.end_lat, trip.end_lon)
    end_addr = resolve_location_label(user, end, trip.end_located_at_home, trip.end_label) if trip.end_at else None
    return {name: getattr(trip, name) for name in COLUMN_FIELD_NAMES} | {
        "start_addr": resolve_location_label(user, start, trip.start_located_at_home, trip.start_label),
        "end_addr": end_addr,
        "wh_per_km": calculate_wh_per_km(trip.energy_kwh, trip.distance_km),
        **({} if user.has_location_consent else NULL_COORDINATES),
    }


def build_trip_figures(user: User, trip: Trip) -> TripFigures:
    return TripFigures(**collect_figure_values(user, trip))


def build_trip_summary(user: User, trip: Trip) -> TripSummary:
    outline = load_trip_outline(trip) if user.has_location_consent else []
    return TripSummary(**collect_figure_values(user, trip), outline=outline)


def build_trip_detail(user: User, trip: Trip) -> TripDetail:
    rows = load_point_rows(trip) if user.has_location_consent else []
    points = parse_points(downsample_rows(rows, MAX_DETAIL_POINT_COUNT))
    return TripDetail(
        **collect_figure_values(user, trip),
        points=build_route_points(trip, points),
        gaps=[TripGap(start_at=start_at, end_at=end_at) for start_at, end_at in find_gaps(rows)],
    )


def build_route_points(trip: Trip, points: Sequence[TripPoint]) -> list[RoutePoint]:
    energies_kwh = calculate_used_energies(trip, [point.soc_pct for point in points])
    return [
        {
            "lat": point.lat,
            "lon": point.lon,
            "is_after_gap": point.is_after_gap,
            "t": point.at,
            "speed": point.speed_kmh,
            "soc": point.soc_pct,
            "energy_kwh": energy_kwh,
        }
        for point, energy_kwh in zip(points, energies_kwh, strict=True)
    ]


def calculate_used_energies(trip: Trip, socs_pct: Sequence[float | None]) -> list[float | None]:
    """Scale the trip's energy by the SOC used so far, so that the curve ends at trip.energy_kwh."""
    energy_kwh, start_soc, end_soc = trip.energy_kwh, trip.start_soc, trip.end_soc
    if energy_kwh is None or start_soc is None or end_soc is None:
        return [None] * len(socs_pct)
    kwh_per_soc_pct = energy_kwh / (start_soc - end_soc) if start_soc != end_soc else 0.0
    return [None if soc_pct is None else round((start_soc - soc_pct) * kwh_per_soc_pct, 3) for soc_pct in socs_pct]
