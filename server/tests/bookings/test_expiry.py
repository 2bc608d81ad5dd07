import pytest

from slipway.bookings.creation import create_booking
from slipway.bookings.expiry import release_all_expired_bookings
from slipway.bookings.requests import BookingInput
from tests.support.api import build_booking, build_card


@pytest.fixture
async def pending_booking(open_context, jet_ski):
    async with open_context() as context:
        request = BookingInput.model_validate(build_booking(jet_ski))
        booking = await create_booking(context, request, "online", awaits_deposit=True)
    return {"id": str(booking.id)}


@pytest.mark.parametrize(("minutes", "expected_status"), [(29, 409), (30, 201)])
async def test_pending_booking_blocks_until_it_expires(
    owner, jet_ski, pending_booking, clock, minutes, expected_status
):
    clock.advance(minutes=minutes)
    assert (await owner.post_booking(jet_ski)).status_code == expected_status


async def test_job_cancels_an_expired_booking(owner, pending_booking, clock, runtime):
    clock.advance(minutes=30)
    await release_all_expired_bookings(runtime)
    booking = await owner.get_booking(pending_booking)
    assert (booking["status"], booking["cancellationReason"]) == ("cancelled", "deposit_expired")


async def test_booking_with_an_unsettled_charge_is_not_released(
    owner, pending_booking, clock, runtime, card_gateway
):
    card_gateway.outage = "response_lost"
    body = {"amount": "10", "card": build_card()}
    await owner.post_json(f"/bookings/{pending_booking['id']}/card-charges", body)
    clock.advance(minutes=31)
    await release_all_expired_bookings(runtime)
    assert (await owner.get_booking(pending_booking))["status"] == "pending"


async def test_payment_at_the_dock_confirms_a_pending_booking(owner, pending_booking):
    assert (await owner.record_payment(pending_booking, "10"))["status"] == "confirmed"
