from datetime import date, timedelta
from decimal import Decimal

import pytest

from slipway.reports.ledger import build_buckets
from tests.support.api import build_card, read_error
from tests.support.card_gateway import DECLINED_CARD_NUMBER
from tests.support.clock import TEST_DATE, TEST_TIME_ZONE, get_iso_time

TOMORROW = TEST_DATE + timedelta(days=1)


async def get_report(client, start_date=TEST_DATE, end_date=None):
    return await client.get_json(
        "/reports/summary", startDate=str(start_date), endDate=str(end_date or start_date)
    )


async def refund_first_payment(owner, booking, amount):
    payment = (await owner.get_booking(booking))["payments"][0]
    await owner.post_json(f"/payments/{payment['id']}/refunds", {"amount": amount})


async def test_empty_report_has_zero_amounts_at_currency_precision(create_owner):
    report = await get_report(await create_owner(currency="JPY"))

    assert report["payments"]["totals"]["netAmount"] == "0"
    assert report["bookings"]["taxAmount"] == "0"
    assert report["fleet"]["utilizationPct"] == 0


async def test_every_breakdown_agrees_with_the_ledger(owner, staff, booking):
    await owner.record_payment(booking, "10.10")
    await staff.record_payment(booking, "20.20", "zelle")
    await staff.record_payment(booking, "0.07")
    await refund_first_payment(owner, booking, "0.03")

    payments = (await get_report(owner))["payments"]

    paid_amount = (await owner.get_booking(booking))["paidAmount"]
    assert payments["totals"]["netAmount"] == paid_amount == "30.34"
    for breakdown in ("buckets", "byMethod", "byStaff"):
        assert sum(Decimal(part["netAmount"]) for part in payments[breakdown]) == Decimal("30.34")
    assert [(part["staffName"], part["receivedAmount"]) for part in payments["byStaff"]] == [
        ("Sam Staff", "20.27"),
        ("Olivia Owner", "10.10"),
    ]


async def test_voided_and_declined_payments_are_excluded(owner, booking):
    await owner.record_payment(booking, "10")
    payment = (await owner.get_booking(booking))["payments"][0]
    await owner.post_json(f"/payments/{payment['id']}/void", {"reason": "Typo"})
    charge = {"amount": "20", "card": build_card(DECLINED_CARD_NUMBER)}
    await owner.post(f"/bookings/{booking['id']}/card-charges", json=charge)

    assert len((await owner.get_booking(booking))["payments"]) == 2
    assert (await get_report(owner))["payments"]["totals"]["paymentCount"] == 0


async def test_payment_counts_on_the_business_day_when_it_was_taken(owner, booking, clock):
    clock.set_time("00:30", TOMORROW)
    await owner.record_payment(booking, "10", occurredAt=get_iso_time("23:59"))
    await owner.record_payment(booking, "20", occurredAt=get_iso_time("00:00", TOMORROW))

    buckets = (await get_report(owner, TEST_DATE, TOMORROW))["payments"]["buckets"]

    assert [bucket["receivedAmount"] for bucket in buckets] == ["10.00", "20.00"]


async def test_later_refund_leaves_the_payment_day_unchanged(owner, booking, clock):
    await owner.record_payment(booking, "55")
    clock.set_time("09:00", TOMORROW)
    await refund_first_payment(owner, booking, "55")

    buckets = (await get_report(owner, TEST_DATE, TOMORROW))["payments"]["buckets"]

    assert [bucket["netAmount"] for bucket in buckets] == ["55.00", "-55.00"]


async def test_bookings_are_counted_by_source_with_their_tax(owner, jet_ski, booking):
    await owner.create_booking(jet_ski, start="07:30", source="walkup")
    cancelled = await owner.create_booking(jet_ski, start="14:00")
    await owner.post_json(f"/bookings/{cancelled['id']}/cancel", {"cancellationFee": "11"})

    bookings = (await get_report(owner))["bookings"]

    assert (bookings["bookingCount"], bookings["cancelledCount"]) == (2, 1)
    assert (bookings["billedAmount"], bookings["taxAmount"]) == ("121.00", "11.00")
    counts = {part["source"]: part["bookingCount"] for part in bookings["bySource"]}
    assert counts == {"manual": 1, "walkup": 1, "online": 0}


async def test_utilization_is_the_rented_share_of_opening_hours(owner, booking):
    await owner.create_fleet_item(name="Spark 2")

    fleet = (await get_report(owner))["fleet"]

    assert fleet["utilizationPct"] == 5
    assert [(item["revenueAmount"], item["utilizationPct"]) for item in fleet["fleetItems"]] == [
        ("50.00", 10),
        ("0.00", 0),
    ]


async def test_utilization_of_a_period_in_progress_ends_today(owner, booking):
    assert (await get_report(owner, TEST_DATE, TOMORROW))["fleet"]["utilizationPct"] == 10


async def test_overnight_rental_uses_both_days_and_earns_on_the_first(owner, jet_ski):
    await owner.create_booking(jet_ski, start="16:00", minutes=17 * 60)

    reports = [await get_report(owner, day) for day in (TEST_DATE, TOMORROW)]

    items = [report["fleet"]["fleetItems"][0] for report in reports]
    assert [(item["rentedMinutes"], item["revenueAmount"]) for item in items] == [
        (120, "850.00"),
        (60, "0.00"),
    ]


async def test_returned_rental_counts_its_actual_time(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("10:30")
    await owner.check_in(booking)

    assert (await get_report(owner))["fleet"]["fleetItems"][0]["rentedMinutes"] == 30


async def test_closed_day_has_no_opening_hours(owner, booking):
    await owner.update_business(closedDates=[str(TEST_DATE)])

    fleet = (await get_report(owner))["fleet"]

    assert (fleet["openMinutes"], fleet["utilizationPct"]) == (0, 0)


async def test_retired_fleet_item_is_listed_only_when_it_was_rented(owner, jet_ski, booking):
    await owner.patch(f"/fleet-items/{jet_ski['id']}", json={"status": "retired"})

    reports = [await get_report(owner, day) for day in (TEST_DATE, TOMORROW)]

    assert [len(report["fleet"]["fleetItems"]) for report in reports] == [1, 0]


async def test_query_count_does_not_grow_with_rows(owner, jet_ski, record_queries):
    with record_queries() as baseline:
        await get_report(owner)
    for start in ("09:00", "11:00", "13:00"):
        await owner.record_payment(await owner.create_booking(jet_ski, start=start), "5")

    with record_queries() as statements:
        await get_report(owner)

    assert len(statements) == len(baseline)


@pytest.mark.parametrize("day_offset", [-1, 366])
async def test_reversed_or_overlong_range_is_rejected(owner, day_offset):
    params = {"startDate": str(TEST_DATE), "endDate": str(TEST_DATE + timedelta(days=day_offset))}

    response = await owner.get("/reports/summary", params=params)

    assert read_error(response) == (422, "invalid_date_range")


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected"),
    [
        (date(2027, 3, 14), date(2027, 3, 14), ("hour", 23)),
        (date(2027, 11, 7), date(2027, 11, 7), ("hour", 25)),
        (date(2027, 3, 1), date(2027, 3, 31), ("day", 31)),
        (date(2027, 1, 15), date(2027, 6, 2), ("month", 6)),
    ],
)
def test_bucket_unit_follows_the_length_of_the_range(start_date, end_date, expected):
    unit, bucket_starts = build_buckets(start_date, end_date, TEST_TIME_ZONE)

    assert (unit, len(bucket_starts)) == expected


async def test_balances_omit_paid_and_future_bookings(owner, jet_ski, booking):
    await owner.record_payment(await owner.create_booking(jet_ski, start="13:00"), "60")
    await owner.create_booking(jet_ski, startsAt=get_iso_time("10:00", TOMORROW))

    balances = await owner.get_json("/reports/balances")

    assert [item["bookingId"] for item in balances["bookings"]] == [booking["id"]]


async def test_balance_totals_cover_bookings_beyond_the_limit(owner, jet_ski, booking):
    await owner.create_booking(jet_ski, start="13:00")

    balances = await owner.get_json("/reports/balances", limit=1)

    assert len(balances["bookings"]) == 1
    assert (balances["bookingCount"], balances["totalAmount"]) == (2, "110.00")
