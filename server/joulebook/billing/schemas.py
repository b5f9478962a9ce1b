from pydantic import Field

from joulebook.api.schemas import ApiModel, Money, RequestBody, Timestamp
from joulebook.billing.models import Plan, SubscriptionState


class SubscriptionResponse(ApiModel):
    plan: Plan
    state: SubscriptionState
    expires_at: Timestamp
    recording_ends_at: Timestamp = Field(description="When recording stops unless the subscription is renewed")


class PlanOffer(ApiModel):
    plan: Plan
    price: Money
    currency: str


class Entitlement(ApiModel):
    is_entitled: bool
    subscription: SubscriptionResponse | None = Field(description="Null while the trial is unused")
    trial_day_count: int
    are_purchases_available: bool
    offers: list[PlanOffer]
    terms_url: str | None
    privacy_url: str | None


class TrialRequest(RequestBody):
    plan: Plan


class PurchaseRequest(RequestBody):
    receipt: str = Field(min_length=1, max_length=16_000)
