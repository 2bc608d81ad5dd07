"""Signed, short-lived PDF links, for a browser or print service that has no session token."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from slipway.bookings.details import read_booking_detail
from slipway.business.models import Business
from slipway.core.context import BusinessContext, Context, bind_business
from slipway.core.tokens import issue_token, read_token_subject
from slipway.documents.invoices import list_invoices
from slipway.documents.models import Invoice
from slipway.documents.rendering import (
    PdfFile,
    render_invoice_file,
    render_receipt_file,
    render_sample_file,
)

LINK_AUDIENCE = "document"
LINK_LIFETIME = timedelta(minutes=15)

# The link's record is the invoice, the booking and the business, respectively.
LinkKind = Literal["invoice", "receipt", "sample"]


def build_pdf_url(context: BusinessContext, kind: LinkKind, record_id: UUID, file_name: str) -> str:
    subject = f"{kind}:{context.business.id.hex}:{record_id.hex}"
    token = issue_token(context, LINK_AUDIENCE, subject, LINK_LIFETIME)
    return f"{context.settings.public_url}/public/documents/{file_name}?token={token}"


async def render_linked_file(public_context: Context, token: str) -> PdfFile:
    subject = read_token_subject(public_context, LINK_AUDIENCE, token)
    kind, business_id, record_id = subject.split(":")
    business = await public_context.session.get_one(Business, UUID(business_id))
    context = bind_business(public_context, business)
    if kind == "sample":
        return await render_sample_file(context)
    if kind == "receipt":
        booking = await read_booking_detail(context, UUID(record_id))
        return await render_receipt_file(context, booking)
    invoice = await context.get_record(Invoice, UUID(record_id))
    booking = await read_booking_detail(context, invoice.booking_id)
    invoices = await list_invoices(context, booking.id)
    return await render_invoice_file(context, booking, invoices, invoice)
