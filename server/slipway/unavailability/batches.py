"""Moves or cancels several bookings in one transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col

from slipway.bookings.blocks import load_blocks
from slipway.bookings.cancellation import NOT_STARTED_STATUSES, cancel_booking
from slipway.bookings.delivery import load_delivery
from slipway.bookings.editing import edit_booking
from slipway.bookings.models import Booking
from slipway.bookings.requests import BookingLineInput, BookingUpdate, DeliveryInput
from slipway.bookings.summaries import list_summaries
from slipway.core.context import BusinessContext
from slipway.core.dates import count_minutes
from slipway.core.errors import NotFoundError
from slipway.fleet.models import FleetItem
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.unavailability.move_planning import MovePlanner, shift_lines
from slipway.unavailability.schemas import (
    BookingBatch,
    BookingMove,
    CancellationResult,
    MoveRequest,
    MoveResult,
)


def require_all_found(booking_ids: Collection[UUID], found_ids: Collection[UUID]) -> None:
    if missing_ids := set(booking_ids) - set(found_ids):
        raise NotFoundError("Booking", min(missing_ids))


async def lock_bookings(
    context: BusinessContext, booking_ids: Collection[UUID]
) -> dict[UUID, Booking]:
    records = await context.list_records(
        Booking, col(Booking.id).in_(booking_ids), order_by=col(Booking.id), lock=True
    )
    bookings = {booking.id: booking for booking in records}
    require_all_found(booking_ids, bookings)
    return bookings


async def plan_moves(context: BusinessContext, request: MoveRequest, lock: bool) -> MoveResult:
    """Plan in start order. With `lock`, the plan stays valid until the transaction ends."""
    bookings = await list_summaries(context, col(Booking.id).in_(request.booking_ids))
    require_all_found(request.booking_ids, [booking.id for booking in bookings])
    fleet_items = await context.list_records(FleetItem, order_by=col(FleetItem.id), lock=lock)
    time_zone = context.business.time_zone
    targets = [(booking, shift_lines(booking, request.date, time_zone)) for booking in bookings]
    lines = [line for _, target_lines in targets for line in target_lines]
    blocks = await load_blocks(
        context, min(line.starts_at for line in lines), max(line.ends_at for line in lines)
    )
    planner = MovePlanner(fleet_items, blocks, context.business.buffer)
    return MoveResult(moves=[planner.plan_move(*target) for target in targets])


async def apply_move(context: BusinessContext, booking: Booking, move: BookingMove) -> None:
    delivery = await load_delivery(context, booking)
    update = BookingUpdate(
        version=booking.version,
        customer_id=booking.customer_id,
        delivery=DeliveryInput.from_record(delivery) if delivery else None,
        lines=[
            BookingLineInput(
                id=line.id,
                fleet_item_id=line.fleet_item_id,
                starts_at=line.starts_at,
                duration_minutes=count_minutes(line.starts_at, line.ends_at),
                keep_price=True,
            )
            for line in move.lines
        ],
    )
    await edit_booking(context, booking.id, update)


async def move_bookings(context: BusinessContext, request: MoveRequest) -> MoveResult:
    """Move the bookings that fit, at their stored prices, and leave the others unchanged."""
    bookings = await lock_bookings(context, request.booking_ids)
    result = await plan_moves(context, request, lock=True)
    for move in result.moves:
        if move.failure is None:
            await apply_move(context, bookings[move.booking_id], move)
            if request.notify_customers:
                await enqueue_booking_email(context, move.booking_id, "change")
    return result


async def cancel_bookings(context: BusinessContext, request: BookingBatch) -> CancellationResult:
    """Cancel without a fee. A booking that has gone out or is already closed is skipped."""
    bookings = await lock_bookings(context, request.booking_ids)
    booking_ids = [
        booking.id for booking in bookings.values() if booking.status in NOT_STARTED_STATUSES
    ]
    for booking_id in booking_ids:
        await cancel_booking(context, booking_id, None)
        if request.notify_customers:
            await enqueue_booking_email(context, booking_id, "cancellation")
    return CancellationResult(cancelled_booking_ids=booking_ids)
