from datetime import UTC, datetime, time, timedelta
from zoneinfo import ZoneInfo

URGENT_ALERT_TYPE = "charge_interrupted"


def compute_deferred_until(
    alert_type: str, now: datetime, quiet_start: time | None, quiet_end: time | None, zone: ZoneInfo
) -> datetime | None:
    """Return the end of the quiet hours that contain now, or None if the alert is due at once."""
    if alert_type == URGENT_ALERT_TYPE or quiet_start is None or quiet_end is None:
        return None
    local_now = now.astimezone(zone)
    is_after_start, is_before_end = local_now.time() >= quiet_start, local_now.time() < quiet_end
    is_quiet = (is_after_start or is_before_end) if quiet_start > quiet_end else (is_after_start and is_before_end)
    if not is_quiet:
        return None
    end_day = local_now.date() + timedelta(days=0 if is_before_end else 1)
    return datetime.combine(end_day, quiet_end.replace(fold=local_now.fold), zone).astimezone(UTC)
