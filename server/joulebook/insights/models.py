from datetime import date

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base


class EnergyMix(Base):
    """A month's imported generation mix, which takes precedence over the zone's yearly average."""

    __tablename__ = "energy_mixes"

    zone: Mapped[str] = mapped_column(primary_key=True)
    first_day: Mapped[date] = mapped_column(primary_key=True)
    source_shares: Mapped[dict[str, float]] = mapped_column(JSONB)
    credit: Mapped[str | None]
