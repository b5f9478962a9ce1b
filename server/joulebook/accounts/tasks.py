from celery import shared_task
from sqlalchemy import delete, select

from joulebook.accounts.models import User
from joulebook.cars.models import Car
from joulebook.database import db


@shared_task
def erase_deleted_records() -> None:
    """Delete removed cars and deleted users. Foreign keys cascade to all their rows."""
    for car_id in db.session.scalars(select(Car.id).where(Car.status == "removed")).all():
        db.session.execute(delete(Car).where(Car.id == car_id))
        db.session.commit()
    db.session.execute(delete(User).where(User.email.is_(None)))
    db.session.commit()
