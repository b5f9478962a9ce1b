"""Statements on many rows whose SQL text, and whose parameter count, do not depend on the number of rows.

The rows travel as one JSON parameter, which takes a fraction of the CPU time of executemany. They are dictionaries
with the same column names. Loaded ORM objects are not updated.
"""

from collections.abc import Collection, Mapping, Sequence
from functools import cache
from typing import Any

import msgspec
from sqlalchemy import ColumnElement, Executable, Text, any_, bindparam, cast, column, func, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY, JSON, insert
from sqlalchemy.orm import QueryableAttribute
from sqlalchemy.sql.selectable import TableValuedAlias

from joulebook.database import Base, db

Rows = Sequence[Mapping[str, Any]]


def is_any_of(attribute: QueryableAttribute[Any], values: Collection[Any]) -> ColumnElement[bool]:
    return attribute == any_(literal(list(values), ARRAY(attribute.type)))


def is_in_parameter(attribute: QueryableAttribute[Any], name: str) -> ColumnElement[bool]:
    """The form of is_any_of for a statement that is built once. The parameter called name is a list."""
    return attribute == any_(bindparam(name, type_=ARRAY(attribute.type)))


def insert_rows(model: type[Base], rows: Rows) -> None:
    if rows:
        _execute_with_rows(_build_insert(model, tuple(rows[0]), is_upsert=False), rows)


def upsert_rows(model: type[Base], rows: Rows) -> None:
    """Insert rows, or update those whose primary key exists."""
    if rows:
        _execute_with_rows(_build_insert(model, tuple(rows[0]), is_upsert=True), rows)


def update_rows(model: type[Base], rows: Rows) -> None:
    """Update by primary key."""
    if rows:
        _execute_with_rows(_build_update(model, tuple(rows[0])), rows)


def _execute_with_rows(statement: Executable, rows: Rows) -> None:
    # PostgreSQL reads bytea from JSON in its hex format.
    json_rows = [
        {name: f"\\x{value.hex()}" if isinstance(value, bytes) else value for name, value in row.items()}
        for row in rows
    ]
    db.session.connection().execute(statement, {"rows": msgspec.json.encode(json_rows).decode()})


@cache
def _build_insert(model: type[Base], names: tuple[str, ...], is_upsert: bool) -> Executable:
    statement = insert(model).from_select(names, select(_build_source(model, names)))
    if not is_upsert:
        return statement
    key_names = _get_key_names(model)
    updated_columns = {name: statement.excluded[name] for name in names if name not in key_names}
    return statement.on_conflict_do_update(index_elements=key_names, set_=updated_columns)


@cache
def _build_update(model: type[Base], names: tuple[str, ...]) -> Executable:
    source, key_names = _build_source(model, names), _get_key_names(model)
    return (
        update(model)
        .where(*(model.__table__.c[name] == source.c[name] for name in key_names))
        .values({name: source.c[name] for name in names if name not in key_names})
    )


def _build_source(model: type[Base], names: tuple[str, ...]) -> TableValuedAlias:
    columns = [column(name, model.__table__.c[name].type) for name in names]
    rows = func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
    return rows.table_valued(*columns).render_derived(with_types=True)


def _get_key_names(model: type[Base]) -> list[str]:
    return [key_column.name for key_column in model.__table__.primary_key]
