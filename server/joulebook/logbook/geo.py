"""Distances on the Earth's surface, and home detection."""

import math
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
KM_PER_MILE = 1.609344
HOME_RADIUS_KM = 0.15


class Position(NamedTuple):
    lat: float
    lon: float


def build_position(lat: float | None, lon: float | None) -> Position | None:
    """Return None unless both coordinates are known."""
    return None if lat is None or lon is None else Position(lat, lon)


def compute_distance_km(start: Position, end: Position) -> float:
    """Return the great-circle distance (haversine formula)."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(math.radians(end.lon - start.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(min(haversine, 1.0)))


def is_at_home(home: Position | None, position: Position | None, located_at_home: bool | None) -> bool:
    """Fall back to the car's own LocatedAtHome flag when home or position is None."""
    if home is None or position is None:
        return located_at_home is True
    return compute_distance_km(home, position) <= HOME_RADIUS_KM
