import pytest

from tests.support.api import build_edit, read_error, read_json
from tests.support.clock import get_iso_time


@pytest.fixture
async def out_booking(owner, booking, clock):
    """Out since 10:00 with a full tank and two vests; the clock reads 11:00."""
    clock.set_time("10:00")
    out_booking = await owner.check_out(booking)
    clock.set_time("11:00")
    return out_booking


def get_check_in(booking):
    return next(item for item in booking["inspections"] if item["phase"] == "in")


async def post_swap(client, booking, fleet_item):
    body = {"fleetItemId": fleet_item["id"], "fuelPct": 100, "vestCount": 2}
    return await client.post(f"/booking-lines/{booking['lines'][0]['id']}/swaps", json=body)


@pytest.mark.parametrize(
    ("findings", "expected_flag"),
    [({}, False), ({"vestCount": 1, "fuelPct": 50}, True), ({"hasDamage": True}, True)],
)
async def test_missing_vest_or_damage_flags_the_booking(
    owner, out_booking, findings, expected_flag
):
    booking = await owner.check_in(out_booking, **findings)
    assert (booking["status"], booking["reviewFlag"]) == ("completed", expected_flag)


async def test_booking_completes_with_its_last_line(owner, jet_ski, clock):
    booking = await owner.create_booking(jet_ski, await owner.create_fleet_item(name="Spark 2"))
    clock.set_time("10:00")
    await owner.check_out(booking, 0)
    await owner.check_out(booking, 1)
    statuses = [(await owner.check_in(booking, index))["status"] for index in (0, 1)]
    assert statuses == ["checked_out", "completed"]


async def test_reserved_line_cannot_be_checked_in(owner, booking):
    assert read_error(await owner.post_inspection(booking, "in")) == (409, "invalid_line_state")


async def test_offline_check_in_keeps_its_own_time(owner, out_booking, clock):
    clock.set_time("13:00")
    booking = await owner.check_in(out_booking, occurredAt=get_iso_time("11:40"))
    assert booking["lines"][0]["returnedAt"] == get_iso_time("11:40")
    assert get_check_in(booking)["lateMinutes"] == 40


async def test_return_within_the_grace_period_suggests_no_charge(owner, out_booking, clock):
    clock.set_time("11:10")
    assert get_check_in(await owner.check_in(out_booking))["suggestedCharges"] == []


@pytest.fixture
async def check_in_with_charges(owner, out_booking, clock):
    await owner.update_business(lateHourlyFee="40", fuelQuarterFee="15", lostVestFee="35")
    clock.set_time("11:40")
    return get_check_in(await owner.check_in(out_booking, fuelPct=50, vestCount=1))


async def test_charges_are_suggested_from_the_rates(check_in_with_charges):
    amounts = {item["kind"]: item["amount"] for item in check_in_with_charges["suggestedCharges"]}
    assert amounts == {"late": "40.00", "fuel": "30.00", "lost_item": "35.00"}


async def test_chosen_charges_are_added_once(owner, check_in_with_charges):
    for _ in range(2):
        url = f"/inspections/{check_in_with_charges['id']}/charges"
        booking = await owner.post_json(url, {"kinds": ["fuel"]})
    assert (booking["subtotal"], get_check_in(booking)["suggestedCharges"]) == ("80.00", [])


async def test_resolved_booking_leaves_the_flagged_list(owner, out_booking):
    await owner.check_in(out_booking, hasDamage=True)
    assert len(await owner.get_json("/flagged-bookings")) == 1
    await owner.post_json(f"/bookings/{out_booking['id']}/resolve-review", {})
    assert await owner.get_json("/flagged-bookings") == []


@pytest.fixture
async def swapped_booking(owner, out_booking, clock):
    clock.set_time("10:30")
    replacement = await owner.create_fleet_item(name="Spark 2")
    return read_json(await post_swap(owner, out_booking, replacement))


async def test_swap_adds_a_free_line_for_the_remaining_time(swapped_booking):
    lines = [
        (line["state"], line["durationMinutes"], line["price"]) for line in swapped_booking["lines"]
    ]
    assert lines == [("returned", 60, "50.00"), ("reserved", 30, "0.00")]


async def test_extending_a_swapped_line_charges_only_the_extra_time(owner, swapped_booking):
    body = build_edit(swapped_booking)
    body["lines"][1]["durationMinutes"] = 90
    extended = read_json(await owner.put(f"/bookings/{swapped_booking['id']}", json=body))
    assert extended["subtotal"] == "100.00"


async def test_swap_to_a_busy_fleet_item_leaves_the_line_out(owner, out_booking, clock):
    clock.set_time("10:30")
    replacement = await owner.create_fleet_item(name="Spark 2")
    await owner.create_booking(replacement, start="11:00")
    assert (await post_swap(owner, out_booking, replacement)).status_code == 409
    assert (await owner.get_booking(out_booking))["lines"][0]["state"] == "out"
