"""A booking's documents as data. Reading them issues nothing."""

from uuid import UUID

from slipway.bookings.details import read_booking_detail
from slipway.core.context import BusinessContext
from slipway.documents.booking_statements import build_current_statement
from slipway.documents.invoices import (
    build_invoice_statement,
    has_outdated_details,
    list_invoices,
    matches_booking,
)
from slipway.documents.schemas import (
    BookingDocuments,
    DocumentPreview,
    EarlierInvoice,
    InvoicePreview,
)
from slipway.documents.statement import Seller


async def read_booking_documents(context: BusinessContext, booking_id: UUID) -> BookingDocuments:
    booking = await read_booking_detail(context, booking_id)
    invoices = await list_invoices(context, booking_id)
    current_invoice = (
        invoices.pop() if invoices and matches_booking(invoices[-1], booking) else None
    )
    seller = Seller.from_record(context.business)
    statement = build_current_statement(context, booking)

    preview = InvoicePreview(seller=seller, statement=statement, invoice_number=None)
    if current_invoice:
        preview = InvoicePreview(
            seller=current_invoice.seller,
            statement=build_invoice_statement(context, current_invoice, booking),
            invoice_number=current_invoice.formatted_number,
            has_outdated_details=has_outdated_details(context, current_invoice, booking),
        )
    preview.replaced_number = invoices[-1].formatted_number if invoices else None

    receipt = DocumentPreview(seller=seller, statement=statement)
    return BookingDocuments(
        invoice=preview,
        receipt=receipt if statement.ledger_entries else None,
        earlier_invoices=[
            EarlierInvoice(
                id=invoice.id,
                invoice_number=invoice.formatted_number,
                issued_at=invoice.created_at,
                total=invoice.charges.total,
            )
            for invoice in reversed(invoices)
        ],
    )
