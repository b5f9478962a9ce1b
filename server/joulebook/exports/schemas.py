from typing import Literal
from uuid import UUID

from pydantic import Field

from joulebook.api.schemas import RequestBody
from joulebook.trips.schemas import TripFilter


class TripExportQuery(TripFilter):
    format: Literal["csv", "gpx"]
    trip_id: UUID | None = Field(default=None, description="Export only this trip")


class AccountExportRequest(RequestBody):
    format: Literal["json", "csv"] = Field(description="csv is a ZIP archive with one file per kind of record")
