from dataclasses import dataclass, field
from decimal import Decimal
from typing import Literal, Protocol
from uuid import UUID

DeclineReason = Literal["declined", "insufficient_funds", "expired_card", "invalid_card"]


@dataclass(frozen=True)
class Card:
    number: str = field(repr=False)
    security_code: str = field(repr=False)
    expiry_month: int
    expiry_year: int
    holder_name: str


@dataclass(frozen=True)
class SavedCard:
    reference: str
    brand: str
    last_digits: str


class CardDeclinedError(Exception):
    """A final refusal: no money moved. After any other exception the outcome is unknown."""

    def __init__(self, reason: DeclineReason) -> None:
        super().__init__(f"card gateway declined with reason={reason}")
        self.reason = reason


class CardGateway(Protocol):
    """A call repeated with the same `idempotency_key` must return its first result."""

    def supports_business(self, business_id: UUID) -> bool: ...

    async def save_card(self, business_id: UUID, card: Card) -> SavedCard: ...

    async def charge_card(
        self,
        business_id: UUID,
        card_reference: str,
        amount: Decimal,
        currency: str,
        idempotency_key: str,
    ) -> str:
        """Return the processor's reference for the charge."""

    async def refund_charge(
        self,
        business_id: UUID,
        charge_reference: str,
        amount: Decimal,
        currency: str,
        idempotency_key: str,
    ) -> str:
        """Return the processor's reference for the refund."""
