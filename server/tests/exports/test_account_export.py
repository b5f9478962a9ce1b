import io
from zipfile import ZipFile

import pytest
from pydantic.alias_generators import to_snake

from tests.factories import create_client, create_user, save_row
from tests.history import record_history

HEADER_KEYS = {"formatVersion", "exportedAt", "units"}


@pytest.fixture(autouse=True)
def history(car, client, clock):
    record_history(car, client, clock)


def export_json(client):
    return client.post("/export", json={"format": "json"}).json


def test_json_has_rows_of_every_kind(client):
    assert [name for name, rows in export_json(client).items() if not rows] == []


def test_json_states_its_units(client):
    assert export_json(client)["units"]["distance"] == "km"


def test_json_holds_no_credential(client):
    keys = {key for name, rows in export_json(client).items() if name not in HEADER_KEYS for key in rows[0]}

    assert {key for key in keys if "token" in key.lower()} == {"accessTokenExpiresAt"}


def test_zip_has_the_rows_of_the_json(client):
    tables = {name: rows for name, rows in export_json(client).items() if name not in HEADER_KEYS}

    archive = ZipFile(io.BytesIO(client.post("/export", json={"format": "csv"}).data))

    row_counts = {name: len(archive.read(f"{to_snake(name)}.csv").splitlines()) - 1 for name in tables}
    assert row_counts == {name: len(rows) for name, rows in tables.items()}


def test_export_holds_nothing_of_another_user():
    export = export_json(create_client(create_user()))

    assert {name for name, rows in export.items() if rows} == HEADER_KEYS | {"account", "subscription", "signIns"}


def test_export_needs_no_entitlement(client, user, clock):
    user.subscription.expires_at = clock.now
    save_row(user)

    assert len(export_json(client)["trips"]) == 1
