from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from slipway.bookings.occupancy import Block, find_overlapping_blocks
from slipway.core.dates import truncate_to_minute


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


def is_overdue(block: Block, now: datetime) -> bool:
    """An overdue line's block grows with `now`, so its end predicts nothing."""
    return block.line_state == "out" and block.ends_at <= truncate_to_minute(now)
