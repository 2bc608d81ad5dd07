"""Extra charges and discounts, which are part of a booking's subtotal."""

from decimal import Decimal
from uuid import UUID

from slipway.bookings.history import record_history
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import OPEN_STATUSES, Booking
from slipway.bookings.pricing import apply_totals, calculate_totals
from slipway.bookings.status import require_status
from slipway.core.context import BusinessContext
from slipway.core.money import normalize_amount
from slipway.payments.models import Adjustment
from slipway.payments.requests import AdjustmentCreate


def add_to_subtotal(context: BusinessContext, booking: Booking, amount: Decimal) -> None:
    require_status(booking, (*OPEN_STATUSES, "completed"))
    totals = calculate_totals(
        booking.subtotal + amount, booking.delivery_fee, booking.tax_pct, context.business.currency
    )
    apply_totals(booking, totals)


async def add_adjustment(
    context: BusinessContext, booking_id: UUID, request: AdjustmentCreate
) -> UUID:
    amount = normalize_amount(request.amount, context.business.currency)
    if request.kind == "discount":
        context.require_owner()
        amount = -amount
    booking = await lock_booking(context, booking_id)
    add_to_subtotal(context, booking, amount)
    context.add_record(
        Adjustment,
        booking_id=booking.id,
        staff_id=context.staff_id,
        kind=request.kind,
        amount=amount,
        reason=request.reason,
    )
    record_history(
        context,
        booking,
        "adjustment_added",
        amount=amount,
        category=request.kind,
        reason=request.reason,
    )
    return booking.id


async def remove_adjustment(context: BusinessContext, adjustment_id: UUID) -> UUID:
    adjustment = await context.get_record(Adjustment, adjustment_id)
    booking = await lock_booking(context, adjustment.booking_id)
    adjustment = await context.get_record(Adjustment, adjustment_id, lock=True)
    add_to_subtotal(context, booking, -adjustment.amount)
    adjustment.deleted_at = context.now
    record_history(
        context,
        booking,
        "adjustment_removed",
        amount=adjustment.amount,
        category=adjustment.kind,
        reason=adjustment.reason,
    )
    return booking.id
