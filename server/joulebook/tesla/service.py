"""What other packages call. These functions run in the caller's transaction and send no request to Tesla."""

from uuid import UUID

from sqlalchemy import select, update

from joulebook.accounts.locks import lock_user
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.tesla.cleanup import delete_account, delete_link, has_links
from joulebook.tesla.locks import lock_account, lock_links
from joulebook.tesla.models import DUE_IMMEDIATELY, CarLink, TeslaAccount


def request_telemetry_sync(user_id: UUID) -> None:
    """Have the next upkeep run apply the user's current consent and subscription to each car."""
    db.session.execute(update(TeslaAccount).where(TeslaAccount.user_id == user_id).values(due_at=DUE_IMMEDIATELY))


def unlink_user(user_id: UUID) -> None:
    """Delete the user's links and tokens, and queue each configuration's removal and each token's revocation."""
    lock_user(user_id)
    for account_id in db.session.scalars(select(TeslaAccount.id).where(TeslaAccount.user_id == user_id)).all():
        if account := lock_account(account_id):
            delete_account(account)


def unlink_car(car: Car) -> None:
    """Delete the car's link, and with its Tesla account's last car the tokens too."""
    lock_user(car.user_id)
    account_id = db.session.scalar(select(CarLink.account_id).where(CarLink.car_id == car.id))
    if account_id is None or (account := lock_account(account_id)) is None:
        return
    for link in lock_links(CarLink.car_id == car.id):
        delete_link(link)
    if not has_links(account):
        delete_account(account)
