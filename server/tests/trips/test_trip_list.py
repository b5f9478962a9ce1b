from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from tests.factories import HOME_LAT, HOME_LON, START_TIME, create_trip


@pytest.fixture
def list_trips(client, car):
    return lambda **query: client.get("/trips", query_string={"carId": car.id, **query}).json


def get_distances(page):
    return [trip["distanceKm"] for trip in page["items"]]


def test_pages_hold_each_trip_once_newest_first(car, list_trips):
    for index in range(5):
        create_trip(car, START_TIME + timedelta(hours=index), distance_km=index)

    first_page = list_trips(limit=3)
    last_page = list_trips(limit=3, cursor=first_page["nextCursor"])

    assert (get_distances(first_page), get_distances(last_page), last_page["nextCursor"]) == ([4, 3, 2], [1, 0], None)


def test_malformed_cursor_names_the_field(list_trips):
    assert list_trips(cursor="page-2")["field"] == "cursor"


def test_date_filter_uses_local_days(car, list_trips):
    create_trip(car, datetime(2026, 9, 13, 21, 59, tzinfo=UTC), distance_km=1)
    create_trip(car, datetime(2026, 9, 13, 22, 0, tzinfo=UTC), distance_km=2)
    create_trip(car, datetime(2026, 9, 14, 21, 59, tzinfo=UTC), distance_km=3)
    create_trip(car, datetime(2026, 9, 14, 22, 0, tzinfo=UTC), distance_km=4)

    assert get_distances(list_trips(**{"from": "2026-09-14", "to": "2026-09-14"})) == [3, 2]


def test_reversed_date_range_is_refused(list_trips):
    assert "from must not be after to" in list_trips(**{"from": "2026-09-15", "to": "2026-09-14"})["message"]


def test_tag_filter_ignores_letter_case_and_spaces(car, list_trips):
    create_trip(car, distance_km=1, tags=["work", "client"])
    create_trip(car, distance_km=2, tags=["family"])

    assert get_distances(list_trips(tag=" Work ")) == [1]


def test_minimum_distance_is_inclusive(car, list_trips):
    create_trip(car, distance_km=9.9)
    create_trip(car, distance_km=10)

    assert get_distances(list_trips(minDistanceKm=10)) == [10]


def test_month_totals_cover_trips_beyond_the_page(car, list_trips):
    for index in range(3):
        create_trip(car, START_TIME + timedelta(days=index), distance_km=10, energy_kwh=1.5)

    (month,) = list_trips(limit=1)["months"]

    assert (month["month"], month["tripCount"], month["distanceKm"], month["energyKwh"]) == ("2026-09", 3, 30, 4.5)


def test_trip_counts_in_its_local_month(car, list_trips):
    create_trip(car, datetime(2026, 9, 30, 22, 30, tzinfo=UTC))

    assert [month["month"] for month in list_trips()["months"]] == ["2026-10"]


def test_month_totals_keep_currencies_apart(car, list_trips):
    for amount, currency in [("1.10", "EUR"), ("2.20", "EUR"), ("5", "CHF")]:
        create_trip(car, cost_amount=Decimal(amount), currency=currency)

    assert list_trips()["months"][0]["costs"] == [{"amount": 5, "currency": "CHF"}, {"amount": 3.3, "currency": "EUR"}]


def test_month_without_known_figures_has_no_zero_totals(car, list_trips):
    create_trip(car)

    (month,) = list_trips()["months"]

    assert (month["energyKwh"], month["costs"], month["unpricedCount"]) == (None, [], 1)


def test_home_label_follows_the_current_home(client, car, list_trips):
    create_trip(car, start_lat=HOME_LAT, start_lon=HOME_LON, start_label="Munich", end_lat=48.2, end_lon=11.6)

    client.patch("/account", json={"home": {"lat": 48.2, "lon": 11.6}})

    (trip,) = list_trips()["items"]
    assert (trip["startAddr"], trip["endAddr"]) == ("Munich", "Home")


def test_count_follows_the_filter(client, car):
    create_trip(car, tags=["work"])
    create_trip(car)

    assert client.get(f"/trips/count?carId={car.id}&tag=work").json == {"tripCount": 1, "routeCount": 0}


def test_tags_are_listed_most_used_first(client, car):
    create_trip(car, tags=["errands", "work"])
    create_trip(car, tags=["work"])

    assert client.get(f"/trips/tags?carId={car.id}").json["items"] == ["work", "errands"]
