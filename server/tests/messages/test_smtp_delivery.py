"""From the API, through the outbox and a real SMTP socket, to the attached PDF."""

import asyncio

import pytest

from slipway.core.runtime import Runtime
from slipway.jobs import OUTBOX_JOBS
from tests.documents.api_support import create_delivered_booking
from tests.documents.pdf_reading import extract_pdf_text
from tests.messages.api_support import list_statuses, queue_email
from tests.messages.smtp_server import run_smtp_server
from tests.support.api import read_error, read_json


@pytest.fixture
async def inbox(adapters, owner):
    async with run_smtp_server() as inbox:
        adapters.mail_sender = inbox.create_sender()
        yield inbox


def read_attachment(message):
    [attachment] = message.iter_attachments()
    return attachment.get_filename(), extract_pdf_text(attachment.get_content())


async def run_new_worker(runtime):
    """Dispatch from a runtime with its own connections, as another process would."""
    worker_runtime = Runtime(runtime.settings, runtime.adapters)
    for job in OUTBOX_JOBS:
        await job.run(worker_runtime)
    await worker_runtime.engine.dispose()


async def test_invoice_arrives_from_the_business_with_its_totals(
    owner, jet_ski, inbox, dispatch_outbox
):
    await owner.update_business(email="dock@example.com")
    booking = await create_delivered_booking(owner, jet_ski)
    await owner.record_payment(booking, "50")
    await queue_email(owner, booking, "invoice")

    await dispatch_outbox()

    [message] = inbox.messages
    assert message["From"] == "Harbor Rentals <mail@example.com>"
    assert (message["To"], message["Reply-To"]) == ("elena@example.com", "dock@example.com")
    assert message["Subject"] == "Invoice INV-000001 from Harbor Rentals"
    file_name, text = read_attachment(message)
    assert file_name == "INV-000001.pdf"
    assert "Subtotal $100.00 Delivery $20.00 Tax 10% $12.00 Total $132.00" in text
    assert "Balance due $82.00" in text


@pytest.mark.parametrize("kind", ["invoice", "receipt"])
async def test_half_cent_rounds_up_in_both_bodies_and_the_pdf(
    owner, jet_ski, inbox, dispatch_outbox, kind
):
    await owner.update_business(taxPct="7.25")
    booking = await owner.create_booking(jet_ski)
    await owner.record_payment(booking, "20")
    await queue_email(owner, booking, kind)

    await dispatch_outbox()

    [message] = inbox.messages
    assert "Total: $53.63" in message.get_body(["plain"]).get_content()
    assert "$53.63" in message.get_body(["html"]).get_content()
    assert "Tax 7.25% $3.63 Total $53.63" in read_attachment(message)[1]


async def test_resending_after_a_tax_and_price_change_keeps_number_and_total(
    owner, jet_ski, inbox, dispatch_outbox
):
    booking = await create_delivered_booking(owner, jet_ski)
    await queue_email(owner, booking, "invoice")
    await dispatch_outbox()
    await owner.update_business(taxPct="20")
    read_json(await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"hourlyPrice": "60"}))

    await queue_email(owner, booking, "invoice")
    await dispatch_outbox()

    first, second = map(read_attachment, inbox.messages)
    assert first == second
    assert "Total $132.00" in second[1]


async def test_outage_with_two_workers_delivers_once(owner, booking, inbox, runtime, clock):
    inbox.is_available = False
    await queue_email(owner, booking, "invoice")
    await run_new_worker(runtime)
    assert await list_statuses(owner, booking) == ["pending"]

    inbox.is_available = True
    clock.advance(minutes=1)
    await asyncio.gather(run_new_worker(runtime), run_new_worker(runtime))

    assert len(inbox.messages) == 1
    assert await list_statuses(owner, booking) == ["sent"]


async def test_retries_back_off(owner, booking, inbox, dispatch_outbox, clock):
    inbox.is_available = False
    await queue_email(owner, booking, "confirmation")

    for _ in range(8):
        await dispatch_outbox()
        clock.advance(seconds=5)

    # The attempts are at 0, 5, 15 and 35 seconds.
    assert (await owner.get_booking(booking))["messages"][0]["attemptCount"] == 4


async def test_sending_again_during_an_outage_delivers_once(
    owner, booking, inbox, dispatch_outbox, clock
):
    inbox.is_available = False
    for _ in range(3):
        await queue_email(owner, booking, "invoice")
        await dispatch_outbox()

    inbox.is_available = True
    clock.advance(hours=1)
    await dispatch_outbox()

    assert len(inbox.messages) == 1


async def test_rejected_address_fails_and_can_be_corrected(
    owner, booking, inbox, dispatch_outbox, clock
):
    inbox.recipient_replies["elena@example.com"] = "550 No such user"
    [message] = (await queue_email(owner, booking, "invoice"))["messages"]
    await dispatch_outbox()
    clock.advance(minutes=1)

    correction = {"recipientEmail": "elena.sousa@example.com", "saveRecipient": True}
    updated_booking = await owner.post_json(f"/messages/{message['id']}/resend", correction)
    await dispatch_outbox()

    assert await list_statuses(owner, booking) == ["failed", "sent"]
    assert inbox.messages[0]["To"] == updated_booking["customer"]["email"]
    assert inbox.messages[0]["To"] == "elena.sousa@example.com"
    assert read_attachment(inbox.messages[0])[0] == "INV-000001.pdf"


async def test_only_a_failed_message_can_be_resent(owner, booking):
    [message] = (await queue_email(owner, booking, "invoice"))["messages"]

    response = await owner.post(f"/messages/{message['id']}/resend", json={})

    assert read_error(response) == (409, "message_not_resendable")
