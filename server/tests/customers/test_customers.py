import pytest

from tests.support.api import CUSTOMER, read_error

JOSE = {"name": "José O’Neil-Łukasz", "phone": "305 555 0177", "email": "Jose@Marina.example.com"}


async def search_names(client, search):
    return [customer["name"] for customer in await client.get_json("/customers", search=search)]


@pytest.mark.parametrize("phone", ["(202) 555-0142", "+1 202 555 0142", "202.555.0142"])
async def test_phone_is_stored_in_e164_format(owner, phone):
    customer = await owner.post_json("/customers", CUSTOMER | {"phone": phone})
    assert customer["phone"] == "+12025550142"


@pytest.mark.parametrize("phone", ["12345", "555-0142", "call me"])
async def test_impossible_phone_is_refused(owner, phone):
    response = await owner.post("/customers", json=CUSTOMER | {"phone": phone})
    assert read_error(response) == (422, "invalid_phone")


@pytest.mark.parametrize(
    "search", ["JOSE", "oneil", "lukasz josé", "(305) 555-01", "+1 305", "0177", "@marina"]
)
async def test_search_ignores_case_accents_and_punctuation(owner, search):
    await owner.post_json("/customers", JOSE)
    await owner.post_json("/customers", CUSTOMER)
    assert await search_names(owner, search) == [JOSE["name"]]


async def test_search_finds_a_national_number_with_its_trunk_prefix(create_owner):
    owner = await create_owner(country="GB")
    await owner.post_json("/customers", {"name": "Tom", "phone": "+44 7700 900123"})
    assert await search_names(owner, "07700 900") == ["Tom"]


async def test_search_treats_wildcards_as_text(owner):
    await owner.post_json("/customers", CUSTOMER)
    assert await search_names(owner, "%") == []


async def test_empty_search_lists_the_most_recently_booked_first(owner, jet_ski, clock):
    jose = await owner.post_json("/customers", JOSE)
    clock.advance(minutes=1)
    await owner.post_json("/customers", CUSTOMER)
    clock.advance(minutes=1)
    await owner.create_booking(jet_ski, customerId=jose["id"])
    assert await search_names(owner, "") == [JOSE["name"], CUSTOMER["name"]]


async def test_renamed_customer_is_found_by_the_new_name(owner, booking):
    await owner.patch(f"/customers/{booking['customerId']}", json={"name": "Elena Ruiz"})
    assert await search_names(owner, "ruiz") == ["Elena Ruiz"]


async def test_detail_sums_the_balance_of_all_bookings(owner, jet_ski, booking):
    await owner.create_booking(jet_ski, start="14:00")
    await owner.record_payment(booking, "30")
    customer = await owner.get_json(f"/customers/{booking['customerId']}")
    assert (customer["rentalCount"], customer["balance"]) == (2, "80.00")


async def test_same_phone_with_another_name_is_another_customer(owner, jet_ski, booking):
    sibling = CUSTOMER | {"name": "Rui Sousa"}
    second = await owner.create_booking(jet_ski, start="14:00", customer=sibling)
    assert second["customerId"] != booking["customerId"]


async def test_delete_is_refused_with_an_open_booking(owner, booking):
    response = await owner.delete(f"/customers/{booking['customerId']}")
    assert read_error(response) == (409, "customer_in_use")


async def test_deleted_customer_leaves_the_search(owner):
    customer = await owner.post_json("/customers", CUSTOMER)
    await owner.delete(f"/customers/{customer['id']}")
    assert await search_names(owner, "elena") == []
