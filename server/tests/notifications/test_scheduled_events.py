import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.api import read_json
from tests.support.clock import TEST_DATE, get_iso_time

NEXT_DATE = TEST_DATE + timedelta(days=1)


@pytest.fixture
def list_texts_at(owner, clock, run_jobs, list_texts):
    """Runs the jobs at a local time, then lists the owner's notifications of one kind."""

    async def list_at(clock_time, kind, day=TEST_DATE):
        clock.set_time(clock_time, day)
        await run_jobs()
        return await list_texts(owner, kind)

    return list_at


@pytest.fixture
async def out_booking(owner, booking, clock):
    clock.set_time("10:00")
    return await owner.check_out(booking)


async def test_overdue_return_is_reported_once_after_the_grace_period(out_booking, list_texts_at):
    expected = [("Spark 1 is overdue", "Elena Sousa was due back at 11:00 AM.")]
    assert await list_texts_at("11:10", "return_overdue") == []
    assert await list_texts_at("11:11", "return_overdue") == expected
    assert await list_texts_at("13:00", "return_overdue") == expected


async def test_returned_line_is_not_overdue(owner, out_booking, list_texts_at):
    await owner.check_in(out_booking)
    assert await list_texts_at("12:00", "return_overdue") == []


async def test_extended_line_is_reported_again(owner, out_booking, list_texts_at):
    await list_texts_at("11:15", "return_overdue")
    read_json(await owner.put_booking(out_booking, durationMinutes=120))
    assert len(await list_texts_at("12:15", "return_overdue")) == 2


async def test_lines_due_together_share_one_event(owner, jet_ski, clock, list_texts_at):
    booking = await owner.create_booking(jet_ski, await owner.create_fleet_item(name="Spark 2"))
    clock.set_time("10:00")
    for line_index in range(2):
        await owner.check_out(booking, line_index)
    [(title, _)] = await list_texts_at("11:30", "return_overdue")
    assert title == "2 craft are overdue"


async def test_no_show_prompt_comes_60_minutes_after_the_start(owner, booking, list_texts_at):
    assert await list_texts_at("10:59", "no_show_due") == []
    assert await list_texts_at("11:00", "no_show_due") == [
        ("Still not checked out", "Elena Sousa was due out at 10:00 AM. Mark as a no-show?")
    ]
    assert (await owner.get_booking(booking))["status"] == "confirmed"


async def test_no_show_prompt_catches_up_after_downtime(booking, list_texts_at):
    [(_, body)] = await list_texts_at("09:00", "no_show_due", NEXT_DATE)
    assert "10:00 AM on Sat, Jul 10" in body


async def test_checked_out_booking_gets_no_prompt(out_booking, list_texts_at):
    assert await list_texts_at("11:00", "no_show_due") == []


async def test_deleted_booking_gets_no_push(owner, booking, list_texts_at, list_pushes):
    await owner.delete(f"/bookings/{booking['id']}")
    await list_texts_at("11:00", "no_show_due")
    assert await list_pushes() == []


async def test_summary_counts_rentals_deliveries_and_unsigned_waivers(
    owner, jet_ski, list_texts_at
):
    async def create_booking_at(clock_time, **overrides):
        starts_at = get_iso_time(clock_time, NEXT_DATE)
        return await owner.create_booking(jet_ski, startsAt=starts_at, **overrides)

    zone = await owner.create_zone()
    await create_booking_at(
        "09:00", delivery={"kind": "dropoff", "address": "1 Bay Rd", "zoneId": zone["id"]}
    )
    await create_booking_at("12:00", riderCount=2)
    await owner.post_json(f"/bookings/{(await create_booking_at('15:00'))['id']}/cancel")
    assert await list_texts_at("07:00", "morning_summary", NEXT_DATE) == [
        ("Today at the dock", "2 rentals, 1 delivery, 3 unsigned waivers.")
    ]


async def test_summary_skips_the_day_the_business_was_created(list_texts_at):
    assert await list_texts_at("08:00", "morning_summary") == []


async def test_summary_catches_up_only_for_the_current_day(list_texts_at):
    assert len(await list_texts_at("15:00", "morning_summary", date(2027, 7, 14))) == 1


@pytest.mark.parametrize(
    ("time_zone", "due_at"),
    [
        ("America/New_York", datetime(2027, 3, 13, 12, tzinfo=UTC)),
        ("America/New_York", datetime(2027, 3, 14, 11, tzinfo=UTC)),
        ("America/New_York", datetime(2027, 11, 7, 12, tzinfo=UTC)),
        ("Asia/Kolkata", datetime(2027, 3, 14, 1, 30, tzinfo=UTC)),
    ],
)
async def test_summary_is_due_at_seven_local_time(
    create_owner, clock, run_jobs, list_texts, time_zone, due_at
):
    clock.now = due_at - timedelta(hours=12)
    owner = await create_owner(timeZone=time_zone)
    clock.now = due_at - timedelta(seconds=1)
    await run_jobs()
    assert await list_texts(owner, "morning_summary") == []
    clock.now = due_at
    await run_jobs()
    assert len(await list_texts(owner, "morning_summary")) == 1


async def test_parallel_runs_publish_and_push_each_event_once(
    owner, jet_ski, out_booking, clock, run_jobs, list_pushes
):
    await owner.create_booking(jet_ski, start="14:00")
    clock.set_time("08:00", NEXT_DATE)
    await asyncio.gather(*(run_jobs() for _ in range(6)))
    expected_kinds = ["morning_summary", "no_show_due", "return_overdue"]
    assert sorted(item["kind"] for item in await owner.get_json("/notifications")) == expected_kinds
    assert sorted(push.data["kind"] for push in await list_pushes()) == expected_kinds
