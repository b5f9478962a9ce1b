"""Reads the stored samples of a charge session."""

from datetime import timedelta

from joulebook.charges.models import ChargeSession
from joulebook.logbook.series import ChargeSample, EnergySource, decompress_rows, parse_samples, take_last_rows


def load_charge_samples(session: ChargeSession) -> list[ChargeSample]:
    return parse_samples(decompress_rows(session.encoded_curves))


def load_last_charge_samples(session: ChargeSession, duration: timedelta) -> list[ChargeSample]:
    return parse_samples(take_last_rows(decompress_rows(session.encoded_curves), duration))


def get_energy_source(session: ChargeSession) -> EnergySource:
    """Return the column of the curves that ends at energy_added_kwh."""
    if session.energy_estimated:
        return "power_integral"
    return "dc_counter" if session.is_dc else "ac_counter"
