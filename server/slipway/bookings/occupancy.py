"""The overlap rule. Nothing here reads the database."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from slipway.bookings.models import BookingLineState


@dataclass(frozen=True, slots=True)
class Block:
    """A time in which a booking line or an unavailability period takes a fleet item."""

    # None for a period that closes the whole fleet.
    fleet_item_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    # The gap needed between this block and a new line, on either side. Zero for a period.
    buffer: timedelta
    booking_id: UUID | None = None
    line_id: UUID | None = None
    line_state: BookingLineState | None = None
    # The booking's deposit is overdue, so a write may release it.
    is_expired: bool = False

    def applies_to(self, fleet_item_id: UUID) -> bool:
        return self.fleet_item_id is None or self.fleet_item_id == fleet_item_id

    def overlaps(self, starts_at: datetime, ends_at: datetime) -> bool:
        return starts_at < self.ends_at + self.buffer and self.starts_at < ends_at + self.buffer


def find_overlapping_blocks(
    blocks: Iterable[Block], fleet_item_id: UUID, starts_at: datetime, ends_at: datetime
) -> list[Block]:
    return [
        block
        for block in blocks
        if block.applies_to(fleet_item_id) and block.overlaps(starts_at, ends_at)
    ]


def find_next_free_start(
    blocks: Iterable[Block], fleet_item_id: UUID, earliest_start: datetime, duration: timedelta
) -> datetime:
    """The first start from `earliest_start` at which `duration` overlaps none of `blocks`."""
    starts_at = earliest_start
    for block in sorted(blocks, key=lambda block: block.starts_at - block.buffer):
        if block.applies_to(fleet_item_id) and block.overlaps(starts_at, starts_at + duration):
            starts_at = block.ends_at + block.buffer
    return starts_at
