from typing import Any, Literal

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, UserForeignKey, UuidPrimaryKey

TariffKind = Literal["home", "fast"]


class Tariff(Base):
    """A user's current tariff of one kind, or a replaced one that still prices the sessions locked to it."""

    __tablename__ = "tariffs"
    __table_args__ = (Index("uq_tariffs_current", "user_id", "kind", unique=True, postgresql_where=text("is_current")),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    kind: Mapped[TariffKind]
    currency: Mapped[str]
    # A list of TariffSeason, as the API serializes it.
    seasons: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    is_current: Mapped[bool] = mapped_column(default=True)
    # Set on replacement, so that a later time zone change does not reprice locked sessions.
    locked_timezone: Mapped[str | None]
