from tests.support.access import AccessCase
from tests.unavailability.support import build_period, create_period


async def build_access_cases(owner, jet_ski, booking):
    root = "/unavailability-periods"
    period = await create_period(owner, jet_ski, start="20:00", end="21:00")
    url = f"{root}/{period['id']}"
    scope = {"json": build_period(jet_ski, start="20:00", end="21:00")}
    batch = {"json": {"bookingIds": [booking["id"]]}}
    return [
        AccessCase("list_unavailability_periods", root, "staff"),
        AccessCase("create_unavailability_period", root, "staff", True, scope),
        AccessCase("preview_unavailability_period", f"{root}/preview", "staff", True, scope),
        AccessCase("get_unavailability_period", url, "staff", True),
        AccessCase("update_unavailability_period", url, "staff", True, scope),
        AccessCase("delete_unavailability_period", url, "owner", True),
        AccessCase("preview_booking_moves", "/booking-moves/preview", "staff", True, batch),
        AccessCase("move_bookings", "/booking-moves", "staff", True, batch),
        AccessCase("cancel_bookings", "/booking-cancellations", "staff", True, batch),
    ]
