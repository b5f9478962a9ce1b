import pytest
from pydantic import AnyUrl

from dev.ports import LOOPBACK_HOST
from joulebook.mail import MailError, SmtpMailer
from tests.faults.servers import SmtpServer

RECIPIENT = "owner@example.com"


@pytest.fixture
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


def create_mailer(smtp_server, scheme="smtp"):
    return SmtpMailer(AnyUrl(f"{scheme}://{LOOPBACK_HOST}:{smtp_server.port}"), "Joulebook <no-reply@example.com>")


def test_non_ascii_text_arrives_unchanged(smtp_server):
    create_mailer(smtp_server).send_email(RECIPIENT, "Blitz ⚡ is unlocked", "Außen 5 °C\n.\n")

    [email] = smtp_server.emails
    assert (email.recipient, email.subject) == (RECIPIENT, "Blitz ⚡ is unlocked")
    assert email.body.splitlines() == ["Außen 5 °C", "."]


def test_line_break_in_subject_adds_no_header(smtp_server):
    create_mailer(smtp_server).send_email(RECIPIENT, "Aurora\r\nBcc: other@example.com", "Text")

    assert [(email.recipient, email.subject) for email in smtp_server.emails] == [
        (RECIPIENT, "Aurora Bcc: other@example.com")
    ]


def test_refusal_raises_error_without_recipient(smtp_server):
    smtp_server.is_rejecting = True

    with pytest.raises(MailError, match=r"^SMTP delivery failed with SMTPRecipientsRefused$"):
        create_mailer(smtp_server).send_email(RECIPIENT, "Subject", "Text")


@pytest.mark.parametrize("scheme", ["smtps", "smtp+starttls"])
def test_tls_scheme_never_falls_back_to_plain_text(smtp_server, scheme):
    with pytest.raises(MailError):
        create_mailer(smtp_server, scheme).send_email(RECIPIENT, "Subject", "Text")

    assert not smtp_server.emails
