"""Removes what a consent category covers from a fold state."""

from collections.abc import Collection

from msgspec.structs import replace

from joulebook.logbook.alert_types import DIAGNOSTICS_ALERT_TYPES
from joulebook.logbook.drafts import Contact, Place, SeriesTail
from joulebook.logbook.state import LogbookState
from joulebook.telemetry.fields import DIAGNOSTICS_SIGNAL_NAMES, LOCATION_SIGNAL_NAMES


def get_forbidden_signal_names(has_location_consent: bool, has_diagnostics_consent: bool) -> frozenset[str]:
    location_names = frozenset() if has_location_consent else LOCATION_SIGNAL_NAMES
    return location_names if has_diagnostics_consent else location_names | DIAGNOSTICS_SIGNAL_NAMES


def remove_signals(state: LogbookState, signal_names: Collection[str]) -> None:
    for name in signal_names:
        setattr(state.signals, name, None)
        state.signal_times.pop(name, None)
        for record in state.held_records:
            setattr(record.signals, name, None)


def remove_location(state: LogbookState) -> None:
    remove_signals(state, LOCATION_SIGNAL_NAMES)
    state.rejected_fix = None
    state.contact_before_silence = _remove_contact_location(state.contact_before_silence)
    if trip := state.trip:
        trip.start_place = trip.end_place = Place()
        trip.first_position = trip.cursor.position = None
        trip.previous_contact = _remove_contact_location(trip.previous_contact)
        trip.points = SeriesTail()
    if session := state.session:
        session.place = Place(located_at_home=session.place.located_at_home)


def _remove_contact_location(contact: Contact | None) -> Contact | None:
    return replace(contact, place=Place()) if contact else None


def remove_diagnostics(state: LogbookState) -> None:
    remove_signals(state, DIAGNOSTICS_SIGNAL_NAMES)
    state.announced_software_version = None
    for alert_type in DIAGNOSTICS_ALERT_TYPES:
        state.alert_conditions.pop(alert_type, None)


def remove_trip(state: LogbookState) -> None:
    state.trip = state.contact_before_silence = None
    state.is_driving = False
