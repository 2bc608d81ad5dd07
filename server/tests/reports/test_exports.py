import codecs
import csv
import io

import pytest

from slipway.reports.spreadsheet import escape_text
from tests.support.api import CUSTOMER
from tests.support.clock import TEST_DATE


async def get_export(client, kind):
    params = {"startDate": str(TEST_DATE), "endDate": str(TEST_DATE)}
    return await client.get(f"/reports/exports/{kind}", params=params)


async def read_rows(client, kind, delimiter=","):
    text = (await get_export(client, kind)).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))


async def test_export_has_a_byte_order_mark_and_crlf(owner):
    response = await get_export(owner, "customers")

    assert response.content == codecs.BOM_UTF8 + b"Name,Phone,Email,Notes,Added\r\n"
    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"


async def test_booking_row_has_local_times_and_exact_amounts(owner, jet_ski):
    kayak = await owner.create_fleet_item(name="Kayak 1", type="kayak", hourlyPrice="22.50")
    await owner.record_payment(await owner.create_booking(jet_ski, kayak), "100")

    [row] = await read_rows(owner, "bookings")

    assert (row["Start"], row["Craft"]) == ("2027-07-10 10:00", "Spark 1, Kayak 1")
    assert (row["Total"], row["Balance"]) == ("79.75", "-20.25")
    assert (row["Status"], row["Phone"]) == ("Confirmed", "(202) 555-0142")


async def test_refund_is_a_negative_row(owner, booking):
    await owner.record_payment(booking, "55", "zelle")
    [payment] = (await owner.get_booking(booking))["payments"]
    await owner.post_json(f"/payments/{payment['id']}/refunds", {"amount": "5"})

    rows = await read_rows(owner, "payments")

    assert [(row["Type"], row["Method"], row["Amount"]) for row in rows] == [
        ("Payment", "Zelle", "55.00"),
        ("Refund", "Zelle", "-5.00"),
    ]


async def test_text_survives_quotes_line_breaks_and_accents(owner):
    customer = CUSTOMER | {"name": 'Łódź "Lo", 测试', "notes": "First line\nSecond line"}
    await owner.post_json("/customers", customer)

    [row] = await read_rows(owner, "customers")

    assert (row["Name"], row["Notes"]) == (customer["name"], customer["notes"])


@pytest.mark.parametrize(
    ("kind", "heading"), [("bookings", "Customer"), ("payments", "Customer"), ("customers", "Name")]
)
async def test_customer_name_is_never_a_formula(owner, jet_ski, kind, heading):
    booking = await owner.create_booking(jet_ski, customer=CUSTOMER | {"name": "=1+1"})
    await owner.record_payment(booking, "5")

    assert (await read_rows(owner, kind))[0][heading] == "'=1+1"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=SUM(A1)", "'=SUM(A1)"),
        ("+44 20 7946 0958", "'+44 20 7946 0958"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1", "' =1"),
        ("\tx", "'\tx"),
        ("＝1", "'＝1"),
        ("a;=1", "a;'=1"),
        ("00123", "'00123"),
        ("1234567890123456", "'1234567890123456"),
        ("Mary-Jane O'Neil", "Mary-Jane O'Neil"),
        ("elena@example.com", "elena@example.com"),
    ],
)
def test_escape_text_guards_only_what_a_spreadsheet_would_alter(text, expected):
    assert escape_text(text) == expected


async def test_decimal_comma_country_gets_semicolons(create_owner):
    owner = await create_owner(country="DE", currency="EUR")
    jet_ski = await owner.create_fleet_item()
    await owner.create_booking(jet_ski, customer=CUSTOMER | {"phone": "030 901820"})

    assert (await read_rows(owner, "bookings", delimiter=";"))[0]["Total"] == "55,00"
