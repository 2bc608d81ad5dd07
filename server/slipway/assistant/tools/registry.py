from collections.abc import Awaitable, Callable
from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from slipway.adapters.assistant import AssistantTool, AssistantTools, ToolRefusedError, ToolResult
from slipway.assistant import tool_arguments as arguments
from slipway.assistant.tools import (
    agreement_drafts,
    booking_answers,
    fleet_answers,
    fleet_drafts,
    money_answers,
    zone_drafts,
)
from slipway.assistant.tools.turn import Turn
from slipway.core.errors import InvalidFieldError

ToolFunction = Callable[[Turn, Any], Awaitable[ToolResult]]

READ_TOOLS: dict[type[arguments.ToolArguments], ToolFunction] = {
    arguments.ListRentalsOut: booking_answers.list_rentals_out,
    arguments.ListBookings: booking_answers.list_bookings,
    arguments.FindCustomerBookings: booking_answers.find_customer_bookings,
    arguments.ListUnsignedWaivers: booking_answers.list_unsigned_waivers,
    arguments.FindFreeFleetItems: fleet_answers.find_free_fleet_items,
    arguments.ListFleetItems: fleet_answers.describe_fleet_items,
    arguments.ListOutstandingBalances: money_answers.list_balances,
    arguments.SummarizePayments: money_answers.summarize_payments,
}
PROPOSAL_TOOLS: dict[type[arguments.ToolArguments], ToolFunction] = {
    arguments.ProposeFleetItems: fleet_drafts.propose_fleet_items,
    arguments.ProposeFleetUpdates: fleet_drafts.propose_fleet_updates,
    arguments.ProposeStandardPresets: fleet_drafts.propose_standard_presets,
    arguments.ProposeDeliveryZones: zone_drafts.propose_delivery_zones,
    arguments.ProposeAgreement: agreement_drafts.propose_agreement,
}

PRICE_REFUSAL = "A price can’t be negative or that large."
# By the field that the forms' own validation rejects.
REFUSALS_BY_FIELD = {
    "name": "A name needs 1 to 100 characters.",
    "capacity": "A craft takes from 1 to 100 riders.",
    "presets": "A craft can have up to 12 presets, each with a different length.",
    "durationMinutes": "A preset lasts from 5 minutes to 30 days.",
    "postcodes": "One of those postcodes is too long.",
}
REFUSALS_BY_CODE = {
    "ambiguous_amount": "That price could be read in more than one way. Write it like 1200.",
    "amount_too_precise": "That price has more decimal places than your currency.",
    "unknown_placeholder": "A clause can’t contain double braces.",
}


def bind_tools(turn: Turn) -> AssistantTools:
    functions = READ_TOOLS | PROPOSAL_TOOLS if turn.context.is_owner else READ_TOOLS
    tools = [bind_tool(turn, *entry) for entry in functions.items()]
    return {tool.name: tool for tool in tools}


def bind_tool(
    turn: Turn, arguments_type: type[arguments.ToolArguments], function: ToolFunction
) -> AssistantTool[Any]:
    async def run_tool(tool_arguments: arguments.ToolArguments) -> ToolResult:
        previous_proposal = turn.proposal.model_copy(deep=True)
        try:
            return await function(turn, tool_arguments)
        except (ToolRefusedError, ValidationError, InvalidFieldError) as error:
            turn.proposal = previous_proposal
            raise ToolRefusedError(describe_refusal(error)) from error
        finally:
            await turn.release_connection()

    description = arguments_type.__doc__ or ""
    return AssistantTool(arguments_type.tool_name, description, arguments_type, run_tool)


def describe_refusal(error: ToolRefusedError | ValidationError | InvalidFieldError) -> str:
    if isinstance(error, ToolRefusedError):
        return error.reason
    if isinstance(error, InvalidFieldError):
        return REFUSALS_BY_CODE[error.code]
    field_name = to_camel(str(error.errors()[0]["loc"][0]))
    return REFUSALS_BY_FIELD.get(field_name, PRICE_REFUSAL)
