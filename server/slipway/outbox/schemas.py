from datetime import datetime
from uuid import UUID

from slipway.core.schemas import ApiModel
from slipway.outbox.models import MessageChannel, MessageStatus


class MessageSummary(ApiModel):
    id: UUID
    channel: MessageChannel
    kind: str
    recipient: str
    status: MessageStatus
    attempt_count: int
    created_at: datetime
    sent_at: datetime | None
    staff_name: str | None
