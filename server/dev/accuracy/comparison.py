"""Matches logged rows to true ones. True costs are computed here, independently of the rules under test."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time
from typing import Protocol
from zoneinfo import ZoneInfo

from dev.simulator import TrueSession
from dev.simulator.true_values import EnergyInterval
from dev.tariffs import FAST_PRICE, OFFPEAK_PRICE, PEAK_END_HOUR, PEAK_PRICE, PEAK_START_HOUR


class TimeSpan(Protocol):
    @property
    def start_at(self) -> datetime: ...

    @property
    def end_at(self) -> datetime | None: ...


@dataclass(frozen=True)
class MatchCounts:
    true_count: int
    logged_count: int
    found_count: int
    """True rows that overlap exactly one logged row, which overlaps no other: neither split, merged nor lost."""

    @property
    def is_exact(self) -> bool:
        return self.true_count == self.logged_count == self.found_count


def has_overlap(first: TimeSpan, second: TimeSpan) -> bool:
    return (second.end_at is None or first.start_at <= second.end_at) and (
        first.end_at is None or second.start_at <= first.end_at
    )


def count_matches(true_rows: Sequence[TimeSpan], logged_rows: Sequence[TimeSpan]) -> MatchCounts:
    overlaps = [
        [index for index, logged_row in enumerate(logged_rows) if has_overlap(true_row, logged_row)]
        for true_row in true_rows
    ]
    overlap_counts = Counter(index for indexes in overlaps for index in indexes)
    found_count = sum(len(indexes) == 1 and overlap_counts[indexes[0]] == 1 for indexes in overlaps)
    return MatchCounts(len(true_rows), len(logged_rows), found_count)


def compute_error_pct(logged_total: float, true_total: float) -> float:
    return (logged_total / true_total - 1) * 100


def compute_true_cost(session: TrueSession, timezone: ZoneInfo) -> float:
    if session.is_dc:
        return session.billed_kwh * FAST_PRICE
    return sum(
        interval.kwh * (OFFPEAK_PRICE + (PEAK_PRICE - OFFPEAK_PRICE) * _compute_peak_share(interval, timezone))
        for interval in session.intervals
    )


def _compute_peak_share(interval: EnergyInterval, timezone: ZoneInfo) -> float:
    day = interval.start_at.astimezone(timezone).date()
    start_at = max(interval.start_at, datetime.combine(day, time(PEAK_START_HOUR), timezone))
    end_at = min(interval.end_at, datetime.combine(day, time(PEAK_END_HOUR), timezone))
    return max(0, (end_at - start_at) / (interval.end_at - interval.start_at))
