from datetime import timedelta

from tests.support.api import read_error
from tests.support.clock import TEST_DATE

URL = "/reports/end-of-day"


async def test_expected_cash_is_cash_payments_minus_cash_refunds(owner, booking, clock):
    await owner.record_payment(booking, "30")
    await owner.record_payment(booking, "25", "clover")
    clock.advance(minutes=1)
    for payment in (await owner.get_booking(booking))["payments"]:
        await owner.post_json(f"/payments/{payment['id']}/refunds", {"amount": "4.50"})

    day = await owner.get_json(URL)

    assert day["cash"]["netAmount"] == "25.50"
    assert [entry["amount"] for entry in day["cashEntries"]] == ["30.00", "-4.50"]
    assert day["allPayments"]["totals"]["netAmount"] == "46.00"


async def test_staff_see_no_method_but_cash(owner, staff, booking):
    await owner.record_payment(booking, "30")
    await owner.record_payment(booking, "17.77", "zelle")

    response = await staff.get(URL)

    assert response.json()["cash"]["netAmount"] == "30.00"
    assert response.json()["allPayments"] is None
    assert "17.77" not in response.text


async def test_only_an_owner_sees_another_day(owner, staff):
    params = {"date": str(TEST_DATE - timedelta(days=1))}

    assert read_error(await staff.get(URL, params=params)) == (403, "owner_required")
    assert (await owner.get(URL, params=params)).status_code == 200


async def test_open_work_is_listed(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)

    day = await owner.get_json(URL)

    assert (day["outFleetItemCount"], day["unpaid"]["totalAmount"]) == (1, "55.00")
