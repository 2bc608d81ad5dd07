"""Stores a rental as the rows that the dock would have written by now."""

from dataclasses import replace
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

from dev.demo.schedule import Rental
from slipway.bookings.history import record_history
from slipway.bookings.history_models import HistoryKind
from slipway.bookings.models import Booking, BookingLine, BookingSource, Delivery
from slipway.bookings.pricing import (
    apply_totals,
    calculate_fee_totals,
    calculate_line_price,
    calculate_totals,
)
from slipway.bookings.status import apply_lines
from slipway.core.context import BusinessContext
from slipway.core.money import round_money
from slipway.fleet.models import FleetItem
from slipway.inspections.inspected_line import FUELLED_TYPES
from slipway.inspections.models import Inspection, InspectionPhase
from slipway.inspections.suggested_charges import suggest_charges
from slipway.payments.ledger import add_paid_amount
from slipway.payments.models import Payment, PaymentMethod, Refund
from slipway.zones.models import DeliveryZone

STREETS = ("Collins Ave", "Ocean Dr", "Harbor Ln", "Bay Rd")
METHODS: tuple[PaymentMethod, ...] = ("card", "card", "cash", "cash", "zelle", "clover")
FUTURE_SOURCES: tuple[BookingSource, ...] = ("manual", "online")


def add_rental(
    context: BusinessContext, random: Random, rental: Rental, number: int, zones: list[DeliveryZone]
) -> None:
    business = context.business
    has_started = rental.starts_at <= context.now
    source = "walkup" if has_started and random.random() < 0.3 else random.choice(FUTURE_SOURCES)
    notice = timedelta(hours=0 if source == "walkup" else random.uniform(2, 200))
    booked = replace(context, now=min(rental.starts_at, context.now) - notice)
    if source == "online":
        booked.staff_member = None
    capacity = sum(fleet_item.capacity for fleet_item in rental.fleet_items)
    booking = booked.add_record(
        Booking,
        number=number,
        customer_id=rental.customer.id,
        source=source,
        status="confirmed",
        starts_at=rental.starts_at,
        ends_at=rental.ends_at,
        rider_count=min(capacity, 4),
        tax_pct=business.tax_pct,
        paid_amount=Decimal("0.00"),
    )
    rental.customer.last_active_at = booked.now
    lines = [
        booked.add_record(
            BookingLine,
            booking_id=booking.id,
            fleet_item_id=fleet_item.id,
            position=position,
            starts_at=rental.starts_at,
            ends_at=rental.ends_at,
            price=calculate_line_price(fleet_item, rental.duration_minutes, business.currency),
        )
        for position, fleet_item in enumerate(rental.fleet_items)
    ]
    fee = add_delivery(booked, random, booking, zones) if rental.has_delivery else Decimal(0)
    subtotal = sum((line.price for line in lines), Decimal(0))
    apply_totals(booking, calculate_totals(subtotal, fee, business.tax_pct, business.currency))
    record_history(booked, booking, "created", amount=booking.total)

    deposit = None
    if source == "online":
        amount = round_money(booking.total * business.deposit_pct / 100, business.currency)
        deposit = add_payment(booked, booking, amount, "card")
    if rental.is_cancelled:
        cancelled = replace(context, now=booked.now + notice / 2)
        cancel_rental(cancelled, booking, lines)
        if deposit:
            refund_deposit(cancelled, booking, deposit)
        return
    if not has_started:
        is_soon = rental.starts_at < context.now + timedelta(days=1)
        booking.signed_waiver_count = random.randint(0, booking.rider_count) if is_soon else 0
        return
    booking.signed_waiver_count = booking.rider_count
    is_running = rental.ends_at > context.now
    if random.random() > (0.5 if is_running else 0.015):
        started = replace(context, now=rental.starts_at)
        add_payment(started, booking, booking.balance, random.choice(METHODS))
    for line, fleet_item in zip(lines, rental.fleet_items, strict=True):
        run_line(context, rental, booking, line, fleet_item)
    apply_lines(booking, lines)


def add_delivery(
    context: BusinessContext, random: Random, booking: Booking, zones: list[DeliveryZone]
) -> Decimal:
    zone = random.choice([zone for zone in zones if zone.postcodes])
    return context.add_record(
        Delivery,
        booking_id=booking.id,
        kind="dropoff",
        zone_id=zone.id,
        zone_name=zone.name,
        address=f"{random.randint(100, 7900)} {random.choice(STREETS)}",
        postcode=zone.postcodes[0],
        fee=zone.fee,
    ).fee


def cancel_rental(context: BusinessContext, booking: Booking, lines: list[BookingLine]) -> None:
    for line in lines:
        line.state = "cancelled"
    booking.status = "cancelled"
    booking.cancellation_reason = "cancelled_by_staff"
    apply_totals(booking, calculate_fee_totals(Decimal(0), booking.tax_pct, "USD"))
    record_history(context, booking, "cancelled", amount=booking.total)


def add_payment(
    context: BusinessContext, booking: Booking, amount: Decimal, method: PaymentMethod
) -> Payment:
    payment = context.add_record(
        Payment,
        booking_id=booking.id,
        staff_id=context.staff_id,
        amount=amount,
        method=method,
        status="succeeded",
        occurred_at=context.now,
        received_at=context.now,
    )
    add_paid_amount(booking, amount)
    record_history(context, booking, "payment_recorded", amount=amount, category=method)
    return payment


def refund_deposit(context: BusinessContext, booking: Booking, deposit: Payment) -> None:
    context.add_record(
        Refund,
        booking_id=booking.id,
        payment_id=deposit.id,
        staff_id=context.staff_id,
        amount=deposit.amount,
        reason="Cancelled in time",
        status="succeeded",
        occurred_at=context.now,
    )
    deposit.status = "refunded"
    add_paid_amount(booking, -deposit.amount)
    record_history(context, booking, "refund_recorded", amount=deposit.amount, category="card")


def run_line(
    context: BusinessContext,
    rental: Rental,
    booking: Booking,
    line: BookingLine,
    fleet_item: FleetItem,
) -> None:
    """Check the line out at its start, and in at its end if that has passed."""

    def add_inspection(phase: InspectionPhase, occurred_at: datetime) -> Inspection:
        inspected = replace(context, now=occurred_at)
        kind: HistoryKind = "checked_out" if phase == "out" else "checked_in"
        record_history(inspected, booking, kind, subject_name=fleet_item.name)
        return inspected.add_record(
            Inspection,
            booking_id=booking.id,
            booking_line_id=line.id,
            staff_id=context.staff_id,
            phase=phase,
            fuel_pct=100 if fleet_item.type in FUELLED_TYPES else None,
            vest_count=min(fleet_item.standard_vest_count, booking.rider_count),
            occurred_at=occurred_at,
        )

    check_out = add_inspection("out", line.starts_at)
    line.state, line.checked_out_at = "out", line.starts_at
    if rental.is_overdue or line.ends_at > context.now:
        return
    check_in = add_inspection("in", line.ends_at)
    line.state, line.returned_at = "returned", line.ends_at
    if rental.is_flagged and line.position == 0:
        check_in.vest_count -= 1
        check_in.missing_vest_count = 1
        check_in.notes = "Vest blew off near the sandbar."
        check_in.suggested_charges = suggest_charges(
            context.business, fleet_item, check_out, check_in
        )
        booking.review_flag = True
