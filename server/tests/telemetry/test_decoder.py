import json
from datetime import UTC, datetime

import pytest

from joulebook.telemetry.decoder import MAX_MESSAGE_BYTES, MalformedMessageError, decode_message

ENVELOPE = {"vin": "5YJ3E1EB5NF000001", "createdAt": "2027-01-10T08:00:00.123456189Z", "data": []}


def decode_signals(*items):
    data = [{"key": key, "value": value} for key, value in items]
    return decode_message(json.dumps(ENVELOPE | {"data": data}).encode()).signals


def test_nanosecond_timestamp_is_read_to_microseconds():
    assert decode_message(json.dumps(ENVELOPE).encode()).created_at == datetime(2027, 1, 10, 8, 0, 0, 123456, UTC)


@pytest.mark.parametrize(
    ("key", "value", "expected"),
    [
        ("VehicleSpeed", {"doubleValue": 50}, {"speed_kmh": 80.4672}),
        ("Odometer", {"stringValue": "100.0"}, {"odometer_km": 160.9344}),
        ("ChargeLimitSoc", {"longValue": "80"}, {"charge_limit_soc_pct": 80}),
        ("Gear", {"stringValue": "D"}, {"gear": "D"}),
        ("Gear", {"shiftStateValue": "ShiftStateR"}, {"gear": "R"}),
        ("Locked", {"stringValue": "false"}, {"locked": False}),
        ("FdWindow", {"stringValue": "Closed"}, {"window_fd_open": False}),
        ("Version", {"stringValue": "2026.14.6 a1b2c3"}, {"software_version": "2026.14.6"}),
        ("SoftwareUpdateVersion", {"stringValue": " "}, {"pending_software_version": ""}),
        ("TpmsSoftWarnings", {"tireLocationValue": {"rearLeft": True}}, {"tire_soft_warnings": ("rl",)}),
        ("VehicleName", {"stringValue": "Au\x00rora"}, {"vehicle_name": "Aurora"}),
    ],
)
def test_value_is_decoded_to_metric_signal(key, value, expected):
    assert decode_signals((key, value)) == expected


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("Locked", {"invalid": True}),
        ("Soc", {}),
        ("Soc", None),
        ("Soc", {"doubleValue": "NaN"}),
        ("Soc", {"doubleValue": 100.5}),
        ("Soc", {"booleanValue": True}),
        ("Odometer", {"doubleValue": "Infinity"}),
        ("Gear", {"shiftStateValue": 17}),
        ("Gear", {"shiftStateValue": "ShiftStateInvalid"}),
        ("Location", {"locationValue": {"latitude": 0, "longitude": 0}}),
        ("Location", {"locationValue": {"latitude": 91, "longitude": 1}}),
        ("Version", {"stringValue": ""}),
        ("FutureField", {"doubleValue": 1}),
        (431, {"doubleValue": 1}),
    ],
)
def test_unusable_value_is_ignored_and_rest_of_record_counts(key, value):
    assert decode_signals((key, value), ("OutsideTemp", {"doubleValue": 12})) == {"outside_temp_c": 12}


@pytest.mark.parametrize(
    "payload",
    [
        b"\xff\xfe",
        b"[]",
        json.dumps(ENVELOPE | {"createdAt": "yesterday"}).encode(),
        json.dumps(ENVELOPE | {"vin": "5YJ\x00"}).encode(),
        json.dumps(ENVELOPE | {"padding": "x" * MAX_MESSAGE_BYTES}).encode(),
    ],
    ids=["binary", "array", "timestamp", "vin", "size"],
)
def test_malformed_message_is_refused(payload):
    with pytest.raises(MalformedMessageError):
        decode_message(payload)
