from dataclasses import replace
from uuid import UUID

import pytest

from slipway.bookings.models import Booking
from slipway.messages import staff_emails
from slipway.messages.booking_emails import enqueue_booking_email
from slipway.waivers.links import build_waiver_url
from tests.documents.api_support import get_documents
from tests.messages.api_support import list_statuses, post_email, queue_email
from tests.support.api import CUSTOMER, build_edit, read_error, read_json
from tests.support.clock import get_iso_time


@pytest.fixture
async def booking_without_email(owner, jet_ski):
    return await owner.create_booking(jet_ski, customer=CUSTOMER | {"email": None})


@pytest.fixture
def deliver_email(owner, sender, dispatch_outbox):
    async def send_and_read(booking, kind):
        await queue_email(owner, booking, kind)
        await dispatch_outbox()
        return [message for message in sender.messages if message.channel == "email"][-1]

    return send_and_read


async def get_stored_email(owner, booking):
    return (await owner.get_json(f"/customers/{booking['customerId']}"))["email"]


async def test_missing_address_is_refused_without_issuing_an_invoice(owner, booking_without_email):
    response = await post_email(owner, booking_without_email, "invoice")

    assert read_error(response) == (422, "recipient_required")
    assert (await get_documents(owner, booking_without_email))["invoice"]["invoiceNumber"] is None


async def test_enqueue_without_an_address_queues_nothing(booking_without_email, open_context):
    async with open_context() as context:
        booking_id = UUID(booking_without_email["id"])

        assert await enqueue_booking_email(context, booking_id, "confirmation") is None


@pytest.mark.parametrize(("save", "expected_email"), [(True, "new@example.com"), (False, None)])
async def test_typed_address_is_saved_only_on_request(
    staff, booking_without_email, save, expected_email
):
    body = {"recipientEmail": " New@Example.com ", "saveRecipient": save}

    booking = await queue_email(staff, booking_without_email, "invoice", **body)

    [message] = booking["messages"]
    assert (message["recipient"], message["staffName"]) == ("new@example.com", "Sam Staff")
    assert await get_stored_email(staff, booking) == expected_email


async def test_saving_on_an_online_booking_leaves_the_stored_customer(owner, booking, open_context):
    async with open_context() as context:
        record = await context.get_record(Booking, UUID(booking["id"]))
        record.contact_name, record.contact_phone = "E. Sousa", "+12025550142"

    updated_booking = await queue_email(
        owner, booking, "invoice", recipientEmail="new@example.com", saveRecipient=True
    )

    assert updated_booking["customer"]["email"] == "new@example.com"
    assert await get_stored_email(owner, booking) == "elena@example.com"


async def test_malformed_address_is_refused(owner, booking):
    response = await post_email(owner, booking, "invoice", recipientEmail="elena@example")

    assert response.status_code == 422


async def test_retry_with_the_same_key_queues_one_message(owner, booking):
    owner.headers["Idempotency-Key"] = "key-1"

    for _ in range(2):
        await queue_email(owner, booking, "invoice")

    assert await list_statuses(owner, booking) == ["pending"]


@pytest.mark.parametrize(
    ("kind", "expected_code"),
    [("receipt", "no_payments"), ("cancellation", "invalid_booking_status")],
)
async def test_message_that_would_be_untrue_is_refused(owner, booking, kind, expected_code):
    assert read_error(await post_email(owner, booking, kind)) == (409, expected_code)


async def test_business_is_rate_limited(owner, booking, monkeypatch):
    limit = replace(staff_emails.BUSINESS_EMAIL_LIMIT, max_request_count=1)
    monkeypatch.setattr(staff_emails, "BUSINESS_EMAIL_LIMIT", limit)
    await queue_email(owner, booking, "invoice")

    assert read_error(await post_email(owner, booking, "invoice")) == (429, "rate_limited")


async def test_confirmation_gives_time_balance_and_terms(owner, booking, deliver_email):
    await owner.update_business(cancellationTerms="Free until the day before.")

    message = await deliver_email(booking, "confirmation")

    assert message.subject == "Booking #1001 is confirmed for Saturday, July 10"
    assert "Spark 1 (July 10, 10:00 AM – 11:00 AM): $50.00" in message.body
    assert "Balance due: $55.00" in message.body
    assert "Free until the day before." in message.body


async def test_confirmation_carries_the_waiver_link_and_marks_it_sent(
    owner, booking, deliver_email, open_context
):
    message = await deliver_email(booking, "confirmation")

    async with open_context() as context:
        assert build_waiver_url(context, UUID(booking["id"])) in message.html
    assert (await owner.get_booking(booking))["waiverLinkSentAt"] is not None


async def test_confirmation_omits_the_waiver_link_once_every_rider_has_signed(
    booking, deliver_email, open_context
):
    async with open_context() as context:
        (await context.get_record(Booking, UUID(booking["id"]))).signed_waiver_count = 1

    assert "waiver" not in (await deliver_email(booking, "confirmation")).body


async def test_change_gives_the_new_time(owner, booking, deliver_email):
    read_json(await owner.put_booking(booking, startsAt=get_iso_time("14:00")))

    message = await deliver_email(booking, "change")

    assert "2:00 PM – 3:00 PM" in message.body
    assert "10:00 AM" not in message.body


@pytest.mark.parametrize(
    ("fee", "expected_text"),
    [
        ("0", "You have a credit of $20.00 with us."),
        ("20", "You have nothing to pay."),
        ("30", "$10.00 of the cancellation fee is still due."),
    ],
)
async def test_cancellation_says_what_is_owed(owner, booking, deliver_email, fee, expected_text):
    await owner.record_payment(booking, "20")
    await owner.post_json(f"/bookings/{booking['id']}/cancel", {"cancellationFee": fee})

    assert expected_text in (await deliver_email(booking, "cancellation")).body


async def test_queued_confirmation_is_dropped_after_cancellation(owner, booking, dispatch_outbox):
    await queue_email(owner, booking, "confirmation")
    await owner.post_json(f"/bookings/{booking['id']}/cancel", {})

    await dispatch_outbox()

    assert await list_statuses(owner, booking) == ["cancelled"]


async def test_queued_receipt_is_dropped_after_its_payment_is_voided(
    owner, booking, dispatch_outbox
):
    [payment] = (await owner.record_payment(booking, "20"))["payments"]
    await queue_email(owner, booking, "receipt")
    await owner.post_json(f"/payments/{payment['id']}/void", {"reason": "Mistyped"})

    await dispatch_outbox()

    assert await list_statuses(owner, booking) == ["cancelled"]


async def test_queued_email_is_dropped_when_the_customer_changes(owner, booking, dispatch_outbox):
    await queue_email(owner, booking, "invoice")
    customer = await owner.post_json("/customers", {"name": "Tom Okafor", "phone": "2025550199"})
    edit = build_edit(booking) | {"customerId": customer["id"]}
    read_json(await owner.put(f"/bookings/{booking['id']}", json=edit))

    await dispatch_outbox()

    assert await list_statuses(owner, booking) == ["cancelled"]
