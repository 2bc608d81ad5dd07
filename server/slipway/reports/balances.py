"""Money that is due: balances of bookings up to today, and unpaid cancellation fees."""

from datetime import date

from sqlalchemy import Executable, bindparam, func, literal_column, or_, select
from sqlmodel import col

from slipway.bookings.contacts import CUSTOMER_NAME
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import get_date_bounds
from slipway.core.money import round_money
from slipway.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP
from slipway.customers.models import Customer
from slipway.reports.periods import match_period
from slipway.reports.schemas import OutstandingBalance, OutstandingBalances

LATEST_UNPAID = (
    select(
        col(Booking.id),
        func.count().over().label("booking_count"),
        func.sum(Booking.balance).over().label("total_amount"),
    )
    .where(
        match_tenant(Booking),
        match_period(col(Booking.starts_at)),
        # A literal, so that the partial index `ix_booking_unpaid` matches a prepared statement.
        col(Booking.balance) > literal_column("0"),
        col(Booking.status) != "pending",
        or_(col(Booking.status) != "confirmed", col(Booking.starts_at) < bindparam("tomorrow_at")),
    )
    .order_by(col(Booking.starts_at).desc(), col(Booking.number))
    .limit(bindparam("limit"))
    .subquery()
)
SELECT_BALANCES: Executable = (
    select(
        col(Booking.id).label("booking_id"),
        col(Booking.number).label("booking_number"),
        CUSTOMER_NAME.label("customer_name"),
        col(Booking.status),
        col(Booking.starts_at),
        col(Booking.balance),
        LATEST_UNPAID.c.booking_count,
        LATEST_UNPAID.c.total_amount,
    )
    .select_from(LATEST_UNPAID)
    .join(Booking, col(Booking.id) == LATEST_UNPAID.c.id)
    .join(Customer, col(Customer.id) == Booking.customer_id)
    .order_by(col(Booking.starts_at).desc(), col(Booking.number))
)


async def list_outstanding_balances(
    context: BusinessContext, limit: int, business_date: date | None = None
) -> OutstandingBalances:
    """With `business_date`, only the bookings that start on that day."""
    time_zone = context.business.time_zone
    starts_at, ends_at = (
        get_date_bounds(business_date, business_date, time_zone)
        if business_date
        else (MIN_TIMESTAMP, MAX_TIMESTAMP)
    )
    _, tomorrow_at = get_date_bounds(context.today, context.today, time_zone)
    result = await context.execute(
        SELECT_BALANCES, starts_at=starts_at, ends_at=ends_at, tomorrow_at=tomorrow_at, limit=limit
    )
    rows = result.all()
    return OutstandingBalances(
        booking_count=rows[0].booking_count if rows else 0,
        total_amount=rows[0].total_amount if rows else round_money(0, context.business.currency),
        bookings=[OutstandingBalance.from_record(row) for row in rows],
    )
