"""Conversions between the fold's Unix times and the database's timestamps."""

from datetime import UTC, datetime

from joulebook.logbook.signals import UnixTime


def to_datetime(time: UnixTime) -> datetime:
    return datetime.fromtimestamp(time, UTC)


def to_optional_datetime(time: UnixTime | None) -> datetime | None:
    return None if time is None else to_datetime(time)
