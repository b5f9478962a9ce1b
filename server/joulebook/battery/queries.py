"""The statements behind the battery report."""

from sqlalchemy import Integer, bindparam, func, select

from joulebook.battery.models import CapacityEstimate
from joulebook.charges.models import ChargeSession

RECENT_SESSION_COUNT = 10

_IS_OF_CAR = CapacityEstimate.car_id == bindparam("car_id")
_IS_IN_PERIOD = _IS_OF_CAR & (CapacityEstimate.at >= bindparam("start_at"))
_SESSION_COLUMNS = (ChargeSession.start_soc, ChargeSession.end_soc, ChargeSession.energy_added_kwh)

SELECT_LATEST_ESTIMATE = (
    select(CapacityEstimate)
    .where(_IS_OF_CAR, CapacityEstimate.at < bindparam("before"))
    .order_by(CapacityEstimate.at.desc())
    .limit(1)
)

SELECT_SESSION_ESTIMATE = (
    select(*CapacityEstimate.__table__.columns, *_SESSION_COLUMNS)
    .join_from(CapacityEstimate, ChargeSession)
    .where(CapacityEstimate.session_id == bindparam("session_id"))
)

_RANKED = (
    select(
        *(column for column in CapacityEstimate.__table__.columns if column.name != "car_id"),
        func.row_number().over(order_by=CapacityEstimate.at.desc()).label("rank"),
    )
    .where(_IS_IN_PERIOD)
    .subquery()
)
_SAMPLE_COUNT = bindparam("sample_count", type_=Integer)
_SAMPLE_STEP = select((func.count() - 1) // _SAMPLE_COUNT + 1).where(_IS_IN_PERIOD).scalar_subquery()
# Every n-th estimate, with n chosen for sample_count, and the latest latest_count.
SELECT_SAMPLED_ESTIMATES = (
    select(_RANKED, *_SESSION_COLUMNS)
    .join_from(_RANKED, ChargeSession, ChargeSession.id == _RANKED.c.session_id)
    .where((_RANKED.c.rank <= bindparam("latest_count")) | (_RANKED.c.rank % _SAMPLE_STEP == 0))
    .order_by(_RANKED.c.at)
)

SELECT_WINDOW = select(
    CapacityEstimate.at, CapacityEstimate.is_reliable, CapacityEstimate.is_efficiency_measured
).where(_IS_IN_PERIOD)

SELECT_RECENT_SESSIONS = (
    select(ChargeSession)
    .where(ChargeSession.car_id == bindparam("car_id"), ChargeSession.status.in_(("completed", "interrupted")))
    .order_by(ChargeSession.start_at.desc())
    .limit(RECENT_SESSION_COUNT)
)
