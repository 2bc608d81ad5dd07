from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import col

from slipway.bookings.models import CANCELLED_STATUSES, Booking
from slipway.bookings.summaries import list_customer_bookings
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import NotFoundError
from slipway.core.money import round_money
from slipway.core.queries import get_schema_columns, inline_text
from slipway.core.search import match_search
from slipway.customers.models import Customer
from slipway.customers.schemas import CustomerDetail, CustomerSummary

RENTAL_COUNT = (
    select(func.count())
    .where(
        col(Booking.customer_id) == Customer.id,
        col(Booking.status).not_in([inline_text(status) for status in CANCELLED_STATUSES]),
    )
    .scalar_subquery()
)
SELECT_CUSTOMERS = select(
    *get_schema_columns(CustomerSummary, Customer, rental_count=RENTAL_COUNT)
).where(match_tenant(Customer))


async def search_customers(
    context: BusinessContext, search: str, limit: int, offset: int
) -> list[CustomerSummary]:
    """Most recently active first; an empty `search` matches everyone."""
    statement = (
        SELECT_CUSTOMERS.where(match_search(col(Customer.search_text), search))
        .order_by(col(Customer.last_active_at).desc(), col(Customer.id))
        .limit(limit)
        .offset(offset)
    )
    rows = await context.execute(statement)
    return [CustomerSummary.model_validate(row) for row in rows.mappings()]


async def read_customer(context: BusinessContext, customer_id: UUID) -> CustomerDetail:
    rows = await context.execute(SELECT_CUSTOMERS.where(col(Customer.id) == customer_id))
    customer = rows.mappings().first()
    if customer is None:
        raise NotFoundError("Customer", customer_id)
    sums = await context.execute(
        select(func.sum(Booking.balance), func.sum(Booking.paid_amount)).where(
            match_tenant(Booking), col(Booking.customer_id) == customer_id
        )
    )
    balance, paid_amount = sums.one()
    return CustomerDetail(
        **customer,
        balance=round_money(balance or 0, context.business.currency),
        paid_amount=round_money(paid_amount or 0, context.business.currency),
        bookings=await list_customer_bookings(context, customer_id),
    )
