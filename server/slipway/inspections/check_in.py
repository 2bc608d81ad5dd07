from uuid import UUID

from sqlmodel import col

from slipway.bookings.history import record_history
from slipway.bookings.status import apply_lines
from slipway.core.context import BusinessContext
from slipway.core.dates import count_minutes
from slipway.inspections.inspected_line import InspectedLine, add_inspection, lock_inspected_line
from slipway.inspections.models import Inspection
from slipway.inspections.schemas import InspectionFindings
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
