"""Accepts the unsigned receipts of the app's fake store: JSON with plan, state and expires_at."""

from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from joulebook.billing.verifier import VerifiedPurchase

RECEIPT_ADAPTER = TypeAdapter(VerifiedPurchase)


class FakePurchaseVerifier:
    def verify_receipt(self, user_id: UUID, receipt: str) -> VerifiedPurchase | None:
        try:
            return RECEIPT_ADAPTER.validate_json(receipt)
        except ValidationError:
            return None
