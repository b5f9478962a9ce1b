"""The values that a car reports, in metric units."""

from typing import Literal

from msgspec import Struct

from joulebook.logbook.geo import Position

UnixTime = float
Gear = Literal["P", "R", "N", "D"]
ChargeState = Literal["Disconnected", "NoPower", "Starting", "Charging", "Complete", "Stopped"]
Window = Literal["fd", "fp", "rd", "rp"]
Tire = Literal["fl", "fr", "rl", "rr"]


class Signals(Struct, omit_defaults=True):
    """The values of one record, or the last valid value of each field. None means not reported."""

    gear: Gear | None = None
    speed_kmh: float | None = None
    odometer_km: float | None = None
    soc_pct: float | None = None
    range_km: float | None = None
    outside_temp_c: float | None = None

    position: Position | None = None
    located_at_home: bool | None = None
    located_at_work: bool | None = None
    destination_name: str | None = None
    destination_position: Position | None = None

    charge_state: ChargeState | None = None
    ac_power_kw: float | None = None
    dc_power_kw: float | None = None
    ac_energy_kwh: float | None = None
    dc_energy_kwh: float | None = None
    charge_limit_soc_pct: float | None = None
    fast_charger_present: bool | None = None
    scheduled_charging_pending: bool | None = None

    locked: bool | None = None
    driver_seat_occupied: bool | None = None
    window_fd_open: bool | None = None
    window_fp_open: bool | None = None
    window_rd_open: bool | None = None
    window_rp_open: bool | None = None

    tire_fl_bar: float | None = None
    tire_fr_bar: float | None = None
    tire_rl_bar: float | None = None
    tire_rr_bar: float | None = None
    tire_soft_warnings: tuple[Tire, ...] | None = None
    tire_hard_warnings: tuple[Tire, ...] | None = None
    software_version: str | None = None
    # An empty string means that no update is pending.
    pending_software_version: str | None = None

    vehicle_name: str | None = None
    trim: str | None = None
    right_hand_drive: bool | None = None

    @property
    def power_kw(self) -> float | None:
        return self.dc_power_kw or (self.dc_power_kw if self.ac_power_kw is None else self.ac_power_kw)

    @property
    def windows_open(self) -> dict[Window, bool | None]:
        return {
            "fd": self.window_fd_open,
            "fp": self.window_fp_open,
            "rd": self.window_rd_open,
            "rp": self.window_rp_open,
        }

    @property
    def tires_bar(self) -> dict[Tire, float | None]:
        return {"fl": self.tire_fl_bar, "fr": self.tire_fr_bar, "rl": self.tire_rl_bar, "rr": self.tire_rr_bar}


class Record(Struct, frozen=True):
    """Everything that a car reported for one createdAt."""

    at: UnixTime
    signals: Signals
