from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from slipway.accounts.dependencies import StaffContext
from slipway.bookings.models import Booking
from slipway.bookings.requests import QuoteRequest
from slipway.bookings.responses import BookingSummary
from slipway.core.dates import truncate_to_minute
from slipway.core.parameters import SearchText
from slipway.core.schemas import Timestamp
from slipway.fleet.models import DurationMinutes
from slipway.reservations import alternatives, fleet_availability
from slipway.reservations import search as booking_search
from slipway.reservations.schemas import BookingAlternatives, FleetItemAvailability, ZoneMatch
from slipway.zones.schemas import Postcode
from slipway.zones.service import find_zone_by_postcode

router = APIRouter(tags=["reservations"])


@router.get("/availability")
async def list_fleet_availability(
    context: StaffContext,
    duration_minutes: Annotated[DurationMinutes, Query(alias="durationMinutes")],
    starts_at: Annotated[Timestamp | None, Query(alias="startsAt")] = None,
    booking_id: Annotated[UUID | None, Query(alias="bookingId")] = None,
) -> list[FleetItemAvailability]:
    """Every fleet item that is not retired. `startsAt` defaults to the current minute, and the
    lines of `bookingId` block nothing."""
    if booking_id:
        await context.get_record(Booking, booking_id)
    return await fleet_availability.list_fleet_availability(
        context, starts_at or truncate_to_minute(context.now), duration_minutes, booking_id
    )


@router.post("/bookings/alternatives")
async def find_booking_alternatives(
    context: StaffContext, body: QuoteRequest
) -> BookingAlternatives:
    """Fixes for the conflicts that `POST /bookings/quote` reports for the same body."""
    return await alternatives.find_alternatives(context, body)


@router.get("/bookings/search")
async def search_bookings(context: StaffContext, search: SearchText) -> list[BookingSummary]:
    return await booking_search.search_bookings(context, search)


@router.get("/delivery-zones/match")
async def match_delivery_zone(context: StaffContext, postcode: Postcode) -> ZoneMatch:
    zone = await find_zone_by_postcode(context, postcode)
    return ZoneMatch(zone_id=zone.id if zone else None)
