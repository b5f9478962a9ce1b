"""The two formats of the full export."""

from collections.abc import Iterator, Sequence
from datetime import datetime

import msgspec
from pydantic.alias_generators import to_camel
from zipstream import ZIP_DEFLATED, ZipStream

from joulebook.exports.csv_format import split_into_chunks, stream_csv
from joulebook.exports.tables import Table

FORMAT_VERSION = 1
UNITS = {
    "distance": "km",
    "speed": "km/h",
    "energy": "kWh",
    "power": "kW",
    "efficiency": "Wh/km",
    "temperature": "°C",
    "pressure": "bar",
    "chargeLevel": "%",
    "coordinates": "degrees (WGS 84)",
    "time": "UTC, unless the name says local",
}

encode_json = msgspec.json.Encoder(decimal_format="number").encode


def stream_account_json(tables: Sequence[Table], exported_at: datetime) -> Iterator[bytes]:
    """Yield one object: the header's keys, then an array of objects for each table."""
    yield encode_json({"formatVersion": FORMAT_VERSION, "exportedAt": exported_at, "units": UNITS}).removesuffix(b"}")
    for table in tables:
        keys = [to_camel(column) for column in table.header]
        yield b",\n" + encode_json(to_camel(table.name)) + b":["
        for index, rows in enumerate(split_into_chunks(table.rows)):
            array = encode_json([dict(zip(keys, row, strict=True)) for row in rows])
            yield (b"," if index else b"") + array[1:-1]
        yield b"]"
    yield b"}\n"


def stream_account_zip(tables: Sequence[Table]) -> Iterator[bytes]:
    archive = ZipStream(compress_type=ZIP_DEFLATED, compress_level=1)
    for table in [Table("units", ("quantity", "unit"), UNITS.items()), *tables]:
        archive.add((chunk.encode() for chunk in stream_csv(table.header, table.rows)), f"{table.name}.csv")
    yield from archive
