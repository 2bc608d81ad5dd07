import asyncio

import pytest

from tests.assistant.api_support import post_apply, send_and_apply, send_message
from tests.support.api import read_error

ADD_PADDLEBOARDS = "Add three paddleboards at 25/h"


async def list_fleet(client, *fields):
    items = await client.get_json("/fleet-items")
    return [tuple(item[field] for field in fields) for item in items]


async def list_presets(client):
    [(presets,)] = await list_fleet(client, "presets")
    return {preset["durationMinutes"]: preset["price"] for preset in presets}


async def test_proposal_saves_nothing_until_applied(owner):
    message = await send_message(owner, ADD_PADDLEBOARDS)

    assert (message["proposalStatus"], message["applied"]) == ("pending", False)
    assert await list_fleet(owner) == []
    assert (await post_apply(owner, message)).json()["applied"] is True
    assert await list_fleet(owner, "name", "type", "hourlyPrice") == [
        (f"Paddleboard {number}", "paddleboard", "25.00") for number in (1, 2, 3)
    ]


async def test_simultaneous_applies_write_once(owner):
    message = await send_message(owner, ADD_PADDLEBOARDS)

    responses = await asyncio.gather(*(post_apply(owner, message) for _ in range(6)))

    assert {response.status_code for response in responses} == {200}
    assert len(await list_fleet(owner)) == 3


async def test_only_one_of_two_identical_proposals_applies(owner):
    messages = [await send_message(owner, ADD_PADDLEBOARDS) for _ in range(2)]

    responses = await asyncio.gather(*(post_apply(owner, message) for message in messages))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await list_fleet(owner)) == 3


async def test_new_fleet_items_continue_the_numbering(owner):
    await send_and_apply(owner, ADD_PADDLEBOARDS)
    await send_and_apply(owner, "add another SUP at 25/h")

    assert (await list_fleet(owner, "name"))[-1] == ("Paddleboard 4",)


async def test_discarded_proposal_cannot_be_applied(owner):
    message = await send_message(owner, ADD_PADDLEBOARDS)
    await owner.post_json(f"/assistant/messages/{message['id']}/discard")

    assert read_error(await post_apply(owner, message)) == (409, "proposal_discarded")
    assert await list_fleet(owner) == []


async def test_applied_proposal_cannot_be_discarded(owner):
    message = await send_and_apply(owner, ADD_PADDLEBOARDS)

    response = await owner.post(f"/assistant/messages/{message['id']}/discard")

    assert read_error(response) == (409, "proposal_applied")


async def test_message_without_proposal_cannot_be_applied(owner):
    message = await send_message(owner, "help")

    assert read_error(await post_apply(owner, message)) == (409, "proposal_missing")


async def test_price_proposal_shows_before_and_after(owner, jet_ski):
    message = await send_message(owner, "raise jet ski prices by 7.25%")

    [change] = message["proposal"]["fleetItemChanges"]
    assert (change["before"]["hourlyPrice"], change["after"]["hourlyPrice"]) == ("50.00", "53.63")


async def test_percentage_change_scales_presets(owner):
    await owner.create_fleet_item(presets=[{"durationMinutes": 120, "price": "90"}])

    await send_and_apply(owner, "lower all prices by 10%")

    assert await list_presets(owner) == {120: "81.00"}


async def test_standard_presets_keep_existing_ones(owner):
    await owner.create_fleet_item(presets=[{"durationMinutes": 120, "price": "99"}])

    await send_and_apply(owner, "Suggest price presets")

    assert await list_presets(owner) == {120: "99.00", 240: "160.00", 480: "280.00"}


async def test_proposal_is_outdated_after_the_price_changed(owner, jet_ski):
    message = await send_message(owner, "set Spark 1 to 60/h")
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"hourlyPrice": "70"})

    assert read_error(await post_apply(owner, message)) == (409, "proposal_outdated")
    assert await list_fleet(owner, "hourlyPrice") == [("70.00",)]
    assert (await owner.get_json("/assistant/messages"))[-1]["proposalStatus"] == "outdated"


async def test_proposal_is_outdated_after_the_fleet_item_was_deleted(owner, jet_ski):
    message = await send_message(owner, "set Spark 1 to 60/h")
    await owner.delete(f"/fleet-items/{jet_ski['id']}")

    assert read_error(await post_apply(owner, message)) == (409, "proposal_outdated")


async def test_proposal_is_outdated_after_the_currency_changed(owner):
    message = await send_message(owner, ADD_PADDLEBOARDS)
    await owner.update_business(currency="EUR")

    assert read_error(await post_apply(owner, message)) == (409, "proposal_outdated")


async def test_apply_keeps_an_unrelated_later_change(owner, jet_ski):
    message = await send_message(owner, "set Spark 1 to 60/h")
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"showOnline": False})

    await post_apply(owner, message)

    assert await list_fleet(owner, "hourlyPrice", "showOnline") == [("60.00", False)]


async def test_zone_proposal_creates_the_zone(owner):
    await send_and_apply(owner, "add zone South Beach, $25, zip codes 33139 and 33140")

    [zone] = await owner.get_json("/delivery-zones")
    assert (zone["name"], zone["fee"]) == ("South Beach", "25.00")
    assert zone["postcodes"] == ["33139", "33140"]


async def test_apply_is_all_or_nothing(owner):
    message = await send_message(owner, "add zones Downtown 10 and Harbor 20 zip 33141")
    await owner.create_zone(postcodes=["33141"])

    assert read_error(await post_apply(owner, message)) == (422, "postcode_in_use")
    assert [zone["name"] for zone in await owner.get_json("/delivery-zones")] == ["North Beach"]


@pytest.mark.parametrize(
    ("text", "expected_reply"),
    [
        ("set kayaks to 30/h", "There are no kayaks"),
        ("set Spark 1 to 50/h", "nothing would change"),
        ("lower Spark 1 by 60", "can’t be negative"),
        ("add a kayak at 1.200/h", "more than one way"),
        ("add a boat for 500 people at 90/h", "1 to 100 riders"),
        ("set Spark 1 to 5 for 2 minutes", "from 5 minutes"),
        ("add a jet ski called spark 1 at 90/h", "already a craft called"),
        (f"add a boat called {'x' * 101} at 90/h", "1 to 100 characters"),
        ("add 3 kayaks named Red and Blue at 20/h", "2 names for 3 craft"),
        ("add 30 kayaks at 20/h and 30 SUPs at 20/h", "up to 50"),
        ("add zone north beach for 5", "already a zone called North Beach"),
        ("add zone Harbor for 5, zip 33141", "33141 already belongs to North Beach"),
    ],
)
async def test_invalid_change_is_explained_without_a_proposal(owner, jet_ski, text, expected_reply):
    await owner.create_zone()

    message = await send_message(owner, text)

    assert expected_reply in message["text"]
    assert message["proposal"] is None


async def test_price_must_fit_the_currency(create_owner):
    owner = await create_owner(currency="JPY")

    assert "decimal places" in (await send_message(owner, "add a kayak at 25.50/h"))["text"]
