"""Word tables of the command parser. Patterns match whole words and ignore case."""

from typing import NamedTuple

from slipway.fleet.models import FleetItemStatus, FleetItemType


class TypeSynonym(NamedTuple):
    """`is_subtype` marks a word for only some items of the type: not every boat is a pontoon."""

    pattern: str
    type: FleetItemType
    display_name: str
    is_subtype: bool = False


# Singular patterns; a longer phrase goes before a shorter one that it contains.
TYPE_SYNONYMS = (
    TypeSynonym(r"wave[ -]?runner", "jet_ski", "WaveRunner"),
    TypeSynonym(r"(?:sea[ -]?doo )?spark", "jet_ski", "Spark", is_subtype=True),
    TypeSynonym(r"sea[ -]?doo", "jet_ski", "Sea-Doo"),
    TypeSynonym(r"jet[ -]?skie?|ski|pwc|personal watercraft|water scooter", "jet_ski", "Jet Ski"),
    TypeSynonym(
        r"(?:stand[ -]?up )?paddle[ -]?board|sup(?: board)?|board", "paddleboard", "Paddleboard"
    ),
    TypeSynonym(r"kayak|yak", "kayak", "Kayak"),
    TypeSynonym(r"canoe", "other", "Canoe", is_subtype=True),
    TypeSynonym(r"pedalo|(?:pedal|paddle)[ -]?boat", "other", "Pedal Boat", is_subtype=True),
    TypeSynonym(r"surf[ -]?board", "other", "Surfboard", is_subtype=True),
    TypeSynonym(r"e-?foil", "other", "eFoil", is_subtype=True),
    TypeSynonym(r"pontoon(?: boat)?", "boat", "Pontoon", is_subtype=True),
    TypeSynonym(r"speed[ -]?boat", "boat", "Speedboat", is_subtype=True),
    TypeSynonym(r"sail[ -]?boat", "boat", "Sailboat", is_subtype=True),
    TypeSynonym(r"ski boat", "boat", "Ski Boat", is_subtype=True),
    TypeSynonym(r"(?:motor[ -]?|power[ -]?)?boat", "boat", "Boat"),
)
PLURAL_SUFFIX = r"'?s"

CAPACITY_BY_ADJECTIVE = {"single": 1, "solo": 1, "tandem": 2, "double": 2, "triple": 3}

QUANTITY_BY_PHRASE = {
    r"half a dozen": 6,
    r"a dozen": 12,
    r"a (?:pair|couple)(?: of)?": 2,
    r"another|an?": 1,
}

MINUTES_BY_PHRASE = {
    r"(?:(?:an?|per|the) )?half[ -](?:a )?day": 240,
    r"(?:(?:an?|per|the) )?(?:full|whole|all)[ -]day|(?:a|per|the) day|daily": 480,
    r"(?:an? )?half[ -](?:an )?hour": 30,
    r"(?:an|one) hour and a half": 90,
    r"a couple (?:of )?hours": 120,
    r"(?:an|the next) hour": 60,
}

STATUS_BY_PHRASE: dict[str, FleetItemStatus] = {
    r"(?:out of|back from) (?:maintenance|repair)|back in(?:to)? service|(?:re)?activate|active": (
        "active"
    ),
    r"(?:(?:in|into|under|for|needs) )?(?:maintenance|repairs?)": "maintenance",
    r"out of service|broken": "maintenance",
    r"retired?": "retired",
}

WEBSITE = r"(?:(?:the|our|my) )?(?:web ?site|site|widget|online booking)"
SHOW_ONLINE_BY_PHRASE = {
    rf"hide|off {WEBSITE}|offline": False,
    rf"unhide|publish|on {WEBSITE}|(?:bookable )?online": True,
}

PRICE_SIGN_BY_PHRASE = {
    r"raise|increase|bump(?: up)?|up|add(?= [$€£]?[\d.]+ ?(?:%|percent|to))": 1,
    r"lower|reduce|decrease|drop|cut|discount|down|off": -1,
}

CURRENCY_BY_PHRASE = {
    r"€|\beur(?:os?)?\b": "EUR",
    r"£|\b(?:gbp|quid)\b": "GBP",
    r"\busd\b": "USD",
    r"円|\b(?:yen|jpy)\b": "JPY",
}

POLITE_PREFIX = (
    r"(?:(?:hi|hey|hello|ok|okay|so|now|also|and|then|please|pls|just|let'?s|help me"
    r"|(?:can|could|would|will) (?:you|u|we)|(?:i|we)(?: want| need|'d like| would like)"
    r"(?: you)? to)\b[ ,!]*)*"
)
QUESTION_WORD = r"who|what|which|when|where|why|how|is|are|was|were|do|does|did|has|have|should|any"
CANCEL_PHRASE = r"no|nope|cancel(?: that| it)?|never ?mind|forget (?:it|that)|stop|skip"


def create_word_set(words: str) -> frozenset[str]:
    return frozenset(words.split())


COMMON_FILLER_WORDS = create_word_set(
    "please pls thanks and also plus the my our to for at of with is are it its them they each"
)
ANSWER_FILLER_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "ok okay um it's they're let's say make just only charge about around on all both"
)
QUESTION_WORDS = COMMON_FILLER_WORDS | create_word_set(
    "who who's whos what what's whats which when how how's many much any anyone anybody anything "
    "someone there do does did have has had got was were be been will can i we we've you me us a "
    "an in on or from between all every show list tell give see check know about still yet now "
    "right currently current moment running not hasn't haven't isn't aren't come comes coming go "
    "goes going back out due late overdue past behind water returned return booking bookings "
    "booked rental rentals rented reservation reservations schedule scheduled agenda busy arriving "
    "upcoming up look looks looking like happening customers people craft fleet price prices "
    "pricing rate rates preset presets cost costs charge per hour hourly maintenance free "
    "available availability open left book rent next slots"
)
