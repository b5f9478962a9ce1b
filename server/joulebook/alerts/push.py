from typing import Protocol
from uuid import UUID

from joulebook.alerts.schemas import AlertResponse


class PushSender(Protocol):
    """Either call can be repeated after a crash. A device ignores an alert id that it has already handled."""

    def send_alert(self, user_id: UUID, alert: AlertResponse) -> None:
        """Have the user's devices show alert now."""

    def schedule_alert(self, user_id: UUID, alert: AlertResponse) -> None:
        """Have the user's devices show alert at its deferred_until."""
