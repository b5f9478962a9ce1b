"""After a change to the API's schemas, `npm run generate:demo` makes these pass again."""

import json

import pytest

from dev.demo.dataset import DATASET_PATH, POINT_SCALES, DemoLogbook, decompress_json, encode_route, renumber_ids
from joulebook.charges.schemas import ChargeDetail
from joulebook.trips.schemas import TripDetail, TripSummary

MAX_DATASET_BYTES = 1_500_000


@pytest.fixture(scope="module")
def dataset():
    return json.loads(DATASET_PATH.read_text())


def reserialize(model, response):
    """An added, removed or retyped field makes the result differ from response."""
    return model.model_validate(response).model_dump(mode="json", by_alias=True)


def test_dataset_is_within_its_size_limit():
    assert DATASET_PATH.stat().st_size < MAX_DATASET_BYTES


def test_logbook_fits_the_api_schemas(dataset):
    logbook = decompress_json(dataset["logbook"])

    assert reserialize(DemoLogbook, logbook) == logbook


def test_session_details_fit_the_api_schema(dataset):
    sessions = [decompress_json(text) for text in dataset["charges"].values()]

    assert [reserialize(ChargeDetail, session) for session in sessions] == sessions


def test_route_holds_every_field_that_a_trip_detail_adds_to_its_summary():
    point_fields = TripDetail.model_json_schema()["$defs"]["RoutePoint"]["properties"].keys()

    assert TripDetail.model_fields.keys() - TripSummary.model_fields.keys() == {"points", "gaps"}
    assert point_fields == {*POINT_SCALES, "isAfterGap"}


def test_route_stores_scaled_differences():
    point = {"t": "1970-01-01T00:01:00Z", "lat": 51.5, "lon": 12.25, "speed": 30, "soc": 80, "energyKwh": 0}

    route = encode_route({"points": [point, {**point, "lat": 51.49999}], "gaps": []})

    assert route["deltas"]["lat"] == [5_150_000, -1]


def test_renumbering_keeps_references_and_removes_randomness():
    first_id, second_id = "9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d", "1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed"

    ids = renumber_ids([first_id, second_id, first_id])

    assert ids == renumber_ids([second_id, first_id, second_id])
    assert ids[0] == ids[2] != ids[1]
