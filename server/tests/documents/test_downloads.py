from io import BytesIO

import pytest
from PIL import Image

from tests.documents.api_support import (
    download_text,
    issue_invoice,
    read_invoice_text,
    read_receipt_text,
)
from tests.documents.pdf_reading import read_pdf
from tests.media.images import build_image, upload_image
from tests.support.api import CUSTOMER, build_card, read_error
from tests.support.card_gateway import DECLINED_CARD_NUMBER


@pytest.fixture
async def logo_key(owner):
    await owner.update_business(logoKey=await upload_image(owner, build_image(size=(300, 100))))


async def test_link_opens_without_a_session_until_it_expires(owner, anonymous, booking, clock):
    link = await issue_invoice(owner, booking)

    clock.advance(minutes=14)
    assert "INV-000001" in await download_text(anonymous, link)
    clock.advance(minutes=1)
    assert (await anonymous.get(link["pdfUrl"])).status_code == 401


async def test_session_token_is_not_a_link_token(owner):
    session_token = owner.headers["Authorization"].removeprefix("Bearer ")

    response = await owner.get("/public/documents/a.pdf", params={"token": session_token})

    assert response.status_code == 401


async def test_download_is_named_by_the_invoice_and_not_cached(owner, booking):
    response = await owner.get((await issue_invoice(owner, booking))["pdfUrl"])

    assert response.headers["Content-Disposition"] == 'inline; filename="INV-000001.pdf"'
    assert "no-store" in response.headers["Cache-Control"]


async def test_receipt_needs_a_payment(owner, booking):
    response = await owner.get(f"/bookings/{booking['id']}/receipt/link")

    assert read_error(response) == (409, "no_payments")


async def test_receipt_lists_only_money_that_changed_hands(owner, booking, clock):
    voided = (await owner.record_payment(booking, "500"))["payments"][0]
    await owner.post_json(f"/payments/{voided['id']}/void", {"reason": "Mistyped"})
    charge = {"amount": "41", "card": build_card(DECLINED_CARD_NUMBER)}
    await owner.post_json(f"/bookings/{booking['id']}/card-charges", charge)
    clock.advance(minutes=1)
    payment = (await owner.record_payment(booking, "60", "zelle", reference="Z-1"))["payments"][-1]
    clock.advance(minutes=1)
    await owner.post_json(f"/payments/{payment['id']}/refunds", {"amount": "5", "reason": "Extra"})

    text = await read_receipt_text(owner, booking)

    assert "Amount paid $55.00 ✓ PAID" in text
    assert text.endswith(
        "Amount Zelle Z-1 July 10, 2027 $60.00 Zelle refund Extra July 10, 2027 −$5.00"
    )


@pytest.mark.parametrize("name", ["Łódź Nguyễn", "Тест", "测试用户"])
async def test_names_are_drawn_in_each_pdf(create_owner, name):
    owner = await create_owner(name=name)
    fleet_item = await owner.create_fleet_item(name=name)
    booking = await owner.create_booking(fleet_item, customer=CUSTOMER | {"name": name})
    await owner.record_payment(booking, "10")

    assert (await read_invoice_text(owner, booking)).count(name) == 3
    assert (await read_receipt_text(owner, booking)).count(name) == 3


async def test_logo_is_in_the_pdf_and_served_to_mail_clients(owner, anonymous, booking, logo_key):
    pdf_response = await owner.get((await issue_invoice(owner, booking))["pdfUrl"])
    logo_response = await anonymous.get(f"/public/businesses/{owner.business['id']}/logo")

    assert read_pdf(pdf_response.content).pages[0].images[0].image.size == (300, 100)
    assert Image.open(BytesIO(logo_response.content)).size == (300, 100)


async def test_business_without_a_logo_serves_none(owner, anonymous):
    response = await anonymous.get(f"/public/businesses/{owner.business['id']}/logo")

    assert response.status_code == 404


async def test_sample_invoice_shows_the_business_and_takes_no_number(owner, booking):
    await owner.update_business(address="12 Marina Way", invoiceFooter="Thank you.")

    text = await download_text(owner, await owner.get_json("/business/sample-invoice/link"))

    assert all(part in text for part in ("SAMPLE", "12 Marina Way", "Thank you.", "$110.00"))
    assert (await issue_invoice(owner, booking))["invoiceNumber"] == "INV-000001"


async def test_query_count_does_not_grow_with_lines(owner, jet_ski, booking, record_queries):
    fleet_items = [await owner.create_fleet_item(name=f"SUP {index}") for index in range(12)]
    large_booking = await owner.create_booking(*fleet_items)
    query_counts = []

    for invoiced_booking in (booking, large_booking):
        with record_queries() as statements:
            await read_invoice_text(owner, invoiced_booking)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
