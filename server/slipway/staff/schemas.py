from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from slipway.core.schemas import ApiModel, Name, OptionalEmailAddress, OptionalPhoneText
from slipway.outbox.models import MessageStatus
from slipway.staff.models import StaffRole


class StaffInvitationCreate(ApiModel):
    name: Name
    email: OptionalEmailAddress = None
    phone: OptionalPhoneText = None
    role: StaffRole

    @model_validator(mode="after")
    def require_one_address(self) -> Self:
        if (self.email is None) == (self.phone is None):
            raise ValueError("exactly one of email and phone is required")
        return self


class StaffRoleUpdate(ApiModel):
    role: StaffRole


class ProfileUpdate(ApiModel):
    name: Name


class StaffMemberResponse(ApiModel):
    id: UUID
    name: str
    role: StaffRole
    email: str | None
    phone: str | None
    # False for an invitation that has not been accepted.
    has_joined: bool
    # The delivery state of the latest invitation message.
    invitation_status: MessageStatus | None
    invitation_sent_at: datetime | None
