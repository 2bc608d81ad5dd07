from datetime import date, timedelta

import pytest

from slipway.waivers.riders import calculate_age
from tests.support.api import read_error
from tests.support.clock import TEST_DATE
from tests.waivers.signing import build_person, create_device_client

EIGHTEEN_ON_RENTAL_DATE = TEST_DATE.replace(year=TEST_DATE.year - 18)
CHILDREN = [build_person("Mia Sousa", "2016-03-02"), build_person("Leo Sousa", "2018-09-30")]


def test_leap_day_birthday_falls_on_the_first_of_march():
    assert calculate_age(date(2008, 2, 29), date(2026, 2, 28)) == 17
    assert calculate_age(date(2008, 2, 29), date(2026, 3, 1)) == 18


async def test_rider_one_day_under_18_needs_a_guardian(signer):
    person = build_person(date_of_birth=str(EIGHTEEN_ON_RENTAL_DATE + timedelta(days=1)))
    assert read_error(await signer.post_party(signer=person)) == (422, "guardian_required")


async def test_age_is_taken_on_the_local_rental_date(owner, jet_ski):
    tomorrow = TEST_DATE + timedelta(days=1)
    booking = await owner.create_booking(jet_ski, startsAt=f"{tomorrow}T23:00:00-04:00")
    device = create_device_client(owner, booking)
    statuses = []
    for day_count in (1, 2):
        date_of_birth = str(EIGHTEEN_ON_RENTAL_DATE + timedelta(days=day_count))
        response = await device.post_party(signer=build_person(date_of_birth=date_of_birth))
        statuses.append(response.status_code)
    assert statuses == [200, 422]


async def test_guardian_signs_for_themselves_and_children(signer, owner, booking):
    await signer.sign(minors=CHILDREN, relationship="Mother")
    updated = await owner.get_booking(booking)
    assert updated["signedWaiverCount"] == 3
    assert {waiver["riderName"]: waiver["guardianName"] for waiver in updated["waivers"]} == {
        "Elena Sousa": None,
        "Mia Sousa": "Elena Sousa",
        "Leo Sousa": "Elena Sousa",
    }


async def test_guardian_who_does_not_ride_is_not_counted(signer):
    confirmation = await signer.sign(minors=CHILDREN, relationship="Mother", isSignerRiding=False)
    assert confirmation["riderNames"] == ["Mia Sousa", "Leo Sousa"]
    assert confirmation["form"]["signedWaiverCount"] == 2


@pytest.mark.parametrize(
    ("party", "expected_code"),
    [
        ({"signer": build_person(date_of_birth="2090-01-01")}, "invalid_date_of_birth"),
        ({"signer": build_person(date_of_birth="1090-01-01")}, "invalid_date_of_birth"),
        ({"minors": [build_person("Tom")], "relationship": "Sister"}, "rider_is_adult"),
        ({"minors": [CHILDREN[0]] * 2, "relationship": "Mother"}, "duplicate_rider"),
        ({"minors": CHILDREN}, "relationship_required"),
        ({"isSignerRiding": False}, "rider_required"),
    ],
)
async def test_invalid_party_is_refused(device, party, expected_code):
    assert read_error(await device.post_party(**party)) == (422, expected_code)


async def test_same_name_and_date_of_birth_count_once(device, link):
    await device.sign(signer=build_person("José O’Neil"))
    confirmation = await link.sign(signer=build_person("  jose   o'neil "))
    assert confirmation["form"]["signedWaiverCount"] == 1


async def test_same_name_with_another_date_of_birth_counts_twice(device):
    await device.sign()
    confirmation = await device.sign(signer=build_person(date_of_birth="1961-01-20"))
    assert confirmation["form"]["signedWaiverCount"] == 2
