from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from joulebook.database import Base, CarForeignKey, UuidPrimaryKey
from joulebook.logbook.capacity import ChargeMeasurement
from joulebook.logbook.drafts import ChargeStatus
from joulebook.tariffs.models import Tariff

LocationType = Literal["home", "fast", "other"]
CostSource = Literal["tariff", "kept_tariff", "rate", "total"]
CostEditor = Literal["home_tariff", "fast_tariff", "session_cost"]


class ChargeSession(Base):
    __tablename__ = "charge_sessions"
    __table_args__ = (Index(None, "car_id", "start_at", "id"), Index(None, "car_id", "end_at"))

    id: Mapped[UuidPrimaryKey]
    car_id: Mapped[CarForeignKey]

    # Measured by the telemetry processor.
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    status: Mapped[ChargeStatus]
    is_dc: Mapped[bool] = mapped_column(default=False)
    is_unrecorded: Mapped[bool] = mapped_column(default=False)
    has_gaps: Mapped[bool] = mapped_column(default=False)
    energy_added_kwh: Mapped[float | None]
    battery_energy_kwh: Mapped[float | None]
    energy_estimated: Mapped[bool] = mapped_column(default=False)
    start_soc: Mapped[float | None]
    end_soc: Mapped[float | None]
    charge_limit_soc: Mapped[float | None]
    max_kw: Mapped[float | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    label: Mapped[str | None]
    located_at_home: Mapped[bool | None]
    encoded_curves: Mapped[bytes | None] = mapped_column(deferred=True)

    # Derived from the home location, tariffs and capacity estimates.
    location_type: Mapped[LocationType] = mapped_column(default="other", server_default="other")
    cost_amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    eta_at: Mapped[datetime | None]

    # Set by the user. An override has a currency and either a rate or a total, and takes precedence over any tariff.
    override_rate: Mapped[Decimal | None]
    override_total: Mapped[Decimal | None]
    override_currency: Mapped[str | None]
    locked_tariff_id: Mapped[UUID | None] = mapped_column(ForeignKey(Tariff.id, ondelete="SET NULL"), index=True)

    @property
    def is_billable(self) -> bool:
        return self.status != "no_power"

    @hybrid_property
    def cost_pending(self) -> bool:
        return self.cost_amount is None and self.is_billable

    @cost_pending.inplace.expression
    @classmethod
    def _build_cost_pending_condition(cls) -> ColumnElement[bool]:
        return and_(cls.cost_amount.is_(None), cls.status != "no_power")

    @property
    def cost_editor(self) -> CostEditor:
        if self.is_unrecorded or self.location_type == "other":
            return "session_cost"
        return "home_tariff" if self.location_type == "home" else "fast_tariff"

    @property
    def pending_cost_editor(self) -> CostEditor | None:
        return self.cost_editor if self.cost_pending else None

    @property
    def cost_source(self) -> CostSource:
        if self.override_currency:
            return "rate" if self.override_total is None else "total"
        return "kept_tariff" if self.locked_tariff_id else "tariff"

    @property
    def measurement(self) -> ChargeMeasurement:
        return ChargeMeasurement(
            is_active=self.status == "active",
            start_soc=self.start_soc,
            end_soc=self.end_soc,
            energy_added_kwh=self.energy_added_kwh,
            battery_energy_kwh=self.battery_energy_kwh,
            is_energy_estimated=self.energy_estimated,
        )
