from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from io import BytesIO

import pytest
from hypothesis import given, settings, strategies
from PIL import Image

from slipway.core.formatting import RegionalFormatter
from slipway.documents.letterhead import Letterhead
from slipway.documents.logo import prepare_logo
from slipway.documents.statement import (
    BilledCustomer,
    ChargeItem,
    Charges,
    InvoiceNumbers,
    LedgerEntry,
    Statement,
)
from slipway.documents.statement_pdf import render_invoice, render_receipt
from tests.documents.pdf_reading import extract_page_texts, extract_pdf_text, read_pdf

STARTS_AT = datetime(2027, 6, 12, 15, tzinfo=UTC)
LETTERHEAD = Letterhead(
    name="Biscayne Watersports",
    formatter=RegionalFormatter("US", "America/New_York", "USD"),
    address="12 Marina Way\nMiami, FL",
    phone="+13055550100",
    email="hello@example.com",
    tax_id="12-3456789",
)
RENTAL_ITEM = ChargeItem(
    title="Tandem Kayak A",
    amount=Decimal(100),
    starts_at=STARTS_AT,
    ends_at=STARTS_AT + timedelta(hours=2),
)
STATEMENT = Statement(
    booking_number=1048,
    issued_at=STARTS_AT,
    customer=BilledCustomer(name="Elena Sousa", email="elena@example.com"),
    charges=Charges(
        items=(RENTAL_ITEM, ChargeItem(title="Drop-off", detail="North Beach", amount=Decimal(20))),
        subtotal=Decimal(100),
        delivery_fee=Decimal(20),
        tax_pct=Decimal("10.0000"),
        tax=Decimal(12),
        total=Decimal(132),
    ),
    ledger_entries=(LedgerEntry(label="Cash", occurred_at=STARTS_AT, amount=Decimal(50)),),
    footer="Zelle: pay@example.com",
)
NUMBERS = InvoiceNumbers("INV-000214")


def render_test_invoice(letterhead=LETTERHEAD, numbers=NUMBERS, **statement_changes):
    return render_invoice(letterhead, STATEMENT.model_copy(update=statement_changes), numbers)


def render_test_receipt(letterhead=LETTERHEAD, **statement_changes):
    return render_receipt(letterhead, STATEMENT.model_copy(update=statement_changes))


def build_ledger(*amounts):
    return tuple(
        LedgerEntry(
            label="Card" if amount > 0 else "Refund",
            occurred_at=STARTS_AT,
            amount=Decimal(amount),
            reference="ref-77",
        )
        for amount in amounts
    )


@pytest.mark.parametrize(
    "expected_text",
    [
        "12 Marina Way, Miami, FL (305) 555-0100 · hello@example.com Tax ID 12-3456789",
        "Invoice INV-000214",
        "Billed to Elena Sousa elena@example.com",
        "#1048 Issued June 12, 2027",
        "Tandem Kayak A June 12, 11:00 AM – 1:00 PM 2 h $100.00",
        "Drop-off North Beach $20.00",
        "Subtotal $100.00 Delivery $20.00 Tax 10% $12.00 Total $132.00",
        "Cash, June 12 −$50.00 Balance due $82.00",
        "Zelle: pay@example.com",
    ],
)
def test_invoice_contains_selectable_text(expected_text):
    assert expected_text in extract_pdf_text(render_test_invoice())


def test_receipt_lists_payments_and_refunds_with_references():
    text = extract_pdf_text(render_test_receipt(ledger_entries=build_ledger(100, -18)))

    assert "Amount paid $82.00" in text
    assert "Card ref-77 June 12, 2027 $100.00 Refund ref-77 June 12, 2027 −$18.00" in text


@pytest.mark.parametrize(("amounts", "is_marked"), [([132], True), ([132, -1], False), ([], False)])
def test_paid_mark_requires_a_settled_balance(amounts, is_marked):
    text = extract_pdf_text(render_test_invoice(ledger_entries=build_ledger(*amounts)))

    assert ("PAID" in text) == is_marked


def test_overpayment_is_labelled_credit():
    text = extract_pdf_text(render_test_invoice(ledger_entries=build_ledger(140)))

    assert "Credit $8.00" in text
    assert "Balance due" not in text


def test_invoice_names_its_predecessor_and_its_replacement():
    numbers = InvoiceNumbers("INV-000214", "INV-000213", "INV-000215")

    text = extract_pdf_text(render_test_invoice(numbers=numbers))

    assert "Replaces INV-000213" in text
    assert "Replaced by INV-000215" in text
    assert "Balance due" not in text


@pytest.mark.parametrize(
    ("country", "currency", "expected_size", "expected_total"),
    [
        ("US", "USD", (612, 792), "$132.00"),
        ("DE", "EUR", (595, 842), "132,00 €"),
        ("JP", "JPY", (595, 842), "¥132 "),
    ],
)
def test_page_size_and_money_follow_the_country(country, currency, expected_size, expected_total):
    letterhead = replace(LETTERHEAD, formatter=RegionalFormatter(country, "UTC", currency))

    content = render_test_invoice(letterhead)

    page_box = read_pdf(content).pages[0].mediabox
    assert (round(page_box.width), round(page_box.height)) == expected_size
    assert f"Total {expected_total}" in extract_pdf_text(content)


@pytest.mark.parametrize("render", [render_test_invoice, render_test_receipt])
@pytest.mark.parametrize("name", ["Łódź Nguyễn", "Тест", "测试用户", "김민준", "<b>A & B</b>"])
def test_every_character_of_a_name_is_drawn(render, name):
    # A character without a glyph is written as code 0, which does not extract as the character.
    assert name in extract_pdf_text(render(customer=BilledCustomer(name=name)))


def test_every_font_is_embedded():
    page = read_pdf(render_test_invoice(customer=BilledCustomer(name="测试用户"))).pages[0]

    fonts = [font.get_object() for font in page["/Resources"]["/Font"].values()]

    assert len(fonts) == 4
    assert all("/FontFile2" in font["/FontDescriptor"] for font in fonts)


def test_forty_lines_flow_across_numbered_pages_under_repeated_headings():
    items = tuple(RENTAL_ITEM.model_copy(update={"title": f"SUP {n:02}"}) for n in range(40))
    charges = STATEMENT.charges.model_copy(update={"items": items})

    page_texts = extract_page_texts(render_test_invoice(charges=charges))

    assert len(page_texts) >= 3
    for page_number, text in enumerate(page_texts, start=1):
        assert f"Page {page_number} of {len(page_texts)}" in text
        assert "INV-000214" in text
        assert text.count("Item Duration Amount") == (1 if "SUP" in text else 0)
    assert all(" ".join(page_texts).count(item.title) == 1 for item in items)
    assert "Subtotal $100.00" in page_texts[-1]


def test_a_ledger_longer_than_a_page_is_printed_in_full():
    text = extract_pdf_text(render_test_invoice(ledger_entries=build_ledger(*[1] * 80)))

    assert text.count("Card, June 12") == 80


def test_a_footer_too_long_for_the_page_footer_is_printed_in_full():
    footer = "\n".join(f"Term {index}." for index in range(90))

    text = extract_pdf_text(render_test_invoice(footer=footer))

    assert all(text.count(line) == 1 for line in footer.splitlines())


def test_transparent_logo_is_embedded_on_white():
    source = BytesIO()
    Image.new("RGBA", (2000, 1000), (0, 0, 0, 0)).save(source, "PNG")
    letterhead = replace(LETTERHEAD, logo=prepare_logo(source.getvalue()))

    [logo] = read_pdf(render_test_invoice(letterhead)).pages[0].images

    assert logo.image.size == (400, 200)
    assert logo.image.getpixel((10, 10)) == (255, 255, 255)


def test_concurrent_renders_keep_their_own_text():
    names = [f"Гость {chr(0x4E00 + index)}" for index in range(16)]

    with ThreadPoolExecutor(8) as executor:
        contents = executor.map(
            lambda name: render_test_invoice(customer=BilledCustomer(name=name)), names
        )

    assert all(name in extract_pdf_text(pdf) for name, pdf in zip(names, contents, strict=True))


def test_dates_outside_the_issue_year_name_their_year():
    text = extract_pdf_text(render_test_invoice(issued_at=STARTS_AT + timedelta(days=365)))

    assert "June 12, 2027, 11:00 AM – 1:00 PM" in text
    assert "Cash, June 12, 2027" in text


def render_with_text_in_every_field(render, name, short_text, footer):
    letterhead = replace(LETTERHEAD, name=name, address=short_text, tax_id=short_text)
    item = ChargeItem(title=name, detail=short_text, amount=Decimal(999_999_999))
    entry = LedgerEntry(label="Cash", occurred_at=STARTS_AT, amount=1, reference=short_text)
    return render(
        letterhead,
        customer=BilledCustomer(name=name, email="e" * 64 + "@" + "example." * 20 + "com"),
        charges=STATEMENT.charges.model_copy(update={"items": (item,)}),
        ledger_entries=(entry,),
        footer=footer,
    )


@pytest.mark.parametrize("render", [render_test_invoice, render_test_receipt])
@pytest.mark.parametrize("unit", ["W", "测", "🌊", "x\n", "﷽"])
def test_fields_at_their_maximum_length_render(render, unit):
    name, short_text, footer = ((unit * length)[:length] for length in (100, 200, 500))

    content = render_with_text_in_every_field(render, " ".join(name.split()), short_text, footer)

    assert "Total $132.00" in extract_pdf_text(content)


@settings(max_examples=40)
@given(text=strategies.text(max_size=100))
def test_arbitrary_text_renders(text):
    content = render_with_text_in_every_field(
        render_test_receipt, " ".join(text.split()), text, text
    )

    assert "Total $132.00" in extract_pdf_text(content)
