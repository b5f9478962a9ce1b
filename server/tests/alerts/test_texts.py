import pytest

from joulebook.alerts.texts import compose_alert_text
from tests.factories import create_alert, create_car, create_user


@pytest.mark.parametrize(
    ("alert_type", "details", "expected_body"),
    [
        (
            "charge_finished",
            {"soc_pct": 80, "energy_kwh": 34.21},
            "Charging finished at 08:00. The battery was at 80%. 34.2 kWh were added.",
        ),
        ("charge_finished", {"soc_pct": None, "energy_kwh": None}, "Charging finished at 08:00."),
        (
            "charge_interrupted",
            {"soc_pct": 54.4, "limit_soc_pct": 80},
            "Charging stopped early at 08:00. The battery was at 54%, short of your 80% limit.",
        ),
        ("charge_no_power", {}, "It was plugged in but had no power at 08:00. Check the charger."),
        ("not_plugged_in", {"soc_pct": 15}, "It was at home without the cable at 08:00. The battery was at 15%."),
        ("left_unlocked", {}, "It was still unlocked at 08:00, with nobody at the wheel."),
        ("window_open", {"windows": ["rd"]}, "The rear driver window was still open at 08:00."),
        ("low_tire_pressure", {"tires": {"fr": 2.4}}, "The front right tire was low at 08:00 (2.4 bar)."),
        (
            "low_tire_pressure",
            {"tires": {"fl": None, "rr": 2.4}},
            "The front left and rear right tires were low at 08:00.",
        ),
        ("low_battery", {"soc_pct": 19}, "It fell below your threshold at 08:00. The battery was at 19%."),
        ("software_update", {"version": "2026.38.1"}, "Version 2026.38.1 became available at 08:00."),
    ],
)
def test_body_names_the_figures_and_the_local_time(car, alert_type, details, expected_body):
    text = compose_alert_text(create_alert(car, type=alert_type, details=details), car)

    assert text.body == expected_body
    assert text.title.startswith("Aurora")


def test_tire_pressure_is_in_the_users_unit(app):
    car = create_car(create_user(pressure_unit="psi"))

    text = compose_alert_text(create_alert(car, type="low_tire_pressure", details={"tires": {"fr": 2.4}}), car)

    assert text.body.endswith("(35 psi).")
