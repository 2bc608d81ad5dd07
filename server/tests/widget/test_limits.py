import asyncio
from collections import Counter

import pytest

from slipway.widget.dependencies import READ_LIMIT, WRITE_LIMIT
from slipway.widget.deposits import DEPOSIT_LIMIT
from tests.support.api import read_error
from tests.support.card_gateway import DECLINED_CARD_NUMBER
from tests.widget.client import WidgetClient, build_customer

LIMIT_ERROR = (429, "too_many_unpaid_bookings")


@pytest.fixture
async def kayaks(owner):
    return [await owner.create_fleet_item(name=f"Kayak {index}") for index in range(11)]


@pytest.mark.parametrize("deposit_pct", ["0", "25"])
async def test_simultaneous_unpaid_bookings_are_capped_per_phone(
    widget, owner, kayaks, deposit_pct
):
    await owner.update_business(depositPct=deposit_pct)
    responses = await asyncio.gather(*(widget.post_booking(kayak) for kayak in kayaks[:6]))
    assert Counter(response.status_code for response in responses) == {201: 3, 429: 3}


async def test_unpaid_bookings_are_capped_per_client(widget, owner, kayaks, create_client):
    for index, kayak in enumerate(kayaks[:10]):
        await widget.create_booking(kayak, customer=build_customer(index))
    assert read_error(await widget.post_booking(kayaks[10])) == LIMIT_ERROR
    other_client = WidgetClient(create_client("192.0.2.1"), owner)
    assert (await other_client.post_booking(kayaks[10])).status_code == 201


async def test_paid_booking_does_not_count_toward_the_cap(widget, kayaks):
    bookings = [await widget.create_booking(kayak) for kayak in kayaks[:3]]
    await widget.post_deposit(bookings[0])
    assert (await widget.post_booking(kayaks[3])).status_code == 201


async def test_expired_bookings_do_not_count_toward_the_cap(widget, kayaks, clock):
    for kayak in kayaks[:3]:
        await widget.create_booking(kayak)
    clock.advance(minutes=30)
    assert (await widget.post_booking(kayaks[3])).status_code == 201


async def test_line_count_is_capped(widget, kayaks):
    assert read_error(await widget.post_booking(*kayaks)) == (422, "validation_failed")


async def test_reads_are_rate_limited_until_the_window_ends(widget, clock):
    for _ in range(READ_LIMIT.max_request_count):
        await widget.get_json("/fleet-items")
    assert read_error(await widget.http.get(widget.url)) == (429, "rate_limited")
    clock.advance(minutes=1)
    assert (await widget.http.get(widget.url)).status_code == 200


async def test_refused_writes_count_toward_the_rate_limit(widget, jet_ski):
    for _ in range(WRITE_LIMIT.max_request_count):
        await widget.post_booking(jet_ski, start="23:00")
    assert read_error(await widget.post_booking(jet_ski)) == (429, "rate_limited")


async def test_card_attempts_are_rate_limited_per_booking(widget, pending_booking):
    for _ in range(DEPOSIT_LIMIT.max_request_count):
        await widget.post_deposit(pending_booking, number=DECLINED_CARD_NUMBER)
    assert read_error(await widget.post_deposit(pending_booking)) == (429, "rate_limited")
