"""The only code that calls Tesla's Fleet API. It can send no request outside ALLOWED_REQUESTS."""

import re
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Any, Generic, TypeVar

import requests
from pydantic import BaseModel, ValidationError

from joulebook.tesla.errors import (
    AccessTokenRejectedError,
    MissingScopeError,
    TeslaError,
    TeslaUnavailableError,
    VehicleNotFoundError,
    VehicleRejectedError,
    WrongRegionError,
)
from joulebook.tesla.responses import (
    FleetStatus,
    PartnerPublicKey,
    RegionResponse,
    TelemetryConfigResult,
    TelemetryConfigState,
    Vehicle,
    VehiclePage,
)
from joulebook.tesla.settings import Region, TeslaSettings

VIN_PATTERN = "[A-Z0-9]{17}"

# Tesla's servers answer all of these themselves: none reaches a car, so none can wake one.
ALLOWED_REQUESTS = (
    "GET /api/1/users/region",
    "GET /api/1/vehicles",
    "POST /api/1/vehicles/fleet_status",
    "POST /api/1/vehicles/fleet_telemetry_config",
    f"GET /api/1/vehicles/{VIN_PATTERN}/fleet_telemetry_config",
    f"DELETE /api/1/vehicles/{VIN_PATTERN}/fleet_telemetry_config",
    "POST /api/1/partner_accounts",
    "GET /api/1/partner_accounts/public_key",
)
PAGE_SIZE = 100
MAX_PAGE_COUNT = 20

Model = TypeVar("Model", bound=BaseModel)


class Envelope(BaseModel, Generic[Model]):
    response: Model


@dataclass(frozen=True)
class FleetApi:
    settings: TeslaSettings
    region: Region
    access_token: str = field(repr=False)

    def fetch_region(self) -> Region:
        try:
            response = self.send_request("GET", "/api/1/users/region")
        except WrongRegionError as error:
            return error.region
        base_url = _parse_body(Envelope[RegionResponse], response).response.fleet_api_base_url
        return self._find_region(base_url)

    def list_vehicles(self) -> list[Vehicle]:
        vehicles: list[Vehicle] = []
        for page_number in range(1, MAX_PAGE_COUNT + 1):
            response = self.send_request("GET", "/api/1/vehicles", params={"page": page_number, "per_page": PAGE_SIZE})
            page = _parse_body(VehiclePage, response)
            vehicles += page.response
            if page.pagination is None or page.pagination.next is None:
                return vehicles
        # A truncated list would make the remaining cars look sold.
        raise TeslaUnavailableError(f"vehicle list has more than {MAX_PAGE_COUNT} pages")

    def fetch_fleet_status(self, vins: list[str]) -> FleetStatus:
        if not vins:
            return FleetStatus()
        response = self.send_request("POST", "/api/1/vehicles/fleet_status", body={"vins": vins})
        return _parse_body(Envelope[FleetStatus], response).response

    def has_telemetry_config(self, vin: str) -> bool:
        response = self.send_request("GET", f"/api/1/vehicles/{vin}/fleet_telemetry_config")
        return _parse_body(Envelope[TelemetryConfigState], response).response.config is not None

    def create_telemetry_config(self, vin: str, config: dict[str, Any]) -> TelemetryConfigResult:
        response = self.send_request(
            "POST", "/api/1/vehicles/fleet_telemetry_config", body={"vins": [vin], "config": config}, use_proxy=True
        )
        return _parse_body(Envelope[TelemetryConfigResult], response).response

    def delete_telemetry_config(self, vin: str) -> None:
        self.send_request("DELETE", f"/api/1/vehicles/{vin}/fleet_telemetry_config")

    def register_partner(self) -> None:
        self.send_request("POST", "/api/1/partner_accounts", body={"domain": self.settings.domain})

    def fetch_partner_public_key(self) -> str:
        """Return the registered key as the hex of its uncompressed point."""
        params = {"domain": self.settings.domain}
        response = self.send_request("GET", "/api/1/partner_accounts/public_key", params=params)
        return _parse_body(Envelope[PartnerPublicKey], response).response.public_key

    def send_request(
        self,
        method: str,
        path: str,
        *,
        params: dict[str, Any] | None = None,
        body: dict[str, Any] | None = None,
        use_proxy: bool = False,
    ) -> requests.Response:
        request_line = f"{method} {path}"
        if not any(re.fullmatch(pattern, request_line) for pattern in ALLOWED_REQUESTS):
            raise ValueError(f"{request_line!r} is not in ALLOWED_REQUESTS")
        base_url = self.settings.proxy_url if use_proxy else self.settings.region_urls[self.region]
        try:
            response = requests.request(
                method,
                base_url + path,
                params=params,
                json=body,
                headers={"Authorization": f"Bearer {self.access_token}", "Content-Type": "application/json"},
                timeout=self.settings.timeout_seconds,
                verify=(self.settings.proxy_ca_file or True) if use_proxy else True,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            raise TeslaUnavailableError(f"{request_line} failed with {type(error).__name__}") from error
        if response.status_code >= HTTPStatus.MULTIPLE_CHOICES:
            raise self._build_error(request_line, response)
        return response

    def _build_error(self, request_line: str, response: requests.Response) -> TeslaError:
        message = f"{request_line} returned status {response.status_code}"
        match response.status_code:
            case HTTPStatus.UNAUTHORIZED if "mobile_access_disabled" in response.text:
                return VehicleRejectedError(message)
            case HTTPStatus.FORBIDDEN if "unsupported vehicle" in response.text:
                return VehicleRejectedError(message)
            case HTTPStatus.UNAUTHORIZED:
                return AccessTokenRejectedError(message)
            # Other 403s, such as our own billing limit, say nothing about the user's authorization.
            case HTTPStatus.FORBIDDEN if "missing scopes" in response.text.lower():
                return MissingScopeError(message)
            case HTTPStatus.NOT_FOUND:
                return VehicleNotFoundError(message)
            case HTTPStatus.MISDIRECTED_REQUEST:
                return WrongRegionError(self._find_region(response.text))
            case _:
                return TeslaUnavailableError(message)

    def _find_region(self, text: str) -> Region:
        """Map Tesla's answer to a configured region, so that a token never goes to a URL taken from a response."""
        for region, url in self.settings.region_urls.items():
            if url in text:
                return region
        raise TeslaUnavailableError("the account's region is not in region_urls")


def _parse_body(model: type[Model], response: requests.Response) -> Model:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        raise TeslaUnavailableError(f"response body does not match {model.__name__}") from None
