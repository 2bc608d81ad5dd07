from datetime import date

from sqlalchemy import func, select
from sqlmodel import col

from slipway.bookings.models import BookingLine
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.queries import inline_text
from slipway.reports.balances import list_outstanding_balances
from slipway.reports.ledger import list_cash_entries, summarize_ledger
from slipway.reports.schemas import EndOfDayResponse

MAX_UNPAID_BOOKING_COUNT = 50
COUNT_LINES_OUT = select(func.count()).where(
    match_tenant(BookingLine), col(BookingLine.state) == inline_text("out")
)


async def build_end_of_day(context: BusinessContext, business_date: date) -> EndOfDayResponse:
    """Staff see today only, and no method but cash."""
    is_today = business_date == context.today
    if not is_today:
        context.require_owner()
    cash = await summarize_ledger(context, business_date, business_date, method="cash")
    all_payments = (
        await summarize_ledger(context, business_date, business_date) if context.is_owner else None
    )
    out_count = (await context.execute(COUNT_LINES_OUT)).scalar_one() if is_today else 0
    return EndOfDayResponse(
        date=business_date,
        cash=cash.totals,
        cash_by_staff=cash.by_staff,
        cash_entries=await list_cash_entries(context, business_date),
        all_payments=all_payments,
        unpaid=await list_outstanding_balances(context, MAX_UNPAID_BOOKING_COUNT, business_date),
        out_fleet_item_count=out_count,
    )
