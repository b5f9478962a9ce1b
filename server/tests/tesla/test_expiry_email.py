import pytest

from joulebook.database import db
from joulebook.mail import MailError
from joulebook.tesla.tasks import email_expired_links

SMTP_ERROR = MailError("SMTP delivery failed with TimeoutError")


@pytest.fixture
def expire_link(tesla):
    def expire_link():
        tesla.revoke_grants()
        tesla.run_upkeep(hours=1)

    return expire_link


@pytest.fixture
def expired_car(client, tesla, expire_link):
    car = tesla.link_car(client)
    expire_link()
    return car


@pytest.mark.usefixtures("expired_car")
def test_owner_is_told_which_car_to_reconnect(user, mailer):
    email_expired_links()

    [email] = mailer.emails
    assert (email.recipient, email.subject) == (user.email, "Reconnect Aurora to keep recording")


def test_withdrawn_scope_is_emailed(client, tesla, mailer):
    tesla.link_car(client)
    with tesla.store.edit_state() as state:
        state.grants[0].scopes.remove("vehicle_device_data")
    tesla.run_upkeep(hours=1)

    email_expired_links()

    assert len(mailer.emails) == 1


def test_cars_of_one_tesla_account_share_one_email(client, tesla, mailer, expire_link):
    tesla.link_car(client, "Comet")
    tesla.link_car(client, "Aurora")
    expire_link()

    email_expired_links()

    assert [email.subject for email in mailer.emails] == ["Reconnect Aurora and Comet to keep recording"]


def test_link_that_stays_expired_is_emailed_once(client, tesla, mailer, expired_car):
    email_expired_links()
    client.post(f"/cars/{expired_car['id']}/link-check")
    tesla.run_upkeep(days=1)

    email_expired_links()

    assert len(mailer.emails) == 1


@pytest.mark.usefixtures("expired_car")
def test_second_expiry_is_emailed_again(client, tesla, mailer, expire_link):
    email_expired_links()
    tesla.authorize(client)
    tesla.run_upkeep()
    expire_link()

    email_expired_links()

    assert len(mailer.emails) == 2


@pytest.mark.usefixtures("expired_car")
@pytest.mark.parametrize(("outage_hours", "expected_count"), [(5, 1), (6, 0)])
def test_failed_email_is_retried_for_six_hours(mailer, clock, outage_hours, expected_count):
    mailer.error = SMTP_ERROR
    clock.advance_time(hours=outage_hours)
    email_expired_links()
    mailer.error = None
    clock.advance_time(minutes=1)

    email_expired_links()

    assert len(mailer.emails) == expected_count


@pytest.mark.usefixtures("expired_car")
def test_sending_holds_no_database_connection(mailer, monkeypatch):
    connection_counts = []
    monkeypatch.setattr(mailer, "send_email", lambda *_: connection_counts.append(db.engine.pool.checkedout()))

    email_expired_links()

    assert connection_counts == [0]


@pytest.mark.usefixtures("expired_car")
def test_reconnect_cancels_the_email(client, tesla, mailer):
    tesla.authorize(client)

    email_expired_links()

    assert mailer.emails == []


@pytest.mark.usefixtures("expired_car")
def test_deleted_account_is_not_emailed(client, mailer):
    client.delete("/account")

    email_expired_links()

    assert mailer.emails == []


def test_removed_car_is_not_emailed(client, mailer, expired_car):
    client.delete(f"/cars/{expired_car['id']}")

    email_expired_links()

    assert mailer.emails == []


def test_email_omits_the_removed_one_of_two_cars(client, tesla, mailer, expire_link):
    tesla.link_car(client, "Comet")
    removed_car = tesla.link_car(client, "Aurora")
    expire_link()
    client.delete(f"/cars/{removed_car['id']}")

    email_expired_links()

    assert [email.subject for email in mailer.emails] == ["Reconnect Comet to keep recording"]


def test_sold_car_is_not_emailed(client, tesla, mailer, expire_link):
    tesla.link_car(client)
    tesla.set_vehicles([])
    tesla.run_upkeep(hours=1)
    expire_link()

    email_expired_links()

    assert mailer.emails == []
