import asyncio

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from slipway.payments.jobs import settle_pending_payments
from tests.support.api import build_card, read_error, read_json
from tests.support.card_gateway import (
    APPROVED_CARD_NUMBER,
    INSUFFICIENT_FUNDS_CARD_NUMBER,
    INVALID_CARD_NUMBER,
)
from tests.waivers.signing import sign_waiver


@pytest.fixture
def post_charge(owner, booking):
    async def send_request(number=APPROVED_CARD_NUMBER, key="key-1"):
        body = {"amount": "55", "card": build_card(number)}
        url = f"/bookings/{booking['id']}/card-charges"
        return await owner.post(url, json=body, headers={"Idempotency-Key": key})

    return send_request


async def test_approved_charge_pays_the_booking(post_charge):
    result = read_json(await post_charge("4242 4242-4242 4242"))
    assert (result["status"], result["booking"]["balance"]) == ("succeeded", "0.00")


@pytest.mark.parametrize(
    ("number", "expected_reason"),
    [(INSUFFICIENT_FUNDS_CARD_NUMBER, "insufficient_funds"), (INVALID_CARD_NUMBER, "invalid_card")],
)
async def test_decline_records_a_failed_payment(post_charge, number, expected_reason):
    booking = read_json(await post_charge(number))["booking"]
    [payment] = booking["payments"]
    assert (payment["status"], payment["declineReason"]) == ("failed", expected_reason)
    assert booking["balance"] == "55.00"


async def test_concurrent_retries_charge_once(owner, booking, post_charge, card_gateway):
    await asyncio.gather(*(post_charge() for _ in range(5)))
    assert len(card_gateway.charges) == 1
    assert (await owner.get_booking(booking))["paidAmount"] == "55.00"


async def test_retry_after_a_lost_gateway_response_charges_once(post_charge, card_gateway):
    card_gateway.outage = "response_lost"
    assert read_json(await post_charge())["status"] == "pending"
    card_gateway.outage = None
    assert read_json(await post_charge())["status"] == "succeeded"
    assert len(card_gateway.charges) == 1


@pytest.mark.parametrize("outage", ["request_lost", "response_lost"])
async def test_two_jobs_settle_a_pending_charge_once(
    owner, booking, post_charge, card_gateway, clock, runtime, outage
):
    card_gateway.outage = outage
    await post_charge()
    card_gateway.outage = None
    clock.advance(minutes=1)
    await asyncio.gather(settle_pending_payments(runtime), settle_pending_payments(runtime))
    assert len(card_gateway.charges) == 1
    assert (await owner.get_booking(booking))["paidAmount"] == "55.00"


async def test_charge_survives_a_crash_after_the_gateway_call(
    owner, booking, post_charge, card_gateway, clock, runtime
):
    charge_card, has_charged = card_gateway.charge_card, asyncio.Event()

    async def charge_and_hang(*arguments, **options):
        await charge_card(*arguments, **options)
        has_charged.set()
        await asyncio.Event().wait()

    card_gateway.charge_card = charge_and_hang
    request = asyncio.create_task(post_charge())
    await has_charged.wait()
    request.cancel()
    await asyncio.wait([request])
    card_gateway.charge_card = charge_card
    clock.advance(minutes=1)
    await settle_pending_payments(runtime)
    assert len(card_gateway.charges) == 1
    assert (await owner.get_booking(booking))["paidAmount"] == "55.00"


async def test_second_charge_is_refused_while_one_is_pending(post_charge, card_gateway):
    card_gateway.outage = "response_lost"
    await post_charge()
    assert read_error(await post_charge(key="key-2")) == (409, "charge_pending")


async def test_charge_is_refused_without_a_gateway(post_charge, adapters):
    adapters.card_gateway = None
    assert read_error(await post_charge()) == (409, "card_gateway_not_connected")


async def test_card_number_reaches_no_table(post_charge, runtime):
    await post_charge()
    async with runtime.engine.connect() as connection:
        rows = [
            row
            for name in SQLModel.metadata.tables
            for row in await connection.scalars(text(f'SELECT t::text FROM "{name}" t'))
        ]
    assert APPROVED_CARD_NUMBER not in "".join(rows)


async def test_validation_error_does_not_echo_the_card_number(post_charge):
    response = await post_charge(f"{APPROVED_CARD_NUMBER}x")
    assert response.status_code == 422
    assert APPROVED_CARD_NUMBER not in response.text


@pytest.fixture
async def card_on_file_request(owner, booking):
    await sign_waiver(owner, booking, card=build_card())
    [waiver] = (await owner.get_booking(booking))["waivers"]
    return {
        "url": f"/bookings/{booking['id']}/card-charges",
        "json": {"amount": "30", "waiverId": waiver["id"]},
    }


async def test_owner_charges_the_card_on_file(owner, card_on_file_request):
    assert read_json(await owner.post(**card_on_file_request))["booking"]["paidAmount"] == "30.00"


async def test_staff_cannot_charge_the_card_on_file(staff, card_on_file_request):
    assert read_error(await staff.post(**card_on_file_request)) == (403, "owner_required")
