"""Between the withdrawal of location consent and its erasure."""

import pytest

from joulebook.database import db
from tests.history import record_resources


@pytest.fixture
def trip_id(car, client, clock):
    trip_id = record_resources(car, client, clock)["trip_id"]
    car.user.has_location_consent = False
    db.session.commit()
    return trip_id


def test_list_has_no_location(client, car, trip_id):
    [trip] = client.get(f"/trips?carId={car.id}").json["items"]

    assert (trip["outline"], trip["startLat"], trip["endLon"], trip["startAddr"]) == ([], None, None, None)


def test_detail_has_no_route(client, trip_id):
    assert client.get(f"/trips/{trip_id}").json["points"] == []
