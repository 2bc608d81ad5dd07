from tests.support.access import AccessCase
from tests.support.api import build_booking


async def build_access_cases(owner, jet_ski, booking):
    availability_url = f"/availability?durationMinutes=60&bookingId={booking['id']}"
    request = {"json": build_booking(jet_ski)}
    return [
        AccessCase("list_fleet_availability", availability_url, "staff", True),
        AccessCase("find_booking_alternatives", "/bookings/alternatives", "staff", True, request),
        AccessCase("search_bookings", "/bookings/search?search=elena", "staff"),
        AccessCase("match_delivery_zone", "/delivery-zones/match?postcode=33141", "staff"),
    ]
