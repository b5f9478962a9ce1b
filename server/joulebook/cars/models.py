from datetime import datetime
from typing import Literal

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from joulebook.accounts.models import User
from joulebook.database import Base, UserForeignKey, UuidPrimaryKey

CarModel = Literal["S", "3", "X", "Y", "Cybertruck"]
CarStatus = Literal["linked", "token_expired", "removed"]


class Car(Base):
    __tablename__ = "cars"
    __table_args__ = (Index("uq_cars_recording_vin", "vin", unique=True, postgresql_where=text("is_recording")),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    vin: Mapped[str]
    name: Mapped[str]
    model: Mapped[CarModel]
    model_year: Mapped[int | None]
    trim: Mapped[str | None]
    default_capacity_kwh: Mapped[float]
    capacity_override_kwh: Mapped[float | None]
    linked_at: Mapped[datetime]
    status: Mapped[CarStatus] = mapped_column(default="linked")
    # Telemetry is stored only for a recording car, and a VIN has at most one.
    is_recording: Mapped[bool] = mapped_column(default=True)

    user: Mapped[User] = relationship()

    @property
    def nominal_capacity_kwh(self) -> float:
        return self.capacity_override_kwh or self.default_capacity_kwh
