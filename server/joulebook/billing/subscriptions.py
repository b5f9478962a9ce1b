"""Reads and changes a user's subscription."""

from datetime import datetime, timedelta

from joulebook.accounts.locks import lock_user
from joulebook.accounts.models import User
from joulebook.api.errors import ApiError
from joulebook.billing.models import Plan, Subscription, SubscriptionState
from joulebook.billing.schemas import Entitlement, PlanOffer, SubscriptionResponse
from joulebook.billing.service import RECORDING_PERIOD_AFTER_EXPIRY, get_subscription_state, has_entitlement
from joulebook.database import db
from joulebook.services import get_now, get_services, get_settings
from joulebook.tesla.service import request_telemetry_sync

TRIAL_DURATION = timedelta(days=7)


def build_entitlement(user: User) -> Entitlement:
    settings = get_settings()
    now = get_now()
    return Entitlement(
        is_entitled=has_entitlement(user, now),
        subscription=build_subscription_response(user.subscription, now) if user.subscription else None,
        trial_day_count=TRIAL_DURATION.days,
        are_purchases_available=get_services().purchase_verifier is not None,
        offers=[
            PlanOffer(plan="yearly", price=settings.yearly_price, currency=settings.price_currency),
            PlanOffer(plan="monthly", price=settings.monthly_price, currency=settings.price_currency),
        ],
        terms_url=str(settings.terms_url) if settings.terms_url else None,
        privacy_url=str(settings.privacy_url) if settings.privacy_url else None,
    )


def build_subscription_response(subscription: Subscription, now: datetime) -> SubscriptionResponse:
    return SubscriptionResponse(
        plan=subscription.plan,
        state=get_subscription_state(subscription, now),
        expires_at=subscription.expires_at,
        recording_ends_at=subscription.expires_at + RECORDING_PERIOD_AFTER_EXPIRY,
    )


def start_trial(user: User, plan: Plan) -> None:
    """Start the account's only trial. A repeated request during that trial changes nothing."""
    lock_user(user.id)
    db.session.refresh(user, ["subscription"])
    if user.subscription is None:
        save_subscription(user, plan, "trial", get_now() + TRIAL_DURATION)
    elif get_subscription_state(user.subscription, get_now()) != "trial":
        raise ApiError(409, "trial_used", "The account has already had a trial or a subscription")


def apply_receipt(user: User, receipt: str) -> None:
    verifier = get_services().purchase_verifier
    if verifier is None:
        raise ApiError(409, "purchases_unavailable", "The server has no PurchaseVerifier")
    purchase = verifier.verify_receipt(user.id, receipt)
    if purchase is None:
        raise ApiError(422, "receipt_invalid", "The store did not confirm the receipt", field="receipt")
    # Restoring an old receipt must not shorten a trial or a later subscription.
    if user.subscription is None or purchase.expires_at >= user.subscription.expires_at:
        save_subscription(user, purchase.plan, purchase.state, purchase.expires_at)


def save_subscription(user: User, plan: Plan, state: SubscriptionState, expires_at: datetime) -> None:
    user.subscription = db.session.merge(Subscription(user_id=user.id, plan=plan, state=state, expires_at=expires_at))
    request_telemetry_sync(user.id)
    db.session.commit()
