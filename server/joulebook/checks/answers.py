"""The five answers of a car: a present-tense intro that names it, and a report from reports.py."""

from joulebook.checks.facts import CarFacts, Preferences
from joulebook.checks.reports import (
    Report,
    describe_missing,
    report_battery,
    report_charging,
    report_locks,
    report_status,
    report_tires,
)
from joulebook.checks.schemas import Answer, Answers, UnavailableReason, Wording

UNAVAILABLE_MESSAGES: dict[UnavailableReason, str] = {
    "no_subscription": "You need a trial or a subscription to check your car. Open Joulebook to start one.",
    "no_car": "No car is linked yet. Open Joulebook to link yours.",
}
LOCATION_PHRASES = {"Home": "at home", "Work": "at work"}


def compose_answers(facts: CarFacts, preferences: Preferences) -> Answers:
    state_intro = f"{facts.name} is {facts.state}."
    return Answers(
        status=compose_answer(facts, build_status_intro(facts), report_status(facts), "the charge level and locks"),
        battery=compose_answer(facts, state_intro, report_battery(facts, preferences), "the charge level and range"),
        locks=compose_answer(facts, state_intro, report_locks(facts), "the locks and windows"),
        charging=compose_answer(
            facts, build_charging_intro(facts), report_charging(facts, preferences), "the charge state"
        ),
        tires=(
            compose_answer(facts, state_intro, report_tires(facts, preferences), "the tires")
            if preferences.has_diagnostics_consent
            else compose_notice(
                f"Tire pressures are not stored for {facts.name}. Turn on Diagnostics in Joulebook's settings."
            )
        ),
    )


def build_status_intro(facts: CarFacts) -> str:
    """Only the status names the location, which must not be spoken on a locked device."""
    label = facts.location_label
    if label is None or facts.state == "driving":
        return f"{facts.name} is {facts.state}."
    return f"{facts.name} is {facts.state} {LOCATION_PHRASES.get(label, f'near {label}')}."


def build_charging_intro(facts: CarFacts) -> str:
    if facts.state == "charging":
        return f"{facts.name} is charging."
    # Silence does not end a session: a car in a garage without coverage may still be charging.
    if facts.state == "asleep" and facts.latest_charge and facts.latest_charge.status == "active":
        return f"{facts.name} has stopped sending data."
    return f"{facts.name} is not charging."


def compose_notice(text: str) -> Answer:
    wording = Wording(intro=text, report=None)
    return Answer(observed_at=None, online=wording, offline=wording)


def compose_answer(facts: CarFacts, intro: str, report: Report | None, subject: str) -> Answer:
    """`subject` names what is missing when `report` is None."""
    if facts.is_link_expired:
        intro = f"The link to {facts.name} has expired. Open Joulebook to reconnect it."
    elif facts.state == "unknown":
        intro = f"{facts.name} has not sent any data yet."
    offline_intro = f"Joulebook is offline, so this is the last saved update from {facts.name}."

    if report is None:
        missing = describe_missing([subject])
        return Answer(
            observed_at=None,
            online=Wording(intro=intro if facts.state == "unknown" else f"{intro} {missing}", report=None),
            offline=Wording(
                intro=f"Joulebook is offline, and has no saved data for {subject} of {facts.name}.", report=None
            ),
        )
    return Answer(
        # Foundation's ISO 8601 decoding strategy rejects fractional seconds.
        observed_at=report.observed_at.replace(microsecond=0),
        online=Wording(intro=intro, report=report.text),
        offline=Wording(intro=offline_intro, report=report.text),
    )
