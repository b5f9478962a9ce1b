"""Decodes the JSON records of Tesla's fleet-telemetry server into metric signals."""

from datetime import UTC, datetime
from typing import Annotated, Any, NamedTuple

import msgspec

from joulebook.telemetry.fields import FIELDS

MAX_MESSAGE_BYTES = 64 * 1024


class MalformedMessageError(ValueError):
    """Its text never quotes the message, which can hold coordinates."""


class DecodedMessage(NamedTuple):
    vin: str
    created_at: datetime
    # The valid values, by the attribute names of Signals.
    signals: dict[str, object]


class _Datum(msgspec.Struct):
    # A field that is newer than the fleet-telemetry server has a number as its key.
    key: str | int = ""
    value: dict[str, Any] | None = None


class _Message(msgspec.Struct, rename="camel"):
    vin: Annotated[str, msgspec.Meta(pattern=r"\A[A-Z0-9]{17}\Z")]
    created_at: Annotated[datetime, msgspec.Meta(tz=True)]
    data: list[_Datum]


_json_decoder = msgspec.json.Decoder(_Message)


def decode_message(payload: bytes) -> DecodedMessage:
    """Raise MalformedMessageError for a payload that is not a vehicle data record of at most MAX_MESSAGE_BYTES."""
    if len(payload) > MAX_MESSAGE_BYTES:
        raise MalformedMessageError(f"message must be at most {MAX_MESSAGE_BYTES} bytes, got {len(payload)}")
    try:
        message = _json_decoder.decode(payload)
        created_at = message.created_at.astimezone(UTC)
    except (ValueError, OverflowError, RecursionError) as error:
        raise MalformedMessageError(f"message of {len(payload)} bytes raised {type(error).__name__}") from None

    signals = {}
    for datum in message.data:
        field = FIELDS.get(str(datum.key))
        if field and datum.value and not datum.value.pop("invalid", False):
            value = field.parse_value(next(iter(datum.value.values()), None))
            if value is not None:
                signals[field.signal_name] = value
    return DecodedMessage(message.vin, created_at, signals)
