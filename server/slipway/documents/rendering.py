"""Renders stored records as PDF files, off the event loop."""

import asyncio
from dataclasses import dataclass

from slipway.bookings.responses import BookingDetail
from slipway.core.context import BusinessContext
from slipway.documents.booking_statements import build_current_statement
from slipway.documents.branding import load_letterhead
from slipway.documents.invoices import build_invoice_statement
from slipway.documents.models import Invoice
from slipway.documents.sample_invoice import SAMPLE_INVOICE_NUMBER, build_sample_statement
from slipway.documents.statement import InvoiceNumbers
from slipway.documents.statement_pdf import render_invoice, render_receipt

SAMPLE_FILE_NAME = "Sample-invoice.pdf"


@dataclass(frozen=True)
class PdfFile:
    file_name: str
    content: bytes


def get_invoice_file_name(invoice: Invoice) -> str:
    return f"{invoice.formatted_number}.pdf"


def get_receipt_file_name(booking: BookingDetail) -> str:
    return f"Receipt-{booking.number}.pdf"


async def render_invoice_file(
    context: BusinessContext, booking: BookingDetail, invoices: list[Invoice], invoice: Invoice
) -> PdfFile:
    """`invoices` are all of the booking's invoices, oldest first, including `invoice`."""
    earlier = [other.formatted_number for other in invoices if other.number < invoice.number]
    later = [other.formatted_number for other in invoices if other.number > invoice.number]
    numbers = InvoiceNumbers(
        number=invoice.formatted_number,
        replaced_number=earlier[-1] if earlier else None,
        replacement_number=later[0] if later else None,
    )
    letterhead = await load_letterhead(context, invoice.seller)
    statement = build_invoice_statement(context, invoice, booking)
    content = await asyncio.to_thread(render_invoice, letterhead, statement, numbers)
    return PdfFile(get_invoice_file_name(invoice), content)


async def render_receipt_file(context: BusinessContext, booking: BookingDetail) -> PdfFile:
    letterhead = await load_letterhead(context)
    statement = build_current_statement(context, booking)
    content = await asyncio.to_thread(render_receipt, letterhead, statement)
    return PdfFile(get_receipt_file_name(booking), content)


async def render_sample_file(context: BusinessContext) -> PdfFile:
    letterhead = await load_letterhead(context)
    numbers = InvoiceNumbers(SAMPLE_INVOICE_NUMBER)
    statement = build_sample_statement(context)
    content = await asyncio.to_thread(render_invoice, letterhead, statement, numbers)
    return PdfFile(SAMPLE_FILE_NAME, content)
