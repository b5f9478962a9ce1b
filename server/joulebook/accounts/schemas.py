from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from joulebook.accounts.models import DistanceUnit, PressureUnit, TemperatureUnit
from joulebook.api.schemas import ApiModel, RequestBody, Timestamp

get_timezone_names = cache(available_timezones)


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError(f"timezone must be an IANA name such as Europe/Berlin, got {name!r}")
    return name


class Units(RequestBody):
    distance: DistanceUnit
    temp: TemperatureUnit
    pressure: PressureUnit


class Consent(ApiModel):
    location: bool
    trips: bool
    diagnostics: bool
    usage: bool


class ConsentUpdate(RequestBody):
    """Only the given categories change, so that a device with an outdated copy cannot erase data by accident."""

    location: bool | None = None
    trips: bool | None = None
    diagnostics: bool | None = None
    usage: bool | None = None


class HomeLocation(RequestBody):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


class Account(ApiModel):
    id: UUID
    email: str
    created_at: Timestamp
    timezone: str
    energy_zone: str
    units: Units
    consent: Consent
    is_consent_reviewed: bool = Field(description="False until the first update of consent")
    home: HomeLocation | None


class AccountUpdate(RequestBody):
    """An omitted key keeps its value. Null removes home, and is ignored for the other keys."""

    timezone: Annotated[str, Field(max_length=64), AfterValidator(validate_timezone)] | None = None
    energy_zone: str | None = Field(
        default=None, pattern=r"^([A-Z]{2}|WORLD)$", description="A zone without figures uses those of WORLD"
    )
    units: Units | None = None
    consent: ConsentUpdate | None = None
    home: HomeLocation | None = None
