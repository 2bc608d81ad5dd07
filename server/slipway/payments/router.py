from uuid import UUID

from fastapi import APIRouter

from slipway.accounts.dependencies import OwnerContext, StaffContext
from slipway.adapters.cards import DeclineReason
from slipway.bookings.details import read_booking_detail
from slipway.bookings.idempotent_writes import write_booking_once
from slipway.bookings.locks import lock_booking
from slipway.bookings.responses import BookingDetail
from slipway.core.idempotency import CreatedRecord, Idempotency
from slipway.core.parameters import RecordId
from slipway.core.schemas import ApiModel
from slipway.payments import adjustments, card_charges, manual_payments, refunds
from slipway.payments.models import PaymentStatus, RefundStatus
from slipway.payments.requests import (
    AdjustmentCreate,
    CardChargeCreate,
    PaymentCreate,
    PaymentVoid,
    RefundCreate,
)

router = APIRouter(tags=["payments"])


class CardChargeResult(ApiModel):
    payment_id: UUID
    # `pending` means that the gateway has not answered; the server keeps asking.
    status: PaymentStatus
    decline_reason: DeclineReason | None
    booking: BookingDetail


class RefundResult(ApiModel):
    refund_id: UUID
    status: RefundStatus
    booking: BookingDetail


@router.post("/bookings/{id}/payments", status_code=201)
async def record_payment(
    context: StaffContext, idempotency: Idempotency, booking_id: RecordId, body: PaymentCreate
) -> BookingDetail:
    return await write_booking_once(
        context,
        idempotency,
        body,
        lambda: manual_payments.record_payment(context, booking_id, body),
    )


@router.post("/bookings/{id}/card-charges", status_code=201)
async def charge_card(
    context: StaffContext, idempotency: Idempotency, booking_id: RecordId, body: CardChargeCreate
) -> CardChargeResult:
    async def write() -> CreatedRecord:
        booking = await lock_booking(context, booking_id)
        return CreatedRecord(id=(await card_charges.start_card_charge(context, booking, body)).id)

    created = await idempotency.run_once(context, body, CreatedRecord, write)
    payment = await card_charges.settle_card_charge(context, created.id)
    return CardChargeResult(
        payment_id=payment.id,
        status=payment.status,
        decline_reason=payment.decline_reason,
        booking=await read_booking_detail(context, booking_id),
    )


@router.post("/payments/{id}/refunds", status_code=201)
async def refund_payment(
    context: OwnerContext, idempotency: Idempotency, payment_id: RecordId, body: RefundCreate
) -> RefundResult:
    async def write() -> CreatedRecord:
        return CreatedRecord(id=(await refunds.start_refund(context, payment_id, body)).id)

    created = await idempotency.run_once(context, body, CreatedRecord, write)
    refund = await refunds.settle_refund(context, created.id)
    booking = await read_booking_detail(context, refund.booking_id)
    return RefundResult(refund_id=refund.id, status=refund.status, booking=booking)


@router.post("/payments/{id}/void")
async def void_payment(
    context: StaffContext, payment_id: RecordId, body: PaymentVoid
) -> BookingDetail:
    booking_id = await manual_payments.void_payment(context, payment_id, body.reason)
    return await read_booking_detail(context, booking_id)


@router.post("/bookings/{id}/adjustments", status_code=201)
async def add_adjustment(
    context: StaffContext, idempotency: Idempotency, booking_id: RecordId, body: AdjustmentCreate
) -> BookingDetail:
    return await write_booking_once(
        context, idempotency, body, lambda: adjustments.add_adjustment(context, booking_id, body)
    )


@router.delete("/adjustments/{id}")
async def remove_adjustment(context: OwnerContext, adjustment_id: RecordId) -> BookingDetail:
    booking_id = await adjustments.remove_adjustment(context, adjustment_id)
    return await read_booking_detail(context, booking_id)
