from tests.support.api import build_booking, build_card, read_json
from tests.support.clock import TEST_DATE


class WidgetClient:
    """A customer who uses the public routes of `owner`'s business."""

    def __init__(self, http_client, owner):
        self.http = http_client
        self.url = f"/public/widgets/{owner.business['widgetKey']}"

    async def get_json(self, path="", **params):
        return await self.http.get_json(f"{self.url}{path}", **params)

    async def search(self, path, fleet_items, minutes=60, day=TEST_DATE):
        params = {
            "fleetItemId": [item["id"] for item in fleet_items],
            "date": day.isoformat(),
            "durationMinutes": minutes,
        }
        return await self.http.get(f"{self.url}{path}", params=params)

    async def list_slots(self, *fleet_items, **options):
        slots = read_json(await self.search("/slots", fleet_items, **options))
        return [slot["startsAt"] for slot in slots]

    async def get_alternatives(self, *fleet_items, **options):
        return read_json(await self.search("/alternatives", fleet_items, **options))

    async def post_quote(self, *fleet_items, **options):
        return await self.http.post(
            f"{self.url}/quote", json=build_booking(*fleet_items, **options)
        )

    async def post_booking(self, *fleet_items, headers=None, **options):
        body = build_booking(*fleet_items, **options)
        return await self.http.post(f"{self.url}/bookings", json=body, headers=headers)

    async def create_booking(self, *fleet_items, **options):
        return read_json(await self.post_booking(*fleet_items, **options), 201)

    async def get_booking(self, booking):
        return await self.get_json(f"/bookings/{booking['token']}")

    async def post_deposit(self, booking, **card):
        url = f"{self.url}/bookings/{booking['token']}/deposit"
        return await self.http.post(url, json={"card": build_card(**card)})

    async def release_booking(self, booking):
        return await self.http.post_json(f"{self.url}/bookings/{booking['token']}/release")


def build_customer(index):
    return {"name": "Rider", "phone": f"+12025550{index:03}", "email": f"rider{index}@example.com"}
