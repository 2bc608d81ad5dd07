from uuid import UUID

import pytest

from slipway.staff.models import StaffMember
from tests.support.api import read_json


class UnreachablePushSender:
    async def send_notification(self, staff_id, title, body, data):
        raise ConnectionError("push service is unreachable")


async def save_preferences(client, **overrides):
    body = {"pushOptIn": True, "mutedKinds": [], **overrides}
    return read_json(await client.put("/notification-preferences", json=body))


async def test_push_reaches_everyone_but_the_actor(owner, staff, booking, list_pushes):
    [push] = await list_pushes()
    assert (push.recipient, push.subject) == (staff.staff_id, "New booking")
    assert push.data["bookingId"] == booking["id"]


@pytest.mark.parametrize("preferences", [{"pushOptIn": False}, {"mutedKinds": ["booking_created"]}])
async def test_muted_event_is_listed_but_not_pushed(
    owner, staff, jet_ski, list_pushes, preferences
):
    await save_preferences(staff, **preferences)
    await owner.create_booking(jet_ski)
    assert await list_pushes() == []
    assert [item["isMuted"] for item in await staff.get_json("/notifications")] == [True]


async def test_preferences_are_stored_per_person(owner, staff):
    await save_preferences(staff, mutedKinds=["no_show_due"])
    await save_preferences(staff, pushOptIn=False, mutedKinds=["waiver_signed"] * 2)
    expected = {"pushOptIn": False, "mutedKinds": ["waiver_signed"]}
    assert await staff.get_json("/notification-preferences") == expected
    assert await owner.get_json("/notification-preferences") == {
        "pushOptIn": True,
        "mutedKinds": [],
    }


async def test_event_is_listed_without_a_push_sender(owner, staff, jet_ski, adapters):
    adapters.push_sender = None
    await owner.create_booking(jet_ski)
    assert len(await staff.get_json("/notifications")) == 1


async def test_failed_push_is_retried_and_the_event_stays_listed(
    staff, booking, adapters, sender, clock, list_pushes
):
    adapters.push_sender = UnreachablePushSender()
    assert await list_pushes() == []
    assert len(await staff.get_json("/notifications")) == 1
    adapters.push_sender = sender
    clock.advance(minutes=1)
    assert len(await list_pushes()) == 1


async def test_queued_push_is_dropped_after_a_long_outage(staff, booking, clock, list_pushes):
    clock.advance(hours=13)
    assert await list_pushes() == []


async def test_queued_push_is_dropped_for_a_removed_member(
    staff, booking, open_context, list_pushes
):
    async with open_context() as context:
        member = await context.get_record(StaffMember, UUID(staff.staff_id))
        member.deleted_at = context.now
    assert await list_pushes() == []


async def test_open_invitation_gets_no_push(owner, jet_ski, open_context, list_pushes):
    async with open_context() as context:
        context.add_record(StaffMember, name="Invited", email="invited@example.com", role="staff")
    await owner.create_booking(jet_ski)
    assert await list_pushes() == []
