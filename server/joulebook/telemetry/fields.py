"""The Fleet Telemetry fields that the logbook reads, and the consent that each needs."""

from collections.abc import Callable
from typing import Literal, NamedTuple, get_args

from joulebook.logbook.geo import KM_PER_MILE
from joulebook.logbook.signals import ChargeState, Gear
from joulebook.telemetry.values import (
    create_enum_parser,
    create_number_parser,
    parse_boolean,
    parse_pending_version,
    parse_position,
    parse_text,
    parse_tires,
    parse_version,
)


class Field(NamedTuple):
    signal_name: str
    parse_value: Callable[[object], object]
    consent: Literal["location", "diagnostics"] | None = None


_parse_gear = create_enum_parser("ShiftState", {gear: gear for gear in get_args(Gear)})
_parse_charge_state = create_enum_parser("DetailedChargeState", {state: state for state in get_args(ChargeState)})
_parse_window_open = create_enum_parser("WindowState", {"Closed": False, "PartiallyOpen": True, "Opened": True})
_parse_tire_bar = create_number_parser(0, 8)
_parse_energy_kwh = create_number_parser(0, 1000)

FIELDS = {
    "Gear": Field("gear", _parse_gear),
    "VehicleSpeed": Field("speed_kmh", create_number_parser(0, 350, KM_PER_MILE)),
    "Odometer": Field("odometer_km", create_number_parser(0.001, 3_000_000, KM_PER_MILE)),
    "Soc": Field("soc_pct", create_number_parser(0, 100)),
    "RatedRange": Field("range_km", create_number_parser(0, 1500, KM_PER_MILE)),
    "OutsideTemp": Field("outside_temp_c", create_number_parser(-70, 70)),
    "Location": Field("position", parse_position, "location"),
    # Kept without location consent, so that the home tariff applies.
    "LocatedAtHome": Field("located_at_home", parse_boolean),
    "LocatedAtWork": Field("located_at_work", parse_boolean, "location"),
    "DestinationName": Field("destination_name", parse_text, "location"),
    "DestinationLocation": Field("destination_position", parse_position, "location"),
    "DetailedChargeState": Field("charge_state", _parse_charge_state),
    "ACChargingPower": Field("ac_power_kw", create_number_parser(0, 50)),
    "DCChargingPower": Field("dc_power_kw", create_number_parser(0, 1000)),
    "ACChargingEnergyIn": Field("ac_energy_kwh", _parse_energy_kwh),
    "DCChargingEnergyIn": Field("dc_energy_kwh", _parse_energy_kwh),
    "ChargeLimitSoc": Field("charge_limit_soc_pct", create_number_parser(1, 100)),
    "FastChargerPresent": Field("fast_charger_present", parse_boolean),
    "ScheduledChargingPending": Field("scheduled_charging_pending", parse_boolean),
    "Locked": Field("locked", parse_boolean),
    "DriverSeatOccupied": Field("driver_seat_occupied", parse_boolean),
    "FdWindow": Field("window_fd_open", _parse_window_open),
    "FpWindow": Field("window_fp_open", _parse_window_open),
    "RdWindow": Field("window_rd_open", _parse_window_open),
    "RpWindow": Field("window_rp_open", _parse_window_open),
    "TpmsPressureFl": Field("tire_fl_bar", _parse_tire_bar, "diagnostics"),
    "TpmsPressureFr": Field("tire_fr_bar", _parse_tire_bar, "diagnostics"),
    "TpmsPressureRl": Field("tire_rl_bar", _parse_tire_bar, "diagnostics"),
    "TpmsPressureRr": Field("tire_rr_bar", _parse_tire_bar, "diagnostics"),
    "TpmsSoftWarnings": Field("tire_soft_warnings", parse_tires, "diagnostics"),
    "TpmsHardWarnings": Field("tire_hard_warnings", parse_tires, "diagnostics"),
    "Version": Field("software_version", parse_version, "diagnostics"),
    "SoftwareUpdateVersion": Field("pending_software_version", parse_pending_version, "diagnostics"),
    "VehicleName": Field("vehicle_name", parse_text),
    "Trim": Field("trim", parse_text),
    "RightHandDrive": Field("right_hand_drive", parse_boolean),
}

LOCATION_FIELD_NAMES = frozenset(name for name, field in FIELDS.items() if field.consent == "location")
DIAGNOSTICS_FIELD_NAMES = frozenset(name for name, field in FIELDS.items() if field.consent == "diagnostics")
LOCATION_SIGNAL_NAMES = frozenset(FIELDS[name].signal_name for name in LOCATION_FIELD_NAMES)
DIAGNOSTICS_SIGNAL_NAMES = frozenset(FIELDS[name].signal_name for name in DIAGNOSTICS_FIELD_NAMES)
