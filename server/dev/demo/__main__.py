"""`npm run generate:demo`: writes the dataset of the app's demo car."""

import json
from dataclasses import asdict
from datetime import UTC

import click

from dev.demo.dataset import DATASET_PATH, Json, build_dataset
from dev.demo.history import create_demo_user, record_history
from dev.demo.itinerary import START_AT, TripAnnotation
from dev.demo.responses import ApiClient, fetch_logbook
from dev.fakes import FakeClock
from dev.scratch_app import create_scratch_app
from joulebook.accounts.models import User
from joulebook.auth.sessions import create_session
from joulebook.database import db


def annotate_trips(client: ApiClient, car_id: str, annotations: list[TripAnnotation]) -> list[Json]:
    """Return the details of all trips, newest first."""
    trips = client.fetch_items("/trips", carId=car_id)
    return [
        client.send_request("PATCH", f"/trips/{trip['id']}", asdict(annotation))
        for trip, annotation in zip(trips, reversed(annotations), strict=True)
    ]


def renew_access(user: User) -> str:
    """Return a new session token. The first token and the first subscription year expired during the history."""
    assert user.subscription is not None
    user.subscription.expires_at = START_AT.replace(year=START_AT.year + 2)
    token = create_session(user)
    db.session.commit()
    return token


@click.command()
def generate_dataset() -> None:
    clock = FakeClock(START_AT.astimezone(UTC))
    with create_scratch_app(clock) as app:
        user = create_demo_user()
        annotations = record_history(user, clock)
        client = ApiClient(app, renew_access(db.session.get_one(User, user.id)))
        client.send_request("PATCH", "/account", {"energyZone": "DE"})
        for alert in client.fetch_items("/alerts"):
            client.send_request("PUT", f"/alerts/{alert['id']}/acknowledgement")
        trips = annotate_trips(client, str(user.cars[0].id), annotations)
        logbook = fetch_logbook(client, f"{clock.now:%Y-%m-%dT%H:%M:%SZ}")
        sessions = [logbook["charges"]["active"], *logbook["charges"]["items"]]
        charges = [client.fetch_json(f"/charges/{session['id']}") for session in sessions]
    byte_count = DATASET_PATH.write_text(json.dumps(build_dataset(logbook, trips, charges), indent=2) + "\n")
    click.echo(f"Wrote {len(trips)} trips and {len(charges)} sessions in {byte_count} bytes")


if __name__ == "__main__":
    generate_dataset(prog_name="npm run generate:demo")
