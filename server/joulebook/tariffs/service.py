from collections.abc import Sequence

from sqlalchemy import delete, exists, select, update

from joulebook.accounts.locks import lock_user
from joulebook.accounts.models import User
from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.recompute.requests import request_recompute
from joulebook.tariffs.models import Tariff
from joulebook.tariffs.schemas import TariffDefinition, TariffLimits, TariffList, TariffsUpdate
from joulebook.tariffs.validation import validate_coverage
from joulebook.telemetry.scheduling import lock_logbooks


def build_tariff_list(user: User) -> TariffList:
    tariffs = [TariffDefinition.model_validate(tariff) for tariff in _list_current_tariffs(user)]
    return TariffList(tariffs=tariffs, limits=TariffLimits())


def replace_tariffs(user: User, tariffs_update: TariffsUpdate) -> None:
    for index, definition in enumerate(tariffs_update.tariffs):
        validate_coverage(definition, f"tariffs.{index}")

    lock_user(user.id)
    if tariffs_update.keep_past_costs:
        _lock_past_costs(user)
    _retire_current_tariffs(user)
    db.session.add_all(
        Tariff(user_id=user.id, **definition.model_dump(mode="json")) for definition in tariffs_update.tariffs
    )
    request_recompute(user.id)
    db.session.commit()


def _list_current_tariffs(user: User) -> Sequence[Tariff]:
    statement = select(Tariff).where(Tariff.user_id == user.id, Tariff.is_current).order_by(Tariff.kind.desc())
    return db.session.scalars(statement).all()


def _lock_past_costs(user: User) -> None:
    car_ids = db.session.scalars(select(Car.id).where(Car.user_id == user.id)).all()
    lock_logbooks(car_ids)
    for tariff in _list_current_tariffs(user):
        db.session.execute(
            update(ChargeSession)
            .where(
                ChargeSession.car_id.in_(car_ids),
                ChargeSession.location_type == tariff.kind,
                ChargeSession.status != "active",
                ~ChargeSession.is_unrecorded,
                ChargeSession.locked_tariff_id.is_(None),
            )
            .values(locked_tariff_id=tariff.id)
            .execution_options(synchronize_session=False)
        )


def _retire_current_tariffs(user: User) -> None:
    """Delete the tariffs that no session is locked to, and mark the others as replaced."""
    is_referenced = exists().where(ChargeSession.locked_tariff_id == Tariff.id)
    db.session.execute(delete(Tariff).where(Tariff.user_id == user.id, ~is_referenced))
    db.session.execute(
        update(Tariff)
        .where(Tariff.user_id == user.id, Tariff.is_current)
        .values(is_current=False, locked_timezone=user.timezone)
    )
