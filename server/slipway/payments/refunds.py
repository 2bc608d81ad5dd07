"""Refunds. A refund of a gateway charge is committed as pending first, like the charge."""

from uuid import UUID

from slipway.adapters.cards import CardDeclinedError
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError, InvalidFieldError
from slipway.core.money import normalize_amount
from slipway.payments.gateway import GatewayUnavailableError, call_gateway, require_gateway
from slipway.payments.ledger import complete_refund, list_refunds
from slipway.payments.locks import lock_payment
from slipway.payments.models import RECEIVED_STATUSES, Payment, Refund
from slipway.payments.requests import RefundCreate


async def start_refund(context: BusinessContext, payment_id: UUID, request: RefundCreate) -> Refund:
    amount = normalize_amount(request.amount, context.business.currency)
    booking, payment = await lock_payment(context, payment_id)
    if payment.status not in RECEIVED_STATUSES:
        message = f"payment_id={payment_id} has status={payment.status}"
        raise ConflictError("payment_not_refundable", message)
    refunded_amount = sum(refund.amount for refund in await list_refunds(context, payment))
    max_amount = payment.amount - refunded_amount
    if amount > max_amount:
        message = f"amount={amount} exceeds max_amount={max_amount} of payment_id={payment_id}"
        raise InvalidFieldError("amount", "refund_too_large", message, max_amount=max_amount)
    refund = context.add_record(
        Refund,
        booking_id=booking.id,
        payment_id=payment.id,
        staff_id=context.staff_id,
        amount=amount,
        reason=request.reason,
        status="pending",
        occurred_at=context.now,
    )
    if payment.processor_ref is None:
        await complete_refund(context, booking, payment, refund)
    else:
        require_gateway(context)
    return refund


async def settle_refund(context: BusinessContext, refund_id: UUID) -> Refund:
    """Commit, ask the gateway and record its answer. Without one the refund stays pending."""
    refund = await context.get_record(Refund, refund_id)
    payment = await context.get_record(Payment, refund.payment_id)
    if refund.status != "pending" or payment.processor_ref is None:
        return refund
    await context.commit()
    business = context.business
    try:
        processor_ref = await call_gateway(
            require_gateway(context).refund_charge(
                business.id,
                payment.processor_ref,
                refund.amount,
                business.currency,
                idempotency_key=str(refund.id),
            )
        )
    except CardDeclinedError:
        processor_ref = None
    except GatewayUnavailableError:
        return refund

    booking, payment = await lock_payment(context, payment.id)
    refund = await context.get_record(Refund, refund_id, lock=True)
    if refund.status == "pending":
        if processor_ref is None:
            refund.status = "failed"
        else:
            refund.processor_ref = processor_ref
            await complete_refund(context, booking, payment, refund)
    return refund
