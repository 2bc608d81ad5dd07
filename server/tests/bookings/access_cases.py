from tests.support.access import AccessCase
from tests.support.api import build_booking, build_edit
from tests.support.clock import TEST_DATE


async def build_access_cases(owner, jet_ski, booking):
    url = f"/bookings/{booking['id']}"
    dates = f"startDate={TEST_DATE}&endDate={TEST_DATE}"
    new_booking = {"json": build_booking(jet_ski, start="16:00")}
    return [
        AccessCase("list_bookings", f"/bookings?{dates}", "staff"),
        AccessCase("list_booking_details", f"/bookings/details?{dates}", "staff"),
        AccessCase("create_booking", "/bookings", "staff", True, new_booking),
        AccessCase("quote_booking", "/bookings/quote", "staff", True, new_booking),
        AccessCase("get_booking", url, "staff", True),
        AccessCase("update_booking", url, "staff", True, {"json": build_edit(booking)}),
        AccessCase("list_booking_history", f"{url}/history", "staff", True),
        AccessCase("mark_booking_no_show", f"{url}/no-show", "staff", True),
        AccessCase("cancel_booking", f"{url}/cancel", "staff", True),
        AccessCase("delete_booking", url, "owner", True),
    ]
