"""What storing trips and storing sessions have in common."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, Row, delete, select, true
from sqlalchemy.orm import QueryableAttribute

from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.logbook.drafts import SeriesTail
from joulebook.logbook.matching import Span
from joulebook.logbook.series import SeriesRow, decompress_rows
from joulebook.logbook.signals import UnixTime
from joulebook.recompute.scope import SINCE_TABLE, build_since_parameters
from joulebook.trips.models import Trip

LogbookModel = type[Trip] | type[ChargeSession]
StoredRow = Row[*tuple[Any, ...]]


def build_lock_statement(model: LogbookModel, *columns: QueryableAttribute[Any]) -> Executable:
    """Return a statement for lock_rows_since."""
    # LATERAL makes this one index lookup per car, whatever the planner's statistics.
    rows = (
        select(model.id, model.car_id, model.start_at, model.end_at, *columns)
        .where(model.car_id == SINCE_TABLE.c.car_id, model.start_at >= SINCE_TABLE.c.since)
        .order_by(model.start_at)
        .with_for_update(key_share=True)
        .correlate(SINCE_TABLE)
        .lateral()
    )
    return select(rows).select_from(SINCE_TABLE).join(rows, true())


def lock_rows_since(statement: Executable, since_by_car: Mapping[UUID, datetime]) -> defaultdict[UUID, list[StoredRow]]:
    """Return each car's rows that start at or after its time, locked against the user's edits."""
    rows_by_car: defaultdict[UUID, list[StoredRow]] = defaultdict(list)
    for row in db.session.execute(statement, build_since_parameters(since_by_car)):
        rows_by_car[row.car_id].append(row)
    return rows_by_car


def build_row_spans(rows: Sequence[StoredRow], open_end_at: UnixTime) -> list[Span]:
    return [Span(row.start_at.timestamp(), row.end_at.timestamp() if row.end_at else open_end_at) for row in rows]


def join_series(encoded_parts: Sequence[bytes | None], tail: SeriesTail) -> list[SeriesRow]:
    """Return the stored rows before tail.first_index, followed by those of tail."""
    stored_rows = [row for part in encoded_parts for row in decompress_rows(part)] if tail.first_index else []
    return stored_rows[: tail.first_index] + tail.rows


def delete_rows(model: LogbookModel, row_ids: Collection[UUID]) -> None:
    if row_ids:
        db.session.execute(delete(model).where(model.id.in_(row_ids)))


def round_optional(value: float | None, decimals: int) -> float | None:
    return None if value is None else round(value, decimals)
