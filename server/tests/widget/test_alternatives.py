from datetime import timedelta

import pytest

from tests.support.clock import TEST_DATE, get_iso_time

DAY_MINUTES = 24 * 60


@pytest.fixture
async def full_jet_ski(owner, jet_ski):
    await owner.create_booking(jet_ski, start="08:00", minutes=600)
    return jet_ski


def list_selections(alternatives):
    return [option["fleetItemIds"] for option in alternatives["options"]]


async def test_offers_listed_fleet_items_of_the_same_type(widget, owner, full_jet_ski):
    busy_ski = await owner.create_fleet_item(name="Spark 2")
    free_ski = await owner.create_fleet_item(name="Spark 3")
    await owner.create_fleet_item(name="Hidden", showOnline=False)
    await owner.create_fleet_item(name="Kayak", type="kayak")
    await owner.create_booking(busy_ski, start="08:00", minutes=480)

    assert (await widget.get_alternatives(full_jet_ski))["options"] == [
        {"fleetItemIds": [free_ski["id"]], "firstStartsAt": get_iso_time("08:00"), "slotCount": 19},
        {"fleetItemIds": [busy_ski["id"]], "firstStartsAt": get_iso_time("16:30"), "slotCount": 2},
    ]


async def test_replaces_only_the_full_fleet_item_of_a_selection(widget, owner, full_jet_ski):
    kayak = await owner.create_fleet_item(name="Kayak", type="kayak")
    other_ski = await owner.create_fleet_item(name="Spark 2")
    alternatives = await widget.get_alternatives(full_jet_ski, kayak)
    assert list_selections(alternatives) == [[other_ski["id"], kayak["id"]]]


async def test_does_not_offer_a_selected_fleet_item_twice(widget, owner, full_jet_ski):
    other_ski = await owner.create_fleet_item(name="Spark 2")
    assert list_selections(await widget.get_alternatives(full_jet_ski, other_ski)) == []


async def test_next_free_day_skips_booked_and_closed_days(widget, owner, jet_ski):
    await owner.create_booking(jet_ski, start="00:00", minutes=20 * DAY_MINUTES)
    await owner.update_business(closedDates=[str(TEST_DATE + timedelta(days=20))])
    alternatives = await widget.get_alternatives(jet_ski)
    assert alternatives["nextAvailableDate"] == str(TEST_DATE + timedelta(days=21))


async def test_next_free_day_is_absent_beyond_the_horizon(widget, owner, jet_ski):
    await owner.create_booking(jet_ski, start="00:00", minutes=8 * DAY_MINUTES)
    await owner.update_business(maxAdvanceDays=7)
    assert (await widget.get_alternatives(jet_ski))["nextAvailableDate"] is None
