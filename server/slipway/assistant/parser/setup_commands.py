"""Parses new delivery zones and requests for a rental agreement."""

import re
from decimal import Decimal

from slipway.assistant.parser.outcomes import CommandDeclinedError, UnrecognizedTextError
from slipway.assistant.parser.quantities import AMOUNT, CURRENCY_WORD, NUMBER, take_amount
from slipway.assistant.parser.request import CommandRequest
from slipway.assistant.parser.selections import take_subjects
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.parser.vocabulary import (
    COMMON_FILLER_WORDS,
    QUESTION_WORD,
    create_word_set,
)
from slipway.assistant.tool_arguments import NewDeliveryZone, ProposeAgreement, ProposeDeliveryZones

ZONE_VERB = r"add|create|set ?up|make|new"
ZONE_NOUN = r"(?:as )?(?:(?:an?|another|two|three) )?(?:new )?(?:delivery (?:zones?|areas?)|zones?)"
DELIVERY_VERB = r"(?:(?:we|i) )?(?:(?:add|offer) )?deliver(?:y|ies)? to"
ZONE_FILLER_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "a fee costs cost costing charge price priced delivery covering covers"
)
POSTCODE = r"(?:[a-z]{1,2}\d[a-z\d]?(?: ?\d[a-z]{2}| ?\d[a-z]\d)?|\d{3,6}(?:-\d{3,4})?)(?!\w)"
POSTCODES = (
    r"(?:zip ?codes?|zips?|post ?codes?|postal codes?):? "
    rf"(?P<postcodes>{POSTCODE}(?:(?:,? and |, ?| ){POSTCODE})*)"
)
ZONE_NAME_STOP_WORDS = ZONE_FILLER_WORDS | create_word_set(
    "free called named per not except but then delete remove add"
)
ZONE_NAME_WORD = (
    rf"(?!(?:{'|'.join(sorted(ZONE_NAME_STOP_WORDS))}|{CURRENCY_WORD})(?![\w']))"
    rf"(?!{NUMBER}(?: (?:{CURRENCY_WORD}|and)|\W*$|,))[^\W\d][\w'-]*"
)
LETTERED_ZONE_NAME = r"zone (?:[a-z]|\d{1,2})(?=,? (?:for|at|fee|with|[$€£])|$)"
# A trailing number belongs to the name only when a fee follows: "Pier 39 for $20".
ZONE_NAME = (
    rf"(?:(?:called|named) )?(?:\"(?P<quoted>[^\"]+)\"|"
    rf"(?P<name>{LETTERED_ZONE_NAME}|(?:(?-i:The) )?{ZONE_NAME_WORD}"
    rf"(?:(?:(?<=\b[a-z]{{2}})\.)? (?:of )?{ZONE_NAME_WORD}){{0,4}}"
    r"(?: \d{1,3}(?=,? (?:for|at|fee|with|[$€£])))?))"
)

AGREEMENT_NOUN = r"agreement|waiver|contract|terms(?: and conditions)?|release form"
AGREEMENT_VERB = (
    r"draft|write|rewrite|update|create|make|generate|prepare|draw up|set ?up|add|new"
    r"|(?:i|we) (?:need|want)"
)
AGREEMENT_FILLER_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "a an me us up new rental rentals liability standard simple basic template form text "
    "business fleet craft customers riders covering"
)


def parse_delivery_zones(request: CommandRequest) -> ProposeDeliveryZones:
    utterance = request.utterance
    if not (utterance.take(DELIVERY_VERB) or utterance.take(rf"^(?:{ZONE_VERB})")):
        raise UnrecognizedTextError
    postcode_matches = utterance.take_all(POSTCODES)
    utterance.take_all(rf"(?!{LETTERED_ZONE_NAME}){ZONE_NOUN}")
    name_matches = utterance.take_all(ZONE_NAME)
    clauses = utterance.split_clauses([match.span() for match in name_matches])
    fees = [take_fee(clause) for clause in clauses]
    for clause in clauses:
        clause.require_only(ZONE_FILLER_WORDS)

    names = [format_zone_name(match) for match in name_matches]
    if not names:
        names = [request.ask_user("What should the zone be called?", take_zone_name)]
    zones, clause_start = [], 0
    for name, fee, clause in zip(names, fees, clauses, strict=True):
        postcodes = [
            postcode.upper()
            for match in postcode_matches
            if clause_start <= match.start() < len(clause.text)
            for postcode in re.findall(POSTCODE, match["postcodes"], re.IGNORECASE)
        ]
        clause_start = len(clause.text)
        if fee is None:
            fee = request.ask_user(f"What is the delivery fee for {name}?", take_fee)
        zones.append(NewDeliveryZone(name=name, fee=fee, postcodes=postcodes))
    return ProposeDeliveryZones(zones=zones)


def take_fee(utterance: Utterance) -> Decimal | None:
    if utterance.take(r"free(?: of charge)?|no (?:fee|charge)|nothing"):
        return Decimal(0)
    # Five bare digits are more likely a postcode than a fee.
    return take_amount(utterance, rf"(?!\d{{5}}){AMOUNT}")


def take_zone_name(utterance: Utterance) -> str | None:
    if utterance.find(rf"^(?:{QUESTION_WORD}|help|show|list)"):
        return None
    utterance.take(r"(?:call|name) it")
    match = utterance.take(rf"{ZONE_NAME}(?P<number> \d{{1,3}})?")
    return format_zone_name(match) + (match["number"] or "") if match else None


def format_zone_name(match: re.Match[str]) -> str:
    name = match["quoted"] or match["name"]
    return " ".join(word.capitalize() for word in name.split()) if name.islower() else name


def parse_agreement(request: CommandRequest) -> ProposeAgreement:
    utterance = request.utterance
    if not utterance.take(rf"^(?:{AGREEMENT_VERB})"):
        raise UnrecognizedTextError
    utterance.take_all(AGREEMENT_NOUN)
    take_subjects(utterance, request.conversation.fleet_items)
    try:
        utterance.require_only(AGREEMENT_FILLER_WORDS)
    except UnrecognizedTextError as error:
        raise CommandDeclinedError(
            "I can draft a standard agreement for your craft: say “draft a rental agreement”. "
            "You can add your own wording afterwards in Settings. To have a rider sign, open "
            "their booking."
        ) from error
    return ProposeAgreement()
