from sqlalchemy import select

from joulebook.database import db
from joulebook.usage.models import ScreenViewCount
from tests.factories import START_TIME, create_client, create_user

REPORT = {"screens": [{"screen": "Trips", "viewCount": 2}]}


def read_counts():
    return [tuple(row) for row in db.session.execute(select(ScreenViewCount.__table__))]


def test_views_of_all_users_add_up_in_one_anonymous_row(app):
    for _ in range(2):
        create_client(create_user(has_usage_consent=True)).post("/usage", json=REPORT)

    assert read_counts() == [(START_TIME.date(), "Trips", 4)]


def test_views_are_discarded_without_consent(client):
    client.post("/usage", json=REPORT)

    assert read_counts() == []


def test_screen_name_with_parameters_is_refused(client):
    response = client.post("/usage", json={"screens": [{"screen": "Trip/123", "viewCount": 1}]})

    assert response.json["field"] == "screens.0.screen"
