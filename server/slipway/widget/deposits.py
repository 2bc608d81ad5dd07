"""What a customer can do with a pending booking: pay its deposit or release it."""

from datetime import timedelta

from slipway.bookings.confirmation import confirm_pending_booking
from slipway.bookings.expiry import release_expired_bookings
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import CANCELLED_STATUSES
from slipway.core.context import BusinessContext
from slipway.core.errors import ApiError, ConflictError
from slipway.core.money import MAX_AMOUNT
from slipway.core.rate_limits import RateLimit, enforce_rate_limit
from slipway.payments.card_charges import settle_card_charge, start_card_charge
from slipway.payments.requests import CardChargeCreate, CardInput
from slipway.widget.models import OnlineBooking

# Stops one booking from being used to test stolen cards from many addresses.
DEPOSIT_LIMIT = RateLimit("widget_deposit", 10, timedelta(minutes=5))


class DepositDeclinedError(ApiError):
    status_code = 402


async def pay_deposit(
    context: BusinessContext, online_booking: OnlineBooking, card: CardInput
) -> None:
    """Charge at most once: a booking that is paid, or is being paid, is left as it is."""
    booking_id = online_booking.booking_id
    await enforce_rate_limit(context, DEPOSIT_LIMIT, str(booking_id))
    booking = await lock_booking(context, booking_id)
    await release_expired_bookings(context, [booking_id])
    if booking.status in CANCELLED_STATUSES:
        await context.commit()
        raise ConflictError("booking_released", f"booking_id={booking_id} holds no slot any more")
    if booking.status != "pending":
        return

    # Staff may have lowered the total since the deposit was calculated.
    amount = min(online_booking.deposit_amount, booking.balance, MAX_AMOUNT)
    if amount <= 0:
        await confirm_pending_booking(context, booking)
        return

    charge = CardChargeCreate(
        amount=amount,
        card=card,
        reference="Online deposit",
        receipt_email=booking.contact_email,
    )
    try:
        payment = await start_card_charge(context, booking, charge)
    except ConflictError as error:
        if error.code == "charge_pending":
            return
        raise
    payment = await settle_card_charge(context, payment.id)
    if payment.status == "failed":
        await context.commit()
        message = f"deposit of booking_id={booking_id} was declined"
        raise DepositDeclinedError("card_declined", message, reason=payment.decline_reason)


async def release_booking(context: BusinessContext, online_booking: OnlineBooking) -> None:
    """Expire a pending booking now. One that is paid, or is being paid, is left as it is."""
    booking = await lock_booking(context, online_booking.booking_id)
    if booking.status != "pending":
        return
    expires_at, booking.expires_at = booking.expires_at, context.now
    if not await release_expired_bookings(context, [booking.id]):
        booking.expires_at = expires_at
