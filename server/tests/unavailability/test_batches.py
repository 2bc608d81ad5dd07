import asyncio
from datetime import date, timedelta

import pytest

from tests.support.api import read_json
from tests.support.clock import TEST_DATE, get_iso_time
from tests.unavailability.support import create_period

NEXT_DATE = TEST_DATE + timedelta(days=1)


def build_batch(*bookings, **options):
    return {"bookingIds": [booking["id"] for booking in bookings], **options}


async def move_bookings(client, *bookings, url="/booking-moves", **options):
    return (await client.post_json(url, build_batch(*bookings, **options)))["moves"]


def get_names(move):
    return [line["fleetItemName"] for line in move["lines"]]


async def test_move_to_another_date_keeps_time_price_and_delivery(owner, jet_ski):
    zone = await owner.create_zone()
    delivery = {"kind": "dropoff", "address": "1 Beach Road", "zoneId": zone["id"]}
    booking = await owner.create_booking(jet_ski, delivery=delivery, riderCount=2, notes="VIP")

    await move_bookings(owner, booking, date=str(NEXT_DATE))

    moved = await owner.get_booking(booking)
    assert moved["startsAt"] == get_iso_time("10:00", NEXT_DATE)
    for name in ("total", "delivery", "riderCount", "notes"):
        assert moved[name] == booking[name]


async def test_move_across_daylight_saving_keeps_the_local_time(owner, booking):
    [move] = await move_bookings(owner, booking, date=str(date(2027, 11, 8)))

    assert move["lines"][0]["startsAt"] == "2027-11-08T15:00:00Z"


async def test_move_without_a_date_swaps_to_a_similar_fleet_item(owner, jet_ski, booking):
    await owner.create_fleet_item(name="Single", capacity=1)
    await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_fleet_item(name="Broken", status="maintenance")
    await owner.create_fleet_item(name="Luxury", hourlyPrice="200")
    await owner.create_fleet_item(name="Spark 2", hourlyPrice="60")
    await create_period(owner, jet_ski)

    [move] = await move_bookings(owner, booking)

    assert get_names(move) == ["Spark 2"]
    assert (await owner.get_booking(booking))["total"] == booking["total"]


async def test_substitute_is_not_another_line_of_the_booking(owner, jet_ski):
    second = await owner.create_fleet_item(name="Spark 2")
    await owner.create_fleet_item(name="Spark 3")
    booking = await owner.create_booking(jet_ski, second)
    await create_period(owner, jet_ski)

    [move] = await move_bookings(owner, booking)

    assert get_names(move) == ["Spark 3", "Spark 2"]


async def test_bookings_that_compete_for_a_slot_move_in_start_order(owner, jet_ski, booking):
    later = await owner.create_booking(jet_ski, startsAt=get_iso_time("10:30", NEXT_DATE))

    moves = await move_bookings(owner, later, booking, date=str(TEST_DATE + timedelta(days=5)))

    assert [(move["bookingId"], move["failure"]) for move in moves] == [
        (booking["id"], None),
        (later["id"], "no_free_fleet_item"),
    ]
    assert (await owner.get_booking(later))["startsAt"] == later["startsAt"]


async def test_booking_that_is_out_is_not_movable(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)

    [move] = await move_bookings(owner, booking, date=str(NEXT_DATE))

    assert move["failure"] == "not_movable"


async def test_move_past_the_last_supported_time_is_not_movable(owner, jet_ski):
    booking = await owner.create_booking(jet_ski, start="22:00")

    [move] = await move_bookings(owner, booking, date="2099-12-31")

    assert move["failure"] == "not_movable"


async def test_preview_matches_the_move_and_writes_nothing(owner, booking):
    options = {"date": str(NEXT_DATE)}

    preview = await move_bookings(owner, booking, url="/booking-moves/preview", **options)

    assert await owner.get_booking(booking) == booking
    assert preview == await move_bookings(owner, booking, **options)


async def test_move_racing_a_new_booking_gives_the_slot_to_one(owner, jet_ski, booking):
    moves, response = await asyncio.gather(
        move_bookings(owner, booking, date=str(NEXT_DATE)),
        owner.post_booking(jet_ski, startsAt=get_iso_time("10:00", NEXT_DATE)),
    )

    assert (moves[0]["failure"], response.status_code) in [(None, 409), ("no_free_fleet_item", 201)]


async def test_cancellation_skips_a_booking_that_is_out(owner, jet_ski, booking, clock):
    paid = await owner.create_booking(jet_ski, start="12:00")
    await owner.record_payment(paid, "20")
    clock.set_time("10:00")
    await owner.check_out(booking)

    result = await owner.post_json("/booking-cancellations", build_batch(booking, paid))

    assert result == {"cancelledBookingIds": [paid["id"]]}
    cancelled = await owner.get_booking(paid)
    assert (cancelled["status"], cancelled["balance"]) == ("cancelled", "-20.00")


@pytest.mark.parametrize(
    ("url", "kind"), [("/booking-moves", "change"), ("/booking-cancellations", "cancellation")]
)
async def test_customer_is_emailed_once_on_request(owner, booking, url, kind):
    body = build_batch(booking, date=str(NEXT_DATE), notifyCustomers=True)

    for _ in range(2):
        read_json(await owner.post(url, json=body, headers={"Idempotency-Key": "key"}))

    messages = (await owner.get_booking(booking))["messages"]
    assert [message["kind"] for message in messages] == [kind]


@pytest.mark.parametrize("url", ["/booking-moves", "/booking-cancellations"])
async def test_customer_is_not_emailed_by_default(owner, booking, url):
    await owner.post_json(url, build_batch(booking, date=str(NEXT_DATE)))

    assert (await owner.get_booking(booking))["messages"] == []
