from datetime import date, timedelta

from tests.support.api import read_error
from tests.support.clock import TEST_DATE, get_iso_time
from tests.unavailability.support import create_period


async def list_loads(client, day_count=1, day=TEST_DATE, **params):
    end_date = day + timedelta(days=day_count - 1)
    return await client.get_json("/calendar/loads", startDate=day, endDate=end_date, **params)


async def list_load_values(client, day_count=1, **options):
    loads = await list_loads(client, day_count, **options)
    return [(load["bookingCount"], load["bookedPct"]) for load in loads]


async def test_business_without_fleet_has_empty_days(owner):
    assert await list_loads(owner) == [
        {
            "date": str(TEST_DATE),
            "bookingCount": 0,
            "bookedPct": 0,
            "isClosed": False,
            "hasPeriod": False,
        }
    ]


async def test_booking_with_two_lines_counts_once(owner, jet_ski):
    kayak = await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_booking(jet_ski, kayak, minutes=120)

    assert await list_load_values(owner, 2) == [(1, 20), (0, 0)]


async def test_type_filter_limits_bookings_and_capacity(owner, jet_ski, booking):
    await owner.create_fleet_item(name="Kayak", type="kayak")

    assert await list_load_values(owner) == [(1, 5)]
    assert await list_load_values(owner, type="jet_ski") == [(1, 10)]
    assert await list_load_values(owner, type="kayak") == [(0, 0)]


async def test_multi_day_rental_loads_only_opening_hours(owner, jet_ski):
    await owner.create_booking(jet_ski, start="16:00", minutes=43 * 60)

    assert await list_load_values(owner, 4) == [(1, 20), (1, 100), (1, 30), (0, 0)]


async def test_rental_that_ends_at_midnight_is_not_on_the_next_day(owner, jet_ski):
    await owner.create_booking(jet_ski, start="23:00")

    assert await list_load_values(owner, 2) == [(1, 0), (0, 0)]


async def test_line_that_is_out_does_not_load_later_days(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("13:00")

    assert await list_load_values(owner, 2) == [(1, 30), (0, 0)]


async def test_opening_hours_follow_daylight_saving(owner, jet_ski):
    days = [date(2027, 3, 13), date(2027, 3, 14)]
    for day in days:
        await owner.create_booking(jet_ski, startsAt=get_iso_time("07:00", day), minutes=120)

    assert await list_load_values(owner, 2, day=days[0]) == [(1, 10), (1, 10)]


async def test_fleet_item_in_maintenance_adds_no_capacity(owner, booking):
    await owner.create_fleet_item(name="Spark 2", status="maintenance")

    assert await list_load_values(owner) == [(1, 10)]


async def test_overlapping_periods_reduce_capacity_once(owner, jet_ski, booking):
    await create_period(owner, start="13:00", end="16:00")
    await create_period(owner, jet_ski, start="14:00", end="20:00")

    [load] = await list_loads(owner)

    assert (load["bookedPct"], load["hasPeriod"], load["isClosed"]) == (20, True, False)


async def test_period_over_all_opening_hours_closes_the_day(owner, booking):
    await create_period(owner, start="08:00", end="18:00")

    [load] = await list_loads(owner)

    assert (load["bookedPct"], load["isClosed"]) == (100, True)


async def test_closed_date_closes_the_day(owner, jet_ski):
    await owner.update_business(closedDates=[str(TEST_DATE)])

    assert [load["isClosed"] for load in await list_loads(owner, 2)] == [True, False]


async def test_other_business_bookings_are_not_counted(other_owner, booking):
    assert await list_load_values(other_owner) == [(0, 0)]


async def test_range_above_42_days_is_rejected(owner):
    params = {"startDate": "2027-07-01", "endDate": "2027-08-12"}

    response = await owner.get("/calendar/loads", params=params)

    assert read_error(response) == (422, "invalid_date_range")
