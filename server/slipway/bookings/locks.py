"""Row locks. Take them in this order: booking, fleet items, customer, counters."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.bookings.models import Booking, BookingLine
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import NotFoundError
from slipway.core.queries import match_ids
from slipway.fleet.models import FleetItem

# Deleted fleet items are included, because stored lines may still name them.
SELECT_FLEET_ITEMS = (
    select(FleetItem)
    .where(
        match_tenant(FleetItem, include_deleted=True),
        match_ids(col(FleetItem.id), "fleet_item_ids"),
    )
    .order_by(col(FleetItem.id))
)
LOCK_FLEET_ITEMS = SELECT_FLEET_ITEMS.with_for_update(key_share=True).execution_options(
    populate_existing=True
)
SELECT_LINES = (
    select(BookingLine)
    .where(match_tenant(BookingLine), col(BookingLine.booking_id) == bindparam("booking_id"))
    .order_by(col(BookingLine.position))
    .execution_options(populate_existing=True)
)


async def lock_booking(context: BusinessContext, booking_id: UUID) -> Booking:
    """Every change to an existing booking, its lines or its money starts here."""
    return await context.get_record(Booking, booking_id, lock=True)


async def load_lines(context: BusinessContext, booking_id: UUID) -> list[BookingLine]:
    return list((await context.execute(SELECT_LINES, booking_id=booking_id)).scalars())


async def load_fleet_items(
    context: BusinessContext, fleet_item_ids: Collection[UUID], lock: bool
) -> dict[UUID, FleetItem]:
    statement = LOCK_FLEET_ITEMS if lock else SELECT_FLEET_ITEMS
    result = await context.execute(statement, fleet_item_ids=list(fleet_item_ids))
    fleet_items = {fleet_item.id: fleet_item for fleet_item in result.scalars()}
    if missing_ids := set(fleet_item_ids) - fleet_items.keys():
        raise NotFoundError("FleetItem", min(missing_ids))
    return fleet_items
