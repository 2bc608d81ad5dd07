from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, func, select, union
from sqlmodel import col

from slipway.adapters.assistant import ToolResult
from slipway.assistant.schemas import BadgeTone, BookingLink
from slipway.assistant.tool_arguments import (
    FindCustomerBookings,
    ListBookings,
    ListRentalsOut,
    ListUnsignedWaivers,
    Period,
)
from slipway.assistant.tools.turn import MAX_LINK_COUNT, Turn
from slipway.bookings.models import (
    CANCELLED_STATUSES,
    CONFIRMED_STATUSES,
    Booking,
    BookingLine,
    BookingStatus,
)
from slipway.bookings.responses import BookingLineSummary, BookingSummary
from slipway.bookings.summaries import (
    MATCH_RANGE,
    SELECT_RANGE_SUMMARIES,
    SELECT_SUMMARIES,
    fetch_summaries,
    get_range_parameters,
    list_summaries,
)
from slipway.core.context import match_tenant
from slipway.core.dates import count_minutes, get_local_date
from slipway.core.formatting import format_duration
from slipway.core.phrases import format_count, join_words
from slipway.core.search import match_search
from slipway.customers.models import Customer

MAX_NAMED_LATE_COUNT = 3
MAX_CUSTOMER_BOOKING_COUNT = 6
BADGES_BY_STATUS: dict[BookingStatus, tuple[str, BadgeTone]] = {
    "pending": ("Pending", "warning"),
    "confirmed": ("Confirmed", "info"),
    "checked_out": ("Out", "checkedOut"),
    "completed": ("Completed", "muted"),
    "cancelled": ("Cancelled", "muted"),
    "no_show": ("No-show", "muted"),
}


def create_link(
    turn: Turn, booking: BookingSummary, badge: tuple[str, BadgeTone] | None = None
) -> BookingLink:
    starts_today = get_local_date(booking.starts_at, turn.formatter.time_zone) == turn.context.today
    format_range = (
        turn.formatter.format_time_range if starts_today else turn.formatter.format_date_time_range
    )
    lines = [line for line in booking.lines if line.state != "cancelled"] or booking.lines
    names = ", ".join(line.fleet_item_name for line in lines)
    badge_label, badge_tone = badge or BADGES_BY_STATUS[booking.status]
    return BookingLink(
        booking_id=booking.id,
        customer_name=booking.customer.name,
        description=f"{format_range(booking.starts_at, booking.ends_at)} · {names}",
        badge_label=badge_label,
        badge_tone=badge_tone,
    )


def list_out_lines(booking: BookingSummary) -> list[BookingLineSummary]:
    return [line for line in booking.lines if line.state == "out"]


def count_late_minutes(lines: Sequence[BookingLineSummary], now: datetime) -> int:
    return max(0, *(count_minutes(line.ends_at, now) for line in lines))


async def list_rentals_out(turn: Turn, arguments: ListRentalsOut) -> ToolResult:
    now = turn.context.now
    checked_out = await list_summaries(turn.context, col(Booking.status) == "checked_out")
    bookings = sorted(
        filter(list_out_lines, checked_out),
        key=lambda booking: min(line.ends_at for line in list_out_lines(booking)),
    )
    if not bookings:
        return ToolResult("Nothing is out right now, so nobody is late.")
    links, late_sentences = [], []
    for booking in bookings:
        if late_minutes := count_late_minutes(list_out_lines(booking), now):
            delay = f"{format_duration(late_minutes)} late"
            names = [line.fleet_item_name for line in list_out_lines(booking) if line.ends_at < now]
            late_sentences.append(f"{booking.customer.name} is {delay} with {join_words(names)}.")
            links.append(create_link(turn, booking, (delay, "error")))
        elif not arguments.is_overdue_only:
            links.append(create_link(turn, booking))
    if len(late_sentences) > MAX_NAMED_LATE_COUNT:
        late_sentences = [f"{len(late_sentences)} rentals are late."]
    out_count = sum(len(list_out_lines(booking)) for booking in bookings)
    out_sentence = f"{out_count} craft {'is' if out_count == 1 else 'are'} out."
    return turn.link_bookings(
        " ".join([out_sentence, *(late_sentences or ["Nobody is late."])]), links
    )


async def fetch_period_bookings(
    turn: Turn, period: Period, *conditions: ColumnElement[bool]
) -> tuple[list[BookingSummary], int]:
    """Return the first bookings of the period, and how many there are in all."""
    parameters = get_range_parameters(turn.context, period.start_date, period.end_date)
    statement = SELECT_RANGE_SUMMARIES.where(*conditions).limit(MAX_LINK_COUNT)
    count_statement = select(func.count()).where(match_tenant(Booking), MATCH_RANGE, *conditions)
    return (
        await fetch_summaries(turn.context, statement, **parameters),
        (await turn.context.execute(count_statement, **parameters)).scalar_one(),
    )


async def list_bookings(turn: Turn, arguments: ListBookings) -> ToolResult:
    conditions: list[ColumnElement[bool]] = [col(Booking.status).not_in(CANCELLED_STATUSES)]
    is_filtered = bool(arguments.fleet_item_names or arguments.fleet_item_types)
    if is_filtered:
        fleet_item_ids = [item.id for item in turn.select_fleet_items(arguments)]
        matching_lines = select(col(BookingLine.id)).where(
            col(BookingLine.booking_id) == Booking.id,
            col(BookingLine.fleet_item_id).in_(fleet_item_ids),
            col(BookingLine.state) != "cancelled",
        )
        conditions.append(matching_lines.exists())
    bookings, count = await fetch_period_bookings(turn, arguments, *conditions)
    period = turn.format_period(arguments)
    scope = " with those craft" if is_filtered else ""
    summary = f"{format_count(count, 'rental') if count else 'No rentals'}{scope} {period}."
    return turn.link_bookings(summary, [create_link(turn, item) for item in bookings], count)


async def list_unsigned_waivers(turn: Turn, arguments: ListUnsignedWaivers) -> ToolResult:
    bookings, count = await fetch_period_bookings(
        turn,
        arguments,
        col(Booking.status).in_(CONFIRMED_STATUSES),
        col(Booking.signed_waiver_count) < col(Booking.rider_count),
    )
    period = turn.format_period(arguments)
    if not bookings:
        return ToolResult(f"No waivers are missing {period}.")
    links = [
        create_link(turn, item, (f"{item.signed_waiver_count} of {item.rider_count}", "warning"))
        for item in bookings
    ]
    verb = "needs" if count == 1 else "need"
    summary = f"{format_count(count, 'booking')} {period} still {verb} waivers signed."
    return turn.link_bookings(summary, links, count)


async def find_customer_bookings(turn: Turn, arguments: FindCustomerBookings) -> ToolResult:
    name = arguments.customer_name
    customer_ids = select(col(Customer.id)).where(
        match_tenant(Customer), match_search(col(Customer.search_text), name)
    )
    booking_ids = union(
        select(col(Booking.id)).where(col(Booking.customer_id).in_(customer_ids)).correlate(None),
        select(col(Booking.id))
        .where(match_search(col(Booking.contact_search_text), name))
        .correlate(None),
    )
    statement = (
        SELECT_SUMMARIES.where(col(Booking.id).in_(booking_ids))
        .order_by(col(Booking.starts_at).desc())
        .limit(MAX_CUSTOMER_BOOKING_COUNT)
    )
    bookings = await fetch_summaries(turn.context, statement)
    if not bookings:
        return ToolResult(f"I can’t find a booking for “{name}”.")
    links = [create_link(turn, booking) for booking in bookings]
    for booking, link in zip(bookings, links, strict=True):
        due_text = f"{turn.formatter.format_money(booking.balance)} due"
        link.description += f" · {due_text if booking.balance > 0 else 'Nothing due'}"
        link.description += f" · {booking.signed_waiver_count} of {booking.rider_count} signed"
    return turn.link_bookings(f"The latest bookings that match “{name}”:", links)
