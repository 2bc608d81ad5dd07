"""References to existing fleet items: by name, by shared name ("the Sparks") or by type."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from slipway.adapters.assistant import FleetItemSummary
from slipway.assistant.parser.utterance import Utterance, normalize_text
from slipway.assistant.parser.vocabulary import PLURAL_SUFFIX, TYPE_SYNONYMS, TypeSynonym
from slipway.assistant.tool_arguments import FleetSelection
from slipway.fleet.models import FleetItemType

WHOLE_FLEET = r"everything|(?:all|every) (?:craft|prices|rates)|(?:whole|entire) fleet"
GENERIC_NAMES = frozenset({"jet ski", "boat", "kayak", "paddleboard", "sup"})


@dataclass(frozen=True)
class Subject:
    """One reference. `is_ambiguous` marks a singular noun that fits several fleet items."""

    span: tuple[int, int]
    names: Sequence[str] = ()
    type: FleetItemType | None = None
    is_ambiguous: bool = False


def find_synonym(text: str) -> TypeSynonym:
    return next(item for item in TYPE_SYNONYMS if re.fullmatch(item.pattern, text, re.IGNORECASE))


def create_name_pattern(name: str) -> str:
    """Match `name` however its words are spaced: "spark1" and "Spark #1" are "Spark 1"."""
    tokens = re.findall(r"\d+|[^\W\d]+|[^\w\s#-]", normalize_text(name))
    return "[ #-]{0,2}".join(map(re.escape, tokens)) or re.escape(name)


def take_subjects(utterance: Utterance, fleet_items: Sequence[FleetItemSummary]) -> list[Subject]:
    subjects = []
    names_by_stem = defaultdict(list)
    for item in sorted(fleet_items, key=lambda item: -len(item.name)):
        stem = re.sub(r"\s+#?(?:\d+|[A-Z])$", "", item.name)
        if stem.casefold() not in GENERIC_NAMES:
            names_by_stem[stem].append(item.name)
        # A name without letters cannot be told from a price.
        if re.search(r"[^\W\d]", item.name):
            for match in utterance.take_all(rf"{create_name_pattern(item.name)}(?:'s)?(?!/)"):
                subjects.append(Subject(match.span(), names=[item.name]))
    for stem, names in names_by_stem.items():
        if re.search(r"[^\W\d]", stem):
            pattern = rf"{create_name_pattern(stem)}(?P<plural>{PLURAL_SUFFIX})?"
            for match in utterance.take_all(pattern):
                is_ambiguous = not match["plural"] and len(names) > 1
                subjects.append(Subject(match.span(), sorted(names), is_ambiguous=is_ambiguous))
    subjects += take_type_subjects(utterance, fleet_items)
    subjects += [Subject(match.span()) for match in utterance.take_all(WHOLE_FLEET)]
    return sorted(subjects, key=lambda subject: subject.span)


def take_type_subjects(
    utterance: Utterance, fleet_items: Sequence[FleetItemSummary]
) -> list[Subject]:
    subjects = []
    for synonym in TYPE_SYNONYMS:
        names = [item.name for item in fleet_items if re.search(synonym.pattern, item.name, re.I)]
        if synonym.is_subtype and not names:
            continue
        type_count = sum(item.type == synonym.type for item in fleet_items)
        for match in utterance.take_all(rf"(?:{synonym.pattern})(?P<plural>{PLURAL_SUFFIX})?"):
            is_singular = not match["plural"]
            subjects.append(
                Subject(match.span(), names, is_ambiguous=is_singular and len(names) > 1)
                if synonym.is_subtype
                else Subject(match.span(), (), synonym.type, is_singular and type_count > 1)
            )
    return subjects


def create_selection(subjects: Sequence[Subject]) -> FleetSelection:
    return FleetSelection(
        fleet_item_names=[name for subject in subjects for name in subject.names],
        fleet_item_types=[subject.type for subject in subjects if subject.type],
    )
