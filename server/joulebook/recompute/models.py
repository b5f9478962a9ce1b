from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey, UuidPrimaryKey


class RecomputeRequest(Base):
    """A car can have several rows: an insert, unlike an upsert, never waits for a running recompute."""

    __tablename__ = "recompute_requests"

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[CarForeignKey] = mapped_column(index=True)
    since: Mapped[datetime]
    due_at: Mapped[datetime] = mapped_column(index=True)
