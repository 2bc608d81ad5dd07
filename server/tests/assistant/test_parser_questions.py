import pytest

from slipway.assistant.tool_arguments import (
    FindCustomerBookings,
    FindFreeFleetItems,
    ListBookings,
    ListFleetItems,
    ListOutstandingBalances,
    ListRentalsOut,
    ListUnsignedWaivers,
    SummarizePayments,
)
from tests.assistant.parser_support import interpret_texts


def create_period(arguments_type, start, end=None, **fields):
    return arguments_type(start_date=f"2027-{start}", end_date=f"2027-{end or start}", **fields)


def create_search(day, start_time, duration_minutes=60, **fields):
    return FindFreeFleetItems(
        start_date=f"2027-{day}", start_time=start_time, duration_minutes=duration_minutes, **fields
    )


# Today is Wednesday 2027-06-09, 10:42.
# fmt: off
QUESTION_CASES = [
    ("Who is still out?", ListRentalsOut()),
    ("what’s on the water right now", ListRentalsOut()),
    ("who hasn't come back yet", ListRentalsOut()),
    ("who is out or late", ListRentalsOut()),
    ("anyone running late?", ListRentalsOut(is_overdue_only=True)),
    ("overdue rentals", ListRentalsOut(is_overdue_only=True)),
    ("what's free?", create_search("06-09", "10:42")),
    ("What's free tomorrow at 2pm?", create_search("06-10", "14:00")),
    ("what is available at 3", create_search("06-09", "15:00")),
    ("anything open saturday 9:30 for two hours", create_search("06-12", "09:30", 120)),
    ("availability June 20th from 10 to 1", create_search("06-20", "10:00", 180)),
    ("what's free friday 2-4pm", create_search("06-11", "14:00", 120)),
    ("what's free in an hour", create_search("06-09", "11:42")),
    ("free tomorrow at 7 in the evening", create_search("06-10", "19:00")),
    ("what's free this afternoon", create_search("06-09", "12:00", 300)),
    ("do we have 2 jet skis free at noon?",
     create_search("06-09", "12:00", fleet_item_types=["jet_ski"])),
    ("is Spark 1 available tomorrow at 14:30 for half an hour",
     create_search("06-10", "14:30", 30, fleet_item_names=["Spark 1"])),
    ("Tomorrow's rentals", create_period(ListBookings, "06-10")),
    ("tomorrow?", create_period(ListBookings, "06-10")),
    ("what do we have tomorrow", create_period(ListBookings, "06-10")),
    ("who's going out today", create_period(ListBookings, "06-09")),
    ("who is out on friday", create_period(ListBookings, "06-11")),
    ("show me bookings", create_period(ListBookings, "06-09")),
    ("bookings for the day after tomorrow", create_period(ListBookings, "06-11")),
    ("how busy is this weekend", create_period(ListBookings, "06-12", "06-13")),
    ("reservations next week", create_period(ListBookings, "06-14", "06-20")),
    ("bookings next wednesday", create_period(ListBookings, "06-16")),
    ("bookings friday next week", create_period(ListBookings, "06-18")),
    ("bookings monday to friday", create_period(ListBookings, "06-14", "06-18")),
    ("what's booked on 4 July", create_period(ListBookings, "07-04")),
    ("bookings on the 3rd", create_period(ListBookings, "07-03")),
    ("how many rentals did we have on monday", create_period(ListBookings, "06-07")),
    ("kayak bookings in 3 days", create_period(ListBookings, "06-12", fleet_item_types=["kayak"])),
    ("bookings for Marcus Webb", FindCustomerBookings(customer_name="Marcus Webb")),
    ("when is Elena's booking?", FindCustomerBookings(customer_name="Elena")),
    ("how much does Priya owe", FindCustomerBookings(customer_name="Priya")),
    ("Who owes money?", ListOutstandingBalances()),
    ("who hasn't paid", ListOutstandingBalances()),
    ("outstanding balances", ListOutstandingBalances()),
    ("Any unsigned waivers?", create_period(ListUnsignedWaivers, "06-09", "06-15")),
    ("who still needs to sign today", create_period(ListUnsignedWaivers, "06-09")),
    ("who has not signed", create_period(ListUnsignedWaivers, "06-09", "06-15")),
    ("is Marcus back yet?", FindCustomerBookings(customer_name="Marcus")),
    ("revenue in 2027", create_period(SummarizePayments, "01-01", "12-31")),
    ("missing waivers for tomorrow", create_period(ListUnsignedWaivers, "06-10")),
    ("how much did we make yesterday?", create_period(SummarizePayments, "06-08")),
    ("how much have we taken so far", create_period(SummarizePayments, "06-09")),
    ("payments received this week", create_period(SummarizePayments, "06-07", "06-13")),
    ("revenue last month", create_period(SummarizePayments, "05-01", "05-31")),
    ("takings for the last seven days", create_period(SummarizePayments, "06-03", "06-09")),
    ("sales in May", create_period(SummarizePayments, "05-01", "05-31")),
    ("payments June 1 to 5", create_period(SummarizePayments, "06-01", "06-05")),
    ("cash since monday", create_period(SummarizePayments, "06-07", "06-09")),
    ("what did we take over the weekend", create_period(SummarizePayments, "06-05", "06-06")),
    ("income in August", SummarizePayments(start_date="2026-08-01", end_date="2026-08-31")),
    ("show my fleet", ListFleetItems()),
    ("how much are the kayaks?", ListFleetItems(fleet_item_types=["kayak"])),
    ("kayak prices", ListFleetItems(fleet_item_types=["kayak"])),
]

ANSWER_CASES = [
    (["what's free tomorrow", "2"], create_search("06-10", "14:00")),
    (["what's free tomorrow", "at 10am for 2 hours"], create_search("06-10", "10:00", 120)),
    (["what's free this weekend", "sunday", "in the morning"],
     create_search("06-13", "09:00", 180)),
    (["payments received", "last week"], create_period(SummarizePayments, "05-31", "06-06")),
    (["revenue last summer", "may"], create_period(SummarizePayments, "05-01", "05-31")),
]
# fmt: on


@pytest.mark.parametrize(("text", "expected"), QUESTION_CASES)
def test_parser_reads_question(text, expected):
    assert interpret_texts(text) == expected


@pytest.mark.parametrize(("texts", "expected"), ANSWER_CASES)
def test_parser_completes_question_from_answers(texts, expected):
    assert interpret_texts(*texts) == expected


@pytest.mark.parametrize(
    ("text", "expected_reply"),
    [
        ("bookings on 6/7", "different day in different countries"),
        ("bookings on June 31", "can’t find “June 31”"),
        ("what's free at 27:00", "can’t read “27:00”"),
        ("payments for the last 900 days", "up to a year"),
        ("help", "Here is what you can say"),
    ],
)
def test_parser_explains_why_it_has_no_answer(text, expected_reply):
    assert expected_reply in interpret_texts(text)


def test_parser_answers_questions_from_staff():
    assert interpret_texts("who is out?", is_owner=False) == ListRentalsOut()
