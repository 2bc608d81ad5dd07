from tests.support.access import AccessCase


async def build_access_cases(owner, jet_ski, booking):
    zone = await owner.create_zone(name="Access", postcodes=[])
    url = f"/delivery-zones/{zone['id']}"
    request = {"json": {"name": "South Beach", "fee": "30"}}
    return [
        AccessCase("list_delivery_zones", "/delivery-zones", "staff"),
        AccessCase("create_delivery_zone", "/delivery-zones", "owner", request=request),
        AccessCase("update_delivery_zone", url, "owner", True, request),
        AccessCase("delete_delivery_zone", url, "owner", True),
    ]
