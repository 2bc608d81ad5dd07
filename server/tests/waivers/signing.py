"""Signs waivers through the API, as the app and the web page do."""

from dataclasses import dataclass

import httpx

from tests.media.images import upload_image
from tests.support.api import build_card, read_json

SIGNATURE = [[{"x": 20, "y": 80}, {"x": 60, "y": 20}, {"x": 110, "y": 90}, {"x": 220, "y": 50}]]


def build_person(name="Elena Sousa", date_of_birth="1990-05-14"):
    return {"name": name, "dateOfBirth": date_of_birth}


@dataclass
class SigningClient:
    client: httpx.AsyncClient
    form_url: str
    agreement_url: str
    media_url: str
    signing_url: str

    async def post_party(self, **party):
        return await self.client.post(self.agreement_url, json={"signer": build_person(), **party})

    async def build_request(self, **party):
        agreement = read_json(await self.post_party(**party))
        return {
            "signer": build_person(),
            **party,
            "agreementSha256": agreement["sha256"],
            "hasAccepted": True,
            "signature": SIGNATURE,
            "idPhotoKey": await upload_image(self.client, url=self.media_url),
            "card": build_card(),
        }

    async def post_request(self, request, **options):
        return await self.client.post(self.signing_url, json=request, **options)

    async def sign(self, **party):
        return read_json(await self.post_request(await self.build_request(**party)), 201)


def create_device_client(member, booking):
    url = f"/bookings/{booking['id']}"
    urls = (f"{url}/waiver-form", f"{url}/waiver-agreement", "/media", f"{url}/waivers")
    return SigningClient(member, *urls)


async def read_link_token(member, booking):
    link = await member.get_json(f"/bookings/{booking['id']}/waiver-link")
    return link["url"].rsplit("/", 1)[1]


async def create_link_client(anonymous, member, booking):
    url = f"/public/waivers/{await read_link_token(member, booking)}"
    return SigningClient(anonymous, url, f"{url}/agreement", f"{url}/media", url)


async def sign_waiver(member, booking, name="Elena Sousa", card=None):
    """Sign on the member's device and return the waiver as the booking lists it."""
    device = create_device_client(member, booking)
    request = await device.build_request(signer=build_person(name))
    read_json(await device.post_request(request | {"card": card or build_card()}), 201)
    waivers = (await member.get_booking(booking))["waivers"]
    return next(waiver for waiver in waivers if waiver["riderName"] == name)
