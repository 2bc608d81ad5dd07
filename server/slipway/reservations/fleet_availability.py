"""What each fleet item costs and when it is free, for one start and duration."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from slipway.bookings.blocks import load_blocks
from slipway.bookings.occupancy import Block, find_next_free_start
from slipway.bookings.pricing import calculate_line_price
from slipway.core.context import BusinessContext
from slipway.reservations.block_index import BlockIndex, is_overdue
from slipway.reservations.offered_items import list_offered_items
from slipway.reservations.schemas import FleetItemAvailability, FleetItemAvailabilityStatus

# The whole fleet is read for the near horizon; the far one only for items still busy after it.
NEAR_HORIZON = timedelta(hours=12)
FAR_HORIZON = timedelta(days=60)


def classify_overlaps(overlaps: Sequence[Block], now: datetime) -> FleetItemAvailabilityStatus:
    if not overlaps:
        return "free"
    if any(is_overdue(block, now) for block in overlaps):
        return "overdue"
    return "closed" if any(block.booking_id is None for block in overlaps) else "booked"


def set_next_free_times(
    entries: Iterable[FleetItemAvailability],
    index: BlockIndex,
    starts_at: datetime,
    duration: timedelta,
    horizon: timedelta,
) -> None:
    """`index` must hold every block up to `starts_at + horizon + duration`."""
    for entry in entries:
        blocks = index.get_blocks(entry.fleet_item_id)
        next_free_at = find_next_free_start(blocks, entry.fleet_item_id, starts_at, duration)
        if next_free_at <= starts_at + horizon:
            entry.next_free_at = next_free_at


async def list_fleet_availability(
    context: BusinessContext,
    starts_at: datetime,
    duration_minutes: int,
    ignored_booking_id: UUID | None,
) -> list[FleetItemAvailability]:
    duration = timedelta(minutes=duration_minutes)
    ends_at = starts_at + duration
    index = BlockIndex(
        await load_blocks(context, starts_at, ends_at + NEAR_HORIZON, None, ignored_booking_id)
    )
    entries = [
        FleetItemAvailability(
            fleet_item_id=item.id,
            status="maintenance"
            if item.status == "maintenance"
            else classify_overlaps(index.find_overlaps(item.id, starts_at, ends_at), context.now),
            price=calculate_line_price(item, duration_minutes, context.business.currency),
        )
        for item in await list_offered_items(context)
    ]

    busy_entries = [entry for entry in entries if entry.status in ("booked", "closed")]
    set_next_free_times(busy_entries, index, starts_at, duration, NEAR_HORIZON)
    if unresolved_entries := [entry for entry in busy_entries if entry.next_free_at is None]:
        fleet_item_ids = [entry.fleet_item_id for entry in unresolved_entries]
        blocks = await load_blocks(
            context, starts_at, ends_at + FAR_HORIZON, fleet_item_ids, ignored_booking_id
        )
        index = BlockIndex(blocks)
        set_next_free_times(unresolved_entries, index, starts_at, duration, FAR_HORIZON)
    return entries
