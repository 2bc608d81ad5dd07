from slipway.adapters.assistant import ToolRefusedError, ToolResult
from slipway.assistant.schemas import ProposedZone
from slipway.assistant.tool_arguments import ProposeDeliveryZones
from slipway.assistant.tools.fleet_drafts import REVIEW_PROMPT
from slipway.assistant.tools.turn import Turn
from slipway.core.money import normalize_amount
from slipway.zones.postcodes import normalize_postcode
from slipway.zones.schemas import DeliveryZoneCreate
from slipway.zones.service import list_zones


async def propose_delivery_zones(turn: Turn, arguments: ProposeDeliveryZones) -> ToolResult:
    business = turn.context.business
    stored_zones = [ProposedZone.from_record(zone) for zone in await list_zones(turn.context)]
    for zone in arguments.zones:
        fee = normalize_amount(zone.fee, business.currency)
        request = DeliveryZoneCreate(name=zone.name, fee=fee, postcodes=zone.postcodes)
        new_zone = ProposedZone.from_record(request)
        for other_zone in [*stored_zones, *turn.proposal.new_zones]:
            require_distinct_zones(new_zone, other_zone, business.country)
        turn.proposal.new_zones.append(new_zone)
    return ToolResult(REVIEW_PROMPT, [zone.name for zone in turn.proposal.new_zones])


def require_distinct_zones(new_zone: ProposedZone, other_zone: ProposedZone, country: str) -> None:
    if new_zone.name.casefold() == other_zone.name.casefold():
        raise ToolRefusedError(
            f"There is already a zone called {other_zone.name}. You can edit it in Delivery zones."
        )
    used_postcodes = {normalize_postcode(postcode, country) for postcode in other_zone.postcodes}
    for postcode in new_zone.postcodes:
        if normalize_postcode(postcode, country) in used_postcodes:
            raise ToolRefusedError(f"{postcode} already belongs to {other_zone.name}.")
