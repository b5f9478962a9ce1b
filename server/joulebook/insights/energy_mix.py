"""Generation sources, and the bundled yearly mix of each zone."""

import csv
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import cache
from importlib.resources import files

DEFAULT_ZONE = "WORLD"
YEARLY_MIX_CREDIT = "Ember, processed by Our World in Data (CC BY 4.0)"


class GenerationSource(StrEnum):
    WIND = "wind"
    SOLAR = "solar"
    HYDRO = "hydro"
    NUCLEAR = "nuclear"
    GAS = "gas"
    COAL = "coal"
    OIL = "oil"
    OTHER = "other"


WIND_SOLAR_HYDRO = (GenerationSource.WIND, GenerationSource.SOLAR, GenerationSource.HYDRO)


@dataclass(frozen=True, slots=True)
class GenerationMix:
    """The mix of the month or year that starts on first_day. source_shares are percentages that add up to about 100."""

    zone: str
    first_day: date
    is_yearly_average: bool
    source_shares: Mapping[GenerationSource, float]
    credit: str | None

    def split_energy(self, energy_kwh: float) -> dict[GenerationSource, float]:
        """Return the sources with a share above 0. Their energies add up to energy_kwh."""
        total_share = sum(self.source_shares.values())
        return {
            source: energy_kwh * self.source_shares[source] / total_share
            for source in GenerationSource
            if self.source_shares[source] > 0
        }


@cache
def load_yearly_mixes() -> Mapping[str, GenerationMix]:
    lines = files(__package__).joinpath("yearly_energy_mix.csv").read_text(encoding="utf-8").splitlines()
    return {
        row["zone"]: GenerationMix(
            zone=row["zone"],
            first_day=date(int(row["year"]), 1, 1),
            is_yearly_average=True,
            source_shares={source: float(row[source]) for source in GenerationSource},
            credit=YEARLY_MIX_CREDIT,
        )
        for row in csv.DictReader(lines)
    }
