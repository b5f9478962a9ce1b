"""Parses an operator's CSV file of monthly generation mixes."""

import csv
import re
from collections.abc import Mapping
from datetime import date
from io import StringIO

from joulebook.insights.energy_mix import GenerationMix, GenerationSource, load_yearly_mixes

COLUMNS = ("month", "zone", *GenerationSource)
DELIMITERS = ",;\t"
SHARE_TOTAL_TOLERANCE_PCT = 2
MONTH_PATTERN = re.compile(r"(20\d\d)[-/](0?[1-9]|1[0-2])(?:[-/]0?1)?")
SHARE_PATTERN = re.compile(r"([0-9]{0,3}[.,]?[0-9]+(?:[eE][+-]?[0-9]{1,2})?)\s*%?")


class EnergyMixFileError(ValueError):
    """The message has one line for each invalid row."""


def parse_energy_mix_csv(text: str, credit: str | None) -> list[GenerationMix]:
    rows = _read_rows(text)
    if not rows:
        raise EnergyMixFileError("the file is empty")
    (header_line_number, header), *data_rows = rows
    columns = [name.lower() for name in header]
    if invalid_columns := [name for name in COLUMNS if columns.count(name) != 1]:
        raise EnergyMixFileError(
            f"line {header_line_number}: the header must name each of these columns once: {', '.join(invalid_columns)}"
        )
    if not data_rows:
        raise EnergyMixFileError("the file has a header but no rows")

    mixes: dict[tuple[str, date], GenerationMix] = {}
    errors: list[str] = []
    for line_number, cells in data_rows:
        try:
            if len(cells) != len(columns):
                raise ValueError(f"expected {len(columns)} fields, got {len(cells)}")
            mix = _parse_row(dict(zip(columns, cells, strict=True)), credit)
            if mixes.setdefault((mix.zone, mix.first_day), mix) != mix:
                raise ValueError(f"an earlier row has different shares for {mix.zone} in {mix.first_day:%Y-%m}")
        except ValueError as error:
            errors.append(f"line {line_number}: {error}")
    if errors:
        raise EnergyMixFileError("\n".join(errors))
    return list(mixes.values())


def _read_rows(text: str) -> list[tuple[int, list[str]]]:
    """Return the line number and stripped cells of each non-blank row."""
    # Only the header is free of decimal commas, so it alone decides the delimiter.
    header_line = text.lstrip().partition("\n")[0]
    reader = csv.reader(StringIO(text), delimiter=max(DELIMITERS, key=header_line.count), skipinitialspace=True)
    try:
        return [(reader.line_num, [cell.strip() for cell in cells]) for cells in reader if "".join(cells).strip()]
    except csv.Error as error:
        raise EnergyMixFileError(f"line {reader.line_num}: {error}") from error


def _parse_row(row: Mapping[str, str], credit: str | None) -> GenerationMix:
    month_match = MONTH_PATTERN.fullmatch(row["month"])
    if month_match is None:
        raise ValueError(f"month must be YYYY-MM, got {row['month']!r}")
    zone = row["zone"].upper()
    if zone not in load_yearly_mixes():
        raise ValueError(f"zone must be a supported country code such as DE, or WORLD, got {row['zone']!r}")
    shares = {source: _parse_share(source, row[source]) for source in GenerationSource}
    if abs(sum(shares.values()) - 100) > SHARE_TOTAL_TOLERANCE_PCT:
        raise ValueError(f"shares must add up to 100, got {sum(shares.values()):g}")
    first_day = date(int(month_match[1]), int(month_match[2]), 1)
    return GenerationMix(zone, first_day, is_yearly_average=False, source_shares=shares, credit=credit)


def _parse_share(source: GenerationSource, text: str) -> float:
    match = SHARE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"{source} must be a percentage from 0 to 100, got {text!r}")
    return float(match[1].replace(",", "."))
