"""Runs a simulator's records through the decoder and the pure fold, with no database."""

import json
from datetime import timedelta
from zoneinfo import ZoneInfo

import msgspec

from dev.simulator import DEFAULT_HOME
from dev.simulator.telemetry import encode_value
from joulebook.logbook.fold import advance_time, apply_records
from joulebook.logbook.geo import Position
from joulebook.logbook.signals import Record, Signals
from joulebook.logbook.state import Fold, FoldSettings, LogbookState
from joulebook.telemetry.decoder import decode_message

FOLD_SETTINGS = FoldSettings(ZoneInfo("Europe/Berlin"), Position(*DEFAULT_HOME), low_soc_pct=20, low_tire_bar=2.6)


def encode_messages(records):
    return [json.dumps(record).encode() for record in records]


def decode_records(records):
    messages = map(decode_message, encode_messages(records))
    return [Record(message.created_at.timestamp(), msgspec.convert(message.signals, Signals)) for message in messages]


def remove_fields(records, *field_names):
    return [
        {**record, "data": [item for item in record["data"] if item["key"] not in field_names]} for record in records
    ]


def build_logbook(simulator, *, without=(), lost_records=()):
    """Return the fold at the simulator's time, as if the car never sent the fields in without, nor lost_records."""
    fold = Fold(LogbookState(), FOLD_SETTINGS)
    records = [record for record in simulator.records if record not in lost_records]
    apply_records(fold, decode_records(remove_fields(records, *without)))
    advance_time(fold, simulator.now.timestamp())
    return fold


def build_logbook_after_silence(simulator, *values_by_record):
    """Return the fold after 8 silent hours, one partial record a second for each of values_by_record, then 2 min."""
    fold = build_logbook(simulator)
    records = [
        {
            "vin": simulator.vin,
            "createdAt": (simulator.now + timedelta(hours=8, seconds=index)).isoformat(),
            "data": [{"key": key, "value": encode_value(key, value)} for key, value in values.items()],
        }
        for index, values in enumerate(values_by_record)
    ]
    apply_records(fold, decode_records(records))
    advance_time(fold, (simulator.now + timedelta(hours=8, minutes=2)).timestamp())
    return fold
