"""Outbox handlers for booking emails. Each builds its message from the booking as it is now."""

from slipway.adapters.mail import Attachment
from slipway.bookings.details import read_booking_detail
from slipway.bookings.responses import BookingDetail
from slipway.core.context import BusinessContext
from slipway.core.errors import NotFoundError
from slipway.core.formatting import RegionalFormatter
from slipway.documents.booking_statements import build_current_statement
from slipway.documents.branding import build_email_brand
from slipway.documents.invoices import build_invoice_statement, list_invoices
from slipway.documents.rendering import PdfFile, render_invoice_file, render_receipt_file
from slipway.documents.statement import Statement
from slipway.messages.contents import ALLOWED_STATUSES, BookingEmailWriter
from slipway.messages.layout import EmailContent, build_email
from slipway.outbox.models import OutboxMessage
from slipway.outbox.queueing import MessageHandler, MessageObsoleteError
from slipway.waivers.links import build_waiver_url, mark_waiver_link_sent


async def _read_booking(context: BusinessContext, message: OutboxMessage) -> BookingDetail:
    """Raise `MessageObsoleteError` if the message would now be wrong or reach the wrong person."""
    assert message.booking_id is not None
    try:
        booking = await read_booking_detail(context, message.booking_id)
    except NotFoundError:
        raise MessageObsoleteError(f"booking_id={message.booking_id} was deleted") from None
    if str(booking.customer_id) != message.payload["customer_id"]:
        raise MessageObsoleteError(f"booking_id={booking.id} now has another customer")
    if booking.status not in ALLOWED_STATUSES.get(message.kind, (booking.status,)):
        raise MessageObsoleteError(f"booking_id={booking.id} now has status={booking.status}")
    return booking


def _create_writer(
    context: BusinessContext, booking: BookingDetail, statement: Statement | None = None
) -> BookingEmailWriter:
    return BookingEmailWriter(
        context.business,
        booking,
        statement or build_current_statement(context, booking),
        RegionalFormatter.for_business(context.business),
    )


async def _send_content(
    context: BusinessContext, message: OutboxMessage, content: EmailContent, *pdf_files: PdfFile
) -> None:
    attachments = [Attachment(pdf.file_name, "application/pdf", pdf.content) for pdf in pdf_files]
    email = build_email(message.recipient, build_email_brand(context), content, attachments)
    await context.adapters.mail_sender.send_email(email)


async def send_invoice(context: BusinessContext, message: OutboxMessage) -> None:
    booking = await _read_booking(context, message)
    invoices = await list_invoices(context, booking.id)
    invoice = invoices[-1]
    replaced_number = invoices[-2].formatted_number if len(invoices) > 1 else None
    writer = _create_writer(context, booking, build_invoice_statement(context, invoice, booking))
    content = writer.write_invoice(invoice.formatted_number, replaced_number)
    pdf_file = await render_invoice_file(context, booking, invoices, invoice)
    await _send_content(context, message, content, pdf_file)


async def send_receipt(context: BusinessContext, message: OutboxMessage) -> None:
    booking = await _read_booking(context, message)
    writer = _create_writer(context, booking)
    if not writer.statement.ledger_entries:
        raise MessageObsoleteError(f"booking_id={booking.id} no longer has a payment")
    pdf_file = await render_receipt_file(context, booking)
    await _send_content(context, message, writer.write_receipt(), pdf_file)


async def send_schedule(context: BusinessContext, message: OutboxMessage) -> None:
    """Send a confirmation or a change, with the waiver link while a rider has yet to sign."""
    booking = await _read_booking(context, message)
    writer = _create_writer(context, booking)
    write = writer.write_confirmation if message.kind == "confirmation" else writer.write_change
    has_unsigned_rider = booking.signed_waiver_count < booking.rider_count
    waiver_url = build_waiver_url(context, booking.id) if has_unsigned_rider else None
    await _send_content(context, message, write(waiver_url))
    if waiver_url:
        await mark_waiver_link_sent(context, booking.id)


async def send_cancellation(context: BusinessContext, message: OutboxMessage) -> None:
    booking = await _read_booking(context, message)
    await _send_content(context, message, _create_writer(context, booking).write_cancellation())


HANDLERS: dict[str, MessageHandler] = {
    "invoice": send_invoice,
    "receipt": send_receipt,
    "confirmation": send_schedule,
    "change": send_schedule,
    "cancellation": send_cancellation,
}
