"""Calls to the card gateway, with a timeout and one error for an unknown outcome."""

import asyncio
import logging
from collections.abc import Awaitable
from typing import TypeVar

from slipway.adapters.cards import CardDeclinedError, CardGateway, SavedCard
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, ServiceUnavailableError
from slipway.payments.requests import CardInput

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

# Two calls fit inside the clients' 15-second timeout.
GATEWAY_TIMEOUT_SECONDS = 7


class GatewayUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("card_gateway_unavailable", "card gateway did not answer")


def require_gateway(context: BusinessContext) -> CardGateway:
    if context.card_gateway is None:
        message = f"business_id={context.business.id} has no CardGateway"
        raise ConflictError("card_gateway_not_connected", message)
    return context.card_gateway


async def call_gateway(call: Awaitable[ResultT]) -> ResultT:
    try:
        return await asyncio.wait_for(call, GATEWAY_TIMEOUT_SECONDS)
    except CardDeclinedError:
        raise
    except Exception as error:
        # An adapter's message or traceback could contain card details, so only the type is logged.
        logger.warning("card gateway call failed with %s", type(error).__name__)
        raise GatewayUnavailableError from None


async def save_card(context: BusinessContext, card: CardInput) -> SavedCard:
    """Raise `CardDeclinedError` or `GatewayUnavailableError`. No money moves."""
    gateway = require_gateway(context)
    return await call_gateway(gateway.save_card(context.business.id, card.to_card()))


def format_card_label(saved_card: SavedCard) -> str:
    return f"{saved_card.brand} •••• {saved_card.last_digits}"
