"""Applies a proposal through the services that the forms use."""

from uuid import UUID

from sqlalchemy import select
from sqlmodel import col

from slipway.assistant.conversations import lock_message
from slipway.assistant.models import AssistantMessage
from slipway.assistant.schemas import FleetItemChange, Proposal
from slipway.business.models import Business
from slipway.core.context import BusinessContext
from slipway.core.errors import ConflictError
from slipway.fleet.models import FleetItem
from slipway.fleet.schemas import FleetItemCreate, FleetItemUpdate
from slipway.fleet.service import create_fleet_items, update_fleet_item
from slipway.waivers.templates import read_current_template, save_template
from slipway.zones.schemas import DeliveryZoneCreate
from slipway.zones.service import create_zone, list_zones


async def apply_proposal(context: BusinessContext, message_id: UUID) -> AssistantMessage:
    """Applying again changes nothing, so a request whose response was lost can be repeated."""
    context.require_owner()
    message = await lock_message(context, message_id)
    if message.proposal_status == "applied":
        return message
    if message.proposal is None or message.proposal_status != "pending":
        raise build_status_error(message)
    if not await is_proposal_current(context, message.proposal):
        message.proposal_status = "outdated"
        await context.commit()
        raise build_status_error(message)
    await write_proposal(context, message.proposal)
    message.proposal_status = "applied"
    return message


async def discard_proposal(context: BusinessContext, message_id: UUID) -> AssistantMessage:
    message = await lock_message(context, message_id)
    if message.proposal_status in (None, "applied"):
        raise build_status_error(message)
    message.proposal_status = "discarded"
    return message


def build_status_error(message: AssistantMessage) -> ConflictError:
    return ConflictError(
        f"proposal_{message.proposal_status or 'missing'}",
        f"message_id={message.id} has proposal_status={message.proposal_status}",
    )


async def is_proposal_current(context: BusinessContext, proposal: Proposal) -> bool:
    """Lock what `proposal` depends on, and compare it with the values that the card shows."""
    # The business's lock keeps two proposals from adding the same name at once.
    currency = await context.session.scalar(
        select(col(Business.currency))
        .where(col(Business.id) == context.business.id)
        .with_for_update(key_share=True)
    )
    fleet_items = await context.list_records(FleetItem, order_by=col(FleetItem.id), lock=True)
    fleet_items_by_id = {item.id: item for item in fleet_items}
    fleet_item_names = {item.name.casefold() for item in fleet_items}
    zone_names = {zone.name.casefold() for zone in await list_zones(context)}
    agreement = proposal.agreement
    if agreement and (await read_current_template(context)).version != agreement.before_version:
        return False
    return (
        currency == proposal.currency
        and all(item.name.casefold() not in fleet_item_names for item in proposal.new_fleet_items)
        and all(zone.name.casefold() not in zone_names for zone in proposal.new_zones)
        and all(
            is_change_current(change, fleet_items_by_id.get(change.fleet_item_id))
            for change in proposal.fleet_item_changes
        )
    )


def is_change_current(change: FleetItemChange, fleet_item: FleetItem | None) -> bool:
    field_names = {"name", *change.list_changed_fields()}
    # Presets are drafted from, or beside, the hourly price.
    if "presets" in field_names:
        field_names.add("hourly_price")
    return fleet_item is not None and all(
        getattr(fleet_item, name) == getattr(change.before, name) for name in field_names
    )


async def write_proposal(context: BusinessContext, proposal: Proposal) -> None:
    for item in proposal.new_fleet_items:
        await create_fleet_items(context, FleetItemCreate.from_record(item))
    for change in proposal.fleet_item_changes:
        values = {name: getattr(change.after, name) for name in change.list_changed_fields()}
        await update_fleet_item(context, change.fleet_item_id, FleetItemUpdate(**values))
    for zone in proposal.new_zones:
        await create_zone(context, DeliveryZoneCreate.from_record(zone))
    if proposal.agreement:
        await save_template(context, proposal.agreement.after_text)
