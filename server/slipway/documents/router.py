from typing import Annotated

from fastapi import APIRouter, Path

from slipway.accounts.dependencies import StaffContext
from slipway.bookings.details import read_booking_detail
from slipway.business.models import Business
from slipway.core.context import BusinessContext, bind_business
from slipway.core.dependencies import PublicContext
from slipway.core.errors import NotFoundError
from slipway.core.parameters import RecordId
from slipway.documents import invoices, rendering
from slipway.documents.booking_statements import require_received_payment
from slipway.documents.branding import load_logo
from slipway.documents.links import build_pdf_url, render_linked_file
from slipway.documents.models import Invoice
from slipway.documents.previews import read_booking_documents
from slipway.documents.responses import JpegResponse, PdfResponse, create_pdf_response
from slipway.documents.sample_invoice import SAMPLE_INVOICE_NUMBER, build_sample_statement
from slipway.documents.schemas import (
    BookingDocuments,
    InvoiceCreate,
    InvoiceLink,
    InvoicePreview,
    PdfLink,
)
from slipway.documents.statement import Seller

router = APIRouter(tags=["documents"])


def build_invoice_link(context: BusinessContext, invoice: Invoice) -> InvoiceLink:
    file_name = rendering.get_invoice_file_name(invoice)
    return InvoiceLink(
        id=invoice.id,
        invoice_number=invoice.formatted_number,
        pdf_url=build_pdf_url(context, "invoice", invoice.id, file_name),
        file_name=file_name,
    )


@router.get("/bookings/{id}/documents")
async def get_booking_documents(context: StaffContext, booking_id: RecordId) -> BookingDocuments:
    return await read_booking_documents(context, booking_id)


@router.post("/bookings/{id}/invoices", status_code=201)
async def issue_invoice(
    context: StaffContext, booking_id: RecordId, body: InvoiceCreate | None = None
) -> InvoiceLink:
    refresh_details = body is not None and body.refresh_details
    invoice = await invoices.issue_invoice(context, booking_id, refresh_details)
    return build_invoice_link(context, invoice)


@router.get("/invoices/{id}/link")
async def get_invoice_link(context: StaffContext, invoice_id: RecordId) -> InvoiceLink:
    return build_invoice_link(context, await context.get_record(Invoice, invoice_id))


@router.get("/bookings/{id}/receipt/link")
async def get_receipt_link(context: StaffContext, booking_id: RecordId) -> PdfLink:
    booking = await read_booking_detail(context, booking_id)
    require_received_payment(booking)
    file_name = rendering.get_receipt_file_name(booking)
    pdf_url = build_pdf_url(context, "receipt", booking_id, file_name)
    return PdfLink(pdf_url=pdf_url, file_name=file_name)


@router.get("/business/sample-invoice")
async def get_sample_invoice(context: StaffContext) -> InvoicePreview:
    return InvoicePreview(
        seller=Seller.from_record(context.business),
        statement=build_sample_statement(context),
        invoice_number=SAMPLE_INVOICE_NUMBER,
    )


@router.get("/business/sample-invoice/link")
async def get_sample_invoice_link(context: StaffContext) -> PdfLink:
    file_name = rendering.SAMPLE_FILE_NAME
    pdf_url = build_pdf_url(context, "sample", context.business.id, file_name)
    return PdfLink(pdf_url=pdf_url, file_name=file_name)


@router.get("/public/documents/{fileName}", response_class=PdfResponse)
async def download_document(
    context: PublicContext, token: str, _file_name: Annotated[str, Path(alias="fileName")]
) -> PdfResponse:
    """`token` alone selects the document. `fileName` is for viewers that show the URL's end."""
    return create_pdf_response(await render_linked_file(context, token))


@router.get("/public/businesses/{id}/logo", response_class=JpegResponse)
async def get_business_logo(context: PublicContext, business_id: RecordId) -> JpegResponse:
    """The current logo, which mail clients load from the HTML part of an email."""
    business = await context.session.get(Business, business_id)
    logo = await load_logo(bind_business(context, business)) if business else None
    if logo is None:
        raise NotFoundError("Logo", business_id)
    return JpegResponse(logo, headers={"Cache-Control": "public, max-age=86400"})
