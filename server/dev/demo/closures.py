from datetime import datetime, time, timedelta

from sqlmodel import col

from slipway.core.context import BusinessContext
from slipway.core.dates import convert_to_utc
from slipway.fleet.models import FleetItem
from slipway.unavailability.models import UnavailabilityPeriod

REPAIRED_ITEM_NAME = "Spark 3"


async def seed_closures(context: BusinessContext) -> None:
    """Runs as the owner, after the demo's bookings are stored."""

    def get_time(day_offset: int, hour: int) -> datetime:
        day = context.today + timedelta(days=day_offset)
        return convert_to_utc(day, time(hour), context.business.time_zone)

    [fleet_item] = await context.list_records(FleetItem, col(FleetItem.name) == REPAIRED_ITEM_NAME)
    context.add_record(
        UnavailabilityPeriod,
        fleet_item_id=fleet_item.id,
        starts_at=get_time(1, 0),
        ends_at=get_time(3, 0),
        reason="repair",
        notes="Impeller and wear ring",
    )
    context.add_record(
        UnavailabilityPeriod,
        starts_at=get_time(4, 14),
        ends_at=get_time(4, 18),
        reason="weather",
        notes="Thunderstorms forecast",
    )
