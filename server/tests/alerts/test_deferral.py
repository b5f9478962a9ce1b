from datetime import UTC, datetime, time

import pytest

from joulebook.alerts.tasks import deliver_alerts, email_alerts
from tests.alerts.helpers import change_rules
from tests.factories import create_alert, create_client, save_row

# Berlin is at UTC+2.
BEFORE_QUIET_HOURS = datetime(2026, 9, 14, 19, 55, tzinfo=UTC)
DURING_QUIET_HOURS = datetime(2026, 9, 14, 21, tzinfo=UTC)
QUIET_END = datetime(2026, 9, 15, 5, tzinfo=UTC)


def list_pending_states(client):
    return [(alert["deliveryState"], alert["deferredUntil"]) for alert in client.get("/alerts/pending").json["items"]]


@pytest.fixture(autouse=True)
def quiet_hours(user):
    user.timezone, user.quiet_start, user.quiet_end = "Europe/Berlin", time(22), time(7)
    save_row(user)


@pytest.fixture
def scheduled_alert(car, client, clock):
    clock.now = DURING_QUIET_HOURS
    alert = create_alert(car, at=clock.now, deferred_until=QUIET_END)
    deliver_alerts()
    client.put(f"/alerts/{alert.id}/acknowledgement")
    return alert


def test_turning_quiet_hours_off_sends_deferred_alerts(client, scheduled_alert, push_sender):
    change_rules(client, quietHours=None)
    deliver_alerts()

    assert [(alert.id, alert.delivery_state) for alert in push_sender.sent_alerts] == [(scheduled_alert.id, "sent")]


def test_moving_the_end_of_quiet_hours_reschedules_deferred_alerts(client, scheduled_alert, push_sender):
    change_rules(client, quietHours={"start": "22:00", "end": "09:00"})
    deliver_alerts()

    assert push_sender.scheduled_alerts[-1].deferred_until == QUIET_END.replace(hour=7)
    assert list_pending_states(client) == [("deferred", "2026-09-15T07:00:00Z")]


def test_time_zone_change_reschedules_deferred_alerts(client, scheduled_alert):
    client.patch("/account", json={"timezone": "Europe/Helsinki"})

    assert list_pending_states(client) == [("deferred", "2026-09-15T04:00:00Z")]


@pytest.mark.parametrize("changes", [{"disabledCategories": ["security"]}, {"mutedTypes": ["left_unlocked"]}])
def test_deferred_alert_of_a_disabled_type_is_not_sent(client, scheduled_alert, clock, push_sender, changes):
    change_rules(client, **changes)

    clock.now = QUIET_END
    deliver_alerts()

    assert push_sender.sent_alerts == []


def test_other_rule_change_keeps_the_acknowledgement(client, scheduled_alert):
    change_rules(client, lowSocPct=30)

    assert list_pending_states(client) == []


def test_alert_scheduled_on_a_device_that_signed_out_is_emailed(client, scheduled_alert, clock, mailer):
    client.delete("/auth/session")
    clock.now = QUIET_END
    deliver_alerts()

    clock.advance_time(minutes=2)
    email_alerts()

    assert len(mailer.emails) == 1


def test_device_that_signs_in_during_quiet_hours_gets_deferred_alerts(user, scheduled_alert):
    assert list_pending_states(create_client(user)) == [("deferred", "2026-09-15T05:00:00Z")]


@pytest.mark.parametrize(
    ("alert_type", "expected_state"),
    [("left_unlocked", ("deferred", "2026-09-15T05:00:00Z")), ("charge_interrupted", ("sent", None))],
)
def test_earlier_alert_collected_during_quiet_hours_obeys_them(car, client, clock, alert_type, expected_state):
    clock.now = BEFORE_QUIET_HOURS
    create_alert(car, type=alert_type, at=clock.now)
    deliver_alerts()

    clock.now = DURING_QUIET_HOURS

    assert list_pending_states(client) == [expected_state]
