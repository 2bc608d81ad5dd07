"""What was billed for the bookings that start in a period."""

from datetime import date
from typing import get_args

from sqlalchemy import func, select
from sqlmodel import col

from slipway.bookings.models import CANCELLED_STATUSES, Booking, BookingSource
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds
from slipway.core.money import round_money
from slipway.reports.periods import match_period
from slipway.reports.schemas import BookingTotals, SourceTotals

SELECT_SUBTOTALS = (
    select(
        col(Booking.source),
        col(Booking.status),
        func.count().label("booking_count"),
        func.sum(Booking.total).label("total"),
        func.sum(Booking.tax).label("tax"),
    )
    .where(
        match_tenant(Booking),
        match_period(col(Booking.starts_at)),
        # An online checkout that is unfinished or abandoned was never a booking.
        col(Booking.status) != "pending",
        col(Booking.cancellation_reason).is_distinct_from("deposit_expired"),
    )
    .group_by(col(Booking.source), col(Booking.status))
)


async def summarize_bookings(
    context: BusinessContext, start_date: date, end_date: date
) -> BookingTotals:
    """Amounts include cancellation fees; `booking_count` excludes cancellations and no-shows."""
    starts_at, ends_at = get_date_bounds(start_date, end_date, context.business.time_zone)
    rows = (await context.execute(SELECT_SUBTOTALS, starts_at=starts_at, ends_at=ends_at)).all()
    zero = round_money(0, context.business.currency)
    by_source = [
        SourceTotals(
            source=source,
            booking_count=sum(
                row.booking_count
                for row in rows
                if row.source == source and row.status not in CANCELLED_STATUSES
            ),
            billed_amount=sum((row.total for row in rows if row.source == source), zero),
        )
        for source in get_args(BookingSource)
    ]
    return BookingTotals(
        booking_count=sum(item.booking_count for item in by_source),
        cancelled_count=sum(row.booking_count for row in rows if row.status == "cancelled"),
        no_show_count=sum(row.booking_count for row in rows if row.status == "no_show"),
        billed_amount=sum((row.total for row in rows), zero),
        tax_amount=sum((row.tax for row in rows), zero),
        by_source=sorted(by_source, key=lambda item: -item.booking_count),
    )
