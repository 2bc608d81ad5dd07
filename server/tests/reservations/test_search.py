from datetime import timedelta

import pytest

from slipway.bookings.creation import create_booking
from slipway.bookings.requests import BookingInput
from slipway.customers.schemas import CustomerContact
from slipway.customers.service import create_customer
from slipway.reservations.search import MAX_RESULT_COUNT, RECENT_CUSTOMER_COUNT
from tests.support.api import build_booking, read_json
from tests.support.clock import TEST_DATE, get_iso_time

JOSE = {"name": "José O'Núñez", "phone": "(305) 555-7788", "email": "jose@harbor.example"}


async def search_numbers(client, search):
    bookings = await client.get_json("/bookings/search", search=search)
    return [booking["number"] for booking in bookings]


def get_start(day_offset):
    return get_iso_time("10:00", TEST_DATE + timedelta(days=day_offset))


@pytest.mark.parametrize(
    "search", ["JOSE", "o'nunez", " núñez  jos ", "555-7788", "+1 (305) 555 77", "harbor.example"]
)
async def test_search_ignores_case_accents_and_phone_punctuation(owner, jet_ski, booking, search):
    expected = await owner.create_booking(jet_ski, startsAt=get_start(30), customer=JOSE)

    assert await search_numbers(owner, search) == [expected["number"]]


async def test_booking_number_precedes_phone_matches(owner, jet_ski):
    expected = await owner.create_booking(jet_ski, startsAt=get_start(30))
    number = expected["number"]
    phone_match = await owner.create_booking(
        jet_ski, customer=JOSE | {"phone": f"305555{number:04}"}
    )

    assert await search_numbers(owner, str(number)) == [number, phone_match["number"]]
    assert await search_numbers(owner, f"# {number}") == [number]


async def test_results_are_ordered_by_distance_from_now(owner, jet_ski):
    numbers = {
        offset: (await owner.create_booking(jet_ski, startsAt=get_start(offset)))["number"]
        for offset in (20, -3, 1)
    }

    assert await search_numbers(owner, "elena") == [numbers[1], numbers[-3], numbers[20]]


async def test_todays_booking_is_found_among_many_newer_matches(owner, jet_ski, booking, clock):
    for index in range(1, MAX_RESULT_COUNT + 2):
        clock.advance(minutes=1)
        customer = {"name": f"Elena {index}", "phone": "2025550142"}
        await owner.create_booking(jet_ski, startsAt=get_start(index), customer=customer)

    numbers = await search_numbers(owner, "elena")

    assert (numbers[0], len(numbers)) == (booking["number"], MAX_RESULT_COUNT)


async def test_search_finds_typed_contact_of_online_booking(owner, jet_ski, open_context):
    request = BookingInput.model_validate(
        build_booking(jet_ski, startsAt=get_start(30), customer=JOSE)
    )
    async with open_context() as context:
        booking = await create_booking(context, request, "online")
    changes = {"name": "Someone Else", "email": None}
    read_json(await owner.patch(f"/customers/{booking.customer_id}", json=changes))

    assert await search_numbers(owner, "jose") == [booking.number]


@pytest.mark.parametrize("search", ["", "e", "%%", "__", "e%a", "\\\\", "//", "';--", "9" * 30])
async def test_short_or_wildcard_text_matches_nothing(owner, booking, search):
    assert await search_numbers(owner, search) == []


async def test_deleted_booking_is_not_found(owner, booking):
    await owner.delete(f"/bookings/{booking['id']}")

    assert await search_numbers(owner, "elena") == []


async def test_other_business_finds_nothing(other_owner, booking):
    assert await search_numbers(other_owner, "elena") == []
    assert await search_numbers(other_owner, str(booking["number"])) == []


@pytest.mark.parametrize("search", ["li wu", "wu", "555 7788"])
async def test_customer_beyond_recent_ones_is_found(owner, jet_ski, open_context, clock, search):
    customer = JOSE | {"name": "Li Wu"}
    expected = await owner.create_booking(jet_ski, startsAt=get_start(-400), customer=customer)
    clock.advance(minutes=1)
    async with open_context() as context:
        for index in range(RECENT_CUSTOMER_COUNT):
            create_customer(context, CustomerContact(name=f"Guest {index}", phone="2025550142"))

    assert await search_numbers(owner, search) == [expected["number"]]
