"""The cost of a charge session."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from joulebook.logbook.money import Money, convert_energy_to_decimal, round_amount, round_preserving_total
from joulebook.logbook.tariff import TariffPeriod, TariffSchedule, split_by_tariff_period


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


def calculate_tariff_cost(
    schedule: TariffSchedule, intervals: Sequence[tuple[datetime, datetime, float]]
) -> SessionCost:
    """Price (start_at, end_at, energy_kwh) intervals, each with its energy spread evenly over its duration."""
    if not intervals:
        return SessionCost(Money(Decimal(0), schedule.currency))

    first_start_at = min(start_at for start_at, _, _ in intervals)
    last_end_at = max(end_at for _, end_at, _ in intervals)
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


def _distribute_energy(
    intervals: Sequence[tuple[datetime, datetime, float]], periods: Sequence[TariffPeriod]
) -> list[float]:
    period_starts = [period.start_at for period in periods]
    energies_kwh = [0.0] * len(periods)
    for start_at, end_at, energy_kwh in intervals:
        first_index = bisect_right(period_starts, start_at) - 1
        if end_at <= periods[first_index].end_at:
            energies_kwh[first_index] += energy_kwh
            continue
        for index in range(first_index, bisect_right(period_starts, end_at)):
            overlap = min(end_at, periods[index].end_at) - max(start_at, periods[index].start_at)
            energies_kwh[index] += energy_kwh * (overlap / (end_at - start_at))
    return energies_kwh
