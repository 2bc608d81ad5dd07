import asyncio

import pytest

from slipway.waivers.default_template import DEFAULT_TEMPLATE_TEXT
from slipway.waivers.templates import MAX_TEMPLATE_LENGTH
from tests.support.api import read_error, read_json
from tests.waivers.signing import build_person, sign_waiver


def put_template(owner, text, **body):
    return owner.put("/waiver-template", json={"text": text, **body})


async def test_new_business_has_the_default_text_as_version_1(owner):
    template = await owner.get_json("/waiver-template")
    assert (template["version"], template["text"]) == (1, DEFAULT_TEMPLATE_TEXT)


async def test_each_edit_raises_the_version(owner):
    for text in ("First.", "Second."):
        await put_template(owner, text)
    versions = await owner.get_json("/waiver-template/versions")
    assert [(version["version"], version["staffName"]) for version in versions] == [
        (3, "Olivia Owner"),
        (2, "Olivia Owner"),
        (1, None),
    ]


async def test_unchanged_text_keeps_the_version(owner):
    await put_template(owner, "One.\nTwo.")
    assert read_json(await put_template(owner, " One.\r\nTwo.\n", baseVersion=1))["version"] == 2


async def test_signed_waiver_keeps_its_version(owner, booking):
    waiver = await sign_waiver(owner, booking)
    await put_template(owner, "New terms.")
    assert (await owner.get_json(f"/waivers/{waiver['id']}"))["templateVersion"] == 1


async def test_one_of_two_simultaneous_edits_is_refused(owner):
    responses = await asyncio.gather(*(put_template(owner, text, baseVersion=1) for text in "AB"))
    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("placeholder", ["{{price}}", "{{}}", "{{rider_name}", "{rider_name}}"])
async def test_unknown_placeholder_is_named(owner, placeholder):
    response = await put_template(owner, f"I, {placeholder} agree.")
    assert read_error(response) == (422, "unknown_placeholder")
    assert response.json()["placeholder"] == placeholder


@pytest.mark.parametrize("text", [" \n", "x" * (MAX_TEMPLATE_LENGTH + 1)], ids=["blank", "long"])
async def test_blank_or_overlong_text_is_refused(owner, text):
    assert (await put_template(owner, text)).status_code == 422


async def test_preview_reads_markup_and_fills_placeholders(owner):
    text = "# Terms\n\nFor {{ Business Name }}.\n- Wear a vest"
    assert await owner.post_json("/waiver-template/preview", {"text": text}) == [
        {"kind": "heading", "text": "Terms"},
        {"kind": "paragraph", "text": "For Harbor Rentals."},
        {"kind": "bullet", "text": "Wear a vest"},
    ]


async def test_agreement_fills_each_placeholder_from_the_booking(owner, device):
    await put_template(owner, "{{booking_number}}, {{craft}}, {{rental_date}}, {{rental_time}}")
    [block] = (await device.post_party()).json()["blocks"]
    assert " ".join(block["text"].split()) == "#1001, Spark 1, July 10, 2027, 10:00 AM – 11:00 AM"


async def test_rider_name_is_never_read_as_markup(owner, device):
    await put_template(owner, "{{rider_name}} agrees.")
    agreement = (await device.post_party(signer=build_person("# {{craft}}"))).json()
    assert agreement["blocks"] == [{"kind": "paragraph", "text": "# {{craft}} agrees."}]
