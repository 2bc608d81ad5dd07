"""The extra charges that a check-in offers, from the owner's rates."""

from decimal import Decimal
from uuid import UUID

from slipway.bookings.locks import lock_booking
from slipway.bookings.pricing import calculate_hourly_price
from slipway.business.models import Business
from slipway.core.context import BusinessContext
from slipway.core.money import MAX_AMOUNT, round_money
from slipway.core.phrases import format_count
from slipway.fleet.models import FleetItem
from slipway.inspections.models import Inspection, SuggestedCharge, SuggestedChargeKind
from slipway.payments.adjustments import add_adjustment
from slipway.payments.requests import AdjustmentCreate

FUEL_LABELS = {1: "¼ tank", 2: "½ tank", 3: "¾ tank", 4: "a full tank"}


def calculate_late_fee(business: Business, fleet_item: FleetItem, late_minutes: int) -> Decimal:
    if late_minutes <= business.late_grace_minutes:
        return Decimal(0)
    hourly_fee = business.late_hourly_fee
    hourly_fee = fleet_item.hourly_price if hourly_fee is None else hourly_fee
    return calculate_hourly_price(hourly_fee, late_minutes, business.currency)


def suggest_charges(
    business: Business, fleet_item: FleetItem, check_out: Inspection, check_in: Inspection
) -> list[SuggestedCharge]:
    used_quarters = 0
    if check_out.fuel_pct is not None and check_in.fuel_pct is not None:
        used_quarters = max(check_out.fuel_pct - check_in.fuel_pct, 0) // 25
    late_minutes, vest_count = check_in.late_minutes, check_in.missing_vest_count
    candidates: list[tuple[SuggestedChargeKind, Decimal, str]] = [
        (
            "late",
            calculate_late_fee(business, fleet_item, late_minutes),
            f"{late_minutes} min late",
        ),
        (
            "fuel",
            business.fuel_quarter_fee * used_quarters,
            f"{FUEL_LABELS.get(used_quarters)} of fuel",
        ),
        (
            "lost_item",
            business.lost_vest_fee * vest_count,
            f"{format_count(vest_count, 'vest')} not returned",
        ),
    ]
    return [
        SuggestedCharge(
            kind=kind,
            amount=round_money(min(amount, MAX_AMOUNT), business.currency),
            reason=f"{fleet_item.name}, {description}",
        )
        for kind, amount, description in candidates
        if amount > 0
    ]


async def decide_charges(
    context: BusinessContext, inspection_id: UUID, kinds: list[SuggestedChargeKind]
) -> UUID:
    """Add the suggested charges of `kinds` and drop all suggestions, so a repeat adds nothing."""
    inspection = await context.get_record(Inspection, inspection_id)
    booking = await lock_booking(context, inspection.booking_id)
    inspection = await context.get_record(Inspection, inspection_id, lock=True)
    charges, inspection.suggested_charges = inspection.suggested_charges, []
    for charge in charges:
        if charge.kind in kinds:
            await add_adjustment(context, booking.id, AdjustmentCreate.from_record(charge))
    return booking.id
