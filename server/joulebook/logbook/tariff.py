"""Time-of-use tariffs, and the division of a time range into their price periods."""

from bisect import bisect_left
from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta, tzinfo
from decimal import Decimal
from enum import StrEnum

MINUTES_PER_DAY = 24 * 60
SATURDAY = 5

MonthDay = tuple[int, int]


class WindowLabel(StrEnum):
    PEAK = "peak"
    OFFPEAK = "offpeak"


class WindowDays(StrEnum):
    ALL = "all"
    WEEKDAYS = "weekdays"
    WEEKENDS = "weekends"


@dataclass(frozen=True, slots=True)
class Window:
    """Local minutes of the day from start_minute up to end_minute. Equal bounds cover the whole day.

    `days` applies to the calendar day of each instant, also in a window that wraps midnight.
    """

    start_minute: int
    end_minute: int
    label: WindowLabel
    price_per_kwh: Decimal
    days: WindowDays = WindowDays.ALL

    def covers_minute(self, minute: int, days: WindowDays) -> bool:
        if self.days not in (WindowDays.ALL, days):
            return False
        if self.start_minute < self.end_minute:
            return self.start_minute <= minute < self.end_minute
        return minute >= self.start_minute or minute < self.end_minute


@dataclass(frozen=True, slots=True)
class Season:
    """Both days are inclusive. The season wraps New Year when last_day precedes first_day."""

    first_day: MonthDay
    last_day: MonthDay
    windows: tuple[Window, ...]
    name: str | None = None

    def covers_day(self, day: date) -> bool:
        month_day = (day.month, day.day)
        if self.first_day <= self.last_day:
            return self.first_day <= month_day <= self.last_day
        return month_day >= self.first_day or month_day <= self.last_day


@dataclass(frozen=True, slots=True)
class TariffSchedule:
    """Seasons that cover each local minute of the year exactly once (see tariff_validation)."""

    currency: str
    seasons: tuple[Season, ...]
    timezone: tzinfo


@dataclass(frozen=True, slots=True)
class TariffPeriod:
    start_at: datetime
    end_at: datetime
    label: WindowLabel
    price_per_kwh: Decimal
    season_name: str | None


def find_tariff_period(schedule: TariffSchedule, start_at: datetime) -> TariffPeriod:
    """Return the period from start_at to the next window end, local midnight or UTC offset change."""
    start_at = start_at.astimezone(UTC)
    local_start = start_at.astimezone(schedule.timezone)
    minute = local_start.hour * 60 + local_start.minute
    days = WindowDays.WEEKENDS if local_start.weekday() >= SATURDAY else WindowDays.WEEKDAYS
    season = next(season for season in schedule.seasons if season.covers_day(local_start))
    window = next(window for window in season.windows if window.covers_minute(minute, days))

    end_minute = window.end_minute if window.end_minute > minute else MINUTES_PER_DAY
    minute_start_at = start_at.replace(second=0, microsecond=0)
    minute_count = _count_minutes_at_same_offset(minute_start_at, end_minute - minute, schedule.timezone)
    end_at = minute_start_at + timedelta(minutes=minute_count)
    return TariffPeriod(start_at, end_at, window.label, window.price_per_kwh, season.name)


def split_by_tariff_period(schedule: TariffSchedule, start_at: datetime, end_at: datetime) -> list[TariffPeriod]:
    """Partition start_at..end_at into consecutive periods. An empty range gives one empty period."""
    periods: list[TariffPeriod] = []
    for period in _iterate_periods(schedule, start_at, end_at):
        if periods and _has_same_terms(periods[-1], period):
            periods[-1] = replace(periods[-1], end_at=period.end_at)
        else:
            periods.append(period)
    return periods


def _iterate_periods(schedule: TariffSchedule, start_at: datetime, end_at: datetime) -> Iterator[TariffPeriod]:
    period = find_tariff_period(schedule, start_at)
    while period.end_at < end_at:
        yield period
        period = find_tariff_period(schedule, period.end_at)
    yield replace(period, end_at=end_at)


def _has_same_terms(first: TariffPeriod, second: TariffPeriod) -> bool:
    return (
        first.label == second.label
        and first.price_per_kwh == second.price_per_kwh
        and first.season_name == second.season_name
    )


def _count_minutes_at_same_offset(start_at: datetime, max_minutes: int, timezone: tzinfo) -> int:
    """zoneinfo does not expose its transitions, so a binary search finds the first minute after one."""
    start_offset = start_at.astimezone(timezone).utcoffset()

    def has_offset_changed(minute_count: int) -> bool:
        return (start_at + timedelta(minutes=minute_count)).astimezone(timezone).utcoffset() != start_offset

    return bisect_left(range(max_minutes), True, key=has_offset_changed)
