import time
from collections.abc import Iterator
from typing import AnyStr
from uuid import UUID

from flask import Response, stream_with_context
from sqlalchemy import select
from sqlalchemy.orm import undefer

from joulebook.accounts.models import User
from joulebook.api.pagination import iterate_rows
from joulebook.database import db
from joulebook.exports.account_formats import stream_account_json, stream_account_zip
from joulebook.exports.csv_format import stream_csv
from joulebook.exports.schemas import AccountExportRequest, TripExportQuery
from joulebook.exports.tables import list_account_tables
from joulebook.exports.trip_csv import TRIP_HEADER, build_trip_rows
from joulebook.exports.trip_gpx import stream_trip_gpx
from joulebook.services import get_now
from joulebook.trips.models import Trip
from joulebook.trips.queries import build_trip_conditions, get_user_trip

MIME_TYPES = {"csv": "text/csv", "gpx": "application/gpx+xml", "json": "application/json", "zip": "application/zip"}
MAX_BUSY_SECONDS = 0.01
PAUSE_SECONDS = 0.001


def build_trip_export(user: User, query: TripExportQuery) -> Response:
    statement = select(Trip).where(*build_trip_conditions(user, query))
    if query.trip_id:
        statement = statement.where(Trip.id == get_user_trip(user, query.trip_id).id)
    if query.format == "csv":
        chunks = stream_csv(TRIP_HEADER, build_trip_rows(user, iterate_rows(statement, Trip.start_at, Trip.id)))
    else:
        statement = statement.options(undefer(Trip.encoded_points))
        chunks = stream_trip_gpx(user, iterate_rows(statement, Trip.start_at, Trip.id))
    return build_download(user, "trips", query.format, chunks)


def build_account_export(user: User, request: AccountExportRequest) -> Response:
    extension = "json" if request.format == "json" else "zip"
    return build_download(user, "export", extension, stream_account(user.id, extension))


def stream_account(user_id: UUID, extension: str) -> Iterator[bytes]:
    # The view's database session is closed before the stream starts, which detaches the rows that it loaded.
    tables = list_account_tables(db.session.get_one(User, user_id))
    yield from stream_account_json(tables, get_now()) if extension == "json" else stream_account_zip(tables)


def build_download(user: User, name: str, extension: str, chunks: Iterator[AnyStr]) -> Response:
    file_name = f"joulebook-{name}-{get_now().astimezone(user.zone_info):%Y-%m-%d}.{extension}"
    return Response(
        stream_with_context(pause_between_chunks(chunks)),
        mimetype=MIME_TYPES[extension],
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )


def pause_between_chunks(chunks: Iterator[AnyStr]) -> Iterator[AnyStr]:
    """Let gevent serve the process's other requests. A client that keeps up never blocks the stream's writes."""
    resumed_at = time.monotonic()
    for chunk in chunks:
        # The ZIP stream yields empty chunks while its compressor buffers.
        if chunk:
            yield chunk
        if time.monotonic() - resumed_at > MAX_BUSY_SECONDS:
            time.sleep(PAUSE_SECONDS)
            resumed_at = time.monotonic()
