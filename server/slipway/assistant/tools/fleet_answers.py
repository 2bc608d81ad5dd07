from collections import defaultdict
from datetime import timedelta

from slipway.adapters.assistant import ToolRefusedError, ToolResult
from slipway.assistant.tool_arguments import FindFreeFleetItems, ListFleetItems, Period
from slipway.assistant.tools.turn import Turn
from slipway.assistant.tools.wording import TYPE_PLURALS
from slipway.bookings.blocks import load_blocks
from slipway.bookings.occupancy import find_next_free_start
from slipway.bookings.pricing import calculate_line_price
from slipway.core.dates import convert_to_utc, get_local_date
from slipway.core.formatting import format_duration
from slipway.fleet.schemas import FleetItemResponse

NEXT_FREE_SEARCH_WINDOW = timedelta(hours=12)


async def find_free_fleet_items(turn: Turn, arguments: FindFreeFleetItems) -> ToolResult:
    business, formatter = turn.context.business, turn.formatter
    selected_items = turn.select_fleet_items(arguments)
    fleet_items = [item for item in selected_items if item.status == "active"]
    if not fleet_items:
        raise ToolRefusedError(
            "Those craft are in maintenance or retired, so they can’t be booked."
        )
    start_date, duration = arguments.start_date, timedelta(minutes=arguments.duration_minutes)
    starts_at = convert_to_utc(start_date, arguments.start_time, business.time_zone)
    blocks = await load_blocks(
        turn.context, starts_at, starts_at + duration + NEXT_FREE_SEARCH_WINDOW
    )
    free_starts = {
        item.id: find_next_free_start(blocks, item.id, starts_at, duration) for item in fleet_items
    }
    day = turn.format_period(Period(start_date=start_date, end_date=start_date))
    when = f"{day}, {formatter.format_time_range(starts_at, starts_at + duration)}"
    free_items = [item for item in fleet_items if free_starts[item.id] == starts_at]
    if not free_items:
        next_item = min(fleet_items, key=lambda item: free_starts[item.id])
        next_start = free_starts[next_item.id]
        is_soon = next_start - starts_at <= NEXT_FREE_SEARCH_WINDOW
        summary = f"Nothing matching is free {when}."
        if is_soon and get_local_date(next_start, business.time_zone) == start_date:
            summary += f" {next_item.name} is free from {formatter.format_time(next_start)}."
        return ToolResult(summary)

    names_by_price = defaultdict(list)
    for item in free_items:
        price = calculate_line_price(item, arguments.duration_minutes, business.currency)
        names_by_price[item.type, price].append(item.name)
    verb = "is" if len(free_items) == 1 else "are"
    lines = [f"{len(free_items)} of {len(selected_items)} craft {verb} free {when}:"]
    lines += [
        f"• {', '.join(names)}: {formatter.format_money(price)}"
        for (_, price), names in names_by_price.items()
    ]
    return ToolResult("\n".join(lines))


async def describe_fleet_items(turn: Turn, arguments: ListFleetItems) -> ToolResult:
    fleet_items = turn.select_fleet_items(arguments)
    names_by_terms = defaultdict(list)
    for item in fleet_items:
        names_by_terms[item.type, format_terms(turn, item)].append(item.name)
    types = {item.type for item in fleet_items}
    noun = TYPE_PLURALS[types.pop()] if len(types) == 1 else "craft"
    lines = [f"• {', '.join(names)}: {terms}" for (_, terms), names in names_by_terms.items()]
    if len(fleet_items) == 1:
        return ToolResult(lines[0].removeprefix("• "))
    return ToolResult("\n".join([f"{len(fleet_items)} {noun}:", *lines]))


def format_terms(turn: Turn, item: FleetItemResponse) -> str:
    format_money = turn.formatter.format_money
    prices = [f"{format_money(item.hourly_price)} an hour"] + [
        f"{format_money(preset.price)} for {format_duration(preset.duration_minutes)}"
        for preset in item.presets
    ]
    status_notes = {"active": "", "maintenance": " (in maintenance)", "retired": " (retired)"}
    return ", ".join(prices) + status_notes[item.status]
