"""A car with one of every kind of record, made by the real ingest path."""

from sqlalchemy import select

from dev.fake_tesla.links import attach_link
from dev.simulator import CarSimulator
from joulebook.alerts.models import AlertEvent
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.processor import process_due_cars
from joulebook.tesla.models import TeslaAccount
from joulebook.trips.models import Trip
from tests.charges.factories import PEAK_TARIFF, save_tariffs
from tests.folding import encode_messages


def ingest_simulation(simulator, clock):
    clock.now = simulator.now
    ingest_messages(encode_messages(simulator.take_records()))
    process_due_cars()
    db.session.expire_all()


def record_history(car, client, clock):
    """Record a priced home charge with its estimate and alert, then a 12 km trip with a gap."""
    attach_link(car)
    db.session.commit()
    save_tariffs(client, PEAK_TARIFF)
    simulator = CarSimulator(vin=car.vin, soc_pct=30).charge(to_soc=80).unplug()
    ingest_simulation(simulator.drive(km=12, outage_seconds=90).park(minutes=6), clock)


def record_resources(car, client, clock):
    record_history(car, client, clock)
    return load_resource_ids(car)


def load_resource_ids(car):
    """Return an id of each kind of record, by the name of the API parameter that takes it."""
    models = {"trip_id": Trip, "charge_id": ChargeSession, "alert_id": AlertEvent, "account_id": TeslaAccount}
    ids = {name: db.session.scalars(select(model.id).limit(1)).one() for name, model in models.items()}
    db.session.commit()
    return ids | {"car_id": car.id, "carId": car.id}
