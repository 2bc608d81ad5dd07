"""Sends the waiver link at a staff member's request."""

from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from slipway.bookings.details import read_booking_detail
from slipway.bookings.locks import lock_booking
from slipway.bookings.responses import BookingCustomer
from slipway.core.context import BusinessContext
from slipway.core.errors import InvalidFieldError
from slipway.core.phone import normalize_phone
from slipway.core.rate_limits import RateLimit
from slipway.core.schemas import EmailAddress
from slipway.waivers.links import enqueue_waiver_link
from slipway.waivers.requests import WaiverLinkCreate

BUSINESS_LINK_LIMIT = RateLimit("waiver_link", 200, timedelta(hours=1))
EMAIL_ADDRESS: TypeAdapter[str] = TypeAdapter(EmailAddress)


def resolve_recipient(
    context: BusinessContext, customer: BookingCustomer, request: WaiverLinkCreate
) -> str:
    if request.channel == "sms":
        phone = request.recipient or customer.phone
        return normalize_phone(phone, context.business.country, "recipient")
    try:
        return EMAIL_ADDRESS.validate_python(request.recipient or customer.email)
    except ValidationError:
        message = "recipient, or else the customer's email, must be an email address"
        raise InvalidFieldError("recipient", "invalid_email", message) from None


async def request_waiver_link(
    context: BusinessContext, booking_id: UUID, request: WaiverLinkCreate
) -> UUID:
    booking = await lock_booking(context, booking_id)
    customer = (await read_booking_detail(context, booking_id)).customer
    recipient = resolve_recipient(context, customer, request)
    enqueue_waiver_link(context, booking, request.channel, recipient)
    return booking_id
