from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, text
from sqlmodel import Field

from slipway.adapters.cards import DeclineReason
from slipway.core.tables import BusinessRecord, DeletableRecord, reference_field

PaymentMethod = Literal["cash", "card", "zelle", "clover"]
PaymentStatus = Literal["pending", "succeeded", "failed", "refunded", "voided"]
RefundStatus = Literal["pending", "succeeded", "failed"]
AdjustmentKind = Literal["fuel", "late", "damage", "lost_item", "other", "discount"]

# Money was received for payments in these statuses; refunds are subtracted separately.
RECEIVED_STATUSES = ("succeeded", "refunded")


class Payment(BusinessRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "occurred_at"),
        Index("ix_payment_pending", "created_at", postgresql_where=text("status = 'pending'")),
    )

    booking_id: UUID = reference_field("booking", index=True)
    # None for an online deposit.
    staff_id: UUID | None = None
    amount: Decimal
    method: PaymentMethod = Field(sa_type=Text)
    status: PaymentStatus = Field(sa_type=Text)
    reference: str = ""
    # When the money changed hands, and when the server learned of it.
    occurred_at: datetime
    received_at: datetime
    void_reason: str | None = None

    # Set only on a charge through the card gateway.
    card_reference: str | None = None
    receipt_email: str | None = None
    card_label: str | None = None
    processor_ref: str | None = None
    decline_reason: DeclineReason | None = Field(default=None, sa_type=Text)


class Refund(BusinessRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "occurred_at"),
        Index("ix_refund_pending", "created_at", postgresql_where=text("status = 'pending'")),
    )

    booking_id: UUID = reference_field("booking", index=True)
    payment_id: UUID = reference_field("payment")
    staff_id: UUID | None = None
    amount: Decimal
    reason: str = ""
    status: RefundStatus = Field(sa_type=Text)
    occurred_at: datetime
    processor_ref: str | None = None


class Adjustment(DeletableRecord, table=True):
    booking_id: UUID = reference_field("booking", index=True)
    staff_id: UUID | None = None
    kind: AdjustmentKind = Field(sa_type=Text)
    # Negative for a discount.
    amount: Decimal
    reason: str
