"""Model, model year and nominal battery capacity from a VIN and the Trim signal."""

import re
from enum import StrEnum


class CarModel(StrEnum):
    S = "S"
    THREE = "3"
    X = "X"
    Y = "Y"
    CYBERTRUCK = "Cybertruck"


_VIN_PATTERN = re.compile(r"[A-HJ-NPR-Z0-9]{17}")
_MODEL_INDEX = 3
_MODEL_YEAR_INDEX = 9
_MODEL_BY_CODE = {"S": CarModel.S, "3": CarModel.THREE, "X": CarModel.X, "Y": CarModel.Y, "C": CarModel.CYBERTRUCK}
_MODEL_YEAR_BY_CODE = {code: year for year, code in enumerate("CDEFGHJKLMNPRSTVWXY123456789", start=2012)}

# Full-pack kWh when new, as {badge number: {first model year: kWh}}. Usable capacities from KilowattApp/open-ev-data
# (MIT) and EVKX, divided by 0.955 for the reserve. The last badge of each model is its default.
_MODEL_S_X_CAPACITIES = {60: {0: 64.9}, 70: {0: 71.0}, 75: {0: 75.9}, 85: {0: 82.0}, 90: {0: 89.5}, 100: {0: 99.5}}
_CAPACITIES_BY_MODEL: dict[CarModel, dict[int, dict[int, float]]] = {
    CarModel.THREE: {50: {0: 51.3, 2021: 55.0, 2022: 60.2}, 62: {0: 65.0}, 74: {0: 77.0, 2021: 78.5}},
    CarModel.Y: {50: {0: 60.2}, 74: {0: 75.9, 2022: 78.5, 2026: 82.7}},
    CarModel.S: _MODEL_S_X_CAPACITIES,
    CarModel.X: _MODEL_S_X_CAPACITIES,
    CarModel.CYBERTRUCK: {0: {0: 123.0}},
}
_TRIM_PATTERN = re.compile(r"P?(\d{2,3})[D+]?", re.IGNORECASE)


def decode_model(vin: str) -> CarModel | None:
    """Return None for a malformed VIN or an unsupported model."""
    return _MODEL_BY_CODE.get(vin[_MODEL_INDEX]) if _VIN_PATTERN.fullmatch(vin) else None


def decode_model_year(vin: str) -> int | None:
    """Return None for a malformed VIN or an unknown year code."""
    return _MODEL_YEAR_BY_CODE.get(vin[_MODEL_YEAR_INDEX]) if _VIN_PATTERN.fullmatch(vin) else None


def get_nominal_capacity_kwh(model: CarModel, model_year: int | None, trim: str | None) -> float:
    """Use the model's default pack for a missing or unknown trim, and the newest pack for an unknown model_year."""
    capacities_by_badge = _CAPACITIES_BY_MODEL[model]
    trim_match = _TRIM_PATTERN.fullmatch((trim or "").strip())
    badge = int(trim_match[1]) if trim_match else None
    capacities = capacities_by_badge[badge if badge in capacities_by_badge else max(capacities_by_badge)]
    return capacities[max(year for year in capacities if model_year is None or year <= model_year)]
