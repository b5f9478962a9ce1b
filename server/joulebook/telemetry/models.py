from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey


class TelemetryRecord(Base):
    """The decoded signals of one createdAt, kept so that a late record can be folded in."""

    __tablename__ = "telemetry_records"

    car_id: Mapped[CarForeignKey] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(primary_key=True)
    signals: Mapped[dict[str, Any]] = mapped_column(JSONB)


class PendingRange(Base):
    """A car's new records of one ingest batch. The consumer only appends here, so it never waits for a processor."""

    __tablename__ = "telemetry_pending_ranges"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    car_id: Mapped[CarForeignKey] = mapped_column(index=True)
    first_at: Mapped[datetime]
    last_at: Mapped[datetime]
    record_count: Mapped[int]


class CarLogbook(Base):
    """A car's fold state. Whoever writes the car's trips, sessions or alerts holds this row's lock."""

    __tablename__ = "car_logbooks"

    car_id: Mapped[CarForeignKey] = mapped_column(primary_key=True)
    encoded_state: Mapped[bytes | None]
    encoded_alert_history: Mapped[bytes | None]
    # Nearest to the car's position. It is stored so that API processes need not load the gazetteer.
    town: Mapped[str | None]
    # The next timeout.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    processed_at: Mapped[datetime | None]
    # Set after a failure.
    retry_at: Mapped[datetime | None]
    # Records up to this time can no longer be folded in.
    purged_until: Mapped[datetime | None]
    # Trips that start up to this time were driven without consent, or were erased.
    trips_hidden_until: Mapped[datetime | None]


class Checkpoint(Base):
    """A past fold state, from which a refold starts."""

    __tablename__ = "logbook_checkpoints"

    car_id: Mapped[CarForeignKey] = mapped_column(primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    encoded_state: Mapped[bytes]
