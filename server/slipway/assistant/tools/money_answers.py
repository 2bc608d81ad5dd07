from slipway.adapters.assistant import ToolRefusedError, ToolResult
from slipway.assistant.schemas import BookingLink
from slipway.assistant.tool_arguments import ListOutstandingBalances, SummarizePayments
from slipway.assistant.tools.turn import MAX_LINK_COUNT, Turn
from slipway.core.phrases import format_count
from slipway.reports.balances import list_outstanding_balances
from slipway.reports.ledger import summarize_ledger


async def list_balances(turn: Turn, _arguments: ListOutstandingBalances) -> ToolResult:
    balances = await list_outstanding_balances(turn.context, MAX_LINK_COUNT)
    if not balances.bookings:
        return ToolResult("Nobody owes anything for rentals up to today.")
    format_money, format_date = turn.formatter.format_money, turn.formatter.format_date
    links = [
        BookingLink(
            booking_id=booking.booking_id,
            customer_name=booking.customer_name,
            description=f"#{booking.booking_number} · {format_date(booking.starts_at)}",
            badge_label=f"{format_money(booking.balance)} due",
            badge_tone="warning",
        )
        for booking in balances.bookings
    ]
    count_text = format_count(balances.booking_count, "booking")
    summary = f"{format_money(balances.total_amount)} is owed on {count_text} up to today."
    return turn.link_bookings(summary, links, balances.booking_count)


async def summarize_payments(turn: Turn, arguments: SummarizePayments) -> ToolResult:
    if not turn.context.is_owner:
        return await summarize_cash_for_staff(turn, arguments)
    ledger = await summarize_ledger(turn.context, arguments.start_date, arguments.end_date)
    totals, format_money = ledger.totals, turn.formatter.format_money
    period = turn.format_period(arguments)
    lines = [
        f"You received {format_money(totals.received_amount)} in "
        f"{format_count(totals.payment_count, 'payment')} {period}."
        if totals.payment_count
        else f"No payments were received {period}."
    ]
    lines += [
        f"• {part.method.capitalize()}: {format_money(part.received_amount)}"
        for part in ledger.by_method
        if part.payment_count
    ]
    if totals.refund_count:
        lines.append(
            f"After {format_money(totals.refunded_amount)} in refunds, "
            f"that leaves {format_money(totals.net_amount)}."
        )
    return ToolResult("\n".join(lines))


async def summarize_cash_for_staff(turn: Turn, arguments: SummarizePayments) -> ToolResult:
    today = turn.context.today
    if (arguments.start_date, arguments.end_date) != (today, today):
        raise ToolRefusedError("Only an owner can see those totals. I can tell you today’s cash.")
    cash = await summarize_ledger(turn.context, today, today, method="cash")
    return ToolResult(
        f"Expected cash today is {turn.formatter.format_money(cash.totals.net_amount)}. "
        "Only an owner can see the other totals."
    )
