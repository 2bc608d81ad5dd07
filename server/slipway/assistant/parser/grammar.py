"""The command table. The first row whose trigger matches and whose parser accepts the text wins."""

from collections.abc import Callable
from dataclasses import dataclass

from slipway.assistant.parser import questions
from slipway.assistant.parser.fleet_updates import (
    PRESET_NOUN,
    PRICE_NOUN,
    parse_fleet_updates,
    parse_standard_presets,
)
from slipway.assistant.parser.new_fleet_items import ADD_VERB, parse_new_fleet_items
from slipway.assistant.parser.request import CommandRequest
from slipway.assistant.parser.setup_commands import (
    AGREEMENT_NOUN,
    DELIVERY_VERB,
    ZONE_NOUN,
    parse_agreement,
    parse_delivery_zones,
)
from slipway.assistant.tool_arguments import ToolArguments


@dataclass(frozen=True)
class Command:
    trigger: str
    parse: Callable[[CommandRequest], ToolArguments]


CHANGE_VERB = (
    r"add|create|register|set|setup|change|update|make|raise|increase|lower|reduce|decrease|drop"
    r"|cut|put|mark|hide|retire|draft|write|don'?t|do not|never"
)

# A change must account for every word of the text.
CHANGE_COMMANDS = (
    Command(AGREEMENT_NOUN, parse_agreement),
    Command(f"{ZONE_NOUN}|{DELIVERY_VERB}", parse_delivery_zones),
    Command(
        rf"(?:draft|suggest|recommend|propose) .*(?:{PRICE_NOUN})"
        rf"|(?:draft|suggest|recommend|propose|add|create|set up) .*(?:{PRESET_NOUN})",
        parse_standard_presets,
    ),
    Command(rf"{ADD_VERB}|^(?:\d+|new)", parse_new_fleet_items),
    Command(
        rf"{CHANGE_VERB}|\d\w*|an hour|per hour|maintenance|repairs?|service|(?:re)?activate"
        r"|broken|retired|publish|unhide|online|offline|(?:web ?)?site",
        parse_fleet_updates,
    ),
)

QUESTION_COMMANDS = (
    Command(r"\w+", questions.parse_customer_bookings),
    Command(
        r"waivers?|unsigned|signed|sign|signatures?|paperwork", questions.parse_unsigned_waivers
    ),
    Command(
        r"owes?|owed|owing|unpaid|outstanding|balances?|debts?|to collect|to pay|money due"
        r"|(?:\w+n'?t|not)(?: yet| fully)? paid|(?:late|overdue) payments?",
        questions.parse_balances,
    ),
    Command(
        r"payments?|revenue|takings|income|sales|earn(?:ed|ings)?|cash|money|refunds?|turnover"
        r"|how much .*(?:made?|make|take|taken|took|collect(?:ed)?|received?|paid|(?:came|come"
        r"|bring|brought) in)|what did we (?:make|take)",
        questions.parse_payments,
    ),
    Command(
        r"free|available|availability|avail|openings?|unbooked|not booked|(?:anything|what'?s|what"
        r" is) (?:open|left)|can (?:i|we) (?:book|rent)",
        questions.parse_availability,
    ),
    Command(
        rf"{questions.OVERDUE}|(?<!going )(?<!due )(?<!goes )out|on the water|due back"
        r"|(?:\w+n'?t|not)(?: yet)? (?:come back|back|returned)",
        questions.parse_rentals_out,
    ),
    Command(
        rf"{questions.BOOKING_NOUN}|booked|schedule[d]?|agenda|busy|coming|arriving|out"
        r"|what'?s on|what (?:do we have|have we got|is) on|look(?:ing|s)? like|happening"
        r"|what (?:do we have|have we got) (?:for )?(?:to|this|next)\w*",
        questions.parse_bookings,
    ),
    Command(
        rf"fleet|{PRICE_NOUN}|{PRESET_NOUN}|how (?:much|many)|costs?|charge|list|show|have"
        r"|maintenance",
        questions.parse_fleet_list,
    ),
    Command(r"\w+", questions.parse_bare_period),
)

QUESTION_EXAMPLES = (
    "• Who is still out?\n• What’s free tomorrow at 2pm?\n• Tomorrow’s rentals\n"
    "• Who owes money?\n• Any unsigned waivers?"
)
CHANGE_EXAMPLES = (
    "• Add three paddleboards at 25/h\n• Raise jet ski prices by 10%\n"
    "• Add a half-day preset for kayaks at 70\n• Add a delivery zone North Beach for 20\n"
    "• Draft a rental agreement"
)

HELP_PHRASE = (
    r"|help(?: me)?|what (?:else )?can (?:you do|i (?:ask|say))|good (?:morning|afternoon)"
)

# Matched at the start of the text, before any command.
REPLY_BY_PHRASE = {
    r"(?:thanks?|thank you|thx|cheers|great|perfect)\W*$": "You’re welcome.",
    r"(?:yes|apply|confirm|do it|go ahead|save)(?: it| that| please)?\W*$": (
        "To save a draft, tap Apply on its card. I never save anything from a typed message."
    ),
    r"(?:set ?up|build|start) (?:my|our|the) fleet\W*$|add (?:a |some |my )?craft\W*$": (
        "Tell me what you rent and what you charge, like “I have 4 jet skis at 95/h and "
        "6 kayaks at $25 an hour”."
    ),
    r"cancel|reschedule|move|extend|refund|void|check(?: \w+){0,2} (?:in|out)\b(?!.*(?:free|avail))"
    r"|record|email|send|text|call": (
        "I can’t do that from here. Open the booking from Today or Calendar and do it there."
    ),
    r"book|reserve|(?:add|create|make|new) (?:an? )?(?:new )?(?:booking|reservation|walk-?up)": (
        "I can’t take bookings. Tap + on Today, or ask me what’s free first."
    ),
    r"how (?:do|can) (?:i|we)|how to|where (?:do|can) (?:i|we)": (
        "I can’t explain the app’s screens. Say “help” to see what I can do."
    ),
    r"(?:set(?! ?up)|change|update|raise|lower) .*(?:fees?|zones?)": (
        "I can add delivery zones but not change one. Open More, then Delivery zones."
    ),
    r"delete|remove|erase|rename": (
        "I can’t delete or rename anything. Open the craft, zone or booking and do it there."
    ),
}
