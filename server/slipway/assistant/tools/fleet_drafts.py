"""Drafts fleet changes, checked with the same schemas as the fleet form."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from slipway.adapters.assistant import ToolRefusedError, ToolResult
from slipway.assistant import tool_arguments as tool
from slipway.assistant.schemas import FleetItemChange, ProposedFleetItem
from slipway.assistant.tools.turn import Turn
from slipway.core.money import normalize_amount, round_money
from slipway.core.phrases import format_count, join_words
from slipway.fleet.models import FleetItemType, PricePreset
from slipway.fleet.schemas import FleetItemCreate, FleetItemResponse, FleetItemUpdate
from slipway.fleet.service import MAX_FLEET_ITEM_COUNT, generate_numbered_names

DEFAULTS_BY_TYPE: dict[FleetItemType, tuple[str, int]] = {
    "jet_ski": ("Jet Ski", 2),
    "boat": ("Boat", 8),
    "kayak": ("Kayak", 1),
    "paddleboard": ("Paddleboard", 1),
    "other": ("Craft", 2),
}
DISCOUNT_PCT_BY_HOUR_COUNT = {2: 10, 4: 20, 8: 30}
REVIEW_PROMPT = "Check this draft, then tap Apply."


async def propose_fleet_items(turn: Turn, arguments: tool.ProposeFleetItems) -> ToolResult:
    new_items = turn.proposal.new_fleet_items
    assumptions = []
    for group in arguments.groups:
        default_name, default_capacity = DEFAULTS_BY_TYPE[group.type]
        base_name = group.base_name or default_name
        capacity = default_capacity if group.capacity is None else group.capacity
        if group.capacity is None and capacity > 1:
            assumptions.append(f"{format_count(capacity, 'rider')} per {default_name.lower()}")
        for name in choose_names(turn, group, base_name):
            request = FleetItemCreate(
                name=name,
                type=group.type,
                capacity=capacity,
                standard_vest_count=capacity,
                hourly_price=normalize_amount(group.hourly_price, turn.proposal.currency),
                presets=convert_presets(turn, group.presets),
            )
            new_items.append(ProposedFleetItem.from_record(request))
        if len(new_items) > tool.MAX_NEW_FLEET_ITEM_COUNT:
            raise ToolRefusedError(
                f"I can add up to {tool.MAX_NEW_FLEET_ITEM_COUNT} craft at once."
            )
    if len(turn.fleet_items) + len(new_items) > MAX_FLEET_ITEM_COUNT:
        raise ToolRefusedError(f"A fleet can have up to {MAX_FLEET_ITEM_COUNT} craft.")
    summary = REVIEW_PROMPT
    if assumptions:
        assumed_text = join_words(list(dict.fromkeys(assumptions)))
        summary += f" It has the usual {assumed_text}; you can change that in Fleet."
    return ToolResult(summary, [item.name for item in new_items])


def choose_names(turn: Turn, group: tool.NewFleetItemGroup, base_name: str) -> list[str]:
    existing_names = [item.name for item in turn.fleet_items]
    existing_names += [item.name for item in turn.proposal.new_fleet_items]
    if not group.names:
        return generate_numbered_names(base_name, group.quantity, existing_names)
    if group.quantity not in (1, len(group.names)):
        raise ToolRefusedError(
            f"You gave {format_count(len(group.names), 'name')} for {group.quantity} craft. "
            "Give one name each, or none and I’ll number them."
        )
    used_names = {name.casefold() for name in existing_names}
    for name in group.names:
        if name.casefold() in used_names:
            raise ToolRefusedError(f"There is already a craft called {name}.")
        used_names.add(name.casefold())
    return group.names


def convert_presets(turn: Turn, presets: Iterable[tool.PresetArguments]) -> list[PricePreset]:
    return [
        PricePreset(
            duration_minutes=preset.duration_minutes,
            price=normalize_amount(preset.price, turn.proposal.currency),
        )
        for preset in presets
    ]


async def propose_fleet_updates(turn: Turn, arguments: tool.ProposeFleetUpdates) -> ToolResult:
    for update in arguments.updates:
        for fleet_item in turn.select_fleet_items(update):
            change = get_or_add_change(turn, fleet_item)
            amend_change(change, calculate_updated_values(turn, change.after, update))
    return finish_changes(turn, REVIEW_PROMPT, "That’s already how it is, so nothing would change.")


async def propose_standard_presets(
    turn: Turn, arguments: tool.ProposeStandardPresets
) -> ToolResult:
    for fleet_item in turn.select_fleet_items(arguments):
        change = get_or_add_change(turn, fleet_item)
        suggestions = [
            PricePreset(
                duration_minutes=hour_count * 60,
                price=calculate_preset_price(turn, change.after.hourly_price, hour_count),
            )
            for hour_count in DISCOUNT_PCT_BY_HOUR_COUNT
        ]
        amend_change(change, {"presets": merge_presets(suggestions, change.after.presets)})
    discounts = [f"{pct}% off {hours} hours" for hours, pct in DISCOUNT_PCT_BY_HOUR_COUNT.items()]
    return finish_changes(
        turn,
        f"These presets take about {join_words(discounts)}. The ones you already have stay.",
        "Those craft already have 2, 4 and 8 hour presets.",
    )


def calculate_preset_price(turn: Turn, hourly_price: Decimal, hour_count: int) -> Decimal:
    """Round to whole currency units, unless the price is so small that this would distort it."""
    price = hourly_price * hour_count * (100 - DISCOUNT_PCT_BY_HOUR_COUNT[hour_count]) / 100
    rounded_price = price.to_integral_value(ROUND_HALF_UP) if price >= 10 else price
    return round_money(rounded_price, turn.proposal.currency)


def calculate_updated_values(
    turn: Turn, item: ProposedFleetItem, update: tool.FleetItemUpdate
) -> dict[str, Any]:
    currency = turn.proposal.currency
    hourly_price, presets = item.hourly_price, item.presets
    if update.hourly_price is not None:
        hourly_price = normalize_amount(update.hourly_price, currency)
    if update.price_change_amount is not None:
        hourly_price += normalize_amount(update.price_change_amount, currency)
    if update.price_change_pct is not None:
        factor = 1 + update.price_change_pct / 100
        hourly_price = round_money(hourly_price * factor, currency)
        presets = [
            PricePreset(
                duration_minutes=preset.duration_minutes,
                price=round_money(preset.price * factor, currency),
            )
            for preset in presets
        ]
    return {
        "hourly_price": hourly_price,
        "presets": merge_presets(presets, convert_presets(turn, update.presets)),
        **update.model_dump(include={"status", "show_online"}, exclude_none=True),
    }


def merge_presets(base: list[PricePreset], overrides: list[PricePreset]) -> list[PricePreset]:
    return list({preset.duration_minutes: preset for preset in [*base, *overrides]}.values())


def get_or_add_change(turn: Turn, fleet_item: FleetItemResponse) -> FleetItemChange:
    changes = turn.proposal.fleet_item_changes
    change = next((item for item in changes if item.fleet_item_id == fleet_item.id), None)
    if change is None:
        before = ProposedFleetItem.from_record(fleet_item)
        change = FleetItemChange(fleet_item_id=fleet_item.id, before=before, after=before)
        changes.append(change)
    return change


def amend_change(change: FleetItemChange, values: dict[str, Any]) -> None:
    change.after = change.after.model_copy(update=FleetItemUpdate(**values).get_changes())


def finish_changes(turn: Turn, summary: str, unchanged_reason: str) -> ToolResult:
    changes = [item for item in turn.proposal.fleet_item_changes if item.list_changed_fields()]
    if not changes:
        raise ToolRefusedError(unchanged_reason)
    turn.proposal.fleet_item_changes = changes
    if any(item.before.status == "active" and item.after.status != "active" for item in changes):
        summary += " Existing bookings stay in place, so check Calendar for any to move."
    return ToolResult(summary, [change.after.name for change in changes])
