from tests.widget.client import build_customer


async def test_released_hold_leaves_no_booking_or_customer(owner, widget, pending_booking):
    await widget.release_booking(pending_booking)
    assert (await owner.get(f"/bookings/{pending_booking['id']}")).status_code == 404
    assert await owner.get_json(f"/bookings/search?search={pending_booking['number']}") == []
    assert await owner.get_json("/customers") == []


async def test_released_hold_keeps_a_customer_stored_earlier(owner, widget, jet_ski, clock):
    await owner.patch("/business", json={"depositPct": "25"})
    customer = await owner.post_json("/customers", build_customer(1))
    clock.advance(minutes=1)
    await widget.release_booking(await widget.create_booking(jet_ski, customer=build_customer(1)))
    assert [row["id"] for row in await owner.get_json("/customers")] == [customer["id"]]


async def test_release_keeps_a_booking_that_staff_cancelled(owner, widget, pending_booking):
    await owner.post_json(f"/bookings/{pending_booking['id']}/cancel", {})
    await widget.release_booking(pending_booking)
    assert (await owner.get_booking(pending_booking))["status"] == "cancelled"
