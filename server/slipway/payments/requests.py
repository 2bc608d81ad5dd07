from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints, model_validator

from slipway.adapters.cards import Card
from slipway.core.money import PositiveAmount
from slipway.core.schemas import (
    ApiModel,
    Name,
    OptionalEmailAddress,
    RequiredShortText,
    ShortText,
    Timestamp,
)
from slipway.payments.models import AdjustmentKind, PaymentMethod


def remove_card_punctuation(value: object) -> object:
    return "".join(value.split()).replace("-", "") if isinstance(value, str) else value


class CardInput(ApiModel):
    """Always a field named `card`, which keeps it out of the idempotency hash."""

    number: Annotated[
        str,
        StringConstraints(pattern=r"^[0-9]{12,19}$"),
        BeforeValidator(remove_card_punctuation),
    ] = Field(repr=False)
    security_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{3,4}$")] = Field(repr=False)
    expiry_month: Annotated[int, Field(ge=1, le=12)]
    expiry_year: Annotated[int, Field(ge=2000, le=2100)]
    holder_name: Name

    def to_card(self) -> Card:
        return Card(**self.model_dump(by_alias=False))


class PaymentCreate(ApiModel):
    amount: PositiveAmount
    method: PaymentMethod
    reference: ShortText | None = None
    # When the money was taken, for a payment recorded offline. Defaults to now.
    occurred_at: Timestamp | None = None
    # Sends a receipt to this address.
    receipt_email: OptionalEmailAddress = None


class CardChargeCreate(ApiModel):
    amount: PositiveAmount
    card: CardInput | None = None
    # Charges the card on file of this waiver instead of `card`. Owners only.
    waiver_id: UUID | None = None
    reference: ShortText | None = None
    receipt_email: OptionalEmailAddress = None

    @model_validator(mode="after")
    def require_one_card(self) -> Self:
        if (self.card is None) == (self.waiver_id is None):
            raise ValueError("exactly one of card and waiverId is required")
        return self


class RefundCreate(ApiModel):
    amount: PositiveAmount
    reason: ShortText = ""


class PaymentVoid(ApiModel):
    reason: RequiredShortText


class AdjustmentCreate(ApiModel):
    kind: AdjustmentKind
    # Before tax, and positive also for a discount.
    amount: PositiveAmount
    reason: RequiredShortText
