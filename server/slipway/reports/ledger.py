"""Money received and refunded, by the business day on which it changed hands."""

from collections import defaultdict
from collections.abc import Callable, Hashable, Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, bindparam, func, select, union_all
from sqlmodel import col

from slipway.bookings.contacts import CUSTOMER_NAME
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds, list_dates
from slipway.core.money import round_money
from slipway.core.queries import inline_text
from slipway.customers.models import Customer
from slipway.payments.models import RECEIVED_STATUSES, Payment, PaymentMethod, Refund
from slipway.reports.periods import match_period
from slipway.reports.schemas import (
    BucketUnit,
    CashEntry,
    LedgerBucket,
    LedgerSummary,
    LedgerTotals,
    MethodTotals,
    StaffTotals,
)
from slipway.staff.models import StaffMember

KeyT = TypeVar("KeyT", bound=Hashable)

MAX_DAILY_BUCKET_COUNT = 62

PAYMENTS = select(
    col(Payment.id),
    inline_text("payment").label("kind"),
    col(Payment.booking_id),
    col(Payment.staff_id),
    col(Payment.method),
    col(Payment.amount),
    col(Payment.reference),
    col(Payment.occurred_at),
    col(Payment.received_at),
).where(
    match_tenant(Payment),
    match_period(col(Payment.occurred_at)),
    col(Payment.status).in_([inline_text(status) for status in RECEIVED_STATUSES]),
)
REFUNDS = (
    select(
        col(Refund.id),
        inline_text("refund"),
        col(Refund.booking_id),
        col(Refund.staff_id),
        col(Payment.method),
        -col(Refund.amount),
        col(Refund.reason),
        col(Refund.occurred_at),
        col(Refund.created_at),
    )
    .join(Payment, col(Payment.id) == Refund.payment_id)
    .where(
        match_tenant(Refund),
        match_period(col(Refund.occurred_at)),
        col(Refund.status) == "succeeded",
    )
)
LEDGER = union_all(PAYMENTS, REFUNDS).subquery("ledger")

BUCKET_STARTS = bindparam("bucket_starts", type_=ARRAY(DateTime(timezone=True)))
BUCKET_NUMBER = func.width_bucket(LEDGER.c.occurred_at, BUCKET_STARTS).label("bucket_number")
SUBTOTALS = (
    select(
        BUCKET_NUMBER,
        LEDGER.c.kind,
        LEDGER.c.method,
        LEDGER.c.staff_id,
        func.sum(LEDGER.c.amount).label("amount"),
        func.count().label("entry_count"),
    )
    .group_by("bucket_number", LEDGER.c.kind, LEDGER.c.method, LEDGER.c.staff_id)
    .subquery()
)
# Joined without the tenant filter, so that a removed staff member keeps their name.
SELECT_SUBTOTALS = select(SUBTOTALS, col(StaffMember.name).label("staff_name")).outerjoin(
    StaffMember, col(StaffMember.id) == SUBTOTALS.c.staff_id
)
SELECT_ENTRIES = (
    select(
        LEDGER,
        col(Booking.number).label("booking_number"),
        CUSTOMER_NAME.label("customer_name"),
        col(StaffMember.name).label("staff_name"),
    )
    .select_from(LEDGER)
    .join(Booking, col(Booking.id) == LEDGER.c.booking_id)
    .join(Customer, col(Customer.id) == Booking.customer_id)
    .outerjoin(StaffMember, col(StaffMember.id) == LEDGER.c.staff_id)
    .order_by(LEDGER.c.occurred_at, LEDGER.c.kind, LEDGER.c.id)
)


class Subtotal(NamedTuple):
    """A row of `SELECT_SUBTOTALS`. Its fields read several times faster than a `Row`'s."""

    bucket_number: int
    kind: str
    method: PaymentMethod
    staff_id: UUID | None
    amount: Decimal
    entry_count: int
    staff_name: str | None


async def summarize_ledger(
    context: BusinessContext, start_date: date, end_date: date, method: PaymentMethod | None = None
) -> LedgerSummary:
    currency, time_zone = context.business.currency, context.business.time_zone
    starts_at, ends_at = get_date_bounds(start_date, end_date, time_zone)
    bucket_unit, bucket_starts = build_buckets(start_date, end_date, time_zone)
    result = await context.execute(
        SELECT_SUBTOTALS, starts_at=starts_at, ends_at=ends_at, bucket_starts=bucket_starts
    )
    rows = [row for row in map(Subtotal._make, result.all()) if method in (None, row.method)]
    rows_by_bucket = group_rows(rows, lambda row: row.bucket_number)
    by_method = [
        MethodTotals(method=key, **calculate_totals(group, currency))
        for key, group in group_rows(rows, lambda row: row.method).items()
    ]
    by_staff = [
        StaffTotals(
            staff_id=key, staff_name=group[0].staff_name, **calculate_totals(group, currency)
        )
        for key, group in group_rows(rows, lambda row: row.staff_id).items()
    ]
    return LedgerSummary(
        totals=LedgerTotals(**calculate_totals(rows, currency)),
        bucket_unit=bucket_unit,
        buckets=[
            LedgerBucket(
                starts_at=bucket_start, **calculate_totals(rows_by_bucket[number], currency)
            )
            for number, bucket_start in enumerate(bucket_starts, start=1)
        ],
        by_method=sorted(by_method, key=lambda item: (-item.received_amount, item.method)),
        by_staff=sorted(by_staff, key=lambda item: (-item.received_amount, item.staff_name or "")),
    )


async def list_cash_entries(context: BusinessContext, business_date: date) -> list[CashEntry]:
    starts_at, ends_at = get_date_bounds(business_date, business_date, context.business.time_zone)
    statement = SELECT_ENTRIES.where(LEDGER.c.method == "cash")
    rows = await context.execute(statement, starts_at=starts_at, ends_at=ends_at)
    return [CashEntry.from_record(row) for row in rows]


def build_buckets(
    start_date: date, end_date: date, time_zone: str
) -> tuple[BucketUnit, list[datetime]]:
    """Return the chart's unit and the start of each bucket. A day has 23 to 25 hours."""
    if start_date == end_date:
        starts_at, ends_at = get_date_bounds(start_date, end_date, time_zone)
        hour = timedelta(hours=1)
        return "hour", [starts_at + index * hour for index in range((ends_at - starts_at) // hour)]
    dates = list_dates(start_date, end_date)
    unit: BucketUnit = "day" if len(dates) <= MAX_DAILY_BUCKET_COUNT else "month"
    first_dates = [day for day in dates if unit == "day" or day.day == 1 or day == start_date]
    return unit, [get_date_bounds(day, day, time_zone)[0] for day in first_dates]


def group_rows(
    rows: Sequence[Subtotal], get_key: Callable[[Subtotal], KeyT]
) -> defaultdict[KeyT, list[Subtotal]]:
    groups = defaultdict(list)
    for row in rows:
        groups[get_key(row)].append(row)
    return groups


def calculate_totals(rows: Sequence[Subtotal], currency: str) -> dict[str, Any]:
    """Return the fields of `LedgerTotals` for rows of `SELECT_SUBTOTALS`."""
    amounts = dict.fromkeys(("payment", "refund"), round_money(Decimal(0), currency))
    counts = dict.fromkeys(amounts, 0)
    for row in rows:
        amounts[row.kind] += abs(row.amount)
        counts[row.kind] += row.entry_count
    return {
        "received_amount": amounts["payment"],
        "refunded_amount": amounts["refund"],
        "net_amount": amounts["payment"] - amounts["refund"],
        "payment_count": counts["payment"],
        "refund_count": counts["refund"],
    }
