import pytest

from tests.factories import create_trip


@pytest.fixture
def trip_url(car):
    return f"/trips/{create_trip(car, tags=['family'], note='Picnic').id}"


def test_tags_are_normalized_and_deduplicated(client, trip_url):
    response = client.patch(trip_url, json={"tags": [" Work ", "work", "Road  Trip"]})

    assert response.json["tags"] == ["work", "road trip"]


def test_updating_tags_keeps_the_note(client, trip_url):
    client.patch(trip_url, json={"tags": []})

    assert client.get(trip_url).json["note"] == "Picnic"


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"note": "x" * 2001}, "note"),
        ({"note": "a\x00b"}, "note"),
        ({"tags": ["x" * 31]}, "tags.0"),
        ({"tags": [" "]}, "tags.0"),
        ({"tags": list("abcdefghijk")}, "tags"),
    ],
)
def test_invalid_edit_names_the_field(client, trip_url, body, field):
    response = client.patch(trip_url, json=body)

    assert (response.status_code, response.json["field"]) == (422, field)


def test_oversized_body_is_refused(client, trip_url):
    assert client.patch(trip_url, json={"note": "x" * 100_000}).status_code == 413


def test_deleted_trip_is_not_found(client, trip_url):
    client.delete(trip_url)

    assert client.get(trip_url).status_code == 404


def test_deleted_trip_leaves_the_list(client, car, trip_url):
    client.delete(trip_url)

    assert client.get(f"/trips?carId={car.id}").json == {"items": [], "months": [], "nextCursor": None}
