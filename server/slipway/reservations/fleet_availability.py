"""What each fleet item costs and when it is free, for one start and duration."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.bookings.blocks import load_blocks
from slipway.bookings.occupancy import Block, find_next_free_start, find_overlapping_blocks
from slipway.bookings.pricing import calculate_line_price
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.dates import truncate_to_minute
from slipway.fleet.models import FleetItem, FleetItemStatus, FleetItemType, PricePreset
from slipway.reservations.schemas import FleetItemAvailability, FleetItemAvailabilityStatus

# The whole fleet is read for the near horizon; the far one only for items still busy after it.
NEAR_HORIZON = timedelta(hours=12)
FAR_HORIZON = timedelta(days=60)

SELECT_OFFERED_ITEMS = select(
    col(FleetItem.id),
    col(FleetItem.name),
    col(FleetItem.type),
    col(FleetItem.status),
    col(FleetItem.capacity),
    col(FleetItem.hourly_price),
    col(FleetItem.presets),
).where(match_tenant(FleetItem), col(FleetItem.status) != "retired")


@dataclass(frozen=True)
class OfferedItem:
    id: UUID
    name: str
    type: FleetItemType
    status: FleetItemStatus
    capacity: int
    hourly_price: Decimal
    presets: list[PricePreset]


class BlockIndex:
    """Groups blocks by fleet item, so that checking a whole fleet takes linear time."""

    def __init__(self, blocks: Iterable[Block]) -> None:
        self.blocks_by_id: dict[UUID | None, list[Block]] = defaultdict(list)
        for block in blocks:
            self.blocks_by_id[block.fleet_item_id].append(block)

    def get_blocks(self, fleet_item_id: UUID) -> list[Block]:
        return self.blocks_by_id[fleet_item_id] + self.blocks_by_id[None]

    def find_overlaps(
        self, fleet_item_id: UUID, starts_at: datetime, ends_at: datetime
    ) -> list[Block]:
        blocks = self.get_blocks(fleet_item_id)
        return find_overlapping_blocks(blocks, fleet_item_id, starts_at, ends_at)


async def list_offered_items(context: BusinessContext) -> list[OfferedItem]:
    return [OfferedItem(*row) for row in await context.execute(SELECT_OFFERED_ITEMS)]


def is_overdue(block: Block, now: datetime) -> bool:
    """An overdue line's block grows with `now`, so its end predicts nothing."""
    return block.line_state == "out" and block.ends_at <= truncate_to_minute(now)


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
