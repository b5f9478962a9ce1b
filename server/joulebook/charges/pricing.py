"""A session's cost, from the owner's entry or else from its tariff."""

from joulebook.charges.curves import get_energy_source
from joulebook.charges.models import ChargeSession
from joulebook.logbook.cost import SessionCost, calculate_curve_cost, calculate_flat_cost
from joulebook.logbook.money import Money
from joulebook.logbook.series import decompress_rows
from joulebook.logbook.tariff import TariffSchedule


def calculate_session_cost(session: ChargeSession, schedule: TariffSchedule | None) -> SessionCost | None:
    if session.override_currency and session.override_total is not None:
        return SessionCost(Money(session.override_total, session.override_currency))
    if session.energy_added_kwh is None:
        return None
    if session.override_currency and session.override_rate is not None:
        return SessionCost(
            calculate_flat_cost(session.energy_added_kwh, session.override_rate, session.override_currency)
        )
    if schedule is None:
        return None
    return calculate_curve_cost(schedule, decompress_rows(session.encoded_curves), get_energy_source(session))


def store_session_cost(session: ChargeSession, schedule: TariffSchedule | None) -> None:
    cost = calculate_session_cost(session, schedule)
    session.cost_amount = cost.total.amount if cost else None
    session.currency = cost.total.currency if cost else None
