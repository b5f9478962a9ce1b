"""The user's local months and days as time ranges, which an index on a timestamp can serve."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, DateTime, Integer, SQLColumnExpression, and_, column, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.sql.selectable import TableValuedAlias

from joulebook.local_time import get_day_start, list_month_days


class TimeRange(NamedTuple):
    """end_at is exclusive."""

    start_at: datetime
    end_at: datetime


def build_day_range(first_day: date, last_day: date, zone: ZoneInfo) -> TimeRange:
    return TimeRange(get_day_start(first_day, zone), get_day_start(last_day + timedelta(days=1), zone))


def build_month_range(month: date, zone: ZoneInfo, max_day_count: int | None = None) -> TimeRange:
    days = list_month_days(month)[:max_day_count]
    return build_day_range(days[0], days[-1], zone)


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


def build_range_condition(
    timestamp: SQLColumnExpression[datetime], time_range: TimeRange | TableValuedAlias
) -> ColumnElement[bool]:
    """time_range is one range, or a table from build_range_table."""
    bounds = time_range if isinstance(time_range, TimeRange) else time_range.c
    return and_(timestamp >= bounds.start_at, timestamp < bounds.end_at)
