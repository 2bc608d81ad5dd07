"""What staff do with a signed waiver."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.bookings.history import record_history
from slipway.bookings.locks import lock_booking
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import NotFoundError
from slipway.core.queries import get_schema_columns
from slipway.staff.names import select_staff_name
from slipway.waivers.models import Waiver
from slipway.waivers.responses import WaiverResponse
from slipway.waivers.riders import count_signed_riders
from slipway.waivers.signing import list_waivers

SELECT_WAIVER = select(
    *get_schema_columns(WaiverResponse, Waiver, staff_name=select_staff_name(col(Waiver.staff_id)))
).where(match_tenant(Waiver), col(Waiver.id) == bindparam("waiver_id"))


async def read_waiver(context: BusinessContext, waiver_id: UUID) -> WaiverResponse:
    row = (await context.execute(SELECT_WAIVER, waiver_id=waiver_id)).mappings().first()
    if row is None:
        raise NotFoundError("Waiver", waiver_id)
    return WaiverResponse.model_validate(dict(row))


async def void_waiver(context: BusinessContext, waiver_id: UUID, reason: str) -> UUID:
    """Return the booking's ID. Voiding a void waiver changes nothing."""
    waiver = await context.get_record(Waiver, waiver_id)
    booking = await lock_booking(context, waiver.booking_id)
    await context.session.refresh(waiver)
    if waiver.status == "signed":
        waiver.status, waiver.voided_at, waiver.void_reason = "void", context.now, reason
        booking.signed_waiver_count = count_signed_riders(await list_waivers(context, booking))
        record_history(
            context, booking, "waiver_voided", subject_name=waiver.rider_name, reason=reason
        )
    return booking.id
