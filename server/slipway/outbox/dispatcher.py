"""Sends due messages. Each stays locked while it is sent, so only one process sends it."""

import asyncio
import logging
from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.adapters.errors import DeliveryRejectedError
from slipway.business.models import Business
from slipway.core.context import BusinessContext, bind_business, open_context
from slipway.core.queries import inline_text
from slipway.core.runtime import Runtime
from slipway.outbox.models import MessageChannel, OutboxMessage
from slipway.outbox.queueing import MessageHandler, MessageObsoleteError

logger = logging.getLogger(__name__)

# A sender that never answers would otherwise stop its channel until the process restarts.
DELIVERY_TIMEOUT_SECONDS = 120
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=10)
MAX_RETRY_AGE = timedelta(days=7)

CLAIM_MESSAGE = (
    select(OutboxMessage)
    .where(
        col(OutboxMessage.status) == inline_text("pending"),
        col(OutboxMessage.channel) == bindparam("channel"),
        col(OutboxMessage.next_attempt_at) <= bindparam("now"),
    )
    .order_by(col(OutboxMessage.next_attempt_at))
    .limit(1)
    .with_for_update(key_share=True, skip_locked=True)
)


def calculate_retry_delay(attempt_count: int) -> timedelta:
    return min(FIRST_RETRY_DELAY * (1 << min(attempt_count - 1, 10)), MAX_RETRY_DELAY)


async def attempt_delivery(
    context: BusinessContext, message: OutboxMessage, handlers: Mapping[str, MessageHandler]
) -> None:
    try:
        async with context.session.begin_nested(), asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
            await handlers[message.kind](context, message)
    except Exception as error:
        await context.session.refresh(message)
        record_failure(context, message, error)
    else:
        message.attempt_count += 1
        message.status = "sent"
        message.sent_at = context.now


def record_failure(context: BusinessContext, message: OutboxMessage, error: Exception) -> None:
    message.attempt_count += 1
    message.last_error = repr(error)[:500]
    message.next_attempt_at = context.now + calculate_retry_delay(message.attempt_count)
    if isinstance(error, MessageObsoleteError):
        message.status = "cancelled"
        return
    logger.warning("message_id=%s failed with %s", message.id, type(error).__name__)
    if isinstance(error, DeliveryRejectedError) or context.now > message.created_at + MAX_RETRY_AGE:
        message.status = "failed"


async def dispatch_messages(
    runtime: Runtime, channel: MessageChannel, handlers: Mapping[str, MessageHandler]
) -> None:
    """Send the channel's due messages, one transaction each, until none is left."""
    while True:
        async with open_context(runtime) as context:
            parameters = {"channel": channel, "now": context.now}
            message = await context.session.scalar(CLAIM_MESSAGE, parameters)
            if message is None:
                return
            business = await context.session.get_one(Business, message.business_id)
            business_context = bind_business(context, business)
            await attempt_delivery(business_context, message, handlers)
            await business_context.commit()
