import asyncio
from hashlib import sha256

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from slipway.notifications.models import NotificationEvent
from slipway.waivers.models import Waiver
from tests.media.images import upload_image
from tests.support.api import build_card, read_error, read_json
from tests.support.card_gateway import APPROVED_CARD_NUMBER, INVALID_CARD_NUMBER
from tests.waivers.signing import build_person, sign_waiver


async def count_signed(owner, booking):
    return (await owner.get_booking(booking))["signedWaiverCount"]


async def test_signing_counts_the_rider_and_saves_the_card(signer, owner, booking):
    confirmation = await signer.sign()
    assert confirmation["riderNames"] == ["Elena Sousa"]
    assert confirmation["form"]["signedWaiverCount"] == 1
    [waiver] = (await owner.get_booking(booking))["waivers"]
    assert (waiver["status"], waiver["cardLabel"]) == ("signed", "Visa •••• 4242")


async def test_signed_waiver_allows_check_out(signer, owner, booking):
    assert read_error(await owner.post_inspection(booking, "out")) == (409, "waivers_missing")
    await signer.sign()
    assert (await owner.post_inspection(booking, "out")).status_code == 201


async def test_waiver_keeps_the_exact_text_and_audit_details(device, owner, clock, open_context):
    await owner.put("/waiver-template", json={"text": "{{rider_name}} rents {{craft}}."})
    await device.sign()
    async with open_context() as context:
        [waiver] = await context.list_records(Waiver)
    assert waiver.agreement_text == "Elena Sousa rents Spark 1."
    assert waiver.agreement_sha256 == sha256(b"Elena Sousa rents Spark 1.").hexdigest()
    assert (waiver.template_version, waiver.signed_at) == (2, clock.get_time())
    assert (waiver.ip_address, str(waiver.staff_id)) == ("127.0.0.1", owner.staff_id)


async def test_waiver_signed_by_link_names_no_staff_member(link, owner, booking):
    await link.sign()
    [waiver] = (await owner.get_booking(booking))["waivers"]
    assert (await owner.get_json(f"/waivers/{waiver['id']}"))["staffName"] is None


async def test_signing_is_logged_and_published(link, owner, booking, open_context):
    await link.sign()
    entry = (await owner.list_history(booking))[0]
    assert (entry["kind"], entry["details"]["subjectName"]) == ("waiver_signed", "Elena Sousa")
    async with open_context() as context:
        events = await context.list_records(NotificationEvent)
    assert "waiver_signed" in [event.kind for event in events]


@pytest.mark.parametrize(
    "signature", [[], [[]], [[{"x": 5, "y": 5}]], [[{"x": 5, "y": 5}, {"x": 7, "y": 6}]]]
)
async def test_empty_signature_pad_is_refused(signer, signature):
    response = await signer.post_request(await signer.build_request() | {"signature": signature})
    assert response.status_code == 422
    assert response.json()["fields"][0]["type"] == "empty_signature"


async def test_vertical_stroke_is_a_signature(signer):
    signature = [[{"x": 50, "y": 10}, {"x": 50, "y": 120}]]
    response = await signer.post_request(await signer.build_request() | {"signature": signature})
    assert response.status_code == 201


async def test_signing_without_acceptance_is_refused(signer):
    response = await signer.post_request(await signer.build_request() | {"hasAccepted": False})
    assert response.status_code == 422


async def test_id_photo_of_another_business_is_not_found(signer, other_owner):
    request = await signer.build_request() | {"idPhotoKey": await upload_image(other_owner)}
    assert (await signer.post_request(request)).status_code == 404


async def test_older_agreement_is_refused_with_the_new_text(signer, owner, booking):
    request = await signer.build_request()
    await owner.put("/waiver-template", json={"text": "New terms."})
    response = await signer.post_request(request)
    assert read_error(response) == (409, "agreement_changed")
    agreement = response.json()["agreement"]
    assert agreement["blocks"] == [{"kind": "paragraph", "text": "New terms."}]
    assert await count_signed(owner, booking) == 0
    retry = await signer.post_request(request | {"agreementSha256": agreement["sha256"]})
    assert retry.status_code == 201


async def test_first_signer_must_save_a_card(signer):
    assert (await signer.client.get_json(signer.form_url))["cardRequirement"] == "required"
    response = await signer.post_request(await signer.build_request() | {"card": None})
    assert read_error(response) == (422, "card_required")


async def test_later_signer_may_skip_the_card(signer):
    assert (await signer.sign())["form"]["cardRequirement"] == "optional"
    request = await signer.build_request(signer=build_person("Tom Okafor"))
    assert (await signer.post_request(request | {"card": None})).status_code == 201


async def test_card_step_is_absent_without_a_gateway(signer, adapters):
    adapters.card_gateway = None
    response = await signer.post_request(await signer.build_request() | {"card": None})
    assert read_json(response, 201)["form"]["cardRequirement"] == "unavailable"


async def test_declined_card_stores_no_waiver(signer, owner, booking):
    request = await signer.build_request() | {"card": build_card(INVALID_CARD_NUMBER)}
    assert read_error(await signer.post_request(request)) == (422, "card_declined")
    assert await count_signed(owner, booking) == 0


async def test_link_limits_card_attempts(link):
    request = await link.build_request() | {"card": build_card(INVALID_CARD_NUMBER)}
    statuses = [(await link.post_request(request)).status_code for _ in range(16)]
    assert statuses == [422] * 15 + [429]


async def test_card_number_reaches_no_table(link, runtime):
    await link.post_request(await link.build_request(), headers={"Idempotency-Key": "key-1"})
    async with runtime.engine.connect() as connection:
        for name in SQLModel.metadata.tables:
            rows = await connection.scalars(text(f'SELECT t::text FROM "{name}" t'))
            assert APPROVED_CARD_NUMBER not in "".join(rows)


async def test_retried_signing_stores_one_waiver(signer, owner, booking):
    request, headers = await signer.build_request(), {"Idempotency-Key": "key-1"}
    first, second = await asyncio.gather(
        *(signer.post_request(request, headers=headers) for _ in range(2))
    )
    assert read_json(first, 201) == read_json(second, 201)
    assert len((await owner.get_booking(booking))["waivers"]) == 1


async def test_simultaneous_signers_are_each_counted_once(link, owner, booking):
    names = ["Ana", "Ben", "Cy", "Ana", "Ben"]
    await asyncio.gather(*(link.sign(signer=build_person(name)) for name in names))
    assert await count_signed(owner, booking) == 3


async def test_voided_waiver_no_longer_counts_or_holds_a_card(device, owner, booking):
    waiver = await sign_waiver(owner, booking)
    updated = await owner.post_json(f"/waivers/{waiver['id']}/void", {"reason": "Wrong ID"})
    assert (updated["signedWaiverCount"], updated["waivers"][0]["status"]) == (0, "void")
    assert (await owner.get_json(device.form_url))["cardRequirement"] == "required"


async def test_voiding_twice_is_logged_once(owner, booking):
    waiver = await sign_waiver(owner, booking)
    for reason in ("Wrong ID", "Second tap"):
        await owner.post_json(f"/waivers/{waiver['id']}/void", {"reason": reason})
    history = await owner.list_history(booking)
    reasons = [entry["details"]["reason"] for entry in history if entry["kind"] == "waiver_voided"]
    assert reasons == ["Wrong ID"]
