"""Queues the emails that a customer gets about a booking. `outbox_handlers` sends them."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.bookings.contacts import CUSTOMER_EMAIL
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import NotFoundError
from slipway.customers.models import Customer
from slipway.documents.invoices import issue_invoice
from slipway.messages.schemas import BookingEmailKind
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import enqueue_message

SELECT_CONTACT = (
    select(
        col(Booking.customer_id),
        CUSTOMER_EMAIL.label("email"),
    )
    .join_from(Booking, Customer)
    .where(match_tenant(Booking), col(Booking.id) == bindparam("booking_id"))
)


async def enqueue_booking_email(
    context: BusinessContext,
    booking_id: UUID,
    kind: BookingEmailKind,
    recipient_email: str | None = None,
) -> OutboxMessage | None:
    """Queue an email to `recipient_email` or the booking's address; without either, return None.

    The content is built when the message is sent. An invoice is issued now.
    """
    contact = (await context.execute(SELECT_CONTACT, booking_id=booking_id)).first()
    if contact is None:
        raise NotFoundError("Booking", booking_id)
    recipient = recipient_email or contact.email
    if recipient is None:
        return None
    if kind == "invoice":
        await issue_invoice(context, booking_id)
    payload = {"customer_id": str(contact.customer_id)}
    return enqueue_message(context, "email", kind, recipient, payload, booking_id)
