"""An authorization's expiry and its reversal. The caller holds the account's lock and commits."""

from sqlalchemy import delete

from joulebook.database import db
from joulebook.tesla.cleanup import stop_recording
from joulebook.tesla.locks import lock_links
from joulebook.tesla.models import DUE_IMMEDIATELY, CarLink, ExpiryEmail, TeslaAccount


def expire_account(account: TeslaAccount) -> None:
    """Recording stops because, without a token, nothing shows whether the car has been sold."""
    account.is_expired = True
    links = lock_links(CarLink.account_id == account.id)
    if recording_car_ids := [link.car_id for link in links if link.car.is_recording]:
        db.session.add(ExpiryEmail(account_id=account.id, car_ids=recording_car_ids))
    for link in links:
        link.car.status = "token_expired"
        stop_recording(link, "token_expired")


def resume_account(account: TeslaAccount) -> None:
    """Have the next upkeep run configure the cars of an account that has new tokens."""
    account.is_expired = False
    account.due_at = DUE_IMMEDIATELY
    db.session.execute(delete(ExpiryEmail).where(ExpiryEmail.account_id == account.id))
    for link in lock_links(CarLink.account_id == account.id, CarLink.status == "token_expired"):
        link.status = "pending"
        link.car.status = "linked"
