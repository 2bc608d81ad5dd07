from datetime import timedelta

from tests.assistant.api_support import send_message
from tests.support.clock import TEST_DATE, get_iso_time

TOMORROW_AT_TEN = get_iso_time("10:00", TEST_DATE + timedelta(days=1))


def list_linked_ids(message):
    return [link["bookingId"] for link in message["bookings"]]


async def test_rentals_out_names_the_late_customer(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)
    clock.set_time("11:12")

    message = await send_message(owner, "Who is still out?")

    assert message["text"] == "1 craft is out. Elena Sousa is 12 min late with Spark 1."
    assert list_linked_ids(message) == [booking["id"]]


async def test_late_rentals_omit_those_on_time(owner, booking, clock):
    clock.set_time("10:00")
    await owner.check_out(booking)

    message = await send_message(owner, "anyone late?")

    assert (message["text"], message["bookings"]) == ("1 craft is out. Nobody is late.", [])


async def test_availability_respects_the_turnaround_buffer(owner, booking):
    blocked = await send_message(owner, "what's free at 11:14")
    free = await send_message(owner, "what's free at 11:15")

    assert blocked["text"].endswith("Spark 1 is free from 11:15 AM.")
    assert free["text"] == "1 of 1 craft is free today, 11:15 AM – 12:15 PM:\n• Spark 1: $50.00"


async def test_availability_omits_fleet_items_in_maintenance(owner, jet_ski):
    await owner.create_fleet_item(name="Spark 2", status="maintenance")

    assert "Spark 2" not in (await send_message(owner, "what's free at 2pm"))["text"]


async def test_tomorrows_rentals_omit_other_days_and_cancellations(owner, jet_ski, booking):
    cancelled = await owner.create_booking(jet_ski, startsAt=TOMORROW_AT_TEN)
    await owner.post_json(f"/bookings/{cancelled['id']}/cancel", {})
    expected = await owner.create_booking(jet_ski, startsAt=TOMORROW_AT_TEN)

    message = await send_message(owner, "tomorrow's rentals")

    assert (message["text"], list_linked_ids(message)) == ("1 rental tomorrow.", [expected["id"]])


async def test_rentals_can_be_filtered_by_type(owner, booking):
    kayak = await owner.create_fleet_item(name="Kayak 1", type="kayak")
    expected = await owner.create_booking(kayak)

    assert list_linked_ids(await send_message(owner, "kayak bookings today")) == [expected["id"]]


async def test_balances_are_totalled_and_linked(owner, booking):
    await owner.record_payment(booking, "20")

    message = await send_message(owner, "who owes money?")

    assert message["text"] == "$35.00 is owed on 1 booking up to today."
    assert list_linked_ids(message) == [booking["id"]]


async def test_unsigned_waivers_show_the_signed_count(owner, booking):
    [link] = (await send_message(owner, "unsigned waivers today"))["bookings"]

    assert (link["bookingId"], link["badgeLabel"]) == (booking["id"], "0 of 1")


async def test_customer_lookup_stays_within_the_business(owner, other_owner, booking):
    assert list_linked_ids(await send_message(owner, "bookings for elena")) == [booking["id"]]
    assert list_linked_ids(await send_message(other_owner, "bookings for elena")) == []


async def test_payments_are_totalled_by_method(owner, booking):
    await owner.record_payment(booking, "20")
    await owner.record_payment(booking, "35", "zelle")

    assert (await send_message(owner, "payments today"))["text"].splitlines() == [
        "You received $55.00 in 2 payments today.",
        "• Zelle: $35.00",
        "• Cash: $20.00",
    ]


async def test_staff_learn_only_todays_cash(owner, staff, booking):
    await owner.record_payment(booking, "20")
    await owner.record_payment(booking, "35", "zelle")

    today = await send_message(staff, "payments today")
    this_week = await send_message(staff, "payments this week")

    assert today["text"].startswith("Expected cash today is $20.00.")
    assert "$" not in this_week["text"]


async def test_fleet_list_groups_equal_prices(owner, jet_ski):
    await owner.create_fleet_item(name="Spark 2")

    message = await send_message(owner, "show my fleet")

    assert message["text"] == "2 jet skis:\n• Spark 1, Spark 2: $50.00 an hour"
