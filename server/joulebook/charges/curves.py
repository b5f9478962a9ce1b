"""Reads the stored samples of a charge session."""

from datetime import timedelta

from joulebook.charges.models import ChargeSession
from joulebook.logbook.series import (
    ChargeSample,
    EnergyInterval,
    EnergySource,
    decompress_rows,
    parse_energy_intervals,
    parse_samples,
    take_last_rows,
)


def load_charge_samples(session: ChargeSession) -> list[ChargeSample]:
    return parse_samples(decompress_rows(session.encoded_curves))


def load_last_charge_samples(session: ChargeSession, duration: timedelta) -> list[ChargeSample]:
    return parse_samples(take_last_rows(decompress_rows(session.encoded_curves), duration))


def load_energy_intervals(session: ChargeSession) -> list[EnergyInterval]:
    """Return when power flowed, oldest first. The energies add up to energy_added_kwh, unless it is unrecorded."""
    counter: EnergySource = "dc_counter" if session.is_dc else "ac_counter"
    source: EnergySource = "power_integral" if session.energy_estimated else counter
    return parse_energy_intervals(decompress_rows(session.encoded_curves), source)
