from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from tests.charges.factories import (
    EVENING_START,
    PEAK_TARIFF,
    build_flat_tariff,
    record_session,
    run_recompute_task,
    save_tariffs,
)
from tests.factories import START_TIME, create_charge_session, create_client, create_trip, create_user

AWAY_LAT = 49.0


def get_detail(client, session):
    return client.get(f"/charges/{session.id}").json


def enter_cost(client, session, **entry):
    return client.put(f"/charges/{session.id}/cost", json={"currency": "EUR"} | entry)


def record_active_session(car):
    start_at = START_TIME - timedelta(minutes=30)
    return record_session(car, start_at, 5, (50, 57), minutes=30, status="active", end_at=None, charge_limit_soc=80)


def test_detail_breaks_cost_down_by_tariff_period(client, car):
    save_tariffs(client, PEAK_TARIFF)

    detail = get_detail(client, record_session(car))

    assert [(line["label"], line["amount"]) for line in detail["breakdown"]] == [("peak", 2), ("offpeak", 1)]
    assert [period["endAt"] for period in detail["tariffPeriods"]] == ["2026-09-10T19:00:00Z", "2026-09-10T20:00:00Z"]
    assert (detail["costAmount"], detail["ratePerKwh"], detail["costSource"]) == (3, 0.3, "tariff")


def test_dc_session_at_home_uses_fast_rate(client, car):
    save_tariffs(client, PEAK_TARIFF, build_flat_tariff(0.55, kind="fast"))

    detail = get_detail(client, record_session(car, is_dc=True))

    assert (detail["locationType"], detail["costAmount"]) == ("fast", 5.5)


@pytest.mark.parametrize(
    ("columns", "expected_editor"),
    [
        ({}, "home_tariff"),
        ({"is_dc": True}, "fast_tariff"),
        ({"lat": AWAY_LAT}, "session_cost"),
        ({"is_unrecorded": True}, "session_cost"),
        ({"status": "no_power"}, None),
    ],
)
def test_pending_cost_names_its_editor(client, car, columns, expected_editor):
    session = record_session(car, **columns)

    [item] = client.get(f"/charges?carId={car.id}").json["items"]

    assert item["pendingCostEditor"] == get_detail(client, session)["pendingCostEditor"] == expected_editor


def test_long_session_is_downsampled_and_keeps_its_gap(client, car):
    detail = get_detail(client, record_session(car, minutes=2000, gap_minute=61))

    assert len(detail["samples"]) <= 600
    assert detail["gaps"] == [{"startAt": "2026-09-10T19:00:00Z", "endAt": "2026-09-10T19:01:00Z"}]


def test_detail_says_why_session_does_not_count_for_battery_health(client, car):
    assert get_detail(client, record_session(car))["batteryExclusionReason"] == "soc_delta_too_small"


def test_detail_of_significant_charge_has_its_estimate(client, car):
    detail = get_detail(client, record_session(car, energy_kwh=40, soc=(30, 80)))

    assert (detail["capacityEstimate"]["capacityKwh"], detail["batteryExclusionReason"]) == (pytest.approx(73.6), None)


def test_active_session_is_listed_apart_with_live_figures(client, car):
    save_tariffs(client, PEAK_TARIFF)
    record_active_session(car)

    charges = client.get(f"/charges?carId={car.id}").json

    assert (charges["items"], charges["months"]) == ([], [])
    assert charges["active"].items() >= {"powerKw": 10, "costAmount": 1, "etaAt": "2026-09-14T07:57:45Z"}.items()
    assert charges["active"]["currentPrice"] == {"pricePerKwh": 0.2, "currency": "EUR", "label": "offpeak"}


def test_pages_list_each_session_once_newest_first(client, car):
    sessions = [create_charge_session(car, EVENING_START - timedelta(days=days)) for days in range(3)]

    first_page = client.get(f"/charges?carId={car.id}&limit=2").json
    last_page = client.get(f"/charges?carId={car.id}&limit=2&cursor={first_page['nextCursor']}").json

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == [str(row.id) for row in sessions]
    assert last_page["nextCursor"] is None


def test_month_totals_cover_whole_local_month_by_currency(client, car):
    create_charge_session(car, datetime(2026, 8, 31, 22, 30, tzinfo=UTC), cost_amount=2, currency="EUR")
    create_charge_session(car, EVENING_START - timedelta(days=1), cost_amount=40, currency="NOK")
    create_charge_session(car, EVENING_START)

    [month] = client.get(f"/charges?carId={car.id}&limit=1").json["months"]

    assert month == {
        "month": "2026-09",
        "sessionCount": 3,
        "energyKwh": 30,
        "costs": [{"amount": 2, "currency": "EUR"}, {"amount": 40, "currency": "NOK"}],
        "pendingCostCount": 1,
    }


@pytest.mark.parametrize(
    ("entry", "expected_figures"),
    [
        ({"ratePerKwh": 0.45}, (4.5, 0.45, "rate")),
        ({"ratePerKwh": 0}, (0, 0, "rate")),
        ({"totalAmount": 1234.5, "currency": "JPY"}, (1235, 123.5, "total")),
    ],
)
def test_entered_cost_survives_tariff_change(client, car, entry, expected_figures):
    session = record_session(car)
    enter_cost(client, session, **entry)

    save_tariffs(client, PEAK_TARIFF)

    detail = get_detail(client, session)
    assert (detail["costAmount"], detail["ratePerKwh"], detail["costSource"]) == expected_figures


@pytest.mark.parametrize("entry", [{}, {"ratePerKwh": 1, "totalAmount": 2}, {"totalAmount": 1e30}])
def test_cost_entry_requires_one_amount_within_limits(client, car, entry):
    assert enter_cost(client, record_session(car), **entry).status_code == 422


def test_entered_cost_reprices_later_trip(client, car):
    session = record_session(car)
    trip = create_trip(car, start_soc=60, end_soc=50)

    enter_cost(client, session, totalAmount=10)
    run_recompute_task()

    assert trip.cost_amount == Decimal("7.85")


def test_reset_restores_kept_tariff_and_then_current_tariff(client, car):
    save_tariffs(client, PEAK_TARIFF)
    session = record_session(car)
    save_tariffs(client, build_flat_tariff(0.5), keep_past_costs=True)
    enter_cost(client, session, totalAmount=99)

    details = [client.delete(f"/charges/{session.id}/cost").json for _ in range(2)]

    assert [(detail["costSource"], detail["costAmount"]) for detail in details] == [("kept_tariff", 3), ("tariff", 5)]


def test_other_user_cannot_enter_cost(car):
    assert enter_cost(create_client(create_user()), record_session(car), ratePerKwh=1).status_code == 404
