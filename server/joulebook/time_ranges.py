"""The user's local months and days as time ranges, which an index on a timestamp can serve."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, DateTime, Integer, SQLColumnExpression, and_, bindparam, column, func
from sqlalchemy.dialects.postgresql import ARRAY

from joulebook.local_time import get_day_start, list_month_days

END_OF_TIME = datetime(9999, 1, 1, tzinfo=UTC)

# Its rows come from build_range_parameters, so a statement on it is built once for any number of ranges.
RANGE_TABLE = (
    func.unnest(
        bindparam("range_indexes", type_=ARRAY(Integer)),
        bindparam("start_times", type_=ARRAY(DateTime(timezone=True))),
        bindparam("end_times", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued(column("range_index"), column("start_at"), column("end_at"))
    .render_derived()
)


class TimeRange(NamedTuple):
    """end_at is exclusive."""

    start_at: datetime
    end_at: datetime


def build_day_range(first_day: date, last_day: date, zone: ZoneInfo) -> TimeRange:
    return TimeRange(get_day_start(first_day, zone), get_day_start(last_day + timedelta(days=1), zone))


def build_month_range(month: date, zone: ZoneInfo, max_day_count: int | None = None) -> TimeRange:
    days = list_month_days(month)[:max_day_count]
    return build_day_range(days[0], days[-1], zone)


def build_range_parameters(ranges: Sequence[TimeRange]) -> dict[str, Any]:
    """Return the values for a statement on RANGE_TABLE."""
    return {
        "range_indexes": list(range(len(ranges))),
        "start_times": [time_range.start_at for time_range in ranges],
        "end_times": [time_range.end_at for time_range in ranges],
    }


def build_range_condition(
    timestamp: SQLColumnExpression[datetime], time_range: TimeRange | None = None
) -> ColumnElement[bool]:
    """Without time_range, the bounds are those of a row of RANGE_TABLE."""
    bounds = time_range or RANGE_TABLE.c
    return and_(timestamp >= bounds.start_at, timestamp < bounds.end_at)
