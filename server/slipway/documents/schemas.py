from datetime import datetime
from decimal import Decimal
from uuid import UUID

from slipway.core.schemas import ApiModel
from slipway.documents.statement import Seller, Statement


class InvoiceCreate(ApiModel):
    # Replace the invoice if it shows outdated business or customer details.
    refresh_details: bool = False


class PdfLink(ApiModel):
    pdf_url: str
    file_name: str


class InvoiceLink(PdfLink):
    id: UUID
    invoice_number: str


class DocumentPreview(ApiModel):
    """What the PDF shows, for the app to draw natively."""

    seller: Seller
    statement: Statement


class InvoicePreview(DocumentPreview):
    # None until the invoice is issued.
    invoice_number: str | None
    replaced_number: str | None = None
    has_outdated_details: bool = False


class EarlierInvoice(ApiModel):
    id: UUID
    invoice_number: str
    issued_at: datetime
    total: Decimal


class BookingDocuments(ApiModel):
    invoice: InvoicePreview
    # None until a payment has been received.
    receipt: DocumentPreview | None
    # Newest first.
    earlier_invoices: list[EarlierInvoice]
