"""CSV that spreadsheets open correctly: UTF-8 with a BOM, quoted text, and no formulas."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime, time
from decimal import Decimal
from itertools import islice
from typing import Any, TypeVar
from uuid import UUID

import msgspec

BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
FLOAT_PRECISION = 6
ROWS_PER_CHUNK = 250

Cell = str | int | float | Decimal | bool | datetime | time | UUID | list[Any] | dict[str, Any] | None
Item = TypeVar("Item")


def split_into_chunks(items: Iterable[Item]) -> Iterator[list[Item]]:
    iterator = iter(items)
    while chunk := list(islice(iterator, ROWS_PER_CHUNK)):
        yield chunk


def format_cell(value: Cell) -> Cell:
    if isinstance(value, float):
        return round(value, FLOAT_PRECISION)
    if isinstance(value, str):
        return f"'{value}" if value.startswith(FORMULA_PREFIXES) else value
    if isinstance(value, bool):
        return "true" if value else "false"
    if isinstance(value, datetime):
        # Spreadsheets read a time with an offset as text.
        return value.replace(tzinfo=None).isoformat(" ", "seconds")
    if isinstance(value, list | dict):
        return msgspec.json.encode(value).decode()
    return value


def format_rows(rows: Iterable[Iterable[Cell]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC).writerows(map(format_cell, row) for row in rows)
    return buffer.getvalue()


def stream_csv(header: Sequence[str], rows: Iterable[Iterable[Cell]]) -> Iterator[str]:
    yield BYTE_ORDER_MARK + format_rows([header])
    yield from map(format_rows, split_into_chunks(rows))
