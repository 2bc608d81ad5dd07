"""Replaces booked fleet items with free ones of the same type. Nothing here does I/O."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from slipway.fleet.models import FleetItem
from slipway.widget.responses import AlternativeSelection

MAX_OPTION_COUNT = 4


def replace_booked_items(
    selected_items: Sequence[FleetItem], substitutes: Sequence[FleetItem], free_ids: set[UUID]
) -> list[UUID] | None:
    """Keep the free `selected_items` and replace the others with the first of their type."""
    remaining = [item for item in substitutes if item.id in free_ids]
    fleet_item_ids = []
    for selected in selected_items:
        if selected.id in free_ids:
            fleet_item_ids.append(selected.id)
            continue
        index = next((i for i, item in enumerate(remaining) if item.type == selected.type), None)
        if index is None:
            return None
        fleet_item_ids.append(remaining.pop(index).id)
    return fleet_item_ids


def find_alternative_selections(
    selected_items: Sequence[FleetItem],
    substitutes: Sequence[FleetItem],
    free_ids_by_start: Mapping[datetime, set[UUID]],
) -> list[AlternativeSelection]:
    """Selections with at least one slot: fewest replacements first, then most slots."""
    selected_ids = {item.id for item in selected_items}
    selections: dict[frozenset[UUID], list[UUID]] = {}
    for free_ids in free_ids_by_start.values():
        free_substitutes = [item for item in substitutes if item.id in free_ids]
        for offset in range(MAX_OPTION_COUNT):
            ids = replace_booked_items(selected_items, free_substitutes[offset:], free_ids)
            if ids and set(ids) != selected_ids:
                selections.setdefault(frozenset(ids), ids)

    options = []
    for id_set, ids in selections.items():
        start_times = [start for start, free_ids in free_ids_by_start.items() if id_set <= free_ids]
        options.append(
            AlternativeSelection(
                fleet_item_ids=ids, first_starts_at=min(start_times), slot_count=len(start_times)
            )
        )
    options.sort(
        key=lambda option: (len(set(option.fleet_item_ids) - selected_ids), -option.slot_count)
    )
    return options[:MAX_OPTION_COUNT]
