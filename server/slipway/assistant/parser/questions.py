"""Parses questions. They change nothing, so the parsers tolerate a stray word."""

from datetime import timedelta

from slipway.assistant.parser.dates import FUTURE, PAST, DateRange, take_date_range
from slipway.assistant.parser.outcomes import CommandDeclinedError, UnrecognizedTextError
from slipway.assistant.parser.quantities import NUMBER, take_duration_minutes
from slipway.assistant.parser.request import CommandRequest
from slipway.assistant.parser.selections import create_selection, take_subjects
from slipway.assistant.parser.times import TimeWindow, take_time_window
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.parser.vocabulary import COMMON_FILLER_WORDS, QUESTION_WORDS, create_word_set
from slipway.assistant.tool_arguments import (
    MAX_PERIOD_DAY_COUNT,
    FindCustomerBookings,
    FindFreeFleetItems,
    ListBookings,
    ListFleetItems,
    ListOutstandingBalances,
    ListRentalsOut,
    ListUnsignedWaivers,
    SummarizePayments,
)

OVERDUE = r"late|overdue|past due|behind"
BOOKING_NOUN = r"bookings?|rentals?|reservations?"
UNKNOWN_PERIOD = (
    r"last|next|ago|since|season|summer|winter|spring|fall|autumn|quarter|ever|christmas|easter"
    r"|holiday|day|week|month|year|\d{4}"
)
NON_CUSTOMER_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "what who that there here let me us a any all now later we i you how anyone not never yet "
    "already still everyone everybody been"
)
CUSTOMER_NAME = r"(?P<name>[^\W\d][\w'-]*(?: [^\W\d][\w'-]*){0,2}?)"
CUSTOMER_PATTERNS = (
    rf"(?:{BOOKING_NOUN}) (?:for|under|of) {CUSTOMER_NAME}(?=[ ?.!]*$)",
    rf"(?:is|find|show(?: me)?|open|up) {CUSTOMER_NAME}'s (?:next )?(?:{BOOKING_NOUN})",
    rf"(?:does|did|has) {CUSTOMER_NAME} (?:still )?(?:owe|pay|paid|signed|sign|booked|have a)",
    rf"is {CUSTOMER_NAME} (?:coming|booked|due|arriving|back)",
    rf"^(?:find|look up|search for) {CUSTOMER_NAME}(?=[ ?.!]*$)",
)
UPCOMING_DAY_COUNT = 7
MAX_UNKNOWN_WORD_COUNT = 1


def require_known_words(utterance: Utterance) -> None:
    """Reject text that only mentions a common trigger word, such as "booking" or "out"."""
    words = [word for word in utterance.list_words() if word.casefold() not in QUESTION_WORDS]
    if len(words) > MAX_UNKNOWN_WORD_COUNT:
        raise UnrecognizedTextError(words)


def read_period(request: CommandRequest, direction: int, default: DateRange | None) -> DateRange:
    """Return the period in the text, else `default`, else ask for one."""
    today = request.conversation.local_now.date()
    period = take_date_range(request.utterance, today, direction)
    if period is None and not request.utterance.find(UNKNOWN_PERIOD):
        period = default
    if period is None:
        period = request.ask_user(
            "For which day or period? For example today, last week or June 12.",
            lambda answer: take_date_range(answer, today, direction),
        )
    if (period.end_date - period.start_date).days >= MAX_PERIOD_DAY_COUNT:
        raise CommandDeclinedError("I can look at up to a year at a time.")
    return period


def get_default_period(request: CommandRequest) -> DateRange:
    today = request.conversation.local_now.date()
    is_upcoming = request.utterance.find(r"upcoming|coming up")
    return DateRange(today, today + timedelta(days=UPCOMING_DAY_COUNT - 1 if is_upcoming else 0))


def parse_rentals_out(request: CommandRequest) -> ListRentalsOut:
    today = request.conversation.local_now.date()
    if take_date_range(request.utterance, today, FUTURE) not in (None, (today, today)):
        raise UnrecognizedTextError
    take_subjects(request.utterance, request.conversation.fleet_items)
    require_known_words(request.utterance)
    is_overdue_only = request.utterance.find(OVERDUE) and not request.utterance.find("out")
    return ListRentalsOut(is_overdue_only=bool(is_overdue_only))


def parse_availability(request: CommandRequest) -> FindFreeFleetItems:
    utterance, now = request.utterance, request.conversation.local_now
    selection = create_selection(take_subjects(utterance, request.conversation.fleet_items))
    is_all_day = utterance.take(r"(?:all|the whole) day")
    start_date, end_date = read_period(request, FUTURE, DateRange(now.date(), now.date()))
    window = take_time_window(utterance, now)
    duration_minutes = 480 if is_all_day else take_duration_minutes(utterance)
    utterance.take(NUMBER)
    require_known_words(utterance)
    if start_date != end_date:
        start_date = request.ask_user(
            "On which day?", lambda answer: take_date_range(answer, now.date(), FUTURE)
        ).start_date
    if window is None and start_date == now.date():
        window = TimeWindow(now.time().replace(second=0, microsecond=0))
    if window is None:
        window = request.ask_user("At what time?", lambda answer: take_time_answer(request, answer))
    return FindFreeFleetItems(
        start_date=start_date,
        start_time=window.start_time,
        duration_minutes=duration_minutes or window.duration_minutes or 60,
        **selection.model_dump(),
    )


def take_time_answer(request: CommandRequest, answer: Utterance) -> TimeWindow | None:
    window = take_time_window(answer, request.conversation.local_now, is_answer=True)
    answer.take("in")
    duration_minutes = take_duration_minutes(answer)
    return (
        TimeWindow(window.start_time, duration_minutes) if window and duration_minutes else window
    )


def parse_bookings(request: CommandRequest) -> ListBookings:
    subjects = take_subjects(request.utterance, request.conversation.fleet_items)
    direction = PAST if request.utterance.find("did|were|was|had") else FUTURE
    period = read_period(request, direction, get_default_period(request))
    take_time_window(request.utterance, request.conversation.local_now)
    require_known_words(request.utterance)
    return ListBookings(**period._asdict(), **create_selection(subjects).model_dump())


def parse_bare_period(request: CommandRequest) -> ListBookings:
    """Parse "tomorrow?" or "what about Saturday"."""
    period = take_date_range(request.utterance, request.conversation.local_now.date(), FUTURE)
    if period is None:
        raise UnrecognizedTextError
    request.utterance.require_only(create_word_set("what what's how about on is anything for the"))
    return ListBookings(**period._asdict())


def parse_customer_bookings(request: CommandRequest) -> FindCustomerBookings:
    utterance = request.utterance
    take_subjects(utterance, request.conversation.fleet_items)
    take_date_range(utterance, request.conversation.local_now.date(), FUTURE)
    for pattern in CUSTOMER_PATTERNS:
        match = utterance.find(pattern)
        if not match or Utterance(match["name"]).find(f"{UNKNOWN_PERIOD}|{BOOKING_NOUN}"):
            continue
        if not NON_CUSTOMER_WORDS.intersection(match["name"].casefold().split()):
            return FindCustomerBookings(customer_name=match["name"])
    raise UnrecognizedTextError


def parse_balances(_request: CommandRequest) -> ListOutstandingBalances:
    return ListOutstandingBalances()


def parse_unsigned_waivers(request: CommandRequest) -> ListUnsignedWaivers:
    today = request.conversation.local_now.date()
    default = DateRange(today, today + timedelta(days=UPCOMING_DAY_COUNT - 1))
    return ListUnsignedWaivers(**read_period(request, FUTURE, default)._asdict())


def parse_payments(request: CommandRequest) -> SummarizePayments:
    default = get_default_period(request) if request.utterance.find("so far") else None
    return SummarizePayments(**read_period(request, PAST, default)._asdict())


def parse_fleet_list(request: CommandRequest) -> ListFleetItems:
    subjects = take_subjects(request.utterance, request.conversation.fleet_items)
    if not subjects and not request.utterance.find(r"fleet|craft|prices|rates|presets|charge"):
        raise UnrecognizedTextError
    require_known_words(request.utterance)
    return ListFleetItems(**create_selection(subjects).model_dump())
