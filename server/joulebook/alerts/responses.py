from joulebook.alerts.models import AlertEvent
from joulebook.alerts.schemas import AlertResponse, DeliveryState
from joulebook.alerts.texts import compose_alert_text
from joulebook.logbook.alert_types import CATEGORY_BY_ALERT_TYPE


def build_alert_response(alert: AlertEvent) -> AlertResponse:
    text = compose_alert_text(alert, alert.car)
    return AlertResponse(
        id=alert.id,
        car_id=alert.car_id,
        charge_id=alert.details.get("session_id"),
        type=alert.type,
        category=CATEGORY_BY_ALERT_TYPE[alert.type],
        at=alert.at,
        title=text.title,
        body=text.body,
        deferred_until=alert.deferred_until,
        delivered_at=alert.delivered_at,
        delivery_state=get_delivery_state(alert),
    )


def get_delivery_state(alert: AlertEvent) -> DeliveryState:
    if alert.deferred_until and alert.delivered_at is None:
        return "deferred"
    if alert.acknowledged_session_ids:
        return "acknowledged"
    return "emailed" if alert.emailed_at else "sent"
