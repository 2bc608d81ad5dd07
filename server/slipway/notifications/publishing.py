from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.notifications.models import EventKind, NotificationEvent


async def publish_event(
    context: BusinessContext, kind: EventKind, booking: Booking, subject_name: str
) -> None:
    """`subject_name` is the customer, the rider or the fleet item that the event is about."""
    context.add_record(
        NotificationEvent,
        kind=kind,
        booking_id=booking.id,
        actor_staff_id=context.staff_id,
        subject_name=subject_name,
    )
