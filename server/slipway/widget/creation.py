from datetime import timedelta

from sqlalchemy import bindparam, func, or_, select
from sqlmodel import col

from slipway.bookings.availability import BookingConflictError
from slipway.bookings.creation import create_booking
from slipway.bookings.models import Booking
from slipway.bookings.requests import BookingInput, BookingLineInput
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import truncate_to_minute
from slipway.core.errors import ConflictError, RateLimitedError
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.widget.catalog import load_selected_items
from slipway.widget.models import OnlineBooking
from slipway.widget.pricing import build_quote
from slipway.widget.requests import OnlineBookingCreate
from slipway.widget.slots import validate_start_time

MAX_UNPAID_COUNT_PER_PHONE = 3
MAX_UNPAID_COUNT_PER_CLIENT = 10

MATCH_PHONE = col(OnlineBooking.phone) == bindparam("phone")
MATCH_CLIENT = col(OnlineBooking.client_address) == bindparam("client_address")
COUNT_UNPAID_BOOKINGS = (
    select(func.count().filter(MATCH_PHONE), func.count().filter(MATCH_CLIENT))
    .join_from(OnlineBooking, Booking)
    .where(
        match_tenant(OnlineBooking),
        or_(MATCH_PHONE, MATCH_CLIENT),
        col(OnlineBooking.ends_at) > bindparam("now"),
        col(Booking.paid_amount) == 0,
        or_(col(Booking.status) == "confirmed", col(Booking.expires_at) > bindparam("now")),
    )
)


async def enforce_unpaid_limits(context: BusinessContext, phone: str, client_address: str) -> None:
    """Refuse too many upcoming unpaid bookings, counting the new one, for a phone or a client."""
    result = await context.execute(
        COUNT_UNPAID_BOOKINGS, phone=phone, client_address=client_address, now=context.now
    )
    phone_count, client_count = result.one()
    max_client_count = MAX_UNPAID_COUNT_PER_CLIENT * context.settings.client_rate_limit_factor
    if phone_count > MAX_UNPAID_COUNT_PER_PHONE or client_count > max_client_count:
        raise RateLimitedError(
            "too_many_unpaid_bookings",
            f"unpaid bookings are limited to {MAX_UNPAID_COUNT_PER_PHONE} per phone number"
            f" and {max_client_count} per client",
        )


async def create_online_booking(
    context: BusinessContext, request: OnlineBookingCreate, client_address: str
) -> OnlineBooking:
    duration = timedelta(minutes=max(line.duration_minutes for line in request.lines))
    starts_at = truncate_to_minute(request.starts_at)
    validate_start_time(context.business, starts_at, duration, context.now)
    fleet_items = await load_selected_items(context, [line.fleet_item_id for line in request.lines])
    quote = await build_quote(context, request, fleet_items)
    if request.expected_total not in (None, quote.total):
        message = f"total={quote.total} differs from expected_total={request.expected_total}"
        raise ConflictError("price_changed", message)

    booking_input = BookingInput(
        customer=request.customer,
        starts_at=starts_at,
        lines=[BookingLineInput.from_record(line) for line in request.lines],
        rider_count=request.rider_count,
        delivery=request.delivery,
    )
    awaits_deposit = quote.deposit_amount > 0
    try:
        booking = await create_booking(context, booking_input, "online", awaits_deposit)
    except BookingConflictError as error:
        # The original error describes other customers' bookings.
        raise ConflictError(error.code, error.message) from None

    assert booking.contact_phone, "an online booking stores its contact details"
    online_booking = context.add_record(
        OnlineBooking,
        booking_id=booking.id,
        deposit_amount=quote.deposit_amount,
        phone=booking.contact_phone,
        client_address=client_address,
        ends_at=booking.ends_at,
    )
    # `create_booking` holds the booking number's lock, so concurrent requests count in turn.
    await enforce_unpaid_limits(context, booking.contact_phone, client_address)
    if not awaits_deposit:
        await enqueue_booking_email(context, booking.id, "confirmation")
    return online_booking
