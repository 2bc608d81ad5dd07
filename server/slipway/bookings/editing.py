from uuid import UUID

from slipway.bookings.availability import require_available
from slipway.bookings.edit_changes import describe_change, describe_plan_changes
from slipway.bookings.history import record_history
from slipway.bookings.history_models import FieldChange
from slipway.bookings.locks import lock_booking
from slipway.bookings.models import OPEN_STATUSES, Booking
from slipway.bookings.planning import plan_booking, validate_rider_count
from slipway.bookings.requests import BookingUpdate
from slipway.bookings.saving import resolve_customer, save_plan
from slipway.bookings.status import apply_lines, require_status
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.customers.models import Customer


async def edit_booking(context: BusinessContext, booking_id: UUID, request: BookingUpdate) -> None:
    booking = await lock_booking(context, booking_id)
    require_status(booking, OPEN_STATUSES)
    if request.version != booking.version:
        message = f"version={request.version} is outdated; current_version={booking.version}"
        raise ConflictError("version_conflict", message, current_version=booking.version)

    plan = await plan_booking(context, request, booking, lock=True)
    rider_count = request.rider_count or min(booking.rider_count, plan.max_rider_count)
    validate_rider_count(rider_count, plan.max_rider_count)
    await require_available(context, plan.moved_lines, booking.id)

    notes = booking.notes if request.notes is None else request.notes
    changes = [
        *await change_customer(context, booking, request),
        *describe_plan_changes(plan),
        *describe_change("rider_count", booking.rider_count, rider_count),
        *describe_change("notes", booking.notes, notes),
        *describe_change("total", booking.total, plan.totals.total),
    ]
    booking.rider_count = rider_count
    booking.notes = notes
    apply_lines(booking, await save_plan(context, booking, plan))
    if changes:
        record_history(context, booking, "edited", changes=changes)


async def change_customer(
    context: BusinessContext, booking: Booking, request: BookingUpdate
) -> list[FieldChange]:
    if request.customer_id == booking.customer_id:
        return []
    customer = await resolve_customer(context, request)
    if customer.id == booking.customer_id:
        return []
    previous_customer = await context.session.get_one(Customer, booking.customer_id)
    previous_name = booking.contact_name or previous_customer.name
    booking.customer_id = customer.id
    booking.contact_name = booking.contact_phone = booking.contact_email = None
    booking.contact_search_text = None
    return [FieldChange(field="customer", before=previous_name, after=customer.name)]
