from datetime import UTC, date, datetime
from decimal import Decimal

import pytest

from joulebook.battery.models import CapacityEstimate
from joulebook.insights.energy_mix import GenerationSource
from joulebook.insights.models import EnergyMix
from tests.factories import create_car, create_charge_session, create_client, create_trip, create_user, save_row

# The clock stands at 2026-09-14, and the user's time zone is Europe/Berlin.


def parse_utc(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def create_priced_session(car, day, amount, currency="EUR"):
    return create_charge_session(car, parse_utc(day), cost_amount=Decimal(amount), currency=currency)


def create_estimate(car, day, capacity_kwh, **columns):
    session = create_charge_session(car, parse_utc(day))
    figures = {"capacity_kwh": capacity_kwh, "margin_kwh": 3, "is_reliable": True, "is_efficiency_measured": True}
    return save_row(CapacityEstimate(session_id=session.id, car_id=car.id, at=session.end_at, **figures, **columns))


def get_point(client, car, metric, month, currency=None):
    report = client.get(f"/insights?carId={car.id}").json
    [series] = [series for series in report["series"] if (series["metric"], series["currency"]) == (metric, currency)]
    return next(point for point in series["points"] if point["month"] == month)


def test_trip_counts_in_its_local_month(client, car):
    create_trip(car, parse_utc("2026-07-31 22:30"), distance_km=40)

    values = [get_point(client, car, "distance", month)["value"] for month in ("2026-07", "2026-08")]

    assert values == [None, 40]


def test_deleted_trip_counts_nowhere(client, car):
    create_trip(car, parse_utc("2026-08-10"), is_deleted=True)

    report = client.get(f"/insights?carId={car.id}").json

    assert (report["firstMonth"], report["latestRecapMonth"]) == (None, None)
    assert {point["value"] for series in report["series"] for point in series["points"]} == {None}


def test_efficiency_is_total_energy_over_distance_with_known_energy(client, car):
    create_trip(car, parse_utc("2026-08-01"), distance_km=90, energy_kwh=13)
    create_trip(car, parse_utc("2026-08-02"), distance_km=10, energy_kwh=3)
    create_trip(car, parse_utc("2026-08-03"), distance_km=500, energy_kwh=None)

    assert get_point(client, car, "efficiency", "2026-08")["value"] == 160


@pytest.mark.parametrize(("comparison", "other_month"), [("previousMonth", "2026-08"), ("previousYear", "2025-09")])
def test_month_in_progress_is_compared_with_same_days(client, car, comparison, other_month):
    create_trip(car, parse_utc("2026-09-02"), distance_km=150)
    create_trip(car, parse_utc(f"{other_month}-14 21:00"), distance_km=100)
    create_trip(car, parse_utc(f"{other_month}-14 22:00"), distance_km=900)

    point = get_point(client, car, "distance", "2026-09")

    assert point["throughDay"] == 14
    assert point[comparison].items() >= {"month": other_month, "value": 100, "difference": 50, "changePct": 50}.items()


def test_finished_month_is_compared_with_whole_month(client, car):
    create_trip(car, parse_utc("2026-06-02"), distance_km=50)
    create_trip(car, parse_utc("2026-05-31 12:00"), distance_km=100)

    assert get_point(client, car, "distance", "2026-06")["previousMonth"]["changePct"] == -50


def test_each_currency_has_its_own_cost_series(client, car):
    create_priced_session(car, "2026-08-02", "9.50")
    create_priced_session(car, "2026-08-03", "200", "NOK")

    values = [get_point(client, car, "cost", "2026-08", currency)["value"] for currency in ("EUR", "NOK")]

    assert values == [9.5, 200]


def test_cost_that_lacks_pending_session_is_flagged(client, car):
    create_priced_session(car, "2026-08-02", "9.50")
    create_charge_session(car, parse_utc("2026-08-03"))

    point = get_point(client, car, "cost", "2026-08", "EUR")

    assert (point["value"], point["hasPendingCosts"]) == (9.5, True)


def test_capacity_is_median_of_month(client, car):
    for day, capacity_kwh in (("2026-08-02", 70), ("2026-08-03", 71), ("2026-08-04", 90)):
        create_estimate(car, day, capacity_kwh)

    assert get_point(client, car, "capacity", "2026-08")["value"] == 71


def test_report_names_first_month_and_latest_recap_month(client, car):
    create_charge_session(car, parse_utc("2024-03-10"))
    create_trip(car, parse_utc("2026-06-10"))
    create_trip(car, parse_utc("2026-09-10"))

    report = client.get(f"/insights?carId={car.id}").json

    assert (report["firstMonth"], report["latestRecapMonth"]) == ("2024-03", "2026-06")


def test_home_energy_is_split_by_yearly_mix_of_zone(app):
    car = create_car(create_user(energy_zone="NO"))
    create_charge_session(car, parse_utc("2026-09-02"), location_type="home", energy_added_kwh=100)
    create_charge_session(car, parse_utc("2026-09-03"), location_type="fast", energy_added_kwh=100)

    energy = create_client(car.user).get(f"/insights/energy?carId={car.id}").json

    assert {row["source"]: row["energyKwh"] for row in energy["homeSources"]} == {"wind": 9, "hydro": 90, "gas": 1}
    assert energy["chargers"] == [{"locationType": "fast", "energyKwh": 100, "sharePct": 50}]
    assert (energy["mix"]["year"], energy["mix"]["isYearlyAverage"], energy["windSolarHydroPct"]) == (2025, True, 99)


def test_imported_month_replaces_yearly_mix(client, car):
    shares = dict.fromkeys(GenerationSource, 0) | {"solar": 100}
    save_row(EnergyMix(zone="WORLD", first_day=date(2026, 8, 1), source_shares=shares, credit="Grid operator"))
    create_charge_session(car, parse_utc("2026-08-02"), location_type="home")

    energy = client.get(f"/insights/energy?carId={car.id}&month=2026-08").json

    assert [row["source"] for row in energy["homeSources"]] == ["solar"]
    assert energy["mix"] == {"zone": "WORLD", "year": 2026, "isYearlyAverage": False, "credit": "Grid operator"}


def test_zone_without_figures_uses_world_mix(app):
    car = create_car(create_user(energy_zone="AQ"))

    assert create_client(car.user).get(f"/insights/energy?carId={car.id}").json["mix"]["zone"] == "WORLD"


def test_month_without_sessions_has_unknown_energy(client, car):
    energy = client.get(f"/insights/energy?carId={car.id}").json

    assert (energy["totalKwh"], energy["homeKwh"], energy["homeSources"]) == (None, None, [])


def test_recap_sums_distance_by_local_day(client, car):
    create_trip(car, parse_utc("2026-08-01 22:30"), distance_km=30)
    create_trip(car, parse_utc("2026-08-02 12:00"), distance_km=50)

    recap = client.get(f"/insights/recap?carId={car.id}&month=2026-08").json

    assert [day["distanceKm"] for day in recap["distanceByDay"]] == [None, 80, *[None] * 29]
    assert (recap["tripCount"], recap["longestDayKm"], recap["longestTripKm"]) == (2, 80, 50)


def test_recap_shows_health_at_end_of_its_month(client, user):
    car = create_car(user, capacity_override_kwh=80)
    create_estimate(car, "2026-08-20", 76, median_capacity_kwh=76)
    create_estimate(car, "2026-09-05", 72, median_capacity_kwh=72)

    assert client.get(f"/insights/recap?carId={car.id}&month=2026-08").json["healthPct"] == 95


@pytest.mark.parametrize("month", ["2026-09", "2026-13", "August"])
def test_recap_requires_finished_month(client, car, month):
    response = client.get(f"/insights/recap?carId={car.id}&month={month}")

    assert (response.status_code, response.json["field"]) == (422, "month")
