"""Each alert type, from the simulator's telemetry records to the PushSender."""

from datetime import UTC, datetime, time

import pytest
from sqlalchemy import select

from dev.control.users import process_records
from dev.simulator import DEFAULT_HOME, CarSimulator
from dev.simulator.alert_scenarios import ALERT_SCENARIOS
from joulebook.alerts.tasks import deliver_alerts
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from tests.factories import create_car, create_user

EXPECTED_TEXTS = {
    "charge_finished": (
        "Aurora finished charging",
        "Charging finished at 08:11. The battery was at 72%. 2 kWh were added.",
    ),
    "charge_interrupted": (
        "Aurora stopped charging",
        "Charging stopped early at 08:11. The battery was at 72%, short of your 80% limit.",
    ),
    "charge_no_power": ("Aurora isn't charging", "It was plugged in but had no power at 08:05. Check the charger."),
    "not_plugged_in": ("Aurora isn't plugged in", "It was at home without the cable at 21:00. The battery was at 15%."),
    "left_unlocked": ("Aurora was left unlocked", "It was still unlocked at 08:10, with nobody at the wheel."),
    "window_open": ("Aurora has a window open", "The rear driver window was still open at 08:10."),
    "low_tire_pressure": ("Aurora has low tire pressure", "The rear left tire was low at 08:00 (2.3 bar)."),
    "low_battery": ("Aurora's battery is low", "It fell below your threshold at 08:03. The battery was at 15%."),
    "software_update": ("Aurora has a software update", "Version 2026.38.7 became available at 08:00."),
}


@pytest.fixture
def run_scenario(app, clock):
    def run_scenario(alert_type, **user_columns):
        home_lat, home_lon = DEFAULT_HOME
        user = create_user(timezone="Europe/Berlin", home_lat=home_lat, home_lon=home_lon, **user_columns)
        car = create_car(user, name="Aurora")
        simulator = ALERT_SCENARIOS[alert_type](CarSimulator(vin=car.vin, start_at=clock.now), user.zone_info)
        clock.now = simulator.now
        process_records(simulator.records)
        deliver_alerts()

    return run_scenario


@pytest.mark.parametrize("alert_type", ALERT_SCENARIOS)
def test_records_reach_the_push_sender_as_one_alert_with_its_text(run_scenario, push_sender, alert_type):
    run_scenario(alert_type)

    texts = [(alert.title, alert.body) for alert in push_sender.sent_alerts if alert.type == alert_type]
    assert texts == [EXPECTED_TEXTS[alert_type]]


@pytest.mark.parametrize("alert_type", ["charge_finished", "charge_interrupted", "charge_no_power"])
def test_charge_alert_names_its_session(run_scenario, push_sender, alert_type):
    run_scenario(alert_type)

    assert [alert.charge_id for alert in push_sender.sent_alerts] == [
        db.session.scalars(select(ChargeSession.id)).one()
    ]


@pytest.mark.parametrize(
    "user_columns", [{"disabled_alert_categories": ["security"]}, {"muted_alert_types": ["window_open"]}]
)
def test_alert_that_is_turned_off_is_not_sent(run_scenario, push_sender, user_columns):
    run_scenario("window_open", **user_columns)

    assert push_sender.sent_alerts == []


def test_quiet_hours_end_at_local_time_after_daylight_saving_ends(run_scenario, clock, push_sender):
    clock.now = datetime(2026, 10, 24, 21, tzinfo=UTC)

    run_scenario("left_unlocked", quiet_start=time(22), quiet_end=time(7))

    assert [alert.deferred_until for alert in push_sender.scheduled_alerts] == [datetime(2026, 10, 25, 6, tzinfo=UTC)]
