from uuid import UUID

from joulebook.alerts.schemas import AlertResponse
from joulebook.live import emit_to_user


class SocketPushSender:
    """Reaches connected devices. The others collect the alert from GET /alerts/pending."""

    def send_alert(self, user_id: UUID, alert: AlertResponse) -> None:
        emit_to_user(user_id, "alert", alert.model_dump(mode="json"))

    def schedule_alert(self, user_id: UUID, alert: AlertResponse) -> None:
        # The payload's deliveryState, "deferred", tells the device to schedule it.
        self.send_alert(user_id, alert)
