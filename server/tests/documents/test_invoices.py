import asyncio
from uuid import UUID

import pytest

from slipway.documents import invoices
from tests.documents.api_support import (
    create_delivered_booking,
    download_text,
    get_documents,
    issue_invoice,
    read_invoice_text,
)
from tests.support.api import build_edit, read_json


async def create_bookings(owner, jet_ski, count):
    return [
        await owner.create_booking(jet_ski, start=f"{8 + index:02}:00", minutes=30)
        for index in range(count)
    ]


async def test_concurrent_invoices_are_numbered_without_gaps(owner, jet_ski):
    bookings = await create_bookings(owner, jet_ski, 8)

    links = await asyncio.gather(*(issue_invoice(owner, booking) for booking in bookings * 3))

    assert {link["invoiceNumber"] for link in links} == {f"INV-00000{n}" for n in range(1, 9)}
    assert len({link["id"] for link in links}) == 8


async def test_rolled_back_invoice_leaves_no_gap(owner, booking, open_context):
    with pytest.raises(RuntimeError):
        async with open_context() as context:
            await invoices.issue_invoice(context, UUID(booking["id"]))
            raise RuntimeError("request failed")

    assert (await issue_invoice(owner, booking))["invoiceNumber"] == "INV-000001"


async def test_each_business_has_its_own_sequence(owner, other_owner, booking):
    other_booking = await other_owner.create_booking(await other_owner.create_fleet_item())
    await issue_invoice(owner, booking)

    assert (await issue_invoice(other_owner, other_booking))["invoiceNumber"] == "INV-000001"


async def test_reading_documents_issues_no_invoice(owner, booking):
    await get_documents(owner, booking)

    documents = await get_documents(owner, booking)

    assert documents["invoice"]["invoiceNumber"] is None
    assert documents["invoice"]["statement"]["balance"] == "55.00"
    assert documents["receipt"] is None


async def test_invoice_keeps_its_charges_and_parties_after_edits_elsewhere(owner, jet_ski):
    booking = await create_delivered_booking(owner, jet_ski)
    original_text = await read_invoice_text(owner, booking)

    await owner.update_business(taxPct="20", name="Renamed Marina", timeZone="Asia/Tokyo")
    changes = {"hourlyPrice": "60", "name": "Renamed craft"}
    read_json(await owner.patch(f"/fleet-items/{jet_ski['id']}", json=changes))
    read_json(await owner.patch(f"/customers/{booking['customerId']}", json={"name": "Renamed"}))

    assert await read_invoice_text(owner, booking) == original_text
    assert "Total $132.00" in original_text


async def test_issued_invoice_shows_todays_payments_and_footer(owner, jet_ski):
    booking = await create_delivered_booking(owner, jet_ski)
    await issue_invoice(owner, booking)

    await owner.record_payment(booking, "50")
    await owner.update_business(invoiceFooter="Zelle: pay@example.com")

    text = await read_invoice_text(owner, booking)
    assert "INV-000001" in text
    assert "Cash, July 10 −$50.00 Balance due $82.00" in text
    assert "Zelle: pay@example.com" in text


async def test_changed_charges_issue_a_replacement_that_names_the_original(owner, booking):
    original = await issue_invoice(owner, booking)
    await owner.add_adjustment(booking)

    text = await read_invoice_text(owner, booking)

    assert "Invoice INV-000002" in text
    assert "Replaces INV-000001" in text
    assert "Fuel Half a tank $10.00" in text
    original_link = await owner.get_json(f"/invoices/{original['id']}/link")
    original_text = await download_text(owner, original_link)
    assert "Replaced by INV-000002" in original_text
    assert "Total $55.00" in original_text


async def test_documents_announce_the_replacement_before_it_is_issued(owner, booking):
    await issue_invoice(owner, booking)
    await owner.add_adjustment(booking)

    documents = await get_documents(owner, booking)

    assert documents["invoice"]["invoiceNumber"] is None
    assert documents["invoice"]["replacedNumber"] == "INV-000001"
    assert [invoice["total"] for invoice in documents["earlierInvoices"]] == ["55.00"]


async def test_another_customer_gets_a_new_invoice(owner, booking):
    await issue_invoice(owner, booking)
    customer = await owner.post_json("/customers", {"name": "Tom Okafor", "phone": "2025550199"})
    edit = build_edit(booking) | {"customerId": customer["id"]}
    read_json(await owner.put(f"/bookings/{booking['id']}", json=edit))

    text = await read_invoice_text(owner, booking)

    assert "INV-000002" in text
    assert "Billed to Tom Okafor" in text


async def test_refresh_details_replaces_only_an_outdated_invoice(owner, booking):
    await issue_invoice(owner, booking)
    unchanged = await issue_invoice(owner, booking, refreshDetails=True)
    await owner.update_business(taxId="12-3456789")
    assert (await get_documents(owner, booking))["invoice"]["hasOutdatedDetails"]

    refreshed = await issue_invoice(owner, booking, refreshDetails=True)

    assert (unchanged["invoiceNumber"], refreshed["invoiceNumber"]) == ("INV-000001", "INV-000002")
    assert "Tax ID 12-3456789" in await download_text(owner, refreshed)
    assert not (await get_documents(owner, booking))["invoice"]["hasOutdatedDetails"]


async def test_cancelled_booking_is_invoiced_for_its_fee_only(owner, jet_ski):
    booking = await create_delivered_booking(owner, jet_ski)
    await owner.record_payment(booking, "30")
    await owner.post_json(f"/bookings/{booking['id']}/cancel", {"cancellationFee": "22"})

    text = await read_invoice_text(owner, booking)

    assert (
        "Cancellation fee Booking #1001 $20.00 Subtotal $20.00 Tax 10% $2.00 Total $22.00" in text
    )
    assert "Credit $8.00" in text
    assert "Spark 1" not in text


async def test_items_add_up_to_the_booking_total_after_a_line_is_dropped(owner, jet_ski):
    kayak = await owner.create_fleet_item(name="Kayak", hourlyPrice="25")
    booking = await owner.create_booking(jet_ski, kayak)
    edit = build_edit(booking)
    read_json(
        await owner.put(f"/bookings/{booking['id']}", json=edit | {"lines": edit["lines"][1:]})
    )

    text = await read_invoice_text(owner, booking)

    assert "Amount Kayak July 10, 10:00 AM – 11:00 AM 1 h $25.00 Subtotal $25.00" in text


async def test_discount_is_a_negative_item_inside_the_subtotal(owner, booking):
    await owner.add_adjustment(booking, "discount", "15", "Regular")

    assert "Discount Regular −$15.00 Subtotal $35.00" in await read_invoice_text(owner, booking)
