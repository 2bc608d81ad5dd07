import asyncio
from collections import Counter

import pytest

from tests.support.api import CUSTOMER, read_error, read_json
from tests.widget.client import WidgetClient, build_customer

DELIVERY = {"kind": "dropoff", "address": "1 Ocean Drive", "postcode": " 33141 "}


async def test_booking_is_pending_with_source_online(owner, pending_booking):
    stored = await owner.get_booking(pending_booking)
    assert (stored["status"], stored["source"]) == ("pending", "online")
    assert (pending_booking["expiresInSeconds"], pending_booking["waiverUrl"]) == (1800, None)


async def test_quote_and_booking_include_tax_and_delivery(widget, owner, jet_ski):
    await owner.create_zone()
    quote = read_json(await widget.post_quote(jet_ski, minutes=120, delivery=DELIVERY))
    booking = await widget.create_booking(jet_ski, minutes=120, delivery=DELIVERY)
    assert (quote["total"], quote["depositAmount"]) == ("132.00", "33.00")
    assert {name: booking[name] for name in quote} == quote


async def test_total_rounds_half_up(widget, owner, jet_ski):
    await owner.update_business(taxPct="7.25")
    quote = read_json(await widget.post_quote(jet_ski))
    assert (quote["total"], quote["depositAmount"]) == ("53.63", "13.41")


async def test_deposit_has_the_precision_of_the_currency(create_owner, anonymous):
    owner = await create_owner(currency="JPY")
    item = await owner.create_fleet_item(hourlyPrice="4500")
    quote = read_json(await WidgetClient(anonymous, owner).post_quote(item))
    assert (quote["total"], quote["depositAmount"]) == ("4950", "1238")


async def test_prices_in_the_request_are_ignored(widget, jet_ski):
    line = {"fleetItemId": jet_ski["id"], "durationMinutes": 60, "price": "1", "keepPrice": True}
    booking = await widget.create_booking(lines=[line], total="1", depositAmount="0")
    assert (booking["total"], booking["depositAmount"]) == ("55.00", "13.75")


async def test_changed_total_refuses_the_booking(widget, jet_ski):
    response = await widget.post_booking(jet_ski, expectedTotal="50.00")
    assert read_error(response) == (409, "price_changed")


async def test_postcode_outside_every_zone_stops_the_booking(widget, owner, jet_ski):
    zone = await owner.create_zone()
    delivery = DELIVERY | {"postcode": "90210", "zoneId": zone["id"]}
    response = await widget.post_booking(jet_ski, delivery=delivery)
    assert read_error(response) == (422, "outside_delivery_area")


async def test_zone_without_postcodes_is_chosen_by_id(widget, owner, jet_ski):
    zone = await owner.create_zone(name="Marina", postcodes=[])
    delivery = {"kind": "pickup", "address": "Slip 4", "zoneId": zone["id"]}
    booking = await widget.create_booking(jet_ski, delivery=delivery)
    assert (booking["deliveryZoneName"], booking["deliveryFee"]) == ("Marina", "20.00")


@pytest.mark.parametrize(
    ("options", "path"),
    [
        ({"customer": CUSTOMER | {"email": ""}}, "customer.email"),
        ({"customer": CUSTOMER | {"phone": "12345"}}, "customer.phone"),
        ({"riderCount": 3}, "riderCount"),
        ({"minutes": 721}, "lines.0.durationMinutes"),
    ],
)
async def test_invalid_input_names_its_field(widget, jet_ski, options, path):
    body = read_json(await widget.post_booking(jet_ski, **options), 422)
    assert [field["path"] for field in body["fields"]] == [path]


async def test_repeated_fleet_item_gets_422(widget, jet_ski):
    assert read_error(await widget.post_booking(jet_ski, jet_ski)) == (422, "duplicate_fleet_item")


async def test_conflict_reveals_nothing_of_the_other_booking(widget, jet_ski, booking):
    body = read_json(await widget.post_booking(jet_ski, customer=build_customer(1)), 409)
    assert (body["code"], set(body)) == ("booking_conflict", {"code", "message"})


async def test_known_phone_neither_changes_nor_reveals_the_customer(
    widget, owner, jet_ski, booking
):
    customer = CUSTOMER | {"email": "stranger@example.com"}
    response = await widget.post_booking(jet_ski, start="14:00", customer=customer)
    assert "example.com" not in response.text
    stored_customer = await owner.get_json(f"/customers/{booking['customerId']}")
    assert stored_customer["email"] == CUSTOMER["email"]
    assert (await owner.get_booking(response.json()))["customer"]["email"] == customer["email"]


async def test_simultaneous_customers_produce_one_booking(widget, jet_ski):
    requests = [widget.post_booking(jet_ski, customer=build_customer(index)) for index in range(12)]
    responses = await asyncio.gather(*requests)
    assert Counter(response.status_code for response in responses) == {201: 1, 409: 11}


async def test_double_submit_with_one_key_returns_one_booking(widget, jet_ski):
    headers = {"Idempotency-Key": "double-click"}
    first, second = await asyncio.gather(
        *(widget.create_booking(jet_ski, headers=headers) for _ in range(2))
    )
    assert first["id"] == second["id"]


async def test_booking_confirms_at_once_without_card_gateway(widget, jet_ski, adapters):
    adapters.card_gateway = None
    booking = await widget.create_booking(jet_ski)
    assert (booking["status"], booking["dockAmount"]) == ("confirmed", "55.00")


async def test_booking_confirms_at_once_without_deposit(widget, owner, jet_ski):
    await owner.update_business(depositPct="0")
    assert (await widget.create_booking(jet_ski))["status"] == "confirmed"


async def test_token_is_not_valid_for_another_business(pending_booking, other_owner, anonymous):
    url = WidgetClient(anonymous, other_owner).url
    response = await anonymous.get(f"{url}/bookings/{pending_booking['token']}")
    assert read_error(response) == (404, "not_found")


async def test_booking_id_is_not_a_token(widget, pending_booking):
    response = await widget.http.get(f"{widget.url}/bookings/{pending_booking['id']}")
    assert read_error(response) == (401, "invalid_token")
