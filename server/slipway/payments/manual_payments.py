"""Payments that staff record by hand."""

from uuid import UUID

from slipway.bookings.history import record_history
from slipway.bookings.locks import lock_booking
from slipway.core.context import BusinessContext
from slipway.core.dates import get_local_date
from slipway.core.errors import ConflictError, ForbiddenError
from slipway.core.money import normalize_amount
from slipway.payments.ledger import add_paid_amount, complete_payment, list_refunds
from slipway.payments.locks import lock_payment
from slipway.payments.models import Payment
from slipway.payments.requests import PaymentCreate


async def record_payment(
    context: BusinessContext, booking_id: UUID, request: PaymentCreate
) -> UUID:
    """Accepted in any booking status, so that cash taken offline is never lost."""
    amount = normalize_amount(request.amount, context.business.currency)
    booking = await lock_booking(context, booking_id)
    payment = context.add_record(
        Payment,
        booking_id=booking.id,
        staff_id=context.staff_id,
        amount=amount,
        method=request.method,
        status="pending",
        reference=request.reference or "",
        occurred_at=context.clamp_to_now(request.occurred_at),
        received_at=context.now,
        receipt_email=request.receipt_email,
    )
    await complete_payment(context, booking, payment)
    return booking.id


async def void_payment(context: BusinessContext, payment_id: UUID, reason: str) -> UUID:
    booking, payment = await lock_payment(context, payment_id)
    if payment.staff_id != context.staff_id:
        message = f"payment_id={payment_id} was not recorded by staff_id={context.staff_id}"
        raise ForbiddenError("not_payment_recorder", message)
    if get_local_date(payment.received_at, context.business.time_zone) != context.today:
        message = f"payment_id={payment_id} was recorded before today={context.today}"
        raise ConflictError("void_too_late", message)
    is_voidable = payment.status == "succeeded" and payment.card_reference is None
    if not is_voidable or await list_refunds(context, payment):
        message = f"payment_id={payment_id} is not a succeeded manual payment without refunds"
        raise ConflictError("payment_not_voidable", message)
    payment.status = "voided"
    payment.void_reason = reason
    add_paid_amount(booking, -payment.amount)
    record_history(
        context,
        booking,
        "payment_voided",
        amount=payment.amount,
        category=payment.method,
        reason=reason,
    )
    return booking.id
