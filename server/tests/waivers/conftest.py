import pytest

from tests.waivers.signing import create_device_client, create_link_client


@pytest.fixture
def device(owner, booking):
    return create_device_client(owner, booking)


@pytest.fixture
async def link(anonymous, owner, booking):
    return await create_link_client(anonymous, owner, booking)


@pytest.fixture(params=["device", "link"])
def signer(request, device, link):
    """Runs a test once on the staff device and once through the web link."""
    return {"device": device, "link": link}[request.param]
