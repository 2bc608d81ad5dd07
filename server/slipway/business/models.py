from datetime import date, time, timedelta
from decimal import Decimal
from secrets import token_urlsafe
from typing import Self
from uuid import UUID

from pydantic import model_validator
from pydantic_core import PydanticCustomError
from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from slipway.core.schemas import ApiModel
from slipway.core.tables import Record, json_field, reference_field


def generate_widget_key() -> str:
    return token_urlsafe(12)


class DailyHours(ApiModel):
    """Local opening times of one weekday."""

    is_open: bool = True
    opens_at: time = time(8)
    closes_at: time = time(18)

    @model_validator(mode="after")
    def require_ordered_local_times(self) -> Self:
        if self.opens_at.tzinfo or self.closes_at.tzinfo or self.opens_at >= self.closes_at:
            raise PydanticCustomError(
                "invalid_hours", "opensAt and closesAt must be local times in ascending order"
            )
        return self


class Business(Record, table=True):
    name: str
    country: str
    time_zone: str
    currency: str
    tax_pct: Decimal
    buffer_minutes: int = 15
    # Seven entries, Monday first.
    weekly_hours: list[DailyHours] = json_field(
        list[DailyHours], default_factory=lambda: [DailyHours()] * 7
    )
    closed_dates: list[date] = json_field(list[date], default_factory=list)

    address: str = ""
    phone: str | None = None
    email: str | None = None
    tax_id: str = ""
    invoice_footer: str = ""
    logo_key: str | None = None

    widget_key: str = Field(default_factory=generate_widget_key, unique=True)
    deposit_pct: Decimal = Decimal(25)
    min_notice_minutes: int = 60
    max_advance_days: int = 180
    cancellation_terms: str = ""

    late_grace_minutes: int = 10
    # None charges a late return at the fleet item's own hourly price.
    late_hourly_fee: Decimal | None = None
    fuel_quarter_fee: Decimal = Decimal(0)
    lost_vest_fee: Decimal = Decimal(0)

    @property
    def buffer(self) -> timedelta:
        return timedelta(minutes=self.buffer_minutes)


class BusinessCounter(SQLModel, table=True):
    __tablename__ = "business_counter"

    business_id: UUID = reference_field("business", primary_key=True)
    name: str = Field(primary_key=True)
    value: int = Field(sa_type=BigInteger)
