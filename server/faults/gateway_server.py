"""A card processor whose ledger survives SIGKILL. It moves no money."""

import asyncio
import os
from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal
from uuid import uuid4

from fastapi import Body, FastAPI, HTTPException
from pydantic import BaseModel, Field

from tests.support.card_gateway import DECLINE_REASONS

# A kill within this time after a transfer loses the response, although the money has moved.
RESPONSE_DELAY_SECONDS = 0.15


class Transfer(BaseModel):
    kind: Literal["charge", "refund"]
    # The card's reference for a charge, and the charge's for a refund.
    source_reference: str
    amount: Decimal
    idempotency_key: str
    reference: str = Field(default_factory=lambda: f"transfer_{uuid4().hex}")


def read_ledger(ledger_path: Path) -> list[Transfer]:
    return [Transfer.model_validate_json(line) for line in ledger_path.read_text().splitlines()]


def append_transfer(ledger_path: Path, transfer: Transfer) -> None:
    with ledger_path.open("a") as ledger:
        ledger.write(f"{transfer.model_dump_json()}\n")


def create_gateway_app() -> FastAPI:
    ledger_path = Path(os.environ["LEDGER_PATH"])
    transfers = {transfer.idempotency_key: transfer for transfer in read_ledger(ledger_path)}
    app = FastAPI()

    @app.get("/health")
    async def check_health() -> None:
        return None

    @app.post("/cards")
    async def save_card(number: Annotated[str, Body(embed=True)]) -> str:
        return f"card_{uuid4().hex}_{number[-4:]}"

    @app.post("/transfers")
    async def create_transfer(transfer: Transfer) -> str:
        if transfer.kind == "charge" and transfer.source_reference[-4:] in DECLINE_REASONS:
            raise HTTPException(402)
        if transfer.idempotency_key not in transfers:
            append_transfer(ledger_path, transfer)
            transfers[transfer.idempotency_key] = transfer
        await asyncio.sleep(RESPONSE_DELAY_SECONDS)
        return transfers[transfer.idempotency_key].reference

    return app
