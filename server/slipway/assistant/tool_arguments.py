"""Argument types of the assistant's tools. A class docstring is the tool's description."""

from datetime import date, time
from decimal import Decimal
from typing import Annotated, ClassVar, Self

from pydantic import BaseModel, ConfigDict, Field, WithJsonSchema, model_validator
from pydantic.json_schema import SkipJsonSchema

from slipway.fleet.models import FleetItemStatus, FleetItemType

MAX_NEW_FLEET_ITEM_COUNT = 50
MAX_PERIOD_DAY_COUNT = 366

# Pydantic describes Decimal with a look-ahead pattern, which constrained decoders reject.
Number = Annotated[Decimal, Field(gt=-(10**9), lt=10**9), WithJsonSchema({"type": "number"})]
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
LocalTime = Annotated[time, WithJsonSchema({"type": "string", "description": "24-hour HH:MM"})]
Omitted = SkipJsonSchema[None]


class Arguments(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)


class ToolArguments(Arguments):
    tool_name: ClassVar[str]


class FleetSelection(Arguments):
    """Selects the union of the names and types; the whole fleet when both are empty."""

    fleet_item_names: list[str] = []
    fleet_item_types: list[FleetItemType] = []


class Period(Arguments):
    start_date: LocalDate
    end_date: LocalDate = Field(description="Inclusive")

    @model_validator(mode="after")
    def require_bounded_length(self) -> Self:
        day_count = (self.end_date - self.start_date).days + 1
        if not 1 <= day_count <= MAX_PERIOD_DAY_COUNT:
            raise ValueError(f"day_count={day_count} must be from 1 to {MAX_PERIOD_DAY_COUNT}")
        return self


class PresetArguments(Arguments):
    duration_minutes: int
    price: Number


class NewFleetItemGroup(Arguments):
    type: FleetItemType
    quantity: int = Field(default=1, ge=1, le=MAX_NEW_FLEET_ITEM_COUNT)
    hourly_price: Number
    capacity: int | Omitted = Field(default=None, description="Riders per craft")
    base_name: str | Omitted = Field(default=None, description="Numbered to name each craft")
    names: list[str] = Field(default=[], description="Exact names, one per craft")
    presets: list[PresetArguments] = []


class FleetItemUpdate(FleetSelection):
    hourly_price: Number | Omitted = None
    price_change_pct: Number | Omitted = Field(
        default=None, description="Scales the hourly price and presets; negative lowers them"
    )
    price_change_amount: Number | Omitted = Field(
        default=None, description="Added to the hourly price; negative lowers it"
    )
    presets: list[PresetArguments] = Field(
        default=[], description="Added, or replacing the preset of the same duration"
    )
    status: FleetItemStatus | Omitted = None
    show_online: bool | Omitted = None


class NewDeliveryZone(Arguments):
    name: str
    fee: Number
    postcodes: list[str] = []


class ProposeFleetItems(ToolArguments):
    """Propose new craft for the fleet."""

    tool_name = "propose_fleet_items"
    groups: list[NewFleetItemGroup] = Field(min_length=1, max_length=MAX_NEW_FLEET_ITEM_COUNT)


class ProposeFleetUpdates(ToolArguments):
    """Propose prices, presets, status or online visibility for existing craft."""

    tool_name = "propose_fleet_updates"
    updates: list[FleetItemUpdate] = Field(min_length=1, max_length=50)


class ProposeStandardPresets(ToolArguments, FleetSelection):
    """Propose discounted 2, 4 and 8 hour presets, calculated from each craft's hourly price."""

    tool_name = "propose_standard_presets"


class ProposeDeliveryZones(ToolArguments):
    """Propose new delivery zones."""

    tool_name = "propose_delivery_zones"
    zones: list[NewDeliveryZone] = Field(min_length=1, max_length=20)


class ProposeAgreement(ToolArguments):
    """Propose a rental agreement (waiver) with clauses for the craft types in the fleet."""

    tool_name = "propose_agreement"
    extra_clauses: list[Annotated[str, Field(min_length=1, max_length=1000)]] = Field(
        default=[], max_length=10, description="Further clauses that the user asked for"
    )


class ListFleetItems(ToolArguments, FleetSelection):
    """List craft with their prices, presets and status."""

    tool_name = "list_fleet_items"


class ListRentalsOut(ToolArguments):
    """List the rentals that are out on the water now, and say which are late."""

    tool_name = "list_rentals_out"
    is_overdue_only: bool = False


class FindFreeFleetItems(ToolArguments, FleetSelection):
    """Find the craft that can be booked at a local date and time."""

    tool_name = "find_free_fleet_items"
    start_date: LocalDate
    start_time: LocalTime
    duration_minutes: int = Field(default=60, ge=1, le=14 * 24 * 60)


class ListBookings(ToolArguments, Period, FleetSelection):
    """List the bookings of a period."""

    tool_name = "list_bookings"


class FindCustomerBookings(ToolArguments):
    """Find a customer's latest bookings by name."""

    tool_name = "find_customer_bookings"
    customer_name: str = Field(min_length=1, max_length=100)


class ListOutstandingBalances(ToolArguments):
    """List the bookings on which money is owed."""

    tool_name = "list_outstanding_balances"


class ListUnsignedWaivers(ToolArguments, Period):
    """List the bookings of a period that still need waivers."""

    tool_name = "list_unsigned_waivers"


class SummarizePayments(ToolArguments, Period):
    """Total the payments received and refunds given in a period, by method."""

    tool_name = "summarize_payments"
