from slipway.bookings.history import record_history
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.notifications.publishing import publish_event


async def confirm_pending_booking(context: BusinessContext, booking: Booking) -> None:
    """Confirm the locked online `booking` now that money has arrived for it."""
    booking.status = "confirmed"
    booking.expires_at = None
    booking.version += 1
    record_history(context, booking, "confirmed")
    await publish_event(context, "booking_created", booking, booking.contact_name or "")
    await enqueue_booking_email(context, booking.id, "confirmation")
