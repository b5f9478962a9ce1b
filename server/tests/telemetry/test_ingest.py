import logging
from datetime import timedelta

import pytest

from dev.simulator import CarSimulator
from joulebook.telemetry.fields import DIAGNOSTICS_SIGNAL_NAMES, LOCATION_SIGNAL_NAMES
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.models import PendingRange, TelemetryRecord
from tests.factories import START_TIME, create_car, create_user
from tests.folding import encode_messages
from tests.telemetry.pipeline import deliver_records, load_rows


def load_records():
    return load_rows(TelemetryRecord, TelemetryRecord.created_at)


def test_malformed_message_is_skipped_and_logged_without_content(simulator, caplog):
    with caplog.at_level(logging.INFO):
        outcome_counts = ingest_messages([b'{"vin": 48.123456}', *encode_messages(simulator.records)])

    assert outcome_counts == {"malformed": 1, "accepted": 1}
    assert "malformed" in caplog.text
    assert "48.123456" not in caplog.text


@pytest.mark.parametrize(
    ("car_columns", "start_at", "expected_outcome"),
    [
        ({"is_recording": False}, START_TIME, "unlinked_vin"),
        ({"linked_at": START_TIME}, START_TIME - timedelta(seconds=1), "before_link"),
        ({}, START_TIME + timedelta(minutes=5, seconds=1), "in_future"),
    ],
)
def test_record_outside_of_recording_period_is_dropped(user, car_columns, start_at, expected_outcome):
    simulator = CarSimulator(vin=create_car(user, **car_columns).vin, start_at=start_at)

    assert ingest_messages(encode_messages(simulator.records)) == {expected_outcome: 1}
    assert load_records() == []


def test_duplicate_queues_no_work(simulator):
    deliver_records(simulator.records, simulator.now)

    ingest_messages(encode_messages(simulator.records * 2))

    assert (len(load_records()), load_rows(PendingRange, PendingRange.id)) == (1, [])


def test_records_with_one_timestamp_are_merged(simulator):
    [record] = simulator.records
    parts = [{**record, "data": [item for item in record["data"] if item["key"] == key]} for key in ("Soc", "Locked")]

    for part in parts:
        ingest_messages(encode_messages([part]))

    assert [row.signals for row in load_records()] == [{"soc_pct": 70, "locked": True}]


@pytest.mark.parametrize(
    ("consent_column", "signal_names"),
    [("has_location_consent", LOCATION_SIGNAL_NAMES), ("has_diagnostics_consent", DIAGNOSTICS_SIGNAL_NAMES)],
)
def test_signals_without_consent_are_never_stored(app, consent_column, signal_names):
    simulator = CarSimulator(vin=create_car(create_user(**{consent_column: False})).vin)

    ingest_messages(encode_messages(simulator.records))

    [row] = load_records()
    assert signal_names.isdisjoint(row.signals)
    assert {"soc_pct", "located_at_home"} <= row.signals.keys()
