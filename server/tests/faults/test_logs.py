"""Each failure is logged with its type, and without the user data that the exception quotes."""

import logging
import re

import pytest
from psycopg.errors import UniqueViolation
from sqlalchemy import update

from dev.fake_tesla.links import attach_link
from dev.waiting import wait_until
from joulebook.database import db
from joulebook.logs import create_log_record
from joulebook.tesla.encryption import decrypt_token
from joulebook.tesla.models import CarLink, TeslaAccount
from joulebook.tesla.unsaved_tokens import find_unsaved_tokens
from joulebook.trips.models import Trip
from tests.factories import create_car, create_user
from tests.faults.database_faults import reject_rows

# Every test email is at example.com, and every test position is near 48.1, 11.5.
PRIVATE_DATA_PATTERN = re.compile(r"\w+@example\.com|(?<![\d:.])(?:48\.[01]|11\.[45])\d*(?![\d.])")
REJECTION_TEXT = "SQLSTATE P0001"


class LogReader:
    """Reads what a process has logged since the reader was created."""

    def __init__(self, process):
        self._process = process
        self._start_offset = len(process.read_log())

    def read_text(self):
        return self._process.read_log()[self._start_offset :]

    def wait_for_text(self, expected_text):
        wait_until(lambda: expected_text in self.read_text(), f"{expected_text!r} in {self._process.log_path.name}")
        return self.read_text()


@pytest.fixture
def logs(deployment):
    return {name: LogReader(process) for name, process in deployment.processes.items()}


def test_database_error_as_log_argument_loses_its_message():
    error = UniqueViolation("Key (email)=(owner@example.com) already exists")

    record = create_log_record("psycopg", logging.WARNING, __file__, 1, "error ignored: %s", (error,), None)

    assert record.getMessage() == "error ignored: psycopg.errors.UniqueViolation (SQLSTATE 23505, constraint None)"


def test_sign_in_logs_no_email_code_or_token(deployment, client_address, monkeypatch):
    def post_body(path, **body):
        return deployment.send_request("POST", path, forwarded_for=client_address, json=body)

    post_body("/auth/code", email="new@example.com")
    code = deployment.smtp.emails[0].code
    token = post_body("/auth/verify", email="new@example.com", code=code).json()["token"]
    deployment.send_request("GET", "/tesla/callback?code=EU_authorization_code", token)
    monkeypatch.setattr(deployment.smtp, "is_rejecting", True)
    post_body("/auth/code", email="new@example.com")

    log_text = deployment.processes["api"].read_log()
    assert "SMTPRecipientsRefused" in log_text
    assert not re.search(rf"@example\.com|(?<!\[)\b{code}\b|{token}|EU_authorization_code", log_text)


def test_api_logs_database_error_without_row(deployment, logs, recording):
    with reject_rows(deployment.database_url, "UPDATE", "users", f"NEW.id = '{recording.user.id}'"):
        response = deployment.send_request("PATCH", "/account", recording.token, json={"timezone": "Europe/Paris"})

    assert not PRIVATE_DATA_PATTERN.search(logs["api"].wait_for_text(REJECTION_TEXT))
    assert (response.status_code, response.json()["code"]) == (500, "internal_server_error")


def test_gunicorn_logs_failed_export_without_exception_text(deployment, logs, recording):
    recording.publish_records().wait_for_processing()
    db.session.execute(update(Trip).where(Trip.car_id == recording.car.id).values(encoded_points=b"48.1,11.5"))
    db.session.commit()

    query = {"carId": recording.car.id, "format": "gpx"}
    deployment.send_request("GET", "/trips/export", recording.token, params=query, stream=True)

    assert "zlib.error\n" in logs["api"].wait_for_text("zlib.error")


def test_worker_logs_failed_car_without_row(deployment, logs, recording):
    with reject_rows(deployment.database_url, "INSERT", "trips", f"NEW.car_id = '{recording.car.id}'"):
        recording.publish_records()
        log_text = logs["worker"].wait_for_text(str(recording.car.id))

    assert not PRIVATE_DATA_PATTERN.search(log_text)


def test_worker_logs_failed_recompute_without_row(deployment, logs, recording):
    recording.publish_records().wait_for_processing()

    with reject_rows(deployment.database_url, "UPDATE", "charge_sessions", f"NEW.car_id = '{recording.car.id}'"):
        recording.save_tariffs([])
        log_text = logs["worker"].wait_for_text(REJECTION_TEXT)

    assert not PRIVATE_DATA_PATTERN.search(log_text)


def test_celery_logs_failed_task_without_row(deployment, logs, recording):
    recording.publish_records().wait_for_processing()

    with reject_rows(deployment.database_url, "UPDATE OR DELETE", "trips", f"OLD.car_id = '{recording.car.id}'"):
        deployment.send_request("PATCH", "/account", recording.token, json={"consent": {"location": False}})
        log_text = logs["worker"].wait_for_text(REJECTION_TEXT)

    assert "erase_withdrawn_data" in log_text
    assert not PRIVATE_DATA_PATTERN.search(log_text)


def test_worker_logs_failed_token_refresh_without_token(deployment, logs):
    car = create_car(create_user())
    with reject_rows(deployment.database_url, "UPDATE OF encrypted_access_token", "tesla_accounts", "true"):
        attach_link(car)
        account = db.session.get_one(CarLink, car.id).account
        account_tokens = [decrypt_token(account.encrypted_access_token), decrypt_token(account.encrypted_refresh_token)]
        db.session.execute(update(TeslaAccount).values(access_token_expires_at=account.authorized_at))
        db.session.commit()
        log_text = logs["worker"].wait_for_text(REJECTION_TEXT)

    tokens = find_unsaved_tokens(account.encrypted_refresh_token)
    assert [token for token in [*account_tokens, tokens.access_token, tokens.refresh_token] if token in log_text] == []


def test_consumer_logs_crash_without_record(deployment, logs, recording):
    with reject_rows(deployment.database_url, "INSERT", "telemetry_records", f"NEW.car_id = '{recording.car.id}'"):
        recording.publish_records()
        exit_status = deployment.processes["consumer"].wait_for_exit()

    assert exit_status != 0
    assert not PRIVATE_DATA_PATTERN.search(logs["consumer"].wait_for_text(REJECTION_TEXT))
