from tests.support.api import read_error, read_json


async def post_adjustment(client, booking, kind, amount):
    body = {"kind": kind, "amount": amount, "reason": "Reason"}
    return await client.post(f"/bookings/{booking['id']}/adjustments", json=body)


async def test_charge_is_taxed_with_the_subtotal(staff, booking):
    assert read_json(await post_adjustment(staff, booking, "fuel", "10"))["total"] == "66.00"


async def test_charge_can_be_added_after_completion(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_in(await owner.check_out(booking))
    assert (await post_adjustment(owner, booking, "damage", "200")).status_code == 201


async def test_only_an_owner_gives_a_discount(staff, booking):
    response = await post_adjustment(staff, booking, "discount", "10")
    assert read_error(response) == (403, "owner_required")


async def test_discount_cannot_take_the_subtotal_below_zero(owner, booking):
    response = await post_adjustment(owner, booking, "discount", "50.01")
    assert read_error(response) == (422, "subtotal_negative")


async def test_removing_an_adjustment_restores_the_total(owner, booking):
    [adjustment] = read_json(await post_adjustment(owner, booking, "discount", "10"))["adjustments"]
    restored = read_json(await owner.delete(f"/adjustments/{adjustment['id']}"))
    assert (restored["total"], restored["adjustments"]) == ("55.00", [])
