import smtplib
import ssl
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

from pydantic import AnyUrl

SMTP_TIMEOUT_SECONDS = 5
EMAIL_RETRY_INTERVAL = timedelta(minutes=1)
EMAIL_RETRY_PERIOD = timedelta(hours=6)
DEFAULT_PORT_BY_SCHEME = {"smtps": 465, "smtp+starttls": 587, "smtp": 25}


class MailError(Exception):
    """The SMTP server was unreachable or refused the message."""


class Mailer(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text email, or raise MailError."""


class SmtpMailer:
    def __init__(self, url: AnyUrl, sender: str) -> None:
        if url.scheme not in DEFAULT_PORT_BY_SCHEME:
            raise ValueError(f"SMTP_URL scheme must be one of {list(DEFAULT_PORT_BY_SCHEME)}, got {url.scheme!r}")
        self._url = url
        self._sender = sender

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = recipient
        # A subject can contain a car name, and a header value must be one line.
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self._sender)[1].rpartition("@")[2])
        message.set_content(body)
        try:
            with self._open_connection() as connection:
                if self._url.scheme == "smtp+starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self._url.username:
                    connection.login(unquote(self._url.username), unquote(self._url.password or ""))
                connection.send_message(message)
        except OSError as error:
            # The text of an SMTP error can contain the recipient, which must not reach a log.
            raise MailError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _open_connection(self) -> smtplib.SMTP:
        host = self._url.host or ""
        port = self._url.port or DEFAULT_PORT_BY_SCHEME[self._url.scheme]
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
