"""Releases online bookings whose deposit was not paid in time."""

from collections.abc import Collection
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select
from sqlmodel import col

from slipway.bookings.cancellation import close_booking
from slipway.bookings.history import record_history
from slipway.bookings.models import Booking
from slipway.core.context import (
    BusinessContext,
    fetch_rows,
    match_tenant,
    open_business_context,
)
from slipway.core.queries import inline_text
from slipway.core.runtime import Runtime
from slipway.payments.models import Payment

DEPOSIT_TIMEOUT = timedelta(minutes=30)

# A charge whose outcome is unknown keeps its booking. Binds `now`.
IS_EXPIRED = and_(
    col(Booking.status) == inline_text("pending"),
    col(Booking.expires_at) <= bindparam("now"),
    ~exists().where(
        col(Payment.booking_id) == Booking.id, col(Payment.status) == inline_text("pending")
    ),
)


async def release_expired_bookings(
    context: BusinessContext, booking_ids: Collection[UUID]
) -> set[UUID]:
    """Return the IDs of those of `booking_ids` that are cancelled afterwards.

    The caller may hold fleet item locks, so a locked booking is skipped instead of awaited.
    """
    if not booking_ids:
        return set()
    locked_ids = await context.execute(
        select(col(Booking.id))
        .where(match_tenant(Booking), col(Booking.id).in_(booking_ids))
        .with_for_update(key_share=True, skip_locked=True)
    )
    # A second statement sees any charge that was committed just before the lock was taken.
    rows = await context.execute(
        select(Booking, IS_EXPIRED)
        .where(match_tenant(Booking), col(Booking.id).in_(locked_ids.scalars().all()))
        .execution_options(populate_existing=True),
        now=context.now,
    )
    released_ids = set()
    for booking, is_expired in rows.all():
        if is_expired:
            await close_booking(context, booking, "cancelled", Decimal(0))
            booking.cancellation_reason = "deposit_expired"
            record_history(context, booking, "released").staff_id = None
        if booking.status == "cancelled":
            released_ids.add(booking.id)
    return released_ids


async def release_all_expired_bookings(runtime: Runtime) -> None:
    statement = select(col(Booking.business_id), col(Booking.id)).where(IS_EXPIRED)
    now = runtime.adapters.clock.get_time()
    for business_id, booking_id in await fetch_rows(runtime, statement, now=now):
        async with open_business_context(runtime, business_id) as context:
            await release_expired_bookings(context, [booking_id])
