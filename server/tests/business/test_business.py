import asyncio

import pytest

from tests.support.api import BUSINESS, read_error


async def test_creator_becomes_owner(owner):
    assert (await owner.get_json("/auth/session"))["staffMember"]["role"] == "owner"


async def test_concurrent_creates_give_an_account_one_business(anonymous):
    await anonymous.sign_in()
    responses = await asyncio.gather(
        *(anonymous.post("/business", json=BUSINESS) for _ in range(3))
    )
    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    "changes",
    [
        {"timeZone": "Mars/Olympus"},
        {"timeZone": "US/Eastern"},
        {"currency": "ABC"},
        {"country": "XX"},
        {"taxPct": "101"},
        {"bufferMinutes": 61},
        {"name": None},
        {"weeklyHours": [{"opensAt": "18:00", "closesAt": "08:00"}] * 7},
    ],
)
async def test_update_refuses_invalid_setting(owner, changes):
    assert read_error(await owner.patch("/business", json=changes)) == (422, "validation_failed")


async def test_tax_accepts_a_decimal_comma(owner):
    await owner.update_business(taxPct="7,25 %")
    assert owner.business["taxPct"] == "7.25"


async def test_currency_status_changes_with_the_first_booking(owner, jet_ski):
    assert await owner.get_json("/business/currency-status") == {"isFixed": False}
    await owner.create_booking(jet_ski)
    assert await owner.get_json("/business/currency-status") == {"isFixed": True}


async def test_currency_is_fixed_after_the_first_booking(owner, booking):
    response = await owner.patch("/business", json={"currency": "EUR"})
    assert read_error(response) == (409, "currency_fixed")


async def test_unknown_logo_key_is_not_found(owner):
    assert (await owner.patch("/business", json={"logoKey": "missing"})).status_code == 404


async def test_revision_grows_with_a_write(owner):
    before = await owner.get_json("/changes")
    await owner.create_zone()
    assert (await owner.get_json("/changes"))["revision"] > before["revision"]


async def test_revision_ignores_a_quote(owner, jet_ski):
    before = await owner.get_json("/changes")
    lines = [{"fleetItemId": jet_ski["id"], "durationMinutes": 60}]
    await owner.post_json("/bookings/quote", {"lines": lines})
    assert await owner.get_json("/changes") == before
