"""Calendar days and months in a user's time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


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


def list_month_days(month: date) -> list[date]:
    return [month + timedelta(days=offset) for offset in range((add_months(month, 1) - month).days)]
