"""A `CardGateway` that moves no money. The dev server uses it too."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4

from slipway.adapters.cards import Card, CardDeclinedError, DeclineReason, SavedCard

APPROVED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"
INSUFFICIENT_FUNDS_CARD_NUMBER = "4000000000009995"
# Refused by `save_card`; the two above are saved and then refused by `charge_card`.
INVALID_CARD_NUMBER = "4000000000000127"

DECLINE_REASONS: dict[str, DeclineReason] = {"0002": "declined", "9995": "insufficient_funds"}
BRANDS = {"3": "Amex", "4": "Visa", "5": "Mastercard", "6": "Discover"}


@dataclass(frozen=True)
class Transfer:
    reference: str
    amount: Decimal


class FakeCardGateway:
    def __init__(self) -> None:
        self.charges: dict[str, Transfer] = {}
        self.refunds: dict[str, Transfer] = {}
        # Simulates a request, or its response, that never arrives.
        self.outage: Literal["request_lost", "response_lost"] | None = None

    def supports_business(self, business_id: UUID) -> bool:
        return True

    async def save_card(self, business_id: UUID, card: Card) -> SavedCard:
        if card.number == INVALID_CARD_NUMBER:
            raise CardDeclinedError("invalid_card")
        last_digits = card.number[-4:]
        brand = BRANDS.get(card.number[0], "Card")
        return SavedCard(f"card_{uuid4().hex}_{last_digits}", brand, last_digits)

    async def charge_card(
        self,
        business_id: UUID,
        card_reference: str,
        amount: Decimal,
        currency: str,
        idempotency_key: str,
    ) -> str:
        if reason := DECLINE_REASONS.get(card_reference[-4:]):
            raise CardDeclinedError(reason)
        return self.transfer_once(self.charges, amount, idempotency_key)

    async def refund_charge(
        self,
        business_id: UUID,
        charge_reference: str,
        amount: Decimal,
        currency: str,
        idempotency_key: str,
    ) -> str:
        return self.transfer_once(self.refunds, amount, idempotency_key)

    def transfer_once(self, transfers: dict[str, Transfer], amount: Decimal, key: str) -> str:
        if self.outage == "request_lost":
            raise ConnectionError("gateway is unreachable")
        transfer = transfers.setdefault(key, Transfer(f"transfer_{uuid4().hex}", amount))
        if self.outage == "response_lost":
            raise TimeoutError("gateway response timed out")
        return transfer.reference
