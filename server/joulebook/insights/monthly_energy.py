"""A month's charged energy by source."""

from datetime import date
from typing import get_args

from joulebook.cars.models import Car
from joulebook.charges.totals import ChargeTotals, sum_charges
from joulebook.database import db
from joulebook.insights.energy_mix import (
    DEFAULT_ZONE,
    WIND_SOLAR_HYDRO,
    GenerationMix,
    GenerationSource,
    load_yearly_mixes,
)
from joulebook.insights.models import EnergyMix
from joulebook.insights.schemas import ChargerShare, ChargerType, EnergyMixSource, GenerationShare, MonthlyEnergy
from joulebook.time_ranges import build_month_range


def load_monthly_energy(car: Car, month: date) -> MonthlyEnergy:
    [totals] = sum_charges(car.id, [build_month_range(month, car.user.zone_info)])
    return build_monthly_energy(car.user.energy_zone, month, totals)


def build_monthly_energy(zone: str, month: date, totals: ChargeTotals) -> MonthlyEnergy:
    mix = _find_generation_mix(zone, month)
    total_kwh = totals.energy_kwh or 0
    home_kwh = totals.energy_by_location.get("home", 0)
    energy_by_source = mix.split_energy(home_kwh) if home_kwh else {}
    wind_solar_hydro_kwh = sum(energy_by_source.get(source, 0) for source in WIND_SOLAR_HYDRO)
    return MonthlyEnergy(
        month=month,
        total_kwh=totals.energy_kwh,
        home_kwh=None if totals.energy_kwh is None else home_kwh,
        home_sources=[
            GenerationShare(source=source, energy_kwh=energy_kwh, share_pct=energy_kwh / total_kwh * 100)
            for source, energy_kwh in energy_by_source.items()
        ],
        chargers=[
            ChargerShare(location_type=charger_type, energy_kwh=energy_kwh, share_pct=energy_kwh / total_kwh * 100)
            for charger_type in get_args(ChargerType)
            if (energy_kwh := totals.energy_by_location.get(charger_type, 0))
        ],
        wind_solar_hydro_pct=wind_solar_hydro_kwh / home_kwh * 100 if home_kwh else None,
        mix=EnergyMixSource(
            zone=mix.zone, year=mix.first_day.year, is_yearly_average=mix.is_yearly_average, credit=mix.credit
        ),
    )


def _find_generation_mix(zone: str, month: date) -> GenerationMix:
    yearly_mixes = load_yearly_mixes()
    yearly_mix = yearly_mixes.get(zone, yearly_mixes[DEFAULT_ZONE])
    imported_mix = db.session.get(EnergyMix, (yearly_mix.zone, month))
    if imported_mix is None:
        return yearly_mix
    shares = {GenerationSource(source): share for source, share in imported_mix.source_shares.items()}
    return GenerationMix(
        imported_mix.zone, month, is_yearly_average=False, source_shares=shares, credit=imported_mix.credit
    )
