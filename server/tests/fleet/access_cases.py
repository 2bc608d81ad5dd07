from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    url = f"/fleet-items/{jet_ski['id']}"
    body = {"name": "Kayak", "type": "kayak", "capacity": 1, "hourlyPrice": "25", "count": 2}
    return [
        AccessCase("list_fleet_items", "/fleet-items", "staff"),
        AccessCase("create_fleet_item", "/fleet-items", "owner", request={"json": body}),
        AccessCase("create_fleet_item_batch", "/fleet-items/batch", "owner", False, {"json": body}),
        AccessCase("update_fleet_item", url, "staff", True, {"json": {"showOnline": True}}),
        AccessCase("delete_fleet_item", url, "owner", True),
        AccessCase("list_fleet_item_bookings", f"{url}/upcoming-bookings", "staff", True),
    ]
