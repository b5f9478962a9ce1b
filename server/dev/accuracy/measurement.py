"""Runs one model's routine through the production ingest, rules and database."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from dev.accuracy.comparison import MatchCounts, compute_error_pct, compute_true_cost, count_matches
from dev.control.schemas import CarOptions, UserOptions
from dev.control.users import create_user, process_records
from dev.fakes import FakeClock
from dev.simulator import CarSimulator, Model, TrueSession
from dev.simulator.routine import Routine
from joulebook.battery.models import CapacityEstimate
from joulebook.battery.service import load_health_pct
from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.trips.models import Trip

LOSS_RATE = 0.02
# Below 100, so that the cap on the health figure cannot hide an overestimate.
INITIAL_HEALTH_PCT = 95

MAX_TOTAL_ERROR_PCT = 0.5
MAX_HEALTH_ERROR_POINTS = 1.5
MIN_MARGIN_COVERAGE_PCT = 95


@dataclass(frozen=True)
class Accuracy:
    trips: MatchCounts
    sessions: MatchCounts
    distance_error_pct: float
    cost_error_pct: float
    health_errors_points: list[float]
    """One for each day that shows a health figure."""
    estimate_count: int
    covered_estimate_count: int

    def list_missed_targets(self) -> list[str]:
        is_target_met = {
            "trips": self.trips.is_exact,
            "sessions": self.sessions.is_exact,
            "distance": abs(self.distance_error_pct) <= MAX_TOTAL_ERROR_PCT,
            "cost": abs(self.cost_error_pct) <= MAX_TOTAL_ERROR_PCT,
            "health": bool(self.health_errors_points) and self.health_errors_points[-1] <= MAX_HEALTH_ERROR_POINTS,
            "margin": self.covered_estimate_count * 100 >= self.estimate_count * MIN_MARGIN_COVERAGE_PCT,
        }
        return [name for name, is_met in is_target_met.items() if not is_met]


def measure_accuracy(model: Model, day_count: int, seed: int, clock: FakeClock) -> Accuracy:
    """Call in an app context whose services use `clock`."""
    dev_user = create_user(UserOptions(cars=[CarOptions(model=model, has_state=False)]))
    car = db.session.get_one(Car, dev_user.cars[0].id)
    nominal_kwh, timezone = car.nominal_capacity_kwh, car.user.zone_info
    simulator = CarSimulator(
        model,
        vin=car.vin,
        start_at=clock.now,
        capacity_kwh=nominal_kwh * INITIAL_HEALTH_PCT / 100,
        seed=seed,
        has_noise=True,
        loss_rate=LOSS_RATE,
    )

    health_errors = []
    for _ in Routine(simulator, timezone, seed).simulate_days(day_count):
        clock.now = simulator.now
        process_records(simulator.take_records())
        if (health_pct := load_health_pct(car)) is not None:
            health_errors.append(abs(health_pct - simulator.vehicle.capacity_kwh / nominal_kwh * 100))

    trips = db.session.scalars(select(Trip).filter_by(car_id=car.id)).all()
    sessions = db.session.scalars(select(ChargeSession).filter_by(car_id=car.id)).all()
    estimates = db.session.scalars(select(CapacityEstimate).filter_by(car_id=car.id)).all()
    return Accuracy(
        trips=count_matches(simulator.true_trips, trips),
        sessions=count_matches(simulator.true_sessions, sessions),
        distance_error_pct=compute_error_pct(
            sum(trip.distance_km for trip in trips), sum(trip.distance_km for trip in simulator.true_trips)
        ),
        cost_error_pct=compute_error_pct(
            float(sum(session.cost_amount or 0 for session in sessions)),
            sum(compute_true_cost(session, timezone) for session in simulator.true_sessions),
        ),
        health_errors_points=health_errors,
        estimate_count=len(estimates),
        covered_estimate_count=sum(
            abs(estimate.capacity_kwh - _get_true_capacity(simulator.true_sessions, estimate.at)) <= estimate.margin_kwh
            for estimate in estimates
        ),
    )


def _get_true_capacity(sessions: list[TrueSession], at: datetime) -> float:
    return min(sessions, key=lambda session: abs(session.end_at - at)).capacity_kwh
