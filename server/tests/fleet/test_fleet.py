import pytest

from tests.support.api import read_error
from tests.support.clock import get_iso_time

KAYAKS = {"name": "Kayak", "type": "kayak", "capacity": 1, "hourlyPrice": "25"}


async def list_names(client):
    return [fleet_item["name"] for fleet_item in await client.get_json("/fleet-items")]


async def test_batch_continues_the_numbering_in_numeric_order(owner):
    await owner.create_fleet_item(**KAYAKS | {"name": "Kayak 8"})
    await owner.post_json("/fleet-items/batch", KAYAKS | {"count": 2})
    assert await list_names(owner) == ["Kayak 8", "Kayak 9", "Kayak 10"]


async def test_standard_vest_count_defaults_to_capacity(jet_ski):
    assert jet_ski["standardVestCount"] == 2


async def test_duplicate_preset_durations_are_refused(owner):
    presets = [{"durationMinutes": 60, "price": "20"}] * 2
    assert (await owner.post("/fleet-items", json=KAYAKS | {"presets": presets})).status_code == 422


async def test_list_shows_when_a_fleet_item_is_due_back(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    assert (await owner.get_json("/fleet-items"))[0]["dueBackAt"] == get_iso_time("11:00")


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [
        ({"showOnline": False}, 200),
        ({"status": "maintenance"}, 200),
        ({"status": "retired"}, 403),
        ({"hourlyPrice": "1"}, 403),
        ({"presets": [{"durationMinutes": 60, "price": "1"}]}, 403),
    ],
)
async def test_staff_change_only_visibility_and_maintenance(
    staff, jet_ski, changes, expected_status
):
    response = await staff.patch(f"/fleet-items/{jet_ski['id']}", json=changes)
    assert response.status_code == expected_status


async def test_upcoming_bookings_leave_out_cancelled_ones(owner, jet_ski, booking):
    cancelled = await owner.create_booking(jet_ski, start="14:00")
    await owner.post_json(f"/bookings/{cancelled['id']}/cancel")
    bookings = await owner.get_json(f"/fleet-items/{jet_ski['id']}/upcoming-bookings")
    assert [item["id"] for item in bookings] == [booking["id"]]


async def test_delete_is_refused_with_an_upcoming_booking(owner, jet_ski, booking):
    response = await owner.delete(f"/fleet-items/{jet_ski['id']}")
    assert read_error(response) == (409, "fleet_item_in_use")


async def test_deleted_fleet_item_stays_named_on_its_bookings(owner, jet_ski, booking):
    await owner.post_json(f"/bookings/{booking['id']}/cancel")
    await owner.delete(f"/fleet-items/{jet_ski['id']}")
    assert await list_names(owner) == []
    assert (await owner.get_booking(booking))["lines"][0]["fleetItemName"] == "Spark 1"
