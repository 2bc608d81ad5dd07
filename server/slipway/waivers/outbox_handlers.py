from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.formatting import RegionalFormatter
from slipway.documents.branding import build_email_brand
from slipway.messages.layout import Button, DetailRow, EmailContent, build_email
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import MessageHandler, MessageObsoleteError
from slipway.outbox.sms import send_sms
from slipway.waivers.links import (
    LINK_MESSAGE_KIND,
    build_waiver_url,
    is_link_active,
    mark_waiver_link_sent,
)


def build_link_email(context: BusinessContext, booking: Booking) -> EmailContent:
    formatter = RegionalFormatter.for_business(context.business)
    rental_time = formatter.format_date_time_range(booking.starts_at, booking.ends_at)
    return EmailContent(
        subject=f"Sign your waiver for {context.business.name}",
        heading="Sign before you arrive",
        paragraphs=[
            "Every rider signs a waiver before going on the water. It takes about a minute, "
            "and you’ll need a photo ID."
        ],
        button=Button("Sign the waiver", build_waiver_url(context, booking.id)),
        detail_groups=[
            [DetailRow("Booking", f"#{booking.number}"), DetailRow("When", rental_time)]
        ],
        notes=[
            "Riding with others? Forward this email: the same link works for everyone. "
            "A parent or guardian signs for riders under 18."
        ],
    )


def build_link_text(context: BusinessContext, booking: Booking) -> str:
    day = RegionalFormatter.for_business(context.business).format_month_day(booking.starts_at)
    url = build_waiver_url(context, booking.id)
    return f"{context.business.name}: every rider signs a waiver before your {day} rental. {url}"


async def send_waiver_link(context: BusinessContext, message: OutboxMessage) -> None:
    booking = await context.session.get_one(Booking, message.booking_id)
    if not is_link_active(context, booking):
        raise MessageObsoleteError(f"booking_id={booking.id} no longer takes waivers")
    if message.payload["customer_id"] != str(booking.customer_id):
        raise MessageObsoleteError(f"booking_id={booking.id} now has another customer")
    if message.channel == "email":
        content = build_link_email(context, booking)
        email = build_email(message.recipient, build_email_brand(context), content)
        await context.adapters.mail_sender.send_email(email)
    else:
        await send_sms(context, message.recipient, build_link_text(context, booking))
    await mark_waiver_link_sent(context, booking.id)


HANDLERS: dict[str, MessageHandler] = {LINK_MESSAGE_KIND: send_waiver_link}
