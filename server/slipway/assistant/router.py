from typing import Annotated

from fastapi import APIRouter, Query

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.assistant import conversations, proposals
from slipway.assistant.schemas import AssistantMessageCreate, AssistantMessageResponse
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId

router = APIRouter(prefix="/assistant/messages", tags=["assistant"])


@router.get("")
async def list_assistant_messages(
    context: StaffContext,
    before_sequence: Annotated[int | None, Query(alias="beforeSequence", ge=0, lt=2**53)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 50,
) -> list[AssistantMessageResponse]:
    """The caller's latest messages, oldest first."""
    messages = await conversations.list_messages(context, limit, before_sequence)
    return list(map(AssistantMessageResponse.from_record, messages))


@router.post("", status_code=201)
async def create_assistant_message(
    context: StaffContext, idempotency: Idempotency, body: AssistantMessageCreate
) -> AssistantMessageResponse:
    # Generated outside `run_once`, which must stay in one transaction.
    reply = await conversations.generate_reply(context, body.text)

    async def write() -> AssistantMessageResponse:
        message = await conversations.store_exchange(context, body.text, reply)
        return AssistantMessageResponse.from_record(message)

    return await idempotency.run_once(context, body, AssistantMessageResponse, write)


@router.delete("", status_code=204)
async def delete_assistant_messages(context: StaffContext) -> None:
    await conversations.delete_messages(context)


@router.post("/{id}/apply")
async def apply_proposal(context: OwnerContext, message_id: RecordId) -> AssistantMessageResponse:
    return AssistantMessageResponse.from_record(await proposals.apply_proposal(context, message_id))


@router.post("/{id}/discard")
async def discard_proposal(context: StaffContext, message_id: RecordId) -> AssistantMessageResponse:
    message = await proposals.discard_proposal(context, message_id)
    return AssistantMessageResponse.from_record(message)
