import asyncio
from datetime import timedelta

from sqlalchemy import text

from tests.support.api import CUSTOMER, read_error
from tests.support.clock import TEST_DATE, get_iso_time

COUNT_WAITING_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_sessions(runtime, expected_count):
    async with asyncio.timeout(10):
        while True:
            async with runtime.engine.connect() as connection:
                if await connection.scalar(COUNT_WAITING_SESSIONS) == expected_count:
                    return


async def queue_behind_fleet_lock(runtime, *requests):
    """Start `requests` in order, each once the previous one waits, and then release them."""
    tasks = []
    async with runtime.engine.begin() as connection:
        await connection.execute(text("SELECT FROM fleet_item FOR UPDATE"))
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_sessions(runtime, len(tasks))
    return await asyncio.gather(*tasks)


def get_later_start(day_count):
    return get_iso_time("10:00", TEST_DATE + timedelta(days=day_count))


async def test_bookings_that_change_one_customer_do_not_deadlock(
    owner, jet_ski, booking, runtime, clock
):
    clock.advance(minutes=1)
    changed_contact = CUSTOMER | {"email": "new@example.com"}
    responses = await queue_behind_fleet_lock(
        runtime,
        owner.post_booking(jet_ski, startsAt=get_later_start(1), customerId=booking["customerId"]),
        owner.post_booking(jet_ski, startsAt=get_later_start(2), customer=changed_contact),
    )
    assert [response.status_code for response in responses] == [201, 201]


async def test_customer_deleted_while_a_booking_waits_is_not_booked(owner, jet_ski, runtime):
    customer = await owner.post_json("/customers", CUSTOMER)
    async with runtime.engine.begin() as connection:
        await connection.execute(text("SELECT FROM fleet_item FOR UPDATE"))
        request = asyncio.create_task(owner.post_booking(jet_ski, customerId=customer["id"]))
        await wait_for_blocked_sessions(runtime, 1)
        assert (await owner.delete(f"/customers/{customer['id']}")).status_code == 204
    assert read_error(await request) == (404, "not_found")
