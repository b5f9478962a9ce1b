"""GPX 1.1 with a track per trip and a track segment per stretch between gaps."""

import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import UTC
from xml.sax.saxutils import escape

from joulebook.accounts.models import User
from joulebook.logbook.series import TripPoint
from joulebook.trips.models import Trip
from joulebook.trips.points import load_trip_points
from joulebook.trips.responses import build_trip_figures
from joulebook.trips.schemas import TripFigures

GPX_START = (
    '<?xml version="1.0" encoding="UTF-8"?>\n'
    '<gpx version="1.1" creator="Joulebook" xmlns="http://www.topografix.com/GPX/1/1">\n'
)
# XML 1.0 cannot represent these characters, even as references.
NON_XML_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def stream_trip_gpx(user: User, trips: Iterable[Trip]) -> Iterator[str]:
    """Trips without a route are omitted."""
    yield GPX_START
    for trip in trips:
        if points := load_trip_points(trip):
            yield format_track(user, build_trip_figures(user, trip), points)
    yield "</gpx>\n"


def format_track(user: User, trip: TripFigures, points: Sequence[TripPoint]) -> str:
    route_name = " → ".join(label for label in (trip.start_addr, trip.end_addr) if label)
    name = f"{trip.start_at.astimezone(user.zone_info):%Y-%m-%d %H:%M} {route_name}".strip()
    metadata = format_element("name", name) + format_element("desc", trip.note)
    metadata += format_element("type", ", ".join(trip.tags))
    return f"<trk>{metadata}\n<trkseg>\n{''.join(map(format_point, points))}</trkseg></trk>\n"


def format_point(point: TripPoint) -> str:
    segment_break = "</trkseg>\n<trkseg>\n" if point.is_after_gap else ""
    time = f"{point.at.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}"
    return f'{segment_break}<trkpt lat="{point.lat:.6f}" lon="{point.lon:.6f}"><time>{time}</time></trkpt>\n'


def format_element(name: str, text: str) -> str:
    return f"<{name}>{escape(NON_XML_CHARACTERS.sub('', text))}</{name}>" if text else ""
