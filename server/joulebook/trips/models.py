from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey, UuidPrimaryKey


class Trip(Base):
    __tablename__ = "trips"
    # The included columns let a filter or a count over years of trips read only the index, not the wide rows.
    __table_args__ = (
        Index(None, "car_id", "start_at", "id", postgresql_include=["distance_km", "tags", "is_deleted", "has_route"]),
        Index(
            "ix_trips_tagged",
            "car_id",
            "start_at",
            "id",
            postgresql_include=["distance_km", "tags", "has_route"],
            postgresql_where=text("cardinality(tags) > 0 AND NOT is_deleted"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[CarForeignKey]

    # Measured by the telemetry processor.
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    distance_km: Mapped[float]
    max_speed_kmh: Mapped[float | None]
    avg_speed_kmh: Mapped[float | None]
    start_soc: Mapped[float | None]
    end_soc: Mapped[float | None]
    outside_temp_c: Mapped[float | None]
    has_gaps: Mapped[bool] = mapped_column(default=False)
    is_unrecorded: Mapped[bool] = mapped_column(default=False)
    start_lat: Mapped[float | None]
    start_lon: Mapped[float | None]
    end_lat: Mapped[float | None]
    end_lon: Mapped[float | None]
    # "Home" is not stored: it is resolved on read, so that it follows the user's home location.
    start_label: Mapped[str | None]
    end_label: Mapped[str | None]
    start_located_at_home: Mapped[bool | None]
    end_located_at_home: Mapped[bool | None]
    encoded_outline: Mapped[bytes | None]
    encoded_points: Mapped[bytes | None] = mapped_column(deferred=True)
    has_route: Mapped[bool] = mapped_column(Computed("encoded_outline IS NOT NULL", persisted=True))

    # Derived from capacity estimates and session costs.
    energy_kwh: Mapped[float | None]
    cost_amount: Mapped[Decimal | None]
    currency: Mapped[str | None]

    # Edited by the user. A deleted trip keeps its row, so that a refold does not create it again.
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    note: Mapped[str] = mapped_column(default="", server_default="")
    is_deleted: Mapped[bool] = mapped_column(default=False, server_default="false")


class TripPointChunk(Base):
    """The points of an open trip that follow Trip.encoded_points. Appending a row costs the same in any hour."""

    __tablename__ = "trip_point_chunks"

    trip_id: Mapped[UUID] = mapped_column(ForeignKey(Trip.id, ondelete="CASCADE"), primary_key=True)
    first_index: Mapped[int] = mapped_column(primary_key=True)
    encoded_points: Mapped[bytes]
