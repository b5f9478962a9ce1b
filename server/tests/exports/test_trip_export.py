import csv
import io
from datetime import timedelta

import gpxpy
import pytest

from tests.factories import START_TIME, create_trip
from tests.history import record_history


@pytest.fixture
def export_trips(client, car):
    return lambda **query: client.get("/trips/export", query_string={"carId": car.id, "format": "csv", **query})


def parse_csv(response):
    return list(csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"), newline="")))


def test_csv_starts_with_a_byte_order_mark_and_a_quoted_header(export_trips):
    assert export_trips().data.startswith(b'\xef\xbb\xbf"start_local","end_local"')


def test_csv_stays_metric_for_an_imperial_user(client, car, export_trips):
    client.patch("/account", json={"units": {"distance": "mi", "temp": "F", "pressure": "psi"}})
    create_trip(car, distance_km=12, outside_temp_c=-3)

    (row,) = parse_csv(export_trips())

    assert (row["distance_km"], row["outside_temp_c"]) == ("12.0", "-3.0")


def test_csv_has_local_and_utc_times(car, export_trips):
    create_trip(car)

    (row,) = parse_csv(export_trips())

    assert (row["start_local"], row["start_utc"]) == ("2026-09-14 08:00:00", "2026-09-14 06:00:00")


@pytest.mark.parametrize("note", ["=1+1", "+49 30", "-2", "@home"])
def test_note_that_looks_like_a_formula_stays_text(car, export_trips, note):
    create_trip(car, note=note)

    assert parse_csv(export_trips())[0]["note"] == f"'{note}"


def test_note_with_quotes_and_line_breaks_round_trips(car, export_trips):
    create_trip(car, note='Café "Zoë",\nthen home')

    assert parse_csv(export_trips())[0]["note"] == 'Café "Zoë",\nthen home'


def test_unknown_energy_is_an_empty_cell(car, export_trips):
    create_trip(car)

    assert parse_csv(export_trips())[0]["energy_kwh"] == ""


def test_export_follows_the_filter(car, export_trips):
    create_trip(car, tags=["work"])
    create_trip(car, tags=["family"])

    assert [row["tags"] for row in parse_csv(export_trips(tag="work"))] == ["work"]


def test_export_of_one_trip_has_only_that_trip(car, export_trips):
    trip = create_trip(car)
    create_trip(car)

    assert [row["trip_id"] for row in parse_csv(export_trips(tripId=trip.id))] == [str(trip.id)]


def test_export_spans_several_pages(car, export_trips):
    for index in range(101):
        create_trip(car, START_TIME + timedelta(hours=index))

    assert len(parse_csv(export_trips())) == 101


def test_gpx_has_a_segment_per_stretch_between_gaps(client, car, clock, export_trips):
    record_history(car, client, clock)

    gpx = gpxpy.parse(export_trips(format="gpx").text)

    assert (gpx.version, [len(track.segments) for track in gpx.tracks]) == ("1.1", [2])


def test_gpx_keeps_markup_in_a_note_as_text(client, car, clock, export_trips):
    record_history(car, client, clock)
    trip_id = parse_csv(export_trips())[0]["trip_id"]
    client.patch(f"/trips/{trip_id}", json={"note": "</desc> & <b>\x07"})

    assert gpxpy.parse(export_trips(format="gpx").text).tracks[0].description == "</desc> & <b>"


def test_gpx_omits_a_trip_without_a_route(car, export_trips):
    create_trip(car)

    assert gpxpy.parse(export_trips(format="gpx").text).tracks == []
