from datetime import datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from joulebook.billing.models import Subscription
from joulebook.database import Base, UserForeignKey, UuidPrimaryKey

DistanceUnit = Literal["km", "mi"]
TemperatureUnit = Literal["C", "F"]
PressureUnit = Literal["bar", "psi"]
ConsentCategory = Literal["location", "trips", "diagnostics", "usage"]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    # Null from the deletion request until the background erasure removes the row.
    email: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    timezone: Mapped[str] = mapped_column(default="UTC")
    energy_zone: Mapped[str] = mapped_column(default="WORLD")

    distance_unit: Mapped[DistanceUnit] = mapped_column(default="km")
    temperature_unit: Mapped[TemperatureUnit] = mapped_column(default="C")
    pressure_unit: Mapped[PressureUnit] = mapped_column(default="bar")

    consent_reviewed_at: Mapped[datetime | None]
    has_location_consent: Mapped[bool] = mapped_column(default=False)
    has_trips_consent: Mapped[bool] = mapped_column(default=False)
    has_diagnostics_consent: Mapped[bool] = mapped_column(default=False)
    has_usage_consent: Mapped[bool] = mapped_column(default=False)

    home_lat: Mapped[float | None]
    home_lon: Mapped[float | None]

    quiet_start: Mapped[time | None]
    quiet_end: Mapped[time | None]
    is_alert_email_enabled: Mapped[bool] = mapped_column(default=True)
    low_soc_pct: Mapped[int] = mapped_column(default=20)
    low_tire_bar: Mapped[float] = mapped_column(default=2.6)
    disabled_alert_categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    muted_alert_types: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    subscription: Mapped[Subscription | None] = relationship(passive_deletes="all")

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)


class ErasureRequest(Base):
    """A withdrawn consent category whose data has yet to be erased."""

    __tablename__ = "erasure_requests"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    category: Mapped[ConsentCategory]
