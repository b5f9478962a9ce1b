"""An SMTP handler that keeps and prints each email."""

import re
from collections import deque
from email import message_from_bytes, policy

import click
from aiosmtpd.smtp import SMTP, Envelope, Session

from joulebook.api.schemas import ApiModel

MAX_EMAIL_COUNT = 500
CODE_PATTERN = re.compile(r"^\d{6}\b")


class ReceivedEmail(ApiModel):
    recipient: str
    subject: str
    body: str
    code: str | None


class MailSink:
    def __init__(self) -> None:
        self.emails: deque[ReceivedEmail] = deque(maxlen=MAX_EMAIL_COUNT)
        """Newest first."""

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        subject = str(message["Subject"])
        match = CODE_PATTERN.search(subject)
        for recipient in envelope.rcpt_tos:
            code = match.group() if match else None
            self.emails.appendleft(
                ReceivedEmail(recipient=recipient, subject=subject, body=message.get_content(), code=code)
            )
            click.echo(f"Email to {recipient}: {subject}")
        return "250 OK"
