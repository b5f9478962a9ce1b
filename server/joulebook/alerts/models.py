from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from joulebook.cars.models import Car
from joulebook.database import Base, CarForeignKey, UuidPrimaryKey
from joulebook.logbook.alert_types import AlertType


class AlertEvent(Base):
    __tablename__ = "alert_events"
    __table_args__ = (
        Index(None, "car_id", "at"),
        Index("ix_alert_events_undelivered", "at", postgresql_where=text("delivered_at IS NULL")),
        Index("ix_alert_events_email_due_at", "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[CarForeignKey]
    type: Mapped[AlertType]
    at: Mapped[datetime]
    # The metric figures that the alert's text names, and the session_id of a charge alert.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    deferred_until: Mapped[datetime | None]

    # Whether the PushSender was asked to schedule this deferred alert.
    is_scheduled: Mapped[bool] = mapped_column(server_default="false")
    # When the alert was due and was handed to the PushSender.
    delivered_at: Mapped[datetime | None]
    acknowledged_session_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    email_due_at: Mapped[datetime | None]
    emailed_at: Mapped[datetime | None]

    car: Mapped[Car] = relationship()
