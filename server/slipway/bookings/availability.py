"""The availability check behind every quote and booking write."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import col

from slipway.bookings.blocks import load_blocks
from slipway.bookings.expiry import release_expired_bookings
from slipway.bookings.models import Booking
from slipway.bookings.occupancy import Block, find_overlapping_blocks
from slipway.bookings.responses import BookingConflict
from slipway.bookings.summaries import list_summaries
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.fleet.models import FleetItem


@dataclass(frozen=True)
class Slot:
    fleet_item: FleetItem
    starts_at: datetime
    ends_at: datetime


Overlap = tuple[Slot, Block]


class BookingConflictError(ConflictError):
    def __init__(self, conflicts: list[BookingConflict]) -> None:
        fleet_item_ids = ", ".join(sorted({str(item.fleet_item_id) for item in conflicts}))
        message = f"fleet_item_ids={fleet_item_ids} are not available at the requested time"
        super().__init__("booking_conflict", message, conflicts=conflicts)


async def find_overlaps(
    context: BusinessContext, slots: Sequence[Slot], ignored_booking_id: UUID | None
) -> list[Overlap]:
    if not slots:
        return []
    blocks = await load_blocks(
        context,
        min(slot.starts_at for slot in slots),
        max(slot.ends_at for slot in slots),
        {slot.fleet_item.id for slot in slots},
        ignored_booking_id,
        include_expired=True,
    )
    return [
        (slot, block)
        for slot in slots
        for block in find_overlapping_blocks(
            blocks, slot.fleet_item.id, slot.starts_at, slot.ends_at
        )
    ]


async def describe_conflicts(
    context: BusinessContext, slots: Sequence[Slot], overlaps: Sequence[Overlap]
) -> list[BookingConflict]:
    conflicts = [
        BookingConflict(
            fleet_item_id=fleet_item.id,
            fleet_item_name=fleet_item.name,
            reason="maintenance" if fleet_item.status == "maintenance" else "retired",
        )
        for fleet_item in (slot.fleet_item for slot in slots)
        if fleet_item.status != "active" or fleet_item.deleted_at
    ]
    booking_ids = {block.booking_id for _, block in overlaps if block.booking_id}
    summaries = await list_summaries(context, col(Booking.id).in_(booking_ids)) if overlaps else []
    bookings = {booking.id: booking for booking in summaries}
    for slot, block in sorted(overlaps, key=lambda overlap: overlap[1].starts_at):
        booking = bookings.get(block.booking_id) if block.booking_id else None
        conflicts.append(
            BookingConflict(
                fleet_item_id=slot.fleet_item.id,
                fleet_item_name=slot.fleet_item.name,
                reason="booking" if block.booking_id else "closure",
                starts_at=block.starts_at,
                ends_at=block.ends_at,
                booking_id=block.booking_id,
                booking_number=booking.number if booking else None,
                customer_name=booking.customer.name if booking else None,
                line_state=block.line_state,
            )
        )
    return conflicts


async def find_conflicts(
    context: BusinessContext, slots: Sequence[Slot], ignored_booking_id: UUID | None = None
) -> list[BookingConflict]:
    overlaps = await find_overlaps(context, slots, ignored_booking_id)
    active_overlaps = [(slot, block) for slot, block in overlaps if not block.is_expired]
    return await describe_conflicts(context, slots, active_overlaps)


async def require_no_conflicts(
    context: BusinessContext, slots: Sequence[Slot], overlaps: Sequence[Overlap]
) -> None:
    """Release expired bookings among `overlaps`, and raise for whatever still conflicts."""
    expired_ids = {
        block.booking_id for _, block in overlaps if block.booking_id and block.is_expired
    }
    released_ids = await release_expired_bookings(context, expired_ids)
    remaining = [(slot, block) for slot, block in overlaps if block.booking_id not in released_ids]
    if conflicts := await describe_conflicts(context, slots, remaining):
        raise BookingConflictError(conflicts)


async def require_available(
    context: BusinessContext, slots: Sequence[Slot], ignored_booking_id: UUID | None = None
) -> None:
    """The caller must have locked the fleet items of `slots`."""
    overlaps = await find_overlaps(context, slots, ignored_booking_id)
    await require_no_conflicts(context, slots, overlaps)
