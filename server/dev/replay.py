"""Replays scenario files through the decoder, storage, processor and HTTP API, and prints one JSON line per file.

A scenario has `user`, `car`, `tariffs`, `deliveries` (each a `receivedAt` and a Fleet Telemetry `record`) and `endAt`.
"""

import gc
import json
import os
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, time, timedelta
from itertools import chain
from pathlib import Path
from typing import Any
from uuid import uuid4

import click
from flask import Flask
from sqlalchemy import delete, func, select

from dev.databases import create_scratch_database
from dev.fakes import FakeClock
from dev.settings import DevSettings
from joulebook.accounts.models import User
from joulebook.alerts.delivery import deliver_due_alerts
from joulebook.alerts.models import AlertEvent
from joulebook.app import create_app, create_services
from joulebook.auth.sessions import create_session
from joulebook.billing.models import Subscription
from joulebook.cars.models import Car
from joulebook.database import db
from joulebook.logbook.vehicles import decode_model, decode_model_year, get_nominal_capacity_kwh
from joulebook.recompute.tasks import process_recompute_requests
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.models import CarLogbook
from joulebook.telemetry.processor import process_due_cars
from joulebook.telemetry.towns import load_gazetteer

Json = dict[str, Any]

LINK_AGE = timedelta(days=30)
MAX_PROCESS_COUNT = 4


class ApiClient:
    def __init__(self, app: Flask, token: str) -> None:
        self._app, self._token = app, token

    def send_request(self, method: str, path: str, **options: Any) -> Json:
        # A new app context gives the request its own database session.
        with self._app.app_context():
            headers = {"Authorization": f"Bearer {self._token}"}
            response = self._app.test_client().open(path, method=method, headers=headers, **options)
        if response.status_code != 200:
            raise click.ClickException(f"{method} {path} returned {response.status_code}: {response.text}")
        return dict(response.get_json())

    def list_items(self, path: str, **query: str) -> list[Json]:
        """Return the items of every page, oldest first."""
        page = self.send_request("GET", path, query_string=query)
        items = [page["active"]] if page.get("active") else []
        items += page["items"]
        while page.get("nextCursor"):
            page = self.send_request("GET", path, query_string=query | {"cursor": page["nextCursor"]})
            items += page["items"]
        return items[::-1]

    def list_details(self, path: str, **query: str) -> list[Json]:
        return [self.send_request("GET", f"{path}/{item['id']}") for item in self.list_items(path, **query)]


def create_owner_and_car(scenario: Json, start_at: datetime, end_at: datetime) -> Car:
    settings, vin = scenario["user"], scenario["car"]["vin"]
    model, model_year = decode_model(vin), decode_model_year(vin)
    if model is None:
        raise click.ClickException(f"car.vin must be that of a supported model, got {vin!r}")
    user = User(
        email="replay@example.com",
        created_at=start_at - LINK_AGE,
        timezone=settings["timezone"],
        home_lat=settings["homeLat"] if settings["consent"]["location"] else None,
        home_lon=settings["homeLon"] if settings["consent"]["location"] else None,
        quiet_start=settings["quietStart"] and time.fromisoformat(settings["quietStart"]),
        quiet_end=settings["quietEnd"] and time.fromisoformat(settings["quietEnd"]),
        subscription=Subscription(plan="yearly", state="active", expires_at=end_at + timedelta(days=1)),
        **{f"has_{category}_consent": is_given for category, is_given in settings["consent"].items()},
    )
    car = Car(
        user=user,
        vin=vin,
        name="Replay",
        model=model.value,
        model_year=model_year,
        default_capacity_kwh=get_nominal_capacity_kwh(model, model_year, trim=None),
        capacity_override_kwh=scenario["car"]["nominalCapacityKwh"],
        linked_at=start_at - LINK_AGE,
    )
    db.session.add(car)
    db.session.commit()
    return car


def run_background_work() -> None:
    process_due_cars()
    deliver_due_alerts()


def advance_clock(clock: FakeClock, until: datetime) -> None:
    """Stop at each timeout and deferred alert on the way."""
    next_timeout = select(func.min(CarLogbook.due_at)).scalar_subquery()
    next_delivery = select(func.min(AlertEvent.deferred_until)).where(AlertEvent.delivered_at.is_(None))
    next_due_time = select(func.least(next_timeout, next_delivery.scalar_subquery()))
    while (due_at := db.session.scalar(next_due_time)) and clock.now < due_at <= until:
        clock.now = due_at
        run_background_work()
    clock.now = until


def deliver_records(clock: FakeClock, deliveries: list[Json]) -> None:
    for delivery in deliveries:
        advance_clock(clock, max(clock.now, datetime.fromisoformat(delivery["receivedAt"])))
        ingest_messages([json.dumps(delivery["record"]).encode()])
        run_background_work()


def replay_scenario(app: Flask, clock: FakeClock, scenario: Json) -> Json:
    end_at = datetime.fromisoformat(scenario["endAt"])
    clock.now = min([end_at, *(datetime.fromisoformat(delivery["receivedAt"]) for delivery in scenario["deliveries"])])
    car = create_owner_and_car(scenario, clock.now, end_at)
    if scenario["tariffs"]:
        sign_in(app, car.user).send_request("PUT", "/tariffs", json={"tariffs": scenario["tariffs"]})
    deliver_records(clock, scenario["deliveries"])
    advance_clock(clock, end_at)
    process_recompute_requests()

    client, car_id = sign_in(app, car.user), str(car.id)
    return {
        "car": client.send_request("GET", "/cars")["items"][0],
        "snapshot": client.send_request("GET", f"/cars/{car_id}/snapshot"),
        "trips": client.list_details("/trips", carId=car_id),
        "charges": client.list_details("/charges", carId=car_id),
        "capacity": client.send_request("GET", "/capacity", query_string={"carId": car_id}),
        "alerts": client.list_items("/alerts"),
    }


def sign_in(app: Flask, user: User) -> ApiClient:
    token = create_session(user)
    db.session.commit()
    return ApiClient(app, token)


def replay_in_scratch_database(paths: Sequence[Path]) -> list[str]:
    """Return one JSON line per path."""
    with create_scratch_database(DevSettings().database_url) as database_url:
        settings = DevSettings(database_url=database_url, redis_namespace=f"joulebook_replay_{uuid4().hex}")
        clock = FakeClock(datetime.now(UTC))
        app = create_app(replace(create_services(settings), clock=clock))
        app.extensions["celery"].conf.task_always_eager = True
        lines = []
        for path in paths:
            with app.app_context():
                lines.append(json.dumps(replay_scenario(app, clock, json.loads(path.read_text()))))
                db.session.execute(delete(User))
                db.session.commit()
        return lines


@click.command(help=__doc__)
@click.argument("paths", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path))
def replay_files(paths: tuple[Path, ...]) -> None:
    # Forked processes share it.
    load_gazetteer()
    gc.freeze()
    # Each process has its own clock, and so its own database. Dealing by size balances their load.
    paths_by_size = sorted(set(paths), key=lambda path: path.stat().st_size)
    process_count = min(len(paths_by_size), os.cpu_count() or 1, MAX_PROCESS_COUNT)
    path_groups = [paths_by_size[index::process_count] for index in range(process_count)]
    with ProcessPoolExecutor(process_count) as executor:
        lines = chain.from_iterable(executor.map(replay_in_scratch_database, path_groups))
        line_by_path = dict(zip(chain.from_iterable(path_groups), lines, strict=True))
    for path in paths:
        click.echo(line_by_path[path])


if __name__ == "__main__":
    replay_files()
