"""The steps that a check-out and a check-in share."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from slipway.bookings.locks import load_fleet_items, load_lines, lock_booking
from slipway.bookings.models import Booking, BookingLine, BookingLineState
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, InvalidFieldError, NotFoundError
from slipway.fleet.models import FleetItem
from slipway.fleet.service import validate_vest_count
from slipway.inspections.models import Inspection, InspectionPhase
from slipway.inspections.schemas import InspectionFindings
from slipway.media.lookup import require_media_keys

FUELLED_TYPES = ("jet_ski", "boat")


@dataclass(frozen=True)
class InspectedLine:
    """A line with its booking, the booking's lines and their fleet items, all locked."""

    booking: Booking
    line: BookingLine
    lines: list[BookingLine]
    fleet_items: dict[UUID, FleetItem]

    @property
    def fleet_item(self) -> FleetItem:
        return self.fleet_items[self.line.fleet_item_id]


async def lock_inspected_line(
    context: BusinessContext,
    line_id: UUID,
    expected_state: BookingLineState,
    *other_fleet_item_ids: UUID,
) -> InspectedLine:
    line = await context.get_record(BookingLine, line_id)
    booking = await lock_booking(context, line.booking_id)
    # This also refreshes `line`, which may have changed while the lock was awaited.
    lines = await load_lines(context, booking.id)
    if all(other.id != line_id for other in lines):
        raise NotFoundError("BookingLine", line_id)
    if line.state != expected_state:
        message = f"line_id={line_id} has state={line.state}, expected_state={expected_state}"
        raise ConflictError("invalid_line_state", message, state=line.state)
    fleet_item_ids = {*(other.fleet_item_id for other in lines), *other_fleet_item_ids}
    fleet_items = await load_fleet_items(context, fleet_item_ids, lock=True)
    return InspectedLine(booking, line, lines, fleet_items)


async def add_inspection(
    context: BusinessContext,
    inspected: InspectedLine,
    phase: InspectionPhase,
    findings: InspectionFindings,
    occurred_at: datetime,
) -> Inspection:
    fleet_item = inspected.fleet_item
    validate_vest_count(findings.vest_count, fleet_item.capacity, "vestCount")
    if findings.fuel_pct is None and fleet_item.type in FUELLED_TYPES:
        message = f"fuelPct is required for type={fleet_item.type}"
        raise InvalidFieldError("fuelPct", "fuel_required", message)
    await require_media_keys(context, findings.photo_keys)
    return context.add_record(
        Inspection,
        booking_id=inspected.booking.id,
        booking_line_id=inspected.line.id,
        staff_id=context.staff_id,
        phase=phase,
        fuel_pct=findings.fuel_pct,
        vest_count=findings.vest_count,
        notes=findings.notes or "",
        has_damage=findings.has_damage,
        photo_keys=findings.photo_keys,
        occurred_at=occurred_at,
    )
