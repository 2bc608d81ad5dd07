"""Numbers, amounts of money and durations, in digits or words."""

import re
from collections.abc import Mapping
from decimal import Decimal
from typing import TypeVar

from slipway.assistant.parser.outcomes import CommandDeclinedError, UnrecognizedTextError
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.parser.vocabulary import MINUTES_BY_PHRASE, QUANTITY_BY_PHRASE
from slipway.core.money import parse_typed_number

ValueT = TypeVar("ValueT")

UNIT_WORDS = "one|two|three|four|five|six|seven|eight|nine"
TEEN_WORDS = "ten|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen|eighteen|nineteen"
TENS_WORDS = "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety"
VALUE_BY_WORD = dict(
    zip(
        f"zero|{UNIT_WORDS}|{TEEN_WORDS}|{TENS_WORDS}".split("|"),
        [*range(20), *range(20, 100, 10)],
        strict=True,
    )
)

BELOW_HUNDRED = rf"(?:(?:{TENS_WORDS})(?:[ -](?:{UNIT_WORDS}))?|{TEEN_WORDS}|{UNIT_WORDS}|zero)\b"
HUNDREDS = rf"(?:a|{UNIT_WORDS}) hundred(?: (?:and )?{BELOW_HUNDRED})?"
# The look-behind leaves a negative number, or the tail of a longer one, unrecognized.
DIGITS = r"(?<![-−])(?<!\d[.,:])(?<!\s\.)[0-9]{1,9}(?:[.,][0-9]{1,3}){0,3}(?![.,:]?\d)"
NUMBER = rf"(?:{DIGITS}|{HUNDREDS}|{BELOW_HUNDRED})"
QUANTITY = rf"(?:{NUMBER}|{'|'.join(QUANTITY_BY_PHRASE)})"

THOUSANDS_OR_DECIMAL = re.compile(r"[1-9]\d{0,2}\.\d{3}")
GROUPED_INTEGER = re.compile(r"(?<![\d.,-])[1-9]\d{0,2}(?:[.,]\d{3}){1,2}(?![.,-]?\d)")

CURRENCY_SYMBOL = r"[$€£¥]"
CURRENCY_WORD = r"dollars?|bucks?|euros?|pounds?|quid|yen|円|usd|eur|gbp|jpy"
AMOUNT = (
    rf"(?<![-−])(?:{CURRENCY_SYMBOL} ?)?(?P<amount>{NUMBER})"
    rf"(?: ?(?:{CURRENCY_SYMBOL}(?!\d)|{CURRENCY_WORD}))?"
)
HOUR_UNIT = r"(?:hours?|hrs?|h)"
PER_HOUR = rf"(?: each)? ?(?:(?:/ ?|per |(?:for )?an? |each ){HOUR_UNIT}|hourly|p/?h)"
HOURLY_AMOUNT = AMOUNT + PER_HOUR
PERCENTAGE = rf"(?P<percentage>{NUMBER}) ?(?:%|per ?cent)"
DURATION = (
    rf"(?:an? )?(?<![$€£¥])(?P<count>{NUMBER})(?P<half> and a half)?[ -]?"
    rf"(?:(?P<hours>{HOUR_UNIT})|minutes?|mins?)|{'|'.join(MINUTES_BY_PHRASE)}"
)


def look_up_phrase(table: Mapping[str, ValueT], text: str) -> ValueT | None:
    matches = (value for pattern, value in table.items() if re.fullmatch(pattern, text, re.I))
    return next(matches, None)


def take_phrase(utterance: Utterance, table: Mapping[str, ValueT]) -> ValueT | None:
    """Consume the first pattern of `table` that occurs, and return its value."""
    return next((value for pattern, value in table.items() if utterance.take(pattern)), None)


def remove_thousands_separators(text: str) -> str:
    return GROUPED_INTEGER.sub(lambda match: re.sub(r"[.,]", "", match[0]), text)


def parse_number(text: str) -> Decimal:
    if text[0].isdigit():
        ambiguity_error = CommandDeclinedError(
            f"“{text}” could be read in more than one way. Write it like 1200 or 12.50."
        )
        if THOUSANDS_OR_DECIMAL.fullmatch(text):
            raise ambiguity_error
        try:
            return Decimal(str(parse_typed_number(text)))
        except ValueError as error:
            raise ambiguity_error from error
    value = 0
    for word in re.split(r"[ -]", text.casefold()):
        value = max(value, 1) * 100 if word == "hundred" else value + VALUE_BY_WORD.get(word, 0)
    return Decimal(value)


def parse_quantity(text: str) -> int:
    quantity = look_up_phrase(QUANTITY_BY_PHRASE, text) or parse_number(text)
    if not str(quantity).isdigit():
        raise UnrecognizedTextError([text])
    return int(quantity)


def parse_duration_minutes(match: re.Match[str]) -> int:
    """Convert a match of `DURATION`."""
    if not match["count"]:
        return look_up_phrase(MINUTES_BY_PHRASE, match[0]) or 0
    count = parse_number(match["count"]) + (Decimal("0.5") if match["half"] else 0)
    return int(count * 60 if match["hours"] else count)


def take_quantity(utterance: Utterance) -> int | None:
    match = utterance.take(QUANTITY)
    return parse_quantity(match[0]) if match else None


def take_amount(utterance: Utterance, pattern: str = AMOUNT) -> Decimal | None:
    match = utterance.take(pattern)
    return parse_number(match["amount"]) if match else None


def take_hourly_amount(utterance: Utterance) -> Decimal | None:
    """Consume an amount whose "per hour" is optional."""
    return take_amount(utterance, rf"{AMOUNT}(?:{PER_HOUR})?")


def take_duration_minutes(utterance: Utterance) -> int | None:
    match = utterance.take(DURATION)
    return parse_duration_minutes(match) if match else None
