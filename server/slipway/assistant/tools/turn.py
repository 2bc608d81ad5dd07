from collections.abc import Sequence
from uuid import UUID

from slipway.adapters.assistant import ToolRefusedError, ToolResult
from slipway.assistant.schemas import BookingLink, Proposal
from slipway.assistant.tool_arguments import FleetSelection, Period
from slipway.assistant.tools.wording import TYPE_PLURALS, format_period
from slipway.core.context import BusinessContext
from slipway.core.formatting import RegionalFormatter
from slipway.core.phrases import join_words
from slipway.fleet.schemas import FleetItemResponse

MAX_LINK_COUNT = 30


class Turn:
    """What the tools read from, and what they have collected, while one message is answered."""

    def __init__(self, context: BusinessContext, fleet_items: list[FleetItemResponse]) -> None:
        self.context = context
        self.fleet_items = fleet_items
        self.formatter = RegionalFormatter.for_business(context.business)
        self.proposal = Proposal(currency=context.business.currency)
        self.booking_links: dict[UUID, BookingLink] = {}

    async def release_connection(self) -> None:
        """End the read transaction, so that a slow model holds no pooled connection."""
        await self.context.session.commit()

    def format_period(self, period: Period) -> str:
        return format_period(self.formatter, self.context.today, period.start_date, period.end_date)

    def link_bookings(
        self, summary: str, links: Sequence[BookingLink], total_count: int = 0
    ) -> ToolResult:
        if max(total_count, len(links)) > MAX_LINK_COUNT:
            summary += f" Showing {MAX_LINK_COUNT} of them."
        links = links[:MAX_LINK_COUNT]
        self.booking_links |= {link.booking_id: link for link in links}
        details = [
            f"{link.customer_name}: {link.description}; {link.badge_label}" for link in links
        ]
        return ToolResult(summary, details)

    def select_fleet_items(self, selection: FleetSelection) -> list[FleetItemResponse]:
        """A retired fleet item is selected only by its name."""
        names = {name.casefold() for name in selection.fleet_item_names}
        known_names = {item.name.casefold() for item in self.fleet_items}
        for name in selection.fleet_item_names:
            if name.casefold() not in known_names:
                raise ToolRefusedError(f"I can’t find “{name}” in your fleet.")
        types = selection.fleet_item_types or (() if names else TYPE_PLURALS)
        fleet_items = [
            item
            for item in self.fleet_items
            if item.name.casefold() in names or (item.type in types and item.status != "retired")
        ]
        if not fleet_items:
            nouns = join_words([TYPE_PLURALS[name] for name in selection.fleet_item_types], "or")
            raise ToolRefusedError(f"There are no {nouns or 'craft'} in your fleet yet.")
        return fleet_items
