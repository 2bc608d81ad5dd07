from datetime import datetime
from decimal import Decimal
from uuid import UUID

from slipway.adapters.cards import DeclineReason
from slipway.core.schemas import ApiModel
from slipway.payments.models import AdjustmentKind, PaymentMethod, PaymentStatus, RefundStatus


class PaymentResponse(ApiModel):
    id: UUID
    amount: Decimal
    method: PaymentMethod
    status: PaymentStatus
    reference: str
    occurred_at: datetime
    received_at: datetime
    staff_id: UUID | None
    staff_name: str | None
    # Set only on a charge through the card gateway.
    card_label: str | None
    decline_reason: DeclineReason | None
    void_reason: str | None


class RefundResponse(ApiModel):
    id: UUID
    payment_id: UUID
    amount: Decimal
    reason: str
    status: RefundStatus
    occurred_at: datetime
    staff_name: str | None


class AdjustmentResponse(ApiModel):
    id: UUID
    kind: AdjustmentKind
    # Negative for a discount.
    amount: Decimal
    reason: str
    created_at: datetime
    staff_name: str | None
