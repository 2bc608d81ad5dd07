"""The plain data that an invoice or a receipt is rendered from."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from pydantic import BaseModel, ConfigDict


class FrozenModel(BaseModel):
    model_config = ConfigDict(frozen=True)


class ChargeItem(FrozenModel):
    """A rental line (with times), or a delivery, adjustment or fee (with a `detail`)."""

    title: str
    amount: Decimal
    detail: str | None = None
    starts_at: datetime | None = None
    ends_at: datetime | None = None


class Charges(FrozenModel):
    """`subtotal` excludes `delivery_fee`; `total` includes it and `tax`."""

    items: tuple[ChargeItem, ...]
    subtotal: Decimal
    delivery_fee: Decimal | None
    tax_pct: Decimal
    tax: Decimal
    total: Decimal


class BilledCustomer(FrozenModel):
    name: str
    email: str | None = None
    phone: str | None = None


@dataclass(frozen=True)
class LedgerEntry:
    """A payment (positive `amount`) or a refund (negative `amount`)."""

    label: str
    occurred_at: datetime
    amount: Decimal
    reference: str | None = None


@dataclass(frozen=True)
class Statement:
    booking_number: int
    issued_at: datetime
    customer: BilledCustomer
    charges: Charges
    ledger_entries: tuple[LedgerEntry, ...] = ()
    footer: str = ""

    @property
    def paid_amount(self) -> Decimal:
        return sum((entry.amount for entry in self.ledger_entries), Decimal(0))

    @property
    def balance(self) -> Decimal:
        return self.charges.total - self.paid_amount


@dataclass(frozen=True)
class InvoiceNumbers:
    """Formatted numbers: the invoice's own, its predecessor's and its successor's."""

    number: str
    replaced_number: str | None = None
    replacement_number: str | None = None
