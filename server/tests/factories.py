"""Committed rows with valid defaults. Keyword arguments override columns."""

from datetime import UTC, datetime, timedelta
from itertools import count

from flask import current_app
from flask.testing import FlaskClient

from joulebook.accounts.models import User
from joulebook.alerts.models import AlertEvent
from joulebook.auth.sessions import create_session
from joulebook.billing.models import Subscription
from joulebook.cars.models import Car
from joulebook.charges.models import ChargeSession
from joulebook.database import db
from joulebook.trips.models import Trip

START_TIME = datetime(2026, 9, 14, 6, tzinfo=UTC)
HOME_LAT, HOME_LON = 48.1, 11.5

serial_numbers = count(1)


class IsolatedClient(FlaskClient):
    """Runs each request in its own app context, and so in its own database session, as production does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            response = super().open(*args, **{**kwargs, "buffered": True})
        db.session.expire_all()
        return response


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_user(**columns):
    defaults = {
        "email": f"owner{next(serial_numbers)}@example.com",
        "created_at": START_TIME - timedelta(days=365),
        "timezone": "Europe/Berlin",
        "home_lat": HOME_LAT,
        "home_lon": HOME_LON,
        "consent_reviewed_at": START_TIME - timedelta(days=365),
        "has_location_consent": True,
        "has_trips_consent": True,
        "has_diagnostics_consent": True,
        "subscription": Subscription(plan="yearly", state="active", expires_at=START_TIME + timedelta(days=3650)),
    }
    return save_row(User(**defaults | columns))


def create_car(user, **columns):
    defaults = {
        "vin": f"5YJ3E1EB5NF{next(serial_numbers):06d}",
        "name": "Aurora",
        "model": "3",
        "model_year": 2022,
        "default_capacity_kwh": 78.5,
        "linked_at": START_TIME - timedelta(days=365),
    }
    return save_row(Car(user_id=user.id, **defaults | columns))


def create_trip(car, start_at=START_TIME, **columns):
    defaults = {"end_at": start_at + timedelta(minutes=20), "distance_km": 12.0}
    return save_row(Trip(car_id=car.id, start_at=start_at, **defaults | columns))


def create_charge_session(car, start_at=START_TIME, **columns):
    defaults = {"end_at": start_at + timedelta(hours=2), "status": "completed", "energy_added_kwh": 10.0}
    return save_row(ChargeSession(car_id=car.id, start_at=start_at, **defaults | columns))


def create_alert(car, **columns):
    return save_row(AlertEvent(car_id=car.id, **{"type": "left_unlocked", "at": START_TIME} | columns))


def create_token(user):
    token = create_session(user)
    db.session.commit()
    return token


def create_client(user):
    """Return an HTTP client that is signed in as user, or anonymous for None."""
    app = current_app._get_current_object()
    client = IsolatedClient(app, app.response_class)
    if user:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    return client
