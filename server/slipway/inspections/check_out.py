from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col

from slipway.bookings.availability import Slot, find_overlaps, require_no_conflicts
from slipway.bookings.edit_changes import describe_change
from slipway.bookings.history import record_history
from slipway.bookings.line_planning import require_distinct_slots
from slipway.bookings.models import BookingLine
from slipway.bookings.occupancy import Block
from slipway.bookings.planning import validate_rider_count
from slipway.bookings.status import apply_lines
from slipway.core.context import BusinessContext
from slipway.core.dates import truncate_to_minute
from slipway.core.errors import ConflictError
from slipway.core.queries import inline_text
from slipway.inspections.inspected_line import InspectedLine, add_inspection, lock_inspected_line
from slipway.inspections.schemas import InspectionCreate

# Leaving up to this much before the start needs no availability check.
EARLY_START_TOLERANCE = timedelta(minutes=15)


async def check_out_line(
    context: BusinessContext, line_id: UUID, request: InspectionCreate
) -> UUID:
    inspected = await lock_inspected_line(context, line_id, "reserved")
    booking, line = inspected.booking, inspected.line
    occurred_at = context.clamp_to_now(request.occurred_at)
    await require_fleet_item_at_dock(context, inspected)
    confirm_rider_count(context, inspected, request.rider_count)
    require_waivers(context, inspected, request.override_reason)

    stored_starts_at = line.starts_at
    if request.timing == "start_now":
        await move_line(context, inspected, truncate_to_minute(occurred_at))
    elif occurred_at < line.starts_at - EARLY_START_TOLERANCE:
        early_slot = Slot(inspected.fleet_item, occurred_at, line.starts_at)
        await require_slot_free(context, inspected, early_slot)

    await add_inspection(context, inspected, "out", request, occurred_at)
    line.state = "out"
    line.checked_out_at = occurred_at
    apply_lines(booking, inspected.lines)
    name = inspected.fleet_item.name
    changes = list(describe_change("starts_at", stored_starts_at, line.starts_at, name))
    record_history(context, booking, "checked_out", subject_name=name, changes=changes)
    return booking.id


async def require_fleet_item_at_dock(context: BusinessContext, inspected: InspectedLine) -> None:
    """Refuse a fleet item that is out on another line, in maintenance or retired."""
    slot = Slot(inspected.fleet_item, inspected.line.starts_at, inspected.line.ends_at)
    out_lines = await context.list_records(
        BookingLine,
        col(BookingLine.fleet_item_id) == inspected.fleet_item.id,
        col(BookingLine.state) == inline_text("out"),
    )
    blocks = [
        Block(
            line.fleet_item_id,
            line.starts_at,
            line.ends_at,
            context.business.buffer,
            line.booking_id,
            line.id,
            line.state,
        )
        for line in out_lines
    ]
    await require_no_conflicts(context, [slot], [(slot, block) for block in blocks])


async def require_slot_free(context: BusinessContext, inspected: InspectedLine, slot: Slot) -> None:
    """A returned line does not count: staff can see that the fleet item is back and ready."""
    overlaps = await find_overlaps(context, [slot], inspected.booking.id)
    blocking = [(slot, block) for slot, block in overlaps if block.line_state != "returned"]
    await require_no_conflicts(context, [slot], blocking)


async def move_line(
    context: BusinessContext, inspected: InspectedLine, starts_at: datetime
) -> None:
    line = inspected.line
    slot = Slot(inspected.fleet_item, starts_at, starts_at + (line.ends_at - line.starts_at))
    await require_slot_free(context, inspected, slot)
    line.starts_at, line.ends_at = slot.starts_at, slot.ends_at
    require_distinct_slots(
        [
            Slot(inspected.fleet_items[other.fleet_item_id], other.starts_at, other.ends_at)
            for other in inspected.lines
            if other.state != "returned"
        ]
    )


def confirm_rider_count(
    context: BusinessContext, inspected: InspectedLine, rider_count: int | None
) -> None:
    booking = inspected.booking
    if rider_count is None or rider_count == booking.rider_count:
        return
    capacity = sum(inspected.fleet_items[line.fleet_item_id].capacity for line in inspected.lines)
    changes = list(describe_change("rider_count", booking.rider_count, rider_count))
    booking.rider_count = validate_rider_count(rider_count, capacity)
    record_history(context, booking, "edited", changes=changes)


def require_waivers(
    context: BusinessContext, inspected: InspectedLine, override_reason: str | None
) -> None:
    booking = inspected.booking
    missing_count = booking.rider_count - booking.signed_waiver_count
    if missing_count <= 0:
        return
    if override_reason is None:
        message = f"booking_id={booking.id} needs missing_count={missing_count} more waivers"
        raise ConflictError("waivers_missing", message, missing_count=missing_count)
    context.require_owner()
    record_history(
        context,
        booking,
        "waiver_overridden",
        subject_name=inspected.fleet_item.name,
        reason=override_reason,
    )
