"""An API client for one signed-in person, with methods for common set-up."""

import re
from uuid import uuid4

import httpx

from tests.support.card_gateway import APPROVED_CARD_NUMBER
from tests.support.clock import TEST_TIME_ZONE, get_iso_time

BUSINESS = {
    "name": "Harbor Rentals",
    "ownerName": "Olivia Owner",
    "country": "US",
    "timeZone": TEST_TIME_ZONE,
    "currency": "USD",
    "taxPct": "10",
}
CUSTOMER = {"name": "Elena Sousa", "phone": "(202) 555-0142", "email": "elena@example.com"}


def read_json(response, expected_status=None):
    """The body of a response that must have succeeded, or have `expected_status`."""
    is_expected = (
        response.status_code == expected_status if expected_status else response.is_success
    )
    assert is_expected, f"status_code={response.status_code} body={response.text}"
    return response.json()


def read_error(response):
    return response.status_code, response.json().get("code")


def build_card(number=APPROVED_CARD_NUMBER):
    return {
        "number": number,
        "securityCode": "123",
        "expiryMonth": 12,
        "expiryYear": 2031,
        "holderName": "Elena Sousa",
    }


def build_booking(*fleet_items, start="10:00", minutes=60, **overrides):
    return {
        "customer": None if "customerId" in overrides else CUSTOMER,
        "startsAt": get_iso_time(start),
        "lines": [{"fleetItemId": item["id"], "durationMinutes": minutes} for item in fleet_items],
        **overrides,
    }


def build_edit(booking, **line_overrides):
    """A PUT body that restates `booking`, with `line_overrides` on its first line."""
    names = ("id", "fleetItemId", "durationMinutes", "startsAt")
    lines = [{name: line[name] for name in names} for line in booking["lines"]]
    lines[0] |= line_overrides
    return {
        "version": booking["version"],
        "customerId": booking["customerId"],
        "delivery": booking["delivery"],
        "lines": lines,
    }


class ApiClient(httpx.AsyncClient):
    def __init__(self, app, sender, client_address="127.0.0.1"):
        transport = httpx.ASGITransport(app, client=(client_address, 50000))
        super().__init__(transport=transport, base_url="http://testserver")
        self.sender = sender
        self.business = None
        self.staff_id = None

    async def get_json(self, path, **params):
        return read_json(await self.get(path, params=params or None))

    async def post_json(self, path, body=None):
        return read_json(await self.post(path, json=body))

    async def request_code(self, **address):
        await self.post_json("/auth/codes", address)
        return re.search(r"\b\d{6}\b", self.sender.messages.pop().body).group()

    async def sign_in(self, **address):
        address = address or {"email": f"{uuid4().hex}@example.com"}
        code = await self.request_code(**address)
        token = (await self.post_json("/auth/sessions", {**address, "code": code}))["token"]
        self.headers["Authorization"] = f"Bearer {token}"

    async def load_session(self):
        session = await self.get_json("/auth/session")
        self.business, self.staff_id = session["business"], session["staffMember"]["id"]

    async def create_business(self, **overrides):
        await self.post_json("/business", BUSINESS | overrides)
        await self.load_session()

    async def update_business(self, **changes):
        self.business = read_json(await self.patch("/business", json=changes))

    async def create_fleet_item(self, **overrides):
        body = {"name": "Spark 1", "type": "jet_ski", "capacity": 2, "hourlyPrice": "50"}
        return await self.post_json("/fleet-items", body | overrides)

    async def create_zone(self, **overrides):
        body = {"name": "North Beach", "fee": "20", "postcodes": ["33141"]}
        return await self.post_json("/delivery-zones", body | overrides)

    async def post_booking(self, *fleet_items, **options):
        return await self.post("/bookings", json=build_booking(*fleet_items, **options))

    async def create_booking(self, *fleet_items, **options):
        return read_json(await self.post_booking(*fleet_items, **options))

    async def put_booking(self, booking, **line_overrides):
        return await self.put(
            f"/bookings/{booking['id']}", json=build_edit(booking, **line_overrides)
        )

    async def get_booking(self, booking):
        return await self.get_json(f"/bookings/{booking['id']}")

    async def record_payment(self, booking, amount, method="cash", **overrides):
        body = {"amount": amount, "method": method, **overrides}
        return await self.post_json(f"/bookings/{booking['id']}/payments", body)

    async def add_adjustment(self, booking, kind="fuel", amount="10", reason="Half a tank"):
        body = {"kind": kind, "amount": amount, "reason": reason}
        return await self.post_json(f"/bookings/{booking['id']}/adjustments", body)

    async def list_history(self, booking):
        return await self.get_json(f"/bookings/{booking['id']}/history")

    async def post_inspection(self, booking, phase, line_index=0, **overrides):
        body = {"phase": phase, "fuelPct": 100, "vestCount": 2, **overrides}
        line_id = booking["lines"][line_index]["id"]
        return await self.post(f"/booking-lines/{line_id}/inspections", json=body)

    async def check_out(self, booking, line_index=0, **overrides):
        """As an owner, overriding any missing waivers."""
        overrides = {"overrideReason": "Signed on paper", **overrides}
        return read_json(await self.post_inspection(booking, "out", line_index, **overrides))

    async def check_in(self, booking, line_index=0, **overrides):
        return read_json(await self.post_inspection(booking, "in", line_index, **overrides))
