from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base


class ScreenViewCount(Base):
    """A daily total over all consenting users. It has no user id."""

    __tablename__ = "screen_view_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    screen: Mapped[str] = mapped_column(primary_key=True)
    view_count: Mapped[int] = mapped_column(BigInteger)
