import pytest

from tests.support.api import read_error, read_json
from tests.support.clock import get_iso_time
from tests.unavailability.support import build_period, create_period

URL = "/unavailability-periods"


def get_affected_ids(period):
    return [booking["id"] for booking in period["affectedBookings"]]


async def test_period_saves_over_a_booking_and_lists_it(owner, booking):
    period = await create_period(owner)

    assert get_affected_ids(period) == [booking["id"]]
    assert (await owner.get_booking(booking))["status"] == "confirmed"


async def test_period_stops_new_bookings_until_deleted(owner, jet_ski):
    period = await create_period(owner)
    assert read_error(await owner.post_booking(jet_ski)) == (409, "booking_conflict")

    await owner.delete(f"{URL}/{period['id']}")

    assert (await owner.post_booking(jet_ski)).status_code == 201


async def test_period_of_one_fleet_item_ignores_the_others(owner, booking):
    kayak = await owner.create_fleet_item(name="Kayak", type="kayak")

    assert get_affected_ids(await create_period(owner, kayak)) == []


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [("11:00", "12:00", 0), ("10:59", "12:00", 1), ("09:00", "10:00", 0), ("09:00", "10:01", 1)],
)
async def test_preview_lists_bookings_that_overlap(owner, booking, start, end, expected_count):
    bookings = await owner.post_json(f"{URL}/preview", build_period(start=start, end=end))

    assert len(bookings) == expected_count
    assert await owner.get_json(URL) == []


async def test_line_that_is_out_is_affected_only_while_it_overlaps(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    period = await create_period(owner, start="12:00", end="15:00")
    assert get_affected_ids(period) == []

    clock.set_time("12:10")

    assert get_affected_ids(await owner.get_json(f"{URL}/{period['id']}")) == [booking["id"]]


async def test_returned_line_is_not_affected(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("11:00")
    await owner.check_in(booking)

    assert get_affected_ids(await create_period(owner)) == []


async def test_list_has_unfinished_periods_with_their_booking_counts(owner, jet_ski):
    kayak = await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_booking(jet_ski, kayak)
    await owner.create_booking(jet_ski, start="12:00")
    await create_period(owner, start="06:00", end="07:00")
    await create_period(owner, start="15:00", end="16:00")
    await create_period(owner, kayak, start="09:30")
    await create_period(owner)

    periods = await owner.get_json(URL)

    assert [period["affectedBookingCount"] for period in periods] == [2, 1, 0]


async def test_update_replaces_the_period(owner, jet_ski, booking):
    period = await create_period(owner)
    body = build_period(jet_ski, start="14:00", end="16:00", reason="repair", notes=" Impeller ")

    read_json(await owner.put(f"{URL}/{period['id']}", json=body))

    stored = await owner.get_json(f"{URL}/{period['id']}")
    assert stored == {**body, "id": period["id"], "notes": "Impeller", "affectedBookings": []}


@pytest.mark.parametrize(
    ("ends_at", "expected_code"),
    [(get_iso_time("09:00"), "period_not_ascending"), ("2029-01-01T00:00:00Z", "period_too_long")],
)
async def test_invalid_end_is_rejected(owner, ends_at, expected_code):
    response = await owner.post(URL, json=build_period(endsAt=ends_at))

    assert read_error(response) == (422, expected_code)


async def test_retry_with_the_same_key_creates_one_period(owner):
    for _ in range(2):
        read_json(await owner.post(URL, json=build_period(), headers={"Idempotency-Key": "key"}))

    assert len(await owner.get_json(URL)) == 1
