"""The `CardGateway` for `gateway_server`, which the production entry loads by import string."""

import os
from decimal import Decimal
from uuid import UUID

import httpx

from slipway.adapters.cards import Card, CardDeclinedError, SavedCard


class HttpCardGateway:
    def __init__(self) -> None:
        self._client = httpx.AsyncClient(base_url=os.environ["GATEWAY_URL"], trust_env=False)

    def supports_business(self, business_id: UUID) -> bool:
        return True

    async def save_card(self, business_id: UUID, card: Card) -> SavedCard:
        reference = await self._post_request("/cards", number=card.number)
        return SavedCard(reference, "Visa", card.number[-4:])

    async def charge_card(
        self,
        business_id: UUID,
        card_reference: str,
        amount: Decimal,
        currency: str,
        idempotency_key: str,
    ) -> str:
        return await self._create_transfer("charge", card_reference, amount, idempotency_key)

    async def refund_charge(
        self,
        business_id: UUID,
        charge_reference: str,
        amount: Decimal,
        currency: str,
        idempotency_key: str,
    ) -> str:
        return await self._create_transfer("refund", charge_reference, amount, idempotency_key)

    async def _create_transfer(
        self, kind: str, source_reference: str, amount: Decimal, idempotency_key: str
    ) -> str:
        return await self._post_request(
            "/transfers",
            kind=kind,
            source_reference=source_reference,
            amount=str(amount),
            idempotency_key=idempotency_key,
        )

    async def _post_request(self, path: str, **body: str) -> str:
        try:
            response = await self._client.post(path, json=body)
        except httpx.TransportError as error:
            # Quotes the card number, as a careless SDK might, to give the log check a target.
            raise ConnectionError(f"POST {path} failed with body={body}") from error
        if response.status_code == 402:
            raise CardDeclinedError("declined")
        return str(response.raise_for_status().json())
