from datetime import datetime
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey, UuidPrimaryKey


class AlertEvent(Base):
    __tablename__ = "alert_events"
    __table_args__ = (
        Index(None, "car_id", "at"),
        Index("ix_alert_events_undelivered", "at", postgresql_where=text("delivered_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[CarForeignKey]
    type: Mapped[str]
    at: Mapped[datetime]
    # The metric figures that the alert's text names.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    deferred_until: Mapped[datetime | None]
    # When the alert was due and was handed to the PushSender.
    delivered_at: Mapped[datetime | None]
