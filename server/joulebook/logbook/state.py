"""The state that the fold carries from one record to the next, and the output of one run."""

from dataclasses import dataclass, field
from typing import Literal
from zoneinfo import ZoneInfo

import msgspec
from msgspec import Struct

from joulebook.logbook.alert_types import AlertCondition, AlertType
from joulebook.logbook.drafts import Contact, SeriesTail, SessionDraft, TripDraft
from joulebook.logbook.geo import Position
from joulebook.logbook.signals import Record, Signals, UnixTime


class Fix(Struct, frozen=True, array_like=True):
    at: UnixTime
    position: Position


class SocReading(Struct, frozen=True, array_like=True):
    at: UnixTime
    soc_pct: float


class ChargeBaseline(Struct, frozen=True, array_like=True):
    """The readings from which a session counts."""

    at: UnixTime
    soc_pct: float | None
    ac_energy_kwh: float | None
    dc_energy_kwh: float | None


class ChargeStall(Struct, frozen=True, array_like=True):
    """A lack of power, which sets the session's status to outcome unless it ends before its timeout."""

    outcome: Literal["interrupted", "no_power", "completed"]
    began_at: UnixTime


class LogbookState(Struct, omit_defaults=True):
    # The time of the last applied record or timeout.
    clock: UnixTime = 0
    first_record_at: UnixTime | None = None
    last_record_at: UnixTime | None = None
    last_checkpoint_at: UnixTime = 0
    # Not applied yet, because the first of them waits for the next SOC readings.
    held_records: list[Record] = []
    # The applied records depend on the SOC readings up to this time.
    lookahead_end_at: UnixTime = 0

    signals: Signals = msgspec.field(default_factory=Signals)
    signal_times: dict[str, UnixTime] = {}
    rejected_fix: Fix | None = None
    # Location signals up to this time precede an unrecorded drive.
    location_stale_at: UnixTime = 0
    contact_before_silence: Contact | None = None
    woke_at: UnixTime = 0
    # The lowest SOC since the last trip or session.
    soc_baseline: SocReading | None = None

    is_driving: bool = False
    park_inferred_at: UnixTime | None = None
    is_charge_started: bool = False
    # Kept while the cable is in and no charge is reported.
    charge_baseline: ChargeBaseline | None = None
    has_session_since_plug_in: bool = False
    charge_stall: ChargeStall | None = None
    trip: TripDraft | None = None
    session: SessionDraft | None = None

    alert_conditions: dict[AlertType, AlertCondition] = {}
    announced_software_version: str | None = None

    @property
    def last_received_at(self) -> UnixTime:
        """The time of the newest applied or held record, or 0 without any."""
        return self.held_records[-1].at if self.held_records else self.last_record_at or 0

    @property
    def complete_until(self) -> UnixTime:
        """A record that is not newer than this is late."""
        return max(self.clock, self.lookahead_end_at, self.last_received_at)


@dataclass(frozen=True)
class FoldSettings:
    """The user's settings that alert conditions depend on. Trips and sessions depend on none."""

    zone: ZoneInfo
    home: Position | None
    low_soc_pct: float
    low_tire_bar: float


@dataclass
class Fold:
    """One run over a car's records: the state, which it changes in place, and what has left that state."""

    state: LogbookState
    settings: FoldSettings
    finished_trips: list[TripDraft] = field(default_factory=list)
    finished_sessions: list[SessionDraft] = field(default_factory=list)
    past_conditions: list[AlertCondition] = field(default_factory=list)
    # Encoded states by their complete_until.
    checkpoints: dict[UnixTime, bytes] = field(default_factory=dict)

    @property
    def trips(self) -> list[TripDraft]:
        trips = [*self.finished_trips, self.state.trip]
        return [trip for trip in trips if trip and not trip.is_discarded]

    @property
    def sessions(self) -> list[SessionDraft]:
        return [session for session in [*self.finished_sessions, self.state.session] if session]


# Row matching needs the start times of a car's trips, and of its sessions, to be strictly increasing.
MIN_START_INTERVAL_SECONDS = 0.001

_state_decoder = msgspec.msgpack.Decoder(LogbookState)


def decode_state(encoded_state: bytes | None) -> LogbookState:
    return LogbookState() if encoded_state is None else _state_decoder.decode(encoded_state)


def encode_state(state: LogbookState) -> bytes:
    """Leave out the series rows, which the caller stores with the trip or session in the same transaction."""
    trip, session = state.trip, state.session
    # A short trip has no row once it ends, but a late odometer reading can still make it long enough.
    if trip and (trip.points.first_index or not trip.is_too_short):
        trip = msgspec.structs.replace(trip, points=_skip_rows(trip.points))
    if session:
        session = msgspec.structs.replace(session, samples=_skip_rows(session.samples))
    return msgspec.msgpack.encode(msgspec.structs.replace(state, trip=trip, session=session))


def _skip_rows(tail: SeriesTail) -> SeriesTail:
    return SeriesTail(tail.first_index + len(tail.rows))
