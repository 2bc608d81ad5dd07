from tests.support.api import read_json


async def post_email(client, booking, kind, **body):
    return await client.post(f"/bookings/{booking['id']}/emails", json={"kind": kind, **body})


async def queue_email(client, booking, kind, **body):
    return read_json(await post_email(client, booking, kind, **body), 201)


async def list_statuses(client, booking):
    return [message["status"] for message in (await client.get_booking(booking))["messages"]]
