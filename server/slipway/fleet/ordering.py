import re
from typing import get_args

from slipway.fleet.models import FleetItemType

TYPE_ORDER = get_args(FleetItemType)


def get_fleet_sort_key(item_type: FleetItemType, name: str) -> tuple[int, str]:
    """By type, then by name with numbers in numeric order: Kayak 2 precedes Kayak 10."""
    padded_name = re.sub(r"\d+", lambda number: number.group().zfill(10), name.casefold())
    return TYPE_ORDER.index(item_type), padded_name
