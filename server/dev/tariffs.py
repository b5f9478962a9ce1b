"""The tariffs of dev accounts."""

from joulebook.tariffs.schemas import TariffDefinition

PEAK_START_HOUR = 17
PEAK_END_HOUR = 21
PEAK_PRICE = 0.40
OFFPEAK_PRICE = 0.20
FAST_PRICE = 0.55


def _build_tariff(kind: str, windows: list[tuple[int, int, str, float]]) -> TariffDefinition:
    window_bodies = [
        {"start": f"{start_hour:02}:00", "end": f"{end_hour:02}:00", "label": label, "pricePerKwh": price}
        for start_hour, end_hour, label, price in windows
    ]
    season = {"from": "01-01", "to": "12-31", "windows": window_bodies}
    return TariffDefinition.model_validate({"kind": kind, "currency": "EUR", "seasons": [season]})


SAMPLE_TARIFFS = [
    _build_tariff(
        "home",
        [
            (PEAK_START_HOUR, PEAK_END_HOUR, "peak", PEAK_PRICE),
            (PEAK_END_HOUR, PEAK_START_HOUR, "offpeak", OFFPEAK_PRICE),
        ],
    ),
    _build_tariff("fast", [(0, 0, "offpeak", FAST_PRICE)]),
]
