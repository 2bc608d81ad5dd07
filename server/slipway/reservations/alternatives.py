"""One-step fixes for a booking that conflicts: other fleet items, or another start."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from slipway.bookings.availability import Overlap, Slot
from slipway.bookings.blocks import load_blocks
from slipway.bookings.line_planning import PlannedLine
from slipway.bookings.models import Booking
from slipway.bookings.planning import plan_booking
from slipway.bookings.pricing import calculate_line_price
from slipway.bookings.requests import QuoteRequest
from slipway.business.models import Business
from slipway.core.context import BusinessContext
from slipway.core.dates import get_local_date, truncate_to_minute
from slipway.fleet.ordering import get_fleet_sort_key
from slipway.reservations.fleet_availability import (
    BlockIndex,
    OfferedItem,
    is_overdue,
    list_offered_items,
)
from slipway.reservations.schemas import BookingAlternatives, Replacement
from slipway.widget.slots import get_opening_range

MAX_EARLIER_SHIFT = timedelta(hours=12)
MAX_LATER_SHIFT = timedelta(days=7)


def find_shifted_overlaps(
    slots: Sequence[Slot], index: BlockIndex, shift: timedelta
) -> list[Overlap]:
    return [
        (slot, block)
        for slot in slots
        for block in index.find_overlaps(
            slot.fleet_item.id, slot.starts_at + shift, slot.ends_at + shift
        )
    ]


def is_open_at(business: Business, starts_at: datetime) -> bool:
    opening_range = get_opening_range(business, get_local_date(starts_at, business.time_zone))
    return opening_range is not None and opening_range[0] <= starts_at < opening_range[1]


def find_next_open_time(business: Business, earliest_start: datetime) -> datetime | None:
    first_date = get_local_date(earliest_start, business.time_zone)
    for day_offset in range(MAX_LATER_SHIFT.days + 1):
        opening_range = get_opening_range(business, first_date + timedelta(days=day_offset))
        if opening_range and earliest_start < opening_range[1]:
            return max(earliest_start, opening_range[0])
    return None


def find_later_shift(
    context: BusinessContext, slots: Sequence[Slot], index: BlockIndex, within_hours: bool
) -> timedelta | None:
    starts_at = slots[0].starts_at
    shift = timedelta(0)
    while overlaps := find_shifted_overlaps(slots, index, shift):
        if any(is_overdue(block, context.now) for _, block in overlaps):
            return None
        shift = max(block.ends_at + block.buffer - slot.starts_at for slot, block in overlaps)
        if within_hours:
            open_time = find_next_open_time(context.business, starts_at + shift)
            if open_time is None:
                return None
            shift = open_time - starts_at
        if shift > MAX_LATER_SHIFT:
            return None
    return shift


def find_earlier_shift(
    context: BusinessContext, slots: Sequence[Slot], index: BlockIndex, within_hours: bool
) -> timedelta | None:
    """The result is negative, and never moves a slot into the past."""
    starts_at = min(slot.starts_at for slot in slots)
    min_shift = max(-MAX_EARLIER_SHIFT, truncate_to_minute(context.now) - starts_at)
    shift = timedelta(0)
    while overlaps := find_shifted_overlaps(slots, index, shift):
        shift = min(
            truncate_to_minute(block.starts_at) - block.buffer - slot.ends_at
            for slot, block in overlaps
        )
        if shift < min_shift:
            return None
    return None if within_hours and not is_open_at(context.business, starts_at + shift) else shift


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
    line: PlannedLine, items: Sequence[OfferedItem], index: BlockIndex, currency: str
) -> OfferedItem | None:
    """Prefer an item that seats as many riders, then the one nearest in price."""

    def get_sort_key(item: OfferedItem) -> tuple[object, ...]:
        price = calculate_line_price(item, line.duration_minutes, currency)
        is_smaller = item.capacity < line.fleet_item.capacity
        return is_smaller, abs(price - line.price), get_fleet_sort_key(item.type, item.name)

    candidates = [
        item
        for item in items
        if (item.type, item.status) == (line.fleet_item.type, "active")
        and not index.find_overlaps(item.id, line.starts_at, line.ends_at)
    ]
    return min(candidates, key=get_sort_key, default=None)


def find_replacements(
    lines: Sequence[PlannedLine], items: Sequence[OfferedItem], index: BlockIndex, currency: str
) -> list[Replacement]:
    used_ids = {line.fleet_item.id for line in lines}
    replacements = []
    for line_index, line in enumerate(lines):
        if has_gone_out(line) or not line.is_moved:
            continue
        if is_bookable(line) and not find_shifted_overlaps([line], index, timedelta(0)):
            continue
        unused_items = [item for item in items if item.id not in used_ids]
        if item := find_replacement(line, unused_items, index, currency):
            used_ids.add(item.id)
            replacements.append(
                Replacement(
                    line_index=line_index,
                    fleet_item_id=item.id,
                    fleet_item_name=item.name,
                    price=calculate_line_price(item, line.duration_minutes, currency),
                )
            )
    return replacements


async def find_alternatives(context: BusinessContext, request: QuoteRequest) -> BookingAlternatives:
    booking_id = request.booking_id
    booking = await context.get_record(Booking, booking_id) if booking_id else None
    lines = (await plan_booking(context, request, booking, lock=False)).lines
    starts_at = min(line.starts_at for line in lines)
    ends_at = max(line.ends_at for line in lines)

    fleet_blocks = await load_blocks(context, starts_at, ends_at, None, booking_id)
    line_blocks = await load_blocks(
        context,
        starts_at - MAX_EARLIER_SHIFT,
        ends_at + MAX_LATER_SHIFT,
        {line.fleet_item.id for line in lines},
        booking_id,
    )
    items = await list_offered_items(context)
    currency = context.business.currency
    return BookingAlternatives(
        replacements=find_replacements(lines, items, BlockIndex(fleet_blocks), currency),
        start_times=find_start_times(context, lines, BlockIndex(line_blocks)),
    )
