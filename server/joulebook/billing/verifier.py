from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol
from uuid import UUID

from joulebook.billing.models import Plan


@dataclass(frozen=True)
class VerifiedPurchase:
    plan: Plan
    state: Literal["active", "grace"]
    expires_at: datetime


class PurchaseVerifier(Protocol):
    def verify_receipt(self, user_id: UUID, receipt: str) -> VerifiedPurchase | None:
        """Return None unless the store confirms that receipt is a purchase made for user_id."""
