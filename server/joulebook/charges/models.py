from datetime import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey, UuidPrimaryKey

ChargeStatus = Literal["active", "completed", "interrupted", "no_power"]
LocationType = Literal["home", "fast", "other"]


class ChargeSession(Base):
    __tablename__ = "charge_sessions"
    __table_args__ = (Index(None, "car_id", "start_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[CarForeignKey]

    # Measured by the telemetry processor.
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    status: Mapped[ChargeStatus]
    is_dc: Mapped[bool] = mapped_column(default=False)
    is_unrecorded: Mapped[bool] = mapped_column(default=False)
    has_gaps: Mapped[bool] = mapped_column(default=False)
    energy_added_kwh: Mapped[float | None]
    battery_energy_kwh: Mapped[float | None]
    energy_estimated: Mapped[bool] = mapped_column(default=False)
    start_soc: Mapped[float | None]
    end_soc: Mapped[float | None]
    charge_limit_soc: Mapped[float | None]
    max_kw: Mapped[float | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    label: Mapped[str | None]
    located_at_home: Mapped[bool | None]
    encoded_curves: Mapped[bytes | None] = mapped_column(deferred=True)

    # Derived from the home location, tariffs and capacity estimates.
    location_type: Mapped[LocationType] = mapped_column(default="other", server_default="other")
    cost_amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    eta_at: Mapped[datetime | None]
