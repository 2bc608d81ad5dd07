from datetime import timedelta
from uuid import UUID

from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, InvalidFieldError
from slipway.core.phone import normalize_phone
from slipway.core.rate_limits import RateLimit
from slipway.outbox.models import MessageChannel
from slipway.outbox.queueing import enqueue_message
from slipway.staff.models import StaffMember
from slipway.staff.schemas import StaffInvitationCreate
from slipway.staff.team import lock_team_as_owner

INVITATION_KIND = "staff_invitation"
# Counts new and resent invitations per business, so that they cannot be used for bulk messages.
INVITATION_LIMIT = RateLimit("staff_invitation", 50, timedelta(days=1))
RESEND_LIMIT = RateLimit("staff_invitation_resend", 3, timedelta(hours=1))


def enqueue_invitation(context: BusinessContext, invitation: StaffMember) -> None:
    channel: MessageChannel = "sms" if invitation.phone else "email"
    if channel == "sms" and context.adapters.sms_sender is None:
        raise InvalidFieldError("phone", "sms_unavailable", "no SmsSender is configured")
    recipient = invitation.phone or str(invitation.email)
    message = enqueue_message(context, channel, INVITATION_KIND, recipient)
    invitation.invitation_message_id = message.id


async def create_invitation(
    context: BusinessContext, request: StaffInvitationCreate
) -> StaffMember:
    email = request.email
    phone = normalize_phone(request.phone, context.business.country) if request.phone else None
    for member in await lock_team_as_owner(context):
        if (email and member.email == email) or (phone and member.phone == phone):
            raise ConflictError(
                "already_on_staff",
                f"the address belongs to staff_id={member.id}",
                name=member.name,
                has_joined=member.account_id is not None,
            )
    invitation = context.add_record(
        StaffMember, name=request.name, email=email, phone=phone, role=request.role
    )
    enqueue_invitation(context, invitation)
    return invitation


async def resend_invitation(context: BusinessContext, staff_id: UUID) -> None:
    invitation = await context.get_record(StaffMember, staff_id, lock=True)
    if invitation.account_id is not None:
        raise ConflictError("invitation_accepted", f"staff_id={staff_id} has already joined")
    enqueue_invitation(context, invitation)
