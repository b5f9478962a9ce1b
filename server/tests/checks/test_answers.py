from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given
from hypothesis import strategies as st

from joulebook.checks.answers import compose_answers
from joulebook.checks.facts import CarFacts, Preferences, Reading
from joulebook.checks.schemas import Answers, LatestCharge
from joulebook.wording.car_parts import TIRE_NAMES, WINDOW_NAMES

CONTACT_AT = datetime(2026, 10, 2, 19, 45, tzinfo=UTC)
METRIC = Preferences("km", "bar", ZoneInfo("Europe/Berlin"), has_diagnostics_consent=True)
IMPERIAL = replace(METRIC, distance_unit="mi", pressure_unit="psi")
TOPICS = list(Answers.model_fields)


def build_reading(value, reported_at=CONTACT_AT):
    return Reading(value, reported_at)


def build_readings(**values):
    return {key: build_reading(value) for key, value in values.items()}


def build_charge(**overrides):
    defaults = {
        "id": uuid4(),
        "status": "active",
        "location_type": "home",
        "end_at": None,
        "end_soc": 64,
        "energy_added_kwh": 13.9,
        "cost_amount": Decimal("3.88"),
        "currency": "EUR",
        "eta_at": CONTACT_AT + timedelta(minutes=52),
    }
    return LatestCharge(**defaults | overrides)


def compose_answer(topic, preferences=METRIC, **overrides):
    facts = CarFacts(
        name="Aurora",
        state="asleep",
        last_contact_at=CONTACT_AT,
        soc_pct=build_reading(64),
        range_km=build_reading(313),
        is_locked=build_reading(True),
        is_window_open=build_readings(fd=False, fp=False, rd=False, rp=False),
        tire_pressures_bar=build_readings(fl=2.9, fr=2.9, rl=2.9, rr=2.9),
        power_kw=11,
        charge_limit_pct=80,
    )
    return getattr(compose_answers(replace(facts, **overrides), preferences), topic)


def join_wording(wording):
    return f"{wording.intro} [age] {wording.report}" if wording.report else wording.intro


def compose_text(topic, preferences=METRIC, **overrides):
    return join_wording(compose_answer(topic, preferences, **overrides).online)


@pytest.mark.parametrize("state", ["driving", "charging", "parked", "asleep"])
def test_status_names_the_car_its_state_level_and_lock(state):
    assert compose_text("status", state=state) == f"Aurora is {state}. [age] it was at 64% and locked."


@pytest.mark.parametrize(
    ("state", "label", "expected"),
    [
        ("parked", "Home", "Aurora is parked at home."),
        ("asleep", "Dachau", "Aurora is asleep near Dachau."),
        ("driving", "Home", "Aurora is driving."),
    ],
)
def test_status_names_the_location_of_a_standing_car(state, label, expected):
    assert compose_answer("status", state=state, location_label=label).online.intro == expected


def test_status_mentions_an_open_window():
    text = compose_text("status", is_window_open=build_readings(fd=True, fp=False))

    assert text.endswith("it was at 64% and locked, with the front driver window open.")


def test_status_marks_a_missing_lock_state():
    assert compose_text("status", is_locked=None).endswith("it was at 64%. There is no data for the locks.")


@pytest.mark.parametrize("topic", ["battery", "charging", "tires"])
def test_answers_allowed_on_a_locked_device_reveal_no_lock_window_or_location(topic):
    text = compose_text(topic, location_label="Dachau", is_window_open=build_readings(fd=True))

    assert not any(word in text for word in ("locked", "window", "Dachau"))


@pytest.mark.parametrize(
    ("preferences", "overrides", "expected"),
    [
        (METRIC, {}, "it was at 64%, with 313 km of range."),
        (IMPERIAL, {}, "it was at 64%, with 194 miles of range."),
        (METRIC, {"soc_pct": build_reading(0), "range_km": build_reading(0)}, "it was at 0%, with 0 km of range."),
        (METRIC, {"range_km": None}, "it was at 64%. There is no data for the range."),
        (METRIC, {"soc_pct": None}, "it had 313 km of range. There is no data for the charge level."),
    ],
)
def test_battery_reports_level_and_range(preferences, overrides, expected):
    assert compose_answer("battery", preferences, **overrides).online.report == expected


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({}, "it was locked, and all four windows were closed."),
        (
            {"is_locked": build_reading(False), "is_window_open": build_readings(fd=True, fp=False, rd=False, rp=True)},
            "it was unlocked, and the front driver and rear passenger windows were open.",
        ),
        ({"is_window_open": {}}, "it was locked. There is no data for the windows."),
        ({"is_locked": None}, "all four windows were closed. There is no data for the locks."),
        (
            {"is_window_open": build_readings(fd=False, fp=False, rd=False)},
            "it was locked, and the front driver, front passenger, and rear driver windows were closed. "
            "There is no data for the rear passenger window.",
        ),
    ],
)
def test_locks_report_the_lock_and_each_window(overrides, expected):
    assert compose_answer("locks", **overrides).online.report == expected


def test_equal_tire_pressures_are_said_once():
    assert compose_answer("tires", IMPERIAL).online.report == "all four tires were at 42 psi."


def test_tires_name_a_low_and_a_missing_tire():
    answer = compose_answer("tires", tire_pressures_bar=build_readings(fl=2.9, fr=3, rl=2.3), low_tire_keys=["rl"])

    assert answer.online.report == (
        "the pressure was 2.9 bar front left, 3.0 bar front right, and 2.3 bar rear left. "
        "The rear left tire was low. There is no data for the rear right tire."
    )


def test_tires_without_diagnostics_consent_give_no_pressure():
    answer = compose_answer("tires", replace(METRIC, has_diagnostics_consent=False))

    assert join_wording(answer.online) == (
        "Tire pressures are not stored for Aurora. Turn on Diagnostics in Joulebook's settings."
    )
    assert answer.offline == answer.online


def test_active_charge_reports_progress_cost_and_local_finish_time():
    assert compose_text("charging", state="charging", latest_charge=build_charge()) == (
        "Aurora is charging. [age] it was at 64% and charging at 11 kW. It had added 13.9 kWh for €3.88. "
        "It was on track to reach 80% at 22:37."
    )


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"cost_amount": None}, "It had added 13.9 kWh. Set a tariff to get the cost."),
        ({"cost_amount": None, "location_type": "other"}, "It had added 13.9 kWh. Add its cost in Joulebook."),
        ({"cost_amount": Decimal(0)}, "It had added 13.9 kWh for €0.00."),
        ({"energy_added_kwh": None}, "There is no data for the energy added."),
        ({"eta_at": None}, "There is no finish time yet."),
    ],
)
def test_active_charge_distinguishes_missing_figures(overrides, expected):
    assert expected in compose_text("charging", state="charging", latest_charge=build_charge(**overrides))


def test_finish_time_follows_a_12_hour_clock():
    text = compose_text("charging", replace(METRIC, uses_24_hour_clock=False), latest_charge=build_charge())

    assert text.endswith("to reach 80% at 10:37 PM.")


def test_silent_car_with_an_active_session_is_not_said_to_have_stopped_charging():
    answer = compose_answer("charging", state="asleep", latest_charge=build_charge())

    assert answer.online.intro == "Aurora has stopped sending data."


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("completed", "its last charge ended at 64%. It had added 13.9 kWh for €3.88."),
        ("interrupted", "its last charge was interrupted at 64%. It had added 13.9 kWh for €3.88."),
        ("no_power", "it was plugged in, but getting no power."),
    ],
)
def test_ended_charge_is_reported_with_the_age_of_its_end(status, expected):
    end_at = CONTACT_AT - timedelta(days=2)

    answer = compose_answer("charging", latest_charge=build_charge(status=status, end_at=end_at))

    assert join_wording(answer.online) == f"Aurora is not charging. [age] {expected}"
    assert answer.observed_at == end_at


def test_car_without_a_session_says_so():
    assert compose_text("charging") == "Aurora is not charging. [age] it was at 64%. No charge has been recorded yet."


def test_age_is_that_of_the_topic_rather_than_the_last_contact():
    reported_at = CONTACT_AT - timedelta(days=3)

    answer = compose_answer("tires", tire_pressures_bar={"fl": build_reading(2.9, reported_at)})

    assert answer.observed_at == reported_at


def test_observed_at_has_whole_seconds():
    answer = compose_answer("battery", soc_pct=build_reading(64, CONTACT_AT + timedelta(milliseconds=250)))

    assert answer.model_dump(mode="json")["observedAt"] == "2026-10-02T19:45:00Z"


@pytest.mark.parametrize("topic", TOPICS)
def test_expired_link_asks_to_reconnect_and_keeps_the_report(topic):
    text = compose_text(topic, is_link_expired=True)

    assert text.startswith("The link to Aurora has expired. Open Joulebook to reconnect it. [age] ")


@pytest.mark.parametrize("topic", TOPICS)
def test_car_that_never_sent_data_says_so(topic):
    answer = getattr(compose_answers(CarFacts(name="Aurora", state="unknown"), METRIC), topic)

    assert join_wording(answer.online) == "Aurora has not sent any data yet."


def test_topic_without_any_reading_names_what_is_missing():
    assert compose_text("tires", tire_pressures_bar={}) == "Aurora is asleep. There is no data for the tires."


def test_offline_wording_does_not_claim_a_present_state():
    answer = compose_answer("status", state="driving")

    assert join_wording(answer.offline) == (
        "Joulebook is offline, so this is the last saved update from Aurora. [age] it was at 64% and locked."
    )


number_readings = st.floats(0, 100).map(build_reading)
boolean_readings = st.booleans().map(build_reading)


@given(
    topic=st.sampled_from(TOPICS),
    soc_pct=st.none() | number_readings,
    range_km=st.none() | number_readings,
    is_locked=st.none() | boolean_readings,
    is_window_open=st.dictionaries(st.sampled_from(list(WINDOW_NAMES)), boolean_readings),
    tire_pressures_bar=st.dictionaries(st.sampled_from(list(TIRE_NAMES)), number_readings),
    latest_charge=st.sampled_from([None, build_charge(), build_charge(status="completed", end_soc=None)]),
)
def test_any_subset_of_readings_gives_whole_sentences_that_name_the_car(topic, **overrides):
    answer = compose_answer(topic, **overrides)

    for text in (join_wording(answer.online), join_wording(answer.offline)):
        assert "Aurora" in text
        assert text.endswith(".")
        assert not any(fragment in text for fragment in ("None", "  ", " .", " ,"))
    assert (answer.observed_at is None) == (answer.online.report is None)
