"""Whether a car can stream, and if not, why."""

import re
from enum import StrEnum

from joulebook.logbook.vehicles import CarModel, decode_model, decode_model_year
from joulebook.tesla.responses import FleetStatus, Vehicle, VehicleInfo

Version = tuple[int, ...]

MIN_FIRMWARE = (2024, 26)
MIN_INTEL_FIRMWARE = (2025, 20)
FIRST_INTEL_MODEL_YEAR = 2018
MAX_KEY_COUNT = 20


class Eligibility(StrEnum):
    READY = "ready"
    KEY_MISSING = "key_missing"
    KEY_LIMIT_REACHED = "key_limit_reached"
    STREAMING_DISABLED = "streaming_disabled"
    UNSUPPORTED_FIRMWARE = "unsupported_firmware"
    UNSUPPORTED_HARDWARE = "unsupported_hardware"
    UNSUPPORTED_MODEL = "unsupported_model"
    NOT_OWNER = "not_owner"

    @property
    def is_linkable(self) -> bool:
        """A car that only waits for a step by its owner can be linked now and starts streaming afterwards."""
        return self in {self.READY, self.KEY_MISSING, self.KEY_LIMIT_REACHED, self.STREAMING_DISABLED}


def parse_version(text: str | None) -> Version | None:
    """Parse "2026.14.6 8f3a1c" to (2026, 14, 6)."""
    match = re.match(r"\d+(\.\d+)*", text or "")
    return tuple(map(int, match[0].split("."))) if match else None


def has_virtual_key_support(vin: str, info: VehicleInfo) -> bool:
    """A Model S or X from before the 2021 refresh has a switch on its Safety screen in place of a key."""
    return decode_model(vin) not in {CarModel.S, CarModel.X} or info.vehicle_command_protocol_required is not False


def assess_eligibility(vehicle: Vehicle, status: FleetStatus) -> Eligibility:
    info = status.get_info(vehicle.vin)
    if decode_model(vehicle.vin) is None:
        return Eligibility.UNSUPPORTED_MODEL
    if not vehicle.is_owned:
        return Eligibility.NOT_OWNER
    if not has_virtual_key_support(vehicle.vin, info):
        return _assess_keyless_car(vehicle.vin, info)
    if _is_firmware_below(info, MIN_FIRMWARE):
        return Eligibility.UNSUPPORTED_FIRMWARE
    if vehicle.vin in status.key_paired_vins:
        return Eligibility.READY
    is_key_list_full = (info.total_number_of_keys or 0) >= MAX_KEY_COUNT
    return Eligibility.KEY_LIMIT_REACHED if is_key_list_full else Eligibility.KEY_MISSING


def _assess_keyless_car(vin: str, info: VehicleInfo) -> Eligibility:
    has_streaming_client = info.fleet_telemetry_version is not None
    has_switch = info.safety_screen_streaming_toggle_enabled is not None
    is_intel_model_year = (decode_model_year(vin) or 0) >= FIRST_INTEL_MODEL_YEAR
    if _is_firmware_below(info, MIN_INTEL_FIRMWARE) and (has_switch or is_intel_model_year):
        return Eligibility.UNSUPPORTED_FIRMWARE
    if not has_streaming_client and not has_switch:
        return Eligibility.UNSUPPORTED_HARDWARE
    if info.safety_screen_streaming_toggle_enabled is False:
        return Eligibility.STREAMING_DISABLED
    return Eligibility.READY


def _is_firmware_below(info: VehicleInfo, minimum: Version) -> bool:
    firmware = parse_version(info.firmware_version)
    return firmware is not None and firmware < minimum
