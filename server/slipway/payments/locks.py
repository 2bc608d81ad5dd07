from uuid import UUID

from slipway.bookings.locks import lock_booking
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.payments.models import Payment


async def lock_payment(context: BusinessContext, payment_id: UUID) -> tuple[Booking, Payment]:
    """Lock the payment's booking first, then read the payment again under that lock."""
    payment = await context.get_record(Payment, payment_id)
    booking = await lock_booking(context, payment.booking_id)
    return booking, await context.get_record(Payment, payment_id, lock=True)
