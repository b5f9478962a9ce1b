"""The text of an alert. Each body states its time, so that it stays true when it is deferred or emailed."""

from typing import Any, NamedTuple, assert_never

from joulebook.accounts.models import User
from joulebook.alerts.models import AlertEvent
from joulebook.cars.models import Car
from joulebook.wording.car_parts import format_tires, format_windows, join_phrases
from joulebook.wording.quantities import format_energy, format_percent, format_pressure
from joulebook.wording.times import format_time_phrase


class AlertText(NamedTuple):
    title: str
    body: str


def compose_alert_text(alert: AlertEvent, car: Car) -> AlertText:
    # A title is also an email subject, which cannot contain a line break.
    name, details = " ".join(car.name.split()), alert.details
    time = format_time_phrase(alert.at, alert.deferred_until or alert.at, car.user.zone_info)
    level = describe_level(details)
    match alert.type:
        case "charge_finished":
            return AlertText(f"{name} finished charging", f"Charging finished {time}.{level}{describe_energy(details)}")
        case "charge_interrupted":
            return AlertText(f"{name} stopped charging", f"Charging stopped early {time}.{describe_shortfall(details)}")
        case "charge_no_power":
            return AlertText(f"{name} isn't charging", f"It was plugged in but had no power {time}. Check the charger.")
        case "not_plugged_in":
            return AlertText(f"{name} isn't plugged in", f"It was at home without the cable {time}.{level}")
        case "left_unlocked":
            return AlertText(f"{name} was left unlocked", f"It was still unlocked {time}, with nobody at the wheel.")
        case "window_open":
            return AlertText(f"{name} has a window open", f"{describe_windows(details)} still open {time}.")
        case "low_tire_pressure":
            return AlertText(f"{name} has low tire pressure", describe_tires(details, time, car.user))
        case "low_battery":
            return AlertText(f"{name}'s battery is low", f"It fell below your threshold {time}.{level}")
        case "software_update":
            return AlertText(f"{name} has a software update", f"Version {details['version']} became available {time}.")
        case _:
            assert_never(alert.type)


def describe_level(details: dict[str, Any]) -> str:
    soc_pct = details.get("soc_pct")
    return "" if soc_pct is None else f" The battery was at {format_percent(soc_pct)}."


def describe_energy(details: dict[str, Any]) -> str:
    energy_kwh = details.get("energy_kwh")
    return f" {format_energy(energy_kwh)} were added." if energy_kwh else ""


def describe_shortfall(details: dict[str, Any]) -> str:
    soc_pct, limit_soc_pct = details.get("soc_pct"), details.get("limit_soc_pct")
    if soc_pct is None or limit_soc_pct is None:
        return describe_level(details)
    return f" The battery was at {format_percent(soc_pct)}, short of your {format_percent(limit_soc_pct)} limit."


def describe_windows(details: dict[str, Any]) -> str:
    windows = details["windows"]
    return f"{format_windows(windows).capitalize()} {'was' if len(windows) == 1 else 'were'}"


def describe_tires(details: dict[str, Any], time: str, user: User) -> str:
    # A pressure is None when the car raised its own warning without a reading.
    pressures_bar: dict[str, float | None] = details["tires"]
    sentence = f"{format_tires(list(pressures_bar)).capitalize()} {'was' if len(pressures_bar) == 1 else 'were'} low"
    readings = [format_pressure(bar, user.pressure_unit) for bar in pressures_bar.values() if bar is not None]
    if len(readings) < len(pressures_bar):
        return f"{sentence} {time}."
    return f"{sentence} {time} ({join_phrases(readings)})."
