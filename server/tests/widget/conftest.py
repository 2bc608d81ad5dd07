import pytest

from tests.widget.client import WidgetClient


@pytest.fixture
async def widget(owner, anonymous):
    """No minimum notice, so the test date's slots start at 08:00; a 25% deposit."""
    await owner.update_business(minNoticeMinutes=0)
    return WidgetClient(anonymous, owner)


@pytest.fixture
async def pending_booking(widget, jet_ski):
    """10:00 to 11:00 on `jet_ski`: 55.00 with a deposit of 13.75."""
    return await widget.create_booking(jet_ski)
