from datetime import datetime
from uuid import UUID

from slipway.accounts.schemas import EmailOrPhone
from slipway.core.schemas import ApiModel, Name
from slipway.outbox.models import MessageStatus
from slipway.staff.models import StaffRole


class StaffInvitationCreate(EmailOrPhone):
    name: Name
    role: StaffRole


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
