"""Instants as English text in the user's time zone."""

from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time

from joulebook.wording.quantities import LOCALE


def format_clock_time(instant: datetime, time_zone: ZoneInfo, uses_24_hour_clock: bool = True) -> str:
    return format_time(instant, "HH:mm" if uses_24_hour_clock else "h:mm a", tzinfo=time_zone, locale=LOCALE)


def format_time_phrase(
    instant: datetime, reference: datetime, time_zone: ZoneInfo, uses_24_hour_clock: bool = True
) -> str:
    """Return "at 22:37", with the date when `instant` is 24 h or more from `reference`.

    The phrase has no "today" or "tomorrow", so that it stays true when it is cached or delivered late.
    """
    phrase = f"at {format_clock_time(instant, time_zone, uses_24_hour_clock)}"
    if abs(instant - reference).days == 0:
        return phrase
    return f"on {format_date(instant.astimezone(time_zone), 'MMMM d', locale=LOCALE)} {phrase}"
