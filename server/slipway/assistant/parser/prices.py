"""Hourly prices and presets within one clause."""

from dataclasses import dataclass
from decimal import Decimal

from slipway.assistant.parser.outcomes import UnrecognizedTextError
from slipway.assistant.parser.quantities import (
    AMOUNT,
    DURATION,
    HOURLY_AMOUNT,
    parse_duration_minutes,
    parse_number,
    take_amount,
)
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.tool_arguments import PresetArguments

# A number without "per hour" is a price only if it is marked as money or follows one of these.
MARKED_AMOUNT = (
    r"(?:(?:to|at|for|is|are|be|costs?|costing|charge|now|(?:price|rate)(?: of)?) "
    r"|[@=] ?|(?<=[:,] )"
    rf"|(?=[$€£¥]|\S+ (?:dollar|buck|euro|pound|yen))){AMOUNT}"
)


@dataclass(frozen=True)
class Prices:
    hourly_price: Decimal | None
    presets: list[PresetArguments]
    unpriced_minutes: list[int]


def take_prices(clause: Utterance, *, requires_hour_unit: bool = False) -> Prices:
    """Consume an hourly price and presets. Durations and amounts pair up in order."""
    clause.take(r"(?<=at )an?(?= (?:hourly )?(?:price|rate))")
    hourly_price = take_amount(clause, HOURLY_AMOUNT)
    clause.text = clause.text.replace("/day", " a day")
    durations = clause.take_all(DURATION)
    minutes = [parse_duration_minutes(match) for match in durations]
    if not durations:
        if hourly_price is None:
            amount = take_amount(clause, MARKED_AMOUNT)
            hourly_price = None if requires_hour_unit else amount
        return Prices(hourly_price, [], [])

    matches = clause.take_all(AMOUNT)
    amounts = [parse_number(match["amount"]) for match in matches]
    if not amounts:
        return Prices(hourly_price, [], minutes)
    has_leading_amount = (
        len(amounts) == len(minutes) + 1 and matches[0].end() < durations[0].start()
    )
    if has_leading_amount and hourly_price is None and not requires_hour_unit:
        hourly_price = amounts.pop(0)
    if len(amounts) != len(minutes):
        raise UnrecognizedTextError
    presets = [
        PresetArguments(duration_minutes=duration_minutes, price=price)
        for duration_minutes, price in zip(minutes, amounts, strict=True)
    ]
    return Prices(hourly_price, presets, [])
