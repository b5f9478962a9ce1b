"""The trip and the charge session that further records can still change."""

from typing import Literal

from msgspec import Struct, field

from joulebook.logbook.geo import Position
from joulebook.logbook.series import SeriesRow
from joulebook.logbook.signals import UnixTime

ChargeStatus = Literal["active", "completed", "interrupted", "no_power"]

MIN_TRIP_DISTANCE_KM = 0.2
# The last SOC and counter values of a trip or session arrive after its end.
LATE_READING_SECONDS = 2 * 60


class Place(Struct, frozen=True, array_like=True):
    position: Position | None = None
    located_at_home: bool | None = None
    name: str | None = None


class Contact(Struct, frozen=True, array_like=True):
    """What was known at the time of a record."""

    at: UnixTime
    soc_pct: float | None
    place: Place


class SeriesTail(Struct, array_like=True):
    """The rows from first_index on. Earlier rows are in storage, which keeps the state's size constant."""

    first_index: int = 0
    rows: list[SeriesRow] = []


class RouteCursor(Struct, array_like=True):
    """The latest motion of a trip, with which the next record is compared."""

    motion_at: UnixTime
    fix_at: UnixTime
    position: Position | None
    speed_kmh: float = 0
    is_gap_pending: bool = False


class TripDraft(Struct, omit_defaults=True):
    start_at: UnixTime
    start_place: Place
    start_soc: float | None
    last_movement_at: UnixTime
    cursor: RouteCursor
    # The start of an unrecorded drive, should the first odometer reading reveal one.
    previous_contact: Contact | None = None
    parked_at: UnixTime | None = None
    end_at: UnixTime | None = None
    end_place: Place = Place()
    end_soc: float | None = None
    first_position: Position | None = None
    first_soc: float | None = None
    has_odometer_reading: bool = False
    odometer_distance_km: float = 0
    gps_distance_km: float = 0
    max_speed_kmh: float | None = None
    outside_temp_c: float | None = None
    temp_duration_seconds: float = 0
    has_gaps: bool = False
    has_unrecorded_charge: bool = False
    is_unrecorded: bool = False
    accepts_readings: bool = True
    points: SeriesTail = field(default_factory=SeriesTail)

    @property
    def earliest_at(self) -> UnixTime:
        """The earliest start of a trip that this one can still give rise to."""
        can_split = self.end_at is None and not self.has_odometer_reading
        return self.previous_contact.at if can_split and self.previous_contact else self.start_at

    @property
    def distance_km(self) -> float:
        return self.odometer_distance_km or self.gps_distance_km

    @property
    def is_too_short(self) -> bool:
        return round(self.distance_km, 3) < MIN_TRIP_DISTANCE_KM

    @property
    def is_discarded(self) -> bool:
        return self.end_at is not None and self.is_too_short

    @property
    def avg_speed_kmh(self) -> float | None:
        duration_seconds = (self.end_at or self.parked_at or self.cursor.motion_at) - self.start_at
        return None if self.is_unrecorded or duration_seconds <= 0 else self.distance_km / duration_seconds * 3600


class EnergyCounter(Struct, array_like=True):
    """A counter of the car. total_kwh sums its increases; counted_kwh is that sum at the session's last sample."""

    max_reading_kwh: float | None = None
    total_kwh: float = 0
    counted_kwh: float = 0

    def add_reading(self, reading_kwh: float | None) -> None:
        if reading_kwh is None:
            return
        if self.max_reading_kwh is None:
            self.max_reading_kwh = reading_kwh
        elif reading_kwh < self.max_reading_kwh / 2:
            self.total_kwh += reading_kwh
            self.max_reading_kwh = reading_kwh
        elif reading_kwh > self.max_reading_kwh:
            self.total_kwh += reading_kwh - self.max_reading_kwh
            self.max_reading_kwh = reading_kwh


class SessionDraft(Struct, omit_defaults=True):
    status: ChargeStatus
    # Equal to start_at, except when a no_power session started again.
    opened_at: UnixTime
    start_at: UnixTime
    # None while power flows.
    stopped_at: UnixTime | None
    place: Place
    start_soc: float | None
    end_soc: float | None
    limit_soc: float | None = None
    is_dc: bool = False
    power_kw: float | None = None
    max_kw: float | None = None
    ac_counter: EnergyCounter = field(default_factory=EnergyCounter)
    dc_counter: EnergyCounter = field(default_factory=EnergyCounter)
    power_integral_kwh: float = 0
    has_had_power: bool = False
    has_unreported_power: bool = False
    has_been_interrupted: bool = False
    has_gaps: bool = False
    is_unrecorded: bool = False
    is_resumable: bool = True
    accepts_readings: bool = True
    samples: SeriesTail = field(default_factory=SeriesTail)

    @property
    def end_at(self) -> UnixTime | None:
        return None if self.status == "active" else self.stopped_at

    @property
    def billed_counter(self) -> EnergyCounter:
        return self.dc_counter if self.is_dc else self.ac_counter

    @property
    def is_energy_estimated(self) -> bool:
        return self.is_unrecorded or self.billed_counter.counted_kwh < self.power_integral_kwh / 2

    @property
    def energy_added_kwh(self) -> float | None:
        """None for an unrecorded session, whose energy depends on the capacity, and when nothing measured it."""
        if self.is_unrecorded:
            return None
        energy_kwh = self.power_integral_kwh if self.is_energy_estimated else self.billed_counter.counted_kwh
        is_unmeasured = self.has_had_power and not energy_kwh and self.max_kw is None
        return None if is_unmeasured else round(energy_kwh * 1000) / 1000

    @property
    def battery_energy_kwh(self) -> float | None:
        return round(self.dc_counter.counted_kwh, 3) or None

    def is_counting(self, at: UnixTime) -> bool:
        """Return whether a counter or SOC reading with this time belongs to the session."""
        return self.accepts_readings and (self.stopped_at is None or at <= self.stopped_at + LATE_READING_SECONDS)
