from datetime import timedelta

from tests.support.api import build_booking, build_edit
from tests.support.clock import TEST_DATE, get_iso_time


async def find_alternatives(client, *fleet_items, **options):
    return await client.post_json("/bookings/alternatives", build_booking(*fleet_items, **options))


def list_replacements(alternatives):
    return [(item["lineIndex"], item["fleetItemName"]) for item in alternatives["replacements"]]


async def test_start_times_are_nearest_on_each_side(owner, jet_ski, booking):
    alternatives = await find_alternatives(owner, jet_ski, start="10:30")

    assert alternatives["startTimes"] == [get_iso_time("11:15"), get_iso_time("08:45")]


async def test_suggested_start_times_can_be_booked(owner, jet_ski, booking):
    alternatives = await find_alternatives(owner, jet_ski, start="10:30")

    responses = [
        await owner.post_booking(jet_ski, startsAt=starts_at)
        for starts_at in alternatives["startTimes"]
    ]

    assert [response.status_code for response in responses] == [201, 201]


async def test_start_times_exclude_past(owner, jet_ski, booking, clock):
    clock.set_time("09:00")

    alternatives = await find_alternatives(owner, jet_ski, start="09:30")

    assert alternatives["startTimes"] == [get_iso_time("11:15")]


async def test_start_times_stay_within_opening_hours(owner, jet_ski, clock):
    await owner.create_booking(jet_ski, start="08:00", minutes=600)
    clock.set_time("05:00")

    alternatives = await find_alternatives(owner, jet_ski)

    assert alternatives["startTimes"] == [get_iso_time("08:00", TEST_DATE + timedelta(days=1))]


async def test_request_after_closing_gets_start_times_after_closing(owner, jet_ski):
    await owner.create_booking(jet_ski, start="20:00")

    alternatives = await find_alternatives(owner, jet_ski, start="20:30")

    assert alternatives["startTimes"] == [get_iso_time("21:15"), get_iso_time("18:45")]


async def test_start_time_fits_every_line(owner, jet_ski, booking, clock):
    kayak = await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_booking(kayak, start="12:00")
    clock.set_time("10:00")

    alternatives = await find_alternatives(owner, jet_ski, kayak)

    assert alternatives["startTimes"] == [get_iso_time("13:15")]


async def test_overdue_item_has_no_start_time(owner, jet_ski, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("11:20")

    assert (await find_alternatives(owner, jet_ski, start="11:20"))["startTimes"] == []


async def test_replacement_has_same_type_enough_seats_and_nearest_price(owner, jet_ski, booking):
    await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_fleet_item(name="Single seat", capacity=1)
    await owner.create_fleet_item(name="Broken", status="maintenance")
    await owner.create_fleet_item(name="Expensive", hourlyPrice="120")
    await owner.create_fleet_item(name="Similar", hourlyPrice="60")

    [replacement] = (await find_alternatives(owner, jet_ski))["replacements"]

    assert (replacement["fleetItemName"], replacement["price"]) == ("Similar", "60.00")


async def test_replacements_are_distinct_and_not_on_request(owner):
    items = [await owner.create_fleet_item(name=f"Spark {number}") for number in range(1, 6)]
    await owner.create_booking(items[1], items[2])

    alternatives = await find_alternatives(owner, *items[:3])

    assert list_replacements(alternatives) == [(1, "Spark 4"), (2, "Spark 5")]


async def test_item_in_maintenance_gets_replacement_but_no_start_time(owner, jet_ski):
    broken_item = await owner.create_fleet_item(name="Broken", status="maintenance")

    alternatives = await find_alternatives(owner, broken_item)

    assert (list_replacements(alternatives), alternatives["startTimes"]) == ([(0, "Spark 1")], [])


async def test_line_that_is_out_gets_no_alternative(owner, jet_ski, booking, clock):
    await owner.create_fleet_item(name="Spark 2")
    await owner.create_booking(jet_ski, start="12:00")
    clock.set_time("10:00")
    edit = build_edit(await owner.check_out(booking), durationMinutes=120)

    alternatives = await owner.post_json(
        "/bookings/alternatives", edit | {"bookingId": booking["id"]}
    )

    assert alternatives == {"replacements": [], "startTimes": []}


async def test_overdue_item_is_the_last_replacement(owner, jet_ski, booking, clock):
    requested_item = await owner.create_fleet_item(name="Spark 2")
    await owner.create_fleet_item(name="Spark 3")
    await owner.create_booking(requested_item, start="13:00")
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("11:20")

    alternatives = await find_alternatives(owner, requested_item, start="13:00")

    assert list_replacements(alternatives) == [(0, "Spark 3")]
