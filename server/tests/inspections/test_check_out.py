import asyncio
from uuid import UUID

import pytest

from slipway.bookings.models import Booking
from tests.support.api import read_error, read_json
from tests.support.clock import get_iso_time


@pytest.fixture(autouse=True)
def start_at_ten(clock):
    clock.set_time("10:00")


@pytest.fixture
def set_signed_count(open_context):
    async def set_count(booking, signed_count):
        async with open_context() as context:
            (
                await context.get_record(Booking, UUID(booking["id"]))
            ).signed_waiver_count = signed_count

    return set_count


async def list_history_kinds(client, booking):
    return [entry["kind"] for entry in await client.list_history(booking)]


async def test_check_out_is_blocked_until_every_rider_has_signed(staff, jet_ski, set_signed_count):
    booking = await staff.create_booking(jet_ski, riderCount=2)
    await set_signed_count(booking, 1)
    assert read_error(await staff.post_inspection(booking, "out")) == (409, "waivers_missing")


async def test_check_out_with_waivers_marks_the_booking_out(staff, booking, set_signed_count):
    await set_signed_count(booking, 1)
    assert read_json(await staff.post_inspection(booking, "out"))["status"] == "checked_out"


async def test_lowered_head_count_is_logged(staff, jet_ski, set_signed_count):
    booking = await staff.create_booking(jet_ski, riderCount=2)
    await set_signed_count(booking, 1)
    await staff.post_inspection(booking, "out", riderCount=1)
    assert await list_history_kinds(staff, booking) == ["checked_out", "edited", "created"]


async def test_owner_override_is_logged(owner, booking):
    await owner.check_out(booking)
    assert "waiver_overridden" in await list_history_kinds(owner, booking)


async def test_staff_cannot_override_waivers(staff, booking):
    response = await staff.post_inspection(booking, "out", overrideReason="In a hurry")
    assert read_error(response) == (403, "owner_required")


async def test_fleet_item_that_is_still_out_names_its_booking(owner, jet_ski, booking, clock):
    next_booking = await owner.create_booking(jet_ski, start="11:15")
    await owner.check_out(booking)
    clock.set_time("11:20")
    error = read_json(await owner.post_inspection(next_booking, "out", overrideReason="Paper"), 409)
    assert error["conflicts"][0]["bookingId"] == booking["id"]


async def test_fleet_item_in_maintenance_cannot_go_out(owner, jet_ski, booking):
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"status": "maintenance"})
    error = read_json(await owner.post_inspection(booking, "out", overrideReason="Paper"), 409)
    assert error["conflicts"][0]["reason"] == "maintenance"


async def test_line_goes_out_once(owner, booking):
    requests = (owner.post_inspection(booking, "out", overrideReason="Paper") for _ in range(3))
    assert sorted(item.status_code for item in await asyncio.gather(*requests)) == [201, 409, 409]


@pytest.mark.parametrize(("timing", "end"), [("start_now", "11:30"), ("keep_return_time", "11:00")])
async def test_late_start_moves_or_keeps_the_return_time(owner, booking, clock, timing, end):
    clock.set_time("10:30")
    assert (await owner.check_out(booking, timing=timing))["endsAt"] == get_iso_time(end)


async def test_starting_now_is_rechecked(owner, jet_ski, booking, clock):
    await owner.create_booking(jet_ski, start="11:15")
    clock.set_time("10:30")
    response = await owner.post_inspection(
        booking, "out", overrideReason="Paper", timing="start_now"
    )
    assert read_error(response) == (409, "booking_conflict")


async def test_early_start_cannot_take_another_reservation(owner, jet_ski, booking):
    later = await owner.create_booking(jet_ski, start="14:00")
    response = await owner.post_inspection(later, "out", overrideReason="Paper")
    assert read_error(response) == (409, "booking_conflict")


@pytest.mark.parametrize(
    ("findings", "expected_error"),
    [
        ({"vestCount": 5}, (422, "too_many_vests")),
        ({"fuelPct": 110}, (422, "validation_failed")),
        ({"fuelPct": None}, (422, "fuel_required")),
        ({"photoKeys": ["unknown"]}, (404, "not_found")),
    ],
)
async def test_invalid_findings_are_refused(owner, booking, findings, expected_error):
    response = await owner.post_inspection(booking, "out", overrideReason="Paper", **findings)
    assert read_error(response) == expected_error


async def test_kayak_needs_no_fuel_level(owner):
    booking = await owner.create_booking(await owner.create_fleet_item(type="kayak"))
    assert (await owner.check_out(booking, fuelPct=None))["status"] == "checked_out"
