"""The past-tense part of each answer. Its text follows the age: "Two hours ago" + "it was at 64% and locked."."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from joulebook.checks.facts import CarFacts, Preferences, Reading
from joulebook.checks.schemas import LatestCharge
from joulebook.wording.car_parts import TIRE_NAMES, WINDOW_NAMES, format_tires, format_windows, join_phrases
from joulebook.wording.quantities import (
    format_distance,
    format_energy,
    format_money,
    format_percent,
    format_power,
    format_pressure,
)
from joulebook.wording.times import format_time_phrase


@dataclass(frozen=True)
class Report:
    text: str
    observed_at: datetime


def build_report(sentences: Iterable[str], readings: Iterable[Reading[Any] | None]) -> Report | None:
    """Return None when no reading exists.

    A car sends a value when it changes, so all readings held together at the time of the newest one.
    """
    report_times = [reading.reported_at for reading in readings if reading]
    return Report(" ".join(filter(None, sentences)), max(report_times)) if report_times else None


def describe_missing(subjects: Sequence[str]) -> str:
    return f"There is no data for {join_phrases(subjects)}." if subjects else ""


def describe_level(facts: CarFacts) -> str | None:
    return f"at {format_percent(facts.soc_pct.value)}" if facts.soc_pct else None


def describe_lock(is_locked: Reading[bool] | None) -> str | None:
    if is_locked is None:
        return None
    return "locked" if is_locked.value else "unlocked"


def conjugate_be(keys: Sequence[str]) -> str:
    return "was" if len(keys) == 1 else "were"


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def list_open_windows(facts: CarFacts) -> list[str]:
    return [key for key, reading in facts.is_window_open.items() if reading.value]


def report_status(facts: CarFacts) -> Report | None:
    phrases = {"the charge level": describe_level(facts), "the locks": describe_lock(facts.is_locked)}
    open_keys = list_open_windows(facts)
    open_windows = f", with {format_windows(open_keys)} open" if open_keys else ""
    return build_report(
        [
            f"it was {join_phrases([phrase for phrase in phrases.values() if phrase])}{open_windows}.",
            describe_missing([subject for subject, phrase in phrases.items() if not phrase]),
        ],
        [facts.soc_pct, facts.is_locked],
    )


def report_battery(facts: CarFacts, preferences: Preferences) -> Report | None:
    level = describe_level(facts)
    distance = format_distance(facts.range_km.value, preferences.distance_unit) if facts.range_km else None
    if level and distance:
        sentences = [f"it was {level}, with {distance} of range."]
    elif level:
        sentences = [f"it was {level}.", describe_missing(["the range"])]
    else:
        sentences = [f"it had {distance} of range.", describe_missing(["the charge level"])]
    return build_report(sentences, [facts.soc_pct, facts.range_km])


def report_locks(facts: CarFacts) -> Report | None:
    lock = describe_lock(facts.is_locked)
    open_keys = list_open_windows(facts)
    missing_keys = [key for key in WINDOW_NAMES if key not in facts.is_window_open]
    window_keys = open_keys or list(facts.is_window_open)

    clauses = [f"it was {lock}"] if lock else []
    if window_keys:
        position = "open" if open_keys else "closed"
        clauses.append(f"{format_windows(window_keys)} {conjugate_be(window_keys)} {position}")
    missing_subjects = [] if lock else ["the locks"]
    if missing_keys:
        missing_subjects.append(format_windows(missing_keys) if window_keys else "the windows")
    return build_report(
        [f"{', and '.join(clauses)}.", describe_missing(missing_subjects)],
        [facts.is_locked, *facts.is_window_open.values()],
    )


def report_tires(facts: CarFacts, preferences: Preferences) -> Report | None:
    pressures = {
        key: format_pressure(reading.value, preferences.pressure_unit)
        for key, reading in facts.tire_pressures_bar.items()
    }
    missing_keys = [key for key in TIRE_NAMES if key not in pressures]
    if not missing_keys and len(set(pressures.values())) == 1:
        summary = f"all four tires were at {pressures['fl']}."
    else:
        summary = f"the pressure was {join_phrases([f'{text} {TIRE_NAMES[key]}' for key, text in pressures.items()])}."

    low_keys = facts.low_tire_keys
    return build_report(
        [
            summary,
            f"{capitalize_first(format_tires(low_keys))} {conjugate_be(low_keys)} low." if low_keys else "",
            describe_missing([format_tires(missing_keys)] if missing_keys else []),
        ],
        facts.tire_pressures_bar.values(),
    )


def describe_charge_totals(charge: LatestCharge) -> str:
    if charge.energy_added_kwh is None:
        return describe_missing(["the energy added"])
    energy = format_energy(charge.energy_added_kwh)
    if charge.cost_amount is not None and charge.currency:
        return f"It had added {energy} for {format_money(charge.cost_amount, charge.currency)}."
    advice = "Add its cost in Joulebook." if charge.location_type == "other" else "Set a tariff to get the cost."
    return f"It had added {energy}. {advice}"


def describe_finish(facts: CarFacts, eta_at: datetime | None, reference: datetime, preferences: Preferences) -> str:
    if eta_at is None:
        return "There is no finish time yet."
    goal = "finish" if facts.charge_limit_pct is None else f"reach {format_percent(facts.charge_limit_pct)}"
    time_phrase = format_time_phrase(eta_at, reference, preferences.time_zone, preferences.uses_24_hour_clock)
    return f"It was on track to {goal} {time_phrase}."


def report_active_charge(facts: CarFacts, charge: LatestCharge, preferences: Preferences) -> Report | None:
    if facts.last_contact_at is None:
        return None
    level = describe_level(facts)
    charging = f"charging at {format_power(facts.power_kw)}" if facts.power_kw else "plugged in"
    sentences = [
        f"it was {level} and {charging}." if level else f"it was {charging}.",
        describe_charge_totals(charge),
        describe_finish(facts, charge.eta_at, facts.last_contact_at, preferences),
    ]
    return Report(" ".join(sentences), facts.last_contact_at)


def report_ended_charge(facts: CarFacts, charge: LatestCharge) -> Report | None:
    observed_at = charge.end_at or facts.last_contact_at
    if observed_at is None:
        return None
    if charge.status == "no_power":
        return Report("it was plugged in, but getting no power.", observed_at)
    outcome = "was interrupted" if charge.status == "interrupted" else "ended"
    level = "" if charge.end_soc is None else f" at {format_percent(charge.end_soc)}"
    return Report(f"its last charge {outcome}{level}. {describe_charge_totals(charge)}", observed_at)


def report_charging(facts: CarFacts, preferences: Preferences) -> Report | None:
    charge = facts.latest_charge
    if charge is None:
        level = describe_level(facts)
        return build_report([f"it was {level}.", "No charge has been recorded yet."], [facts.soc_pct])
    if charge.status == "active":
        return report_active_charge(facts, charge, preferences)
    return report_ended_charge(facts, charge)
