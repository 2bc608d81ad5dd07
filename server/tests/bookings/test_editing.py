import pytest

from tests.support.api import build_edit, read_error, read_json
from tests.support.clock import get_iso_time


@pytest.fixture
async def cruiser(owner):
    return await owner.create_fleet_item(name="Cruiser", hourlyPrice="80")


async def test_move_does_not_conflict_with_itself(owner, booking):
    moved = read_json(await owner.put_booking(booking, startsAt=get_iso_time("10:15")))
    assert moved["endsAt"] == get_iso_time("11:15")


async def test_extension_into_the_buffer_names_the_next_booking(owner, jet_ski, booking):
    next_booking = await owner.create_booking(jet_ski, start="12:00")
    response = await owner.put_booking(booking, durationMinutes=120)
    assert response.json()["conflicts"][0]["bookingId"] == next_booking["id"]


async def test_extension_is_repriced_in_half_hours(owner, jet_ski, booking):
    await owner.create_booking(jet_ski, start="12:00")
    extended = read_json(await owner.put_booking(booking, durationMinutes=105))
    assert extended["lines"][0]["price"] == "100.00"


async def test_move_keeps_the_stored_prices_and_tax(owner, jet_ski):
    zone = await owner.create_zone()
    delivery = {"kind": "pickup", "address": "Pier 1", "zoneId": zone["id"]}
    booking = await owner.create_booking(jet_ski, delivery=delivery)
    await owner.update_business(taxPct="20")
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"hourlyPrice": "60"})
    await owner.delete(f"/delivery-zones/{zone['id']}")
    moved = read_json(await owner.put_booking(booking, startsAt=get_iso_time("13:00")))
    assert moved["total"] == "77.00"


@pytest.mark.parametrize(("keep_price", "expected_price"), [(True, "50.00"), (False, "80.00")])
async def test_swap_keeps_the_price_on_request(owner, booking, cruiser, keep_price, expected_price):
    response = await owner.put_booking(booking, fleetItemId=cruiser["id"], keepPrice=keep_price)
    assert read_json(response)["lines"][0]["price"] == expected_price


async def test_two_lines_can_exchange_fleet_items(owner, jet_ski, cruiser):
    booking = await owner.create_booking(jet_ski, cruiser)
    body = build_edit(booking, fleetItemId=cruiser["id"])
    body["lines"][1]["fleetItemId"] = jet_ski["id"]
    assert (await owner.put(f"/bookings/{booking['id']}", json=body)).status_code == 200


async def test_unchanged_line_is_not_rechecked(owner, jet_ski, booking):
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"status": "maintenance"})
    assert (await owner.put_booking(booking)).status_code == 200


async def test_outdated_version_is_refused(owner, booking):
    await owner.put_booking(booking, durationMinutes=90)
    assert read_error(await owner.put_booking(booking)) == (409, "version_conflict")


async def test_edit_keeps_adjustments(owner, booking):
    await owner.add_adjustment(booking, "discount", "10")
    assert read_json(await owner.put_booking(booking, durationMinutes=120))["subtotal"] == "90.00"


async def test_line_that_is_out_can_be_extended(owner, booking, clock):
    clock.set_time("10:00")
    response = await owner.put_booking(await owner.check_out(booking), durationMinutes=90)
    assert read_json(response)["endsAt"] == get_iso_time("11:30")


async def test_line_that_is_out_cannot_change_fleet_item(owner, booking, cruiser, clock):
    clock.set_time("10:00")
    response = await owner.put_booking(await owner.check_out(booking), fleetItemId=cruiser["id"])
    assert read_error(response) == (409, "line_out")


@pytest.fixture
async def partly_returned_booking(owner, jet_ski, cruiser, clock):
    """A booking whose first line is returned and whose second never went out."""
    booking = await owner.create_booking(jet_ski, cruiser)
    clock.set_time("10:00")
    await owner.check_out(booking)
    return await owner.check_in(booking)


async def test_returned_line_is_never_altered(owner, partly_returned_booking):
    edited = read_json(await owner.put_booking(partly_returned_booking, durationMinutes=240))
    assert edited["lines"] == partly_returned_booking["lines"]


async def test_dropping_the_last_reserved_line_completes_the_booking(
    owner, partly_returned_booking
):
    body = build_edit(partly_returned_booking)
    body["lines"].pop()
    edited = read_json(await owner.put(f"/bookings/{partly_returned_booking['id']}", json=body))
    assert (edited["status"], edited["total"]) == ("completed", "55.00")


async def test_history_says_who_changed_what(staff, booking):
    await staff.put_booking(booking, durationMinutes=90)
    entry = (await staff.list_history(booking))[0]
    changes = [
        (item["field"], item["before"], item["after"]) for item in entry["details"]["changes"]
    ]
    assert entry["staffName"] == "Sam Staff"
    assert changes == [("duration_minutes", "60", "90"), ("total", "55.00", "82.50")]
