"""Finds the days and times that a tariff covers twice or not at all."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import groupby

from joulebook.logbook.tariff import MINUTES_PER_DAY, Season, WindowDays

LEAP_YEAR = 2024
LEAP_YEAR_DAYS = [date(LEAP_YEAR, 1, 1) + timedelta(days=offset) for offset in range(366)]


@dataclass(frozen=True, slots=True)
class SeasonConflict:
    """Inclusive days that several seasons cover, or none when season_indexes is empty."""

    first_day: date
    last_day: date
    season_indexes: tuple[int, ...]


@dataclass(frozen=True, slots=True)
class WindowConflict:
    """Minutes that several windows cover, or none when window_indexes is empty."""

    start_minute: int
    end_minute: int
    days: WindowDays
    window_indexes: tuple[int, ...]


def find_season_conflicts(seasons: Sequence[Season]) -> list[SeasonConflict]:
    coverage = [
        tuple(index for index, season in enumerate(seasons) if season.covers_day(day)) for day in LEAP_YEAR_DAYS
    ]
    return [
        SeasonConflict(LEAP_YEAR_DAYS[start], LEAP_YEAR_DAYS[end - 1], indexes)
        for start, end, indexes in _find_conflicting_runs(coverage)
    ]


def find_window_conflicts(season: Season) -> list[WindowConflict]:
    weekday_runs = _find_conflicting_runs(_build_day_coverage(season, WindowDays.WEEKDAYS))
    weekend_runs = _find_conflicting_runs(_build_day_coverage(season, WindowDays.WEEKENDS))
    runs_by_days = {
        WindowDays.ALL: [run for run in weekday_runs if run in weekend_runs],
        WindowDays.WEEKDAYS: [run for run in weekday_runs if run not in weekend_runs],
        WindowDays.WEEKENDS: [run for run in weekend_runs if run not in weekday_runs],
    }
    return [
        WindowConflict(start, end, days, indexes) for days, runs in runs_by_days.items() for start, end, indexes in runs
    ]


def _build_day_coverage(season: Season, days: WindowDays) -> list[tuple[int, ...]]:
    return [
        tuple(index for index, window in enumerate(season.windows) if window.covers_minute(minute, days))
        for minute in range(MINUTES_PER_DAY)
    ]


def _find_conflicting_runs(coverage: Sequence[tuple[int, ...]]) -> list[tuple[int, int, tuple[int, ...]]]:
    """Return (start, exclusive end, indexes) of each run without exactly one index. coverage is circular."""
    runs = list(_iterate_runs(coverage))
    if len(runs) > 1 and runs[0][2] == runs[-1][2]:
        _, wrapped_end, indexes = runs.pop(0)
        runs[-1] = (runs[-1][0], wrapped_end, indexes)
    return [(start, end, indexes) for start, end, indexes in runs if len(indexes) != 1]


def _iterate_runs(coverage: Sequence[tuple[int, ...]]) -> Iterator[tuple[int, int, tuple[int, ...]]]:
    start = 0
    for indexes, run in groupby(coverage):
        end = start + len(list(run))
        yield start, end, indexes
        start = end
