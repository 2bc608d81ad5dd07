"""Parses "add three paddleboards at 25/h and a pontoon called Breeze at $150 an hour"."""

import re
from collections.abc import Sequence
from decimal import Decimal

from slipway.assistant.parser.outcomes import CommandDeclinedError, UnrecognizedTextError
from slipway.assistant.parser.prices import take_prices
from slipway.assistant.parser.quantities import (
    CURRENCY_SYMBOL,
    NUMBER,
    PER_HOUR,
    QUANTITY,
    parse_quantity,
    take_hourly_amount,
    take_quantity,
)
from slipway.assistant.parser.request import CommandRequest
from slipway.assistant.parser.selections import find_synonym
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.parser.vocabulary import (
    CAPACITY_BY_ADJECTIVE,
    COMMON_FILLER_WORDS,
    PLURAL_SUFFIX,
    TYPE_SYNONYMS,
    create_word_set,
)
from slipway.assistant.tool_arguments import (
    MAX_NEW_FLEET_ITEM_COUNT,
    NewFleetItemGroup,
    ProposeFleetItems,
)

ADD_VERB = (
    r"add|create|register|set ?up|(?:i|we)(?:'ve| have)? (?:just |also )?"
    r"(?:have|own|got|bought|purchased|rent(?: out)?)|(?:just )?(?:got|bought)"
    r"|put(?=.* in (?:the|my|our) fleet)|(?:i|we)(?: want| need|'d like)(?=.*(?:/ ?h|per hour))"
)
FILLER_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "fleet in into that which priced price rate costing cost costs charge charging rent rents "
    "renting go goes going hourly apiece all both me us new more preset presets"
)
# Words between the quantity and the type name the craft ("2 Yamaha WaveRunners"), but not these.
NON_NAME_WORDS = FILLER_WORDS | create_word_set(
    "a an or on from by per hour hours hr hrs h day minute minutes dollar dollars bucks percent "
    "no not some few several many other another person people seater seat seats maybe about"
)
UNNAMED_MODIFIER = r"brand new|new|more|extra|additional|some|a few|several"
CAPACITY_NOUN = r"seaters?|seats?|persons?|people|passengers?|riders?|man|pax"
CAPACITY = (
    rf"(?:(?:seats?|seating|holds?|holding|fits?|takes?|carries|capacity(?: of)?)(?: up to)? "
    rf"(?P<prefixed>{NUMBER})(?: (?:{CAPACITY_NOUN}))?"
    rf"|(?:up to )?(?P<suffixed>{NUMBER})[ -]?(?:{CAPACITY_NOUN}))"
)
NAME_WORD = rf"(?!(?:{'|'.join(sorted(NON_NAME_WORDS))}|{NUMBER}) )[^\W\d][\w-]*"
MODIFIER = rf"(?:{UNNAMED_MODIFIER}|{NUMBER}[ -]?(?:{CAPACITY_NOUN}|ft|foot)|{NAME_WORD})"
TYPE = "|".join(synonym.pattern for synonym in TYPE_SYNONYMS)
ITEM_PHRASE = (
    rf"(?<![-$€£¥/'])(?:(?P<quantity>(?!a few){QUANTITY})(?: ?[x×])? )?"
    rf"(?P<modifiers>(?:{MODIFIER} ){{0,4}}?)(?P<type>{TYPE})(?P<plural>{PLURAL_SUFFIX})?"
    rf"(?! (?:{TYPE}))(?: [x×] ?(?P<trailing_quantity>\d{{1,4}})"
    r"|(?<!s) #?(?P<name_number>\d{1,3})(?= at | for |$))?"
)
EXISTING_ITEM_PHRASE = rf"(?:for|to|on)(?: all)?(?: the| my| our)? (?:{TYPE})(?:{PLURAL_SUFFIX})?"
NAMES = (
    r"(?:called|named) (?P<names>\"[^\"]+\"(?:(?:,? and |, )\"[^\"]+\")*|.+?"
    rf"(?=,? (?:at|for|with|that|which|priced|costing|seats|seating|holds|@) |,? {CURRENCY_SYMBOL}"
    rf"|, \d| {NUMBER}{PER_HOUR}|(?:,|,? and) {QUANTITY} |;|\. |[.!]?$))"
)


def parse_new_fleet_items(request: CommandRequest) -> ProposeFleetItems:
    utterance = request.utterance
    verbs = utterance.take_all(ADD_VERB)
    name_matches = utterance.take_all(NAMES)
    if utterance.find(EXISTING_ITEM_PHRASE):
        raise UnrecognizedTextError
    phrases = utterance.take_all(ITEM_PHRASE)
    if not phrases:
        raise UnrecognizedTextError
    # After "bought", an amount without "per hour" may be what the craft cost.
    is_purchase = any(re.search("bought|purchased|got", verb[0], re.I) for verb in verbs)
    is_price_shared = bool(utterance.find(r"all|both"))
    clauses = utterance.split_clauses([phrase.span() for phrase in phrases])
    capacities = [take_capacity(clause) for clause in clauses]
    prices = [take_prices(clause, requires_hour_unit=is_purchase) for clause in clauses]
    for clause, clause_prices in zip(clauses, prices, strict=True):
        clause.require_only(FILLER_WORDS)
        if clause_prices.unpriced_minutes:
            raise UnrecognizedTextError

    price_indexes = find_price_indexes(phrases)
    groups = []
    for index, price_index in price_indexes.items():
        phrase, clause_end = phrases[index], len(clauses[index].text)
        names = [
            item["names"] for item in name_matches if phrase.end() <= item.start() < clause_end
        ]
        hourly_price = prices[price_index].hourly_price
        if price_index != index and prices[index].hourly_price is not None:
            raise UnrecognizedTextError
        if hourly_price is None and is_price_shared:
            hourly_price = prices[-1].hourly_price
        group = build_group(request, phrase, " and ".join(names), capacities[index], hourly_price)
        groups.append(group.model_copy(update={"presets": prices[price_index].presets}))
    return ProposeFleetItems(groups=groups)


def find_price_indexes(phrases: Sequence[re.Match[str]]) -> dict[int, int]:
    """Map the index of each phrase that adds items to that of the phrase that prices them.

    They differ in "I have 2 kayaks and a boat. Kayaks are 20/h".
    """
    price_indexes: dict[int, int] = {}
    for index, phrase in enumerate(phrases):
        is_reference = phrase["plural"] and not phrase["quantity"] and not phrase["modifiers"]
        antecedents = [
            earlier_index
            for earlier_index in price_indexes
            if find_synonym(phrases[earlier_index]["type"]) == find_synonym(phrase["type"])
        ]
        price_indexes[antecedents[0] if is_reference and len(antecedents) == 1 else index] = index
    return price_indexes


def take_capacity(utterance: Utterance) -> int | None:
    match = utterance.take(CAPACITY)
    return parse_quantity(match["prefixed"] or match["suffixed"]) if match else None


def build_group(
    request: CommandRequest,
    phrase: re.Match[str],
    name_text: str,
    capacity: int | None,
    hourly_price: Decimal | None,
) -> NewFleetItemGroup:
    synonym = find_synonym(phrase["type"])
    modifiers = Utterance(phrase["modifiers"])
    modifiers.take_all(UNNAMED_MODIFIER)
    modifier_capacity = take_capacity(modifiers)
    name_words = [word.capitalize() if word.islower() else word for word in modifiers.list_words()]
    adjective_capacities = (CAPACITY_BY_ADJECTIVE.get(word.casefold()) for word in name_words)
    if capacity is None:
        capacity = modifier_capacity or next(filter(None, adjective_capacities), None)
    base_name = " ".join([*name_words, synonym.display_name])
    noun = base_name.lower() + ("s" if phrase["plural"] else "")

    names = split_names(name_text, is_plural=bool(phrase["plural"]))
    if phrase["name_number"]:
        names = [f"{base_name} {phrase['name_number']}"]
    if quantity_text := phrase["trailing_quantity"] or phrase["quantity"]:
        quantity = parse_quantity(quantity_text)
    elif phrase["plural"] and len(names) < 2:
        quantity = request.ask_user(f"How many {noun} should I add?", take_counted_quantity)
    else:
        quantity = len(names) or 1
    if not 1 <= quantity <= MAX_NEW_FLEET_ITEM_COUNT:
        raise CommandDeclinedError(
            f"I can add from 1 to {MAX_NEW_FLEET_ITEM_COUNT} craft at a time."
        )
    if len(names) == 1 and quantity > 1:
        base_name, names = names[0], []
    if hourly_price is None:
        hourly_price = request.ask_user(
            f"What do you charge per hour for the {noun}?", take_hourly_amount
        )
    return NewFleetItemGroup(
        type=synonym.type,
        quantity=quantity,
        hourly_price=hourly_price,
        capacity=capacity,
        base_name=base_name,
        names=names,
    )


def take_counted_quantity(utterance: Utterance) -> int | None:
    if utterance.find("a few|a lot"):
        return None
    utterance.take(rf"(?:{TYPE})(?:{PLURAL_SUFFIX})?")
    return take_quantity(utterance)


def split_names(text: str, *, is_plural: bool) -> list[str]:
    if quoted_names := re.findall(r'"([^"]+)"', text):
        return quoted_names
    names = re.split(r",? and |, ?| & ", text) if is_plural else [text]
    return [name.strip(" '") for name in names if name.strip(" '")]
