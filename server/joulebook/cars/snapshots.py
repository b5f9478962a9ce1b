"""The car's state as the API shows it, from the stored fold state. Nothing here contacts the car."""

from datetime import datetime

from sqlalchemy import select

from joulebook.accounts.locations import resolve_location_label
from joulebook.cars.models import Car
from joulebook.cars.snapshot_schemas import FieldTimes, Snapshot, TirePressures, Windows
from joulebook.database import db
from joulebook.logbook.alert_conditions import find_low_tires
from joulebook.logbook.car_state import get_car_activity, get_place
from joulebook.logbook.state import LogbookState, decode_state
from joulebook.telemetry.consent import remove_diagnostics, remove_location
from joulebook.telemetry.models import CarLogbook

SIGNAL_NAME_BY_FIELD = {
    "soc_pct": "soc_pct",
    "range_km": "range_km",
    "charge_limit_soc_pct": "charge_limit_soc_pct",
    "speed_kmh": "speed_kmh",
    "is_plugged_in": "charge_state",
    "locked": "locked",
    "sw_version": "software_version",
    "pending_sw_version": "pending_software_version",
    "location": "position",
    "outside_temp_c": "outside_temp_c",
    **{f"window_{window}": f"window_{window}_open" for window in Windows.model_fields},
    **{f"tire_{tire}": f"tire_{tire}_bar" for tire in TirePressures.model_fields},
}
SIGNAL_NAMES_BY_GROUP = {
    "charging_power_kw": ["ac_power_kw", "dc_power_kw"],
    "windows": [SIGNAL_NAME_BY_FIELD[f"window_{window}"] for window in Windows.model_fields],
    "tires_bar": [SIGNAL_NAME_BY_FIELD[f"tire_{tire}"] for tire in TirePressures.model_fields],
}


def build_snapshot(car: Car, now: datetime) -> Snapshot:
    statement = select(CarLogbook.encoded_state, CarLogbook.town).where(CarLogbook.car_id == car.id)
    encoded_state, town = db.session.execute(statement).one_or_none() or (None, None)
    return convert_state_to_snapshot(car, decode_state(encoded_state), town, now)


def convert_state_to_snapshot(car: Car, state: LogbookState, town: str | None, now: datetime) -> Snapshot:
    """Remove from state what car's owner has not consented to, since the erasure runs in the background."""
    user = car.user
    if not user.has_location_consent:
        remove_location(state)
    if not user.has_diagnostics_consent:
        remove_diagnostics(state)
    signals, place = state.signals, get_place(state)
    activity = get_car_activity(state, now.timestamp())
    position, town = signals.position, town if signals.position else None
    pending_version = signals.pending_software_version
    return Snapshot(
        car_id=car.id,
        state=activity,
        source="cache" if activity in ("asleep", "unknown") else "stream",
        last_contact_at=state.last_record_at,
        soc_pct=signals.soc_pct,
        range_km=signals.range_km,
        charge_limit_soc_pct=signals.charge_limit_soc_pct,
        speed_kmh=signals.speed_kmh if activity == "driving" else None,
        charging_power_kw=signals.power_kw if activity == "charging" else None,
        is_plugged_in=None if signals.charge_state is None else signals.charge_state != "Disconnected",
        locked=signals.locked,
        windows=signals.windows_open,
        is_right_hand_drive=signals.right_hand_drive,
        tires_bar=signals.tires_bar,
        low_tires=list(find_low_tires(signals, user.low_tire_bar)),
        sw_version=signals.software_version,
        pending_sw_version=pending_version if pending_version and pending_version != signals.software_version else None,
        lat=position.lat if position else None,
        lon=position.lon if position else None,
        address=resolve_location_label(user, place.position, place.located_at_home, place.name or town),
        town=town,
        outside_temp_c=signals.outside_temp_c,
        field_times=build_field_times(state),
    )


def build_field_times(state: LogbookState) -> FieldTimes:
    times = state.signal_times
    field_times = {field: times.get(signal_name) for field, signal_name in SIGNAL_NAME_BY_FIELD.items()}
    for group, signal_names in SIGNAL_NAMES_BY_GROUP.items():
        field_times[group] = max((times[name] for name in signal_names if name in times), default=None)
    return FieldTimes.model_validate(field_times)
