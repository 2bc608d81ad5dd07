"""The plain data that an invoice or a receipt is rendered from."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import computed_field

from slipway.core.schemas import ApiModel


class ChargeItem(ApiModel):
    """A rental line (with a fleet item and times), or another charge (with a `detail`)."""

    title: str
    amount: Decimal
    detail: str | None = None
    fleet_item_id: UUID | None = None
    starts_at: datetime | None = None
    ends_at: datetime | None = None


class Charges(ApiModel):
    """`subtotal` excludes `delivery_fee`; `total` includes it and `tax`."""

    items: tuple[ChargeItem, ...]
    subtotal: Decimal
    delivery_fee: Decimal | None
    tax_pct: Decimal
    tax: Decimal
    total: Decimal


class Seller(ApiModel):
    name: str
    address: str
    phone: str | None
    email: str | None
    tax_id: str
    country: str
    time_zone: str
    currency: str


class BilledCustomer(ApiModel):
    name: str
    email: str | None = None
    phone: str | None = None


class LedgerEntry(ApiModel):
    """A payment (positive `amount`) or a refund (negative `amount`)."""

    label: str
    occurred_at: datetime
    amount: Decimal
    reference: str | None = None


class Statement(ApiModel):
    booking_number: int
    issued_at: datetime
    customer: BilledCustomer
    charges: Charges
    ledger_entries: tuple[LedgerEntry, ...] = ()
    footer: str = ""

    @computed_field  # type: ignore[prop-decorator]
    @property
    def paid_amount(self) -> Decimal:
        return sum((entry.amount for entry in self.ledger_entries), Decimal(0))

    @computed_field  # type: ignore[prop-decorator]
    @property
    def balance(self) -> Decimal:
        return self.charges.total - self.paid_amount


@dataclass(frozen=True)
class InvoiceNumbers:
    """Formatted numbers: the invoice's own, its predecessor's and its successor's."""

    number: str
    replaced_number: str | None = None
    replacement_number: str | None = None
