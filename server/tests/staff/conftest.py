import pytest

from tests.support.api import read_json


@pytest.fixture
def post_invitation(owner):
    async def send_request(headers=None, **overrides):
        address = {} if "phone" in overrides else {"email": "ivy@example.com"}
        body = {"name": "Ivy Invitee", "role": "staff", **address, **overrides}
        return await owner.post("/staff", json=body, headers=headers)

    return send_request


@pytest.fixture
async def invitation(post_invitation):
    return read_json(await post_invitation(), 201)


@pytest.fixture
async def second_owner(owner, staff):
    read_json(await owner.patch(f"/staff/{staff.staff_id}", json={"role": "owner"}))
    return staff
