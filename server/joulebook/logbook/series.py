"""The time series of trips and charge sessions: their integer rows, and the objects that readers get."""

import zlib
from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Sequence
from datetime import UTC, datetime, timedelta
from itertools import accumulate, compress, islice
from operator import itemgetter, sub
from typing import Literal, NamedTuple

import msgspec

from joulebook.logbook.geo import Position
from joulebook.logbook.signals import UnixTime

SeriesRow = tuple[int, ...]
EnergySource = Literal["ac_counter", "dc_counter", "power_integral"]

TIME_SCALE = 1000
COORDINATE_SCALE = 100_000
SPEED_SCALE = 10
SOC_SCALE = 100
POWER_SCALE = 100
ENERGY_SCALE = 1000
UNKNOWN = -1
ENERGY_COLUMNS: dict[EnergySource, int] = {"ac_counter": 3, "dc_counter": 4, "power_integral": 5}
IS_FLOWING_COLUMN = 6


class TripPoint(msgspec.Struct, frozen=True, gc=False):
    at: datetime
    lat: float
    lon: float
    speed_kmh: float | None
    soc_pct: float | None
    is_after_gap: bool
    """True when data is missing between the previous point and this one."""


class ChargeSample(msgspec.Struct, frozen=True, gc=False):
    at: datetime
    power_kw: float | None
    soc_pct: float | None
    is_after_gap: bool
    """True when data is missing between the previous sample and this one."""


class EnergyInterval(NamedTuple):
    """Billed energy, spread evenly from start_at to end_at. The two can be equal."""

    start_at: datetime
    end_at: datetime
    energy_kwh: float


def build_point_row(
    at: UnixTime, position: Position, speed_kmh: float | None, soc_pct: float | None, is_after_gap: bool
) -> SeriesRow:
    return (
        round(at * TIME_SCALE),
        round(position.lat * COORDINATE_SCALE),
        round(position.lon * COORDINATE_SCALE),
        _quantize(speed_kmh, SPEED_SCALE),
        _quantize(soc_pct, SOC_SCALE),
        int(is_after_gap),
    )


def parse_points(rows: Sequence[SeriesRow]) -> list[TripPoint]:
    return [
        TripPoint(
            _parse_time(at),
            lat / COORDINATE_SCALE,
            lon / COORDINATE_SCALE,
            _dequantize(speed, SPEED_SCALE),
            _dequantize(soc, SOC_SCALE),
            bool(is_after_gap),
        )
        for at, lat, lon, speed, soc, is_after_gap in rows
    ]


def decode_outline(data: bytes | None) -> Iterator[tuple[float, float, bool]]:
    """Yield only (lat, lon, is_after_gap) of compressed points, which skips half of their columns."""
    if columns := _decompress_columns(data):
        for lat, lon, is_after_gap in zip(columns[1], columns[2], columns[-1], strict=True):
            yield lat / COORDINATE_SCALE, lon / COORDINATE_SCALE, bool(is_after_gap)


def build_sample_row(
    at: UnixTime,
    power_kw: float | None,
    soc_pct: float | None,
    energies_kwh: tuple[float, float, float],
    is_flowing: bool,
    is_after_gap: bool,
) -> SeriesRow:
    """energies_kwh are the session's totals so far, in the order of ENERGY_COLUMNS."""
    energies = [round(energy_kwh * ENERGY_SCALE) for energy_kwh in energies_kwh]
    power, soc = _quantize(power_kw, POWER_SCALE), _quantize(soc_pct, SOC_SCALE)
    return (round(at * TIME_SCALE), power, soc, *energies, int(is_flowing), int(is_after_gap))


def parse_samples(rows: Sequence[SeriesRow]) -> list[ChargeSample]:
    """Of several rows with one time, the last has the final values."""
    gap_times = {row[0] for row in rows if row[-1]}
    return [
        ChargeSample(_parse_time(at), _dequantize(power, POWER_SCALE), _dequantize(soc, SOC_SCALE), at in gap_times)
        for at, power, soc, *_ in {row[0]: row for row in rows}.values()
    ]


def parse_energy_intervals(rows: Sequence[SeriesRow], source: EnergySource) -> list[EnergyInterval]:
    """Spread each increase of source evenly over the time in which power flowed since the previous increase."""
    column = ENERGY_COLUMNS[source]
    intervals: list[EnergyInterval] = []
    flow_spans: list[tuple[int, int]] = []
    spread_energy = 0
    for previous_row, row in zip([*rows[:1], *rows], rows, strict=False):
        if previous_row[IS_FLOWING_COLUMN] and row[0] > previous_row[0]:
            is_contiguous = bool(flow_spans) and flow_spans[-1][1] == previous_row[0]
            flow_spans.append((flow_spans.pop()[0] if is_contiguous else previous_row[0], row[0]))
        if row[column] > spread_energy:
            energy_kwh = (row[column] - spread_energy) / ENERGY_SCALE
            if not previous_row[IS_FLOWING_COLUMN] and row[0] > previous_row[0]:
                # Power resumed at an unknown time during the pause.
                flow_spans.append((previous_row[0], row[0]))
            if flow_spans or not intervals:
                intervals += _spread_energy(energy_kwh, flow_spans or [(row[0], row[0])])
            else:
                intervals[-1] = intervals[-1]._replace(energy_kwh=intervals[-1].energy_kwh + energy_kwh)
            flow_spans, spread_energy = [], row[column]
    return intervals


def _spread_energy(energy_kwh: float, spans: list[tuple[int, int]]) -> list[EnergyInterval]:
    duration = sum(end - start for start, end in spans)
    return [
        EnergyInterval(_parse_time(start), _parse_time(end), energy_kwh * ((end - start) / duration if duration else 1))
        for start, end in spans
    ]


def drop_inner_rows(
    rows: Sequence[SeriesRow], source: EnergySource, start_at: datetime, end_at: datetime
) -> Sequence[SeriesRow]:
    """Merge the energy intervals that lie well inside start_at..end_at, by dropping their rows.

    The energies are running totals, so the remaining rows put the same energy before, inside and after that range.
    """
    column = ENERGY_COLUMNS[source]

    def is_interval_end(index: int) -> bool:
        return rows[index][0] > rows[index - 1][0] and rows[index][column] > rows[index - 1][column]

    inner_indexes = range(
        max(1, bisect_right(rows, start_at.timestamp() * TIME_SCALE, key=itemgetter(0))),
        bisect_left(rows, end_at.timestamp() * TIME_SCALE, key=itemgetter(0)),
    )
    # The first interval that ends inside the range can start before it. The second cannot.
    first_ends = list(islice(filter(is_interval_end, inner_indexes), 3))
    if len(first_ends) < 3:
        return rows
    last_end = next(filter(is_interval_end, reversed(inner_indexes)))
    return [*rows[: first_ends[1] + 1], *rows[last_end:]]


def get_time_bounds(rows: Sequence[SeriesRow]) -> tuple[datetime, datetime]:
    return _parse_time(rows[0][0]), _parse_time(rows[-1][0])


def find_gaps(rows: Sequence[SeriesRow]) -> list[tuple[datetime, datetime]]:
    """Return the times of the rows on both sides of each gap."""
    return [(_parse_time(rows[index - 1][0]), _parse_time(rows[index][0])) for index in _list_gap_indexes(rows)]


def take_last_rows(rows: Sequence[SeriesRow], duration: timedelta) -> Sequence[SeriesRow]:
    """Return the rows of the series' last duration, from the one whose values held at its start."""
    start_time = rows[-1][0] - duration.total_seconds() * TIME_SCALE if rows else 0
    return rows[max(0, bisect_right(rows, start_time, key=itemgetter(0)) - 1) :]


def downsample_rows(rows: Sequence[SeriesRow], max_count: int) -> Sequence[SeriesRow]:
    """Return at most max_count evenly spaced rows. Both ends of the series are kept, and of gaps while room lasts."""
    if len(rows) <= max_count:
        return rows
    gap_indexes = _list_gap_indexes(rows)
    gap_ends = {end for index in gap_indexes[: max_count // 4] for end in (index - 1, index)}
    step_count = max_count - len(gap_ends) - 1
    indexes = sorted(gap_ends | {round(step * (len(rows) - 1) / step_count) for step in range(step_count + 1)})
    # A gap before a dropped row moves to the next kept one.
    kept_gap_indexes = {indexes[bisect_left(indexes, index)] for index in gap_indexes}
    return [(*rows[index][:-1], 1) if index in kept_gap_indexes else rows[index] for index in indexes]


def compress_rows(rows: Sequence[SeriesRow]) -> bytes | None:
    """Store each column as differences, which are small and repeat. Return None for no rows."""
    columns = [list(map(sub, column, (0, *column))) for column in zip(*rows, strict=True)]
    return zlib.compress(msgspec.msgpack.encode(columns)) if columns else None


def decompress_rows(data: bytes | None) -> list[SeriesRow]:
    return list(zip(*_decompress_columns(data), strict=True))


def _decompress_columns(data: bytes | None) -> list[Iterator[int]]:
    return list(map(accumulate, msgspec.msgpack.decode(zlib.decompress(data)))) if data else []


def _list_gap_indexes(rows: Sequence[SeriesRow]) -> list[int]:
    """Return the index of each row that follows a gap."""
    return list(compress(range(1, len(rows)), map(itemgetter(-1), rows[1:])))


def _quantize(value: float | None, scale: int) -> int:
    return UNKNOWN if value is None else round(value * scale)


def _dequantize(value: int, scale: int) -> float | None:
    return None if value == UNKNOWN else value / scale


def _parse_time(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / TIME_SCALE, UTC)
