import asyncio

from tests.support.api import read_error


async def test_postcodes_are_cleaned_and_deduplicated(owner):
    zone = await owner.create_zone(postcodes=["sw1a1aa", " sw1a  1aa ", "", "33141"])
    assert zone["postcodes"] == ["SW1A 1AA", "33141"]


async def test_postcode_cannot_select_two_zones(owner):
    await owner.create_zone(postcodes=["33141"])
    body = {"name": "South Beach", "fee": "30", "postcodes": ["33 141"]}
    assert read_error(await owner.post("/delivery-zones", json=body)) == (422, "postcode_in_use")


async def test_update_changes_only_the_given_fields(owner):
    zone = await owner.create_zone()
    await owner.patch(f"/delivery-zones/{zone['id']}", json={"fee": "22,5"})
    assert await owner.get_json("/delivery-zones") == [zone | {"fee": "22.50"}]


async def test_deleted_zone_leaves_the_list(owner):
    zone = await owner.create_zone()
    await owner.delete(f"/delivery-zones/{zone['id']}")
    assert await owner.get_json("/delivery-zones") == []


async def test_concurrent_zones_cannot_share_a_postcode(owner):
    bodies = [{"name": f"Zone {index}", "fee": "5", "postcodes": ["33141"]} for index in range(4)]
    responses = await asyncio.gather(*(owner.post("/delivery-zones", json=body) for body in bodies))
    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]
