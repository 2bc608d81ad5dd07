from uuid import UUID

from sqlalchemy import and_, bindparam, func, or_, select
from sqlmodel import col

from slipway.bookings.models import BookingLine
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.queries import get_schema_columns, inline_text
from slipway.fleet.models import FleetItem
from slipway.fleet.ordering import get_fleet_sort_key
from slipway.fleet.schemas import FleetItemResponse
from slipway.unavailability.models import UnavailabilityPeriod as Period

CLOSED_UNTIL = (
    select(func.max(Period.ends_at))
    .where(
        match_tenant(Period),
        or_(col(Period.fleet_item_id) == FleetItem.id, col(Period.fleet_item_id).is_(None)),
        col(Period.starts_at) <= bindparam("now"),
        col(Period.ends_at) > bindparam("now"),
    )
    .scalar_subquery()
)
SELECT_FLEET_ITEMS = (
    select(
        *get_schema_columns(
            FleetItemResponse,
            FleetItem,
            out_booking_id=col(BookingLine.booking_id),
            due_back_at=col(BookingLine.ends_at),
            closed_until=CLOSED_UNTIL,
        )
    )
    .outerjoin_from(
        FleetItem,
        BookingLine,
        and_(
            col(BookingLine.fleet_item_id) == FleetItem.id,
            col(BookingLine.state) == inline_text("out"),
        ),
    )
    .where(match_tenant(FleetItem))
)


async def list_fleet_items(context: BusinessContext) -> list[FleetItemResponse]:
    rows = await context.execute(SELECT_FLEET_ITEMS, now=context.now)
    fleet_items = [FleetItemResponse.model_validate(row) for row in rows.mappings()]
    return sorted(fleet_items, key=lambda item: get_fleet_sort_key(item.type, item.name))


async def read_fleet_item(context: BusinessContext, fleet_item_id: UUID) -> FleetItemResponse:
    statement = SELECT_FLEET_ITEMS.where(col(FleetItem.id) == fleet_item_id)
    rows = await context.execute(statement, now=context.now)
    return FleetItemResponse.model_validate(rows.mappings().one())
