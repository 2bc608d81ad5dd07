from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field

from slipway.business.locales import CountryCode, CurrencyCode, TimeZoneName
from slipway.business.models import DailyHours
from slipway.core.money import Amount, Percentage
from slipway.core.schemas import (
    ApiModel,
    BusinessDate,
    LongText,
    Name,
    OptionalEmailAddress,
    OptionalPhoneText,
    PatchModel,
    ShortText,
    unchanged_field,
)


class BusinessCreate(ApiModel):
    name: Name
    owner_name: Name
    country: CountryCode
    time_zone: TimeZoneName
    currency: CurrencyCode
    tax_pct: Percentage


class BusinessUpdate(PatchModel):
    name: Name = unchanged_field()
    country: CountryCode = unchanged_field()
    time_zone: TimeZoneName = unchanged_field()
    currency: CurrencyCode = unchanged_field()
    tax_pct: Percentage = unchanged_field()
    buffer_minutes: Annotated[int, Field(ge=0, le=60)] = unchanged_field()
    weekly_hours: Annotated[list[DailyHours], Field(min_length=7, max_length=7)] = unchanged_field()
    closed_dates: Annotated[list[BusinessDate], Field(max_length=366)] = unchanged_field()
    address: ShortText = unchanged_field()
    phone: OptionalPhoneText = unchanged_field()
    email: OptionalEmailAddress = unchanged_field()
    tax_id: ShortText = unchanged_field()
    invoice_footer: Annotated[str, Field(max_length=500)] = unchanged_field()
    logo_key: ShortText | None = unchanged_field()
    deposit_pct: Percentage = unchanged_field()
    min_notice_minutes: Annotated[int, Field(ge=0, le=7 * 24 * 60)] = unchanged_field()
    max_advance_days: Annotated[int, Field(ge=1, le=730)] = unchanged_field()
    cancellation_terms: LongText = unchanged_field()
    late_grace_minutes: Annotated[int, Field(ge=0, le=120)] = unchanged_field()
    late_hourly_fee: Amount | None = unchanged_field()
    fuel_quarter_fee: Amount = unchanged_field()
    lost_vest_fee: Amount = unchanged_field()


class BusinessResponse(ApiModel):
    id: UUID
    name: str
    country: str
    time_zone: str
    currency: str
    tax_pct: Decimal
    buffer_minutes: int
    weekly_hours: list[DailyHours]
    closed_dates: list[date]
    address: str
    phone: str | None
    email: str | None
    tax_id: str
    invoice_footer: str
    logo_key: str | None
    widget_key: str
    deposit_pct: Decimal
    min_notice_minutes: int
    max_advance_days: int
    cancellation_terms: str
    late_grace_minutes: int
    late_hourly_fee: Decimal | None
    fuel_quarter_fee: Decimal
    lost_vest_fee: Decimal


class CurrencyStatus(ApiModel):
    is_fixed: bool
