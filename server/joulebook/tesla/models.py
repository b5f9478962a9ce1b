from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, Uuid, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from joulebook.cars.models import Car
from joulebook.database import Base, CarForeignKey, UserForeignKey, UuidPrimaryKey
from joulebook.services import get_now
from joulebook.tesla.settings import Region

# Sorts before every scheduled run, so a user's request does not wait behind the periodic ones.
DUE_IMMEDIATELY = datetime(2000, 1, 1, tzinfo=UTC)

LinkStatus = Literal[
    "pending",
    "active",
    "key_missing",
    "key_limit_reached",
    "streaming_disabled",
    "unsupported_firmware",
    "unsupported_hardware",
    "max_configs",
    "rejected",
    "not_in_account",
    "subscription_lapsed",
    "token_expired",
]


class TeslaAccount(Base):
    """One user's authorization for one Tesla account."""

    __tablename__ = "tesla_accounts"
    __table_args__ = (UniqueConstraint("user_id", "subject"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey]
    subject: Mapped[str] = mapped_column(index=True)
    region: Mapped[Region]
    authorized_at: Mapped[datetime]
    has_location_scope: Mapped[bool]
    encrypted_access_token: Mapped[bytes]
    encrypted_refresh_token: Mapped[bytes]
    access_token_expires_at: Mapped[datetime]
    is_expired: Mapped[bool] = mapped_column(default=False)
    due_at: Mapped[datetime] = mapped_column(index=True)


class CarLink(Base):
    """The claim of one car on a VIN. A car whose VIN another user took over has no link."""

    __tablename__ = "car_links"

    car_id: Mapped[CarForeignKey] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey("tesla_accounts.id", ondelete="CASCADE"), index=True)
    vin: Mapped[str] = mapped_column(unique=True)
    status: Mapped[LinkStatus] = mapped_column(default="pending")
    config_digest: Mapped[str | None]
    config_expires_at: Mapped[datetime | None]

    car: Mapped[Car] = relationship()
    account: Mapped[TeslaAccount] = relationship()


class TeslaCleanup(Base):
    """A configuration removal (vin) or a revocation (token) that Tesla has yet to answer. It outlives the user."""

    __tablename__ = "tesla_cleanups"

    id: Mapped[UuidPrimaryKey]
    region: Mapped[Region]
    vin: Mapped[str | None]
    subject: Mapped[str | None]
    encrypted_refresh_token: Mapped[bytes | None]
    due_at: Mapped[datetime] = mapped_column(default=DUE_IMMEDIATELY, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now, server_default=func.now())


class ExpiryEmail(Base):
    """An email about one expiry of an authorization that the SMTP server has yet to accept."""

    __tablename__ = "tesla_expiry_emails"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[UUID] = mapped_column(ForeignKey("tesla_accounts.id", ondelete="CASCADE"), index=True)
    # The cars whose recording the expiry stopped.
    car_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    due_at: Mapped[datetime] = mapped_column(default=DUE_IMMEDIATELY)
