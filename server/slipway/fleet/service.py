import re
from collections.abc import Iterable
from uuid import UUID

from slipway.bookings.summaries import list_upcoming_bookings
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, InvalidFieldError
from slipway.core.money import normalize_amount
from slipway.fleet.models import FleetItem, PricePreset
from slipway.fleet.schemas import FleetItemBatchCreate, FleetItemCreate, FleetItemUpdate

MAX_FLEET_ITEM_COUNT = 500
STAFF_EDITABLE_FIELDS = {"show_online", "status"}


def validate_vest_count(vest_count: int, capacity: int, path: str) -> None:
    max_vest_count = 2 * capacity
    if vest_count > max_vest_count:
        message = f"{path}={vest_count} exceeds max_vest_count={max_vest_count}"
        raise InvalidFieldError(path, "too_many_vests", message, max_vest_count=max_vest_count)


def normalize_prices(fleet_item: FleetItem, currency: str) -> None:
    fleet_item.hourly_price = normalize_amount(fleet_item.hourly_price, currency, "hourlyPrice")
    fleet_item.presets = [
        PricePreset(
            duration_minutes=preset.duration_minutes,
            price=normalize_amount(preset.price, currency, f"presets.{index}.price"),
        )
        for index, preset in enumerate(fleet_item.presets)
    ]


def generate_numbered_names(name: str, count: int, existing_names: Iterable[str]) -> list[str]:
    pattern = re.compile(rf"{re.escape(name)} (\d{{1,6}})", re.IGNORECASE)
    matches = filter(None, map(pattern.fullmatch, existing_names))
    last_number = max((int(match.group(1)) for match in matches), default=0)
    return [f"{name} {last_number + offset}" for offset in range(1, count + 1)]


async def create_fleet_items(context: BusinessContext, request: FleetItemCreate) -> list[FleetItem]:
    """Create one fleet item, or `request.count` of them for a `FleetItemBatchCreate`."""
    context.require_owner()
    existing_names = [fleet_item.name for fleet_item in await context.list_records(FleetItem)]
    names = [request.name]
    if isinstance(request, FleetItemBatchCreate):
        names = generate_numbered_names(request.name, request.count, existing_names)
    if len(existing_names) + len(names) > MAX_FLEET_ITEM_COUNT:
        message = f"fleet would exceed max_count={MAX_FLEET_ITEM_COUNT}"
        raise ConflictError("fleet_too_large", message, max_count=MAX_FLEET_ITEM_COUNT)

    values = {name: getattr(request, name) for name in FleetItemCreate.model_fields}
    if request.standard_vest_count is None:
        values["standard_vest_count"] = request.capacity
    validate_vest_count(values["standard_vest_count"], request.capacity, "standardVestCount")
    fleet_items = [context.add_record(FleetItem, **values | {"name": name}) for name in names]
    for fleet_item in fleet_items:
        normalize_prices(fleet_item, context.business.currency)
    return fleet_items


async def update_fleet_item(
    context: BusinessContext, fleet_item_id: UUID, request: FleetItemUpdate
) -> FleetItem:
    fleet_item = await context.get_record(FleetItem, fleet_item_id, lock=True)
    changes = request.get_changes()
    changed_names = {name for name, value in changes.items() if value != getattr(fleet_item, name)}
    changes_retirement = "status" in changed_names and "retired" in (
        request.status,
        fleet_item.status,
    )
    if changed_names - STAFF_EDITABLE_FIELDS or changes_retirement:
        context.require_owner()
    fleet_item.sqlmodel_update(changes)
    validate_vest_count(fleet_item.standard_vest_count, fleet_item.capacity, "standardVestCount")
    if changes.keys() & {"hourly_price", "presets"}:
        normalize_prices(fleet_item, context.business.currency)
    return fleet_item


async def delete_fleet_item(context: BusinessContext, fleet_item_id: UUID) -> None:
    fleet_item = await context.get_record(FleetItem, fleet_item_id, lock=True)
    if bookings := await list_upcoming_bookings(context, fleet_item_id):
        message = f"fleet_item_id={fleet_item_id} has booking_count={len(bookings)} open bookings"
        raise ConflictError("fleet_item_in_use", message, booking_count=len(bookings))
    fleet_item.deleted_at = context.now
