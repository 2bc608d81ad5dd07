"""Writes an event to the in-app list, then queues its push messages in the same transaction."""

from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.notifications.models import EventKind, NotificationEvent
from slipway.notifications.push import enqueue_push_messages
from slipway.notifications.wording import ActionKind, EventText, describe_action

INSERT_EVENT = (
    insert(NotificationEvent).on_conflict_do_nothing().returning(col(NotificationEvent.id))
)


async def record_event(
    context: BusinessContext,
    kind: EventKind,
    text: EventText,
    booking_id: UUID | None = None,
    deduplication_key: str | None = None,
) -> None:
    """Does nothing if the business already has an event with `deduplication_key`."""
    connection = await context.session.connection()
    event_id = await connection.scalar(
        INSERT_EVENT,
        {
            "id": uuid4(),
            "business_id": context.business.id,
            "created_at": context.now,
            "kind": kind,
            "title": text.title,
            "body": text.body,
            "booking_id": booking_id,
            "actor_staff_id": context.staff_id,
            "deduplication_key": deduplication_key,
        },
    )
    if event_id is not None:
        await enqueue_push_messages(context, event_id, kind)


async def publish_event(
    context: BusinessContext, kind: ActionKind, booking: Booking, subject_name: str
) -> None:
    """`subject_name` is the customer, the rider or the fleet item that the event is about."""
    text = describe_action(context, kind, booking, subject_name)
    await record_event(context, kind, text, booking.id)
