from typing import Any, Literal

from msgspec import Struct

from joulebook.logbook.signals import UnixTime

AlertCategory = Literal["charge", "security", "tires", "battery", "software"]
AlertType = Literal[
    "charge_finished",
    "charge_interrupted",
    "charge_no_power",
    "not_plugged_in",
    "left_unlocked",
    "window_open",
    "low_tire_pressure",
    "low_battery",
    "software_update",
]

CATEGORY_BY_ALERT_TYPE: dict[AlertType, AlertCategory] = {
    "charge_finished": "charge",
    "charge_interrupted": "charge",
    "charge_no_power": "charge",
    "not_plugged_in": "charge",
    "left_unlocked": "security",
    "window_open": "security",
    "low_tire_pressure": "tires",
    "low_battery": "battery",
    "software_update": "software",
}
DIAGNOSTICS_ALERT_TYPES: tuple[AlertType, ...] = ("low_tire_pressure", "software_update")


class AlertCondition(Struct, frozen=True):
    """A reason for an alert. It counts once it has held from began_at until fires_at."""

    type: AlertType
    began_at: UnixTime
    fires_at: UnixTime
    details: dict[str, Any] = {}
