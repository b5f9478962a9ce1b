"""Offline labels from the GeoNames places of 1,000 or more inhabitants (geonames.org, CC BY 4.0)."""

from functools import lru_cache

from joulebook.logbook.drafts import Place
from joulebook.logbook.geo import Position

# About 100 m, so that a parked car's wandering fix and a repeated trip start hit the cache.
COORDINATE_DECIMALS = 3


def load_gazetteer() -> None:
    """The first lookup loads it, which takes about a second."""
    find_town(Position(0, 0))


def find_place_label(place: Place) -> str | None:
    return place.name or find_town(place.position)


def find_town(position: Position | None) -> str | None:
    if position is None:
        return None
    return _find_nearest_town(round(position.lat, COORDINATE_DECIMALS), round(position.lon, COORDINATE_DECIMALS))


@lru_cache(maxsize=20_000)
def _find_nearest_town(lat: float, lon: float) -> str:
    # Imported here because API processes import this module, and have no use for SciPy's memory.
    import reverse_geocode  # type: ignore[import-untyped]

    return str(reverse_geocode.get((lat, lon))["city"])
