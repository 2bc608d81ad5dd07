from collections.abc import Awaitable, Callable
from typing import Any
from uuid import UUID

from slipway.core.context import BusinessContext
from slipway.outbox.models import MessageChannel, OutboxMessage

# Builds and sends one message. Any exception but these two is retried:
# `MessageObsoleteError` cancels the message and `DeliveryRejectedError` fails it.
MessageHandler = Callable[[BusinessContext, OutboxMessage], Awaitable[None]]


class MessageObsoleteError(Exception):
    """The reason for the message no longer holds, as when its booking was cancelled."""


def enqueue_message(
    context: BusinessContext,
    channel: MessageChannel,
    kind: str,
    recipient: str,
    payload: dict[str, Any] | None = None,
    booking_id: UUID | None = None,
) -> OutboxMessage:
    """The message is sent if, and only after, the current transaction commits."""
    return context.add_record(
        OutboxMessage,
        channel=channel,
        kind=kind,
        recipient=recipient,
        payload=payload or {},
        booking_id=booking_id,
        staff_id=context.staff_id,
        next_attempt_at=context.now,
    )
