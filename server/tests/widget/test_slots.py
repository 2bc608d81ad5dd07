from datetime import date, timedelta

import pytest

from slipway.unavailability.models import UnavailabilityPeriod
from tests.support.api import read_error
from tests.support.clock import TEST_DATE, get_iso_time, get_local_time

NEXT_DATE = TEST_DATE + timedelta(days=1)


def build_weekly_hours(**saturday):
    """`TEST_DATE` is a Saturday."""
    return [{}] * 5 + [saturday, {}]


async def test_last_two_hour_slot_starts_at_1600(widget, jet_ski):
    slots = await widget.list_slots(jet_ski, minutes=120)
    assert (slots[0], slots[-1], len(slots)) == (get_iso_time("08:00"), get_iso_time("16:00"), 17)


@pytest.mark.parametrize("start", ["16:30", "16:01", "07:45", "23:30"])
async def test_two_hour_booking_outside_business_hours_gets_422(widget, jet_ski, start):
    response = await widget.post_booking(jet_ski, start=start, minutes=120)
    assert read_error(response) == (422, "outside_business_hours")


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (date(2027, 3, 13), "2027-03-13T13:00:00Z"),
        (date(2027, 3, 14), "2027-03-14T12:00:00Z"),
        (date(2027, 11, 6), "2027-11-06T12:00:00Z"),
        (date(2027, 11, 7), "2027-11-07T13:00:00Z"),
    ],
)
async def test_first_slot_is_0800_around_daylight_saving_change(
    widget, jet_ski, clock, day, expected
):
    clock.set_time("12:00", day - timedelta(days=2))
    assert (await widget.list_slots(jet_ski, day=day))[0] == expected


async def test_slots_keep_the_buffer_on_both_sides_of_a_booking(widget, jet_ski, booking):
    slots = await widget.list_slots(jet_ski)
    assert slots[:3] == [get_iso_time(start) for start in ("08:00", "08:30", "11:30")]


async def test_slots_of_several_fleet_items_need_all_of_them_free(widget, owner, jet_ski, booking):
    kayak = await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_booking(kayak, start="12:00", minutes=240)
    expected = [get_iso_time(start) for start in ("08:00", "08:30", "16:30", "17:00")]
    assert await widget.list_slots(jet_ski, kayak) == expected


async def test_closure_of_whole_fleet_removes_slots(widget, jet_ski, open_context):
    async with open_context() as context:
        period = {"starts_at": get_local_time("09:00"), "ends_at": get_local_time("17:00")}
        context.add_record(UnavailabilityPeriod, reason="weather", **period)
    assert await widget.list_slots(jet_ski) == [get_iso_time("08:00"), get_iso_time("17:00")]


async def test_slots_follow_the_hours_of_the_weekday(widget, owner, jet_ski):
    await owner.update_business(weeklyHours=build_weekly_hours(opensAt="09:15", closesAt="11:00"))
    assert await widget.list_slots(jet_ski) == [get_iso_time("09:15"), get_iso_time("09:45")]


@pytest.mark.parametrize(
    "change",
    [{"weeklyHours": build_weekly_hours(isOpen=False)}, {"closedDates": [TEST_DATE.isoformat()]}],
)
async def test_closed_day_has_no_slots_and_refuses_bookings(widget, owner, jet_ski, change):
    await owner.update_business(**change)
    assert await widget.list_slots(jet_ski) == []
    assert read_error(await widget.post_booking(jet_ski)) == (422, "outside_business_hours")


async def test_minimum_notice_applies_to_slots_and_bookings(widget, owner, jet_ski):
    await owner.update_business(minNoticeMinutes=180)
    assert (await widget.list_slots(jet_ski))[0] == get_iso_time("10:30")
    assert read_error(await widget.post_booking(jet_ski)) == (422, "notice_too_short")


async def test_booking_in_the_past_gets_422(widget, jet_ski, clock):
    clock.set_time("10:01")
    assert read_error(await widget.post_booking(jet_ski)) == (422, "notice_too_short")


async def test_horizon_applies_to_slots_and_bookings(widget, owner, jet_ski):
    await owner.update_business(maxAdvanceDays=1)
    day = NEXT_DATE + timedelta(days=1)
    assert len(await widget.list_slots(jet_ski, day=NEXT_DATE)) == 19
    assert await widget.list_slots(jet_ski, day=day) == []
    response = await widget.post_booking(jet_ski, startsAt=get_iso_time("10:00", day))
    assert read_error(response) == (422, "too_far_ahead")


async def test_exactly_the_offered_slots_can_be_booked(widget, owner, jet_ski, create_client):
    await owner.create_booking(jet_ski, start="10:10", minutes=50)
    await owner.create_booking(jet_ski, start="14:45")
    offered_slots = await widget.list_slots(jet_ski, minutes=90)

    accepted_slots = []
    for index in range(21):
        start = f"{8 + index // 2:02}:{index % 2 * 30:02}"
        widget.http = create_client(f"192.0.2.{index}")
        response = await widget.post_booking(jet_ski, start=start, minutes=90)
        if response.status_code == 201:
            accepted_slots.append(get_iso_time(start))
            await widget.release_booking(response.json())
    assert accepted_slots == offered_slots != []


async def test_slot_query_count_is_constant(widget, owner, jet_ski, record_queries):
    for start in ("08:00", "10:00", "12:00"):
        await owner.create_booking(jet_ski, start=start)
    with record_queries() as statements:
        await widget.list_slots(jet_ski)
    assert len(statements) == 4
