from sqlmodel import col

from slipway.core.context import BusinessContext
from slipway.messages.layout import EmailBrand, EmailContent, build_email
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import MessageHandler, MessageObsoleteError
from slipway.outbox.sms import send_sms
from slipway.staff.invitations import INVITATION_KIND
from slipway.staff.models import StaffMember

ROLE_PHRASES = {"owner": "as an owner", "staff": "as staff"}


async def send_invitation(context: BusinessContext, message: OutboxMessage) -> None:
    invitations = await context.list_records(
        StaffMember,
        col(StaffMember.invitation_message_id) == message.id,
        col(StaffMember.account_id).is_(None),
    )
    if not invitations:
        raise MessageObsoleteError("the invitation was accepted, revoked or resent")
    [invitation] = invitations
    inviter = await context.session.get_one(StaffMember, message.staff_id)
    business = context.business
    introduction = (
        f"{inviter.name} invited you to join {business.name} on Slipway "
        f"{ROLE_PHRASES[invitation.role]}."
    )

    if message.channel == "sms":
        text = f"{introduction} Open the Slipway app and sign in with this number to accept."
        await send_sms(context, message.recipient, text)
        return

    content = EmailContent(
        subject=f"Join {business.name} on Slipway",
        heading=f"You're invited, {invitation.name}",
        paragraphs=[
            introduction,
            "Open the Slipway app and sign in with this email address. "
            "Enter the code we send you, then accept the invitation.",
        ],
        notes=[
            "If you weren't expecting this, you can ignore it. Nothing happens until you accept."
        ],
    )
    brand = EmailBrand(business.name, reply_to=business.email)
    await context.adapters.mail_sender.send_email(build_email(message.recipient, brand, content))


HANDLERS: dict[str, MessageHandler] = {INVITATION_KIND: send_invitation}
