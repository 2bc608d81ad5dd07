"""What a business offers online: fleet items, durations and delivery zones."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import InvalidFieldError, NotFoundError
from slipway.core.formatting import RegionalFormatter, get_regional_conventions
from slipway.core.queries import match_ids
from slipway.fleet.models import FleetItem
from slipway.fleet.ordering import get_fleet_sort_key
from slipway.widget.durations import list_priced_durations
from slipway.widget.pricing import get_deposit_pct
from slipway.widget.requests import MAX_ONLINE_LINE_COUNT
from slipway.widget.responses import WidgetConfig, WidgetFleetItem, WidgetZone
from slipway.widget.slots import get_last_bookable_date, iterate_bookable_dates
from slipway.zones.models import DeliveryZone

# The widget opens on the first date that has time for a rental of this length.
TYPICAL_DURATION = timedelta(hours=1)

SELECT_LISTED_ITEMS = select(FleetItem).where(
    match_tenant(FleetItem), col(FleetItem.status) == "active", col(FleetItem.show_online)
)
SELECT_LISTED_ITEMS_BY_ID = SELECT_LISTED_ITEMS.where(
    match_ids(col(FleetItem.id), "fleet_item_ids")
)


async def load_listed_items(context: BusinessContext) -> list[FleetItem]:
    fleet_items = (await context.execute(SELECT_LISTED_ITEMS)).scalars()
    return sorted(fleet_items, key=lambda item: get_fleet_sort_key(item.type, item.name))


async def load_selected_items(
    context: BusinessContext, fleet_item_ids: Sequence[UUID]
) -> list[FleetItem]:
    """In the order of `fleet_item_ids`. An unlisted fleet item is not found."""
    if len(set(fleet_item_ids)) < len(fleet_item_ids):
        raise InvalidFieldError("lines", "duplicate_fleet_item", "a fleet_item_id is repeated")
    result = await context.execute(SELECT_LISTED_ITEMS_BY_ID, fleet_item_ids=list(fleet_item_ids))
    fleet_items = {fleet_item.id: fleet_item for fleet_item in result.scalars()}
    for fleet_item_id in fleet_item_ids:
        if fleet_item_id not in fleet_items:
            raise NotFoundError("FleetItem", fleet_item_id)
    return [fleet_items[fleet_item_id] for fleet_item_id in fleet_item_ids]


async def list_widget_items(context: BusinessContext) -> list[WidgetFleetItem]:
    return [
        WidgetFleetItem(
            id=item.id,
            name=item.name,
            type=item.type,
            capacity=item.capacity,
            shortest_rental=durations[0],
        )
        for item in await load_listed_items(context)
        if (durations := list_priced_durations(context.business, [item]))
    ]


async def build_config(context: BusinessContext) -> WidgetConfig:
    business, today = context.business, context.today
    zones = await context.list_records(DeliveryZone, order_by=col(DeliveryZone.name))
    bookable_dates = iterate_bookable_dates(business, today, TYPICAL_DURATION, context.now)
    formatter = RegionalFormatter.for_business(business)
    return WidgetConfig(
        business_name=business.name,
        address=business.address,
        phone=business.phone and formatter.format_phone(business.phone),
        email=business.email,
        time_zone=business.time_zone,
        currency=business.currency,
        conventions=get_regional_conventions(business.country),
        is_deposit_required=get_deposit_pct(context) > 0,
        cancellation_terms=business.cancellation_terms,
        today=today,
        first_bookable_date=next(bookable_dates, today),
        last_bookable_date=get_last_bookable_date(business, context.now),
        closed_weekdays=[
            weekday for weekday, hours in enumerate(business.weekly_hours) if not hours.is_open
        ],
        closed_dates=[closed_date for closed_date in business.closed_dates if closed_date >= today],
        delivery_zones=[
            WidgetZone(id=zone.id, name=zone.name, fee=zone.fee, has_postcodes=bool(zone.postcodes))
            for zone in zones
        ],
        max_line_count=MAX_ONLINE_LINE_COUNT,
    )
