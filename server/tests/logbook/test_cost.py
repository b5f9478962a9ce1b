from datetime import UTC, datetime, timedelta
from decimal import Decimal
from itertools import pairwise
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from joulebook.logbook.cost import calculate_curve_cost, calculate_flat_cost, calculate_tariff_cost
from joulebook.logbook.series import EnergyInterval, build_sample_row, parse_energy_intervals
from joulebook.logbook.tariff import Season, TariffSchedule, Window, WindowDays, WindowLabel, split_by_tariff_period

BERLIN = ZoneInfo("Europe/Berlin")
OFFSET_CHANGES = [
    (BERLIN, datetime(2026, 3, 29, 1, tzinfo=UTC)),
    (BERLIN, datetime(2026, 10, 25, 1, tzinfo=UTC)),
    (ZoneInfo("America/Santiago"), datetime(2026, 4, 5, 3, tzinfo=UTC)),
    (ZoneInfo("America/Santiago"), datetime(2026, 9, 6, 4, tzinfo=UTC)),
    (ZoneInfo("Australia/Lord_Howe"), datetime(2026, 4, 4, 15, tzinfo=UTC)),
    (ZoneInfo("America/St_Johns"), datetime(2026, 11, 1, 4, 30, tzinfo=UTC)),
]


def build_window(start_hour, end_hour, price, days=WindowDays.ALL):
    return Window(int(start_hour * 60), int(end_hour * 60), WindowLabel.OFFPEAK, Decimal(price), days)


def build_schedule(*windows, currency="EUR", timezone=BERLIN):
    return TariffSchedule(currency, (Season((1, 1), (12, 31), windows),), timezone)


def parse_berlin_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=BERLIN).astimezone(UTC)


def build_interval(start, end, energy_kwh):
    return EnergyInterval(parse_berlin_time(start), parse_berlin_time(end), energy_kwh)


@st.composite
def draw_windows(draw):
    boundaries = sorted(draw(st.sets(st.integers(0, 1439), min_size=1, max_size=6)))
    prices = st.decimals(-1, 2, places=4)
    return [Window(start, end, WindowLabel.PEAK, draw(prices)) for start, end in pairwise([*boundaries, boundaries[0]])]


def test_interval_is_split_at_window_boundary():
    schedule = build_schedule(build_window(17, 21, "0.40"), build_window(21, 17, "0.20"))

    cost = calculate_tariff_cost(schedule, [build_interval("2026-09-14 20:00", "2026-09-14 22:00", 10)])

    assert [(line.energy_kwh, line.amount) for line in cost.lines] == [(5, Decimal("2.00")), (5, Decimal("1.00"))]
    assert cost.total.amount == Decimal("3.00")


def test_window_across_midnight_is_one_line():
    schedule = build_schedule(build_window(17, 21, "0.40"), build_window(21, 17, "0.20"))

    cost = calculate_tariff_cost(schedule, [build_interval("2026-09-14 23:00", "2026-09-15 01:00", 10)])

    assert len(cost.lines) == 1


def test_period_without_energy_has_no_line():
    schedule = build_schedule(build_window(17, 21, "0.40"), build_window(21, 17, "0.20"))
    before_pause = build_interval("2026-09-14 16:00", "2026-09-14 17:00", 5)
    after_pause = build_interval("2026-09-14 21:00", "2026-09-14 22:00", 5)

    cost = calculate_tariff_cost(schedule, [before_pause, after_pause])

    assert [line.period.price_per_kwh for line in cost.lines] == [Decimal("0.20"), Decimal("0.20")]


def test_weekend_price_starts_at_local_midnight():
    schedule = build_schedule(
        build_window(0, 0, "0.30", WindowDays.WEEKDAYS), build_window(0, 0, "0.10", WindowDays.WEEKENDS)
    )

    cost = calculate_tariff_cost(schedule, [build_interval("2026-09-18 23:00", "2026-09-19 03:00", 40)])

    assert [line.amount for line in cost.lines] == [Decimal("3.00"), Decimal("3.00")]


def test_season_includes_its_last_day():
    winter = Season((10, 1), (3, 31), (build_window(0, 0, "0.50"),), "Winter")
    summer = Season((4, 1), (9, 30), (build_window(0, 0, "0.10"),), "Summer")
    schedule = TariffSchedule("EUR", (winter, summer), BERLIN)

    cost = calculate_tariff_cost(schedule, [build_interval("2026-09-30 23:00", "2026-10-01 01:00", 20)])

    assert [(line.period.season_name, line.amount) for line in cost.lines] == [("Summer", 1), ("Winter", 5)]


@pytest.mark.parametrize(("day", "expected_hours"), [("2026-03-29", 4), ("2026-10-25", 6)])
def test_night_window_follows_daylight_saving_change(day, expected_hours):
    schedule = build_schedule(build_window(0, 5, "0.10"), build_window(5, 0, "0.50"))

    night, _ = split_by_tariff_period(schedule, parse_berlin_time(f"{day} 00:00"), parse_berlin_time(f"{day} 06:00"))

    assert night.end_at - night.start_at == timedelta(hours=expected_hours)


def test_instantaneous_interval_keeps_its_energy():
    schedule = build_schedule(build_window(0, 0, "0.50"))

    cost = calculate_tariff_cost(schedule, [build_interval("2026-09-14 20:00", "2026-09-14 20:00", 2)])

    assert cost.total.amount == 1


@pytest.mark.parametrize(
    ("price", "currency", "expected_amount"),
    [("0.2505", "EUR", "2.51"), ("31.25", "JPY", "313"), ("0.01234", "KWD", "0.123"), ("-0.118", "EUR", "-1.18")],
)
def test_amount_is_rounded_to_minor_unit(price, currency, expected_amount):
    assert str(calculate_flat_cost(10, Decimal(price), currency).amount) == expected_amount


@given(
    windows=draw_windows(),
    timezone=st.timezones(),
    currency=st.sampled_from(["EUR", "JPY", "KWD"]),
    start_minute=st.integers(0, 365 * 1440),
    steps=st.lists(st.tuples(st.integers(0, 20_000), st.floats(0, 30)), min_size=1, max_size=8),
)
def test_breakdown_adds_up_to_total_in_any_time_zone(windows, timezone, currency, start_minute, steps):
    intervals = []
    start_at = datetime(2026, 1, 1, tzinfo=UTC) + timedelta(minutes=start_minute)
    for seconds, energy_kwh in steps:
        intervals.append(EnergyInterval(start_at, start_at + timedelta(seconds=seconds), energy_kwh))
        start_at += timedelta(seconds=seconds)

    cost = calculate_tariff_cost(build_schedule(*windows, currency=currency, timezone=timezone), intervals)

    exact_total = sum(line.energy_kwh * float(line.period.price_per_kwh) for line in cost.lines)
    half_minor_unit = {"EUR": 0.005, "JPY": 0.5, "KWD": 0.0005}[currency]
    assert sum(line.amount for line in cost.lines) == cost.total.amount
    assert float(cost.total.amount) == pytest.approx(exact_total, abs=half_minor_unit + 1e-4)
    assert sum(line.energy_kwh for line in cost.lines) == pytest.approx(sum(energy for _, energy in steps))


@st.composite
def draw_sample_rows(draw):
    """Include equal times, rows on a whole minute, pauses, and rows without an increase."""
    steps = st.tuples(st.sampled_from([0, 30, 60, 900, 3600]), st.sampled_from([0, 0, 0.05, 1.5]), st.booleans())
    at, energy_kwh, rows = parse_berlin_time("2026-10-24 22:00").timestamp(), 0, []
    for seconds, added_kwh, is_flowing in draw(st.lists(steps, min_size=20, max_size=60)):
        at, energy_kwh = at + seconds, energy_kwh + added_kwh
        rows.append(build_sample_row(at, 11, 50, (energy_kwh, 0, 0), is_flowing, is_after_gap=False))
    return rows


@settings(max_examples=200)
@given(rows=draw_sample_rows())
def test_curve_cost_equals_the_cost_of_all_its_intervals(rows):
    schedule = build_schedule(build_window(23, 1, "0.2"), build_window(1, 2.5, "0.1"), build_window(2.5, 23, "0.4"))
    expected_cost = calculate_tariff_cost(schedule, parse_energy_intervals(rows, "ac_counter"))

    cost = calculate_curve_cost(schedule, rows, "ac_counter")

    assert [(line.period, line.amount, pytest.approx(line.energy_kwh)) for line in expected_cost.lines] == [
        (line.period, line.amount, line.energy_kwh) for line in cost.lines
    ]


@given(windows=draw_windows(), offset_change=st.sampled_from(OFFSET_CHANGES))
def test_each_minute_of_daylight_saving_day_is_priced_once_at_its_local_time(windows, offset_change):
    timezone, changed_at = offset_change
    minutes = [changed_at + timedelta(minutes=offset) for offset in range(-720, 721)]

    periods = split_by_tariff_period(build_schedule(*windows, timezone=timezone), minutes[0], minutes[-1])

    for at in minutes[:-1]:
        local_time = at.astimezone(timezone)
        local_minute = local_time.hour * 60 + local_time.minute
        expected_window = next((w for w in reversed(windows) if w.start_minute <= local_minute), windows[-1])
        prices = [period.price_per_kwh for period in periods if period.start_at <= at < period.end_at]
        assert prices == [expected_window.price_per_kwh]
