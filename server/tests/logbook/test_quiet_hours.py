from datetime import datetime, time
from zoneinfo import ZoneInfo

import pytest

from joulebook.logbook.quiet_hours import compute_deferred_until

BERLIN = ZoneInfo("Europe/Berlin")


@pytest.mark.parametrize(
    ("now", "start_hour", "end_hour", "expected"),
    [
        ("2026-09-14T22:00+02:00", 22, 7, "2026-09-15T07:00+02:00"),
        ("2026-09-15T03:00+02:00", 22, 7, "2026-09-15T07:00+02:00"),
        ("2026-09-15T07:00+02:00", 22, 7, None),
        ("2026-09-15T13:30+02:00", 13, 15, "2026-09-15T15:00+02:00"),
        ("2026-09-15T13:30+02:00", 13, 13, None),
        ("2026-10-24T23:00+02:00", 22, 7, "2026-10-25T07:00+01:00"),
    ],
)
def test_alert_in_quiet_hours_is_deferred_to_their_local_end(now, start_hour, end_hour, expected):
    deferred_until = compute_deferred_until(
        "left_unlocked", datetime.fromisoformat(now), time(start_hour), time(end_hour), BERLIN
    )

    assert deferred_until == (expected and datetime.fromisoformat(expected))


def test_charge_interruption_is_never_deferred():
    now = datetime(2026, 9, 14, 23, tzinfo=BERLIN)

    assert compute_deferred_until("charge_interrupted", now, time(22), time(7), BERLIN) is None
