from uuid import UUID

from slipway.staff.models import StaffMember
from tests.support.api import read_error

CLOSE_BUSINESS = {"closeBusiness": True}


async def test_deletion_ends_the_session(staff):
    assert (await staff.delete("/account")).status_code == 204
    assert (await staff.get("/auth/session")).status_code == 401


async def test_deletion_erases_the_address_and_keeps_the_name(staff, open_context):
    await staff.delete("/account")

    async with open_context() as context:
        member = await context.session.get_one(StaffMember, UUID(staff.staff_id))
    assert (member.name, member.email) == ("Sam Staff", None)
    assert member.deleted_at is not None


async def test_address_of_a_deleted_account_starts_a_new_account(staff):
    account = (await staff.get_json("/auth/session"))["account"]
    await staff.delete("/account")

    await staff.sign_in(email=account["email"])

    session = await staff.get_json("/auth/session")
    assert session["account"]["id"] != account["id"]
    assert session["business"] is None


async def test_account_without_business_can_be_deleted(anonymous):
    await anonymous.sign_in()

    assert (await anonymous.delete("/account")).status_code == 204
    assert (await anonymous.get("/auth/session")).status_code == 401


async def test_only_member_must_confirm_closing_the_business(owner):
    assert read_error(await owner.delete("/account")) == (409, "only_member")


async def test_business_with_an_upcoming_booking_cannot_be_closed(owner, booking):
    response = await owner.delete("/account", params=CLOSE_BUSINESS)

    assert read_error(response) == (409, "business_has_bookings")


async def test_closing_revokes_invitations_and_the_widget_key(owner, invitation, open_context):
    assert (await owner.delete("/account", params=CLOSE_BUSINESS)).status_code == 204

    async with open_context() as context:
        assert await context.list_records(StaffMember) == []
        assert context.business.widget_key != owner.business["widgetKey"]
