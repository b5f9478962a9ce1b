from datetime import date
from decimal import Decimal

from joulebook.logbook.tariff import Season, Window, WindowDays, WindowLabel
from joulebook.logbook.tariff_validation import (
    SeasonConflict,
    WindowConflict,
    find_season_conflicts,
    find_window_conflicts,
)


def build_window(start_hour, end_hour, days=WindowDays.ALL):
    return Window(start_hour * 60, end_hour * 60, WindowLabel.PEAK, Decimal("0.3"), days)


def build_season(*windows, first_day=(1, 1), last_day=(12, 31)):
    return Season(first_day, last_day, windows)


def test_adjacent_windows_across_midnight_have_no_conflict():
    assert find_window_conflicts(build_season(build_window(17, 21), build_window(21, 17))) == []


def test_overlap_names_its_time_and_windows():
    season = build_season(build_window(0, 17), build_window(17, 21), build_window(20, 0))

    assert find_window_conflicts(season) == [WindowConflict(20 * 60, 21 * 60, WindowDays.ALL, (1, 2))]


def test_uncovered_time_across_midnight_is_one_conflict():
    season = build_season(build_window(6, 22))

    assert find_window_conflicts(season) == [WindowConflict(22 * 60, 6 * 60, WindowDays.ALL, ())]


def test_weekday_window_leaves_weekends_uncovered():
    season = build_season(build_window(17, 21, WindowDays.WEEKDAYS), build_window(21, 17))

    assert find_window_conflicts(season) == [WindowConflict(17 * 60, 21 * 60, WindowDays.WEEKENDS, ())]


def test_adjacent_seasons_across_new_year_have_no_conflict():
    seasons = [build_season(first_day=(4, 1), last_day=(9, 30)), build_season(first_day=(10, 1), last_day=(3, 31))]

    assert find_season_conflicts(seasons) == []


def test_shared_boundary_day_is_an_overlap():
    seasons = [build_season(first_day=(4, 1), last_day=(10, 1)), build_season(first_day=(10, 1), last_day=(3, 31))]

    assert find_season_conflicts(seasons) == [SeasonConflict(date(2024, 10, 1), date(2024, 10, 1), (0, 1))]


def test_leap_day_must_be_covered():
    seasons = [build_season(first_day=(3, 1), last_day=(2, 28))]

    assert find_season_conflicts(seasons) == [SeasonConflict(date(2024, 2, 29), date(2024, 2, 29), ())]
