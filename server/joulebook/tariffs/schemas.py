from datetime import date, time
from decimal import Decimal
from typing import Annotated

from babel.numbers import is_currency
from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer, WithJsonSchema, field_validator

from joulebook.api.schemas import ApiModel, RequestBody, StorableText, TimeOfDay
from joulebook.logbook.tariff import MonthDay, Season, Window, WindowDays, WindowLabel
from joulebook.logbook.tariff_validation import LEAP_YEAR
from joulebook.tariffs.models import TariffKind

MAX_SEASON_COUNT = 12
MAX_WINDOW_COUNT = 24
MAX_SEASON_NAME_LENGTH = 30
MAX_PRICE_PER_KWH = 100_000
MAX_PRICE_DECIMAL_PLACES = 6


def validate_currency(code: str) -> str:
    if not is_currency(code.upper()):
        raise ValueError(f"currency must be an ISO 4217 code such as EUR, got {code!r}")
    return code.upper()


def parse_month_day(text: str) -> MonthDay:
    day = date.fromisoformat(f"{LEAP_YEAR}-{text}")
    return day.month, day.day


def validate_month_day(text: str) -> str:
    try:
        parse_month_day(text)
    except ValueError:
        raise ValueError(f"a season's day must be a calendar day as MM-DD, got {text!r}") from None
    return text


def normalize_end_of_day(value: object) -> object:
    return "00:00" if value == "24:00" else value


def convert_to_minute(time_of_day: time) -> int:
    return time_of_day.hour * 60 + time_of_day.minute


Currency = Annotated[str, Field(pattern=r"^[A-Za-z]{3}$"), AfterValidator(validate_currency)]
MonthDayText = Annotated[str, Field(pattern=r"^[0-9]{2}-[0-9]{2}$"), AfterValidator(validate_month_day)]
PricePerKwh = Annotated[
    Decimal,
    Field(ge=-MAX_PRICE_PER_KWH, le=MAX_PRICE_PER_KWH, decimal_places=MAX_PRICE_DECIMAL_PLACES),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": -MAX_PRICE_PER_KWH, "maximum": MAX_PRICE_PER_KWH}),
]


class TariffWindow(RequestBody):
    """Local times. A window can wrap midnight, and equal times cover the whole day."""

    start: TimeOfDay
    end: Annotated[TimeOfDay, BeforeValidator(normalize_end_of_day)]
    label: WindowLabel
    price_per_kwh: PricePerKwh
    days: WindowDays = Field(default=WindowDays.ALL, description="Applies to the calendar day of each instant")

    def to_window(self) -> Window:
        start_minute, end_minute = convert_to_minute(self.start), convert_to_minute(self.end)
        return Window(start_minute, end_minute, self.label, self.price_per_kwh, self.days)


class TariffSeason(RequestBody):
    """Inclusive days as MM-DD. A season can wrap New Year, and one season must cover 02-29."""

    name: Annotated[str, Field(max_length=MAX_SEASON_NAME_LENGTH), StorableText] | None = None
    first_day: MonthDayText = Field(alias="from")
    last_day: MonthDayText = Field(alias="to")
    windows: list[TariffWindow] = Field(min_length=1, max_length=MAX_WINDOW_COUNT)

    def to_season(self) -> Season:
        windows = tuple(window.to_window() for window in self.windows)
        return Season(parse_month_day(self.first_day), parse_month_day(self.last_day), windows, self.name or None)


class TariffDefinition(RequestBody):
    """A flat rate is one season from 01-01 to 12-31 with one window from 00:00 to 00:00."""

    kind: TariffKind
    currency: Currency
    seasons: list[TariffSeason] = Field(min_length=1, max_length=MAX_SEASON_COUNT)


class TariffsUpdate(RequestBody):
    tariffs: list[TariffDefinition] = Field(max_length=2, description="An omitted kind is removed")
    keep_past_costs: bool = Field(default=False, description="Lock finished sessions to the replaced tariffs")

    @field_validator("tariffs")
    @classmethod
    def validate_unique_kinds(cls, tariffs: list[TariffDefinition]) -> list[TariffDefinition]:
        if len({tariff.kind for tariff in tariffs}) < len(tariffs):
            raise ValueError("tariffs must contain each kind at most once")
        return tariffs


class TariffLimits(ApiModel):
    max_season_count: int = MAX_SEASON_COUNT
    max_window_count: int = Field(default=MAX_WINDOW_COUNT, description="For each season")
    max_season_name_length: int = MAX_SEASON_NAME_LENGTH
    max_price_per_kwh: int = Field(default=MAX_PRICE_PER_KWH, description="Its negative is the minimum")
    max_price_decimal_places: int = MAX_PRICE_DECIMAL_PLACES


class TariffList(ApiModel):
    tariffs: list[TariffDefinition]
    limits: TariffLimits
