import asyncio
from decimal import Decimal

import pytest

from slipway.bookings.expiry import release_all_expired_bookings
from slipway.payments.jobs import settle_pending_payments
from tests.support.api import read_error, read_json
from tests.support.card_gateway import DECLINED_CARD_NUMBER, INVALID_CARD_NUMBER
from tests.support.clock import get_iso_time
from tests.widget.client import build_customer


def list_charges(card_gateway):
    return [charge.amount for charge in card_gateway.charges.values()]


async def test_deposit_confirms_the_booking(widget, pending_booking, card_gateway):
    booking = read_json(await widget.post_deposit(pending_booking))
    assert (booking["status"], booking["balance"]) == ("confirmed", "41.25")
    assert list_charges(card_gateway) == [Decimal("13.75")]


async def test_deposit_stays_as_shown_after_settings_change(widget, owner, pending_booking):
    await owner.update_business(depositPct="100")
    assert read_json(await widget.post_deposit(pending_booking))["paidAmount"] == "13.75"


@pytest.mark.parametrize("number", [DECLINED_CARD_NUMBER, INVALID_CARD_NUMBER])
async def test_declined_card_can_be_retried(widget, owner, pending_booking, clock, number):
    response = await widget.post_deposit(pending_booking, number=number)
    assert read_error(response) == (402, "card_declined")
    clock.advance(minutes=29)
    assert read_json(await widget.post_deposit(pending_booking))["status"] == "confirmed"
    payments = (await owner.get_booking(pending_booking))["payments"]
    assert [payment["status"] for payment in payments] == ["failed", "succeeded"]


async def test_simultaneous_and_repeated_deposits_charge_once(
    widget, pending_booking, card_gateway
):
    responses = await asyncio.gather(*(widget.post_deposit(pending_booking) for _ in range(6)))
    assert {response.status_code for response in responses} == {200}
    assert read_json(await widget.post_deposit(pending_booking))["paidAmount"] == "13.75"
    assert len(card_gateway.charges) == 1


async def test_lost_gateway_response_settles_to_one_charge(
    widget, pending_booking, card_gateway, clock, runtime
):
    card_gateway.outage = "response_lost"
    assert read_json(await widget.post_deposit(pending_booking))["isPaymentProcessing"]
    card_gateway.outage = None
    clock.advance(minutes=31)
    assert read_json(await widget.post_deposit(pending_booking))["isPaymentProcessing"]

    await settle_pending_payments(runtime)
    assert (await widget.get_booking(pending_booking))["status"] == "confirmed"
    assert len(card_gateway.charges) == 1


async def test_deposit_after_release_and_resale_charges_nothing(
    widget, jet_ski, pending_booking, card_gateway, clock, runtime
):
    clock.advance(minutes=30)
    await release_all_expired_bookings(runtime)
    await widget.create_booking(jet_ski, customer=build_customer(1))
    assert read_error(await widget.post_deposit(pending_booking)) == (409, "booking_released")
    assert list_charges(card_gateway) == []


async def test_deposit_after_expiry_charges_nothing_before_the_job_runs(
    widget, pending_booking, card_gateway, clock
):
    clock.advance(minutes=30)
    assert (await widget.get_booking(pending_booking))["status"] == "cancelled"
    assert read_error(await widget.post_deposit(pending_booking)) == (409, "booking_released")
    assert list_charges(card_gateway) == []


async def test_pending_booking_holds_its_slot_for_30_minutes(
    widget, jet_ski, pending_booking, clock
):
    clock.advance(minutes=29, seconds=59)
    assert get_iso_time("10:00") not in await widget.list_slots(jet_ski)
    clock.advance(seconds=1)
    assert get_iso_time("10:00") in await widget.list_slots(jet_ski)


async def test_release_frees_the_slot_at_once(widget, jet_ski, pending_booking):
    assert (await widget.release_booking(pending_booking))["status"] == "cancelled"
    assert get_iso_time("10:00") in await widget.list_slots(jet_ski)


async def test_release_leaves_a_paid_booking(widget, pending_booking):
    await widget.post_deposit(pending_booking)
    assert (await widget.release_booking(pending_booking))["status"] == "confirmed"


async def test_release_leaves_a_booking_that_is_being_paid(widget, pending_booking, card_gateway):
    card_gateway.outage = "response_lost"
    await widget.post_deposit(pending_booking)
    booking = await widget.release_booking(pending_booking)
    assert (booking["status"], booking["expiresInSeconds"]) == ("pending", 1800)


async def test_rejected_card_number_is_not_echoed(widget, pending_booking):
    response = await widget.post_deposit(pending_booking, number="4242 4242 4242 424x")
    assert response.status_code == 422
    assert "4242" not in response.text


async def test_booking_discounted_to_nothing_is_confirmed_without_a_charge(
    owner, widget, pending_booking, card_gateway
):
    discount = {"kind": "discount", "amount": "50", "reason": "Prize"}
    await owner.post_json(f"/bookings/{pending_booking['id']}/adjustments", discount)
    assert read_json(await widget.post_deposit(pending_booking))["status"] == "confirmed"
    assert card_gateway.charges == {}
