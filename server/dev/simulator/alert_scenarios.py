"""One scenario per alert type. Each clears its condition first, so that it can run repeatedly on any idle car."""

from collections.abc import Callable
from datetime import time, timedelta
from zoneinfo import ZoneInfo

from dev.simulator.car import CarSimulator
from dev.simulator.local_time import get_next_local_time

REMINDER_TIME = time(21)


def _reset_battery(car: CarSimulator) -> CarSimulator:
    """Lower the level only: a rise outside a session would be logged as an unrecorded charge."""
    return car.unplug().park().set_soc(min(car.vehicle.soc_pct, 70))


def _drain_battery(car: CarSimulator) -> CarSimulator:
    if car.vehicle.soc_pct < 30:
        car.unplug().charge(100, minutes=10, is_dc=True)
    # A fall this sudden counts only when the SOC's resend confirms it.
    return car.unplug().park(minutes=3).set_soc(15).park(minutes=6)


def _wait_for_reminder(car: CarSimulator, timezone: ZoneInfo) -> CarSimulator:
    _drain_battery(car.drive_home())
    return car.park(until=get_next_local_time(car.now, REMINDER_TIME, timezone) + timedelta(minutes=1))


def _offer_next_update(car: CarSimulator) -> CarSimulator:
    year, week, _ = car.now.isocalendar()
    return car.offer_update(f"{year}.{week}.{car.now.hour + 1}")


ALERT_SCENARIOS: dict[str, Callable[[CarSimulator, ZoneInfo], CarSimulator]] = {
    "charge_finished": lambda car, _: _reset_battery(car).charge(kwh=2).park(minutes=3),
    "charge_interrupted": lambda car, _: _reset_battery(car).charge(80, minutes=10).interrupt_charge().park(minutes=2),
    "charge_no_power": lambda car, _: car.plug_in(has_power=False).park(minutes=6),
    "not_plugged_in": _wait_for_reminder,
    "left_unlocked": lambda car, _: car.park().lock().unlock().park(minutes=11),
    "window_open": lambda car, _: car.park().close_window("rd").open_window("rd").park(minutes=11),
    "low_tire_pressure": lambda car, _: car.set_tire_pressure("rl", 2.9).set_tire_pressure("rl", 2.3).park(minutes=1),
    "low_battery": lambda car, _: _drain_battery(car),
    "software_update": lambda car, _: _offer_next_update(car).park(minutes=1),
}
