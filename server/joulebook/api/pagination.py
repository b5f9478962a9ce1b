"""Keyset pagination, newest row first."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from joulebook.api.errors import ApiError
from joulebook.api.schemas import QueryParameters
from joulebook.database import db

MAX_PAGE_SIZE = 100
CURSOR_TIME_FORMAT = "%Y%m%dT%H%M%S%f"

Row = TypeVar("Row")


class PageQuery(QueryParameters):
    cursor: str | None = Field(default=None, max_length=64, description="The nextCursor of the previous page")
    limit: int = Field(default=30, ge=1, le=MAX_PAGE_SIZE)


@dataclass(frozen=True)
class Page(Generic[Row]):
    rows: Sequence[Row]
    next_cursor: str | None


def fetch_page(
    statement: Select[Row],
    query: PageQuery,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> Page[Row]:
    if query.cursor:
        cursor_time, cursor_id = decode_cursor(query.cursor)
        statement = statement.where(tuple_(time_column, id_column) < (cursor_time, cursor_id))
    rows = db.session.scalars(statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)).all()
    if len(rows) <= query.limit:
        return Page(rows, None)
    last_row = rows[query.limit - 1]
    next_cursor = encode_cursor(getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return Page(rows[: query.limit], next_cursor)


def iterate_rows(
    statement: Select[Row], time_column: InstrumentedAttribute[datetime], id_column: InstrumentedAttribute[UUID]
) -> Iterator[Row]:
    """Yield all rows with one page in memory, and with no transaction open while a slow client downloads."""
    query = PageQuery(limit=MAX_PAGE_SIZE)
    while True:
        page = fetch_page(statement, query, time_column, id_column)
        db.session.commit()
        yield from page.rows
        if page.next_cursor is None:
            return
        query.cursor = page.next_cursor


def encode_cursor(row_time: datetime, row_id: UUID) -> str:
    return f"{row_time.astimezone(UTC):{CURSOR_TIME_FORMAT}}_{row_id.hex}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    time_text, _, id_text = cursor.partition("_")
    try:
        return datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), UUID(id_text)
    except ValueError:
        raise ApiError(422, "invalid_request", "cursor must be a nextCursor value", field="cursor") from None
