"""Finds new fleet items and times for bookings. Nothing here reads the database."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, timedelta
from zoneinfo import ZoneInfo

from slipway.bookings.cancellation import NOT_STARTED_STATUSES
from slipway.bookings.occupancy import Block, find_overlapping_blocks
from slipway.bookings.responses import BookingLineSummary, BookingSummary
from slipway.core.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP
from slipway.fleet.models import FleetItem
from slipway.fleet.ordering import get_fleet_sort_key
from slipway.unavailability.schemas import BookingMove, MovedLine


def shift_lines(
    booking: BookingSummary, target_date: date | None, time_zone: str
) -> list[BookingLineSummary]:
    """The lines with the booking starting on `target_date`, at the same local time and duration."""
    if target_date is None:
        return booking.lines
    zone = ZoneInfo(time_zone)
    day_offset = target_date - booking.starts_at.astimezone(zone).date()

    def shift_line(line: BookingLineSummary) -> BookingLineSummary:
        starts_at = (line.starts_at.astimezone(zone) + day_offset).astimezone(UTC)
        ends_at = starts_at + (line.ends_at - line.starts_at)
        return line.model_copy(update={"starts_at": starts_at, "ends_at": ends_at})

    return [shift_line(line) for line in booking.lines]


class MovePlanner:
    """Plans one booking after another, each against the blocks that the earlier ones leave."""

    def __init__(
        self, fleet_items: Iterable[FleetItem], blocks: Iterable[Block], buffer: timedelta
    ) -> None:
        self.fleet_items = {fleet_item.id: fleet_item for fleet_item in fleet_items}
        self.blocks = list(blocks)
        self.buffer = buffer

    def plan_move(
        self, booking: BookingSummary, lines: Sequence[BookingLineSummary]
    ) -> BookingMove:
        """Each of `lines` keeps its fleet item if that is free, or else gets a substitute."""
        is_in_range = all(MIN_TIMESTAMP <= line.starts_at < MAX_TIMESTAMP for line in lines)
        if booking.status not in NOT_STARTED_STATUSES or not is_in_range:
            return BookingMove(booking_id=booking.id, lines=[], failure="not_movable")
        blocks = [block for block in self.blocks if block.booking_id != booking.id]
        own_items = {
            line.id: self.find_free_item(self.list_own(line), line, blocks) for line in lines
        }
        moved_lines = {}
        # Lines that keep their fleet item go first, so that no substitute takes it.
        for line in sorted(lines, key=lambda line: own_items[line.id] is None):
            fleet_item = own_items[line.id] or self.find_free_item(
                self.list_substitutes(line), line, blocks
            )
            if fleet_item is None:
                return BookingMove(booking_id=booking.id, lines=[], failure="no_free_fleet_item")
            blocks.append(
                Block(fleet_item.id, line.starts_at, line.ends_at, self.buffer, booking.id)
            )
            moved_lines[line.id] = MovedLine(
                id=line.id,
                fleet_item_id=fleet_item.id,
                fleet_item_name=fleet_item.name,
                starts_at=line.starts_at,
                ends_at=line.ends_at,
            )
        self.blocks = blocks
        return BookingMove(booking_id=booking.id, lines=[moved_lines[line.id] for line in lines])

    def list_own(self, line: BookingLineSummary) -> list[FleetItem]:
        fleet_item = self.fleet_items.get(line.fleet_item_id)
        return [fleet_item] if fleet_item else []

    def list_substitutes(self, line: BookingLineSummary) -> list[FleetItem]:
        """Fleet items of the same type and at least the same capacity, the most similar first."""
        original = self.fleet_items.get(line.fleet_item_id)
        if original is None:
            return []
        return sorted(
            (
                item
                for item in self.fleet_items.values()
                if item.type == original.type and item.capacity >= original.capacity
            ),
            key=lambda item: (
                item.capacity,
                abs(item.hourly_price - original.hourly_price),
                get_fleet_sort_key(item.type, item.name),
            ),
        )

    @staticmethod
    def find_free_item(
        candidates: Iterable[FleetItem], line: BookingLineSummary, blocks: Sequence[Block]
    ) -> FleetItem | None:
        for item in candidates:
            if item.status == "active" and not find_overlapping_blocks(
                blocks, item.id, line.starts_at, line.ends_at
            ):
                return item
        return None
