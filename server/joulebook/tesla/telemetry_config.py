"""The telemetry configuration of one car. Its fields follow the user's consent and the car's firmware."""

from dataclasses import dataclass
from typing import Any, Literal

from joulebook.telemetry.fields import FIELDS
from joulebook.tesla.eligibility import MIN_FIRMWARE, Version
from joulebook.tesla.settings import TeslaSettings

FIELD_OPTIONS_FIRMWARE = (2024, 44, 32)
CLIENT_1_0_FIRMWARE = (2025, 2, 6)
# Well under the 15 min of silence that mean "asleep". A resend also repairs a state change lost in transit.
RESEND_INTERVAL_SECONDS = 300

Category = Literal["location", "diagnostics"]


@dataclass(frozen=True)
class FieldRule:
    interval_seconds: int
    # In the field's own unit: miles, mph, %, kW, kWh, °C, bar, and metres for Location.
    minimum_delta: float | None = None
    is_resent: bool = False
    min_firmware: Version = MIN_FIRMWARE


ON_CHANGE = FieldRule(1)
STATE = FieldRule(1, is_resent=True)
CONSTANT = FieldRule(3600)

FIELD_RULES: dict[str, FieldRule] = {
    "Gear": STATE,
    "VehicleSpeed": FieldRule(5),
    # The default delta of 0.1 mi would lose up to 161 m of each trip.
    "Odometer": FieldRule(10, minimum_delta=0.005, is_resent=True),
    "Soc": FieldRule(30, minimum_delta=0.02, is_resent=True),
    "RatedRange": FieldRule(60, minimum_delta=0.5),
    "OutsideTemp": FieldRule(60, minimum_delta=0.5),
    "DetailedChargeState": FieldRule(1, is_resent=True, min_firmware=(2024, 38)),
    "ACChargingPower": FieldRule(30, minimum_delta=0.1),
    "DCChargingPower": FieldRule(10, minimum_delta=0.1),
    "ACChargingEnergyIn": FieldRule(30),
    "DCChargingEnergyIn": FieldRule(30),
    "ChargeLimitSoc": ON_CHANGE,
    "FastChargerPresent": ON_CHANGE,
    "ScheduledChargingPending": ON_CHANGE,
    "Locked": STATE,
    "DriverSeatOccupied": STATE,
    **dict.fromkeys(("FdWindow", "FpWindow", "RdWindow", "RpWindow"), ON_CHANGE),
    "LocatedAtHome": FieldRule(1, min_firmware=FIELD_OPTIONS_FIRMWARE),
    "VehicleName": CONSTANT,
    "Trim": CONSTANT,
    "RightHandDrive": CONSTANT,
    "Location": FieldRule(5, minimum_delta=10),
    "LocatedAtWork": FieldRule(1, min_firmware=FIELD_OPTIONS_FIRMWARE),
    **dict.fromkeys(("DestinationName", "DestinationLocation"), FieldRule(30)),
    **dict.fromkeys(("TpmsPressureFl", "TpmsPressureFr", "TpmsPressureRl", "TpmsPressureRr"), FieldRule(300)),
    **dict.fromkeys(
        ("TpmsSoftWarnings", "TpmsHardWarnings", "Version", "SoftwareUpdateVersion"),
        FieldRule(60),
    ),
}


def build_telemetry_config(
    settings: TeslaSettings, categories: set[Category], firmware: Version | None
) -> dict[str, Any]:
    """An unknown firmware gets what every eligible car understands."""
    firmware = firmware or MIN_FIRMWARE
    config: dict[str, Any] = {
        "hostname": settings.telemetry_hostname,
        "port": settings.telemetry_port,
        "ca": settings.telemetry_ca_pem,
        "prefer_typed": True,
        "fields": {
            name: _build_field_options(name, rule, firmware)
            for name, rule in FIELD_RULES.items()
            if firmware >= rule.min_firmware and FIELDS[name].consent in {None, *categories}
        },
    }
    if firmware >= CLIENT_1_0_FIRMWARE:
        config["delivery_policy"] = "latest"
    return config


def _build_field_options(name: str, rule: FieldRule, firmware: Version) -> dict[str, float]:
    options: dict[str, float] = {"interval_seconds": rule.interval_seconds}
    delta_firmware = CLIENT_1_0_FIRMWARE if name == "Location" else FIELD_OPTIONS_FIRMWARE
    if rule.minimum_delta is not None and firmware >= delta_firmware:
        options["minimum_delta"] = rule.minimum_delta
    if rule.is_resent and firmware >= FIELD_OPTIONS_FIRMWARE:
        options["resend_interval_seconds"] = RESEND_INTERVAL_SECONDS
    return options
