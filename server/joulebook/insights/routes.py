from datetime import date

from joulebook.api.blueprints import create_entitled_blueprint
from joulebook.auth.sessions import get_current_user
from joulebook.cars.models import Car
from joulebook.cars.service import get_user_car
from joulebook.insights.energy_mix import load_yearly_mixes
from joulebook.insights.monthly_energy import load_monthly_energy
from joulebook.insights.recap import build_monthly_recap
from joulebook.insights.schemas import (
    EnergyZoneList,
    InsightsReport,
    MonthlyEnergy,
    MonthlyRecap,
    MonthQuery,
    RecapQuery,
)
from joulebook.insights.trends import build_insights_report
from joulebook.local_time import get_local_month
from joulebook.services import get_now

blueprint = create_entitled_blueprint("insights")


@blueprint.get("/insights", responses={200: InsightsReport})
def get_insights(query: MonthQuery) -> InsightsReport:
    """Return 12 months of each metric, each compared with the month and the year before."""
    return build_insights_report(*_resolve_query(query))


@blueprint.get("/insights/energy", responses={200: MonthlyEnergy})
def get_monthly_energy(query: MonthQuery) -> MonthlyEnergy:
    """Return a month's charged energy by source."""
    return load_monthly_energy(*_resolve_query(query))


@blueprint.get("/insights/recap", responses={200: MonthlyRecap})
def get_monthly_recap(query: RecapQuery) -> MonthlyRecap:
    """Return the summary of a finished month."""
    return build_monthly_recap(*_resolve_query(query))


@blueprint.get("/energy-zones", responses={200: EnergyZoneList})
def list_energy_zones() -> EnergyZoneList:
    """List the zones that have a generation mix."""
    return EnergyZoneList(zones=list(load_yearly_mixes()))


def _resolve_query(query: MonthQuery | RecapQuery) -> tuple[Car, date]:
    user = get_current_user()
    month = query.month or get_local_month(get_now(), user.zone_info)
    return get_user_car(user, query.car_id), month
