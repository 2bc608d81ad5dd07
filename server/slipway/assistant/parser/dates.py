"""Relative and absolute dates. `direction` is 1 to prefer the future and -1 for the past."""

import calendar
import re
from collections.abc import Callable
from datetime import date, timedelta
from typing import NamedTuple

from slipway.assistant.parser.outcomes import CommandDeclinedError
from slipway.assistant.parser.quantities import NUMBER, parse_quantity
from slipway.assistant.parser.utterance import Utterance

FUTURE = 1
PAST = -1

WEEKDAY_PREFIXES = ("mon", "tue", "wed", "thu", "fri", "sat", "sun")
MONTH_PREFIXES = (
    "jan",
    "feb",
    "mar",
    "apr",
    "may",
    "jun",
    "jul",
    "aug",
    "sep",
    "oct",
    "nov",
    "dec",
)
WEEKDAY = (
    r"(?P<weekday>(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thur?s?|fri|sat|sun)"
)
MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?(?! ?[ap]m|:\d)"
YEAR = r"(?:,? (?P<year>20\d\d))?"
OFFSET_BY_WORD = {"last": -1, "previous": -1, "this": 0, "the": 0, "next": 1}
OFFSET = rf"(?P<offset>{'|'.join(OFFSET_BY_WORD)})"
POSSESSIVE = r"(?:'?s)?"


class DateRange(NamedTuple):
    start_date: date
    end_date: date


class DatePhrase(NamedTuple):
    match: re.Match[str]
    today: date
    direction: int

    def get_offset(self) -> int:
        return OFFSET_BY_WORD[(self.match["offset"] or "this").casefold()]

    def get_day_count(self) -> int:
        unit_day_count = 7 if self.match["unit"].casefold() == "week" else 1
        return parse_quantity(self.match["count"]) * unit_day_count


def create_range(origin: date, first_offset: int, day_count: int = 1) -> DateRange:
    start_date = origin + timedelta(days=first_offset)
    return DateRange(start_date, start_date + timedelta(days=day_count - 1))


def create_month_range(year: int, month: int) -> DateRange:
    return create_range(date(year, month, 1), 0, calendar.monthrange(year, month)[1])


def create_year_range(year: int) -> DateRange:
    return DateRange(date(year, 1, 1), date(year, 12, 31))


def resolve_weekday(phrase: DatePhrase) -> DateRange:
    weekday = WEEKDAY_PREFIXES.index(phrase.match["weekday"][:3].casefold())
    direction = phrase.get_offset() or phrase.direction
    distance = (weekday - phrase.today.weekday()) * direction % 7
    return create_range(phrase.today, direction * (distance or 7 * abs(phrase.get_offset())))


def resolve_week(phrase: DatePhrase) -> DateRange:
    return create_range(phrase.today, 7 * phrase.get_offset() - phrase.today.weekday(), 7)


def resolve_weekday_of_week(phrase: DatePhrase) -> DateRange:
    weekday = WEEKDAY_PREFIXES.index(phrase.match["weekday"][:3].casefold())
    return create_range(resolve_week(phrase).start_date, weekday)


def resolve_weekend(phrase: DatePhrase) -> DateRange:
    saturday_offset = 5 - phrase.today.weekday()
    week_offset = phrase.get_offset()
    if week_offset == 0 and phrase.direction == PAST and saturday_offset > 0:
        week_offset = -1
    return create_range(phrase.today, 7 * week_offset + saturday_offset, 2)


def resolve_relative_month(phrase: DatePhrase) -> DateRange:
    year, month_index = divmod(
        phrase.today.year * 12 + phrase.today.month - 1 + phrase.get_offset(), 12
    )
    return create_month_range(year, month_index + 1)


def resolve_year(phrase: DatePhrase) -> DateRange:
    return create_year_range(phrase.today.year + phrase.get_offset())


def resolve_calendar_date(phrase: DatePhrase) -> DateRange:
    """Resolve a month or a day of a month. Without a year, the nearest one is meant."""
    groups, today = phrase.match.groupdict(), phrase.today
    month = MONTH_PREFIXES.index(groups["month"][:3].casefold()) + 1
    # Payments cannot lie ahead; bookings are asked about shortly after the fact too.
    months_back = 11 if phrase.direction == PAST else 2
    year = int(groups["year"] or today.year - (month - today.month + months_back) // 12)
    if "day" not in groups:
        return create_month_range(year, month)
    return create_range(date(year, month, int(groups["day"])), 0)


def resolve_day_of_month(phrase: DatePhrase) -> DateRange:
    day = int(phrase.match["day"])
    candidates = (phrase.today + timedelta(days=phrase.direction * step) for step in range(62))
    matching_date = next((candidate for candidate in candidates if candidate.day == day), None)
    if matching_date is None:
        raise ValueError(f"no month has day={day}")
    return create_range(matching_date, 0)


DAY_COUNT = rf"(?P<count>{NUMBER}|a) (?P<unit>day|week)s?"

DATE_RULES: dict[str, Callable[[DatePhrase], DateRange]] = {
    r"\d{4}-\d\d-\d\d": lambda phrase: create_range(date.fromisoformat(phrase.match[0]), 0),
    rf"{WEEKDAY} (?:of )?{OFFSET} week": resolve_weekday_of_week,
    rf"{OFFSET} week (?:on )?{WEEKDAY}": resolve_weekday_of_week,
    rf"(?:{WEEKDAY},? )?{MONTH}\.? (?:the )?{DAY}{YEAR}": resolve_calendar_date,
    rf"(?:{WEEKDAY},? )?(?:the )?{DAY} (?:of )?{MONTH}{YEAR}": resolve_calendar_date,
    rf"(?!may (?:i|we)\b){MONTH}{YEAR}": resolve_calendar_date,
    rf"(?:{WEEKDAY},? )?the (?P<day>\d\d?)(?:st|nd|rd|th)": resolve_day_of_month,
    r"day after tomorrow": lambda phrase: create_range(phrase.today, 2),
    r"day before yesterday": lambda phrase: create_range(phrase.today, -2),
    r"today|tonight|this(?= (?:morning|afternoon|evening))": (
        lambda phrase: create_range(phrase.today, 0)
    ),
    r"tomm?orr?ow|tmrw?": lambda phrase: create_range(phrase.today, 1),
    r"yesterday|last night": lambda phrase: create_range(phrase.today, -1),
    rf"(?:last|past) {DAY_COUNT}": lambda phrase: create_range(
        phrase.today, 1 - phrase.get_day_count(), phrase.get_day_count()
    ),
    rf"next {DAY_COUNT}": lambda phrase: create_range(phrase.today, 0, phrase.get_day_count()),
    rf"in {DAY_COUNT}": lambda phrase: create_range(phrase.today, phrase.get_day_count()),
    rf"{DAY_COUNT} ago": lambda phrase: create_range(phrase.today, -phrase.get_day_count()),
    r"past week": lambda phrase: create_range(phrase.today, -6, 7),
    r"past month": lambda phrase: create_range(phrase.today, -29, 30),
    rf"(?:{OFFSET} )?weekend": resolve_weekend,
    rf"{OFFSET} week": resolve_week,
    rf"{OFFSET} month": resolve_relative_month,
    rf"{OFFSET} year": resolve_year,
    r"20[2-9]\d": lambda phrase: create_year_range(int(phrase.match[0][:4])),
    rf"(?:{OFFSET} )?{WEEKDAY}": resolve_weekday,
}


def take_weekday_range(utterance: Utterance, today: date, direction: int) -> DateRange | None:
    """Consume "Monday to Friday", whose two ends must be resolved together."""
    last_weekday = WEEKDAY.replace("<weekday>", "<last_weekday>")
    match = utterance.take(rf"(?:{OFFSET} )?{WEEKDAY} ?(?:-|to|through|and) ?{last_weekday}")
    if not match:
        return None
    start_date = resolve_weekday(DatePhrase(match, today, direction)).start_date
    last_index = WEEKDAY_PREFIXES.index(match["last_weekday"][:3].casefold())
    return create_range(start_date, 0, (last_index - start_date.weekday()) % 7 + 1)


def take_date_range(utterance: Utterance, today: date, direction: int) -> DateRange | None:
    """Consume every date phrase and return the range that covers them all."""
    if numeric_date := utterance.find(r"\d{1,2}/\d{1,2}(?:/\d{2,4})?"):
        raise CommandDeclinedError(
            f"“{numeric_date[0]}” is a different day in different countries. "
            "Write the month as a word, like June 12."
        )
    # "June 1 to 15" names its month once.
    utterance.text = re.sub(
        rf"\b{MONTH} (?P<first>\d\d?) ?(?:-|–|to|through|and) ?{DAY}\b",
        r"\g<month> \g<first> to \g<month> \g<day>",
        utterance.text,
        flags=re.IGNORECASE,
    )
    if weekday_range := take_weekday_range(utterance, today, direction):
        return weekday_range
    ranges = []
    for pattern, resolve in DATE_RULES.items():
        for match in utterance.take_all(f"(?:{pattern}){POSSESSIVE}"):
            try:
                ranges.append(resolve(DatePhrase(match, today, direction)))
            except (ValueError, OverflowError) as error:
                raise CommandDeclinedError(f"I can’t find “{match[0]}” in the calendar.") from error
    if not ranges:
        return None
    if utterance.take("since"):
        ranges.append(DateRange(today, today))
    return DateRange(min(item.start_date for item in ranges), max(item.end_date for item in ranges))
