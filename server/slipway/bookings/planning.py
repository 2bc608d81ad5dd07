"""Prices a new or edited booking, for both its quote and its write."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from slipway.bookings.availability import find_conflicts
from slipway.bookings.delivery import load_delivery, plan_delivery
from slipway.bookings.line_planning import PlannedLine, plan_lines
from slipway.bookings.locks import load_fleet_items, load_lines
from slipway.bookings.models import Booking, BookingLine, Delivery
from slipway.bookings.pricing import Totals, calculate_totals, find_cheaper_preset
from slipway.bookings.requests import RentalInput
from slipway.bookings.responses import DeliveryResponse, Quote, QuoteLine
from slipway.core.context import BusinessContext
from slipway.core.dates import truncate_to_minute
from slipway.core.errors import InvalidFieldError
from slipway.fleet.models import FleetItem


@dataclass(frozen=True)
class BookingPlan:
    lines: list[PlannedLine]
    delivery: DeliveryResponse | None
    tax_pct: Decimal
    totals: Totals
    fleet_items: dict[UUID, FleetItem]
    stored_lines: list[BookingLine]
    stored_delivery: Delivery | None

    @property
    def moved_lines(self) -> list[PlannedLine]:
        """The lines whose availability must be checked."""
        return [line for line in self.lines if line.is_moved]

    @property
    def max_rider_count(self) -> int:
        return sum(line.fleet_item.capacity for line in self.lines)


async def plan_booking(
    context: BusinessContext, request: RentalInput, booking: Booking | None, lock: bool
) -> BookingPlan:
    """Plan an edit of `booking`, or a new booking. A write passes `lock` for its fleet items."""
    currency = context.business.currency
    stored_lines = await load_lines(context, booking.id) if booking else []
    stored_delivery = await load_delivery(context, booking) if booking else None
    delivery = await plan_delivery(context, request.delivery, stored_delivery)
    fleet_item_ids = {line.fleet_item_id for line in request.lines}
    fleet_item_ids |= {line.fleet_item_id for line in stored_lines}
    fleet_items = await load_fleet_items(context, fleet_item_ids, lock)

    default_starts_at = booking.starts_at if booking else truncate_to_minute(context.now)
    starts_at = request.starts_at or default_starts_at
    lines = plan_lines(request.lines, starts_at, stored_lines, fleet_items, currency)

    subtotal = sum((line.price for line in lines), Decimal(0))
    if booking:
        # What the stored subtotal has beyond its lines is the booking's adjustments.
        subtotal += booking.subtotal - sum(line.price for line in stored_lines)
    tax_pct = booking.tax_pct if booking else context.business.tax_pct
    totals = calculate_totals(subtotal, delivery.fee if delivery else Decimal(0), tax_pct, currency)
    return BookingPlan(lines, delivery, tax_pct, totals, fleet_items, stored_lines, stored_delivery)


def validate_rider_count(rider_count: int, max_rider_count: int) -> int:
    if rider_count > max_rider_count:
        raise InvalidFieldError(
            "riderCount",
            "too_many_riders",
            f"rider_count={rider_count} exceeds max_rider_count={max_rider_count}",
            max_rider_count=max_rider_count,
        )
    return rider_count


async def quote_booking(
    context: BusinessContext, request: RentalInput, booking_id: UUID | None = None
) -> Quote:
    booking = await context.get_record(Booking, booking_id) if booking_id else None
    plan = await plan_booking(context, request, booking, lock=False)
    lines = [
        QuoteLine(
            fleet_item_id=line.fleet_item.id,
            starts_at=line.starts_at,
            ends_at=line.ends_at,
            duration_minutes=line.duration_minutes,
            price=line.price,
            cheaper_preset=find_cheaper_preset(line.fleet_item, line.duration_minutes, line.price),
        )
        for line in plan.lines
    ]
    return Quote(
        lines=lines,
        delivery=plan.delivery,
        subtotal=plan.totals.subtotal,
        delivery_fee=plan.totals.delivery_fee,
        tax_pct=plan.tax_pct,
        tax=plan.totals.tax,
        total=plan.totals.total,
        max_rider_count=plan.max_rider_count,
        conflicts=await find_conflicts(context, plan.moved_lines, booking_id),
    )
