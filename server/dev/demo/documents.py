"""A logo, and invoices and emails on the bookings around today."""

from dataclasses import replace
from datetime import datetime, timedelta
from io import BytesIO
from math import pi, sin

from PIL import Image, ImageDraw

from dev.senders import REJECTED_DOMAIN
from slipway.bookings.details import list_range_details
from slipway.bookings.responses import BookingDetail
from slipway.core.context import BusinessContext
from slipway.media.images import EncodedFile
from slipway.media.storage import store_media
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.messages.schemas import BookingEmailKind
from slipway.outbox.models import MessageStatus

LOGO_SIZE = 720


def draw_logo() -> EncodedFile:
    """A sun above three waves."""
    image = Image.new("RGB", (LOGO_SIZE, LOGO_SIZE), "white")
    drawing = ImageDraw.Draw(image)
    drawing.pieslice((150, 90, 570, 510), 180, 360, fill="#F2A33C")
    for baseline, color in ((385, "#2BB3B1"), (490, "#1F7FA8"), (595, "#1A3C5E")):
        for x in range(70, LOGO_SIZE - 70):
            drawing.circle((x, baseline + 22 * sin((x - 360) / 116 * pi + pi / 2)), 26, fill=color)
    output = BytesIO()
    image.save(output, "PNG")
    return EncodedFile(output.getvalue(), "image/png")


async def add_past_email(
    context: BusinessContext,
    booking: BookingDetail,
    kind: BookingEmailKind,
    created_at: datetime,
    status: MessageStatus = "sent",
    recipient_email: str | None = None,
) -> None:
    past_context = replace(context, now=min(created_at, context.now))
    if kind == "confirmation" and booking.source == "online":
        past_context.staff_member = None
    message = await enqueue_booking_email(past_context, booking.id, kind, recipient_email)
    if message:
        message.status, message.attempt_count = status, 1
        message.sent_at = message.created_at if status == "sent" else None


async def seed_documents(context: BusinessContext) -> None:
    """Runs as the owner, after the demo's bookings are stored."""
    context.business.logo_key = await store_media(context, draw_logo())
    day = timedelta(days=1)
    bookings = await list_range_details(context, context.today - day, context.today + day)
    for booking in bookings:
        if booking.source != "walkup":
            await add_past_email(context, booking, "confirmation", booking.created_at)
        if booking.status == "completed" and booking.payments:
            await add_past_email(context, booking, "invoice", booking.ends_at)

    # The last booking shows how a wrong address is reported.
    for booking in bookings[-1:]:
        address = f"customer{REJECTED_DOMAIN}"
        await add_past_email(context, booking, "invoice", context.now, "failed", address)
