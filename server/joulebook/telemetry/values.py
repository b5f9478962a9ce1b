"""Parsers of Fleet Telemetry values. Each returns None for a value that must not replace a valid one.

A field's value type depends on the firmware: old versions send numbers, booleans and enums as strings.
"""

from collections.abc import Callable, Mapping
from typing import TypeVar

from joulebook.logbook.geo import Position
from joulebook.logbook.signals import Tire

T = TypeVar("T")

MAX_TEXT_LENGTH = 100
TIRE_BY_LOCATION: dict[str, Tire] = {"frontLeft": "fl", "frontRight": "fr", "rearLeft": "rl", "rearRight": "rr"}
BOOLEAN_BY_TEXT = {"true": True, "false": False}


def create_number_parser(minimum: float, maximum: float, factor: float = 1) -> Callable[[object], float | None]:
    """minimum and maximum apply to the value times factor."""

    def parse_number(value: object) -> float | None:
        if isinstance(value, bool) or not isinstance(value, float | int | str):
            return None
        try:
            number = float(value) * factor
        except (ValueError, OverflowError):
            return None
        return round(number, 6) if minimum <= number <= maximum else None

    return parse_number


def create_enum_parser(prefix: str, members: Mapping[str, T]) -> Callable[[object], T | None]:
    def parse_enum(value: object) -> T | None:
        return members.get(value.removeprefix(prefix)) if isinstance(value, str) else None

    return parse_enum


def parse_boolean(value: object) -> bool | None:
    if isinstance(value, str):
        return BOOLEAN_BY_TEXT.get(value.lower())
    return value if isinstance(value, bool) else None


def parse_text(value: object) -> str | None:
    return (value.replace("\x00", "").strip()[:MAX_TEXT_LENGTH] or None) if isinstance(value, str) else None


def parse_version(value: object) -> str | None:
    """Drop the build hash that can follow the version."""
    text = parse_text(value)
    return text.split()[0] if text else None


def parse_pending_version(value: object) -> str | None:
    """The car sends a single space when no update is pending."""
    return "" if value == " " else parse_version(value)


_parse_latitude = create_number_parser(-90, 90)
_parse_longitude = create_number_parser(-180, 180)


def parse_position(value: object) -> Position | None:
    if not isinstance(value, dict):
        return None
    lat, lon = _parse_latitude(value.get("latitude")), _parse_longitude(value.get("longitude"))
    return None if lat is None or lon is None or lat == lon == 0 else Position(lat, lon)


def parse_tires(value: object) -> tuple[Tire, ...] | None:
    if not isinstance(value, dict):
        return None
    return tuple(tire for location, tire in TIRE_BY_LOCATION.items() if value.get(location) is True)
