"""What the signing screens need to know about a booking."""

from sqlalchemy import bindparam, select
from sqlmodel import col

from slipway.bookings.models import OPEN_STATUSES, Booking, BookingLine
from slipway.core.context import BusinessContext, match_tenant
from slipway.core.errors import ConflictError
from slipway.core.formatting import RegionalFormatter
from slipway.fleet.models import FleetItem
from slipway.waivers.models import Waiver
from slipway.waivers.responses import CardRequirement, WaiverFleetItem, WaiverForm

SELECT_FLEET_ITEMS = (
    select(col(FleetItem.name), col(FleetItem.type))
    .join_from(BookingLine, FleetItem)
    .where(
        match_tenant(BookingLine),
        col(BookingLine.booking_id) == bindparam("booking_id"),
        col(BookingLine.state) != "cancelled",
    )
    .order_by(col(BookingLine.position))
)
SELECT_WAIVER_WITH_CARD = (
    select(col(Waiver.id))
    .where(
        match_tenant(Waiver),
        col(Waiver.booking_id) == bindparam("booking_id"),
        col(Waiver.status) == "signed",
        col(Waiver.card_reference).is_not(None),
    )
    .limit(1)
)


def require_open_booking(booking: Booking) -> None:
    if booking.status not in OPEN_STATUSES:
        message = f"booking_id={booking.id} with status={booking.status} takes no more waivers"
        raise ConflictError("waiver_closed", message)


async def list_fleet_items(context: BusinessContext, booking: Booking) -> list[WaiverFleetItem]:
    rows = await context.execute(SELECT_FLEET_ITEMS, booking_id=booking.id)
    return [WaiverFleetItem.from_record(row) for row in rows]


async def read_card_requirement(context: BusinessContext, booking: Booking) -> CardRequirement:
    if context.card_gateway is None:
        return "unavailable"
    result = await context.execute(SELECT_WAIVER_WITH_CARD, booking_id=booking.id)
    return "optional" if result.first() else "required"


async def read_waiver_form(context: BusinessContext, booking: Booking) -> WaiverForm:
    require_open_booking(booking)
    formatter = RegionalFormatter.for_business(context.business)
    return WaiverForm(
        business_name=context.business.name,
        country=context.business.country,
        rental_day=formatter.format_weekday_date(booking.starts_at),
        rental_time=formatter.format_time_range(booking.starts_at, booking.ends_at),
        fleet_items=await list_fleet_items(context, booking),
        rider_count=booking.rider_count,
        signed_waiver_count=booking.signed_waiver_count,
        card_requirement=await read_card_requirement(context, booking),
    )
