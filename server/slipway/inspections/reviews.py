from uuid import UUID

from slipway.bookings.history import record_history
from slipway.bookings.locks import lock_booking
from slipway.core.context import BusinessContext


async def resolve_review(context: BusinessContext, booking_id: UUID, notes: str) -> None:
    booking = await lock_booking(context, booking_id)
    if booking.review_flag:
        booking.review_flag = False
        record_history(context, booking, "review_resolved", reason=notes)
