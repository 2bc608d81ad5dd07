"""Drafts an agreement: the default text, with rules for each type of craft in the fleet."""

from slipway.adapters.assistant import ToolRefusedError, ToolResult
from slipway.assistant.schemas import AgreementChange
from slipway.assistant.tool_arguments import ProposeAgreement
from slipway.assistant.tools.turn import Turn
from slipway.assistant.tools.wording import TYPE_PLURALS
from slipway.core.phrases import join_words
from slipway.fleet.models import FleetItemType
from slipway.waivers.agreement import preview_template
from slipway.waivers.default_template import DEFAULT_TEMPLATE_TEXT
from slipway.waivers.templates import DEFAULT_VERSION, read_current_template

# The drafted sections go before this heading of the default text.
INSERTION_HEADING = "# Return, damage and charges"

RULES_BY_TYPE: dict[FleetItemType, tuple[str, ...]] = {
    "jet_ski": (
        "I will keep the engine cut-off lanyard attached to me while the engine runs.",
        "I understand that a jet ski has little or no steering without throttle, and needs a "
        "long distance to stop.",
        "I will keep well clear of swimmers, other craft and the shore, obey no-wake zones, and "
        "not jump wakes, race or tow.",
        "I will wear protective clothing, and keep myself and others away from the jet nozzle "
        "and intake.",
        "I will not run the engine in shallow water or beach the jet ski.",
    ),
    "boat": (
        "I will not exceed the boat's limit on people or weight.",
        "Everyone will stay seated inside the rails while the boat is moving.",
        "I will stop the engine before anyone enters or leaves the water, and keep them clear of "
        "the propeller and exhaust.",
        "I will keep a lookout, stay in the area that staff show me, and anchor only where it is "
        "allowed.",
        "I am responsible for my passengers, and for damage from running aground or docking.",
    ),
    "kayak": (
        "I will stay near the shore and out of marked boat channels.",
        "If I capsize, I will stay with the kayak, hold on to the paddle and signal for help.",
        "I will come back at once if the wind rises, or if I see lightning or hear thunder.",
    ),
    "paddleboard": (
        "I will use the leash as staff show me, and stay with the board if I fall.",
        "I will stay out of boat channels and surf, and will not paddle in an offshore wind.",
        "I will kneel near docks, rocks and shallow water, and will not dive from the board.",
    ),
    "other": (
        "I will use the craft only as staff show me, within its limit on people and weight.",
        "I will stay in the area that staff show me, and come back when they signal.",
    ),
}


async def propose_agreement(turn: Turn, arguments: ProposeAgreement) -> ToolResult:
    fleet_types = {item.type for item in turn.fleet_items if item.status != "retired"}
    fleet_types |= {item.type for item in turn.proposal.new_fleet_items}
    covered_types = [name for name in RULES_BY_TYPE if name in (fleet_types or RULES_BY_TYPE)]
    rules_by_heading = {
        TYPE_PLURALS[name].capitalize(): RULES_BY_TYPE[name] for name in covered_types
    }
    if arguments.extra_clauses:
        rules_by_heading["Further terms"] = tuple(arguments.extra_clauses)
    sections = "".join(
        f"# {heading}\n\n" + "".join(f"- {rule}\n" for rule in rules) + "\n"
        for heading, rules in rules_by_heading.items()
    )
    text = DEFAULT_TEMPLATE_TEXT.replace(INSERTION_HEADING, sections + INSERTION_HEADING)
    current = await read_current_template(turn.context)
    if text == current.text:
        raise ToolRefusedError("Your agreement already matches my draft for your craft.")
    turn.proposal.agreement = AgreementChange(
        before_version=current.version,
        after_text=text,
        before_blocks=preview_template(turn.context, current.text),
        after_blocks=preview_template(turn.context, text),
    )
    nouns = join_words([TYPE_PLURALS[name] for name in covered_types])
    summary = f"Here’s an agreement with safety rules for {nouns}."
    if current.version != DEFAULT_VERSION.version:
        summary += " It would replace the text that you saved."
    return ToolResult(f"{summary} It isn’t legal advice, so have it reviewed locally.")
