"""One-step fixes for a booking that conflicts: other fleet items, or another start."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from slipway.bookings.blocks import load_blocks
from slipway.bookings.line_planning import PlannedLine
from slipway.bookings.models import Booking
from slipway.bookings.planning import plan_booking
from slipway.bookings.pricing import calculate_line_price
from slipway.bookings.requests import QuoteRequest
from slipway.business.hours import is_open_at
from slipway.core.context import BusinessContext
from slipway.fleet.ordering import get_fleet_sort_key
from slipway.reservations.block_index import BlockIndex, is_overdue
from slipway.reservations.offered_items import OfferedItem, list_offered_items
from slipway.reservations.schemas import BookingAlternatives, Replacement
from slipway.reservations.start_shifts import (
    MAX_EARLIER_SHIFT,
    MAX_LATER_SHIFT,
    find_earlier_shift,
    find_later_shift,
)

# Within this time from now, an overdue fleet item is the last choice as a replacement.
OVERDUE_HORIZON = timedelta(hours=12)


def find_start_times(
    context: BusinessContext, lines: Sequence[PlannedLine], index: BlockIndex
) -> list[datetime]:
    """A request that starts within opening hours gets only starts within them."""
    if any(has_gone_out(line) or not is_bookable(line) for line in lines):
        return []
    starts_at = lines[0].starts_at
    within_hours = is_open_at(context.business, starts_at)
    shifts = (
        find_later_shift(context, lines, index, within_hours),
        find_earlier_shift(context, lines, index, within_hours),
    )
    return [starts_at + shift for shift in sorted(filter(None, shifts), key=abs)]


def has_gone_out(line: PlannedLine) -> bool:
    return line.stored is not None and line.stored.state != "reserved"


def is_bookable(line: PlannedLine) -> bool:
    return line.fleet_item.status == "active" and line.fleet_item.deleted_at is None


def find_replacement(
    line: PlannedLine, items: Sequence[OfferedItem], index: BlockIndex, context: BusinessContext
) -> OfferedItem | None:
    """Prefer an item that is not overdue, then one that seats as many, then the nearest price."""

    def get_sort_key(item: OfferedItem) -> tuple[object, ...]:
        price = calculate_line_price(item, line.duration_minutes, context.business.currency)
        is_smaller = item.capacity < line.fleet_item.capacity
        is_late = any(is_overdue(block, context.now) for block in index.get_blocks(item.id))
        return (
            is_late,
            is_smaller,
            abs(price - line.price),
            get_fleet_sort_key(item.type, item.name),
        )

    candidates = [
        item
        for item in items
        if (item.type, item.status) == (line.fleet_item.type, "active")
        and not index.find_overlaps(item.id, line.starts_at, line.ends_at)
    ]
    return min(candidates, key=get_sort_key, default=None)


def find_replacements(
    lines: Sequence[PlannedLine],
    items: Sequence[OfferedItem],
    index: BlockIndex,
    context: BusinessContext,
) -> list[Replacement]:
    used_ids = {line.fleet_item.id for line in lines}
    replacements = []
    for line_index, line in enumerate(lines):
        if has_gone_out(line) or not line.is_moved:
            continue
        if is_bookable(line) and not index.find_overlaps(
            line.fleet_item.id, line.starts_at, line.ends_at
        ):
            continue
        unused_items = [item for item in items if item.id not in used_ids]
        if item := find_replacement(line, unused_items, index, context):
            used_ids.add(item.id)
            replacements.append(
                Replacement(
                    line_index=line_index,
                    fleet_item_id=item.id,
                    fleet_item_name=item.name,
                    price=calculate_line_price(
                        item, line.duration_minutes, context.business.currency
                    ),
                )
            )
    return replacements


async def find_alternatives(context: BusinessContext, request: QuoteRequest) -> BookingAlternatives:
    booking_id = request.booking_id
    booking = await context.get_record(Booking, booking_id) if booking_id else None
    lines = (await plan_booking(context, request, booking, lock=False)).lines
    starts_at = min(line.starts_at for line in lines)
    ends_at = max(line.ends_at for line in lines)

    is_imminent = context.now < starts_at < context.now + OVERDUE_HORIZON
    fleet_blocks = await load_blocks(
        context, context.now if is_imminent else starts_at, ends_at, None, booking_id
    )
    line_blocks = await load_blocks(
        context,
        starts_at - MAX_EARLIER_SHIFT,
        ends_at + MAX_LATER_SHIFT,
        {line.fleet_item.id for line in lines},
        booking_id,
    )
    items = await list_offered_items(context)
    return BookingAlternatives(
        replacements=find_replacements(lines, items, BlockIndex(fleet_blocks), context),
        start_times=find_start_times(context, lines, BlockIndex(line_blocks)),
    )
