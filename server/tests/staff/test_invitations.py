import asyncio

import pytest

from slipway.adapters.errors import DeliveryRejectedError
from tests.support.api import read_error, read_json


async def get_listed_member(owner, member):
    return next(row for row in await owner.get_json("/staff") if row["id"] == member["id"])


async def test_invitation_email_names_the_inviter_and_the_business(
    invitation, dispatch_outbox, sender
):
    await dispatch_outbox()

    [message] = sender.messages
    assert (message.channel, message.recipient) == ("email", "ivy@example.com")
    assert "Olivia Owner invited you to join Harbor Rentals" in message.body


async def test_invitation_by_phone_is_texted_to_the_normalized_number(
    post_invitation, dispatch_outbox, sender
):
    await post_invitation(phone="(202) 555-0177")
    await dispatch_outbox()

    [message] = sender.messages
    assert (message.channel, message.recipient) == ("sms", "+12025550177")


async def test_invitation_by_phone_is_refused_without_sms_sender(owner, post_invitation, adapters):
    adapters.sms_sender = None

    assert read_error(await post_invitation(phone="2025550177")) == (422, "sms_unavailable")
    assert len(await owner.get_json("/staff")) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": ""},
        {"email": "ivy@"},
        {"phone": "12345"},
        {"email": "a@example.com", "phone": "2025550177"},
    ],
)
async def test_invitation_needs_exactly_one_valid_address(post_invitation, overrides):
    assert (await post_invitation(**overrides)).status_code == 422


async def test_invitee_has_no_access_until_accepting(owner, invitation, anonymous):
    await anonymous.sign_in(email="ivy@example.com")
    assert (await anonymous.get("/staff")).status_code == 403

    await anonymous.post_json(f"/invitations/{invitation['id']}/accept")

    assert (await get_listed_member(anonymous, invitation))["hasJoined"]


async def test_duplicate_address_is_refused_regardless_of_case(invitation, post_invitation):
    response = await post_invitation(email=" IVY@Example.com ")

    assert read_error(response) == (409, "already_on_staff")


async def test_concurrent_invitations_of_one_address_store_one(post_invitation):
    responses = await asyncio.gather(*(post_invitation() for _ in range(6)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


async def test_replayed_invitation_returns_the_first_result(post_invitation):
    headers = {"Idempotency-Key": "key-1"}
    first_result = read_json(await post_invitation(headers))

    assert read_json(await post_invitation(headers)) == first_result


async def test_resend_replaces_a_message_that_is_still_queued(
    owner, invitation, dispatch_outbox, sender
):
    await owner.post_json(f"/staff/{invitation['id']}/resend")
    await dispatch_outbox()

    assert len(sender.messages) == 1
    assert (await get_listed_member(owner, invitation))["invitationStatus"] == "sent"


async def test_resend_is_limited_to_three_an_hour(owner, invitation):
    responses = [await owner.post(f"/staff/{invitation['id']}/resend") for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 429]


async def test_resend_is_refused_after_acceptance(owner, staff):
    response = await owner.post(f"/staff/{staff.staff_id}/resend")

    assert read_error(response) == (409, "invitation_accepted")


async def test_rejected_delivery_is_listed_as_failed(
    owner, invitation, dispatch_outbox, sender, monkeypatch
):
    async def reject_email(email):
        raise DeliveryRejectedError("550 no such user")

    monkeypatch.setattr(sender, "send_email", reject_email)
    await dispatch_outbox()

    assert (await get_listed_member(owner, invitation))["invitationStatus"] == "failed"


async def test_revoked_invitation_is_not_sent(owner, invitation, dispatch_outbox, sender):
    await owner.delete(f"/staff/{invitation['id']}")
    await dispatch_outbox()

    assert sender.messages == []


async def test_revoked_invitation_cannot_be_accepted(owner, invitation, anonymous):
    await anonymous.sign_in(email="ivy@example.com")
    await owner.delete(f"/staff/{invitation['id']}")

    assert (await anonymous.post(f"/invitations/{invitation['id']}/accept")).status_code == 404
