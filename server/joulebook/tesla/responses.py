"""The parts of the Fleet API's responses that the server reads."""

from typing import Any

from pydantic import BaseModel


class RegionResponse(BaseModel):
    fleet_api_base_url: str


class Vehicle(BaseModel):
    vin: str
    display_name: str | None = None
    access_type: str = "OWNER"

    @property
    def is_owned(self) -> bool:
        return self.access_type == "OWNER"


class Pagination(BaseModel):
    next: int | None = None


class VehiclePage(BaseModel):
    response: list[Vehicle]
    pagination: Pagination | None = None


class VehicleInfo(BaseModel):
    firmware_version: str | None = None
    fleet_telemetry_version: str | None = None
    vehicle_command_protocol_required: bool | None = None
    total_number_of_keys: int | None = None
    safety_screen_streaming_toggle_enabled: bool | None = None


class FleetStatus(BaseModel):
    key_paired_vins: list[str] = []
    vehicle_info: dict[str, VehicleInfo] = {}

    def get_info(self, vin: str) -> VehicleInfo:
        return self.vehicle_info.get(vin, VehicleInfo())


class TelemetryConfigState(BaseModel):
    config: dict[str, Any] | None = None


class TelemetryConfigResult(BaseModel):
    updated_vehicles: int = 0
    skipped_vehicles: dict[str, list[str] | None] | None = None

    def get_skip_reason(self, vin: str) -> str | None:
        return next((reason for reason, vins in (self.skipped_vehicles or {}).items() if vin in (vins or [])), None)


class PartnerPublicKey(BaseModel):
    public_key: str
