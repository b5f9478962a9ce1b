from celery import shared_task
from sqlalchemy import delete, select

from joulebook.accounts.models import ErasureRequest, User
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.recompute.models import RecomputeRequest
from joulebook.recompute.requests import request_recompute
from joulebook.telemetry.erasure import erase_consent_category
from joulebook.telemetry.models import CarLogbook


@shared_task
def erase_deleted_records() -> None:
    """Delete removed cars and deleted users. Foreign keys cascade to all their rows."""
    for car_id in db.session.scalars(select(Car.id).where(Car.status == "removed")).all():
        # Lock in the order of a recompute and of the processor. The cascade alone would deadlock with either.
        db.session.execute(delete(RecomputeRequest).filter_by(car_id=car_id))
        db.session.execute(select(CarLogbook.car_id).filter_by(car_id=car_id).with_for_update())
        db.session.execute(delete(Car).where(Car.id == car_id))
        db.session.commit()
    db.session.execute(delete(User).where(User.email.is_(None)))
    db.session.commit()


@shared_task
def erase_withdrawn_data() -> None:
    statement = select(ErasureRequest).limit(1).with_for_update(skip_locked=True)
    while erasure := db.session.scalar(statement):
        erase_consent_category(erasure.user_id, erasure.category)
        # The recompute ends with a live event, on which the user's devices drop their copies.
        request_recompute(erasure.user_id)
        db.session.delete(erasure)
        db.session.commit()
