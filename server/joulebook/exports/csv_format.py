"""CSV that spreadsheets open correctly: UTF-8 with a BOM, quoted text, and no formulas."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from decimal import Decimal

BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
FLOAT_PRECISION = 6

Cell = str | int | float | Decimal | bool | datetime | None


def format_cell(value: Cell) -> Cell:
    if isinstance(value, str):
        return f"'{value}" if value.startswith(FORMULA_PREFIXES) else value
    if isinstance(value, bool):
        return str(value).lower()
    if isinstance(value, float):
        return round(value, FLOAT_PRECISION)
    if isinstance(value, datetime):
        return f"{value:%Y-%m-%d %H:%M:%S}"
    return value


def format_row(row: Iterable[Cell]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC).writerow(map(format_cell, row))
    return buffer.getvalue()


def stream_csv(header: Sequence[str], rows: Iterable[Iterable[Cell]]) -> Iterator[str]:
    yield BYTE_ORDER_MARK + format_row(header)
    yield from map(format_row, rows)
