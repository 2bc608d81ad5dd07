import pytest

from slipway.payments.jobs import settle_pending_payments
from tests.support.api import CUSTOMER, read_json
from tests.support.card_gateway import DECLINED_CARD_NUMBER


@pytest.fixture
def read_messages(sender, dispatch_outbox):
    async def dispatch_and_read(recipient):
        await dispatch_outbox()
        return [message for message in sender.messages if message.recipient == recipient]

    return dispatch_and_read


async def test_unpaid_booking_sends_nothing(widget, owner, pending_booking, read_messages):
    await widget.post_deposit(pending_booking, number=DECLINED_CARD_NUMBER)
    assert await read_messages(CUSTOMER["email"]) == []
    assert await read_messages(owner.staff_id) == []


async def test_deposit_sends_receipt_waiver_link_and_push_once(
    widget, owner, pending_booking, read_messages
):
    await widget.post_deposit(pending_booking)
    booking = read_json(await widget.post_deposit(pending_booking))
    emails = await read_messages(CUSTOMER["email"])
    assert sorted(len(email.attachments) for email in emails) == [0, 1]
    assert any(booking["waiverUrl"] in email.body for email in emails)
    assert len(await read_messages(owner.staff_id)) == 1


async def test_deposit_that_a_job_settles_sends_the_same_emails(
    widget, pending_booking, card_gateway, clock, runtime, read_messages
):
    card_gateway.outage = "response_lost"
    await widget.post_deposit(pending_booking)
    card_gateway.outage = None
    clock.advance(minutes=1)
    await settle_pending_payments(runtime)
    assert len(await read_messages(CUSTOMER["email"])) == 2


async def test_pay_at_the_dock_booking_sends_waiver_link_and_push(
    widget, owner, jet_ski, read_messages
):
    await owner.update_business(depositPct="0")
    booking = await widget.create_booking(jet_ski)
    [email] = await read_messages(CUSTOMER["email"])
    assert booking["waiverUrl"] in email.body
    assert len(await read_messages(owner.staff_id)) == 1
