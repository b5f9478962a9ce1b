from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Uuid, and_, column, func, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.sql.selectable import TableValuedAlias

from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.trips.models import Trip


@dataclass(frozen=True)
class RecomputeScope:
    """Each car's trips and sessions that start at or after its `since`, and before `until` when that is set."""

    cars: Mapping[UUID, Car]
    since: Mapping[UUID, datetime]
    until: datetime | None

    def build_condition(self, model: type[Trip] | type[ChargeSession]) -> ColumnElement[bool]:
        since_table = build_since_table(self.since)
        condition = and_(model.car_id == since_table.c.car_id, model.start_at >= since_table.c.since)
        return and_(condition, model.start_at < self.until) if self.until else condition


def build_since_table(since: Mapping[UUID, datetime]) -> TableValuedAlias:
    """Return a table with the columns car_id and since. Arrays keep the SQL text the same for any car count."""
    return (
        func.unnest(literal(list(since), ARRAY(Uuid)), literal(list(since.values()), ARRAY(DateTime(timezone=True))))
        .table_valued(column("car_id", Uuid), column("since", DateTime(timezone=True)))
        .render_derived()
    )
