from datetime import timedelta
from unittest.mock import Mock

import pytest

from joulebook.alerts.delivery import deliver_due_alerts
from joulebook.alerts.tasks import deliver_alerts, email_alerts
from joulebook.database import db
from joulebook.mail import MailError
from tests.alerts.helpers import change_rules
from tests.factories import START_TIME, create_alert, create_car, create_client

QUIET_END = START_TIME + timedelta(hours=8)


def get_pending_ids(client):
    return [alert["id"] for alert in client.get("/alerts/pending").json["items"]]


def get_delivery_state(client):
    return client.get("/alerts").json["items"][0]["deliveryState"]


@pytest.fixture
def deliver_after(clock):
    def deliver_after(**duration):
        clock.advance_time(**duration)
        deliver_alerts()
        email_alerts()

    return deliver_after


@pytest.fixture
def sent_alert(car, client):
    alert = create_alert(car)
    deliver_alerts()
    return alert


def test_alert_is_sent_once(sent_alert, push_sender):
    deliver_alerts()

    assert [alert.id for alert in push_sender.sent_alerts] == [sent_alert.id]


def test_deferred_alert_is_scheduled_once_and_not_sent(car, push_sender, deliver_after):
    create_alert(car, deferred_until=QUIET_END)

    deliver_after(hours=1)
    deliver_after(hours=1)

    assert (len(push_sender.scheduled_alerts), push_sender.sent_alerts) == (1, [])


def test_deferred_alert_is_sent_when_quiet_hours_end(car, push_sender, deliver_after):
    create_alert(car, deferred_until=QUIET_END)

    deliver_after(hours=8)

    assert [alert.delivered_at for alert in push_sender.sent_alerts] == [QUIET_END]


def test_alert_stays_pending_for_each_device_until_it_acknowledges(user, client, sent_alert):
    second_device = create_client(user)

    client.put(f"/alerts/{sent_alert.id}/acknowledgement")

    assert (get_pending_ids(client), get_pending_ids(second_device)) == ([], [str(sent_alert.id)])


@pytest.mark.usefixtures("sent_alert")
def test_newly_signed_in_device_gets_no_earlier_alerts(user, clock):
    clock.advance_time(minutes=1)

    assert get_pending_ids(create_client(user)) == []


@pytest.mark.usefixtures("sent_alert")
def test_unacknowledged_security_alert_is_emailed_once_after_two_minutes(client, mailer, deliver_after):
    deliver_after(seconds=119)
    early_email_count = len(mailer.emails)
    deliver_after(seconds=1)
    deliver_after(minutes=5)

    assert (early_email_count, len(mailer.emails), get_delivery_state(client)) == (0, 1, "emailed")


def test_acknowledged_alert_is_not_emailed(client, sent_alert, mailer, deliver_after):
    client.put(f"/alerts/{sent_alert.id}/acknowledgement")

    deliver_after(minutes=2)

    assert (mailer.emails, get_delivery_state(client)) == ([], "acknowledged")


def test_scheduling_on_a_device_cancels_the_email(client, car, mailer, deliver_after):
    alert = create_alert(car, deferred_until=QUIET_END)
    client.put(f"/alerts/{alert.id}/acknowledgement")

    deliver_after(hours=8)
    deliver_after(minutes=2)

    assert mailer.emails == []


def test_battery_alert_is_not_emailed(car, mailer, deliver_after):
    create_alert(car, type="low_battery")
    deliver_alerts()

    deliver_after(minutes=2)

    assert mailer.emails == []


@pytest.mark.usefixtures("sent_alert")
def test_alert_of_a_disabled_category_is_no_longer_pending(client):
    change_rules(client, disabledCategories=["security"])

    assert get_pending_ids(client) == []


@pytest.mark.usefixtures("sent_alert")
@pytest.mark.parametrize("changes", [{"isEmailEnabled": False}, {"disabledCategories": ["security"]}])
def test_email_that_is_turned_off_is_not_sent(client, mailer, deliver_after, changes):
    change_rules(client, **changes)

    deliver_after(minutes=2)

    assert mailer.emails == []


@pytest.mark.usefixtures("sent_alert")
def test_email_is_retried_after_an_smtp_failure(mailer, deliver_after):
    mailer.error = MailError("SMTP delivery failed with TimeoutError")
    deliver_after(minutes=2)
    mailer.error = None

    deliver_after(minutes=1)

    assert len(mailer.emails) == 1


@pytest.mark.usefixtures("sent_alert")
def test_retried_email_queues_behind_other_due_emails(user, mailer, deliver_after):
    create_alert(create_car(user, name="Comet"), at=START_TIME + timedelta(seconds=1))
    deliver_after(seconds=1)
    mailer.error = MailError("SMTP delivery failed with SMTPRecipientsRefused")
    deliver_after(minutes=2)
    mailer.error = None

    deliver_after(minutes=1)

    assert mailer.emails[0].subject == "Comet was left unlocked"


def test_alert_is_sent_again_with_the_same_id_after_a_crash_before_the_commit(car, push_sender, monkeypatch):
    alert_id = create_alert(car).id
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", Mock(side_effect=ConnectionError))
        with pytest.raises(ConnectionError):
            deliver_due_alerts()
    db.session.rollback()

    deliver_alerts()

    assert [alert.id for alert in push_sender.sent_alerts] == [alert_id, alert_id]


def test_old_condition_that_was_just_reported_is_pending(car, client):
    alert = create_alert(car, at=START_TIME - timedelta(days=3))

    deliver_alerts()

    assert get_pending_ids(client) == [str(alert.id)]


def test_email_subject_has_no_line_break_from_the_car_name(user, mailer, deliver_after):
    create_alert(create_car(user, name="Blue\nComet"))
    deliver_after(seconds=1)

    deliver_after(minutes=2)

    assert [email.subject for email in mailer.emails] == ["Blue Comet was left unlocked"]
