"""A car with one of every kind of record, made by the real ingest path."""

from dev.fake_tesla.links import attach_link
from dev.simulator import CarSimulator
from joulebook.database import db
from joulebook.telemetry.ingest import ingest_messages
from joulebook.telemetry.processor import process_due_cars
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
