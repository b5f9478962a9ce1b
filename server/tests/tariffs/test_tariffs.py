from datetime import timedelta

import pytest
from sqlalchemy import func, select

from joulebook.database import db
from joulebook.tariffs.models import Tariff
from tests.charges.factories import (
    EVENING_START,
    PEAK_TARIFF,
    build_flat_tariff,
    build_tariff,
    build_window,
    record_session,
    save_tariffs,
)
from tests.factories import create_client, create_user

FLAT_SEASON = build_flat_tariff(0.3)["seasons"][0]


def get_cost(client, session):
    items = client.get(f"/charges?carId={session.car_id}").json["items"]
    return next(item["costAmount"] for item in items if item["id"] == str(session.id))


def test_saved_tariff_is_returned_normalized(client):
    save_tariffs(client, build_tariff(build_window("00:00", "24:00", -0.118), currency="eur"))

    window = build_window("00:00", "00:00", -0.118) | {"days": "all"}
    assert client.get("/tariffs").json["tariffs"] == [
        {"kind": "home", "currency": "EUR", "seasons": [FLAT_SEASON | {"name": None, "windows": [window]}]}
    ]


def test_tariffs_belong_to_their_user(client):
    save_tariffs(client, PEAK_TARIFF)

    assert create_client(create_user()).get("/tariffs").json["tariffs"] == []


@pytest.mark.parametrize(
    ("tariff", "expected_error"),
    [
        (
            build_tariff(build_window("17:00", "21:00", 0.4), build_window("20:00", "17:00", 0.2)),
            ("tariff_overlap", "tariffs.0.seasons.0.windows.1", "windows[1] overlaps windows[0] from 20:00 to 21:00"),
        ),
        (
            build_tariff(build_window("06:00", "22:00", 0.4)),
            ("tariff_uncovered", "tariffs.0.seasons.0.windows", "No window covers the time from 22:00 to 06:00"),
        ),
        (
            PEAK_TARIFF | {"seasons": [FLAT_SEASON | {"from": "04-01", "to": "09-30"}]},
            ("tariff_uncovered", "tariffs.0.seasons", "No season covers the time from 10-01 to 03-31"),
        ),
    ],
)
def test_coverage_error_names_its_time(client, tariff, expected_error):
    error = client.put("/tariffs", json={"tariffs": [tariff]}).json

    assert (error["code"], error["field"], error["message"]) == expected_error


@pytest.mark.parametrize(
    ("tariffs", "expected_field"),
    [
        ([build_flat_tariff(0.3, currency="EUO")], "tariffs.0.currency"),
        ([build_flat_tariff(1e9)], "tariffs.0.seasons.0.windows.0.pricePerKwh"),
        ([PEAK_TARIFF | {"seasons": [FLAT_SEASON | {"to": "02-30"}]}], "tariffs.0.seasons.0.to"),
        ([PEAK_TARIFF | {"seasons": [FLAT_SEASON] * 13}], "tariffs.0.seasons"),
        ([PEAK_TARIFF, PEAK_TARIFF], "tariffs"),
    ],
)
def test_invalid_tariff_is_refused_and_keeps_saved_one(client, tariffs, expected_field):
    save_tariffs(client, PEAK_TARIFF)
    saved_tariffs = client.get("/tariffs").json

    response = client.put("/tariffs", json={"tariffs": tariffs})

    assert (response.status_code, response.json["field"]) == (422, expected_field)
    assert client.get("/tariffs").json == saved_tariffs


def test_adding_tariff_fills_in_pending_cost(client, car):
    session = record_session(car)

    save_tariffs(client, PEAK_TARIFF)

    assert get_cost(client, session) == 3


def test_removing_tariff_makes_cost_pending(client, car):
    save_tariffs(client, PEAK_TARIFF)
    session = record_session(car)

    save_tariffs(client)

    assert get_cost(client, session) is None


def test_kept_cost_survives_later_tariff_changes(client, car):
    save_tariffs(client, PEAK_TARIFF)
    kept_session = record_session(car)
    save_tariffs(client, build_flat_tariff(0.5), keep_past_costs=True)
    later_session = record_session(car, EVENING_START + timedelta(days=1))

    save_tariffs(client, build_flat_tariff(0.6))

    assert (get_cost(client, kept_session), get_cost(client, later_session)) == (3, 6)


def test_kept_cost_survives_new_time_zone_and_home(client, car, user):
    save_tariffs(client, PEAK_TARIFF)
    session = record_session(car)
    save_tariffs(client, PEAK_TARIFF, keep_past_costs=True)
    user.timezone, user.home_lat = "Asia/Tokyo", 35.7
    db.session.commit()

    save_tariffs(client, PEAK_TARIFF)

    assert get_cost(client, session) == 3


def test_keeping_past_costs_still_prices_pending_sessions(client, car):
    session = record_session(car)

    save_tariffs(client, PEAK_TARIFF, keep_past_costs=True)

    assert get_cost(client, session) == 3


def test_replaced_tariff_without_locked_sessions_is_deleted(client):
    save_tariffs(client, PEAK_TARIFF)

    save_tariffs(client, build_flat_tariff(0.5), keep_past_costs=True)

    assert db.session.scalar(select(func.count(Tariff.id))) == 1
