from uuid import UUID

from sqlalchemy import Index

from slipway.core.tables import BusinessRecord, json_field, reference_field
from slipway.documents.statement import BilledCustomer, Charges, Seller


class Invoice(BusinessRecord, table=True):
    """Never updated or deleted. A booking's latest invoice replaces the one before it."""

    __table_args__ = (Index(None, "business_id", "number", unique=True),)

    booking_id: UUID = reference_field("booking", index=True)
    customer_id: UUID
    number: int
    seller: Seller = json_field(Seller)
    customer: BilledCustomer = json_field(BilledCustomer)
    charges: Charges = json_field(Charges)

    @property
    def formatted_number(self) -> str:
        return format_invoice_number(self.number)


def format_invoice_number(number: int) -> str:
    return f"INV-{number:06}"
