"""The fleet items that the booking form offers: all that are not retired."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.core.context import BusinessContext, match_tenant
from slipway.fleet.models import FleetItem, FleetItemStatus, FleetItemType, PricePreset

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


async def list_offered_items(context: BusinessContext) -> list[OfferedItem]:
    return [OfferedItem(*row) for row in await context.execute(SELECT_OFFERED_ITEMS)]
