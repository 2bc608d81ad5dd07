from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlmodel import Field

from slipway.core.tables import DeletableRecord, reference_field

StaffRole = Literal["owner", "staff"]


class StaffMember(DeletableRecord, table=True):
    """A member of a business, or an invitation while `account_id` is None."""

    __tablename__ = "staff_member"
    __table_args__ = (
        Index(None, "business_id"),
        Index(None, "account_id", unique=True, postgresql_where=text("deleted_at IS NULL")),
    )

    account_id: UUID | None = reference_field("account", default=None)
    role: StaffRole = Field(sa_type=Text)
    name: str
    email: str | None = Field(default=None, index=True)
    phone: str | None = Field(default=None, index=True)
    push_opt_in: bool = True
    # The latest invitation message. Earlier ones that are still queued are not sent.
    invitation_message_id: UUID | None = reference_field("outbox_message", default=None)
