"""The figures that depend on tariffs, the home location or battery capacity."""

from collections.abc import Iterable, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import undefer

from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.recompute.estimates import update_capacity_estimates
from joulebook.recompute.scope import RecomputeScope, build_scope_condition
from joulebook.recompute.sessions import update_session_figures
from joulebook.recompute.trips import update_trip_figures

SELECT_SESSIONS = (
    select(ChargeSession)
    .where(build_scope_condition(ChargeSession))
    .order_by(ChargeSession.start_at)
    .options(undefer(ChargeSession.encoded_curves))
    .execution_options(populate_existing=True)
)


def update_derived_figures(
    cars: Iterable[Car], changed_since: Mapping[UUID, datetime], until: datetime | None = None
) -> None:
    """Update each car's trips and sessions that start at or after its changed_since, and before until.

    A figure depends only on rows that start earlier, so the result is the same in any batching.
    The caller loads the cars and their users under the cars' locks, and commits.
    """
    if not changed_since:
        return
    scope = RecomputeScope({car.id: car for car in cars if car.id in changed_since}, changed_since, until)
    sessions = db.session.scalars(SELECT_SESSIONS, scope.parameters).all()

    capacities = update_capacity_estimates(scope, sessions)
    update_session_figures(scope, sessions, capacities)
    update_trip_figures(scope, capacities)
