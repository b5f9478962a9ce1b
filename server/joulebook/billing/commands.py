from datetime import timedelta
from typing import get_args

import click
from flask.cli import AppGroup
from sqlalchemy import select

from joulebook.accounts.models import User
from joulebook.auth.schemas import normalize_typed_text
from joulebook.billing.models import Plan
from joulebook.billing.subscriptions import save_subscription
from joulebook.database import db
from joulebook.services import get_now

subscription_commands = AppGroup("subscription", help="Manage subscriptions.")


@subscription_commands.command("grant")
@click.argument("email")
@click.option("--plan", type=click.Choice(get_args(Plan)), required=True)
@click.option("--days", "day_count", type=click.IntRange(1, 3660), required=True)
def grant_subscription(email: str, plan: Plan, day_count: int) -> None:
    """Add days of an active subscription to the account of EMAIL, after any time that it has left."""
    user = db.session.scalar(select(User).where(User.email == normalize_typed_text(email)))
    if user is None:
        raise click.ClickException(f"No account has email {email!r}; it is created by the first sign-in")
    start_at = max(get_now(), user.subscription.expires_at) if user.subscription else get_now()
    expires_at = start_at + timedelta(days=day_count)
    save_subscription(user, plan, "active", expires_at)
    click.echo(f"The {plan} plan is active until {expires_at:%Y-%m-%d %H:%M} UTC")
