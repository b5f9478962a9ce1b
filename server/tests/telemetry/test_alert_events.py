from datetime import UTC, datetime, time, timedelta

import pytest

from dev.simulator import CarSimulator
from joulebook.alerts.models import AlertEvent
from joulebook.database import db
from joulebook.telemetry.processor import process_due_cars
from joulebook.telemetry.scheduling import request_processing
from tests.factories import START_TIME, create_car, create_user
from tests.telemetry.pipeline import deliver_new_records, deliver_records, load_rows

REMINDER_AT = datetime(2026, 9, 14, 19, tzinfo=UTC)


def load_alerts():
    return load_rows(AlertEvent, AlertEvent.at)


def load_alert_types():
    return [alert.type for alert in load_alerts()]


@pytest.mark.parametrize(
    ("run_steps", "expected_types"),
    [
        (lambda car: car.charge(kwh=1, minutes=10), ["charge_finished"]),
        (lambda car: car.charge(minutes=5).interrupt_charge().wait(minutes=2), ["charge_interrupted"]),
        (lambda car: car.plug_in(has_power=False).wait(minutes=6), ["charge_no_power"]),
        (lambda car: car.unlock().sleep(minutes=11), ["left_unlocked"]),
        (lambda car: car.open_window().sleep(minutes=11), ["window_open"]),
        (lambda car: car.set_tire_pressure("rl", 2.5), ["low_tire_pressure"]),
        (lambda car: car.set_tire_pressure("rl", 3.0, has_warning=True), ["low_tire_pressure"]),
        (lambda car: car.set_soc(19).wait(minutes=6), ["low_battery"]),
        (lambda car: car.offer_update(), ["software_update"]),
        (lambda car: car.unlock().wait(minutes=9).lock().wait(minutes=5), []),
        (lambda car: car.send_values({"DriverSeatOccupied": True}).unlock().open_window().wait(minutes=15), []),
        (lambda car: car.charge(minutes=5).unplug().wait(minutes=5), []),
        (lambda car: car.charge(minutes=5).schedule_charge().wait(minutes=10), []),
    ],
)
def test_condition_raises_its_alert(simulator, run_steps, expected_types):
    deliver_new_records(run_steps(simulator))

    assert load_alert_types() == expected_types


def test_false_soc_reading_raises_no_alert_while_it_waits_for_correction(simulator):
    deliver_new_records(simulator.sleep(hours=9).send_values({"Soc": 0}).wait(seconds=29))

    deliver_new_records(simulator.wake().wait(minutes=10))

    assert load_alert_types() == []


def test_low_soc_after_silence_raises_alert_with_no_further_record(simulator, clock):
    deliver_new_records(simulator.sleep(hours=9).set_soc(10))

    clock.advance_time(seconds=90)
    process_due_cars()

    assert load_alert_types() == ["low_battery"]


def test_condition_that_held_record_clears_raises_no_alert(simulator):
    simulator.unlock().wait(minutes=9).send_values({"Soc": 0}).wait(seconds=10).lock()

    deliver_new_records(simulator.sleep(minutes=2))
    deliver_new_records(simulator.wake())

    assert load_alert_types() == []


def test_alert_that_falls_due_during_hold_fires_at_its_end(simulator):
    deliver_new_records(simulator.unlock().wait(minutes=9).send_values({"Soc": 0}).sleep(minutes=2))

    deliver_new_records(simulator.sleep(minutes=4))

    assert load_alert_types() == ["left_unlocked"]


def test_alert_of_silent_car_fires_on_time(simulator, clock):
    deliver_new_records(simulator.unlock())

    clock.advance_time(minutes=10)
    process_due_cars()

    assert [alert.at for alert in load_alerts()] == [clock.now]


@pytest.mark.parametrize(("warm_bar", "expected_count"), [(2.75, 1), (2.8, 2)])
def test_tire_alert_repeats_only_after_clearing_margin(simulator, warm_bar, expected_count):
    for bar in (2.5, warm_bar, 2.5):
        deliver_new_records(simulator.sleep(hours=2).set_tire_pressure("fl", bar))

    assert len(load_alerts()) == expected_count


def test_condition_within_hourly_limit_fires_when_hour_ends(simulator):
    deliver_new_records(simulator.unlock().wait(minutes=10))
    deliver_new_records(simulator.lock().unlock().wait(minutes=30))
    count_within_hour = len(load_alerts())

    deliver_new_records(simulator.sleep(minutes=31))

    first_alert, second_alert = load_alerts()
    assert (count_within_hour, second_alert.at - first_alert.at) == (1, timedelta(hours=1))


def test_interruption_alerts_once_per_session(simulator):
    for _ in range(2):
        deliver_new_records(simulator.charge(minutes=5).interrupt_charge().wait(hours=2))

    assert load_alert_types() == ["charge_interrupted"]


def test_old_event_raises_nothing_but_old_condition_that_holds_does(simulator):
    deliver_new_records(simulator.charge(kwh=1, minutes=10).open_window().sleep(hours=5))

    assert load_alert_types() == ["window_open"]


def test_refold_repeats_no_alert(simulator):
    records = simulator.wait(minutes=6).unlock().wait(minutes=20).records
    deliver_records(records[1:], simulator.now)

    deliver_records(records[:1], simulator.now + timedelta(hours=3))

    assert load_alert_types() == ["left_unlocked"]


def test_plug_in_reminder_fires_each_evening_at_21_local_time(simulator):
    deliver_new_records(simulator.set_soc(18).wait(minutes=6))
    for day_count in range(2):
        deliver_new_records(simulator.sleep(until=REMINDER_AT + timedelta(days=day_count)))

    reminder_times = [alert.at for alert in load_alerts() if alert.type == "not_plugged_in"]
    assert reminder_times == [REMINDER_AT, REMINDER_AT + timedelta(days=1)]


@pytest.mark.parametrize("run_steps", [lambda car: car.plug_in(), lambda car: car.drive(km=3).park(minutes=1)])
def test_no_plug_in_reminder_with_cable_in_or_away_from_home(car, run_steps):
    deliver_new_records(run_steps(CarSimulator(vin=car.vin, soc_pct=18)).sleep(until=REMINDER_AT))

    assert load_alert_types() == ["low_battery"]


def test_alert_in_quiet_hours_is_deferred(app):
    car = create_car(create_user(quiet_start=time(22), quiet_end=time(9)))

    deliver_new_records(CarSimulator(vin=car.vin).offer_update())

    assert [alert.deferred_until for alert in load_alerts()] == [START_TIME + timedelta(hours=1)]


@pytest.mark.parametrize("rules", [{"disabled_alert_categories": ["security"]}, {"muted_alert_types": ["window_open"]}])
def test_disabled_alert_is_not_raised(app, rules):
    car = create_car(create_user(**rules))

    deliver_new_records(CarSimulator(vin=car.vin).open_window().offer_update().wait(minutes=11))

    assert load_alert_types() == ["software_update"]


def test_raised_threshold_applies_to_sleeping_car(user, simulator):
    deliver_new_records(simulator.set_soc(30).park(hours=2))

    user.low_soc_pct = 40
    request_processing(user.id)
    db.session.commit()
    process_due_cars()

    assert [(alert.type, alert.details) for alert in load_alerts()] == [("low_battery", {"soc_pct": 30})]
