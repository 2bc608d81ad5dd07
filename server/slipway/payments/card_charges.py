"""Charges through the card gateway.

A charge is committed as a pending payment before the gateway is called with the payment's ID as
idempotency key. Settling it again after a timeout or a crash therefore cannot charge twice.
"""

from uuid import UUID

from sqlmodel import col

from slipway.adapters.cards import CardDeclinedError
from slipway.bookings.history import record_history
from slipway.bookings.models import Booking
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, NotFoundError
from slipway.core.money import normalize_amount
from slipway.payments.gateway import (
    GatewayUnavailableError,
    call_gateway,
    format_card_label,
    require_gateway,
    save_card,
)
from slipway.payments.ledger import complete_payment
from slipway.payments.locks import lock_payment
from slipway.payments.models import Payment
from slipway.payments.requests import CardChargeCreate
from slipway.waivers.models import Waiver


async def start_card_charge(
    context: BusinessContext, booking: Booking, request: CardChargeCreate
) -> Payment:
    """Add a pending payment to the locked `booking`, or a failed one if the card is refused."""
    require_gateway(context)
    if await context.list_records(
        Payment, col(Payment.booking_id) == booking.id, col(Payment.status) == "pending"
    ):
        message = f"booking_id={booking.id} has a charge whose outcome is not known yet"
        raise ConflictError("charge_pending", message)
    payment = context.add_record(
        Payment,
        booking_id=booking.id,
        staff_id=context.staff_id,
        amount=normalize_amount(request.amount, context.business.currency),
        method="card",
        status="pending",
        reference=request.reference or "",
        occurred_at=context.now,
        received_at=context.now,
        receipt_email=request.receipt_email,
    )
    if request.waiver_id:
        waiver = await get_waiver_with_card(context, booking, request.waiver_id)
        payment.card_reference, payment.card_label = waiver.card_reference, waiver.card_label
    elif request.card:
        try:
            saved_card = await save_card(context, request.card)
        except CardDeclinedError as error:
            decline_payment(context, booking, payment, error)
        else:
            payment.card_reference = saved_card.reference
            payment.card_label = format_card_label(saved_card)
    return payment


async def get_waiver_with_card(
    context: BusinessContext, booking: Booking, waiver_id: UUID
) -> Waiver:
    context.require_owner()
    waiver = await context.get_record(Waiver, waiver_id)
    if waiver.booking_id != booking.id:
        raise NotFoundError("Waiver", waiver_id)
    if waiver.card_reference is None or waiver.status != "signed":
        raise ConflictError("no_card_on_file", f"waiver_id={waiver_id} has no usable card on file")
    return waiver


def decline_payment(
    context: BusinessContext, booking: Booking, payment: Payment, error: CardDeclinedError
) -> None:
    payment.status = "failed"
    payment.decline_reason = error.reason
    entry = record_history(
        context, booking, "payment_failed", amount=payment.amount, category="card"
    )
    entry.staff_id = payment.staff_id


async def settle_card_charge(context: BusinessContext, payment_id: UUID) -> Payment:
    """Commit, ask the gateway and record its answer. Without one the payment stays pending."""
    payment = await context.get_record(Payment, payment_id)
    await context.commit()
    if payment.status != "pending" or payment.card_reference is None:
        return payment
    business = context.business
    outcome: str | CardDeclinedError
    try:
        outcome = await call_gateway(
            require_gateway(context).charge_card(
                business.id,
                payment.card_reference,
                payment.amount,
                business.currency,
                idempotency_key=str(payment.id),
            )
        )
    except CardDeclinedError as error:
        outcome = error
    except GatewayUnavailableError:
        return payment

    booking, payment = await lock_payment(context, payment_id)
    # Another request or job may have recorded the same answer meanwhile.
    if payment.status == "pending":
        if isinstance(outcome, CardDeclinedError):
            decline_payment(context, booking, payment, outcome)
        else:
            payment.processor_ref = outcome
            await complete_payment(context, booking, payment)
    return payment
