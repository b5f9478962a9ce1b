"""Keeps each car's simulator in Redis, so that a command continues from the previous one, also after a restart."""

import pickle
from datetime import datetime, timedelta
from typing import cast

from dev.control.schemas import CarOptions
from dev.simulator import CarSimulator
from dev.simulator.car import SLEEP_TIMEOUT_SECONDS
from joulebook.cars.models import Car
from joulebook.services import build_redis_key, get_now, get_services


def create_simulator(car: Car, options: CarOptions, start_at: datetime) -> CarSimulator:
    user = car.user
    return CarSimulator(
        car.model,
        vin=car.vin,
        start_at=start_at.replace(microsecond=0),
        soc_pct=options.soc_pct,
        capacity_kwh=options.capacity_kwh or car.default_capacity_kwh,
        home=None if user.home_lat is None or user.home_lon is None else (user.home_lat, user.home_lon),
        position=(options.position.lat, options.position.lon) if options.position else None,
    )


def load_simulator(car: Car) -> CarSimulator:
    """Return the car's simulator, caught up with the dev clock."""
    # Rounded up, so that no new record is older than a timeout that the server has already run.
    now = get_now().replace(microsecond=0) + timedelta(seconds=1)
    stored_simulator = cast(bytes | None, get_services().redis.get(_build_key(car)))
    if stored_simulator is None:
        return create_simulator(car, CarOptions(), now)
    simulator = cast(CarSimulator, pickle.loads(stored_simulator))
    if simulator.is_charging:
        return simulator.park(until=now)
    if (now - simulator.now).total_seconds() < SLEEP_TIMEOUT_SECONDS:
        return simulator.wait(until=now)
    return simulator.sleep(until=now)


def save_simulator(car: Car, simulator: CarSimulator) -> None:
    get_services().redis.set(_build_key(car), pickle.dumps(simulator))


def _build_key(car: Car) -> str:
    return build_redis_key(f"dev:simulator:{car.id}")
