from typing import Literal
from uuid import UUID

from pydantic import Field

from joulebook.api.schemas import ApiModel, Timestamp
from joulebook.logbook.car_state import CarActivity
from joulebook.logbook.signals import Tire


class Windows(ApiModel):
    """True is not closed. The keys mean front or rear, and driver or passenger side."""

    fd: bool | None
    fp: bool | None
    rd: bool | None
    rp: bool | None


class TirePressures(ApiModel):
    fl: float | None
    fr: float | None
    rl: float | None
    rr: float | None


class FieldTimes(ApiModel):
    """When the car last reported each value. windows and tiresBar are the latest of their four."""

    soc_pct: Timestamp | None
    range_km: Timestamp | None
    charge_limit_soc_pct: Timestamp | None
    speed_kmh: Timestamp | None
    charging_power_kw: Timestamp | None
    is_plugged_in: Timestamp | None
    locked: Timestamp | None
    windows: Timestamp | None
    window_fd: Timestamp | None
    window_fp: Timestamp | None
    window_rd: Timestamp | None
    window_rp: Timestamp | None
    tires_bar: Timestamp | None
    tire_fl: Timestamp | None
    tire_fr: Timestamp | None
    tire_rl: Timestamp | None
    tire_rr: Timestamp | None
    sw_version: Timestamp | None
    pending_sw_version: Timestamp | None
    location: Timestamp | None
    outside_temp_c: Timestamp | None


class Snapshot(ApiModel):
    """The last valid values. One that is unknown, or whose consent category is off, is null."""

    car_id: UUID
    state: CarActivity
    source: Literal["stream", "cache"]
    last_contact_at: Timestamp | None
    soc_pct: float | None
    range_km: float | None
    charge_limit_soc_pct: float | None
    speed_kmh: float | None = Field(description="Null unless state is driving")
    charging_power_kw: float | None = Field(description="Null unless state is charging")
    is_plugged_in: bool | None
    locked: bool | None
    windows: Windows
    is_right_hand_drive: bool | None
    tires_bar: TirePressures
    low_tires: list[Tire] = Field(description="Below the user's threshold, or under the car's own warning")
    sw_version: str | None
    pending_sw_version: str | None
    lat: float | None
    lon: float | None
    address: str | None = Field(description="Home, Work, the navigation destination, or else town")
    town: str | None
    outside_temp_c: float | None
    field_times: FieldTimes
