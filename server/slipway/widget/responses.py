"""Public responses. None of them may contain a customer's details."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from slipway.bookings.models import BookingStatus
from slipway.core.formatting import RegionalConventions
from slipway.core.schemas import ApiModel
from slipway.fleet.models import FleetItemType


class WidgetZone(ApiModel):
    id: UUID
    name: str
    fee: Decimal
    # A zone with postcodes is selected by postcode; any other, by ID.
    has_postcodes: bool


class WidgetConfig(ApiModel):
    business_name: str
    address: str
    phone: str | None
    email: str | None
    time_zone: str
    currency: str
    conventions: RegionalConventions
    is_deposit_required: bool
    cancellation_terms: str
    today: date
    first_bookable_date: date
    last_bookable_date: date
    # Monday is 0.
    closed_weekdays: list[int]
    closed_dates: list[date]
    delivery_zones: list[WidgetZone]
    max_line_count: int


class WidgetDuration(ApiModel):
    duration_minutes: int
    price: Decimal


class WidgetFleetItem(ApiModel):
    id: UUID
    name: str
    type: FleetItemType
    capacity: int
    shortest_rental: WidgetDuration


class WidgetSlot(ApiModel):
    starts_at: datetime


class AlternativeSelection(ApiModel):
    fleet_item_ids: list[UUID]
    first_starts_at: datetime
    slot_count: int


class WidgetAlternatives(ApiModel):
    # Selections that have slots on the requested date, with fleet items of the same types.
    options: list[AlternativeSelection]
    # The first later date with a slot for the requested fleet items.
    next_available_date: date | None


class WidgetQuoteLine(ApiModel):
    fleet_item_name: str
    fleet_item_type: FleetItemType
    price: Decimal


class WidgetQuote(ApiModel):
    lines: list[WidgetQuoteLine]
    delivery_zone_name: str | None
    subtotal: Decimal
    delivery_fee: Decimal
    tax_pct: Decimal
    tax: Decimal
    total: Decimal
    deposit_amount: Decimal
    # The total less the deposit.
    dock_amount: Decimal


class OnlineBookingDetail(WidgetQuote):
    id: UUID
    # Authorizes reading, paying and releasing this booking.
    token: str
    number: int
    status: BookingStatus
    starts_at: datetime
    ends_at: datetime
    rider_count: int
    paid_amount: Decimal
    balance: Decimal
    # Set while the booking is pending.
    expires_in_seconds: int | None
    # The card gateway has not answered yet.
    is_payment_processing: bool
    waiver_url: str | None


class WidgetSetup(ApiModel):
    booking_url: str
    embed_code: str
    listed_fleet_item_count: int
