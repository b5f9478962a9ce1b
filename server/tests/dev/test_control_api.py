import pytest

from dev.settings import TEST_LOGIN_EMAIL
from dev.simulator.alert_scenarios import ALERT_SCENARIOS


def create_owner(control, **options):
    return control.post("/dev/users", json=options).json


def run_steps(control, owner, *steps):
    return control.post(f"/dev/cars/{owner['cars'][0]['id']}/steps", json={"steps": steps})


def read_resource(control, owner, path):
    url = path.format(car_id=owner["cars"][0]["id"])
    return control.get(url, headers={"Authorization": f"Bearer {owner['token']}"}).json


def read_clock(control):
    return control.get("/dev/clock").json["now"]


def read_state(control, owner):
    return read_resource(control, owner, "/cars/{car_id}/snapshot")["state"]


def read_trips(control, owner):
    return read_resource(control, owner, "/trips?carId={car_id}")["items"]


def test_new_car_is_parked(control):
    assert read_state(control, create_owner(control)) == "parked"


def test_car_without_state_is_unknown(control):
    assert read_state(control, create_owner(control, cars=[{"hasState": False}])) == "unknown"


def test_steps_are_processed_before_response(control):
    owner = create_owner(control)

    run_steps(control, owner, {"step": "drive", "km": 12}, {"step": "park", "minutes": 6})

    assert [trip["distanceKm"] for trip in read_trips(control, owner)] == [pytest.approx(12, abs=0.01)]


def test_steps_continue_from_previous_request(control):
    owner = create_owner(control)
    run_steps(control, owner, {"step": "drive", "km": 2})

    run_steps(control, owner, {"step": "drive", "km": 3}, {"step": "park", "minutes": 6})

    assert [trip["distanceKm"] for trip in read_trips(control, owner)] == [pytest.approx(5, abs=0.01)]


def test_advancing_clock_runs_timeouts(control):
    owner = create_owner(control)
    run_steps(control, owner, {"step": "drive", "km": 2}, {"step": "park"})

    control.post("/dev/clock/advance", json={"minutes": 6})

    assert read_trips(control, owner)[0]["endAt"] is not None


def test_clock_advances_to_next_local_time(control):
    response = control.post("/dev/clock/advance", json={"localTime": "07:00", "timezone": "Europe/Berlin"})

    assert response.json["now"].startswith("2026-09-15T05:00")


def test_paused_clock_moves_only_by_request(control):
    control.post("/dev/clock/pause")
    control.put("/dev/clock", json={"now": "2026-09-15T05:00:00Z"})

    control.post("/dev/clock/advance", json={"minutes": 6})

    assert read_clock(control) == "2026-09-15T05:06:00Z"


def test_reset_resumes_paused_clock(control):
    control.post("/dev/clock/pause")

    control.delete("/dev/data")

    assert read_clock(control) != read_clock(control)


def test_invalid_step_publishes_nothing(control):
    owner = create_owner(control)

    response = run_steps(control, owner, {"step": "drive", "km": 2}, {"step": "fly"})

    assert response.status_code == 422
    assert read_trips(control, owner) == []


@pytest.mark.parametrize("alert_type", ALERT_SCENARIOS)
def test_alert_scenario_raises_its_alert(control, alert_type):
    owner = create_owner(control)

    control.post(f"/dev/cars/{owner['cars'][0]['id']}/alerts", json={"type": alert_type})

    assert alert_type in [alert["type"] for alert in read_resource(control, owner, "/alerts")["items"]]


def test_history_has_priced_trips(control):
    owner = create_owner(control, cars=[{"historyDays": 10}])

    assert read_trips(control, owner)[0]["costAmount"] > 0


def test_reset_leaves_only_test_login(control):
    owner = create_owner(control)

    control.delete("/dev/data")

    assert control.get("/dev/cars", query_string={"email": owner["email"]}).status_code == 404
    assert len(control.get("/dev/cars", query_string={"email": TEST_LOGIN_EMAIL}).json["cars"]) == 1


def test_foreign_host_header_is_refused(control):
    assert control.get("/dev/clock", headers={"Host": "joulebook.example"}).status_code == 400
