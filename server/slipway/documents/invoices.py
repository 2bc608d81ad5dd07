"""Issues invoices. Numbers come from a counter in the same transaction, so they have no gaps."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.bookings.details import read_booking_detail
from slipway.bookings.locks import lock_booking
from slipway.bookings.responses import BookingDetail
from slipway.business.counters import increment_counter
from slipway.core.context import BusinessContext, match_tenant
from slipway.documents.booking_statements import build_charges, build_current_statement
from slipway.documents.models import Invoice
from slipway.documents.statement import BilledCustomer, Charges, Seller, Statement

SELECT_INVOICES = (
    select(Invoice)
    .where(match_tenant(Invoice), col(Invoice.booking_id) == bindparam("booking_id"))
    .order_by(col(Invoice.number))
)


async def list_invoices(context: BusinessContext, booking_id: UUID) -> list[Invoice]:
    """Return the booking's invoices, oldest first."""
    return list((await context.execute(SELECT_INVOICES, booking_id=booking_id)).scalars())


def _get_comparison_key(charges: Charges) -> tuple[object, ...]:
    """Identify rental lines by fleet item ID, so that renaming one is not a changed charge."""
    items = [
        (item.fleet_item_id or item.title, item.starts_at, item.ends_at, item.amount)
        for item in charges.items
    ]
    return items, charges.tax_pct, charges.total


def matches_booking(invoice: Invoice, booking: BookingDetail) -> bool:
    """Whether `invoice` still bills the booking's charges to the booking's customer."""
    has_same_charges = _get_comparison_key(invoice.charges) == _get_comparison_key(
        build_charges(booking)
    )
    return has_same_charges and invoice.customer_id == booking.customer_id


def has_outdated_details(
    context: BusinessContext, invoice: Invoice, booking: BookingDetail
) -> bool:
    """Whether the business or the customer was edited since `invoice` was issued.

    Adding an email address, as sending the invoice may do, does not count.
    """
    customer = BilledCustomer.from_record(booking.customer)
    if invoice.customer.email is None:
        customer.email = None
    return invoice.customer != customer or invoice.seller != Seller.from_record(context.business)


async def issue_invoice(
    context: BusinessContext, booking_id: UUID, refresh_details: bool = False
) -> Invoice:
    """Return the current invoice, issuing one if there is none or its charges have changed.

    With `refresh_details`, outdated business or customer details also issue a replacement.
    """
    await lock_booking(context, booking_id)
    booking = await read_booking_detail(context, booking_id)
    if invoices := await list_invoices(context, booking_id):
        latest = invoices[-1]
        needs_refresh = refresh_details and has_outdated_details(context, latest, booking)
        if matches_booking(latest, booking) and not needs_refresh:
            return latest
    return context.add_record(
        Invoice,
        booking_id=booking_id,
        customer_id=booking.customer_id,
        number=await increment_counter(context.session, context.business.id, "invoice_number"),
        seller=Seller.from_record(context.business),
        customer=BilledCustomer.from_record(booking.customer),
        charges=build_charges(booking),
    )


def build_invoice_statement(
    context: BusinessContext, invoice: Invoice, booking: BookingDetail
) -> Statement:
    """The issued charges and customer, with today's payments and footer."""
    issued_values = {
        "issued_at": invoice.created_at,
        "customer": invoice.customer,
        "charges": invoice.charges,
    }
    return build_current_statement(context, booking).model_copy(update=issued_values)
