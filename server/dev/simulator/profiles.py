"""Typical figures for one variant of each model. They are plausible inputs, not measurements."""

from dataclasses import dataclass
from itertools import pairwise
from typing import Literal

Model = Literal["S", "3", "X", "Y", "Cybertruck"]


@dataclass(frozen=True)
class VehicleProfile:
    vin_prefix: str
    car_type: str
    trim: str
    capacity_kwh: float
    wh_per_km: float
    tire_bar: float
    dc_taper: tuple[tuple[float, float], ...]
    """(soc_pct, kW) points from 0 to 100 percent."""

    def get_max_dc_kw(self, soc_pct: float) -> float:
        for (low_soc, low_kw), (high_soc, high_kw) in pairwise(self.dc_taper):
            if soc_pct <= high_soc:
                return low_kw + (high_kw - low_kw) * (soc_pct - low_soc) / (high_soc - low_soc)
        return self.dc_taper[-1][1]


PROFILES: dict[Model, VehicleProfile] = {
    "S": VehicleProfile(
        vin_prefix="5YJSA1E50PF",
        car_type="CarTypeModelS",
        trim="100D",
        capacity_kwh=99.5,
        wh_per_km=175,
        tire_bar=3.1,
        dc_taper=((0, 140), (10, 250), (33, 250), (50, 165), (80, 72), (100, 10)),
    ),
    "3": VehicleProfile(
        vin_prefix="5YJ3E1EB5NF",
        car_type="CarTypeModel3",
        trim="74D",
        capacity_kwh=78.5,
        wh_per_km=148,
        tire_bar=2.9,
        dc_taper=((0, 120), (8, 250), (20, 240), (50, 120), (80, 52), (100, 8)),
    ),
    "X": VehicleProfile(
        vin_prefix="7SAXCBE50PF",
        car_type="CarTypeModelX",
        trim="100D",
        capacity_kwh=99.5,
        wh_per_km=205,
        tire_bar=2.9,
        dc_taper=((0, 140), (10, 250), (30, 250), (50, 155), (80, 68), (100, 10)),
    ),
    "Y": VehicleProfile(
        vin_prefix="7SAYGDEE0PF",
        car_type="CarTypeModelY",
        trim="74D",
        capacity_kwh=78.5,
        wh_per_km=165,
        tire_bar=2.9,
        dc_taper=((0, 120), (8, 250), (18, 230), (50, 110), (80, 48), (100, 8)),
    ),
    "Cybertruck": VehicleProfile(
        vin_prefix="7G2CEHED0RA",
        car_type="CarTypeCybertruck",
        trim="",
        capacity_kwh=123.0,
        wh_per_km=265,
        tire_bar=3.45,
        dc_taper=((0, 200), (5, 320), (22, 255), (50, 135), (80, 75), (100, 15)),
    ),
}


def build_vin(model: Model, serial_number: int = 1) -> str:
    return f"{PROFILES[model].vin_prefix}{serial_number:06d}"
