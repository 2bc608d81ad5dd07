from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from slipway.core.schemas import ApiModel, LongText, RequiredShortText, ShortText, Timestamp
from slipway.inspections.models import InspectionPhase, SuggestedCharge, SuggestedChargeKind


class InspectionFindings(ApiModel):
    # Required for jet skis and boats.
    fuel_pct: Annotated[int, Field(ge=0, le=100, multiple_of=25)] | None = None
    vest_count: Annotated[int, Field(ge=0)]
    notes: LongText | None = None
    has_damage: bool = False
    photo_keys: Annotated[list[ShortText], Field(max_length=10)] = Field(default_factory=list)
    # When it happened, for an inspection recorded offline. Defaults to now.
    occurred_at: Timestamp | None = None


class InspectionCreate(InspectionFindings):
    phase: InspectionPhase
    # The remaining fields apply to a check-out.
    timing: Literal["keep_return_time", "start_now"] = "keep_return_time"
    # The head count confirmed at the dock.
    rider_count: Annotated[int, Field(ge=1)] | None = None
    # Lets an owner check out although waivers are missing.
    override_reason: RequiredShortText | None = None


class LineSwapCreate(InspectionFindings):
    """The check-in of the fleet item that is out, and the one that replaces it."""

    fleet_item_id: UUID


class ChargeDecision(ApiModel):
    """The suggested charges to add. The others are skipped."""

    kinds: Annotated[list[SuggestedChargeKind], Field(max_length=3)]


class ReviewResolution(ApiModel):
    notes: ShortText = ""


class InspectionResponse(ApiModel):
    id: UUID
    booking_line_id: UUID
    phase: InspectionPhase
    fuel_pct: int | None
    vest_count: int
    notes: str
    has_damage: bool
    photo_keys: list[str]
    occurred_at: datetime
    staff_name: str | None
    late_minutes: int
    missing_vest_count: int
    suggested_charges: list[SuggestedCharge]
