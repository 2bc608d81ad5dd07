import asyncio

import pytest

from tests.support.api import build_booking, read_error
from tests.support.clock import get_iso_time

KEY = {"Idempotency-Key": "key-1"}


def build_delivery(**values):
    return {"kind": "dropoff", "address": "1 Collins Ave", **values}


async def test_totals_include_delivery_and_tax(owner, jet_ski):
    zone = await owner.create_zone()
    delivery = build_delivery(zoneId=zone["id"])
    booking = await owner.create_booking(jet_ski, minutes=120, delivery=delivery)
    assert (booking["tax"], booking["total"]) == ("12.00", "132.00")


async def test_total_rounds_half_up(owner, jet_ski):
    await owner.update_business(taxPct="7.25")
    assert (await owner.create_booking(jet_ski))["total"] == "53.63"


async def test_yen_has_no_decimal_places(create_owner):
    owner = await create_owner(currency="JPY")
    booking = await owner.create_booking(await owner.create_fleet_item(hourlyPrice="5005"))
    assert (booking["total"], booking["paidAmount"]) == ("5506", "0")


async def test_booking_without_a_start_begins_in_the_current_minute(owner, jet_ski, clock):
    clock.set_time("10:42:31")
    booking = await owner.create_booking(jet_ski, startsAt=None, source="walkup")
    assert booking["startsAt"] == get_iso_time("10:42")


async def test_start_in_another_offset_is_the_same_instant(owner, jet_ski):
    booking = await owner.create_booking(jet_ski, startsAt="2027-07-10T23:00:00+09:00")
    assert booking["startsAt"] == "2027-07-10T14:00:00Z"


async def test_duration_is_elapsed_time_across_daylight_saving(owner, jet_ski):
    booking = await owner.create_booking(jet_ski, startsAt="2027-03-14T01:30:00-05:00")
    assert booking["endsAt"] == "2027-03-14T07:30:00Z"


async def test_rider_count_defaults_to_one_per_line(owner, jet_ski):
    second = await owner.create_fleet_item(name="Spark 2")
    assert (await owner.create_booking(jet_ski, second))["riderCount"] == 2


async def test_rider_count_above_capacity_is_refused(owner, jet_ski):
    assert read_error(await owner.post_booking(jet_ski, riderCount=3)) == (422, "too_many_riders")


@pytest.mark.parametrize("postcode", ["33141", " 33 141 ", "33141-1234"])
async def test_postcode_selects_the_zone(owner, jet_ski, postcode):
    await owner.create_zone()
    booking = await owner.create_booking(jet_ski, delivery=build_delivery(postcode=postcode))
    assert booking["delivery"]["zoneName"] == "North Beach"


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [({"postcode": "99999"}, "outside_delivery_area"), ({}, "zone_required")],
)
async def test_delivery_without_a_zone_is_refused(owner, jet_ski, values, expected_code):
    await owner.create_zone()
    response = await owner.post_booking(jet_ski, delivery=build_delivery(**values))
    assert read_error(response) == (422, expected_code)


async def test_other_business_customer_is_not_found(other_owner, booking):
    fleet_item = await other_owner.create_fleet_item()
    response = await other_owner.post_booking(fleet_item, customerId=booking["customerId"])
    assert response.status_code == 404


async def test_other_business_zone_is_not_found(owner, other_owner, jet_ski):
    delivery = build_delivery(zoneId=(await other_owner.create_zone())["id"])
    assert (await owner.post_booking(jet_ski, delivery=delivery)).status_code == 404


async def test_refused_booking_stores_no_customer(owner, jet_ski, booking):
    await owner.post_booking(jet_ski, customer={"name": "Noah", "phone": "3055550111"})
    assert await owner.get_json("/customers", search="noah") == []


async def test_concurrent_retries_with_one_key_all_return_one_booking(owner, jet_ski):
    body = build_booking(jet_ski)
    requests = (owner.post("/bookings", json=body, headers=KEY) for _ in range(5))
    responses = await asyncio.gather(*requests)
    assert {(item.status_code, item.json()["number"]) for item in responses} == {(201, 1001)}


async def test_key_with_another_body_is_refused(owner, jet_ski):
    await owner.post("/bookings", json=build_booking(jet_ski), headers=KEY)
    response = await owner.post(
        "/bookings", json=build_booking(jet_ski, start="14:00"), headers=KEY
    )
    assert read_error(response) == (422, "idempotency_key_reused")


async def test_key_belongs_to_one_caller(owner, staff, jet_ski):
    await owner.post("/bookings", json=build_booking(jet_ski), headers=KEY)
    response = await staff.post("/bookings", json=build_booking(jet_ski), headers=KEY)
    assert read_error(response) == (409, "booking_conflict")


async def test_quote_names_a_longer_preset_that_costs_less(owner):
    fleet_item = await owner.create_fleet_item(presets=[{"durationMinutes": 240, "price": "140"}])
    quote = await owner.post_json("/bookings/quote", build_booking(fleet_item, minutes=180))
    assert quote["lines"][0]["cheaperPreset"] == {"durationMinutes": 240, "price": "140.00"}
