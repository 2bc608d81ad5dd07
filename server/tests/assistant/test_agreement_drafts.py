from slipway.waivers.templates import read_current_template
from tests.assistant.api_support import post_apply, send_and_apply, send_message
from tests.support.api import read_error

DRAFT_AGREEMENT = "Draft a rental agreement"


async def read_template(open_context):
    async with open_context() as context:
        return await read_current_template(context)


async def test_draft_covers_only_the_fleets_types_and_asks_for_review(owner, jet_ski):
    message = await send_message(owner, DRAFT_AGREEMENT)

    text = message["proposal"]["agreement"]["afterText"]
    assert "# Jet skis" in text
    assert "# Kayaks" not in text
    assert "reviewed locally" in message["text"]


async def test_draft_for_an_empty_fleet_covers_every_type(owner):
    text = (await send_message(owner, DRAFT_AGREEMENT))["proposal"]["agreement"]["afterText"]

    assert all(f"# {heading}" in text for heading in ("Jet skis", "Boats", "Paddleboards"))


async def test_template_version_rises_only_on_apply(owner, jet_ski, open_context):
    message = await send_message(owner, DRAFT_AGREEMENT)
    assert (await read_template(open_context)).version == 1

    await post_apply(owner, message)

    template = await read_template(open_context)
    assert (template.version, template.text) == (2, message["proposal"]["agreement"]["afterText"])


async def test_draft_is_outdated_after_the_template_changed(owner, jet_ski):
    message = await send_message(owner, DRAFT_AGREEMENT)
    await send_and_apply(owner, DRAFT_AGREEMENT)

    assert read_error(await post_apply(owner, message)) == (409, "proposal_outdated")


async def test_identical_draft_is_not_proposed(owner, jet_ski):
    await send_and_apply(owner, DRAFT_AGREEMENT)

    assert (await send_message(owner, DRAFT_AGREEMENT))["proposal"] is None
