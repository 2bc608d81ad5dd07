from datetime import timedelta
from uuid import UUID

from sqlmodel import col

from slipway.bookings.availability import Slot, require_available
from slipway.bookings.history import record_history
from slipway.bookings.history_models import FieldChange
from slipway.bookings.line_planning import require_distinct_slots
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import BookingLine
from slipway.bookings.status import apply_lines
from slipway.core.context import BusinessContext
from slipway.core.dates import count_minutes, truncate_to_minute
from slipway.core.errors import ConflictError
from slipway.core.money import round_money
from slipway.fleet.models import MIN_DURATION_MINUTES
from slipway.inspections.inspected_line import InspectedLine, add_inspection, lock_inspected_line
from slipway.inspections.models import Inspection
from slipway.inspections.schemas import InspectionFindings, LineSwapCreate
from slipway.inspections.suggested_charges import suggest_charges
from slipway.notifications.publishing import publish_event


async def return_line(
    context: BusinessContext, inspected: InspectedLine, findings: InspectionFindings
) -> Inspection:
    booking, line, fleet_item = inspected.booking, inspected.line, inspected.fleet_item
    [check_out] = await context.list_records(
        Inspection,
        col(Inspection.booking_id) == booking.id,
        col(Inspection.booking_line_id) == line.id,
    )
    occurred_at = max(context.clamp_to_now(findings.occurred_at), check_out.occurred_at)
    check_in = await add_inspection(context, inspected, "in", findings, occurred_at)
    check_in.late_minutes = max(count_minutes(line.ends_at, occurred_at), 0)
    check_in.missing_vest_count = max(check_out.vest_count - check_in.vest_count, 0)
    check_in.suggested_charges = suggest_charges(context.business, fleet_item, check_out, check_in)
    line.state = "returned"
    line.returned_at = occurred_at
    record_history(context, booking, "checked_in", subject_name=fleet_item.name)
    if check_in.missing_vest_count or check_in.has_damage:
        booking.review_flag = True
        await publish_event(context, "check_in_flagged", booking, fleet_item.name)
    return check_in


async def check_in_line(
    context: BusinessContext, line_id: UUID, findings: InspectionFindings
) -> UUID:
    inspected = await lock_inspected_line(context, line_id, "out")
    await return_line(context, inspected, findings)
    apply_lines(inspected.booking, inspected.lines)
    return inspected.booking.id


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


async def resolve_review(context: BusinessContext, booking_id: UUID, notes: str) -> None:
    booking = await lock_booking(context, booking_id)
    if booking.review_flag:
        booking.review_flag = False
        record_history(context, booking, "review_resolved", reason=notes)
