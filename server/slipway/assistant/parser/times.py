"""Times of day and time windows."""

import re
from datetime import datetime, time
from typing import NamedTuple

from slipway.assistant.parser.outcomes import CommandDeclinedError
from slipway.assistant.parser.quantities import (
    DURATION,
    TEEN_WORDS,
    UNIT_WORDS,
    parse_duration_minutes,
    parse_quantity,
    take_phrase,
)
from slipway.assistant.parser.utterance import Utterance

# Without "am" or "pm", an hour below this one is in the afternoon: docks are shut at 3 AM.
FIRST_MORNING_HOUR = 7
MINUTES_PER_DAY = 24 * 60

CLOCK_TIME = (
    rf"(?:(?:\d{{1,2}}(?:[:.]\d\d)?|{TEEN_WORDS}|{UNIT_WORDS})"
    r"(?: ?(?:[ap]\.?m\.?|o'?clock))?|noon|midday)"
)
# A number is a time when a preposition precedes it or its own form says so.
CLOCK_TIME_MARKER = (
    r"(?:(?:at|around|about|from|after|by) |@ ?|(?=\S+ ?[ap]\.?m\b)|(?=\d+:|noon|midday))"
)
CLOCK_TIME_PARTS = r"(?P<hour>\d+|[a-z]+)(?:[:.](?P<minute>\d\d))? ?(?P<meridiem>[ap](?=\.?m))?"


class TimeWindow(NamedTuple):
    start_time: time
    duration_minutes: int | None = None


WINDOW_BY_PHRASE = {
    r"morning": TimeWindow(time(9), 180),
    r"afternoon": TimeWindow(time(12), 300),
    r"evening": TimeWindow(time(17), 120),
}


def parse_clock_minutes(text: str) -> int:
    """Convert a match of `CLOCK_TIME` to minutes after midnight."""
    parts = re.match(CLOCK_TIME_PARTS, text.casefold())
    if parts is None or parts["hour"] in ("noon", "midday"):
        return 12 * 60
    hour, minute = parse_quantity(parts["hour"]), int(parts["minute"] or 0)
    if hour > (12 if parts["meridiem"] else 23) or minute > 59:
        raise CommandDeclinedError(f"I can’t read “{text}” as a time. Try 2pm or 14:00.")
    if parts["meridiem"]:
        hour = hour % 12 + (12 if parts["meridiem"] == "p" else 0)
    elif hour < FIRST_MORNING_HOUR and not text.startswith("0"):
        hour += 12
    return hour * 60 + minute


def take_time_window(
    utterance: Utterance, local_now: datetime, *, is_answer: bool = False
) -> TimeWindow | None:
    """Consume a start time or a span. A bare number is a time only when `is_answer`."""
    day_part = take_phrase(utterance, WINDOW_BY_PHRASE)
    now_minutes = local_now.hour * 60 + local_now.minute
    if span := utterance.take(
        rf"(?:from |between )?(?P<start>{CLOCK_TIME}|now) ?(?:-|–|to|until|till|and) ?"
        rf"(?P<end>{CLOCK_TIME})"
    ):
        is_now = span["start"].casefold() == "now"
        start = now_minutes if is_now else parse_clock_minutes(span["start"])
        end = parse_clock_minutes(span["end"])
        return create_window(start, end - start if end > start else (end - start) % 720 or 720)
    if delay := utterance.take(rf"(?<=\bin )(?:{DURATION})"):
        start = now_minutes + parse_duration_minutes(delay)
        return create_window(start) if start < MINUTES_PER_DAY else None
    prefix = "" if is_answer else CLOCK_TIME_MARKER
    if clock := utterance.take(rf"{prefix}(?P<start>{CLOCK_TIME})(?! ?(?:hours?|hrs?|min))"):
        start = parse_clock_minutes(clock["start"])
        is_after_noon = day_part is not None and day_part.start_time >= time(12)
        return create_window(start + 720 if is_after_noon and start < 720 else start)
    if utterance.take(r"(?:right )?now|currently|at the moment"):
        return create_window(now_minutes)
    return day_part


def create_window(start_minutes: int, duration_minutes: int | None = None) -> TimeWindow:
    return TimeWindow(time(*divmod(start_minutes, 60)), duration_minutes)
