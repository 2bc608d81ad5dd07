from datetime import date, timedelta
from uuid import UUID

import pytest

from slipway.bookings.models import Booking
from tests.support.clock import TEST_DATE, get_iso_time
from tests.unavailability.support import create_period

NEXT_DATE = TEST_DATE + timedelta(days=1)


async def list_lines(client, day=TEST_DATE):
    return (await client.get_json("/calendar/day", date=day))["lines"]


async def mark_booking_pending(open_context, booking):
    async with open_context() as context:
        record = await context.get_record(Booking, UUID(booking["id"]))
        record.status = "pending"
        record.expires_at = context.now + timedelta(minutes=30)


async def test_day_describes_a_reserved_line(owner, jet_ski, booking):
    assert await list_lines(owner) == [
        {
            "id": booking["lines"][0]["id"],
            "bookingId": booking["id"],
            "fleetItemId": jet_ski["id"],
            "customerName": "Elena Sousa",
            "hasDelivery": False,
            "status": "confirmed",
            "startsAt": get_iso_time("10:00"),
            "endsAt": get_iso_time("11:00"),
            "dueAt": None,
        }
    ]


async def test_day_marks_a_delivery(owner, jet_ski):
    zone = await owner.create_zone()
    delivery = {"kind": "dropoff", "address": "1 Beach Road", "zoneId": zone["id"]}
    await owner.create_booking(jet_ski, delivery=delivery)

    assert [line["hasDelivery"] for line in await list_lines(owner)] == [True]


async def test_overdue_line_extends_to_now(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("11:25")

    [line] = await list_lines(owner)

    assert line["status"] == "out"
    assert (line["endsAt"], line["dueAt"]) == (get_iso_time("11:25"), get_iso_time("11:00"))


async def test_returned_line_covers_its_actual_time(owner, booking, clock):
    clock.set_time("10:05")
    await owner.check_out(booking)
    clock.set_time("10:40")
    await owner.check_in(booking)

    [line] = await list_lines(owner)

    assert line["status"] == "returned"
    assert (line["startsAt"], line["endsAt"]) == (get_iso_time("10:05"), get_iso_time("10:40"))


async def test_cancelled_booking_is_absent(owner, booking):
    await owner.post_json(f"/bookings/{booking['id']}/cancel")

    assert await list_lines(owner) == []


async def test_pending_booking_is_shown_until_it_expires(owner, booking, open_context, clock):
    await mark_booking_pending(open_context, booking)
    assert [line["status"] for line in await list_lines(owner)] == ["pending"]

    clock.advance(minutes=30)

    assert await list_lines(owner) == []


async def test_multi_day_rental_is_on_each_day_that_it_touches(owner, jet_ski):
    await owner.create_booking(jet_ski, start="16:00", minutes=48 * 60)

    days = [TEST_DATE + timedelta(days=offset) for offset in range(-1, 4)]

    assert [len(await list_lines(owner, day)) for day in days] == [0, 1, 1, 1, 0]


@pytest.mark.parametrize(("start", "expected_count"), [("22:45", 0), ("22:50", 1)])
async def test_day_includes_a_turnaround_after_midnight(owner, jet_ski, start, expected_count):
    await owner.create_booking(jet_ski, start=start)

    assert len(await list_lines(owner, NEXT_DATE)) == expected_count


async def test_25_hour_day_includes_its_last_hour(owner, jet_ski):
    day = date(2027, 11, 7)
    await owner.create_booking(jet_ski, startsAt=get_iso_time("23:15", day), minutes=30)

    assert len(await list_lines(owner, day)) == 1
    assert await list_lines(owner, day + timedelta(days=1)) == []


async def test_day_lists_only_periods_that_overlap_it(owner):
    period = await create_period(owner)
    await create_period(owner, day=NEXT_DATE, start="00:00")

    periods = (await owner.get_json("/calendar/day", date=TEST_DATE))["periods"]

    assert [item["id"] for item in periods] == [period["id"]]


async def test_other_business_sees_nothing(owner, other_owner, booking):
    await create_period(owner)

    day = await other_owner.get_json("/calendar/day", date=TEST_DATE)
    week = await other_owner.get_json("/calendar/week", startDate=TEST_DATE)

    assert day == {"lines": [], "periods": []}
    assert week == {"fleetItems": [], "periods": []}


async def test_week_groups_seven_days_by_fleet_item_in_start_order(owner, jet_ski):
    starts = [get_iso_time("10:00", TEST_DATE + timedelta(days=offset)) for offset in (7, 6, 0, -1)]
    for starts_at in starts:
        await owner.create_booking(jet_ski, startsAt=starts_at)

    [row] = (await owner.get_json("/calendar/week", startDate=TEST_DATE))["fleetItems"]

    assert row["fleetItemId"] == jet_ski["id"]
    assert [item["startsAt"] for item in row["occupancies"]] == [starts[2], starts[1]]


@pytest.mark.parametrize(
    "url",
    [
        f"/calendar/day?date={TEST_DATE}",
        f"/calendar/week?startDate={TEST_DATE}",
        f"/calendar/loads?startDate={TEST_DATE}&endDate={NEXT_DATE}",
    ],
)
async def test_query_count_is_independent_of_booking_count(owner, jet_ski, record_queries, url):
    with record_queries() as empty_statements:
        await owner.get_json(url)
    for start in ("08:00", "10:00", "12:00"):
        await owner.create_booking(jet_ski, start=start)

    with record_queries() as statements:
        await owner.get_json(url)

    assert len(statements) == len(empty_statements)
