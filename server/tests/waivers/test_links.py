import pytest

from tests.support.api import build_edit, read_error, read_json
from tests.waivers.signing import build_person, read_link_token


def post_link(owner, booking, **body):
    return owner.post(f"/bookings/{booking['id']}/waiver-links", json=body)


def list_link_messages(sender):
    return [message for message in sender.messages if "/waiver/" in message.body]


@pytest.mark.parametrize(
    ("body", "expected_recipient"),
    [
        ({"channel": "email"}, "elena@example.com"),
        ({"channel": "sms"}, "+12025550142"),
        ({"channel": "email", "recipient": " Tom@Example.com "}, "tom@example.com"),
        ({"channel": "sms", "recipient": "(202) 555-0199"}, "+12025550199"),
    ],
)
async def test_link_is_sent(owner, booking, sender, dispatch_outbox, body, expected_recipient):
    await post_link(owner, booking, **body)
    await dispatch_outbox()
    [message] = list_link_messages(sender)
    assert message.recipient == expected_recipient
    assert f"/waiver/{await read_link_token(owner, booking)}" in message.body


async def test_shared_link_counts_as_sent(owner, booking):
    detail = await owner.post_json(f"/bookings/{booking['id']}/waiver-link/mark-shared")
    assert detail["waiverLinkSentAt"] is not None


async def test_link_counts_as_sent_only_after_delivery(owner, booking, dispatch_outbox):
    assert (await post_link(owner, booking, channel="email")).json()["waiverLinkSentAt"] is None
    await dispatch_outbox()
    assert (await owner.get_booking(booking))["waiverLinkSentAt"] is not None


@pytest.mark.parametrize(
    ("channel", "code"), [("email", "invalid_email"), ("sms", "invalid_phone")]
)
async def test_invalid_recipient_is_refused(owner, booking, channel, code):
    response = await post_link(owner, booking, channel=channel, recipient="12345")
    assert read_error(response) == (422, code)


async def test_sms_is_refused_without_a_sender(owner, booking, adapters):
    adapters.sms_sender = None
    assert read_error(await post_link(owner, booking, channel="sms")) == (409, "sms_not_connected")


async def test_queued_link_is_not_sent_after_cancellation(owner, booking, sender, dispatch_outbox):
    await post_link(owner, booking, channel="email")
    await owner.post_json(f"/bookings/{booking['id']}/cancel", {})
    await dispatch_outbox()
    assert list_link_messages(sender) == []
    assert (await owner.get_booking(booking))["messages"][0]["status"] == "cancelled"


async def test_queued_link_is_not_sent_to_a_replaced_customer(
    owner, booking, sender, dispatch_outbox
):
    await post_link(owner, booking, channel="email")
    customer = await owner.post_json("/customers", {"name": "Tom", "phone": "(202) 555-0199"})
    edit = build_edit(booking) | {"customerId": customer["id"]}
    read_json(await owner.put(f"/bookings/{booking['id']}", json=edit))
    await dispatch_outbox()
    assert list_link_messages(sender) == []


async def test_cancelled_booking_cannot_be_signed(signer, owner, booking):
    request = await signer.build_request()
    await owner.post_json(f"/bookings/{booking['id']}/cancel", {})
    assert read_error(await signer.client.get(signer.form_url)) == (409, "waiver_closed")
    assert read_error(await signer.post_request(request)) == (409, "waiver_closed")


async def test_link_stops_working_when_the_booking_completes(link, owner, booking):
    await owner.check_out(booking)
    assert (await link.client.get(link.form_url)).status_code == 200
    await owner.check_in(booking)
    assert read_error(await link.client.get(link.form_url)) == (409, "waiver_closed")


async def test_link_expires_a_week_after_the_rental(link, clock):
    clock.advance(days=8)
    assert read_error(await link.client.get(link.form_url)) == (409, "waiver_closed")


async def test_altered_token_is_not_found(anonymous, owner, booking):
    token = await read_link_token(owner, booking)
    altered_token = token[:-1] + ("A" if token[-1] != "A" else "B")
    for candidate in (altered_token, token[:22], token + "=", booking["id"], "é" * 40):
        assert (await anonymous.get(f"/public/waivers/{candidate}")).status_code == 404


async def test_link_reveals_nothing_about_another_rider(link, device):
    await device.sign(signer=build_person("Priya Raman", "1985-11-03"))
    responses = [await link.client.get(link.form_url), await link.post_party()]
    for secret in ("Priya", "1985", ".jpg", ".pdf", "waiver-copy", "4242"):
        assert not any(secret in response.text for response in responses)
