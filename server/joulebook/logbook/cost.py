"""The cost of a charge session."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from joulebook.logbook.money import Money, convert_energy_to_decimal, round_amount, round_preserving_total
from joulebook.logbook.series import (
    EnergyInterval,
    EnergySource,
    SeriesRow,
    drop_inner_rows,
    get_time_bounds,
    parse_energy_intervals,
)
from joulebook.logbook.tariff import TariffPeriod, TariffSchedule, split_by_tariff_period

AVERAGE_PRICE_DECIMAL_PLACES = 4


@dataclass(frozen=True, slots=True)
class CostLine:
    period: TariffPeriod
    energy_kwh: float
    amount: Decimal


@dataclass(frozen=True, slots=True)
class SessionCost:
    """lines add up to total.amount. A cost that the owner entered has no lines."""

    total: Money
    lines: tuple[CostLine, ...] = ()


def calculate_flat_cost(energy_kwh: float, price_per_kwh: Decimal, currency: str) -> Money:
    return Money(round_amount(convert_energy_to_decimal(energy_kwh) * price_per_kwh, currency), currency)


def calculate_curve_cost(schedule: TariffSchedule, rows: Sequence[SeriesRow], source: EnergySource) -> SessionCost:
    """Parse only the rows around each price change, because an active session is priced again for every record."""
    for period in split_by_tariff_period(schedule, *get_time_bounds(rows)) if rows else ():
        rows = drop_inner_rows(rows, source, period.start_at, period.end_at)
    return calculate_tariff_cost(schedule, parse_energy_intervals(rows, source))


def calculate_tariff_cost(schedule: TariffSchedule, intervals: Sequence[EnergyInterval]) -> SessionCost:
    """Return one line for each tariff period in which energy flowed."""
    if not intervals:
        return SessionCost(Money(Decimal(0), schedule.currency))

    first_start_at = min(interval.start_at for interval in intervals)
    last_end_at = max(interval.end_at for interval in intervals)
    periods = split_by_tariff_period(schedule, first_start_at, last_end_at)
    energies_kwh = _distribute_energy(intervals, periods)
    used_periods = [(period, energy) for period, energy in zip(periods, energies_kwh, strict=True) if energy > 0]
    amounts = round_preserving_total(
        (convert_energy_to_decimal(energy) * period.price_per_kwh for period, energy in used_periods), schedule.currency
    )
    lines = tuple(
        CostLine(period, energy, amount) for (period, energy), amount in zip(used_periods, amounts, strict=True)
    )
    return SessionCost(Money(sum(amounts, Decimal(0)), schedule.currency), lines)


def calculate_average_price(cost: SessionCost, energy_kwh: float | None) -> Decimal | None:
    """Return the exact price when all lines share one, since the rounded total would distort it."""
    prices = {line.period.price_per_kwh for line in cost.lines}
    if len(prices) == 1:
        return prices.pop()
    decimal_energy_kwh = convert_energy_to_decimal(energy_kwh or 0)
    return round(cost.total.amount / decimal_energy_kwh, AVERAGE_PRICE_DECIMAL_PLACES) if decimal_energy_kwh else None


def _distribute_energy(intervals: Sequence[EnergyInterval], periods: Sequence[TariffPeriod]) -> list[float]:
    period_starts = [period.start_at for period in periods]
    energies_kwh = [0.0] * len(periods)
    for interval in intervals:
        start_at, end_at, energy_kwh = interval.start_at, interval.end_at, interval.energy_kwh
        first_index = bisect_right(period_starts, start_at) - 1
        if end_at <= periods[first_index].end_at:
            energies_kwh[first_index] += energy_kwh
            continue
        for index in range(first_index, bisect_right(period_starts, end_at)):
            overlap = min(end_at, periods[index].end_at) - max(start_at, periods[index].start_at)
            energies_kwh[index] += energy_kwh * (overlap / (end_at - start_at))
    return energies_kwh
