"""Every kind of record of one account, as flat tables. Each column name ends in its metric unit."""

from collections.abc import Iterable, Iterator, Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, undefer

from joulebook.accounts.models import User
from joulebook.alerts.models import AlertEvent
from joulebook.api.pagination import iterate_rows
from joulebook.auth.models import AuthSession
from joulebook.battery.models import CapacityEstimate
from joulebook.billing.models import Subscription
from joulebook.cars.models import Car
from joulebook.cars.service import list_user_cars
from joulebook.cars.snapshots import build_snapshot
from joulebook.charges.curves import load_charge_samples
from joulebook.charges.models import ChargeSession
from joulebook.database import Base, db
from joulebook.exports.csv_format import Cell
from joulebook.exports.trip_csv import TRIP_HEADER, build_trip_rows
from joulebook.services import get_now
from joulebook.tariffs.models import Tariff
from joulebook.telemetry.models import TelemetryRecord
from joulebook.tesla.models import CarLink, TeslaAccount
from joulebook.trips.models import Trip
from joulebook.trips.points import load_trip_points

# Credentials and their hashes, and the compressed series that have tables of their own.
OMITTED_COLUMN_PREFIXES = ("encrypted_", "encoded_", "token_hash", "config_digest")


class Table(NamedTuple):
    name: str
    header: Sequence[str]
    rows: Iterable[Sequence[Cell]]


def list_account_tables(user: User) -> list[Table]:
    """The rows are lazy: a table is read when it is streamed."""
    cars = list_user_cars(user)
    car_ids = [car.id for car in cars]
    return [
        build_small_table("account", User, User.id, [user.id]),
        build_small_table("subscription", Subscription, Subscription.user_id, [user.id]),
        build_small_table("sign_ins", AuthSession, AuthSession.user_id, [user.id]),
        build_small_table("tariffs", Tariff, Tariff.user_id, [user.id]),
        build_small_table("tesla_accounts", TeslaAccount, TeslaAccount.user_id, [user.id]),
        build_small_table("cars", Car, Car.id, car_ids),
        build_small_table("car_links", CarLink, CarLink.car_id, car_ids),
        Table("car_states", ("car_id", "snapshot"), iterate_snapshots(cars)),
        Table("trips", TRIP_HEADER, build_trip_rows(user, iterate_trips(car_ids))),
        Table(
            "trip_points",
            ("trip_id", "at", "lat_deg", "lon_deg", "speed_kmh", "soc_pct", "is_after_gap"),
            iterate_trip_points(car_ids),
        ),
        build_table("charge_sessions", ChargeSession, iterate_charge_sessions(car_ids)),
        Table(
            "charge_samples",
            ("session_id", "at", "power_kw", "soc_pct", "is_after_gap"),
            iterate_charge_samples(car_ids),
        ),
        build_large_table("capacity_estimates", CapacityEstimate.at, CapacityEstimate.session_id, car_ids),
        build_large_table("alerts", AlertEvent.at, AlertEvent.id, car_ids),
        build_large_table("recent_telemetry", TelemetryRecord.created_at, TelemetryRecord.car_id, car_ids),
    ]


def build_table(name: str, model: type[Base], rows: Iterable[Base]) -> Table:
    columns = [column.name for column in model.__table__.columns if not column.name.startswith(OMITTED_COLUMN_PREFIXES)]
    header = [f"{column}{find_unit_suffix(column)}" for column in columns]
    return Table(name, header, ([getattr(row, column) for column in columns] for row in rows))


def find_unit_suffix(column: str) -> str:
    """Return the unit of the few columns whose names lack one."""
    if column.endswith("_soc"):
        return "_pct"
    return "_deg" if column.rpartition("_")[2] in ("lat", "lon") else ""


def build_small_table(
    name: str, model: type[Base], owner_column: InstrumentedAttribute[UUID], owner_ids: Sequence[UUID]
) -> Table:
    return build_table(name, model, db.session.scalars(select(model).where(owner_column.in_(owner_ids))).all())


def build_large_table(
    name: str, time_column: InstrumentedAttribute[Any], id_column: InstrumentedAttribute[UUID], car_ids: Sequence[UUID]
) -> Table:
    model: Any = time_column.class_
    statements = (select(model).where(model.car_id == car_id) for car_id in car_ids)
    return build_table(
        name, model, (row for query in statements for row in iterate_rows(query, time_column, id_column))
    )


def iterate_snapshots(cars: Sequence[Car]) -> Iterator[Sequence[Cell]]:
    for car in cars:
        yield car.id, build_snapshot(car, get_now()).model_dump(mode="json")


def iterate_trips(car_ids: Sequence[UUID]) -> Iterator[Trip]:
    for car_id in car_ids:
        statement = select(Trip).where(Trip.car_id == car_id, ~Trip.is_deleted).options(undefer(Trip.encoded_points))
        yield from iterate_rows(statement, Trip.start_at, Trip.id)


def iterate_trip_points(car_ids: Sequence[UUID]) -> Iterator[Sequence[Cell]]:
    for trip in iterate_trips(car_ids):
        trip_id = str(trip.id)
        for point in load_trip_points(trip):
            yield trip_id, point.at, point.lat, point.lon, point.speed_kmh, point.soc_pct, point.is_after_gap


def iterate_charge_sessions(car_ids: Sequence[UUID]) -> Iterator[ChargeSession]:
    for car_id in car_ids:
        statement = select(ChargeSession).where(ChargeSession.car_id == car_id)
        yield from iterate_rows(
            statement.options(undefer(ChargeSession.encoded_curves)), ChargeSession.start_at, ChargeSession.id
        )


def iterate_charge_samples(car_ids: Sequence[UUID]) -> Iterator[Sequence[Cell]]:
    for session in iterate_charge_sessions(car_ids):
        session_id = str(session.id)
        for sample in load_charge_samples(session):
            yield session_id, sample.at, sample.power_kw, sample.soc_pct, sample.is_after_gap
