import asyncio

import pytest

from tests.support.api import read_error, read_json
from tests.support.clock import get_iso_time


async def post_payment(client, booking, amount, **options):
    body = {"amount": amount, "method": "cash"}
    return await client.post(f"/bookings/{booking['id']}/payments", json=body, **options)


async def void_first_payment(client, booking):
    return await client.post(
        f"/payments/{booking['payments'][0]['id']}/void", json={"reason": "Typo"}
    )


async def test_split_payments_reduce_the_balance(owner, booking):
    await owner.record_payment(booking, "20", "cash")
    assert (await owner.record_payment(booking, "15.50", "zelle"))["balance"] == "19.50"


async def test_overpayment_gives_a_negative_balance(owner, booking):
    assert (await owner.record_payment(booking, "60"))["balance"] == "-5.00"


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("35,50", "35.50"),
        (" $35.50 ", "35.50"),
        ("35.5", "35.50"),
        ("1,250.00", "1250.00"),
        ("1.250,00", "1250.00"),
        ("1 250", "1250.00"),
    ],
)
async def test_typed_amount_equals_clean_input(owner, booking, typed, expected):
    assert (await owner.record_payment(booking, typed))["paidAmount"] == expected


@pytest.mark.parametrize(
    ("typed", "expected_type"),
    [
        ("1,250", "ambiguous_amount"),
        ("1.250", "ambiguous_amount"),
        ("1.2345", "amount_too_precise"),
        ("0", "greater_than"),
        ("-5", "greater_than"),
        ("1e3", "invalid_amount"),
        ("NaN", "invalid_amount"),
    ],
)
async def test_bad_amount_is_refused_with_its_cause(owner, booking, typed, expected_type):
    error = read_json(await post_payment(owner, booking, typed), 422)
    assert error["fields"][0]["type"] == expected_type


async def test_retry_with_the_same_key_records_one_payment(owner, booking):
    for _ in range(2):
        await post_payment(owner, booking, "50", headers={"Idempotency-Key": "key-1"})
    assert (await owner.get_booking(booking))["paidAmount"] == "50.00"


async def test_concurrent_payments_are_all_counted(owner, booking):
    await asyncio.gather(*(post_payment(owner, booking, "1") for _ in range(20)))
    assert (await owner.get_booking(booking))["paidAmount"] == "20.00"


async def test_offline_payment_is_accepted_on_a_cancelled_booking(owner, booking):
    await owner.post_json(f"/bookings/{booking['id']}/cancel")
    assert (await owner.record_payment(booking, "20"))["balance"] == "-20.00"


async def test_offline_payment_keeps_both_times(owner, booking, clock):
    clock.set_time("13:00")
    [payment] = (await owner.record_payment(booking, "20", occurredAt=get_iso_time("11:40")))[
        "payments"
    ]
    assert payment["occurredAt"] == get_iso_time("11:40")
    assert payment["receivedAt"] == get_iso_time("13:00")


async def test_recorder_voids_a_payment_on_the_same_day(staff, booking):
    voided = read_json(await void_first_payment(staff, await staff.record_payment(booking, "500")))
    assert (voided["balance"], voided["payments"][0]["voidReason"]) == ("55.00", "Typo")


async def test_only_the_recorder_can_void(owner, staff, booking):
    response = await void_first_payment(staff, await owner.record_payment(booking, "20"))
    assert read_error(response) == (403, "not_payment_recorder")


async def test_void_is_refused_on_the_next_business_day(owner, booking, clock):
    clock.set_time("23:50")
    paid = await owner.record_payment(booking, "20")
    clock.advance(minutes=10)
    assert read_error(await void_first_payment(owner, paid)) == (409, "void_too_late")


async def test_payment_is_voided_once(owner, booking):
    paid = await owner.record_payment(booking, "20")
    await asyncio.gather(*(void_first_payment(owner, paid) for _ in range(3)))
    assert (await owner.get_booking(booking))["paidAmount"] == "0.00"


async def test_receipt_is_emailed_in_the_same_step(owner, booking, dispatch_outbox, sender):
    await owner.record_payment(booking, "20", receiptEmail="elena@example.com")
    await dispatch_outbox()
    [email] = [message for message in sender.messages if message.channel == "email"]
    assert email.attachments[0].content_type == "application/pdf"
