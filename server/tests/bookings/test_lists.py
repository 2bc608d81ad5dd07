from datetime import timedelta

import pytest

from slipway.bookings.responses import BookingSummary
from tests.support.api import read_error
from tests.support.clock import TEST_DATE

NEXT_DATE = TEST_DATE + timedelta(days=1)


async def list_numbers(client, day, path="/bookings"):
    bookings = await client.get_json(path, startDate=str(day), endDate=str(day))
    return [booking["number"] for booking in bookings]


async def test_list_is_ordered_by_start(owner, jet_ski, booking):
    await owner.create_booking(jet_ski, start="08:00")
    assert await list_numbers(owner, TEST_DATE) == [1002, 1001]


@pytest.mark.parametrize(("minutes", "expected_numbers"), [(60, []), (61, [1001])])
async def test_booking_is_on_each_business_day_that_it_touches(
    owner, jet_ski, minutes, expected_numbers
):
    await owner.create_booking(jet_ski, start="23:00", minutes=minutes)
    assert await list_numbers(owner, NEXT_DATE) == expected_numbers


async def test_today_includes_what_is_still_out_from_earlier_days(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.advance(days=1)
    assert await list_numbers(owner, NEXT_DATE) == [1001]


async def test_range_details_equal_the_single_detail(owner, booking):
    dates = {"startDate": str(TEST_DATE), "endDate": str(TEST_DATE)}
    assert await owner.get_json("/bookings/details", **dates) == [await owner.get_booking(booking)]


@pytest.mark.parametrize("end_date", ["2027-07-09", "2028-07-10"])
async def test_reversed_or_long_range_is_refused(owner, end_date):
    response = await owner.get(f"/bookings?startDate={TEST_DATE}&endDate={end_date}")
    assert read_error(response) == (422, "invalid_date_range")


@pytest.mark.parametrize("path", ["/bookings", "/bookings/details"])
async def test_list_takes_one_query_after_authentication(owner, jet_ski, record_queries, path):
    for start in ("08:00", "10:00", "12:00"):
        await owner.create_booking(jet_ski, start=start)
    with record_queries() as statements:
        await list_numbers(owner, TEST_DATE, path)
    assert len(statements) == 2


async def test_list_holds_the_same_values_as_the_detail(owner, booking):
    [listed] = await owner.get_json("/bookings", startDate=str(TEST_DATE), endDate=str(TEST_DATE))
    assert listed == BookingSummary.model_validate(booking).model_dump(mode="json")
