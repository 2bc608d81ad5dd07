"""Turns a booking into the charges and ledger entries that documents print."""

from collections.abc import Iterator

from slipway.bookings.models import CANCELLED_STATUSES, DELIVERY_LABELS
from slipway.bookings.responses import BookingDetail
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.documents.statement import BilledCustomer, ChargeItem, Charges, LedgerEntry, Statement
from slipway.payments.models import RECEIVED_STATUSES, AdjustmentKind, PaymentMethod

METHOD_LABELS: dict[PaymentMethod, str] = {
    "cash": "Cash",
    "card": "Card",
    "zelle": "Zelle",
    "clover": "Clover",
}
ADJUSTMENT_LABELS: dict[AdjustmentKind, str] = {
    "fuel": "Fuel",
    "late": "Late return",
    "damage": "Damage",
    "lost_item": "Lost item",
    "other": "Extra charge",
    "discount": "Discount",
}


def _iterate_rental_charges(booking: BookingDetail) -> Iterator[ChargeItem]:
    for line in booking.lines:
        yield ChargeItem(
            title=line.fleet_item_name,
            amount=line.price,
            fleet_item_id=line.fleet_item_id,
            starts_at=line.starts_at,
            ends_at=line.ends_at,
        )
    for adjustment in booking.adjustments:
        title = ADJUSTMENT_LABELS[adjustment.kind]
        yield ChargeItem(title=title, detail=adjustment.reason, amount=adjustment.amount)
    if delivery := booking.delivery:
        detail = " · ".join(filter(None, [delivery.zone_name, delivery.address]))
        yield ChargeItem(title=DELIVERY_LABELS[delivery.kind], detail=detail, amount=delivery.fee)


def _build_cancellation_charge(booking: BookingDetail) -> ChargeItem:
    title = "No-show fee" if booking.status == "no_show" else "Cancellation fee"
    return ChargeItem(title=title, detail=f"Booking #{booking.number}", amount=booking.subtotal)


def build_charges(booking: BookingDetail) -> Charges:
    is_cancelled = booking.status in CANCELLED_STATUSES
    items = (
        [_build_cancellation_charge(booking)] if is_cancelled else _iterate_rental_charges(booking)
    )
    return Charges(
        items=tuple(items),
        subtotal=booking.subtotal,
        delivery_fee=booking.delivery_fee if booking.delivery and not is_cancelled else None,
        tax_pct=booking.tax_pct,
        tax=booking.tax,
        total=booking.total,
    )


def list_ledger_entries(booking: BookingDetail) -> tuple[LedgerEntry, ...]:
    """Money that changed hands, oldest first: no failed, pending or voided records."""
    methods = {payment.id: METHOD_LABELS[payment.method] for payment in booking.payments}
    payments = [
        LedgerEntry(
            label=methods[payment.id],
            occurred_at=payment.occurred_at,
            amount=payment.amount,
            reference=" · ".join(filter(None, [payment.card_label, payment.reference])) or None,
        )
        for payment in booking.payments
        if payment.status in RECEIVED_STATUSES
    ]
    refunds = [
        LedgerEntry(
            label=f"{methods[refund.payment_id]} refund",
            occurred_at=refund.occurred_at,
            amount=-refund.amount,
            reference=refund.reason or None,
        )
        for refund in booking.refunds
        if refund.status == "succeeded"
    ]
    return tuple(sorted(payments + refunds, key=lambda entry: entry.occurred_at))


def require_received_payment(booking: BookingDetail) -> None:
    if not list_ledger_entries(booking):
        raise ConflictError("no_payments", f"booking_id={booking.id} has no payment for a receipt")


def build_current_statement(context: BusinessContext, booking: BookingDetail) -> Statement:
    """The booking as it stands now: a receipt, or the invoice that would be issued."""
    return Statement(
        booking_number=booking.number,
        issued_at=context.now,
        customer=BilledCustomer.from_record(booking.customer),
        charges=build_charges(booking),
        ledger_entries=list_ledger_entries(booking),
        footer=context.business.invoice_footer,
    )
