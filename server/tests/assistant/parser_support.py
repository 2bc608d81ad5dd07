from datetime import datetime
from zoneinfo import ZoneInfo

from slipway.adapters.assistant import Conversation, ConversationMessage, FleetItemSummary
from slipway.assistant.parser.command_parser import FollowUp, interpret_conversation

# A Wednesday.
LOCAL_NOW = datetime(2027, 6, 9, 10, 42, tzinfo=ZoneInfo("America/New_York"))
FLEET_ITEMS = [
    FleetItemSummary("Spark 1", "jet_ski"),
    FleetItemSummary("Spark 2", "jet_ski"),
    FleetItemSummary("VX Cruiser", "jet_ski"),
    FleetItemSummary("Bennington 22", "boat"),
    FleetItemSummary("Kayak 1", "kayak"),
    FleetItemSummary("Tandem Kayak A", "kayak"),
    FleetItemSummary("SUP 1", "paddleboard"),
]


def create_conversation(messages, is_owner=True, currency="USD"):
    return Conversation(messages, "Bay Rentals", currency, LOCAL_NOW, FLEET_ITEMS, is_owner)


def interpret_texts(*texts, is_owner=True, currency="USD"):
    """Send `texts` in turn and return the interpretation of the last."""
    messages = []
    for text in texts:
        messages.append(ConversationMessage("user", text))
        interpretation = interpret_conversation(create_conversation(messages, is_owner, currency))
        reply = interpretation.question if isinstance(interpretation, FollowUp) else "Done."
        messages.append(ConversationMessage("model", reply))
    return interpretation
