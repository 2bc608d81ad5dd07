import asyncio
from collections import Counter
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy.exc import IntegrityError

from slipway.bookings.models import BookingLine
from slipway.unavailability.models import UnavailabilityPeriod
from tests.support.api import build_booking, read_error
from tests.support.clock import TEST_DATE, get_iso_time, get_local_time


@pytest.mark.parametrize(
    ("start", "expected_status"),
    [("10:30", 409), ("11:14", 409), ("11:15", 201), ("09:00", 409), ("08:45", 201)],
)
async def test_buffer_applies_on_both_sides(owner, jet_ski, booking, start, expected_status):
    assert (await owner.post_booking(jet_ski, start=start)).status_code == expected_status


async def test_conflict_names_the_clashing_booking(owner, jet_ski, booking):
    [conflict] = (await owner.post_booking(jet_ski, start="10:30")).json()["conflicts"]
    assert (conflict["bookingId"], conflict["customerName"]) == (booking["id"], "Elena Sousa")


async def test_current_buffer_applies_to_stored_lines(owner, jet_ski, booking):
    await owner.update_business(bufferMinutes=0)
    assert (await owner.post_booking(jet_ski, start="11:00")).status_code == 201


async def test_quote_reports_the_same_conflict_as_the_write(owner, jet_ski, booking):
    quote = await owner.post_json("/bookings/quote", build_booking(jet_ski, start="11:14"))
    response = await owner.post_booking(jet_ski, start="11:14")
    assert quote["conflicts"] == response.json()["conflicts"]


async def test_fifty_racing_creates_store_one_line(owner, jet_ski, open_context):
    responses = await asyncio.gather(*(owner.post_booking(jet_ski) for _ in range(50)))
    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    async with open_context() as context:
        assert len(await context.list_records(BookingLine)) == 1


async def test_fifty_racing_creates_in_opposite_orders_give_one_success(owner, jet_ski):
    fleet_items = [jet_ski, await owner.create_fleet_item(name="Spark 2")]
    requests = (owner.post_booking(*fleet_items[:: (1, -1)[index % 2]]) for index in range(50))
    responses = await asyncio.gather(*requests)
    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}


async def test_racing_creates_get_consecutive_numbers(owner, jet_ski):
    starts = ["08:00", "10:00", "12:00", "14:00"] * 3
    responses = await asyncio.gather(*(owner.post_booking(jet_ski, start=item) for item in starts))
    numbers = sorted(response.json()["number"] for response in responses if response.is_success)
    assert numbers == [1001, 1002, 1003, 1004]


async def test_exclusion_constraint_refuses_an_overlap_that_skips_the_check(booking, open_context):
    with pytest.raises(IntegrityError, match="ex_booking_line_overlap"):
        async with open_context() as context:
            context.add_record(
                BookingLine,
                booking_id=UUID(booking["id"]),
                fleet_item_id=UUID(booking["lines"][0]["fleetItemId"]),
                position=1,
                starts_at=get_local_time("10:30"),
                ends_at=get_local_time("11:30"),
                price=0,
            )


@pytest.mark.parametrize("status", ["maintenance", "retired"])
async def test_inactive_fleet_item_cannot_be_booked(owner, status):
    response = await owner.post_booking(await owner.create_fleet_item(status=status))
    assert response.json()["conflicts"][0]["reason"] == status


async def test_one_fleet_item_cannot_be_on_two_overlapping_lines(owner, jet_ski):
    assert read_error(await owner.post_booking(jet_ski, jet_ski)) == (422, "duplicate_fleet_item")


@pytest.mark.parametrize(("start", "expected_status"), [("11:00", 201), ("11:01", 409)])
async def test_fleet_closure_blocks_without_a_buffer(
    owner, jet_ski, open_context, start, expected_status
):
    async with open_context() as context:
        context.add_record(
            UnavailabilityPeriod,
            starts_at=get_local_time("12:00"),
            ends_at=get_local_time("14:00"),
            reason="weather",
        )
    assert (await owner.post_booking(jet_ski, start=start)).status_code == expected_status


@pytest.mark.parametrize(("start", "expected_status"), [("12:14", 409), ("12:15", 201)])
async def test_overdue_line_blocks_until_now_plus_buffer(
    owner, jet_ski, booking, clock, start, expected_status
):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("12:00")
    assert (await owner.post_booking(jet_ski, start=start)).status_code == expected_status


async def test_later_booking_shows_that_its_fleet_item_is_out(owner, jet_ski, booking, clock):
    later = await owner.create_booking(jet_ski, start="14:00")
    clock.set_time("10:00")
    await owner.check_out(booking)
    line = (await owner.get_booking(later))["lines"][0]
    assert line["fleetItemDueBackAt"] == get_iso_time("11:00")


async def test_early_check_out_blocks_from_then(owner, jet_ski, booking, clock):
    clock.set_time("08:00")
    await owner.check_out(booking)
    assert (await owner.post_booking(jet_ski, start="08:30", minutes=30)).status_code == 409


@pytest.mark.parametrize(("start", "expected_status"), [("10:34", 409), ("10:35", 201)])
async def test_early_return_frees_the_fleet_item(
    owner, jet_ski, booking, clock, start, expected_status
):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("10:20")
    await owner.check_in(booking)
    assert (await owner.post_booking(jet_ski, start=start)).status_code == expected_status


async def test_multi_day_line_blocks_the_days_between(owner, jet_ski):
    await owner.create_booking(jet_ski, minutes=3 * 24 * 60)
    starts_at = get_iso_time("12:00", TEST_DATE + timedelta(days=2))
    assert (await owner.post_booking(jet_ski, startsAt=starts_at)).status_code == 409


async def test_start_with_seconds_is_stored_as_its_minute(owner, jet_ski):
    await owner.update_business(bufferMinutes=0)
    booking = await owner.create_booking(jet_ski, start="10:00:30")
    assert booking["startsAt"] == get_iso_time("10:00")
    assert (await owner.post_booking(jet_ski, start="11:00")).status_code == 201


async def test_lines_that_are_years_apart_are_refused(owner, jet_ski):
    lines = [
        {"fleetItemId": jet_ski["id"], "durationMinutes": 60, "startsAt": starts_at}
        for starts_at in ("2017-07-10T14:00:00Z", "2027-07-10T14:00:00Z")
    ]
    assert read_error(await owner.post_booking(lines=lines)) == (422, "booking_too_long")
