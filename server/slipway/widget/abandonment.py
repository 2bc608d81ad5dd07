"""Removes what a customer leaves behind by going back from the deposit step."""

from uuid import UUID

from sqlmodel import col

from slipway.bookings.cancellation import delete_booking
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.customers.models import Customer


async def delete_abandoned_booking(context: BusinessContext, booking_id: UUID) -> None:
    """Delete a released booking, and its customer if that record exists only because of it."""
    booking = await lock_booking(context, booking_id)
    if booking.cancellation_reason != "deposit_expired" or booking.signed_waiver_count > 0:
        return
    try:
        await delete_booking(context, booking_id)
    except ConflictError:
        # Staff recorded a payment or issued an invoice meanwhile.
        return

    customer = await context.session.get_one(
        Customer, booking.customer_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if customer.created_at != booking.created_at or customer.notes:
        return
    other_bookings = await context.list_records(
        Booking, col(Booking.customer_id) == customer.id, col(Booking.id) != booking_id
    )
    if not other_bookings:
        customer.deleted_at = context.now
