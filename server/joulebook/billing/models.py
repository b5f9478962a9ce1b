from datetime import datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, UserForeignKey

Plan = Literal["monthly", "yearly"]
SubscriptionState = Literal["trial", "active", "grace", "expired"]


class Subscription(Base):
    """One row per user, never deleted before the user, which limits an account to one trial."""

    __tablename__ = "subscriptions"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    plan: Mapped[Plan]
    # The state until expires_at. From then on the subscription is expired, whatever this column holds.
    state: Mapped[SubscriptionState]
    expires_at: Mapped[datetime]
