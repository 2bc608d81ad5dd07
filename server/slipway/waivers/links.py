"""The link at which a booking's whole party signs."""

import hmac
from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import timedelta
from typing import Literal
from uuid import UUID

from slipway.bookings.history import record_history
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import OPEN_STATUSES, Booking
from slipway.business.models import Business
from slipway.core.context import BusinessContext, Context, bind_business
from slipway.core.errors import ConflictError, NotFoundError
from slipway.outbox.queueing import enqueue_message

LinkChannel = Literal["email", "sms"]

LINK_MESSAGE_KIND = "waiver_link"
LINK_LIFETIME_AFTER_RENTAL = timedelta(days=7)
MAC_BYTE_COUNT = 14


def build_link_token(context: Context, booking_id: UUID) -> str:
    """The ID and its HMAC in 40 characters. A JWT would not fit in one SMS and would not follow
    a booking that is moved to a later date."""
    secret_key = context.settings.secret_key.get_secret_value().encode()
    mac = hmac.digest(secret_key, b"waiver-link:" + booking_id.bytes, "sha256")
    return urlsafe_b64encode(booking_id.bytes + mac[:MAC_BYTE_COUNT]).decode()


def build_waiver_url(context: Context, booking_id: UUID) -> str:
    return f"{context.settings.public_url}/waiver/{build_link_token(context, booking_id)}"


def is_link_active(context: Context, booking: Booking) -> bool:
    return (
        booking.status in OPEN_STATUSES
        and booking.deleted_at is None
        and context.now < booking.ends_at + LINK_LIFETIME_AFTER_RENTAL
    )


def require_active_link(context: Context, booking: Booking) -> None:
    if not is_link_active(context, booking):
        message = f"waiver link of booking_id={booking.id} with status={booking.status} has ended"
        raise ConflictError("waiver_closed", message)


async def open_link(context: Context, token: str) -> tuple[BusinessContext, Booking]:
    """Return the booking of an active link, with a context for its business."""
    error = NotFoundError("WaiverLink", "token")
    try:
        booking_id = UUID(bytes=urlsafe_b64decode(token)[:-MAC_BYTE_COUNT])
    except ValueError:
        raise error from None
    is_authentic = hmac.compare_digest(token, build_link_token(context, booking_id))
    booking = await context.session.get(Booking, booking_id) if is_authentic else None
    if booking is None:
        raise error
    require_active_link(context, booking)
    business = await context.session.get_one(Business, booking.business_id)
    return bind_business(context, business), booking


def enqueue_waiver_link(
    context: BusinessContext, booking: Booking, channel: LinkChannel, recipient: str
) -> None:
    """`recipient` is an email address or an E.164 phone number."""
    require_active_link(context, booking)
    if channel == "sms" and context.adapters.sms_sender is None:
        raise ConflictError("sms_not_connected", "no SmsSender is configured")
    payload = {"customer_id": str(booking.customer_id)}
    enqueue_message(context, channel, LINK_MESSAGE_KIND, recipient, payload, booking.id)
    record_history(context, booking, "waiver_link_sent", category=channel, subject_name=recipient)


async def mark_waiver_link_sent(context: BusinessContext, booking_id: UUID) -> None:
    """Call this after sending any message that contains the link."""
    booking = await lock_booking(context, booking_id)
    booking.waiver_link_sent_at = context.now
