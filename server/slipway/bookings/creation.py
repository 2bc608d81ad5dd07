from slipway.bookings.availability import require_available
from slipway.bookings.expiry import DEPOSIT_TIMEOUT
from slipway.bookings.history import record_history
from slipway.bookings.models import Booking, BookingSource
from slipway.bookings.planning import plan_booking, validate_rider_count
from slipway.bookings.requests import BookingInput
from slipway.bookings.saving import normalize_contact, resolve_customer, save_plan
from slipway.business.counters import increment_counter
from slipway.core.context import BusinessContext
from slipway.core.money import round_money
from slipway.core.search import build_search_text
from slipway.customers.schemas import CustomerContact
from slipway.notifications.publishing import publish_event


async def create_booking(
    context: BusinessContext,
    request: BookingInput,
    source: BookingSource,
    awaits_deposit: bool = False,
) -> Booking:
    """With `awaits_deposit`, the booking is pending, and its event waits for the confirmation."""
    plan = await plan_booking(context, request, None, lock=True)
    customer = await resolve_customer(context, request)
    rider_count = validate_rider_count(request.rider_count or len(plan.lines), plan.max_rider_count)
    await require_available(context, plan.lines)

    customer.last_active_at = context.now
    booking = context.add_record(
        Booking,
        number=await increment_counter(context.session, context.business.id, "booking_number"),
        customer_id=customer.id,
        source=source,
        status="pending" if awaits_deposit else "confirmed",
        expires_at=context.now + DEPOSIT_TIMEOUT if awaits_deposit else None,
        starts_at=min(line.starts_at for line in plan.lines),
        ends_at=max(line.ends_at for line in plan.lines),
        rider_count=rider_count,
        notes=request.notes or "",
        tax_pct=plan.tax_pct,
        paid_amount=round_money(0, context.business.currency),
    )
    if source == "online" and request.customer:
        store_contact(booking, normalize_contact(context, request.customer))
    await save_plan(context, booking, plan)
    record_history(context, booking, "created", amount=booking.total)
    if not awaits_deposit:
        await publish_event(
            context, "booking_created", booking, booking.contact_name or customer.name
        )
    return booking


def store_contact(booking: Booking, contact: CustomerContact) -> None:
    booking.contact_name = contact.name
    booking.contact_phone = contact.phone
    booking.contact_email = contact.email
    booking.contact_search_text = build_search_text(contact.name, contact.phone, contact.email)
