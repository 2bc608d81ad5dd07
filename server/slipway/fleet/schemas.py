from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from slipway.core.money import Amount
from slipway.core.schemas import ApiModel, Name, PatchModel, unchanged_field
from slipway.fleet.models import FleetItemStatus, FleetItemType, PricePreset


def sort_presets(presets: list[PricePreset]) -> list[PricePreset]:
    if len({preset.duration_minutes for preset in presets}) < len(presets):
        raise PydanticCustomError("duplicate_preset", "two presets have the same durationMinutes")
    return sorted(presets, key=lambda preset: preset.duration_minutes)


Capacity = Annotated[int, Field(ge=1, le=100)]
VestCount = Annotated[int, Field(ge=0, le=200)]
PricePresets = Annotated[list[PricePreset], Field(max_length=12), AfterValidator(sort_presets)]


class FleetItemCreate(ApiModel):
    name: Name
    type: FleetItemType
    capacity: Capacity
    hourly_price: Amount
    presets: PricePresets = Field(default_factory=list)
    status: FleetItemStatus = "active"
    show_online: bool = True
    # Defaults to `capacity`.
    standard_vest_count: VestCount | None = None


class FleetItemBatchCreate(FleetItemCreate):
    """Identical fleet items, numbered after the highest number that follows `name` so far."""

    count: Annotated[int, Field(ge=1, le=50)]


class FleetItemUpdate(PatchModel):
    name: Name = unchanged_field()
    type: FleetItemType = unchanged_field()
    capacity: Capacity = unchanged_field()
    hourly_price: Amount = unchanged_field()
    presets: PricePresets = unchanged_field()
    status: FleetItemStatus = unchanged_field()
    show_online: bool = unchanged_field()
    standard_vest_count: VestCount = unchanged_field()


class FleetItemResponse(ApiModel):
    id: UUID
    name: str
    type: FleetItemType
    capacity: int
    hourly_price: Decimal
    presets: list[PricePreset]
    status: FleetItemStatus
    show_online: bool
    standard_vest_count: int
    # The booking that has the fleet item out, and when it is due back.
    out_booking_id: UUID | None = None
    due_back_at: datetime | None = None
    # The end of an unavailability period in force now.
    closed_until: datetime | None = None


class FleetItemBatch(ApiModel):
    fleet_items: list[FleetItemResponse]
