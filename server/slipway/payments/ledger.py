"""The only code that changes a booking's paid amount. Callers hold the booking's lock."""

from decimal import Decimal

from sqlmodel import col

from slipway.bookings.confirmation import confirm_pending_booking
from slipway.bookings.history import record_history
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.payments.models import Payment, Refund


def add_paid_amount(booking: Booking, amount: Decimal) -> None:
    booking.paid_amount += amount
    booking.balance = booking.total - booking.paid_amount


async def complete_payment(context: BusinessContext, booking: Booking, payment: Payment) -> None:
    payment.status = "succeeded"
    add_paid_amount(booking, payment.amount)
    entry = record_history(
        context, booking, "payment_recorded", amount=payment.amount, category=payment.method
    )
    entry.staff_id = payment.staff_id
    if booking.status == "pending":
        await confirm_pending_booking(context, booking)
    if payment.receipt_email:
        await enqueue_booking_email(context, booking.id, "receipt", payment.receipt_email)


async def list_refunds(context: BusinessContext, payment: Payment) -> list[Refund]:
    """The payment's refunds that succeeded or still may."""
    return await context.list_records(
        Refund,
        col(Refund.booking_id) == payment.booking_id,
        col(Refund.payment_id) == payment.id,
        col(Refund.status) != "failed",
        lock=True,
    )


async def complete_refund(
    context: BusinessContext, booking: Booking, payment: Payment, refund: Refund
) -> None:
    refund.status = "succeeded"
    add_paid_amount(booking, -refund.amount)
    refunds = await list_refunds(context, payment)
    if sum(item.amount for item in refunds if item.status == "succeeded") == payment.amount:
        payment.status = "refunded"
    entry = record_history(
        context,
        booking,
        "refund_recorded",
        amount=refund.amount,
        category=payment.method,
        reason=refund.reason,
    )
    entry.staff_id = refund.staff_id
