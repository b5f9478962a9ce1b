from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey
from joulebook.logbook.health import DatedCapacity


class CapacityEstimate(Base):
    __tablename__ = "capacity_estimates"
    __table_args__ = (Index(None, "car_id", "at"),)

    session_id: Mapped[UUID] = mapped_column(ForeignKey("charge_sessions.id", ondelete="CASCADE"), primary_key=True)
    car_id: Mapped[CarForeignKey]
    at: Mapped[datetime]
    capacity_kwh: Mapped[float]
    margin_kwh: Mapped[float]
    is_reliable: Mapped[bool]
    is_efficiency_measured: Mapped[bool]

    # The median of the latest complete health window as of `at`. Every row carries it forward, so that the
    # health at any time is one index lookup.
    median_at: Mapped[datetime | None]
    median_capacity_kwh: Mapped[float | None]
    median_margin_kwh: Mapped[float | None]

    @property
    def median(self) -> DatedCapacity | None:
        if self.median_at is None or self.median_capacity_kwh is None or self.median_margin_kwh is None:
            return None
        return DatedCapacity(self.median_at, self.median_capacity_kwh, self.median_margin_kwh)
