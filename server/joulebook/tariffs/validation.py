"""Turns a tariff's first overlap or uncovered time into an API error that names it."""

from joulebook.api.errors import ApiError
from joulebook.logbook.tariff import WindowDays
from joulebook.logbook.tariff_validation import (
    SeasonConflict,
    WindowConflict,
    find_season_conflicts,
    find_window_conflicts,
)
from joulebook.tariffs.schemas import TariffDefinition


def validate_coverage(tariff: TariffDefinition, field: str) -> None:
    """field is the path of tariff in the request body."""
    seasons = [season.to_season() for season in tariff.seasons]
    if season_conflicts := find_season_conflicts(seasons):
        raise _build_season_error(season_conflicts[0], f"{field}.seasons")
    for index, season in enumerate(seasons):
        if window_conflicts := find_window_conflicts(season):
            raise _build_window_error(window_conflicts[0], f"{field}.seasons.{index}.windows")


def _build_season_error(conflict: SeasonConflict, field: str) -> ApiError:
    span = f"from {conflict.first_day:%m-%d} to {conflict.last_day:%m-%d}"
    return _build_coverage_error("season", span, conflict.season_indexes, field)


def _build_window_error(conflict: WindowConflict, field: str) -> ApiError:
    span = f"from {_format_minute(conflict.start_minute)} to {_format_minute(conflict.end_minute)}"
    if conflict.days is not WindowDays.ALL:
        span += f" on {conflict.days}"
    return _build_coverage_error("window", span, conflict.window_indexes, field)


def _build_coverage_error(noun: str, span: str, indexes: tuple[int, ...], field: str) -> ApiError:
    if not indexes:
        return ApiError(422, "tariff_uncovered", f"No {noun} covers the time {span}", field=field)
    message = f"{noun}s[{indexes[-1]}] overlaps {noun}s[{indexes[0]}] {span}"
    return ApiError(422, "tariff_overlap", message, field=f"{field}.{indexes[-1]}")


def _format_minute(minute: int) -> str:
    return f"{minute // 60:02}:{minute % 60:02}"
