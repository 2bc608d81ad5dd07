import asyncio
from decimal import Decimal

import pytest

from slipway.payments.jobs import settle_pending_payments
from tests.support.api import build_card, read_error, read_json


async def post_refund(client, booking, amount):
    url = f"/payments/{booking['payments'][0]['id']}/refunds"
    return await client.post(url, json={"amount": amount})


@pytest.fixture
async def cash_paid_booking(owner, booking):
    return await owner.record_payment(booking, "55")


@pytest.fixture
async def card_paid_booking(owner, booking):
    body = {"amount": "55", "card": build_card()}
    return (await owner.post_json(f"/bookings/{booking['id']}/card-charges", body))["booking"]


async def test_partial_refund_reduces_the_paid_amount(owner, cash_paid_booking):
    booking = read_json(await post_refund(owner, cash_paid_booking, "20"))["booking"]
    assert (booking["paidAmount"], booking["payments"][0]["status"]) == ("35.00", "succeeded")


async def test_refunds_that_add_up_mark_the_payment_refunded(owner, cash_paid_booking):
    await post_refund(owner, cash_paid_booking, "20")
    booking = read_json(await post_refund(owner, cash_paid_booking, "35"))["booking"]
    assert (booking["paidAmount"], booking["payments"][0]["status"]) == ("0.00", "refunded")


async def test_concurrent_refunds_never_exceed_the_payment(owner, cash_paid_booking):
    responses = await asyncio.gather(
        *(post_refund(owner, cash_paid_booking, "20") for _ in range(5))
    )
    assert sorted(response.status_code for response in responses) == [201, 201, 422, 422, 422]


async def test_card_charge_is_refunded_through_the_gateway(owner, card_paid_booking, card_gateway):
    await post_refund(owner, card_paid_booking, "20")
    assert [refund.amount for refund in card_gateway.refunds.values()] == [Decimal(20)]


async def test_pending_refund_counts_against_the_remainder(owner, card_paid_booking, card_gateway):
    card_gateway.outage = "response_lost"
    await post_refund(owner, card_paid_booking, "40")
    assert read_error(await post_refund(owner, card_paid_booking, "40")) == (
        422,
        "refund_too_large",
    )


async def test_job_settles_a_pending_refund_once(
    owner, card_paid_booking, card_gateway, clock, runtime
):
    card_gateway.outage = "response_lost"
    await post_refund(owner, card_paid_booking, "40")
    card_gateway.outage = None
    clock.advance(minutes=1)
    await asyncio.gather(settle_pending_payments(runtime), settle_pending_payments(runtime))
    assert len(card_gateway.refunds) == 1
    assert (await owner.get_booking(card_paid_booking))["paidAmount"] == "15.00"


async def test_card_charge_cannot_be_voided(owner, card_paid_booking):
    url = f"/payments/{card_paid_booking['payments'][0]['id']}/void"
    response = await owner.post(url, json={"reason": "Typo"})
    assert read_error(response) == (409, "payment_not_voidable")
