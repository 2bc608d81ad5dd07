from datetime import timedelta

from slipway.unavailability.models import UnavailabilityPeriod
from tests.support.api import read_error, read_json
from tests.support.clock import TEST_DATE, get_iso_time, get_local_time


async def get_availability(client, fleet_item, start="10:00", minutes=60, **params):
    entries = await client.get_json(
        "/availability", startsAt=get_iso_time(start), durationMinutes=minutes, **params
    )
    return next((entry for entry in entries if entry["fleetItemId"] == fleet_item["id"]), None)


async def test_free_item_has_preset_price_for_matching_duration(owner):
    boat = await owner.create_fleet_item(presets=[{"durationMinutes": 240, "price": "150"}])

    preset_entry = await get_availability(owner, boat, minutes=240)
    hourly_entry = await get_availability(owner, boat, minutes=100)

    assert (preset_entry["status"], preset_entry["price"]) == ("free", "150.00")
    assert hourly_entry["price"] == "100.00"


async def test_booked_item_is_next_free_after_buffer(owner, jet_ski, booking):
    entry = await get_availability(owner, jet_ski, "10:30")

    assert (entry["status"], entry["nextFreeAt"]) == ("booked", get_iso_time("11:15"))


async def test_next_free_time_skips_gap_shorter_than_duration(owner, jet_ski, booking):
    await owner.create_booking(jet_ski, start="12:00")

    entry = await get_availability(owner, jet_ski, "10:30")

    assert entry["nextFreeAt"] == get_iso_time("13:15")


async def test_next_free_time_accounts_for_booking_after_multi_day_rental(owner, jet_ski):
    return_date = TEST_DATE + timedelta(days=3)
    await owner.create_booking(jet_ski, minutes=3 * 24 * 60)
    await owner.create_booking(jet_ski, startsAt=get_iso_time("10:30", return_date))

    entry = await get_availability(owner, jet_ski)

    assert entry["nextFreeAt"] == get_iso_time("11:45", return_date)


async def test_overdue_item_has_no_next_free_time(owner, jet_ski, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("11:20")

    entry = await get_availability(owner, jet_ski, "11:20")

    assert (entry["status"], entry["nextFreeAt"]) == ("overdue", None)


async def test_fleet_closure_blocks_until_its_end(owner, jet_ski, open_context):
    async with open_context() as context:
        context.add_record(
            UnavailabilityPeriod,
            starts_at=get_local_time("09:00"),
            ends_at=get_local_time("14:00"),
            reason="weather",
        )

    entry = await get_availability(owner, jet_ski)

    assert (entry["status"], entry["nextFreeAt"]) == ("closed", get_iso_time("14:00"))


async def test_maintenance_item_is_listed_and_retired_item_is_not(owner):
    broken_item = await owner.create_fleet_item(name="Broken", status="maintenance")
    retired_item = await owner.create_fleet_item(name="Sold", status="retired")

    assert (await get_availability(owner, broken_item))["status"] == "maintenance"
    assert await get_availability(owner, retired_item) is None


async def test_edited_booking_does_not_block_itself(owner, jet_ski, booking):
    entry = await get_availability(owner, jet_ski, bookingId=booking["id"])

    assert entry["status"] == "free"


async def test_start_defaults_to_current_minute(owner, booking, clock):
    clock.set_time("10:20")

    [entry] = await owner.get_json("/availability", durationMinutes=30)

    assert entry["status"] == "booked"


async def test_duration_over_limit_is_rejected(owner):
    response = await owner.get("/availability", params={"durationMinutes": 31 * 24 * 60})

    assert read_error(response) == (422, "validation_failed")


async def test_query_count_does_not_grow_with_fleet(owner, jet_ski, booking, record_queries):
    with record_queries() as small_fleet_statements:
        await get_availability(owner, jet_ski)
    for index in range(5):
        await owner.create_booking(await owner.create_fleet_item(name=f"Kayak {index}"))

    with record_queries() as large_fleet_statements:
        await get_availability(owner, jet_ski)

    assert len(large_fleet_statements) == len(small_fleet_statements)


async def test_postcode_matches_zone_ignoring_case_and_spacing(owner):
    zone = await owner.create_zone(postcodes=["SW1A 1AA"])

    async def match_postcode(postcode):
        return read_json(await owner.get("/delivery-zones/match", params={"postcode": postcode}))

    assert await match_postcode(" sw1a1aa") == {"zoneId": zone["id"]}
    assert await match_postcode("33141") == {"zoneId": None}
