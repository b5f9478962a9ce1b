from sqlalchemy import select

from joulebook.accounts.models import User
from joulebook.auth.codes import delete_challenge
from joulebook.auth.models import AuthSession
from joulebook.auth.service import end_sessions
from joulebook.cars.removal import remove_car
from joulebook.cars.service import list_user_cars
from joulebook.database import db
from joulebook.tesla.service import unlink_user


def delete_user_account(user: User) -> None:
    """Make the account unreachable in one transaction. erase_deleted_records then deletes its rows."""
    unlink_user(user.id)
    for car in list_user_cars(user):
        remove_car(car)
    if user.email:
        delete_challenge(user.email)
    user.email = None
    end_sessions(db.session.scalars(select(AuthSession).where(AuthSession.user_id == user.id)).all())
