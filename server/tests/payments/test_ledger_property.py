"""The ledger stays consistent under seeded sequences of every operation on money."""

from decimal import ROUND_HALF_UP, Decimal
from random import Random
from uuid import uuid4

import pytest

from slipway.payments.jobs import settle_pending_payments
from tests.support.api import build_card, build_edit
from tests.support.card_gateway import APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER

TAX_PCT = Decimal("7.25")
STEP_COUNT = 40


def choose_request(random, booking):
    url = f"/bookings/{booking['id']}"
    amount = str(Decimal(random.randint(1, 6000)) / 100)
    payment = random.choice(booking["payments"] or [{"id": uuid4(), "amount": amount}])
    adjustment = random.choice(booking["adjustments"] or [{"id": uuid4()}])
    card = build_card(random.choice([APPROVED_CARD_NUMBER] * 2 + [DECLINED_CARD_NUMBER]))
    kind = random.choice(["fuel", "discount"])
    requests = [
        ("POST", f"{url}/payments", {"amount": amount, "method": "cash"}),
        ("POST", f"{url}/card-charges", {"amount": amount, "card": card}),
        ("POST", f"/payments/{payment['id']}/refunds", {"amount": amount}),
        ("POST", f"/payments/{payment['id']}/refunds", {"amount": payment["amount"]}),
        ("POST", f"/payments/{payment['id']}/void", {"reason": "Typo"}),
        ("POST", f"{url}/adjustments", {"kind": kind, "amount": amount, "reason": "Reason"}),
        ("DELETE", f"/adjustments/{adjustment['id']}", None),
        ("PUT", url, build_edit(booking, durationMinutes=random.randint(5, 300))),
    ]
    if random.random() < 0.02:
        return "POST", f"{url}/cancel", {"cancellationFee": amount}
    return random.choice(requests)


def sum_field(rows, name="amount"):
    return sum(Decimal(row[name]) for row in rows)


def assert_consistent(booking):
    subtotal, tax, total = (Decimal(booking[name]) for name in ("subtotal", "tax", "total"))
    payments = [row for row in booking["payments"] if row["status"] in ("succeeded", "refunded")]
    refunds = [row for row in booking["refunds"] if row["status"] == "succeeded"]
    assert Decimal(booking["paidAmount"]) == sum_field(payments) - sum_field(refunds)
    assert Decimal(booking["balance"]) == total - Decimal(booking["paidAmount"])
    assert total == subtotal + tax and subtotal >= 0
    for payment in payments:
        refunded = sum_field(row for row in refunds if row["paymentId"] == payment["id"])
        assert refunded <= Decimal(payment["amount"])
        assert (payment["status"] == "refunded") == (refunded == Decimal(payment["amount"]))
    if booking["status"] != "cancelled":
        assert subtotal == sum_field(booking["lines"], "price") + sum_field(booking["adjustments"])
        assert total == (subtotal * (1 + TAX_PCT / 100)).quantize(Decimal("0.01"), ROUND_HALF_UP)


@pytest.mark.parametrize("seed", range(8))
async def test_ledger_is_consistent_after_every_step(
    owner, jet_ski, card_gateway, clock, runtime, seed
):
    random = Random(seed)
    await owner.update_business(taxPct=str(TAX_PCT))
    booking = await owner.create_booking(jet_ski)
    for _ in range(STEP_COUNT):
        card_gateway.outage = random.choice([None] * 6 + ["request_lost", "response_lost"])
        method, url, body = choose_request(random, booking)
        assert (await owner.request(method, url, json=body)).status_code < 500
        card_gateway.outage = None
        clock.advance(minutes=1)
        await settle_pending_payments(runtime)
        booking = await owner.get_booking(booking)
        assert_consistent(booking)
    charges = [row for row in booking["payments"] if row["cardLabel"] and row["status"] != "failed"]
    assert sum_field(charges) == sum(charge.amount for charge in card_gateway.charges.values())
