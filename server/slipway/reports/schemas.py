from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from slipway.bookings.models import BookingSource, BookingStatus
from slipway.core.schemas import ApiModel
from slipway.fleet.models import FleetItemType
from slipway.payments.models import PaymentMethod

BucketUnit = Literal["hour", "day", "month"]
ExportKind = Literal["bookings", "payments", "customers"]


class LedgerTotals(ApiModel):
    received_amount: Decimal
    refunded_amount: Decimal
    net_amount: Decimal
    payment_count: int
    refund_count: int


class LedgerBucket(LedgerTotals):
    starts_at: datetime


class MethodTotals(LedgerTotals):
    method: PaymentMethod


class StaffTotals(LedgerTotals):
    # Both are None for deposits paid online.
    staff_id: UUID | None
    staff_name: str | None


class LedgerSummary(ApiModel):
    totals: LedgerTotals
    bucket_unit: BucketUnit
    buckets: list[LedgerBucket]
    by_method: list[MethodTotals]
    by_staff: list[StaffTotals]


class SourceTotals(ApiModel):
    source: BookingSource
    booking_count: int
    billed_amount: Decimal


class BookingTotals(ApiModel):
    booking_count: int
    cancelled_count: int
    no_show_count: int
    billed_amount: Decimal
    tax_amount: Decimal
    by_source: list[SourceTotals]


class FleetItemUsage(ApiModel):
    fleet_item_id: UUID
    name: str
    type: FleetItemType
    rental_count: int
    revenue_amount: Decimal
    rented_minutes: int
    utilization_pct: float


class FleetUsage(ApiModel):
    open_minutes: int
    utilization_pct: float
    fleet_items: list[FleetItemUsage]


class ReportResponse(ApiModel):
    start_date: date
    end_date: date
    payments: LedgerSummary
    bookings: BookingTotals
    fleet: FleetUsage


class OutstandingBalance(ApiModel):
    booking_id: UUID
    booking_number: int
    customer_name: str
    status: BookingStatus
    starts_at: datetime
    balance: Decimal


class OutstandingBalances(ApiModel):
    """The totals cover every unpaid booking; `bookings` holds only the latest."""

    booking_count: int
    total_amount: Decimal
    bookings: list[OutstandingBalance]


class CashEntry(ApiModel):
    id: UUID
    kind: Literal["payment", "refund"]
    booking_id: UUID
    booking_number: int
    customer_name: str
    staff_name: str | None
    method: PaymentMethod
    # Negative for a refund.
    amount: Decimal
    reference: str
    occurred_at: datetime
    received_at: datetime


class EndOfDayResponse(ApiModel):
    date: date
    cash: LedgerTotals
    cash_by_staff: list[StaffTotals]
    cash_entries: list[CashEntry]
    # Payments of every method; None unless the caller is an owner.
    all_payments: LedgerSummary | None
    unpaid: OutstandingBalances
    out_fleet_item_count: int
