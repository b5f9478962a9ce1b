from datetime import datetime, timedelta

from joulebook.accounts.models import User
from joulebook.billing.models import Subscription, SubscriptionState

RECORDING_PERIOD_AFTER_EXPIRY = timedelta(days=30)


def get_subscription_state(subscription: Subscription, now: datetime) -> SubscriptionState:
    return subscription.state if now < subscription.expires_at else "expired"


def has_entitlement(user: User, now: datetime) -> bool:
    return user.subscription is not None and get_subscription_state(user.subscription, now) != "expired"


def is_recording_allowed(user: User, now: datetime) -> bool:
    return user.subscription is not None and now < user.subscription.expires_at + RECORDING_PERIOD_AFTER_EXPIRY
