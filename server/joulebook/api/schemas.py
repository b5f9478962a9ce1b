"""Base classes and field types of request and response bodies."""

import re
from datetime import UTC, date, datetime, time
from decimal import Decimal
from functools import cache
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MONTH_PATTERN = r"^2[0-9]{3}-(0[1-9]|1[0-2])$"
TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON keys. A view can return an instance."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class RequestBody(ApiModel):
    """A request body, in which an unknown key is an error."""

    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


class QueryParameters(ApiModel):
    """URL query parameters."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cached, because flask-openapi3 reads the schema on each request, and building it takes milliseconds."""
        return super().model_json_schema(*args, **kwargs)


class PathParameters(BaseModel):
    """URL path parameters, named as in the route's rule."""


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def reject_null_character(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain the NUL character")
    return value


def parse_time_of_day(value: object) -> object:
    return datetime.strptime(value, "%H:%M").time() if isinstance(value, str) else value  # noqa: DTZ007


def parse_month(value: object) -> object:
    if not isinstance(value, str):
        return value
    if not re.fullmatch(MONTH_PATTERN, value):
        raise ValueError(f"month must be YYYY-MM, got {value!r}")
    return date.fromisoformat(f"{value}-01")


Timestamp = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]
# The month's first day in Python, YYYY-MM in JSON.
LocalMonth = Annotated[
    date,
    BeforeValidator(parse_month),
    PlainSerializer(lambda value: f"{value:%Y-%m}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": MONTH_PATTERN}, mode="validation"),
    # A response can hold a month before the earliest one that a request accepts.
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{4}-(0[1-9]|1[0-2])$"}, mode="serialization"),
]
TimeOfDay = Annotated[
    time,
    Field(strict=True),
    BeforeValidator(parse_time_of_day),
    PlainSerializer(lambda value: value.strftime("%H:%M"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN}),
]
# Decimal in Python, a number in JSON.
Money = Annotated[Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})]
# PostgreSQL cannot store NUL. Put this last in the Annotated of any free text that reaches a query.
StorableText = AfterValidator(reject_null_character)


class MoneyTotal(ApiModel):
    amount: Money
    currency: str
