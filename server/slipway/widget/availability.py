"""Free slots, found with the blocks and the overlap rule that the booking write uses."""

from collections.abc import Collection, Sequence
from datetime import date, datetime, timedelta
from itertools import islice
from uuid import UUID

from slipway.bookings.blocks import load_blocks
from slipway.core.context import BusinessContext
from slipway.core.dates import get_local_date
from slipway.widget.catalog import load_listed_items, load_selected_items
from slipway.widget.durations import list_offered_durations, validate_duration
from slipway.widget.requests import SlotSearch
from slipway.widget.responses import WidgetAlternatives
from slipway.widget.slots import iterate_bookable_dates, list_start_times
from slipway.widget.substitution import find_alternative_selections

FIRST_SEARCH_DAY_COUNT = 7
MAX_SEARCH_DAY_COUNT = 56


async def find_free_items(
    context: BusinessContext,
    fleet_item_ids: Collection[UUID],
    start_times: Sequence[datetime],
    duration: timedelta,
) -> dict[datetime, set[UUID]]:
    """For each of the ascending `start_times`, those of `fleet_item_ids` that are free."""
    if not start_times:
        return {}
    blocks = await load_blocks(context, start_times[0], start_times[-1] + duration, fleet_item_ids)
    free_ids_by_start = {}
    for starts_at in start_times:
        ends_at = starts_at + duration
        overlapping_blocks = [block for block in blocks if block.overlaps(starts_at, ends_at)]
        free_ids_by_start[starts_at] = {
            fleet_item_id
            for fleet_item_id in fleet_item_ids
            if not any(block.applies_to(fleet_item_id) for block in overlapping_blocks)
        }
    return free_ids_by_start


async def list_free_start_times(
    context: BusinessContext, search: SlotSearch, dates: Sequence[date]
) -> list[datetime]:
    duration = timedelta(minutes=search.duration_minutes)
    start_times = [
        starts_at
        for local_date in dates
        for starts_at in list_start_times(context.business, local_date, duration, context.now)
    ]
    fleet_item_ids = set(search.fleet_item_id)
    free_ids_by_start = await find_free_items(context, fleet_item_ids, start_times, duration)
    return [start for start, free_ids in free_ids_by_start.items() if free_ids == fleet_item_ids]


async def list_slots(context: BusinessContext, search: SlotSearch) -> list[datetime]:
    for fleet_item in await load_selected_items(context, search.fleet_item_id):
        validate_duration(fleet_item, search.duration_minutes)
    return await list_free_start_times(context, search, [search.date])


async def find_next_available_date(context: BusinessContext, search: SlotSearch) -> date | None:
    """Searches in growing batches of days, since the answer is nearly always in the first."""
    duration = timedelta(minutes=search.duration_minutes)
    next_date = search.date + timedelta(days=1)
    dates = iterate_bookable_dates(context.business, next_date, duration, context.now)
    day_count = FIRST_SEARCH_DAY_COUNT
    while batch := list(islice(dates, day_count)):
        if start_times := await list_free_start_times(context, search, batch):
            return get_local_date(start_times[0], context.business.time_zone)
        day_count = min(2 * day_count, MAX_SEARCH_DAY_COUNT)
    return None


async def find_alternatives(context: BusinessContext, search: SlotSearch) -> WidgetAlternatives:
    business = context.business
    selected_items = await load_selected_items(context, search.fleet_item_id)
    selected_types = {item.type for item in selected_items}
    substitutes = [
        item
        for item in await load_listed_items(context)
        if item.type in selected_types
        and item.id not in search.fleet_item_id
        and search.duration_minutes in list_offered_durations(business, [item])
    ]
    duration = timedelta(minutes=search.duration_minutes)
    free_ids_by_start = await find_free_items(
        context,
        [item.id for item in selected_items + substitutes],
        list_start_times(business, search.date, duration, context.now),
        duration,
    )
    return WidgetAlternatives(
        options=find_alternative_selections(selected_items, substitutes, free_ids_by_start),
        next_available_date=await find_next_available_date(context, search),
    )
