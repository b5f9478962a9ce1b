"""Transaction-scoped locks. Take them in this order: user, account, VIN. Hold none during a request to Tesla."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from joulebook.database import db
from joulebook.tesla.models import CarLink, TeslaAccount


def lock_account(account_id: UUID) -> TeslaAccount | None:
    return db.session.get(TeslaAccount, account_id, with_for_update={"key_share": True}, populate_existing=True)


def lock_vins(vins: Iterable[str]) -> None:
    """Serialize changes to each VIN's link, whether or not it has a row yet."""
    for vin in sorted(vins):
        db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"vin:{vin}", 0))))


def lock_links(*conditions: ColumnElement[bool]) -> list[CarLink]:
    """Return the links that still meet the conditions once their VINs are locked."""
    lock_vins(db.session.scalars(select(CarLink.vin).where(*conditions)).all())
    links = list(db.session.scalars(select(CarLink).where(*conditions).execution_options(populate_existing=True)))
    for link in links:
        db.session.refresh(link.car)
    return links
