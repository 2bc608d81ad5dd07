import pytest

from tests.support.api import read_error


async def list_names(widget):
    return [item["name"] for item in await widget.get_json("/fleet-items")]


async def list_durations(widget, *fleet_items):
    durations = await widget.get_json(
        "/durations", fleetItemId=[item["id"] for item in fleet_items]
    )
    return {duration["durationMinutes"]: duration["price"] for duration in durations}


def build_presets(prices_by_minutes):
    return [{"durationMinutes": key, "price": price} for key, price in prices_by_minutes.items()]


async def test_lists_only_own_fleet_items_in_fleet_order(widget, owner, other_owner):
    await owner.create_fleet_item(name="Kayak 10", type="kayak")
    await owner.create_fleet_item(name="Kayak 2", type="kayak")
    await other_owner.create_fleet_item(name="Foreign")
    assert await list_names(widget) == ["Kayak 2", "Kayak 10"]


@pytest.mark.parametrize(
    "change", [{"showOnline": False}, {"status": "maintenance"}, {"status": "retired"}]
)
async def test_unlisted_fleet_item_is_absent_from_every_route(widget, owner, jet_ski, change):
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json=change)
    assert await list_names(widget) == []
    assert read_error(await widget.search("/slots", [jet_ski])) == (404, "not_found")
    assert read_error(await widget.post_quote(jet_ski)) == (404, "not_found")
    assert read_error(await widget.post_booking(jet_ski)) == (404, "not_found")


async def test_deleted_fleet_item_is_not_listed(widget, owner, jet_ski):
    await owner.delete(f"/fleet-items/{jet_ski['id']}")
    assert await list_names(widget) == []


async def test_fleet_item_of_other_business_cannot_be_booked(widget, other_owner):
    foreign_item = await other_owner.create_fleet_item()
    assert read_error(await widget.post_booking(foreign_item)) == (404, "not_found")


async def test_unknown_widget_key_is_not_found(anonymous):
    assert read_error(await anonymous.get("/public/widgets/unknown")) == (404, "not_found")


async def test_fleet_item_without_presets_is_offered_by_the_hour(widget, jet_ski):
    expected = {60: "50.00", 120: "100.00", 180: "150.00", 240: "200.00"}
    assert await list_durations(widget, jet_ski) == expected


async def test_preset_longer_than_a_business_day_is_not_offered(widget, owner):
    item = await owner.create_fleet_item(presets=build_presets({30: "35", 600: "300", 660: "320"}))
    assert await list_durations(widget, item) == {30: "35.00", 60: "50.00", 600: "300.00"}


async def test_durations_of_several_fleet_items_sum_their_prices(widget, owner):
    first = await owner.create_fleet_item(presets=build_presets({30: "35"}))
    second = await owner.create_fleet_item(presets=build_presets({120: "80"}))
    assert await list_durations(widget, first, second) == {30: "60.00", 60: "100.00", 120: "180.00"}


async def test_preset_only_fleet_item_is_not_free_for_other_durations(widget, owner):
    item = await owner.create_fleet_item(hourlyPrice="0", presets=build_presets({120: "80"}))
    assert await list_durations(widget, item) == {120: "80.00"}
    assert read_error(await widget.post_booking(item, minutes=90)) == (422, "duration_not_offered")


async def test_config_opens_on_next_day_after_closing_time(widget, owner, clock):
    await owner.update_business(closedDates=["2027-07-11"])
    clock.set_time("23:30")
    config = await widget.get_json()
    assert (config["today"], config["firstBookableDate"]) == ("2027-07-10", "2027-07-12")


async def test_setup_has_link_and_embed_code_with_widget_key(owner, jet_ski):
    key = owner.business["widgetKey"]
    assert await owner.get_json("/business/widget") == {
        "bookingUrl": f"http://testserver/book/{key}",
        "embedCode": (
            f'<script src="http://testserver/embed.js" data-widget-key="{key}" async></script>'
        ),
        "listedFleetItemCount": 1,
    }
