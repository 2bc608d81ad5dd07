import pytest

from tests.support.api import read_error


async def test_cancellation_frees_the_fleet_item(owner, jet_ski, booking):
    await owner.post_json(f"/bookings/{booking['id']}/cancel")
    assert (await owner.post_booking(jet_ski)).status_code == 201


async def test_cancellation_leaves_a_payment_as_credit(owner, booking):
    await owner.record_payment(booking, "20")
    cancelled = await owner.post_json(f"/bookings/{booking['id']}/cancel")
    assert (cancelled["total"], cancelled["balance"]) == ("0.00", "-20.00")


async def test_cancellation_fee_includes_tax(owner, booking):
    cancelled = await owner.post_json(
        f"/bookings/{booking['id']}/cancel", {"cancellationFee": "22"}
    )
    assert (cancelled["tax"], cancelled["total"]) == ("2.00", "22.00")


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", "/cancel"), ("POST", "/no-show"), ("DELETE", "")]
)
async def test_booking_that_went_out_cannot_be_ended(owner, booking, clock, method, suffix):
    clock.set_time("11:30")
    await owner.check_out(booking)
    response = await owner.request(method, f"/bookings/{booking['id']}{suffix}")
    assert read_error(response) == (409, "invalid_booking_status")


async def test_no_show_is_refused_within_sixty_minutes_of_the_start(owner, booking, clock):
    clock.set_time("10:59")
    response = await owner.post(f"/bookings/{booking['id']}/no-show")
    assert read_error(response) == (409, "no_show_too_early")


async def test_no_show_fee_defaults_to_the_amount_paid(owner, booking, clock):
    await owner.record_payment(booking, "20")
    clock.set_time("11:00")
    closed = await owner.post_json(f"/bookings/{booking['id']}/no-show")
    assert (closed["status"], closed["total"], closed["balance"]) == ("no_show", "20.00", "0.00")


async def test_booking_with_a_payment_cannot_be_deleted(owner, booking):
    await owner.record_payment(booking, "20")
    response = await owner.delete(f"/bookings/{booking['id']}")
    assert read_error(response) == (409, "booking_has_payments")


async def test_deleted_booking_is_gone_and_blocks_nothing(owner, jet_ski, booking):
    await owner.delete(f"/bookings/{booking['id']}")
    assert (await owner.get(f"/bookings/{booking['id']}")).status_code == 404
    assert (await owner.post_booking(jet_ski)).status_code == 201


async def test_booking_with_an_invoice_cannot_be_deleted(owner, booking):
    await owner.post_json(f"/bookings/{booking['id']}/invoices")
    response = await owner.delete(f"/bookings/{booking['id']}")
    assert read_error(response) == (409, "booking_has_invoice")
