import pytest

from dev.demo.marina import OWNER_EMAIL
from dev.demo.seed import seed_demo_once
from tests.support.clock import TEST_DATE


@pytest.mark.parametrize("clock_time", ["00:05", "13:30"])
async def test_demo_has_rentals_out_and_fleet_items_free_at_any_hour(
    runtime, clock, anonymous, clock_time
):
    clock.set_time(clock_time, TEST_DATE)
    await seed_demo_once(runtime)
    await anonymous.sign_in(email=OWNER_EMAIL)
    fleet = await anonymous.get_json("/availability", durationMinutes=60)
    assert {"free", "booked", "overdue"} <= {fleet_item["status"] for fleet_item in fleet}
