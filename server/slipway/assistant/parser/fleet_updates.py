"""Parses changes to existing fleet items: prices, presets, status and online visibility."""

from collections.abc import Sequence

from slipway.assistant.parser.outcomes import UnrecognizedTextError
from slipway.assistant.parser.prices import take_prices
from slipway.assistant.parser.quantities import (
    AMOUNT,
    PER_HOUR,
    PERCENTAGE,
    parse_number,
    take_amount,
    take_hourly_amount,
    take_phrase,
)
from slipway.assistant.parser.request import CommandRequest
from slipway.assistant.parser.selections import Subject, create_selection, take_subjects
from slipway.assistant.parser.utterance import Utterance
from slipway.assistant.parser.vocabulary import (
    COMMON_FILLER_WORDS,
    PRICE_SIGN_BY_PHRASE,
    SHOW_ONLINE_BY_PHRASE,
    STATUS_BY_PHRASE,
    WEBSITE,
    create_word_set,
)
from slipway.assistant.tool_arguments import (
    FleetItemUpdate,
    PresetArguments,
    ProposeFleetUpdates,
    ProposeStandardPresets,
)

PRICE_NOUN = r"prices?|pricing|rates?"
PRESET_NOUN = r"presets?|packages?"
FILLER_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "set change update make put mark take give add create charge price prices pricing rate rates "
    "hourly preset presets package rental rentals all every on now be should cost costs as back "
    "new show"
)
SUGGESTION_FILLER_WORDS = FILLER_WORDS | create_word_set(
    "draft suggest recommend propose up some me us a list fleet craft standard multi-hour"
)
SUBJECT_SEPARATOR_WORDS = create_word_set("and the my our all")


def parse_fleet_updates(request: CommandRequest) -> ProposeFleetUpdates:
    utterance = request.utterance
    groups = group_subjects(utterance, take_subjects(utterance, request.conversation.fleet_items))
    clauses = utterance.split_clauses([(group[0].span[0], group[-1].span[1]) for group in groups])
    updates = []
    sign = None
    for clause, subjects in zip(clauses, groups or [[]], strict=True):
        update = FleetItemUpdate(
            status=take_phrase(clause, STATUS_BY_PHRASE), show_online=take_show_online(clause)
        )
        # "Raise kayaks by 10% and boats by 5%" states its direction once.
        sign = take_phrase(clause, PRICE_SIGN_BY_PHRASE) or sign
        take_price_change(request, clause, update, sign)
        is_availability_change = update.status is not None or update.show_online is not None
        is_ambiguous = is_availability_change and any(item.is_ambiguous for item in subjects)
        if is_ambiguous or not subjects:
            subjects = ask_for_subjects(request)
        updates.append(update.model_copy(update=create_selection(subjects).model_dump()))
    return ProposeFleetUpdates(updates=updates)


def parse_standard_presets(request: CommandRequest) -> ProposeStandardPresets:
    subjects = take_subjects(request.utterance, request.conversation.fleet_items)
    request.utterance.require_only(SUGGESTION_FILLER_WORDS)
    return ProposeStandardPresets(**create_selection(subjects).model_dump())


def group_subjects(utterance: Utterance, subjects: Sequence[Subject]) -> list[list[Subject]]:
    """Join neighbours such as "kayaks and SUPs", which share one change."""
    groups: list[list[Subject]] = []
    for subject in subjects:
        previous_end = groups[-1][-1].span[1] if groups else 0
        words = {word.casefold() for word in utterance.list_words(previous_end, subject.span[0])}
        if groups and words <= SUBJECT_SEPARATOR_WORDS:
            groups[-1].append(subject)
        else:
            groups.append([subject])
    return groups


def take_show_online(clause: Utterance) -> bool | None:
    show_online = take_phrase(clause, SHOW_ONLINE_BY_PHRASE)
    if show_online is not None:
        clause.take(rf"(?:from|on) {WEBSITE}|online")
    return show_online


def take_price_change(
    request: CommandRequest, clause: Utterance, update: FleetItemUpdate, sign: int | None
) -> None:
    """Consume the rest of `clause` and store its price change, if any, in `update`."""
    clause.take(rf"from {AMOUNT}(?:{PER_HOUR})?(?= to )")
    is_absolute = clause.find(rf"(?:to|at) {AMOUNT}")
    if sign and not is_absolute and take_price_difference(clause, update, sign):
        clause.require_only(FILLER_WORDS)
        return
    mentions_price = clause.find(PRICE_NOUN)
    prices = take_prices(clause)
    clause.require_only(FILLER_WORDS)
    update.hourly_price, update.presets = prices.hourly_price, prices.presets
    for minutes in prices.unpriced_minutes:
        length = f"{minutes / 60:g}-hour" if minutes >= 60 else f"{minutes}-minute"
        price = request.ask_user(f"What should the {length} preset cost?", take_amount)
        update.presets.append(PresetArguments(duration_minutes=minutes, price=price))
    if update.model_dump(exclude_defaults=True):
        return
    if not mentions_price:
        raise UnrecognizedTextError
    if not sign:
        update.hourly_price = request.ask_user(
            "What should the hourly price be?", take_hourly_amount
        )
    else:
        request.ask_user(
            "By how much? Give an amount or a percentage, like 5 or 10%.",
            lambda answer: take_price_difference(answer, update, sign) or None,
        )


def take_price_difference(clause: Utterance, update: FleetItemUpdate, sign: int) -> bool:
    if percentage := clause.take(rf"(?:by )?{PERCENTAGE}"):
        update.price_change_pct = sign * parse_number(percentage["percentage"])
        return True
    amount = take_amount(clause, rf"(?:by )?{AMOUNT}(?:{PER_HOUR})?")
    if amount is not None:
        update.price_change_amount = sign * amount
    return amount is not None


def ask_for_subjects(request: CommandRequest) -> list[Subject]:
    def take_unambiguous_subjects(answer: Utterance) -> list[Subject] | None:
        subjects = take_subjects(answer, request.conversation.fleet_items)
        if not subjects and (match := answer.take("all")):
            return [Subject(match.span())]
        return subjects if subjects and not any(item.is_ambiguous for item in subjects) else None

    return request.ask_user(
        "Which craft is that for? Give a name, a type like “kayaks”, or “everything”.",
        take_unambiguous_subjects,
    )
