"""The user's local months and days as UTC ranges, which an index on a timestamp can serve."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from typing import Annotated, NamedTuple, Self

from pydantic import Field
from sqlalchemy import ColumnElement, DateTime, Integer, SQLColumnExpression, and_, column, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.sql.selectable import TableValuedAlias

MONTHS_PER_YEAR = 12

MonthText = Annotated[str, Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$", description="A local month, YYYY-MM")]


class TimeRange(NamedTuple):
    """end_at is exclusive."""

    start_at: datetime
    end_at: datetime


class Month(NamedTuple):
    year: int
    number: int

    @classmethod
    def parse(cls, text: str) -> Self:
        year, number = text.split("-")
        return cls(int(year), int(number))

    @classmethod
    def from_instant(cls, instant: datetime, timezone: tzinfo) -> Self:
        local_time = instant.astimezone(timezone)
        return cls(local_time.year, local_time.month)

    def __str__(self) -> str:
        return f"{self.year}-{self.number:02}"

    @property
    def first_day(self) -> date:
        return date(self.year, self.number, 1)

    def add_months(self, month_count: int) -> "Month":
        year, month_index = divmod(self.year * MONTHS_PER_YEAR + self.number - 1 + month_count, MONTHS_PER_YEAR)
        return Month(year, month_index + 1)

    def list_days(self) -> list[date]:
        day_count = (self.add_months(1).first_day - self.first_day).days
        return [self.first_day + timedelta(days=offset) for offset in range(day_count)]

    def to_range(self, timezone: tzinfo, max_day_count: int | None = None) -> TimeRange:
        days = self.list_days()[:max_day_count]
        return build_day_range(days[0], days[-1], timezone)


def build_day_range(first_day: date, last_day: date, timezone: tzinfo) -> TimeRange:
    return TimeRange(
        datetime.combine(first_day, time.min, timezone).astimezone(UTC),
        datetime.combine(last_day + timedelta(days=1), time.min, timezone).astimezone(UTC),
    )


def build_range_table(ranges: Sequence[TimeRange]) -> TableValuedAlias:
    """Return a table with the columns range_index, start_at and end_at."""
    timestamp_array = ARRAY(DateTime(timezone=True))
    return (
        func.unnest(
            literal(list(range(len(ranges))), ARRAY(Integer)),
            literal([time_range.start_at for time_range in ranges], timestamp_array),
            literal([time_range.end_at for time_range in ranges], timestamp_array),
        )
        .table_valued(column("range_index"), column("start_at"), column("end_at"))
        .render_derived()
    )


def build_range_condition(timestamp: SQLColumnExpression[datetime], ranges: TableValuedAlias) -> ColumnElement[bool]:
    return and_(timestamp >= ranges.c.start_at, timestamp < ranges.c.end_at)
