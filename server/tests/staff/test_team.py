import asyncio

import pytest

from slipway.staff.models import StaffMember
from tests.support.api import read_error, read_json


def demote_member(client, staff_id):
    return client.patch(f"/staff/{staff_id}", json={"role": "staff"})


def remove_member(client, staff_id):
    return client.delete(f"/staff/{staff_id}")


def delete_own_account(client, staff_id):
    return client.delete("/account")


async def test_promotion_applies_on_the_next_request(second_owner):
    assert (await second_owner.patch("/business", json={"taxPct": "7"})).status_code == 200


async def test_removal_ends_access_on_the_next_request(owner, staff):
    await remove_member(owner, staff.staff_id)

    assert read_error(await staff.get("/fleet-items")) == (403, "business_required")


async def test_removed_member_can_be_invited_again(owner, staff, post_invitation):
    email = (await staff.get_json("/auth/session"))["account"]["email"]
    await remove_member(owner, staff.staff_id)

    invitation = read_json(await post_invitation(email=email))
    session = await staff.post_json(f"/invitations/{invitation['id']}/accept")

    assert session["business"]["id"] == owner.business["id"]


@pytest.mark.parametrize("change", [demote_member, remove_member, delete_own_account])
async def test_last_owner_stays_despite_an_invited_owner(owner, staff, post_invitation, change):
    read_json(await post_invitation(role="owner"))

    assert read_error(await change(owner, owner.staff_id)) == (409, "last_owner")


@pytest.mark.parametrize("change", [demote_member, remove_member, delete_own_account])
async def test_owner_can_be_demoted_or_removed_when_another_remains(owner, second_owner, change):
    assert (await change(owner, owner.staff_id)).is_success


@pytest.mark.parametrize("change", [demote_member, remove_member, delete_own_account])
@pytest.mark.parametrize("is_mutual", [False, True])
async def test_concurrent_changes_leave_one_owner(
    owner, second_owner, open_context, change, is_mutual
):
    clients = [owner, second_owner]
    targets = clients[::-1] if is_mutual else clients

    responses = await asyncio.gather(
        *(change(client, target.staff_id) for client, target in zip(clients, targets, strict=True))
    )

    async with open_context() as context:
        roles = [member.role for member in await context.list_records(StaffMember)]
    assert roles.count("owner") == 1
    assert max(response.status_code for response in responses) in (403, 409)


async def test_staff_can_change_their_own_name(staff):
    await staff.patch("/profile", json={"name": "  Sam   Rivera "})

    assert (await staff.get_json("/auth/session"))["staffMember"]["name"] == "Sam Rivera"
