from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from slipway.bookings.history_models import HistoryDetails, HistoryKind
from slipway.bookings.models import (
    BookingLineState,
    BookingSource,
    BookingStatus,
    CancellationReason,
    DeliveryKind,
)
from slipway.core.schemas import ApiModel
from slipway.fleet.models import FleetItemType, PricePreset
from slipway.inspections.schemas import InspectionResponse
from slipway.outbox.schemas import MessageSummary
from slipway.payments.responses import AdjustmentResponse, PaymentResponse, RefundResponse
from slipway.waivers.summary import WaiverSummary


class BookingCustomer(ApiModel):
    """The stored customer, or the details typed into an online booking."""

    id: UUID
    name: str
    phone: str
    email: str | None


class BookingLineSummary(ApiModel):
    id: UUID
    fleet_item_id: UUID
    fleet_item_name: str
    fleet_item_type: FleetItemType
    starts_at: datetime
    ends_at: datetime
    state: BookingLineState
    checked_out_at: datetime | None
    returned_at: datetime | None
    # For a reserved line whose fleet item is out on another line: when that is due back.
    fleet_item_due_back_at: datetime | None


class BookingLineDetail(BookingLineSummary):
    duration_minutes: int
    price: Decimal
    capacity: int
    standard_vest_count: int


class BookingFields(ApiModel):
    id: UUID
    number: int
    version: int
    status: BookingStatus
    source: BookingSource
    starts_at: datetime
    ends_at: datetime
    customer: BookingCustomer
    rider_count: int
    signed_waiver_count: int
    total: Decimal
    # Negative for a credit.
    balance: Decimal
    review_flag: bool
    delivery_kind: DeliveryKind | None


class BookingSummary(BookingFields):
    lines: list[BookingLineSummary]


class DeliveryResponse(ApiModel):
    kind: DeliveryKind
    zone_id: UUID
    zone_name: str
    address: str
    postcode: str
    fee: Decimal


class BookingDetail(BookingFields):
    customer_id: UUID
    lines: list[BookingLineDetail]
    delivery: DeliveryResponse | None
    notes: str
    tax_pct: Decimal
    # Lines plus adjustments; for a cancelled or no-show booking, its fee before tax.
    subtotal: Decimal
    delivery_fee: Decimal
    tax: Decimal
    paid_amount: Decimal
    created_at: datetime
    expires_at: datetime | None
    cancellation_reason: CancellationReason | None
    waiver_link_sent_at: datetime | None
    adjustments: list[AdjustmentResponse]
    payments: list[PaymentResponse]
    refunds: list[RefundResponse]
    inspections: list[InspectionResponse]
    waivers: list[WaiverSummary]
    messages: list[MessageSummary]


class BookingConflict(ApiModel):
    """Why a fleet item cannot be booked. The booking fields are set for `reason` = booking."""

    fleet_item_id: UUID
    fleet_item_name: str
    reason: Literal["booking", "closure", "maintenance", "retired"]
    starts_at: datetime | None = None
    ends_at: datetime | None = None
    booking_id: UUID | None = None
    booking_number: int | None = None
    customer_name: str | None = None
    line_state: BookingLineState | None = None


class BookingConflictResponse(ApiModel):
    code: Literal["booking_conflict"]
    message: str
    conflicts: list[BookingConflict]


class QuoteLine(ApiModel):
    fleet_item_id: UUID
    starts_at: datetime
    ends_at: datetime
    duration_minutes: int
    price: Decimal
    # A longer preset that costs less than `price`.
    cheaper_preset: PricePreset | None


class Quote(ApiModel):
    lines: list[QuoteLine]
    delivery: DeliveryResponse | None
    subtotal: Decimal
    delivery_fee: Decimal
    tax_pct: Decimal
    tax: Decimal
    total: Decimal
    max_rider_count: int
    conflicts: list[BookingConflict]


class HistoryEntryResponse(ApiModel):
    id: UUID
    kind: HistoryKind
    created_at: datetime
    # None for the customer or a scheduled job.
    staff_name: str | None
    details: HistoryDetails
