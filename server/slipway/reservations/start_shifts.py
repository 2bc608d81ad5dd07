"""How far a set of slots must move, later or earlier, to overlap no block."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from slipway.bookings.availability import Overlap, Slot
from slipway.business.hours import get_opening_range, is_open_at
from slipway.business.models import Business
from slipway.core.context import BusinessContext
from slipway.core.dates import get_local_date, truncate_to_minute
from slipway.reservations.block_index import BlockIndex, is_overdue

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
