from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Uuid, and_, bindparam, column, func
from sqlalchemy.dialects.postgresql import ARRAY

from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.time_ranges import END_OF_TIME
from joulebook.trips.models import Trip

# Its rows come from build_since_parameters. Statements on it can therefore be built once, which matters because
# building one takes longer than running it for a small batch.
SINCE_TABLE = (
    func.unnest(bindparam("car_ids", type_=ARRAY(Uuid)), bindparam("since_times", type_=ARRAY(DateTime(timezone=True))))
    .table_valued(column("car_id", Uuid), column("since", DateTime(timezone=True)))
    .render_derived()
)


@dataclass(frozen=True)
class RecomputeScope:
    """Each car's trips and sessions that start at or after its `since`, and before `until` when that is set."""

    cars: Mapping[UUID, Car]
    since: Mapping[UUID, datetime]
    until: datetime | None

    @property
    def parameters(self) -> dict[str, Any]:
        """The values for a statement with build_scope_condition."""
        return build_since_parameters(self.since) | {"until": self.until or END_OF_TIME}


def build_scope_condition(model: type[Trip] | type[ChargeSession]) -> ColumnElement[bool]:
    return and_(
        model.car_id == SINCE_TABLE.c.car_id, model.start_at >= SINCE_TABLE.c.since, model.start_at < bindparam("until")
    )


def build_since_parameters(since: Mapping[UUID, datetime]) -> dict[str, Any]:
    return {"car_ids": list(since), "since_times": list(since.values())}
