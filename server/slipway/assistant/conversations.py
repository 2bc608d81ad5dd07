import logging
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlmodel import col

from slipway.adapters.assistant import (
    AssistantModelError,
    Conversation,
    ConversationMessage,
    FleetItemSummary,
)
from slipway.assistant.models import AssistantMessage
from slipway.assistant.schemas import BookingLink, Proposal
from slipway.assistant.tools.registry import bind_tools
from slipway.assistant.tools.turn import Turn
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import NotFoundError, ServiceUnavailableError
from slipway.core.rate_limits import RateLimit, enforce_rate_limit
from slipway.fleet.reading import list_fleet_items

logger = logging.getLogger(__name__)

CONTEXT_MESSAGE_COUNT = 20
MESSAGE_RATE_LIMIT = RateLimit("assistant_message", 120, timedelta(minutes=5))


@dataclass(frozen=True)
class Reply:
    text: str
    bookings: list[BookingLink]
    proposal: Proposal | None


async def list_messages(
    context: BusinessContext, limit: int, before_sequence: int | None = None
) -> list[AssistantMessage]:
    statement = (
        select(AssistantMessage)
        .where(match_tenant(AssistantMessage), col(AssistantMessage.staff_id) == context.staff_id)
        .order_by(col(AssistantMessage.sequence).desc())
        .limit(limit)
    )
    if before_sequence is not None:
        statement = statement.where(col(AssistantMessage.sequence) < before_sequence)
    return list((await context.execute(statement)).scalars())[::-1]


async def lock_message(context: BusinessContext, message_id: UUID) -> AssistantMessage:
    message = await context.get_record(AssistantMessage, message_id, lock=True)
    if message.staff_id != context.staff_id:
        raise NotFoundError(AssistantMessage.__name__, message_id)
    return message


async def delete_messages(context: BusinessContext) -> None:
    await context.execute(
        update(AssistantMessage)
        .where(match_tenant(AssistantMessage), col(AssistantMessage.staff_id) == context.staff_id)
        .values(deleted_at=context.now)
        .execution_options(synchronize_session=False)
    )


async def generate_reply(context: BusinessContext, text: str) -> Reply:
    """Ask the model. This ends the current transaction and writes no business data."""
    await enforce_rate_limit(context, MESSAGE_RATE_LIMIT, str(context.staff_id))
    history = await list_messages(context, CONTEXT_MESSAGE_COUNT)
    turn = Turn(context, await list_fleet_items(context))
    conversation = Conversation(
        messages=[
            *(ConversationMessage(message.role, message.text) for message in history),
            ConversationMessage("user", text),
        ],
        business_name=context.business.name,
        currency=context.business.currency,
        local_now=context.now.astimezone(ZoneInfo(context.business.time_zone)),
        fleet_items=[FleetItemSummary(item.name, item.type) for item in turn.fleet_items],
        is_owner=context.is_owner,
    )
    await turn.release_connection()
    try:
        reply_text = await context.adapters.assistant_model.generate_reply(
            conversation, bind_tools(turn)
        )
    except AssistantModelError as error:
        logger.warning("Assistant model failed: %s", error)
        raise ServiceUnavailableError(
            "assistant_unavailable", "assistant model gave no usable reply"
        ) from error
    proposal = None if turn.proposal.is_empty else turn.proposal
    return Reply(reply_text, list(turn.booking_links.values()), proposal)


async def store_exchange(context: BusinessContext, text: str, reply: Reply) -> AssistantMessage:
    context.add_record(AssistantMessage, staff_id=context.staff_id, role="user", text=text)
    message = context.add_record(
        AssistantMessage,
        staff_id=context.staff_id,
        role="model",
        text=reply.text,
        bookings=reply.bookings,
        proposal=reply.proposal,
        proposal_status="pending" if reply.proposal else None,
    )
    await context.session.flush()
    return message
