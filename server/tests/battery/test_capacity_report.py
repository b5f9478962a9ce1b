import pytest

from joulebook.battery import service
from joulebook.database import db
from tests.charges.factories import record_capacity, record_session
from tests.factories import create_car


@pytest.fixture
def car(user):
    return create_car(user, capacity_override_kwh=80)


def get_report(client, car):
    return client.get(f"/capacity?carId={car.id}").json


def test_two_charges_give_progress_and_no_health(client, car):
    record_capacity(car, days_ago=10, capacity_kwh=76)
    record_capacity(car, days_ago=0, capacity_kwh=76)

    report = get_report(client, car)

    assert (report["healthPct"], report["trend"]) == (None, [])
    assert report["progress"] == {"estimateCount": 2, "requiredCount": 3, "dueAt": "2026-10-30T20:00:00Z"}


def test_third_reliable_charge_gives_health(client, car):
    for days_ago, capacity_kwh in ((20, 70), (10, 76), (0, 77)):
        record_capacity(car, days_ago, capacity_kwh)

    report = get_report(client, car)

    assert (report["healthPct"], report["trend"]) == (95, [report["health"]])


def test_charge_with_wide_margin_is_charted_but_does_not_count(client, car):
    record_capacity(car, days_ago=0, capacity_kwh=76, soc_delta=31)

    report = get_report(client, car)

    assert (len(report["estimates"]), report["progress"]["estimateCount"]) == (1, 0)
    assert [charge["reason"] for charge in report["excludedCharges"]] == ["margin_too_wide"]


def test_health_stays_with_its_date_until_later_window_is_complete(client, car):
    for days_ago, capacity_kwh in ((702, 76), (701, 76), (700, 76), (1, 60), (0, 60)):
        record_capacity(car, days_ago, capacity_kwh)

    report = get_report(client, car)

    assert (report["healthPct"], report["health"]["at"]) == (95, "2024-10-10T20:00:00Z")


def test_long_history_is_sampled_and_keeps_latest_estimates(client, car, monkeypatch):
    monkeypatch.setattr(service, "SAMPLED_ESTIMATE_COUNT", 2)
    monkeypatch.setattr(service, "LATEST_ESTIMATE_COUNT", 2)
    for days_ago in range(8):
        record_capacity(car, days_ago, capacity_kwh=70 + days_ago)

    estimates = get_report(client, car)["estimates"]

    assert [estimate["capacityKwh"] for estimate in estimates] == [77, 73, 71, 70]


def test_method_says_that_efficiency_was_measured_for_some_estimates(client, car):
    record_capacity(car, days_ago=1, capacity_kwh=76)
    record_session(car, energy_kwh=40, soc=(20, 70))

    assert get_report(client, car)["method"]["efficiencySource"] == "mixed"


def test_report_is_empty_once_diagnostics_consent_is_off(client, car, user):
    for days_ago in (2, 1, 0):
        record_capacity(car, days_ago, capacity_kwh=76)
    user.has_diagnostics_consent = False
    db.session.commit()

    report = get_report(client, car)

    assert (report["healthPct"], report["estimates"]) == (None, [])
