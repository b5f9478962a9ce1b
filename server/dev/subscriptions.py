"""Lets the app's fake store end the caller's subscription, which no receipt can do."""

from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.api.errors import ApiError
from joulebook.auth.sessions import get_current_user
from joulebook.billing.subscriptions import save_subscription
from joulebook.services import get_now

blueprint = create_signed_in_blueprint("dev_subscriptions")


@blueprint.post("/dev/subscription/expiry", responses={204: None})
def expire_subscription() -> None:
    user = get_current_user()
    if user.subscription is None:
        raise ApiError(409, "no_subscription", "The account has no subscription to expire")
    save_subscription(user, user.subscription.plan, user.subscription.state, get_now())
