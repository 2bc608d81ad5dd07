"""Ends a booking before any of its lines has gone out."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlmodel import col

from slipway.bookings.history import record_history
from slipway.bookings.locks import load_lines, lock_booking
from slipway.bookings.models import CANCELLED_STATUSES, Booking, BookingStatus
from slipway.bookings.pricing import apply_totals, calculate_fee_totals
from slipway.bookings.status import require_status
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.core.money import normalize_amount
from slipway.documents.models import Invoice
from slipway.payments.models import Payment

NO_SHOW_DELAY = timedelta(minutes=60)
NOT_STARTED_STATUSES = ("pending", "confirmed")


async def close_booking(
    context: BusinessContext, booking: Booking, status: BookingStatus, fee: Decimal
) -> None:
    """Free the lines of the locked `booking` and replace its charges with `fee`."""
    currency = context.business.currency
    fee = normalize_amount(fee, currency, "cancellationFee")
    for line in await load_lines(context, booking.id):
        line.state = "cancelled"
    booking.status = status
    booking.expires_at = None
    booking.version += 1
    apply_totals(booking, calculate_fee_totals(fee, booking.tax_pct, currency))


async def cancel_booking(context: BusinessContext, booking_id: UUID, fee: Decimal | None) -> None:
    booking = await lock_booking(context, booking_id)
    require_status(booking, NOT_STARTED_STATUSES)
    await close_booking(context, booking, "cancelled", fee or Decimal(0))
    booking.cancellation_reason = "cancelled_by_staff"
    record_history(context, booking, "cancelled", amount=booking.total)


async def mark_no_show(context: BusinessContext, booking_id: UUID, fee: Decimal | None) -> None:
    booking = await lock_booking(context, booking_id)
    require_status(booking, NOT_STARTED_STATUSES)
    allowed_at = booking.starts_at + NO_SHOW_DELAY
    if context.now < allowed_at:
        message = f"booking_id={booking_id} can be marked no_show from allowed_at={allowed_at}"
        raise ConflictError("no_show_too_early", message, allowed_at=allowed_at)
    await close_booking(context, booking, "no_show", booking.paid_amount if fee is None else fee)
    record_history(context, booking, "no_show", amount=booking.total)


async def delete_booking(context: BusinessContext, booking_id: UUID) -> None:
    booking = await lock_booking(context, booking_id)
    require_status(booking, NOT_STARTED_STATUSES + CANCELLED_STATUSES)
    payments = await context.list_records(
        Payment,
        col(Payment.booking_id) == booking_id,
        col(Payment.status).not_in(("failed", "voided")),
    )
    if payments:
        message = f"booking_id={booking_id} has payments and can only be cancelled"
        raise ConflictError("booking_has_payments", message)
    if await context.list_records(Invoice, col(Invoice.booking_id) == booking_id):
        message = f"booking_id={booking_id} has an issued invoice and can only be cancelled"
        raise ConflictError("booking_has_invoice", message)
    await close_booking(context, booking, "cancelled", Decimal(0))
    booking.deleted_at = context.now
    record_history(context, booking, "deleted")
