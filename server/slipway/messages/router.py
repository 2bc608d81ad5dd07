from fastapi import APIRouter

from slipway.accounts.dependencies import StaffContext
from slipway.bookings.idempotent_writes import write_booking_once
from slipway.bookings.responses import BookingDetail
from slipway.core.idempotency import Idempotency
from slipway.core.parameters import RecordId
from slipway.core.rate_limits import enforce_rate_limit
from slipway.messages import staff_emails
from slipway.messages.schemas import BookingEmailCreate, EmailRecipient

router = APIRouter(tags=["messages"])


@router.post("/bookings/{id}/emails", status_code=201)
async def send_booking_email(
    context: StaffContext, idempotency: Idempotency, booking_id: RecordId, body: BookingEmailCreate
) -> BookingDetail:
    await enforce_rate_limit(context, staff_emails.BUSINESS_EMAIL_LIMIT, str(context.business.id))
    return await write_booking_once(
        context,
        idempotency,
        body,
        lambda: staff_emails.send_booking_email(context, booking_id, body),
    )


@router.post("/messages/{id}/resend", status_code=201)
async def resend_email(
    context: StaffContext, idempotency: Idempotency, message_id: RecordId, body: EmailRecipient
) -> BookingDetail:
    await enforce_rate_limit(context, staff_emails.BUSINESS_EMAIL_LIMIT, str(context.business.id))
    return await write_booking_once(
        context, idempotency, body, lambda: staff_emails.resend_email(context, message_id, body)
    )
