"""A session's location type, cost and finish time, and the energy of an unrecorded one."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from joulebook.accounts.models import User
from joulebook.charges.curves import load_last_charge_samples
from joulebook.charges.models import ChargeSession, LocationType
from joulebook.charges.pricing import store_session_cost
from joulebook.logbook.capacity import convert_soc_to_energy
from joulebook.logbook.finish_time import POWER_WINDOW, PowerReading, estimate_finish_time
from joulebook.logbook.geo import build_position, is_at_home
from joulebook.recompute.estimates import CapacityHistory
from joulebook.recompute.scope import RecomputeScope
from joulebook.tariffs.schedules import load_session_schedules


def update_session_figures(
    scope: RecomputeScope, sessions: Sequence[ChargeSession], capacities: Mapping[UUID, CapacityHistory]
) -> None:
    if not sessions:
        return
    for session in sessions:
        capacity_kwh = capacities[session.car_id].get_capacity_kwh(session.start_at)
        session.location_type = _classify_location(session, scope.cars[session.car_id].user)
        session.eta_at = _estimate_session_finish(session, capacity_kwh)
        if session.is_unrecorded and (soc_delta_pct := session.measurement.soc_delta_pct) is not None:
            session.energy_added_kwh = convert_soc_to_energy(soc_delta_pct, capacity_kwh)

    schedules = load_session_schedules(sessions, scope.cars)
    for session in sessions:
        store_session_cost(session, schedules.get(session.id))


def _classify_location(session: ChargeSession, user: User) -> LocationType:
    if session.is_dc:
        return "fast"
    if not user.has_location_consent and session.lat is not None:
        # The home is already gone, and the pending erasure is about to keep this type as located_at_home.
        return session.location_type
    home = build_position(user.home_lat, user.home_lon)
    return "home" if is_at_home(home, build_position(session.lat, session.lon), session.located_at_home) else "other"


def _estimate_session_finish(session: ChargeSession, capacity_kwh: float) -> datetime | None:
    if session.status != "active" or session.end_soc is None or session.charge_limit_soc is None:
        return None
    readings = [
        PowerReading(sample.at, sample.power_kw)
        for sample in load_last_charge_samples(session, POWER_WINDOW)
        if sample.power_kw is not None
    ]
    return estimate_finish_time(
        readings,
        soc=session.end_soc,
        limit_soc=session.charge_limit_soc,
        capacity_kwh=capacity_kwh,
        is_dc=session.is_dc,
    )
