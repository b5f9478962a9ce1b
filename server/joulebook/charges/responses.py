"""Builds the summary, live and detail responses of a session."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from decimal import Decimal
from itertools import pairwise

from joulebook.accounts.locations import resolve_location_label
from joulebook.accounts.models import User
from joulebook.battery.service import find_session_estimate
from joulebook.cars.models import Car
from joulebook.charges.curves import load_last_charge_samples
from joulebook.charges.models import ChargeSession
from joulebook.charges.pricing import calculate_session_cost
from joulebook.charges.schemas import (
    ChargeDetail,
    ChargeGap,
    ChargePrice,
    ChargeSampleResponse,
    ChargeSummary,
    CostLineResponse,
    LiveCharge,
    TariffPeriodResponse,
)
from joulebook.logbook.capacity import find_exclusion_reason
from joulebook.logbook.cost import SessionCost, calculate_average_price
from joulebook.logbook.geo import build_position
from joulebook.logbook.series import ChargeSample, decompress_rows, downsample_rows, parse_samples
from joulebook.logbook.tariff import TariffSchedule, find_tariff_period, split_by_tariff_period
from joulebook.services import get_now
from joulebook.tariffs.schedules import load_session_schedule

MAX_SAMPLE_COUNT = 600


def build_charge_summary(session: ChargeSession, user: User) -> ChargeSummary:
    summary = ChargeSummary.model_validate(session)
    position = build_position(session.lat, session.lon)
    summary.label = resolve_location_label(user, position, session.located_at_home, session.label)
    return summary


def build_live_charge(session: ChargeSession, car: Car) -> LiveCharge:
    last_samples = load_last_charge_samples(session, timedelta(0))
    return _build_live_charge(session, car, last_samples, load_session_schedule(session, car))


def build_charge_detail(session: ChargeSession, car: Car) -> ChargeDetail:
    samples = parse_samples(downsample_rows(decompress_rows(session.encoded_curves), MAX_SAMPLE_COUNT))
    schedule = load_session_schedule(session, car)
    cost = calculate_session_cost(session, schedule)
    live_charge = _build_live_charge(session, car, samples, schedule)
    # The stored cost can lag behind a tariff change, and the total must match the breakdown.
    _apply_cost(live_charge, session, cost)
    has_consent = car.user.has_diagnostics_consent
    periods = split_by_tariff_period(schedule, samples[0].at, samples[-1].at) if schedule and samples else []
    return ChargeDetail(
        **dict(live_charge),
        battery_energy_kwh=session.battery_energy_kwh,
        samples=[ChargeSampleResponse(t=sample.at, kw=sample.power_kw, soc=sample.soc_pct) for sample in samples],
        gaps=[ChargeGap(start_at=first.at, end_at=last.at) for first, last in pairwise(samples) if last.is_after_gap],
        tariff_periods=[TariffPeriodResponse.model_validate(period) for period in periods],
        breakdown=[
            CostLineResponse(**asdict(line.period), energy_kwh=line.energy_kwh, amount=line.amount)
            for line in (cost.lines if cost else ())
        ],
        cost_source=session.cost_source if cost else None,
        rate_per_kwh=_get_rate(session, cost),
        capacity_estimate=find_session_estimate(session.id) if has_consent else None,
        battery_exclusion_reason=find_exclusion_reason(session.measurement) if has_consent else "consent_off",
    )


def _build_live_charge(
    session: ChargeSession, car: Car, samples: Sequence[ChargeSample], schedule: TariffSchedule | None
) -> LiveCharge:
    is_active = session.status == "active"
    return LiveCharge(
        **dict(build_charge_summary(session, car.user)),
        charge_limit_soc=session.charge_limit_soc,
        eta_at=session.eta_at,
        last_sample_at=samples[-1].at if samples else None,
        power_kw=samples[-1].power_kw if samples and is_active else None,
        current_price=_find_current_price(session, schedule) if is_active else None,
    )


def _apply_cost(summary: ChargeSummary, session: ChargeSession, cost: SessionCost | None) -> None:
    summary.cost_amount = cost.total.amount if cost else None
    summary.currency = cost.total.currency if cost else None
    summary.cost_pending = cost is None and session.is_billable
    summary.pending_cost_editor = session.cost_editor if summary.cost_pending else None


def _find_current_price(session: ChargeSession, schedule: TariffSchedule | None) -> ChargePrice | None:
    if session.override_currency and session.override_rate is not None:
        return ChargePrice(price_per_kwh=session.override_rate, currency=session.override_currency, label=None)
    if schedule is None:
        return None
    period = find_tariff_period(schedule, get_now())
    return ChargePrice(price_per_kwh=period.price_per_kwh, currency=schedule.currency, label=period.label)


def _get_rate(session: ChargeSession, cost: SessionCost | None) -> Decimal | None:
    if session.override_rate is not None:
        return session.override_rate
    return calculate_average_price(cost, session.energy_added_kwh) if cost else None
