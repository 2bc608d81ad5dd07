"""A customer's view of an online booking, and the token that authorizes it."""

from datetime import timedelta
from math import ceil
from uuid import UUID

from slipway.bookings.details import read_booking_detail
from slipway.bookings.models import CONFIRMED_STATUSES
from slipway.core.context import BusinessContext
from slipway.core.tokens import issue_token, read_token_subject
from slipway.waivers.links import build_waiver_url
from slipway.widget.models import OnlineBooking
from slipway.widget.responses import OnlineBookingDetail, WidgetQuoteLine

TOKEN_AUDIENCE = "online_booking"
TOKEN_LIFETIME_AFTER_RENTAL = timedelta(days=7)


async def get_online_booking(context: BusinessContext, token: str) -> OnlineBooking:
    online_booking_id = UUID(read_token_subject(context, TOKEN_AUDIENCE, token))
    return await context.get_record(OnlineBooking, online_booking_id)


async def read_online_booking_detail(
    context: BusinessContext, online_booking: OnlineBooking
) -> OnlineBookingDetail:
    booking = await read_booking_detail(context, online_booking.booking_id)
    status = booking.status
    is_processing = False
    expires_in_seconds = None
    if status == "pending" and booking.expires_at:
        is_processing = any(payment.status == "pending" for payment in booking.payments)
        expires_in_seconds = max(0, ceil((booking.expires_at - context.now).total_seconds()))
        # An expired booking blocks nothing, even before the release job has cancelled it.
        if expires_in_seconds == 0 and not is_processing:
            status, expires_in_seconds = "cancelled", None

    token_lifetime = booking.ends_at + TOKEN_LIFETIME_AFTER_RENTAL - context.now
    is_signable = status in CONFIRMED_STATUSES
    deposit_amount = min(online_booking.deposit_amount, booking.total)
    return OnlineBookingDetail(
        id=booking.id,
        token=issue_token(context, TOKEN_AUDIENCE, str(online_booking.id), token_lifetime),
        number=booking.number,
        status=status,
        starts_at=booking.starts_at,
        ends_at=booking.ends_at,
        rider_count=booking.rider_count,
        lines=[WidgetQuoteLine.from_record(line) for line in booking.lines],
        delivery_zone_name=booking.delivery.zone_name if booking.delivery else None,
        subtotal=booking.subtotal,
        delivery_fee=booking.delivery_fee,
        tax_pct=booking.tax_pct,
        tax=booking.tax,
        total=booking.total,
        deposit_amount=deposit_amount,
        dock_amount=booking.total - deposit_amount,
        paid_amount=booking.paid_amount,
        balance=booking.balance,
        expires_in_seconds=expires_in_seconds,
        is_payment_processing=is_processing,
        waiver_url=build_waiver_url(context, booking.id) if is_signable else None,
    )
