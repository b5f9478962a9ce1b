"""One fixed scenario, sent through Kafka for any number of cars, and the rows that it produces."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Text, func, literal, select

from dev.simulator import CarSimulator
from dev.tariffs import SAMPLE_TARIFFS
from dev.waiting import wait_until
from joulebook.alerts.models import AlertEvent
from joulebook.battery.models import CapacityEstimate
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.recompute.models import RecomputeRequest
from joulebook.telemetry.models import PendingRange, TelemetryRecord
from joulebook.trips.models import Trip
from tests.factories import create_car, create_token, create_user
from tests.folding import encode_messages

# The scenario takes under 30 min. Its alerts must be under an hour old by the system clock, which the processes use.
SCENARIO_AGE = timedelta(minutes=35)
ID_COLUMN_NAMES = {"id", "car_id", "session_id"}
COMPARED_COLUMNS = {
    "trips": [column for column in Trip.__table__.columns if column.name not in ID_COLUMN_NAMES],
    "sessions": [column for column in ChargeSession.__table__.columns if column.name not in ID_COLUMN_NAMES],
    "estimates": [column for column in CapacityEstimate.__table__.columns if column.name not in ID_COLUMN_NAMES],
    "alerts": [
        AlertEvent.at,
        AlertEvent.type,
        AlertEvent.details.op("-")(literal("session_id", Text)).label("details"),
    ],
}


def get_scenario_start():
    return datetime.now(UTC).replace(microsecond=0) - SCENARIO_AGE


def query_value(statement):
    """End the transaction, whose table locks would otherwise block the faults."""
    value = db.session.scalar(statement)
    db.session.commit()
    return value


def count_rows(model, *conditions):
    return query_value(select(func.count()).select_from(model).where(*conditions))


class Recording:
    """A new user's car, with the scenario's records in two parts. Each part ends parked, with no timeout pending."""

    def __init__(self, deployment, start_at):
        self.deployment = deployment
        self.user = create_user()
        self.token = create_token(self.user)
        self.published_times = set()
        self.save_tariffs(SAMPLE_TARIFFS)
        self.car = create_car(self.user)

        simulator = CarSimulator(vin=self.car.vin, start_at=start_at, soc_pct=35)
        simulator.drive(km=2).park().charge(to_soc=70, is_dc=True).park(minutes=1).unplug()
        self.first_records = simulator.set_tire_pressure("rl", 2.3).park(minutes=1).lock().take_records()
        simulator.offer_update().drive(km=3).park(minutes=6)
        self.last_records = simulator.set_outside_temp(20).take_records()

    def save_tariffs(self, tariffs):
        body = {"tariffs": [tariff.model_dump(mode="json", exclude_unset=True) for tariff in tariffs]}
        self.deployment.send_request("PUT", "/tariffs", self.token, json=body).raise_for_status()

    def publish_records(self, records=None):
        records = records or self.first_records + self.last_records
        self.published_times |= {record["createdAt"] for record in records}
        return self.publish_payloads(encode_messages(records))

    def publish_payloads(self, payloads):
        self.deployment.kafka.produce_messages((self.car.vin, payload) for payload in payloads)
        return self

    def wait_for_storage(self):
        wait_until(lambda: self._count_rows(TelemetryRecord) == len(self.published_times), "the records to be stored")
        return self

    def wait_for_processing(self):
        self.wait_for_storage()
        wait_until(lambda: not self._count_rows(PendingRange), "the records to be processed")
        wait_until(lambda: not self._count_rows(RecomputeRequest), "the recompute to finish")
        return self

    def load_logbook(self):
        logbook = {}
        for name, columns in COMPARED_COLUMNS.items():
            statement = select(*columns).where(columns[0].table.c.car_id == self.car.id).order_by(*columns)
            logbook[name] = [row._asdict() for row in db.session.execute(statement)]
        db.session.commit()
        return logbook

    def _count_rows(self, model):
        return count_rows(model, model.car_id == self.car.id)
