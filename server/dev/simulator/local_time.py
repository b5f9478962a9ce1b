from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_next_local_time(after: datetime, time_of_day: time, timezone: ZoneInfo) -> datetime:
    local_after = after.astimezone(timezone)
    day = local_after.date() + timedelta(days=1 if local_after.time() >= time_of_day else 0)
    return datetime.combine(day, time_of_day, timezone).astimezone(UTC)
