from tests.support.api import read_error
from tests.support.clock import get_iso_time


async def test_new_booking_is_listed_for_a_colleague(staff, booking):
    [notification] = await staff.get_json("/notifications")
    assert notification == {
        "id": notification["id"],
        "kind": "booking_created",
        "title": "New booking",
        "body": "Elena Sousa booked for 10:00 AM.",
        "bookingId": booking["id"],
        "createdAt": get_iso_time("07:30"),
        "isRead": False,
        "isMuted": False,
    }


async def test_own_action_is_not_listed(owner, booking):
    assert await owner.get_json("/notifications") == []


async def test_booking_for_another_day_names_the_day(owner, staff, jet_ski, list_texts):
    await owner.create_booking(jet_ski, startsAt="2027-07-13T01:00:00Z")
    [(_, body)] = await list_texts(staff, "booking_created")
    assert body == "Elena Sousa booked for 9:00 PM on Mon, Jul 12."


async def test_flagged_check_in_is_listed_first(owner, staff, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    await owner.check_in(booking, vestCount=1)
    titles = [item["title"] for item in await staff.get_json("/notifications")]
    assert titles == ["Spark 1 needs a review", "New booking"]


async def test_deleted_booking_leaves_the_list(owner, staff, booking):
    await owner.delete(f"/bookings/{booking['id']}")
    assert await staff.get_json("/notifications") == []


async def test_reading_is_per_person_and_repeatable(owner, staff, booking, clock, run_jobs):
    clock.set_time("11:00")
    await run_jobs()
    [prompt] = await owner.get_json("/notifications")
    for _ in range(2):
        response = await owner.post("/notifications/read", json={"ids": [prompt["id"]] * 2})
        assert response.status_code == 204
    assert (await owner.get_json("/notifications"))[0]["isRead"] is True
    assert (await staff.get_json("/notifications"))[0]["isRead"] is False


async def test_other_business_cannot_mark_an_event_as_read(staff, other_owner, booking):
    [notification] = await staff.get_json("/notifications")
    response = await other_owner.post("/notifications/read", json={"ids": [notification["id"]]})
    assert read_error(response) == (404, "not_found")


async def test_query_count_does_not_grow_with_events(
    owner, staff, jet_ski, booking, record_queries
):
    with record_queries() as statements_for_one:
        await staff.get_json("/notifications")
    for start in ("12:00", "14:00", "16:00"):
        await owner.create_booking(jet_ski, start=start)
    with record_queries() as statements_for_four:
        assert len(await staff.get_json("/notifications")) == 4
    assert len(statements_for_four) == len(statements_for_one)
