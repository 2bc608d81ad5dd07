"""The steps that creating and editing a booking share."""

from slipway.bookings.delivery import save_delivery
from slipway.bookings.line_planning import PlannedLine
from slipway.bookings.models import Booking, BookingLine
from slipway.bookings.planning import BookingPlan
from slipway.bookings.pricing import apply_totals
from slipway.bookings.requests import BookingInput
from slipway.core.context import BusinessContext
from slipway.core.phone import normalize_phone
from slipway.customers.models import Customer
from slipway.customers.schemas import CustomerContact
from slipway.customers.service import find_or_create_customer


def normalize_contact(context: BusinessContext, contact: CustomerContact) -> CustomerContact:
    phone = normalize_phone(contact.phone, context.business.country, "customer.phone")
    return contact.model_copy(update={"phone": phone})


async def resolve_customer(context: BusinessContext, request: BookingInput) -> Customer:
    if request.customer:
        return await find_or_create_customer(context, normalize_contact(context, request.customer))
    assert request.customer_id, "BookingInput requires customer or customer_id"
    return await context.get_record(Customer, request.customer_id, lock=True)


def save_line(
    context: BusinessContext, booking: Booking, planned: PlannedLine, position: int
) -> BookingLine:
    values = {
        "position": position,
        "fleet_item_id": planned.fleet_item.id,
        "starts_at": planned.starts_at,
        "ends_at": planned.ends_at,
        "price": planned.price,
    }
    if planned.stored:
        return planned.stored.sqlmodel_update(values)
    return context.add_record(BookingLine, booking_id=booking.id, **values)


async def save_plan(
    context: BusinessContext, booking: Booking, plan: BookingPlan
) -> list[BookingLine]:
    lines = [save_line(context, booking, line, index) for index, line in enumerate(plan.lines)]
    kept_ids = {line.id for line in lines}
    for line in plan.stored_lines:
        if line.id not in kept_ids:
            line.state = "cancelled"
            line.deleted_at = context.now
    apply_totals(booking, plan.totals)
    await save_delivery(context, booking, plan.delivery, plan.stored_delivery)
    return lines
