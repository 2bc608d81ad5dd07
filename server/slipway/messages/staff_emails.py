"""Emails that staff send from a booking."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.bookings.details import read_booking_detail
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import Booking
from slipway.bookings.status import require_status
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import ConflictError, InvalidFieldError
from slipway.core.rate_limits import RateLimit
from slipway.core.search import build_search_text
from slipway.customers.models import Customer
from slipway.customers.schemas import CustomerUpdate
from slipway.customers.service import change_customer
from slipway.documents.booking_statements import require_received_payment
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.messages.contents import ALLOWED_STATUSES, EMAIL_KINDS
from slipway.messages.schemas import BookingEmailCreate, EmailRecipient
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import enqueue_message

# Bounds what one business can send through the shared sender address.
BUSINESS_EMAIL_LIMIT = RateLimit("booking_email", max_request_count=500, window=timedelta(hours=1))


async def _save_address(context: BusinessContext, booking: Booking, email: str) -> None:
    """An online booking keeps its own contact details and never changes a stored customer."""
    if booking.contact_name is not None and booking.contact_phone is not None:
        booking.contact_email = email
        booking.contact_search_text = build_search_text(
            booking.contact_name, booking.contact_phone, email
        )
    else:
        # The list is empty if the customer has been deleted.
        is_booking_customer = col(Customer.id) == booking.customer_id
        for customer in await context.list_records(Customer, is_booking_customer, lock=True):
            change_customer(context, customer, CustomerUpdate(email=email))


async def _resolve_recipient(
    context: BusinessContext, booking: Booking, request: EmailRecipient
) -> str:
    if request.recipient_email and request.save_recipient:
        await _save_address(context, booking, request.recipient_email)
    recipient = (
        request.recipient_email or (await read_booking_detail(context, booking.id)).customer.email
    )
    if recipient is None:
        message = f"booking_id={booking.id} has no email address and recipientEmail is absent"
        raise InvalidFieldError("recipientEmail", "recipient_required", message)
    return recipient


async def _cancel_retrying_duplicates(
    context: BusinessContext, booking_id: UUID, kind: str, recipient: str
) -> None:
    """Otherwise each tap during a mail outage would reach the customer when it ends."""
    statement = (
        select(OutboxMessage)
        .where(
            match_tenant(OutboxMessage),
            col(OutboxMessage.booking_id) == booking_id,
            col(OutboxMessage.kind) == kind,
            col(OutboxMessage.recipient) == recipient,
            col(OutboxMessage.status) == "pending",
            col(OutboxMessage.attempt_count) > 0,
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    for message in (await context.execute(statement)).scalars():
        message.status = "cancelled"


async def send_booking_email(
    context: BusinessContext, booking_id: UUID, request: BookingEmailCreate
) -> UUID:
    booking = await lock_booking(context, booking_id)
    if request.kind in ALLOWED_STATUSES:
        require_status(booking, ALLOWED_STATUSES[request.kind])
    if request.kind == "receipt":
        require_received_payment(await read_booking_detail(context, booking_id))
    recipient = await _resolve_recipient(context, booking, request)
    await _cancel_retrying_duplicates(context, booking_id, request.kind, recipient)
    await enqueue_booking_email(context, booking_id, request.kind, recipient)
    return booking_id


async def resend_email(context: BusinessContext, message_id: UUID, request: EmailRecipient) -> UUID:
    """Queue a failed email again. The failed message stays on the booking as a record."""
    message = await context.get_record(OutboxMessage, message_id)
    if message.status != "failed" or message.channel != "email" or message.booking_id is None:
        description = f"message_id={message_id} is not a failed email of a booking"
        raise ConflictError("message_not_resendable", description)
    if message.kind in EMAIL_KINDS:
        email_request = BookingEmailCreate.model_validate({**dict(request), "kind": message.kind})
        return await send_booking_email(context, message.booking_id, email_request)
    booking = await lock_booking(context, message.booking_id)
    recipient = await _resolve_recipient(context, booking, request)
    enqueue_message(context, "email", message.kind, recipient, message.payload, booking.id)
    return booking.id
