"""Settles charges and refunds that a timeout or a crash left pending."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.core.context import BusinessContext, fetch_rows, open_business_context
from slipway.core.queries import inline_text
from slipway.core.runtime import Runtime
from slipway.payments.card_charges import settle_card_charge
from slipway.payments.models import Payment, Refund
from slipway.payments.refunds import settle_refund

logger = logging.getLogger(__name__)

# A younger row may still be settled by the request that created it.
MIN_PENDING_AGE = timedelta(seconds=20)


async def settle_pending_rows(
    runtime: Runtime,
    model: type[Payment] | type[Refund],
    settle: Callable[[BusinessContext, UUID], Awaitable[object]],
) -> None:
    statement = select(col(model.business_id), col(model.id)).where(
        col(model.status) == inline_text("pending"),
        col(model.created_at) <= runtime.adapters.clock.get_time() - MIN_PENDING_AGE,
    )
    for business_id, record_id in await fetch_rows(runtime, statement):
        try:
            async with open_business_context(runtime, business_id) as context:
                await settle(context, record_id)
        except Exception:
            logger.exception("could not settle %s with id=%s", model.__name__, record_id)


async def settle_pending_payments(runtime: Runtime) -> None:
    await settle_pending_rows(runtime, Payment, settle_card_charge)
    await settle_pending_rows(runtime, Refund, settle_refund)
