from uuid import UUID

from pydantic import EmailStr, Field

from dev.mail_sink import ReceivedEmail
from dev.simulator import DEFAULT_HOME, Model
from dev.simulator.steps import Step
from dev.tariffs import SAMPLE_TARIFFS
from joulebook.accounts.schemas import ConsentUpdate, HomeLocation, Units
from joulebook.api.schemas import ApiModel, PathParameters, RequestBody, TimeOfDay
from joulebook.billing.models import SubscriptionState
from joulebook.tariffs.schemas import TariffDefinition

DEFAULT_TIMEZONE = "Europe/Berlin"
MAX_HISTORY_DAYS = 800


class CarOptions(RequestBody):
    model: Model = "Y"
    name: str = "Aurora"
    soc_pct: float = Field(default=70, gt=0, le=100)
    capacity_kwh: float | None = Field(default=None, gt=0, description="The true capacity; the default is nominal")
    position: HomeLocation | None = None
    has_state: bool = Field(default=True, description="False leaves the car without any record")
    serial_number: int | None = Field(default=None, ge=1, le=999_999, description="Of the VIN; the default is random")
    history_days: int = Field(default=0, ge=0, le=MAX_HISTORY_DAYS)


class QuietHours(RequestBody):
    start: TimeOfDay
    end: TimeOfDay


class UserOptions(RequestBody):
    email: EmailStr | None = None
    timezone: str = DEFAULT_TIMEZONE
    units: Units | None = None
    consent: ConsentUpdate | None = ConsentUpdate(location=True, trips=True, diagnostics=True)
    subscription: SubscriptionState | None = "active"
    home: HomeLocation | None = HomeLocation(lat=DEFAULT_HOME[0], lon=DEFAULT_HOME[1])
    quiet_hours: QuietHours | None = None
    tariffs: list[TariffDefinition] = SAMPLE_TARIFFS
    cars: list[CarOptions] = Field(default_factory=lambda: [CarOptions()])


class DevCar(ApiModel):
    id: UUID
    vin: str
    name: str
    model: Model


class DevCarList(ApiModel):
    cars: list[DevCar]


class DevUser(DevCarList):
    id: UUID
    email: str
    token: str


class CarPath(PathParameters):
    car_id: UUID


class EmailQuery(ApiModel):
    email: str


class MailQuery(ApiModel):
    to: str | None = None


class Mailbox(ApiModel):
    emails: list[ReceivedEmail]


class PlaybackOptions(RequestBody):
    speedup: float | None = Field(default=None, ge=1, description="Simulated seconds per second; null is no pacing")


class StepsRequest(PlaybackOptions):
    steps: list[Step]


class AlertRequest(PlaybackOptions):
    type: str


class ClockAdvance(RequestBody):
    """The duration is added first. The clock then moves on to the next local_time, if that is given."""

    seconds: float = Field(default=0, ge=0)
    minutes: float = Field(default=0, ge=0)
    hours: float = Field(default=0, ge=0)
    days: float = Field(default=0, ge=0)
    local_time: TimeOfDay | None = None
    timezone: str = DEFAULT_TIMEZONE
