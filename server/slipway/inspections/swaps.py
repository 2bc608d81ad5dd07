from datetime import timedelta
from uuid import UUID

from slipway.bookings.availability import Slot, require_available
from slipway.bookings.history import record_history
from slipway.bookings.history_models import FieldChange
from slipway.bookings.line_planning import require_distinct_slots
from slipway.bookings.models import BookingLine
from slipway.bookings.status import apply_lines
from slipway.core.context import BusinessContext
from slipway.core.dates import count_minutes, truncate_to_minute
from slipway.core.errors import ConflictError
from slipway.core.money import round_money
from slipway.fleet.models import MIN_DURATION_MINUTES
from slipway.inspections.check_in import return_line
from slipway.inspections.inspected_line import lock_inspected_line
from slipway.inspections.schemas import LineSwapCreate


async def swap_line(context: BusinessContext, line_id: UUID, request: LineSwapCreate) -> UUID:
    """Check in a line that is out, and reserve another fleet item for its remaining time."""
    inspected = await lock_inspected_line(context, line_id, "out", request.fleet_item_id)
    booking, line = inspected.booking, inspected.line
    replacement = inspected.fleet_items[request.fleet_item_id]
    slot = Slot(replacement, truncate_to_minute(context.now), line.ends_at)
    if slot.ends_at - slot.starts_at < timedelta(minutes=MIN_DURATION_MINUTES):
        raise ConflictError("no_time_remaining", f"line_id={line_id} ends at {line.ends_at}")
    own_slots = [
        Slot(replacement, other.starts_at, other.ends_at)
        for other in inspected.lines
        if other.fleet_item_id == replacement.id and other.state != "returned"
    ]
    require_distinct_slots([slot, *own_slots])
    await require_available(context, [slot], booking.id)

    await return_line(context, inspected, request)
    new_line = context.add_record(
        BookingLine,
        booking_id=booking.id,
        fleet_item_id=replacement.id,
        position=len(inspected.lines),
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        price=round_money(0, context.business.currency),
        prepaid_minutes=count_minutes(slot.starts_at, slot.ends_at),
    )
    apply_lines(booking, [*inspected.lines, new_line])
    change = FieldChange(
        field="fleet_item", before=inspected.fleet_item.name, after=replacement.name
    )
    record_history(context, booking, "line_swapped", changes=[change])
    return booking.id
