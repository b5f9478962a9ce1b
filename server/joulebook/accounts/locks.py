from uuid import UUID

from sqlalchemy import select

from joulebook.accounts.models import User
from joulebook.database import db


def lock_user(user_id: UUID) -> None:
    """Serialize changes to one user's settings, tariffs, cars and subscription until the transaction ends."""
    db.session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
