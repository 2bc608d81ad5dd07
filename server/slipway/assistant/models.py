from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, Text
from sqlmodel import Field

from slipway.assistant.schemas import BookingLink, MessageRole, Proposal, ProposalStatus
from slipway.core.tables import DeletableRecord, json_field, reference_field


class AssistantMessage(DeletableRecord, table=True):
    __tablename__ = "assistant_message"
    __table_args__ = (Index(None, "staff_id", "sequence"),)

    # Orders a question and its reply, which share `created_at`.
    sequence: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    # Each staff member has a private conversation, since an owner's answers hold revenue.
    staff_id: UUID = reference_field("staff_member")
    role: MessageRole = Field(sa_type=Text)
    text: str
    bookings: list[BookingLink] = json_field(list[BookingLink], default_factory=list)
    proposal: Proposal | None = json_field(Proposal | None, nullable=True, default=None)
    proposal_status: ProposalStatus | None = Field(default=None, sa_type=Text)
