from datetime import timedelta
from uuid import UUID

from slipway.core.context import BusinessContext
from slipway.notifications.models import EventKind, NotificationEvent
from slipway.notifications.preferences import list_preferences
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import MessageObsoleteError, enqueue_message

PUSH_MESSAGE_KIND = "notification"
# After a longer outage the alert would mislead; the event stays in the list.
MAX_PUSH_AGE = timedelta(hours=12)


async def enqueue_push_messages(context: BusinessContext, event_id: UUID, kind: EventKind) -> None:
    if context.adapters.push_sender is None:
        return
    for staff_id, preferences in (await list_preferences(context)).items():
        if staff_id != context.staff_id and not preferences.mutes(kind):
            payload = {"event_id": str(event_id)}
            enqueue_message(context, "push", PUSH_MESSAGE_KIND, str(staff_id), payload)


async def send_push_message(context: BusinessContext, message: OutboxMessage) -> None:
    sender = context.adapters.push_sender
    staff_id = UUID(message.recipient)
    event = await context.get_record(NotificationEvent, UUID(message.payload["event_id"]))
    preferences = (await list_preferences(context)).get(staff_id)
    if sender is None or preferences is None or preferences.mutes(event.kind):
        raise MessageObsoleteError(f"staff_id={staff_id} no longer receives kind={event.kind}")
    if context.now > event.created_at + MAX_PUSH_AGE:
        raise MessageObsoleteError(f"event_id={event.id} is older than {MAX_PUSH_AGE}")

    data = {"notificationId": str(event.id), "kind": event.kind}
    if event.booking_id:
        data["bookingId"] = str(event.booking_id)
    await sender.send_notification(staff_id, event.title, event.body, data)
