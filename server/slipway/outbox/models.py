from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlmodel import Field

from slipway.core.tables import BusinessRecord, json_field, reference_field

MessageChannel = Literal["email", "sms", "push"]
MessageStatus = Literal["pending", "sent", "failed", "cancelled"]


class OutboxMessage(BusinessRecord, table=True):
    __tablename__ = "outbox_message"
    __table_args__ = (
        Index(None, "channel", "next_attempt_at", postgresql_where=text("status = 'pending'")),
    )

    channel: MessageChannel = Field(sa_type=Text)
    # Selects the handler that builds and sends the message.
    kind: str
    # An email address, an E.164 phone number or a staff ID.
    recipient: str
    # Set on messages to a customer, which the booking lists.
    booking_id: UUID | None = reference_field("booking", default=None, index=True)
    staff_id: UUID | None = None
    payload: dict[str, Any] = json_field(dict[str, Any], default_factory=dict)
    status: MessageStatus = Field(default="pending", sa_type=Text)
    attempt_count: int = 0
    next_attempt_at: datetime
    sent_at: datetime | None = None
    last_error: str | None = None
