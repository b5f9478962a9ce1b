"""Calendar days and months in a user's time zone."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, SQLColumnExpression


def get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone)


def get_local_month(instant: datetime, zone: ZoneInfo) -> date:
    """Return the first day of the local month that contains instant."""
    return instant.astimezone(zone).date().replace(day=1)


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def list_months(instants: list[datetime], zone: ZoneInfo) -> list[date]:
    """Return the distinct local months of instants, newest first."""
    return sorted({get_local_month(instant, zone) for instant in instants}, reverse=True)


def build_month_condition(column: SQLColumnExpression[datetime], month: date, zone: ZoneInfo) -> ColumnElement[bool]:
    """Compare with bounds computed here: an index serves them, and PostgreSQL's own zone names play no part."""
    return (column >= get_day_start(month, zone)) & (column < get_day_start(add_months(month, 1), zone))
