from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import event, select

from joulebook.battery.models import CapacityEstimate
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.recompute import tasks
from joulebook.recompute.figures import update_derived_figures
from joulebook.recompute.models import RecomputeRequest
from joulebook.recompute.requests import request_recompute
from joulebook.trips.models import Trip
from tests.charges.factories import (
    EVENING_START,
    PEAK_TARIFF,
    derive_figures,
    record_capacity,
    record_session,
    run_recompute_task,
    save_tariffs,
)
from tests.factories import create_car, create_trip, create_user


def record_trip(car, days_ago):
    trip = create_trip(car, EVENING_START - timedelta(days=days_ago, hours=6), start_soc=60, end_soc=50)
    derive_figures(car, trip.start_at)
    return trip


def record_history(car, days_ago_values):
    for days_ago in days_ago_values:
        record_trip(car, days_ago)
        record_capacity(car, days_ago, capacity_kwh=70 + days_ago % 7)


def read_figures(car):
    statements = (
        select(Trip.start_at, Trip.energy_kwh, Trip.cost_amount),
        select(ChargeSession.start_at, ChargeSession.cost_amount),
        select(CapacityEstimate.at, CapacityEstimate.median_at, CapacityEstimate.median_capacity_kwh),
    )
    return [sorted(db.session.execute(statement.filter_by(car_id=car.id))) for statement in statements]


def count_statements(cars):
    statements = []

    def record_statement(*args):
        statements.append(args)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    update_derived_figures(cars, {car.id: EVENING_START for car in cars})
    event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_trip_uses_nominal_then_latest_estimate_then_median(car):
    for days_ago, capacity_kwh in ((30, 60), (20, 70), (10, 90)):
        record_capacity(car, days_ago, capacity_kwh)

    trips = [record_trip(car, days_ago) for days_ago in (35, 25, 5)]

    assert [trip.energy_kwh for trip in trips] == pytest.approx([7.85, 6, 7])


def test_trip_price_is_energy_weighted_average_of_previous_30_days(car):
    for days_ago, energy_kwh, amount in ((41, 10, 99), (39, 30, 6), (11, 10, 6), (9, 10, 99)):
        start_at = EVENING_START - timedelta(days=days_ago)
        record_session(car, start_at, energy_kwh, override_total=amount, override_currency="EUR")

    trip = record_trip(car, days_ago=10)

    assert (trip.energy_kwh, trip.cost_amount) == (pytest.approx(7.85), Decimal("2.36"))


def test_unrecorded_session_gets_energy_from_capacity_and_no_tariff_cost(client, car):
    save_tariffs(client, PEAK_TARIFF)
    record_capacity(car, days_ago=5, capacity_kwh=70)

    session = record_session(car, soc=(40, 60), is_unrecorded=True, energy_estimated=True, encoded_curves=None)

    assert (session.energy_added_kwh, session.cost_amount) == (pytest.approx(14), None)


def test_no_estimate_is_stored_without_diagnostics_consent(app):
    record_capacity(create_car(create_user(has_diagnostics_consent=False)), days_ago=0, capacity_kwh=70)

    assert db.session.scalars(select(CapacityEstimate)).all() == []


def test_resumed_session_loses_its_estimate(car):
    session = record_capacity(car, days_ago=0, capacity_kwh=70)
    session.status, session.end_at = "active", None

    derive_figures(car, session.start_at)

    assert db.session.scalars(select(CapacityEstimate)).all() == []


def test_figures_do_not_depend_on_arrival_order(client, user):
    save_tariffs(client, PEAK_TARIFF)
    in_order_car, shuffled_car = create_car(user), create_car(user)

    record_history(in_order_car, (200, 150, 145, 100, 95, 20, 3))
    record_history(shuffled_car, (95, 3, 200, 145, 20, 150, 100))

    assert read_figures(shuffled_car) == read_figures(in_order_car)


def test_chunked_recompute_equals_incremental_processing(client, user, monkeypatch):
    days_ago_values = (200, 150, 145, 100, 95, 20, 3)
    recomputed_car = create_car(user)
    record_history(recomputed_car, days_ago_values)
    monkeypatch.setattr(tasks, "CHUNK_SESSION_COUNT", 2)

    save_tariffs(client, PEAK_TARIFF)

    incremental_car = create_car(user)
    record_history(incremental_car, days_ago_values)
    assert read_figures(recomputed_car) == read_figures(incremental_car)


def test_statement_count_does_not_grow_with_car_count(user):
    cars = [create_car(user) for _ in range(6)]
    for car in cars:
        create_trip(car, EVENING_START, start_soc=60, end_soc=50)

    one_car_count = count_statements(cars[:1])
    five_car_count = count_statements(cars[1:])

    assert five_car_count == one_car_count


def test_moved_home_reclassifies_sessions(car, user):
    session = record_session(car)
    user.home_lat += 0.01

    request_recompute(user.id)
    db.session.commit()
    run_recompute_task()

    assert session.location_type == "other"


def test_failing_car_is_postponed_and_does_not_block_others(client, user):
    failing_session = record_session(create_car(user), encoded_curves=b"corrupt")
    valid_session = record_session(create_car(user))

    save_tariffs(client, PEAK_TARIFF)

    assert valid_session.cost_amount == 3
    assert db.session.scalars(select(RecomputeRequest.car_id)).all() == [failing_session.car_id]
