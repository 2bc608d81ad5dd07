from collections.abc import Awaitable, Callable
from uuid import UUID

from pydantic import BaseModel

from slipway.bookings.details import read_booking_detail
from slipway.bookings.responses import BookingDetail
from slipway.core.context import BusinessContext
from slipway.core.idempotency import IdempotentWrite


async def write_booking_once(
    context: BusinessContext,
    idempotency: IdempotentWrite,
    body: BaseModel,
    write: Callable[[], Awaitable[UUID]],
) -> BookingDetail:
    """Run `write`, which returns a booking's ID, once per key and answer with that booking."""

    async def write_and_read() -> BookingDetail:
        return await read_booking_detail(context, await write())

    return await idempotency.run_once(context, body, BookingDetail, write_and_read)
